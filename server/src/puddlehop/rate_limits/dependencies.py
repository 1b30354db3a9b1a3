from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

# One subscriber can use any address of a network of this size.
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


async def get_client_address(connection: HTTPConnection) -> str:
    """Return the caller's IPv4 address or IPv6 network, as a trusted proxy reports it."""
    host = connection.client.host if connection.client else "unknown"
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


ClientAddress = Annotated[str, Depends(get_client_address)]
