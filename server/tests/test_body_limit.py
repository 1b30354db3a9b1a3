import pytest

MAX_BODY_BYTES = 256 * 1024
CHUNK_BYTES = 64 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}


def build_body(byte_count):
    return b'{"title": "Zoo day"}'.ljust(byte_count)


async def build_chunked_body(byte_count):
    body = build_body(byte_count)
    for start in range(0, byte_count, CHUNK_BYTES):
        yield body[start : start + CHUNK_BYTES]


@pytest.fixture(params=[build_body, build_chunked_body])
def send_body(request, family):
    async def send_body(byte_count):
        return await family.post("/plans", content=request.param(byte_count), headers=JSON_HEADERS)

    return send_body


async def test_body_at_the_limit_is_accepted(send_body):
    assert (await send_body(MAX_BODY_BYTES)).status_code == 201


async def test_body_past_the_limit_is_refused_naming_the_limit(send_body):
    response = await send_body(MAX_BODY_BYTES + 1)

    assert response.status_code == 413
    assert "262144 bytes" in response.json()["message"]
