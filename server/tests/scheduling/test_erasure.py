import pytest
from sqlalchemy import select

from tests.support.requests import GUEST, GUEST_PHONE, get_participant
from whenabouts.accounts.models import User
from whenabouts.runtime.task_queue import TaskName
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.erasure import anonymize_user, withdraw_user
from whenabouts.scheduling.models import Participant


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


def test_deletion_cancels_more_requests_than_one_batch_holds(
    create_request, request_deletion, monkeypatch, maya, sam
):
    monkeypatch.setattr("whenabouts.scheduling.loading.LOCK_BATCH_SIZE", 2)
    requests = [create_request(maya, sam) for _ in range(3)]

    request_deletion(maya)

    assert [request.get_detail(sam)["status"] for request in requests] == ["cancelled"] * 3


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


@pytest.mark.parametrize(("day_count", "expected_values"), [(29, {False}), (30, {True})])
def test_participants_are_archived_with_the_erasure_of_handles(
    create_request, session_factory, clock, run_job, maya, day_count, expected_values
):
    create_request(maya, GUEST).cancel()
    clock.advance(days=day_count)

    run_job(TaskName.ERASE_GUEST_HANDLES)

    with session_factory() as session:
        assert set(session.scalars(select(Participant.is_archived))) == expected_values


def test_archived_request_stays_in_the_ended_list(create_request, clock, run_job, maya):
    create_request(maya, GUEST).cancel()
    clock.advance(days=30)

    run_job(TaskName.ERASE_GUEST_HANDLES)

    assert len(maya.client.get("/requests/ended").json()["items"]) == 1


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
