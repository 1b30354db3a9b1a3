"""Valid and invalid requests from Schemathesis. `--hypothesis-profile thorough` sends many more."""

from dataclasses import replace

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from pydantic.alias_generators import to_snake

from tests.contract.operations import OPENAPI, ROUTES_WITH_INPUT, list_admitted_callers
from tests.contract.samples import get_sample
from tests.contract.sending import send_sample

SCHEMA = schemathesis.openapi.from_dict(OPENAPI)
EXAMPLES_PER_ROUTE = settings.default.max_examples // 20


def replace_ids(fields, scenario):
    """Name existing rows, so that the request gets past 404."""
    existing_ids = {}
    for name, value in fields.items():
        if existing_id := scenario.values.get(to_snake(name).removesuffix("s")):
            existing_ids[name] = [existing_id] if isinstance(value, list) else existing_id
    return fields | existing_ids


@st.composite
def mix_fields(draw, sample_fields, generated_fields, scenario):
    """Take some generated fields into a valid request, so that it gets past validation."""
    if not isinstance(generated_fields, dict):
        return (
            generated_fields
            if isinstance(generated_fields, list | str | int | float)
            else sample_fields
        )
    fields = replace_ids(generated_fields, scenario)
    return (sample_fields or {}) | {
        name: fields[name] for name in fields if not draw(st.booleans())
    }


@pytest.mark.parametrize("route", ROUTES_WITH_INPUT)
@settings(max_examples=EXAMPLES_PER_ROUTE, suppress_health_check=list(HealthCheck))
@given(data=st.data())
async def test_generated_request_causes_no_server_error(scenario, snapshot, route, data):
    method, path = route.split()
    mode = data.draw(st.sampled_from(schemathesis.GenerationMode))
    case = data.draw(SCHEMA[path][method].as_strategy(generation_mode=mode))
    sample = get_sample(route)
    sample = replace(
        sample,
        query=data.draw(mix_fields(sample.query, case.query, scenario)),
        body=data.draw(mix_fields(sample.body, case.body, scenario)),
    )
    caller = data.draw(st.sampled_from(list_admitted_callers(route)))
    await snapshot.restore_rows()

    response = await send_sample(scenario, caller, route, sample)

    assert not response.is_server_error
