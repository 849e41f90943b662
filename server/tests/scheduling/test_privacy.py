from uuid import uuid4

import pytest
from sqlalchemy import select

from tests.support.requests import GUEST, GUEST_PHONE, build_request_body, get_participant
from whenabouts.accounts.models import Block, User
from whenabouts.runtime.task_queue import TaskName
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.erasure import anonymize_user, withdraw_user
from whenabouts.scheduling.models import Participant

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


@pytest.fixture
def request_deletion(runtime, run_tasks):
    def mark(signed_in_user):
        with UnitOfWork(runtime) as unit_of_work:
            user = unit_of_work.session.get(User, signed_in_user.id)
            user.deletion_requested_at = unit_of_work.now
            withdraw_user(unit_of_work, user)
        run_tasks()

    return mark


@pytest.fixture
def erase(runtime):
    def erase_user(signed_in_user):
        with UnitOfWork(runtime) as unit_of_work:
            user = unit_of_work.session.get(User, signed_in_user.id)
            anonymize_user(unit_of_work, user)
            unit_of_work.session.delete(user)

    return erase_user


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


def test_blocker_hears_nothing(create_request, block, read_events, sms, maya, sam):
    block(sam, maya)

    create_request(maya, sam).choose(1)

    assert (sms.texts_by_handle[sam.phone], read_events(sam)) == ([], [])
    assert sam.client.get("/requests").json() == []


def test_account_pending_deletion_is_a_guest_who_is_not_messaged(
    create_request, request_deletion, sms, maya, sam
):
    request_deletion(sam)

    detail = create_request(maya, sam).get_detail()

    assert (detail["participants"][1]["type"], sms.texts_by_handle[sam.phone]) == ("guest", [])


def test_deletion_cancels_the_users_requests_with_notice(
    create_request, request_deletion, sms, maya, sam
):
    request = create_request(maya, sam)

    request_deletion(maya)

    assert request.get_detail(sam)["status"] == "cancelled"
    assert sms.texts_by_handle[sam.phone][-1] == "Whenabouts: Maya cancelled “Coffee”."


def test_deletion_declines_the_users_invitations(create_request, request_deletion, maya, sam):
    request = create_request(maya, sam, GUEST)

    request_deletion(sam)

    assert request.get_detail()["participants"][1]["status"] == "declined"


def test_erased_organizers_request_stays_readable_without_their_name(
    create_request, erase, clock, maya, sam
):
    request = create_request(maya, sam, title="Maya’s birthday", note="Booked under Maya")
    request.choose(1)
    clock.advance(days=1)

    erase(maya)

    response = sam.client.get(request.path)
    assert response.json()["organizerName"] == "Former member"
    assert "Maya" not in response.text


def test_erased_member_leaves_no_handle(create_request, erase, maya, sam):
    request = create_request(maya, sam, GUEST)

    erase(sam)

    assert get_participant(request.get_detail(), "Former member")["handle"] is None


@pytest.mark.parametrize(("day_count", "expected_handle"), [(29, GUEST_PHONE), (30, None)])
def test_guest_handle_is_erased_30_days_after_the_request_ends(
    create_request, session_factory, clock, run_job, maya, day_count, expected_handle
):
    create_request(maya, GUEST).cancel()
    clock.advance(days=day_count)

    run_job(TaskName.ERASE_GUEST_HANDLES)

    with session_factory() as session:
        assert session.scalar(select(Participant.handle).filter_by(name="Raj")) == expected_handle


def test_erased_invitees_names_leave_the_location_and_note(
    create_request, create_user, erase, maya
):
    invitee = create_user("Anne-Marie O’Neil")
    request = create_request(
        maya, {"name": "Annie", "handle": invitee.phone}, location="O’Neil’s flat", note="Ask Annie"
    )

    erase(invitee)

    detail = request.get_detail()
    assert (detail["location"], detail["note"]) == (None, None)


def test_organizer_sees_an_unnamed_guest_as_their_number(create_request, maya):
    detail = create_request(maya, {"handle": GUEST_PHONE}).get_detail()

    assert detail["participants"][1]["name"] == "(212) 555-0142"
