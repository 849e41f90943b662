import pytest

from whenabouts.contacts.service import find_contacts_by_name, save_contact
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.runtime.unit_of_work import UnitOfWork

FIRST_PHONE = "+12125550142"
SECOND_PHONE = "+12125550143"


@pytest.fixture
def maya(create_user):
    return create_user("Maya")


@pytest.fixture
def add_contact(runtime, clock):
    def add_contact(user, name, handle=FIRST_PHONE):
        clock.advance(minutes=1)
        with UnitOfWork(runtime) as unit_of_work:
            save_contact(unit_of_work, user.id, name=name, channel=ChannelType.SMS, handle=handle)

    return add_contact


def list_names(user):
    return [contact["name"] for contact in user.client.get("/contacts").json()]


def get_first_contact_path(user):
    return f"/contacts/{user.client.get('/contacts').json()[0]['id']}"


def find_names(runtime, user, name):
    with UnitOfWork(runtime) as unit_of_work:
        return [contact.name for contact in find_contacts_by_name(unit_of_work, user.id, name)]


def test_most_recently_used_contact_comes_first(maya, add_contact):
    add_contact(maya, "Sam", FIRST_PHONE)
    add_contact(maya, "Lee", SECOND_PHONE)

    add_contact(maya, "Sam", FIRST_PHONE)

    assert list_names(maya) == ["Sam", "Lee"]


@pytest.mark.parametrize(
    ("new_name", "expected_name"), [(None, "Sam Rivera"), ("sam", "Sam Rivera"), ("Dad", "Dad")]
)
def test_only_a_different_name_replaces_the_saved_one(maya, add_contact, new_name, expected_name):
    add_contact(maya, "Sam Rivera")

    add_contact(maya, new_name)

    assert list_names(maya) == [expected_name]


def test_first_name_finds_every_match(runtime, maya, add_contact):
    add_contact(maya, "Sam Rivera", FIRST_PHONE)
    add_contact(maya, "Sam", SECOND_PHONE)

    assert find_names(runtime, maya, "sam") == ["Sam", "Sam Rivera"]


def test_another_users_contacts_are_not_found(runtime, maya, add_contact, create_user):
    add_contact(maya, "Sam")

    assert find_names(runtime, create_user("Lee"), "Sam") == []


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
