import asyncio

import httpx
import pytest

from puddlehop.adapters.paypal.connections import MAX_CONNECTION_COUNT, ConnectionPool


@pytest.fixture
async def pooled_client(unused_tcp_port):
    base_url = f"http://127.0.0.1:{unused_tcp_port}"
    async with httpx.AsyncClient(base_url=base_url, transport=ConnectionPool()) as client:
        yield client


async def respond_with_client_port(reader, writer):
    _, port = writer.get_extra_info("peername")
    while line := await reader.readline():
        if line == b"\r\n":
            writer.write(b"HTTP/1.1 200 OK\r\nContent-Length: 5\r\n\r\n%05d" % port)
    writer.close()


async def test_consecutive_requests_share_a_connection(pooled_client, unused_tcp_port):
    async with await asyncio.start_server(respond_with_client_port, "127.0.0.1", unused_tcp_port):
        client_ports = [(await pooled_client.get("/")).text for _ in range(3)]
        await pooled_client.aclose()

    assert len(set(client_ports)) == 1


async def test_failed_requests_return_their_connections(pooled_client):
    for _ in range(MAX_CONNECTION_COUNT + 1):
        with pytest.raises(httpx.ConnectError):
            await pooled_client.get("/")
