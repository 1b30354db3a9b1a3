from datetime import datetime

import pytest


@pytest.fixture
def create_class(factory):
    """Create an activity with one session of an hour, which starts at `venue_time` in Chicago."""

    async def create_class(title, venue_time="2027-01-11T10:00", capacity=10, booked=0, **columns):
        activity = await factory.create_activity(title=title, **columns)
        starts_at = datetime.fromisoformat(f"{venue_time}-06:00")
        return await factory.create_session(
            activity.id, starts_at, capacity=capacity, booked=booked
        )

    return create_class


@pytest.fixture
def create_drop_in(factory):
    """Create an activity that is open on Mondays."""

    async def create_drop_in(title, opens_at="08:00", closes_at="17:00", **columns):
        period = {"weekday": 1, "opens_at": opens_at, "closes_at": closes_at}
        return await factory.create_activity(title=title, opening_hours=[period], **columns)

    return create_drop_in


@pytest.fixture
async def mia(factory, family):
    """The family's child who is 47 months old in January 2027."""
    return await factory.create_child(
        family.user_id, nickname="Mia", birth_year=2023, birth_month=2
    )


@pytest.fixture
async def leo(factory, family):
    """The family's child who is 10 months old in January 2027."""
    return await factory.create_child(
        family.user_id, nickname="Leo", birth_year=2026, birth_month=3
    )
