"""A real uvicorn server on loopback, with production's options."""

import asyncio
import socket
from contextlib import asynccontextmanager

import uvicorn

from puddlehop.serving import build_uvicorn_options


@asynccontextmanager
async def serve_app(app, lifespan="off"):
    """Yield the server and its port. Leaving the block waits for its shutdown."""
    config = uvicorn.Config(app, lifespan=lifespan, log_config=None, **build_uvicorn_options())
    server = uvicorn.Server(config)
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        server_task = asyncio.create_task(server.serve([listening_socket]))
        try:
            yield server, listening_socket.getsockname()[1]
        finally:
            server.should_exit = True
            await server_task
