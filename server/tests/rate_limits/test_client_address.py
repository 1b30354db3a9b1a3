import pytest
from fastapi import FastAPI
from httpx import AsyncClient

from puddlehop.rate_limits.dependencies import ClientAddress
from tests.servers import serve_app

app = FastAPI()


@app.get("/")
async def get_address(client_address: ClientAddress):
    return client_address


async def request_address(forwarded_for):
    async with serve_app(app) as (_server, port), AsyncClient(trust_env=False) as client:
        headers = {"X-Forwarded-For": forwarded_for}
        return (await client.get(f"http://127.0.0.1:{port}", headers=headers)).json()


async def test_address_is_the_one_that_a_local_proxy_appended():
    assert await request_address("192.0.2.1, 203.0.113.7") == "203.0.113.7"


async def test_header_from_an_untrusted_peer_is_ignored(monkeypatch):
    monkeypatch.setenv("FORWARDED_ALLOW_IPS", "10.0.0.0/8")

    assert await request_address("203.0.113.7") == "127.0.0.1"


async def test_trusted_proxies_in_a_chain_are_skipped(monkeypatch):
    monkeypatch.setenv("FORWARDED_ALLOW_IPS", "127.0.0.1, 10.0.0.0/8")

    assert await request_address("192.0.2.1, 203.0.113.7, 10.1.2.3") == "203.0.113.7"


@pytest.mark.parametrize(
    ("address", "expected_subject"),
    [("2001:db8:0:1:a:b:c:d", "2001:db8:0:1::/64"), ("::ffff:203.0.113.7", "203.0.113.7")],
)
async def test_ipv6_client_is_identified_by_its_subscriber(address, expected_subject):
    assert await request_address(address) == expected_subject
