import pytest

from tests.support.guest_page import GuestPage
from tests.support.requests import GUEST, GUEST_PHONE


@pytest.fixture
def dinner(create_request, maya, sam):
    """Its options are Monday 8 to Friday 12 February, from 18:00 to 19:00 in New York."""
    return create_request(maya, sam, GUEST, location="Noodle bar", note="Door code 4711")


@pytest.fixture
def create_page(client, run_tasks):
    return lambda dinner, handle=GUEST_PHONE: GuestPage(client, run_tasks, dinner.get_token(handle))


@pytest.fixture
def page(create_page, dinner):
    """The page of the guest Raj."""
    return create_page(dinner)
