from uuid import uuid4

import pytest

from tests.support.requests import GUEST, GUEST_PHONE, build_local_time, get_option, get_participant
from tests.support.users import DEFAULT_PROFILE_FIELDS
from whenabouts.calendars.sync import sync_calendar
from whenabouts.profiles.schemas import ProfileInput
from whenabouts.providers.calendars.protocol import ProviderUnavailableError
from whenabouts.runtime.task_queue import TaskName
from whenabouts.scheduling import tasks

MONDAY_EVENING = (build_local_time(8, 18), build_local_time(8, 21))


@pytest.fixture
def finish_sync(runtime, run_tasks):
    def finish(account):
        account.error = None
        sync_calendar(runtime, account.connection_id)
        run_tasks()

    return finish


@pytest.fixture
def unread_calendar(connect_calendar, clock, sam):
    """Sam is busy on Monday evening, but a search cannot read that."""
    account = connect_calendar(sam, busy=[])
    account.busy_ranges.append(MONDAY_EVENING)
    account.error = ProviderUnavailableError("status=503")
    clock.advance(minutes=6)
    return account


def list_scores(request):
    return [slot["score"] for slot in request.get_detail()["slots"]]


def test_block_gives_the_scores_of_a_silent_guest(create_request, run_tasks, maya, sam):
    request = create_request(maya, sam)

    sam.client.put(f"/blocks/{maya.id}").raise_for_status()
    run_tasks()

    assert list_scores(request) == list_scores(create_request(maya, GUEST))


def test_unblock_restores_the_members_state(create_request, run_tasks, maya, sam):
    sam.client.put(f"/blocks/{maya.id}").raise_for_status()
    request = create_request(maya, sam)

    sam.client.delete(f"/blocks/{maya.id}").raise_for_status()
    run_tasks()

    assert request.get_detail()["bestSlot"]["freeCount"] == 2


def test_sync_after_the_search_updates_the_counts(
    create_request, unread_calendar, finish_sync, maya, sam
):
    request = create_request(maya, sam)

    finish_sync(unread_calendar)

    assert get_option(request.get_detail(), 1)["unavailableCount"] == 1


def test_sync_after_the_search_marks_the_calendar_as_checked(
    create_request, unread_calendar, finish_sync, maya, sam
):
    request = create_request(maya, sam)

    finish_sync(unread_calendar)

    assert get_participant(request.get_detail(), "Sam")["calendarState"] == "connected"


def test_sync_that_changes_nothing_publishes_nothing(
    create_request, connect_calendar, finish_sync, read_events, maya, sam
):
    account = connect_calendar(sam, busy=[])
    create_request(maya, sam)
    read_events(maya)

    finish_sync(account)

    assert read_events(maya) == []


def test_meeting_in_the_calendar_does_not_conflict_with_itself(
    create_request, connect_calendar, finish_sync, maya, sam
):
    account = connect_calendar(sam, busy=[])
    request = create_request(maya, sam)
    request.choose(1)
    account.busy_ranges.append(MONDAY_EVENING)

    finish_sync(account)

    assert request.get_detail()["chosenSlot"]["freeCount"] == 2


def test_first_profile_of_a_claimed_guest_updates_the_counts(
    create_request, create_user, run_job, run_tasks, maya
):
    request = create_request(maya, GUEST)
    raj = create_user("Raj", phone=GUEST_PHONE, has_profile=False)
    run_job(TaskName.CLAIM_PARTICIPATIONS, str(raj.id))

    body = ProfileInput(**DEFAULT_PROFILE_FIELDS).model_dump(mode="json")
    raj.client.put(f"/profiles/{uuid4()}", json=body).raise_for_status()
    run_tasks()

    assert request.get_detail()["bestSlot"]["freeCount"] == 2


def count_unavailable(request):
    return get_option(request.get_detail(), 1)["unavailableCount"]


def test_scheduled_meeting_makes_its_member_unavailable_in_an_open_request(
    create_request, maya, sam
):
    request = create_request(maya, sam)

    create_request(sam, GUEST).choose(1)

    assert count_unavailable(request) == 1


def test_cancelled_meeting_frees_its_member_in_an_open_request(create_request, maya, sam):
    request = create_request(maya, sam)
    meeting = create_request(sam, GUEST)
    meeting.choose(1)

    meeting.cancel()

    assert count_unavailable(request) == 0


def test_dropping_out_frees_the_member_in_an_open_request(create_request, maya, sam):
    request = create_request(sam, GUEST)
    meeting = create_request(maya, sam)
    meeting.choose(1)

    meeting.decline(sam)

    assert count_unavailable(request) == 0


def test_joining_makes_the_member_unavailable_in_an_open_request(create_request, maya, sam):
    request = create_request(sam, GUEST)
    meeting = create_request(maya, sam)
    meeting.decline(sam)
    meeting.choose(1)

    meeting.join(sam)

    assert count_unavailable(request) == 1


def test_edited_windows_update_the_counts(create_request, run_tasks, maya, sam):
    request = create_request(maya, sam)
    [profile] = sam.client.get("/profiles").json()
    body = ProfileInput(**DEFAULT_PROFILE_FIELDS).model_dump(mode="json")
    body["windows"] = [{"weekday": 5, "start": "10:00", "end": "12:00"}]

    sam.client.put(f"/profiles/{profile['id']}", json=body).raise_for_status()
    run_tasks()

    assert count_unavailable(request) == 1


def test_changes_during_a_ranking_cause_one_more_ranking(
    create_request, runtime, monkeypatch, maya, sam
):
    create_request(maya, sam)
    ranked_ids = []

    def rank_while_more_tasks_arrive(_, request):
        ranked_ids.append(request.id)
        if len(ranked_ids) == 1:
            for _ in range(3):
                tasks.rank_user_requests(runtime, str(sam.id))

    monkeypatch.setattr(tasks, "rerank_request", rank_while_more_tasks_arrive)

    tasks.rank_user_requests(runtime, str(sam.id))

    assert len(ranked_ids) == 2
