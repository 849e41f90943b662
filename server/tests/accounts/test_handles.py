import pytest
from sqlalchemy import delete

from whenabouts.accounts.handles import find_users_by_handles, load_message_links
from whenabouts.accounts.models import ChannelLink, User
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.runtime.unit_of_work import UnitOfWork

SMS, SLACK, DISCORD = ChannelType


@pytest.fixture
def unit_of_work(runtime):
    with UnitOfWork(runtime) as unit_of_work:
        yield unit_of_work


@pytest.fixture
def maya(create_user, unit_of_work):
    """Has an SMS link and the Slack link T1:U1."""
    user = create_user("Maya")
    unit_of_work.session.add(
        ChannelLink(
            user_id=user.id,
            type=SLACK,
            external_handle="T1:U1",
            label="Maya",
            connected_at=unit_of_work.now,
        )
    )
    return user


def test_only_handles_with_an_owner_are_found(unit_of_work, maya):
    handles = [(SMS, maya.phone), (SLACK, "T1:U1"), (DISCORD, "T1:U1"), (SMS, "+12125550177")]

    users_by_handle = find_users_by_handles(unit_of_work, handles)

    assert {handle: user.id for handle, user in users_by_handle.items()} == {
        (SMS, maya.phone): maya.id,
        (SLACK, "T1:U1"): maya.id,
    }


def test_sign_in_number_has_an_owner_without_an_sms_link(unit_of_work, maya):
    unit_of_work.session.execute(delete(ChannelLink))

    assert list(find_users_by_handles(unit_of_work, [(SMS, maya.phone)])) == [(SMS, maya.phone)]


@pytest.mark.parametrize(
    ("preferred_channel", "expected_channel"), [(None, SMS), (SLACK, SLACK), (DISCORD, SMS)]
)
def test_user_is_messaged_on_the_preferred_channel_if_connected(
    unit_of_work, maya, preferred_channel, expected_channel
):
    links = load_message_links(unit_of_work, [maya.id], preferred_channel=preferred_channel)

    assert links[maya.id].type == expected_channel


def test_user_is_not_messaged_on_an_unavailable_channel(unit_of_work, maya, channels):
    del channels[SMS]

    assert load_message_links(unit_of_work, [maya.id])[maya.id].type == SLACK


def test_user_pending_deletion_is_not_messaged(unit_of_work, maya):
    unit_of_work.session.get(User, maya.id).deletion_requested_at = unit_of_work.now

    assert load_message_links(unit_of_work, [maya.id]) == {}
