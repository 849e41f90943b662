"""Fills an empty database by running the demo requests through the real services."""

from dataclasses import replace
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select

from dev.clock import OffsetClock
from dev.demo.goals import add_goals
from dev.demo.people import MAYA, TIME_ZONE, Person, connect_calendars, create_test_logins
from dev.demo.requests import CURRENT_REQUESTS, DemoRequest, list_past_requests
from dev.providers import create_development_providers
from dev.settings import DevelopmentSettings
from dev.task_queue import ManualTaskQueue
from whenabouts.accounts.models import User
from whenabouts.runtime.runtime import Runtime, create_runtime
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.creation import create_request
from whenabouts.scheduling.enums import RequestStatus
from whenabouts.scheduling.inputs import RequestFields
from whenabouts.scheduling.loading import lock_request
from whenabouts.scheduling.outcomes import cancel_request, choose_slot
from whenabouts.scheduling.responses import record_response
from whenabouts.scheduling.validation import get_local_date

SEARCH_DELAY = timedelta(minutes=2)
"""How long the request that shows "Finding times…" waits for its search."""


def _create_request(
    runtime: Runtime, demo_request: DemoRequest, organizer_id: UUID, today: date
) -> UUID:
    range_start = today + timedelta(days=demo_request.first_day)
    fields = RequestFields(
        title=demo_request.title,
        duration_minutes=demo_request.duration_minutes,
        range_start=range_start,
        range_end=range_start + timedelta(days=demo_request.day_count - 1),
        latest_start_time=demo_request.latest_start_time,
        location=demo_request.location,
        note=demo_request.note,
    )
    with UnitOfWork(runtime) as unit_of_work:
        organizer = unit_of_work.session.get_one(User, organizer_id)
        invitees = [person.to_invitee() for person in demo_request.invitees]
        return create_request(unit_of_work, organizer, fields, invitees).id


def _apply_replies_and_status(
    runtime: Runtime, demo_request: DemoRequest, request_id: UUID
) -> None:
    with UnitOfWork(runtime) as unit_of_work:
        request = lock_request(unit_of_work, request_id)
        for person, participant in zip(demo_request.invitees, request.invitees, strict=True):
            if option_numbers := demo_request.replies.get(person):
                ids = [slot.id for slot in request.slots if slot.option_number in option_numbers]
                record_response(unit_of_work, request, participant, ids)
        if demo_request.status is RequestStatus.SCHEDULED:
            choose_slot(unit_of_work, request, request.list_ranked_slots(unit_of_work.now)[0].id)
        elif demo_request.status is RequestStatus.CANCELLED:
            cancel_request(unit_of_work, request)


def _add_request(
    runtime: Runtime, demo_request: DemoRequest, user_ids: dict[Person, UUID], today: date
) -> None:
    task_queue = ManualTaskQueue(runtime.providers.clock)
    manual_runtime = replace(runtime, task_queue=task_queue)
    request_id = _create_request(
        manual_runtime, demo_request, user_ids[demo_request.organizer], today
    )
    if demo_request.status is RequestStatus.SEARCHING:
        # Beat finds the search without a task, and enqueues it.
        with UnitOfWork(runtime) as unit_of_work:
            lock_request(unit_of_work, request_id).search_enqueued_at += SEARCH_DELAY
        return
    task_queue.run_due_tasks(manual_runtime)
    _apply_replies_and_status(manual_runtime, demo_request, request_id)
    task_queue.run_due_tasks(manual_runtime)


def _add_past_requests(
    settings: DevelopmentSettings, user_ids: dict[Person, UUID], today: date
) -> None:
    # Its own Redis keys keep a year of messages out of the console and the rate limits.
    past_settings = settings.model_copy(
        update={
            "redis_key_prefix": f"{settings.redis_key_prefix}:seed",
            "searches_per_pair_limit": "1000/day",
        }
    )
    runtime = create_runtime(past_settings, create_development_providers(past_settings))
    for demo_request in list_past_requests():
        offset = timedelta(days=demo_request.first_day - 1, seconds=settings.clock_offset_seconds)
        providers = replace(runtime.providers, clock=OffsetClock(offset.total_seconds()))
        _add_request(replace(runtime, providers=providers), demo_request, user_ids, today)


def seed_empty_database(settings: DevelopmentSettings) -> None:
    """Add the demo data, unless the database already has a user."""
    runtime = create_runtime(settings, create_development_providers(settings))
    with UnitOfWork(runtime) as unit_of_work:
        if unit_of_work.session.scalar(select(User.id).limit(1)):
            return
        today = get_local_date(unit_of_work.now, TIME_ZONE)
    user_ids = create_test_logins(runtime)
    _add_past_requests(settings, user_ids, today)
    connect_calendars(runtime, user_ids)
    add_goals(runtime, user_ids[MAYA])
    for demo_request in CURRENT_REQUESTS:
        _add_request(runtime, demo_request, user_ids, today)
