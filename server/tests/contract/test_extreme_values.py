"""Each field of each valid request, replaced in turn by values that generators seldom produce."""

import base64
import json
import math
from dataclasses import replace

import pytest

from tests.contract.operations import (
    OPENAPI,
    ROUTES_WITH_INPUT,
    get_body_schema,
    get_query_schemas,
    list_admitted_callers,
)
from tests.contract.samples import REQUEST_ID, get_sample
from tests.contract.sending import send_sample

LONE_SURROGATE_TEXT = "Some text \ud800"
VALUES_BY_FORMAT = {
    "string": ["Some text \0", LONE_SURROGATE_TEXT, " "],
    "email": ["nul\0@example.com", "\ud800@example.com", "üñí@exämple.com"],
    "integer": [-(2**31) - 1, 0, 2**31, 10**30],
    "number": [math.nan, -math.inf, 5e-324],
    "date": ["0001-01-01", "1970-01-01", "2200-12-31", "9999-12-31"],
    "date-time": ["0001-01-01T00:00:00+23:59", "2200-12-31T23:59:59Z", "9999-12-31T23:59:59-23:59"],
    "time": ["00:00", "23:59:59.999999", "12:00+05:00"],
    "uuid": [REQUEST_ID],
}
# The fields of every kind of cursor, since each ignores those of the others.
VALID_CURSOR = {
    "id": REQUEST_ID,
    "time": "2027-01-11T15:00:00Z",
    "today": "2027-01-11",
    "ends_on": "2027-01-11",
    "title": "A",
    "sequence_number": 1,
    "rank": 1,
    "seed": 1,
    "tier": 0,
    "step": 1,
    "tie_break": 1,
}
FORGED_CURSOR_FIELDS = [
    {"id": 2**63},
    {"time": "0001-01-01T00:00:00+23:59", "today": "0001-01-01", "ends_on": "0001-01-01"},
    {"time": "9999-12-31T23:59:59-23:59", "today": "9999-12-31", "ends_on": "9999-12-31"},
    {"title": "\0", "sequence_number": 2**63, "rank": 2**31, "step": 2**31},
    {"sequence_number": 2**31, "seed": -(2**63), "tie_break": 2**63 - 1},
]
FORGED_CURSORS = [
    "é\0",
    *(
        base64.urlsafe_b64encode(json.dumps(VALID_CURSOR | fields).encode()).decode()
        for fields in FORGED_CURSOR_FIELDS
    ),
]


def list_extreme_values(schema, valid_value=None):
    """For an array or an object, each result differs from `valid_value` in one element or field."""
    match schema:
        case {"$ref": reference}:
            return list_extreme_values(
                OPENAPI["components"]["schemas"][reference.rpartition("/")[2]], valid_value
            )
        case {"anyOf": alternatives}:
            return [
                value for each in alternatives for value in list_extreme_values(each, valid_value)
            ]
        case {"properties": properties}:
            fields = valid_value or {}
            return [
                fields | {name: value}
                for name, field_schema in properties.items()
                for value in (
                    FORGED_CURSORS
                    if name == "cursor"
                    else list_extreme_values(field_schema, fields.get(name))
                )
            ]
        case {"items": items}:
            return [
                [],
                *([value] for value in list_extreme_values(items, (valid_value or [None])[0])),
            ]
        case {"type": "null"}:
            return [None]
        case {"enum": _}:
            return []
    bounds = [schema[name] for name in ("minimum", "maximum") if name in schema]
    return VALUES_BY_FORMAT.get(schema.get("format", schema.get("type")), []) + bounds


def list_extreme_samples(route):
    sample = get_sample(route)
    queries = list_extreme_values({"properties": get_query_schemas(route)}, sample.query)
    bodies = list_extreme_values(get_body_schema(route) or {}, sample.body)
    return [replace(sample, query=query) for query in queries if None not in query.values()] + [
        replace(sample, body=body) for body in bodies
    ]


@pytest.mark.parametrize("route", ROUTES_WITH_INPUT)
async def test_extreme_value_causes_no_server_error(scenario, snapshot, route):
    caller = list_admitted_callers(route)[0]

    failures = []
    for sample in list_extreme_samples(route):
        response = await send_sample(scenario, caller, route, sample)
        if response.is_server_error:
            failures.append(sample)
        if response.request.method != "GET":
            await snapshot.restore_rows()

    assert failures == []
