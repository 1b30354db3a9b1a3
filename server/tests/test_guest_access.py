"""Walks the OpenAPI description, so that a new route is private unless it is listed here."""

import re
from uuid import uuid4

import pytest

from puddlehop.api import create_api

PUBLIC_ROUTES = {
    "GET /health",
    "POST /auth/email/request",
    "POST /auth/email/verify",
    "POST /auth/apple/nonce",
    "POST /auth/apple",
    "POST /auth/refresh",
    "POST /auth/sign-out",
    "GET /geo/resolve",
    "GET /geo/suggestions",
    "GET /geo/nearest",
    "GET /media/{photo_id}/{size}.jpg",
    "GET /providers/{provider_id}",
    "GET /activities",
    "GET /activities/count",
    "GET /activities/clusters",
    "GET /activities/cards",
    "GET /activities/today",
    "GET /activities/suggestion",
    "GET /sessions/{session_id}/alternatives",
    "GET /activities/nearest-places",
    "GET /activities/{activity_id}",
    "GET /activities/{activity_id}/sessions",
    "GET /providers/{provider_id}/activities",
    "GET /activities/{activity_id}/reviews",
    "GET /activities/{activity_id}/review-summary",
    "GET /ideas",
    "GET /highlights",
    "GET /lists/{list_id}",
    "GET /campaigns/{campaign_id}",
    "GET /legal/{document}",
    "GET /plans/invite-preview",
}
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in create_api().openapi()["paths"].items()
    for method, operation in operations.items()
}
PRIVATE_ROUTES = sorted(OPERATIONS.keys() - PUBLIC_ROUTES)


@pytest.mark.parametrize("route", PRIVATE_ROUTES)
async def test_private_route_refuses_a_guest(client, route):
    method, path = route.split()

    response = await client.request(method, re.sub(r"\{\w+\}", str(uuid4()), path))

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


def test_private_routes_declare_the_bearer_token():
    assert [route for route in PRIVATE_ROUTES if "security" not in OPERATIONS[route]] == []


def test_public_list_names_only_existing_routes():
    assert PUBLIC_ROUTES - OPERATIONS.keys() == set()
