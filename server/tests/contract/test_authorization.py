import pytest
from fastapi.routing import iter_route_contexts

from puddlehop.api import create_api
from tests.contract.access import NOOP, OK, ROUTE_ACCESS, SUSPENDED
from tests.contract.operations import OPERATIONS
from tests.contract.samples import SAMPLES
from tests.contract.sending import send_sample

SOCKET_PATH = "/ws"


def list_routes():
    """Include the web pages and mounts, which the OpenAPI description leaves out."""
    return {
        f"{method} {route.path_format}"
        for route in iter_route_contexts(create_api().routes)
        if route.path != SOCKET_PATH
        for method in (route.methods or {"GET"}) - {"HEAD"}
    }


def classify_outcome(response, has_changed_rows, expected_outcome):
    if response.is_success:
        return NOOP if expected_outcome == NOOP and not has_changed_rows else OK
    if has_changed_rows:
        return f"{response.status_code}, but changed rows"
    if "account_suspended" in response.text:
        return SUSPENDED
    return response.status_code


def test_matrix_lists_exactly_the_routes():
    assert set(ROUTE_ACCESS) == list_routes()


def test_each_sample_belongs_to_a_route():
    assert SAMPLES.keys() - list_routes() == set()


def test_private_routes_declare_the_bearer_token():
    undeclared_routes = [
        route
        for route, operation in OPERATIONS.items()
        if ROUTE_ACCESS[route].guest == 401 and "security" not in operation
    ]

    # Its token is in the body.
    assert undeclared_routes == ["POST /auth/refresh"]


@pytest.mark.parametrize("route", ROUTE_ACCESS)
async def test_route_admits_exactly_the_listed_callers(scenario, snapshot, route):
    expected_outcomes = ROUTE_ACCESS[route]._asdict()

    outcomes = {}
    for caller, expected_outcome in expected_outcomes.items():
        response = await send_sample(scenario, caller, route)
        has_changed_rows = await snapshot.restore_rows()
        outcomes[caller] = classify_outcome(response, has_changed_rows, expected_outcome)

    assert outcomes == expected_outcomes
