from uuid import uuid4

import pytest

from tests.support.requests import GUEST, GUEST_PHONE, build_request_body
from whenabouts.accounts.models import Block

ORGANIZER_ROUTES = [
    ("PUT", "", build_request_body([GUEST])),
    ("PUT", "/details", {"title": "Tea"}),
    ("POST", "/search", {}),
    ("POST", "/choice", {"slotId": str(uuid4())}),
    ("POST", "/cancel", None),
    ("POST", "/reopen", {}),
]
PARTICIPANT_ROUTES = [
    ("GET", "", None),
    ("PUT", "/response", {"slotIds": [], "optionsVersion": 1}),
    ("POST", "/decline", None),
    ("POST", "/join", None),
]
ROUTE_IDS = {"ids": lambda value: value if isinstance(value, str) else ""}


@pytest.fixture
def block(session_factory, clock):
    def add_block(user, blocked_user):
        with session_factory.begin() as session:
            session.add(
                Block(user_id=user.id, blocked_user_id=blocked_user.id, created_at=clock.now)
            )

    return add_block


def describe_invitee(detail, index):
    """Return all that the detail says about a participant, without what identifies them."""
    participant = detail["participants"][index]
    states = [slot["states"][index]["state"] for slot in detail["slots"]]
    return participant | {"id": None, "handle": None, "states": states}


@pytest.mark.parametrize(
    ("method", "suffix", "body"), ORGANIZER_ROUTES + PARTICIPANT_ROUTES, **ROUTE_IDS
)
def test_stranger_gets_404(create_request, maya, sam, method, suffix, body):
    assert create_request(maya, GUEST).send(method, suffix, body, user=sam).status_code == 404


@pytest.mark.parametrize(("method", "suffix", "body"), ORGANIZER_ROUTES, **ROUTE_IDS)
def test_invitee_cannot_act_as_the_organizer(create_request, maya, sam, method, suffix, body):
    assert create_request(maya, sam).send(method, suffix, body, user=sam).status_code == 403


def test_member_has_no_access_before_being_invited(create_request, maya, sam):
    request = create_request(maya, sam, timeOfDay="morning")

    assert sam.client.get(request.path).status_code == 404


def test_invitee_sees_no_handle(create_request, maya, sam):
    request = create_request(maya, sam, {"handle": GUEST_PHONE})

    response = sam.client.get(request.path)

    assert [item["name"] for item in response.json()["participants"]] == ["Maya", "Sam", "Guest"]
    assert not any(phone in response.text for phone in (GUEST_PHONE, maya.phone, sam.phone))


def test_invitee_sees_the_location_only_with_the_outcome(create_request, maya, sam):
    request = create_request(maya, sam, location="Corner bakery")
    assert request.get_detail(sam)["location"] is None

    request.choose(1)

    assert request.get_detail(sam)["location"] == "Corner bakery"


def test_invitee_who_does_not_attend_sees_no_location(create_request, maya, sam):
    request = create_request(maya, sam, location="Corner bakery")
    request.respond(sam, 2)

    request.choose(1)

    assert request.get_detail(sam)["location"] is None


def test_blocker_looks_like_a_silent_guest(create_request, block, maya, sam):
    block(sam, maya)

    detail = create_request(maya, {"name": "Raj", "handle": sam.phone}, GUEST).get_detail()

    assert describe_invitee(detail, 1) == describe_invitee(detail, 2)


def test_blocker_looks_like_a_silent_guest_in_an_earlier_request(create_request, block, maya, sam):
    request = create_request(maya, {"name": "Raj", "handle": sam.phone}, GUEST)
    request.respond(sam, 2)
    block(sam, maya)

    detail = request.choose(1).json()

    assert describe_invitee(detail, 1) == describe_invitee(detail, 2)


def test_list_shows_a_blocker_as_the_detail_does(create_request, block, maya, sam):
    request = create_request(maya, {"name": "Raj", "handle": sam.phone}, GUEST)
    request.respond(sam, 2)
    block(sam, maya)
    detail = request.choose(1).json()

    [summary] = maya.client.get("/requests").json()

    assert summary == {key: detail[key] for key in summary}


def test_blocker_gets_no_message_or_event(create_request, block, read_events, sms, maya, sam):
    block(sam, maya)

    create_request(maya, sam).choose(1)

    assert (sms.texts_by_handle[sam.phone], read_events(sam)) == ([], [])


def test_blocker_does_not_see_the_request(create_request, block, maya, sam):
    block(sam, maya)

    create_request(maya, sam)

    assert sam.client.get("/requests").json() == []


def test_organizer_sees_an_unnamed_guest_as_their_number(create_request, maya):
    detail = create_request(maya, {"handle": GUEST_PHONE}).get_detail()

    assert detail["participants"][1]["name"] == "(212) 555-0142"


def test_phone_number_entered_as_a_name_is_hidden_from_invitees(create_request, maya, sam):
    request = create_request(maya, sam, {"name": "(212) 555-0142", "handle": GUEST_PHONE})

    assert request.get_detail(sam)["participants"][2]["name"] == "Guest"
