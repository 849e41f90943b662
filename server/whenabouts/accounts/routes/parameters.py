"""What the sign-in routes and the account routes both read from a request."""

from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request

from whenabouts.accounts.destinations import Destination, parse_destination
from whenabouts.accounts.schemas import CodeRequest
from whenabouts.runtime.unit_of_work import UnitOfWork

IPV6_PREFIX_LENGTH = 64


async def get_ip_address(request: Request) -> str:
    """Return the network of an IPv6 client, which can use any address in it."""
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((address, IPV6_PREFIX_LENGTH), strict=False))


IpAddress = Annotated[str, Depends(get_ip_address)]


def read_destination(unit_of_work: UnitOfWork, body: CodeRequest) -> Destination:
    return parse_destination(
        unit_of_work.providers, body.method, body.destination, body.region_code
    )
