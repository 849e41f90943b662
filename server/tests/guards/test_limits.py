"""The limits against abuse, at their default values."""

import re

import pytest

from dev.settings import SERVER_DIRECTORY
from tests.guards.scenario import PROFILE
from tests.support.chats import Chat
from tests.support.codes import build_code_body
from tests.support.requests import GUEST, build_request_body
from whenabouts.conversations.models import MessageError
from whenabouts.core.settings import Settings


def post_request(user, invitees, **fields):
    return user.client.post("/requests", json=build_request_body(invitees, **fields))


def build_guests(first_index, count):
    return [{"handle": f"+1646555{1000 + first_index + index}"} for index in range(count)]


def test_defaults_are_the_documented_ones():
    """The other tests count uses, and cannot tell a limit per hour from one per day."""
    page = (SERVER_DIRECTORY.parent / "docs" / "deployment.md").read_text(encoding="utf-8")
    section = page.partition("### Limits against abuse")[2].partition("\n#")[0]
    documented_defaults = dict(re.findall(r"^\| `(\w+)` \| `(.+?)` \|", section, re.MULTILINE))

    assert documented_defaults == {
        name.upper(): str(field.default)
        for name, field in Settings.model_fields.items()
        if name.endswith("_limit") or name.startswith("max_")
        if name != "max_concurrent_transactions"
    }


def test_31st_code_from_one_ip_address_is_refused(client, mailer):
    status_codes = [
        client.post("/auth/code", json=build_code_body(f"user{index}@example.com")).status_code
        for index in range(31)
    ]

    assert status_codes == [200] * 30 + [429]
    assert len(mailer.texts_by_address) == 30


def test_sign_in_and_verification_share_the_limit_of_a_destination(client, maya):
    body = build_code_body("ana@example.com")
    for _ in range(5):
        client.post("/auth/code", json=body).raise_for_status()

    assert maya.client.post("/account/code", json=body).status_code == 429


def test_201st_invitation_of_a_day_is_refused(maya):
    for first_index in range(0, 200, 20):
        post_request(maya, build_guests(first_index, 20)).raise_for_status()

    assert post_request(maya, [GUEST]).status_code == 429


def test_21st_search_with_one_person_is_refused(maya):
    status_codes = [post_request(maya, [GUEST]).status_code for _ in range(21)]

    assert status_codes == [200] * 20 + [429]


def choose_and_reopen(request):
    request.choose(1).raise_for_status()
    return request.reopen()


@pytest.mark.parametrize(
    "search_again",
    [
        lambda request: request.rerun(),
        lambda request: request.edit(durationMin=90),
        choose_and_reopen,
    ],
    ids=["rerun", "edit", "reopening"],
)
def test_every_way_to_search_again_is_limited(create_request, settings, maya, search_again):
    settings.searches_per_pair_limit = "1/day"

    assert search_again(create_request(maya, GUEST)).status_code == 429


def test_invitation_by_an_edit_is_limited(create_request, settings, maya):
    settings.invitations_per_organizer_limit = "1/day"

    assert create_request(maya, GUEST).edit(build_guests(0, 1)).status_code == 429


@pytest.mark.parametrize(
    "end_request",
    [lambda request: request.choose(1), lambda request: request.cancel()],
    ids=["outcome", "cancellation"],
)
def test_ending_a_request_is_not_limited(create_request, settings, sms, maya, end_request):
    settings.invitations_per_organizer_limit = settings.searches_per_pair_limit = "1/day"
    request = create_request(maya, GUEST)

    end_request(request).raise_for_status()

    assert len(sms.texts_by_handle[GUEST["handle"]]) == 2


def test_31st_message_in_a_minute_is_refused(runtime, run_tasks, maya):
    chat = Chat(runtime, maya.phone)
    for _ in range(31):
        chat.deliver("STATUS")

    run_tasks()

    errors = [message.error for message in chat.load_inbound_messages()]
    assert errors.index(MessageError.RATE_LIMIT_EXCEEDED) == 30


@pytest.mark.parametrize(("length", "is_refused"), [(1600, False), (1601, True)])
def test_message_can_have_1600_characters(runtime, maya, length, is_refused):
    chat = Chat(runtime, maya.phone)

    chat.send("a" * length)

    [message] = chat.load_inbound_messages()
    assert (message.error == MessageError.TOO_LONG) is is_refused


def test_no_code_is_sent_to_an_unlisted_country(client, sms):
    response = client.post("/auth/code", json=build_code_body("+33612345678"))

    assert (response.status_code, sms.texts_by_handle) == (422, {})


def test_71st_window_is_refused(maya):
    body = PROFILE | {"windows": PROFILE["windows"] * 71}

    response = maya.client.put(f"/profiles/{maya.profile_id}", json=body)

    assert response.json()["fields"] == {"windows": "A profile can have up to 70 time ranges."}


def test_link_in_a_title_is_refused(maya):
    response = post_request(maya, [GUEST], title="Prize at example.com")

    assert response.json()["fields"] == {"title": "Links aren’t allowed here."}


def test_link_in_the_title_of_a_message_reaches_nobody(runtime, sms, maya):
    reply = Chat(runtime, maya.phone).send(f"@win example.com with {GUEST['handle']} this week 1h")

    assert "link" in reply.casefold()
    assert sms.texts_by_handle[GUEST["handle"]] == []


def test_link_in_a_display_name_is_refused(maya):
    response = maya.client.patch("/account", json={"displayName": "https://example.com"})

    assert response.json()["fields"] == {"displayName": "Links aren’t allowed here."}
