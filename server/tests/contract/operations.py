"""The operations of the OpenAPI description, and who can get past their authorization."""

from puddlehop.api import create_api
from tests.contract.access import OK, ROUTE_ACCESS

OPENAPI = create_api().openapi()
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}


def list_admitted_callers(route):
    """Return those of a provider, a family and an editor whose sample request succeeds."""
    access = ROUTE_ACCESS[route]._asdict()
    return [caller for caller in ("owner", "member", "editor") if access[caller] == OK]


def get_query_schemas(route):
    parameters = OPERATIONS[route].get("parameters", [])
    return {each["name"]: each["schema"] for each in parameters if each["in"] == "query"}


def get_body_schema(route):
    content = OPERATIONS[route].get("requestBody", {}).get("content", {})
    return content.get("application/json", {}).get("schema")


ROUTES_WITH_INPUT = [
    route for route in OPERATIONS if get_query_schemas(route) or get_body_schema(route)
]
