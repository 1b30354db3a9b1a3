"""Which of the viewer's children an activity suits on a date."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.models import Child, User
from puddlehop.activities.ages import MAX_AGE_MONTHS, MonthRange
from puddlehop.activities.enums import Participant
from puddlehop.activities.models import Activity
from puddlehop.activities.schemas import ChildFit, FamilyFit, FitStatus
from puddlehop.errors import InvalidFieldError, UnauthorizedError

CHILDREN = (
    select(Child).where(Child.user_id == bindparam("user_id")).order_by(Child.sequence_number)
)


@dataclass(frozen=True)
class Family:
    """Private to its user: a card that is built with it must reach nobody else."""

    children: Sequence[Child]
    due_date: date | None


async def load_family(database: AsyncSession, user: User) -> Family:
    children = await database.scalars(CHILDREN, {"user_id": user.id})
    return Family(children.all(), user.due_date)


def get_chosen_children(family: Family | None, child_ids: Sequence[UUID]) -> list[Child]:
    """Return the children with `child_ids`, each once, or raise if one is not in `family`."""
    if not child_ids:
        return []
    if family is None:
        raise UnauthorizedError("childId requires an Authorization header with a bearer token")
    children = [child for child in family.children if child.id in child_ids]
    if len(children) < len(set(child_ids)):
        raise InvalidFieldError("childId", "must be the id of one of the caller's children")
    return children


def compute_age_months(child: Child, day: date) -> MonthRange:
    """Return the age by calendar month; without a birth month, every age that the year allows."""
    january_age = (day.year - child.birth_year) * 12 + day.month
    youngest, oldest = (january_age - (child.birth_month or month) for month in (12, 1))
    return MonthRange(max(youngest, 0), max(oldest, 0))


def get_activity_ages(activity: Activity) -> MonthRange:
    """Return the activity's age range; every age for a draft that has none yet."""
    last = MAX_AGE_MONTHS if activity.age_max_months is None else activity.age_max_months
    return MonthRange(activity.age_min_months or 0, last)


def is_pregnancy_only(participants: Sequence[Participant]) -> bool:
    return set(participants) == {Participant.PREGNANCY}


def build_child_fit(child: Child, ages: MonthRange | None, day: date) -> ChildFit:
    """Apply the search's age rule: the child's possible ages must overlap `ages`."""
    age = compute_age_months(child, day)
    status, old_enough_on = FitStatus.FITS, None
    if ages is None:
        status = FitStatus.PREGNANCY_ONLY
    elif age.first > ages.last:
        status = FitStatus.TOO_OLD
    elif age.last < ages.first:
        year_count, month_index = divmod((child.birth_month or 1) - 1 + ages.first, 12)
        status = FitStatus.TOO_YOUNG
        old_enough_on = date(child.birth_year + year_count, month_index + 1, 1)
    return ChildFit(
        child_id=child.id,
        nickname=child.nickname,
        status=status,
        old_enough_on=old_enough_on,
        is_birth_month_known=child.birth_month is not None,
    )


def build_family_fit(
    family: Family | None, participants: Sequence[Participant], ages: MonthRange, day: date
) -> FamilyFit | None:
    if family is None or not (family.children or family.due_date):
        return None
    child_ages = None if is_pregnancy_only(participants) else ages
    is_pregnant = family.due_date is not None and day <= family.due_date
    return FamilyFit(
        children=[build_child_fit(child, child_ages, day) for child in family.children],
        suits_pregnancy=is_pregnant and Participant.PREGNANCY in participants,
    )
