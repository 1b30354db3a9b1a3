"""The documented limits on one request. The numbers are literals, so that a changed limit fails."""

from dataclasses import replace
from uuid import uuid4

import pytest

from tests.contract.operations import get_query_schemas, list_admitted_callers
from tests.contract.samples import get_sample
from tests.contract.sending import send_sample


def build_text(length):
    """Use a character of 4 bytes and 2 UTF-16 units, since the limits count characters."""
    return "a" + "🦕" * (length - 1)


def build_photo_urls(count):
    return ["{owner_photo_url}"] * count


def build_ids(count):
    return [str(uuid4()) for _ in range(count)]


def build_activity_ids(count):
    return ["{activity_id}"] * count


LIMITS = [
    ("POST /activities", "title", 120, build_text),
    ("POST /activities", "description", 5000, build_text),
    ("POST /activities", "address", 300, build_text),
    ("POST /activities", "photoUrls", 10, build_photo_urls),
    ("PATCH /activities/{activity_id}", "title", 120, build_text),
    ("PATCH /activities/{activity_id}", "description", 5000, build_text),
    ("PATCH /activities/{activity_id}", "photoUrls", 10, build_photo_urls),
    ("POST /activities/{activity_id}/sessions", "capacity", 10_000, int),
    ("POST /sessions/{session_id}/cancel", "reason", 500, build_text),
    ("PATCH /me/provider", "name", 120, build_text),
    ("PATCH /me/provider", "description", 5000, build_text),
    ("PATCH /me", "displayName", 60, build_text),
    ("GET /activities", "q", 200, build_text),
    ("GET /activities", "radiusKm", 100, int),
    ("GET /activities/cards", "id", 200, build_ids),
    ("GET /geo/suggestions", "q", 200, build_text),
    ("POST /bookings", "qty", 10, int),
    ("POST /bookings", "note", 1000, build_text),
    ("POST /conversations/{conversation_id}/messages", "text", 2000, build_text),
    ("POST /sessions/{session_id}/messages", "text", 2000, build_text),
    ("POST /plans", "title", 120, build_text),
    ("POST /plans/{plan_id}/comments", "text", 2000, build_text),
    ("POST /activities/{activity_id}/reviews", "text", 2000, build_text),
    ("POST /activities/{activity_id}/reviews", "photoUrls", 6, build_photo_urls),
    ("POST /ideas", "text", 2000, build_text),
    ("POST /ideas", "photoUrls", 6, build_photo_urls),
    ("POST /reports", "reason", 500, build_text),
    ("POST /editor/lists", "activityIds", 50, build_activity_ids),
]
pytestmark = pytest.mark.parametrize(("route", "field", "limit", "build_value"), LIMITS)


@pytest.fixture
def send_field(scenario, snapshot):
    async def send_field(route, field, value):
        sample = get_sample(route)
        part = "query" if field in get_query_schemas(route) else "body"
        sample = replace(sample, **{part: getattr(sample, part) | {field: value}})
        await snapshot.restore_rows()
        return await send_sample(scenario, list_admitted_callers(route)[0], route, sample)

    return send_field


async def test_value_at_the_limit_is_accepted(send_field, route, field, limit, build_value):
    response = await send_field(route, field, build_value(limit))

    assert response.is_success, response.text


async def test_value_past_the_limit_is_refused_naming_the_limit(
    send_field, route, field, limit, build_value
):
    response = await send_field(route, field, build_value(limit + 1))

    assert response.status_code == 422
    assert str(limit) in response.json()["fields"][field]
