from datetime import timedelta

import pytest

from puddlehop.rate_limits.service import RateLimit, RateLimitError

LIMIT = RateLimit("invites", max_count=2, window=timedelta(hours=1), error_code="too_many_invites")


@pytest.fixture
def try_use(database, clock):
    async def try_use(minute=0, subject="nora", limit=LIMIT):
        try:
            await limit.consume(database, subject, clock.now() + timedelta(minutes=minute))
        except RateLimitError:
            return False
        return True

    return try_use


async def test_window_slides_and_refused_uses_do_not_count(try_use):
    minutes = [0, 50, 59, 60, 61, 109, 110]

    allowed_minutes = [minute for minute in minutes if await try_use(minute)]

    assert allowed_minutes == [0, 50, 60, 110]


async def test_limit_of_one_allows_one_use_per_window(try_use):
    limit = RateLimit("reports", max_count=1, window=timedelta(hours=1), error_code="too_many")

    allowed_minutes = [minute for minute in [0, 59, 60, 61] if await try_use(minute, limit=limit)]

    assert allowed_minutes == [0, 60]


async def test_subjects_are_counted_separately(try_use):
    await try_use(subject="nora")
    await try_use(subject="nora")

    assert await try_use(subject="sam")
