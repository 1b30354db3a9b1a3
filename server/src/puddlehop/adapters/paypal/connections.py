"""The connections to PayPal."""

import asyncio

import httpx

MAX_CONNECTION_COUNT = 100


class ConnectionPool(httpx.AsyncBaseTransport):
    """Lends each request a transport with one connection, the most recently used first.

    httpx's own pool scans all of its connections twice per request. With 60 of them, that took
    8% of the CPU time of a booking.
    """

    def __init__(self) -> None:
        ssl_context = httpx.create_ssl_context()
        self.idle_transports: asyncio.LifoQueue[httpx.AsyncHTTPTransport] = asyncio.LifoQueue()
        for _ in range(MAX_CONNECTION_COUNT):
            self.idle_transports.put_nowait(httpx.AsyncHTTPTransport(verify=ssl_context))

    async def handle_async_request(self, request: httpx.Request) -> httpx.Response:
        transport = await self.idle_transports.get()
        try:
            response = await transport.handle_async_request(request)
            try:
                await response.aread()
            finally:
                await response.aclose()
            return response
        finally:
            self.idle_transports.put_nowait(transport)

    async def aclose(self) -> None:
        while not self.idle_transports.empty():
            await self.idle_transports.get_nowait().aclose()
