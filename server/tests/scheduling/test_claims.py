from tests.support.requests import GUEST, GUEST_PHONE
from whenabouts.accounts.models import User
from whenabouts.runtime.task_queue import TaskName


def test_guest_who_verifies_their_number_gets_the_request_with_their_reply(
    create_request, create_user, run_job, maya
):
    request = create_request(maya, GUEST)
    request.record_guest_response(2)
    raj = create_user("Raj Patel", phone=GUEST_PHONE)

    run_job(TaskName.CLAIM_PARTICIPATIONS, str(raj.id))

    [summary] = raj.client.get("/requests").json()
    assert (summary["id"], summary["viewerStatus"]) == (str(request.id), "responded")


def test_claimed_guest_is_judged_by_their_profile(create_request, create_user, run_job, maya):
    request = create_request(maya, GUEST)
    raj = create_user("Raj Patel", phone=GUEST_PHONE)

    run_job(TaskName.CLAIM_PARTICIPATIONS, str(raj.id))

    assert request.get_detail()["bestSlot"]["freeCount"] == 2


def test_sweep_claims_when_the_task_was_lost(create_request, create_user, run_job, maya):
    request = create_request(maya, GUEST)
    raj = create_user("Raj Patel", phone=GUEST_PHONE)

    run_job(TaskName.SWEEP_PARTICIPATIONS)

    assert raj.client.get(request.path).status_code == 200


def test_guest_who_is_already_a_member_merges_and_keeps_the_reply(
    create_request, session_factory, run_job, maya, sam
):
    request = create_request(maya, sam, GUEST)
    request.record_guest_response(2)
    with session_factory.begin() as session:
        session.get(User, sam.id).phone = GUEST_PHONE

    run_job(TaskName.CLAIM_PARTICIPATIONS, str(sam.id))

    detail = request.get_detail(sam)
    assert (detail["participantCount"], detail["bestSlot"]["optionNumber"]) == (2, 2)
