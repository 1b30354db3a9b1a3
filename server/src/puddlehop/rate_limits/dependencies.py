from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection


async def get_client_address(connection: HTTPConnection) -> str:
    """Return the caller's IP address; uvicorn takes it from a trusted proxy's X-Forwarded-For."""
    return connection.client.host if connection.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
