"""Who receives each type of event."""

from contextlib import ExitStack
from uuid import uuid4

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient

from whenabouts.core.events import Event, EventType
from whenabouts.runtime.unit_of_work import UnitOfWork

LAST_EVENT = Event(type=EventType.REQUEST_UPDATED, request_id=uuid4())


def revoke_calendar(scenario, calendar_provider):
    calendar_provider.accounts[scenario.calendar_label].revoke()
    scenario.owner.client.post(f"/calendars/{scenario.path_parameters['connection_id']}/sync")


# Each event's cause, and who may receive it.
RULES_BY_EVENT_TYPE = {
    EventType.REQUEST_UPDATED: (
        lambda scenario, _: scenario.open_request.cancel(),
        {"owner", "participant"},
    ),
    EventType.SLOTS_READY: (
        lambda scenario, _: scenario.open_request.rerun(),
        {"owner", "participant"},
    ),
    EventType.PARTICIPANT_RESPONDED: (
        lambda scenario, _: scenario.open_request.record_guest_response(1),
        {"owner", "participant"},
    ),
    EventType.CALENDAR_NEEDS_REAUTH: (revoke_calendar, {"owner"}),
}


@pytest.fixture
def open_socket(api):
    with TestClient(api) as client, ExitStack() as stack:
        yield lambda: stack.enter_context(client.websocket_connect("/events"))


@pytest.fixture
def collect_events(runtime, scenario, open_socket):
    """Connect every user, and return a function that reads all that each has received."""
    users = {role: getattr(scenario, role) for role in ("owner", "participant", "stranger")}
    sockets = {role: open_socket() for role in users}
    for role, socket in sockets.items():
        socket.send_json({"token": users[role].token})
        assert socket.receive_json() == {"type": "ready"}

    def collect():
        # Events arrive in order, so this one marks the end without a wait.
        with UnitOfWork(runtime) as unit_of_work:
            unit_of_work.publish([user.id for user in users.values()], LAST_EVENT)
        last_frame = LAST_EVENT.model_dump(mode="json", by_alias=True)
        return {role: list(iter(sockets[role].receive_json, last_frame)) for role in users}

    return collect


@pytest.mark.parametrize("event_type", EventType)
def test_event_reaches_only_the_expected_users(
    scenario, calendar_provider, collect_events, event_type
):
    cause_event, expected_roles = RULES_BY_EVENT_TYPE[event_type]

    cause_event(scenario, calendar_provider)

    events_by_role = collect_events()
    assert {role for role, events in events_by_role.items() if events} == expected_roles
    assert event_type in [event["type"] for event in events_by_role["owner"]]


def test_removed_participant_receives_no_later_event(scenario, collect_events):
    scenario.open_request.edit([{"handle": "+16465550177"}]).raise_for_status()
    collect_events()

    scenario.open_request.cancel()

    assert collect_events()["participant"] == []


def test_socket_without_a_token_receives_no_event(scenario, settings, open_socket):
    settings.socket_handshake_timeout_seconds = 0.5
    socket = open_socket()

    scenario.open_request.cancel()

    with pytest.raises(WebSocketDisconnect):
        socket.receive_json()


def test_refused_call_publishes_no_event(scenario, collect_events):
    scenario.open_request.send("POST", "/cancel", user=scenario.participant)

    assert collect_events() == {"owner": [], "participant": [], "stranger": []}
