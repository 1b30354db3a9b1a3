"""Frames from Hypothesis. `--hypothesis-profile thorough` sends many more."""

import json
from datetime import timedelta

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from puddlehop.realtime.limits import MAX_FRAME_BYTES
from tests.realtime.frame_samples import FRAME_MODELS, build_sample_frames, send_and_collect_errors

# Unlike the default alphabet, this one has NUL and lone surrogates in abundance.
TEXT = st.text(st.sampled_from("\0\ud800\udfff \n🦕") | st.characters(), max_size=50)
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.uuids().map(str) | TEXT,
    lambda children: st.lists(children) | st.dictionaries(TEXT, children),
    max_leaves=5,
)
# One socket serves every example of a test, which shows that none of them closes it.
share_socket = settings(
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow]
)


def build_field_strategy(model):
    """Generate some fields of `model`, each of its own type or of any other."""
    optional_fields = {
        field.alias: st.from_type(field.annotation) | TEXT | JSON_VALUES
        for name, field in model.model_fields.items()
        if name != "type"
    }
    return st.fixed_dictionaries({}, optional=optional_fields)


@pytest.fixture
async def frames(family, friend, factory):
    return await build_sample_frames(family, friend, await factory.create_activity())


@pytest.fixture
async def send_data(family, open_socket, clock):
    socket = await open_socket(family)

    async def send_data(data):
        # Refills the socket's rate limit for the frame and its marker.
        clock.advance(timedelta(milliseconds=100))
        return await send_and_collect_errors(socket, data)

    return send_data


@pytest.mark.parametrize("frame_type", FRAME_MODELS)
@share_socket
@given(data=st.data())
async def test_generated_frame_causes_no_server_error(frames, send_data, frame_type, data):
    frame = frames[frame_type] | data.draw(build_field_strategy(FRAME_MODELS[frame_type]))

    assert "internal_error" not in await send_data(json.dumps(frame, default=str))


@share_socket
@given(data=st.binary() | st.text() | JSON_VALUES.map(json.dumps))
async def test_data_that_is_no_frame_gets_an_error(send_data, data):
    assert await send_data(data) == ["invalid_frame"]


async def test_deeply_nested_frame_gets_an_error(send_data):
    assert await send_data("[" * MAX_FRAME_BYTES) == ["invalid_frame"]


async def test_frame_of_32_kb_is_accepted(send_data):
    assert await send_data('{"type": "ping"}'.ljust(32 * 1024)) == []
