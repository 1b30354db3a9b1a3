import asyncio
from contextlib import suppress
from datetime import UTC, datetime, timedelta

import httpx
import pytest

from dev.fakes.clock import FakeClock
from dev.fakes.paypal.api import SETTINGS
from puddlehop.adapters.paypal.client import PayPalClient, PayPalError


@pytest.fixture
def clock():
    return FakeClock(frozen_at=datetime(2027, 1, 11, tzinfo=UTC))


@pytest.fixture
def loopback_url(unused_tcp_port, monkeypatch):
    for name in ["https_proxy", "HTTPS_PROXY", "no_proxy", "NO_PROXY"]:
        monkeypatch.delenv(name, raising=False)
    return f"http://127.0.0.1:{unused_tcp_port}"


@pytest.fixture
async def request_lines(unused_tcp_port):
    """The first line of each request to a server that answers with something other than HTTP."""
    lines = []

    async def respond(reader, writer):
        lines.append((await reader.readuntil(b"\r\n\r\n")).splitlines()[0])
        writer.write(b"not HTTP\r\n\r\n")
        writer.close()

    async with await asyncio.start_server(respond, "127.0.0.1", unused_tcp_port):
        yield lines


def create_client(clock, base_url):
    client = PayPalClient(SETTINGS, clock)
    client.http_client.base_url = base_url
    return client


async def test_malformed_response_is_a_paypal_error(clock, loopback_url, request_lines):
    client = create_client(clock, loopback_url)

    async with client.http_client:
        with pytest.raises(PayPalError):
            await client.get_order("1")


async def test_request_goes_through_https_proxy(clock, loopback_url, request_lines, monkeypatch):
    monkeypatch.setenv("HTTPS_PROXY", loopback_url)
    client = create_client(clock, loopback_url.replace("http:", "https:"))

    async with client.http_client:
        with suppress(PayPalError):
            await client.get_order("1")

    assert [line.split()[0] for line in request_lines] == [b"CONNECT"]


async def test_hanging_request_times_out(clock, monkeypatch):
    monkeypatch.setattr("puddlehop.adapters.paypal.client.OPERATION_TIMEOUT_SECONDS", 0)
    transport = httpx.MockTransport(lambda _request: asyncio.Event().wait())

    with pytest.raises(PayPalError):
        await PayPalClient(SETTINGS, clock, transport).get_order("1")


async def test_rate_limit_pauses_requests_until_retry_after(clock):
    request_times, start = [], clock.now()

    def respond(request):
        if request.url.path == "/v1/oauth2/token":
            return httpx.Response(200, json={"access_token": "token", "expires_in": 3600})
        request_times.append(clock.now())
        return httpx.Response(429, headers={"Retry-After": "30"})

    client = PayPalClient(SETTINGS, clock, httpx.MockTransport(respond))

    for seconds in [0, 29, 1]:
        clock.advance(timedelta(seconds=seconds))
        with suppress(PayPalError):
            await client.get_order("1")

    assert request_times == [start, start + timedelta(seconds=30)]
