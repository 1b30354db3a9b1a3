from datetime import timedelta

import pytest
from sqlalchemy import func, select

from puddlehop.accounts.apple_sign_in import create_nonce
from puddlehop.accounts.auth_sessions import REFRESH_TOKEN_LIFETIME
from puddlehop.accounts.models import AppleNonce, AuthSession, EmailCode
from puddlehop.database import Base
from puddlehop.rate_limits.models import RateLimitCounter
from puddlehop.reviews.models import ReviewTally
from puddlehop.reviews.tallies import ANSWER_LIFETIME
from puddlehop.workflows.expired_rows import EXPIRING_MODELS, enqueue_expired_row_deletion
from tests.social import post_json


@pytest.fixture
def count_rows_after(app, database, advance_time):
    async def count_rows_after(duration, model):
        await enqueue_expired_row_deletion(app.state.session_factory)
        await advance_time(duration)
        return await database.scalar(select(func.count()).select_from(model))

    return count_rows_after


@pytest.mark.parametrize(
    ("model", "lifetime"),
    [
        (EmailCode, timedelta(minutes=10)),
        (AppleNonce, timedelta(minutes=10)),
        (RateLimitCounter, timedelta(hours=1)),
        (AuthSession, REFRESH_TOKEN_LIFETIME),
    ],
)
async def test_row_is_deleted_at_its_expiry_and_not_before(
    family, database, clock, count_rows_after, model, lifetime
):
    await family.post("/auth/email/request", json={"email": "nora@example.com"})
    await create_nonce(database, "203.0.113.7", clock.now())
    await database.commit()

    assert await count_rows_after(lifetime - timedelta(seconds=1), model) > 0
    assert await count_rows_after(timedelta(seconds=1), model) == 0


async def test_expired_amenity_tallies_are_deleted_and_the_rating_stays(
    family, factory, count_rows_after
):
    path = f"/activities/{(await factory.create_activity()).id}/reviews"
    answers = [{"amenity": "babyChange", "isFound": True}]
    await post_json(
        family, path, rating=5, text="A lovely morning for us all", amenityAnswers=answers
    )

    assert await count_rows_after(ANSWER_LIFETIME + timedelta(days=1), ReviewTally) == 1


def test_each_table_with_an_expiry_time_is_covered():
    tables = {table for table in Base.metadata.tables.values() if "expires_at" in table.columns}

    assert tables == {model.__table__ for model in EXPIRING_MODELS}
