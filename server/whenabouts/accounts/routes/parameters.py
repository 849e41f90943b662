"""What the sign-in routes and the account routes both read from a request."""

from typing import Annotated

from fastapi import Depends, Request

from whenabouts.accounts.destinations import Destination, parse_destination
from whenabouts.accounts.schemas import CodeRequest
from whenabouts.runtime.unit_of_work import UnitOfWork


async def get_ip_address(request: Request) -> str:
    return request.client.host if request.client else ""


IpAddress = Annotated[str, Depends(get_ip_address)]


def read_destination(unit_of_work: UnitOfWork, body: CodeRequest) -> Destination:
    return parse_destination(
        unit_of_work.providers, body.method, body.destination, body.region_code
    )
