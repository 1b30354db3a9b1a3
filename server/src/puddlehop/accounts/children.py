from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.errors import ChildLimitError
from puddlehop.accounts.locking import lock_user
from puddlehop.accounts.models import Child
from puddlehop.accounts.schemas import ChildInput
from puddlehop.errors import InvalidFieldError, NotFoundError

MAX_CHILD_COUNT = 20
# A 17-year-old was born up to 18 calendar years ago; one more covers time zones at New Year.
MAX_BIRTH_YEARS_AGO = 19
MAX_UTC_OFFSET = timedelta(hours=14)


def check_birth_date(child: ChildInput, now: datetime) -> None:
    latest_today = now + MAX_UTC_OFFSET
    min_year = latest_today.year - MAX_BIRTH_YEARS_AGO
    if not min_year <= child.birth_year <= latest_today.year:
        raise InvalidFieldError(
            "birthYear",
            f"must be between {min_year} and {latest_today.year}, got {child.birth_year}",
        )
    if (child.birth_year, child.birth_month or 1) > (latest_today.year, latest_today.month):
        raise InvalidFieldError("birthMonth", "must not be in the future")


async def add_child(
    database: AsyncSession, user_id: UUID, child_input: ChildInput, now: datetime
) -> Child:
    check_birth_date(child_input, now)
    # Locking the user keeps concurrent requests within the limit.
    await lock_user(database, user_id)
    child_count = await database.scalars(select(func.count()).where(Child.user_id == user_id))
    if child_count.one() >= MAX_CHILD_COUNT:
        raise ChildLimitError(f"an account has at most {MAX_CHILD_COUNT} children")
    child = Child(user_id=user_id, **child_input.model_dump())
    database.add(child)
    await database.flush()
    return child


async def replace_child(
    database: AsyncSession, user_id: UUID, child_id: UUID, child_input: ChildInput, now: datetime
) -> Child:
    check_birth_date(child_input, now)
    child = await database.scalar(
        update(Child)
        .where(Child.id == child_id, Child.user_id == user_id)
        .values(child_input.model_dump())
        .returning(Child)
    )
    if child is None:
        raise NotFoundError(f"child_id={child_id} does not exist")
    return child


async def remove_child(database: AsyncSession, user_id: UUID, child_id: UUID) -> None:
    await database.execute(delete(Child).where(Child.id == child_id, Child.user_id == user_id))
