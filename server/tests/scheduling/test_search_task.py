from tests.support.requests import GUEST, GUEST_PHONE
from whenabouts.runtime.task_queue import TaskName
from whenabouts.scheduling.search import MAX_RECOVERED_ATTEMPT_COUNT, recover_searches


def test_superseded_search_sends_no_options(create_request, sms, maya):
    request = create_request(maya, GUEST, runs_search=False)

    request.edit(rangeStart="2027-02-12")

    [invitation] = sms.texts_by_handle[GUEST_PHONE]
    assert "1) Fri 6:00pm" in invitation


def test_search_of_a_cancelled_request_invites_nobody(create_request, sms, maya):
    request = create_request(maya, GUEST, runs_search=False)

    request.cancel()

    assert request.get_detail()["status"] == "cancelled"
    assert sms.texts_by_handle[GUEST_PHONE] == []


def test_search_task_delivered_twice_invites_once(create_request, task_queue, run_tasks, sms, maya):
    create_request(maya, GUEST, runs_search=False)
    task_queue.pending_tasks *= 2

    run_tasks()

    assert len(sms.texts_by_handle[GUEST_PHONE]) == 1


def test_recovery_runs_a_search_whose_task_was_lost(
    create_request, task_queue, clock, run_job, maya
):
    request = create_request(maya, GUEST, runs_search=False)
    task_queue.pending_tasks.clear()
    clock.advance(seconds=20)

    run_job(TaskName.RECOVER_SEARCHES)

    assert request.get_detail()["status"] == "open"


def test_search_whose_task_is_always_lost_fails(create_request, runtime, task_queue, clock, maya):
    request = create_request(maya, GUEST, runs_search=False)

    for _ in range(MAX_RECOVERED_ATTEMPT_COUNT):
        task_queue.pending_tasks.clear()
        clock.advance(seconds=20)
        recover_searches(runtime)

    assert request.get_detail()["failureReason"] == "timed_out"


def test_recovery_leaves_a_recent_search_alone(create_request, task_queue, run_job, maya):
    request = create_request(maya, GUEST, runs_search=False)
    task_queue.pending_tasks.clear()

    run_job(TaskName.RECOVER_SEARCHES)

    assert request.get_detail()["status"] == "searching"


def test_slots_ready_notifies_the_invited_member(create_request, read_events, maya, sam):
    create_request(maya, sam)

    assert read_events(sam) == [("slots.ready", "Maya invited you. Which times work?")]


def test_slots_ready_reaches_the_organizer_without_a_notification(
    create_request, read_events, maya, sam
):
    create_request(maya, sam)

    assert read_events(maya) == [("request.updated", None), ("slots.ready", None)]
