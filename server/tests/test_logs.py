import io
import json
import logging

import pytest
from httpx import AsyncClient
from sqlalchemy import text

from puddlehop.app import close_connections, create_app
from puddlehop.dependencies import Database
from puddlehop.logs import JsonFormatter, describe_exception, should_log_uvicorn_record
from tests.realtime.sockets import connect_socket
from tests.servers import serve_app


@pytest.fixture
def read_log(caplog):
    """Return the entries so far, as production formats them."""
    stream = io.StringIO()
    handler = logging.StreamHandler(stream)
    handler.setFormatter(JsonFormatter())
    caplog.set_level(logging.INFO, "puddlehop")
    logging.root.addHandler(handler)
    yield lambda: [json.loads(line) for line in stream.getvalue().splitlines()]
    logging.root.removeHandler(handler)


@pytest.fixture
async def failing_app(app, settings):
    failing_app = create_app(settings, app.state.adapters)

    @failing_app.get("/failure")
    async def run_invalid_statement(value: str, database: Database):
        await database.execute(text("SELECT CAST(CAST(:value AS text) AS int)"), {"value": value})

    yield failing_app
    await close_connections(failing_app)


@pytest.fixture
async def failure_response(failing_app, read_log):
    async with serve_app(failing_app) as (_server, port), AsyncClient(trust_env=False) as client:
        return await client.get(f"http://127.0.0.1:{port}/failure?value=private-text")


async def test_request_has_one_line_with_the_id_of_its_response(client, read_log):
    response = await client.get("/health")

    [entry] = read_log()
    assert entry["request_id"] == response.headers["X-Request-Id"]
    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/health", 200)


async def test_each_request_has_its_own_id(client):
    responses = [await client.get("/health") for _ in range(2)]

    assert len({response.headers["X-Request-Id"] for response in responses}) == 2


@pytest.mark.parametrize(
    ("url", "expected_route"),
    [
        ("/activities/SECRET/reviews?cursor=SECRET", "/activities/{activity_id}/reviews"),
        ("/editor/audit-log?cursor=SECRET", "/editor/audit-log"),
        ("/unknown/SECRET", None),
    ],
)
async def test_line_has_the_template_and_no_part_of_the_url(client, read_log, url, expected_route):
    await client.get(url, headers={"Authorization": "Bearer SECRET"})

    [entry] = read_log()
    assert entry["route"] == expected_route
    assert "SECRET" not in json.dumps(entry)


async def test_socket_has_one_line_without_its_address(app, read_log, caplog, monkeypatch):
    caplog.set_level(logging.INFO, "uvicorn.error")
    monkeypatch.setattr(logging.getLogger("uvicorn.error"), "filters", [should_log_uvicorn_record])

    async with serve_app(app) as (_server, port):
        await (await connect_socket(port)).close()

    [entry] = [entry for entry in read_log() if "/ws" in json.dumps(entry)]
    assert (entry["route"], entry["status"]) == ("/ws", 101)


async def test_failure_is_logged_under_the_id_of_its_response(failure_response, read_log):
    request_entry, exception_entry = read_log()

    assert request_entry["status"] == failure_response.status_code == 500
    assert exception_entry["request_id"] == failure_response.headers["X-Request-Id"]


async def test_exception_has_its_sqlstate_and_no_value(failure_response, read_log):
    exception = read_log()[-1]["exception"]

    assert exception["cause"]["sqlstate"] == "22P02"
    assert "private-text" not in json.dumps(read_log())


def test_exception_group_lists_its_members():
    group = ExceptionGroup("two tasks failed", [KeyError("id"), TimeoutError()])

    description = describe_exception(group)

    assert [member["type"] for member in description["members"]] == ["KeyError", "TimeoutError"]
