import pytest

from whenabouts.contacts.service import save_contacts
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.runtime.unit_of_work import UnitOfWork

FIRST_PHONE = "+12125550142"
SECOND_PHONE = "+12125550143"


@pytest.fixture
def add_contact(runtime, clock):
    def add_contact(user, name, handle=FIRST_PHONE):
        clock.advance(minutes=1)
        with UnitOfWork(runtime) as unit_of_work:
            save_contacts(unit_of_work, user.id, {(ChannelType.SMS, handle): name})

    return add_contact


def list_names(user):
    return [contact["name"] for contact in user.client.get("/contacts").json()]


def get_first_contact_path(user):
    return f"/contacts/{user.client.get('/contacts').json()[0]['id']}"


def test_most_recently_used_contact_comes_first(maya, add_contact):
    add_contact(maya, "Sam", FIRST_PHONE)
    add_contact(maya, "Lee", SECOND_PHONE)

    add_contact(maya, "Sam", FIRST_PHONE)

    assert list_names(maya) == ["Sam", "Lee"]


@pytest.mark.parametrize(
    ("new_name", "expected_name"), [("", "Sam Rivera"), ("sam", "Sam Rivera"), ("Dad", "Dad")]
)
def test_only_a_different_name_replaces_the_saved_one(maya, add_contact, new_name, expected_name):
    add_contact(maya, "Sam Rivera")

    add_contact(maya, new_name)

    assert list_names(maya) == [expected_name]


def test_another_users_contacts_are_not_listed(maya, sam, add_contact):
    add_contact(maya, "Lee")

    assert list_names(sam) == []


def test_contact_can_be_renamed(maya, add_contact):
    add_contact(maya, "Sam")

    maya.client.patch(get_first_contact_path(maya), json={"name": " Sam  Rivera "})

    assert list_names(maya) == ["Sam Rivera"]


def test_contact_can_be_deleted(maya, add_contact):
    add_contact(maya, "Sam")

    maya.client.delete(get_first_contact_path(maya))

    assert list_names(maya) == []


def test_another_users_contact_cannot_be_changed(maya, add_contact, create_user):
    add_contact(maya, "Sam")
    lee, path = create_user("Lee"), get_first_contact_path(maya)

    responses = [lee.client.patch(path, json={"name": "Other"}), lee.client.delete(path)]

    assert [response.status_code for response in responses] == [404, 404]
    assert list_names(maya) == ["Sam"]
