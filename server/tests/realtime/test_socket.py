from contextlib import ExitStack
from uuid import uuid4

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient

from whenabouts.core.events import Event, EventNotification, EventType, build_event_topic
from whenabouts.runtime.unit_of_work import UnitOfWork


@pytest.fixture
def open_socket(api):
    with TestClient(api) as client, ExitStack() as stack:
        yield lambda: stack.enter_context(client.websocket_connect("/events"))


@pytest.fixture
def connect_user(open_socket):
    def connect_user(user):
        socket = open_socket()
        socket.send_json({"token": user.token})
        assert socket.receive_json() == {"type": "ready"}
        return socket

    return connect_user


@pytest.fixture
def publish_event(runtime):
    def publish_event(user, **fields):
        with UnitOfWork(runtime) as unit_of_work:
            unit_of_work.publish([user.id], Event(type=EventType.SLOTS_READY, **fields))

    return publish_event


@pytest.fixture
def short_check_interval(settings):
    settings.socket_check_interval_seconds = 0.02


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as error:
        socket.receive_json()
    return error.value.code


def drop_subscription(runtime):
    """Close this test's own Redis connection, which is named after its topic."""
    topic = build_event_topic(runtime.settings)
    [client_id] = [item["id"] for item in runtime.redis.client_list() if item["name"] == topic]
    runtime.redis.client_kill_filter(_id=client_id)


def test_event_arrives_in_camel_case(maya, connect_user, publish_event):
    socket, request_id = connect_user(maya), uuid4()

    publish_event(maya, request_id=request_id, notification=EventNotification(title="A", body="B"))

    assert socket.receive_json() == {
        "type": "slots.ready",
        "requestId": str(request_id),
        "connectionId": None,
        "notification": {"title": "A", "body": "B"},
    }


def test_event_reaches_every_socket_of_its_user(maya, connect_user, publish_event):
    sockets = [connect_user(maya), connect_user(maya)]

    publish_event(maya)

    assert [socket.receive_json()["type"] for socket in sockets] == ["slots.ready"] * 2


def test_event_does_not_reach_another_user(maya, create_user, connect_user, publish_event):
    socket, request_id = connect_user(maya), uuid4()

    publish_event(create_user("Sam"), request_id=uuid4())
    publish_event(maya, request_id=request_id)

    assert socket.receive_json()["requestId"] == str(request_id)


def test_sockets_share_one_subscription(runtime, maya, create_user, connect_user):
    connect_user(maya)
    connect_user(create_user("Sam"))

    [(_, subscription_count)] = runtime.redis.pubsub_numsub(build_event_topic(runtime.settings))

    assert subscription_count == 1


def test_socket_holds_no_database_connection(session_factory, maya, connect_user):
    connect_user(maya)

    assert session_factory.kw["bind"].pool.checkedout() == 0


def test_refused_token_closes_with_4401(open_socket):
    socket = open_socket()

    socket.send_json({"token": "not-a-token"})

    assert receive_close_code(socket) == 4401


@pytest.mark.parametrize("frame", [{"text": "hello"}, {"text": "{}"}, {"bytes": b"\x00"}])
def test_malformed_first_frame_closes_without_signing_out(open_socket, frame):
    socket = open_socket()

    socket.send({"type": "websocket.receive", **frame})

    assert receive_close_code(socket) == 4400


def test_silent_client_is_closed_without_signing_out(open_socket, settings):
    settings.socket_handshake_timeout_seconds = 0.01

    assert receive_close_code(open_socket()) == 4400


def test_no_event_reaches_a_signed_out_device(maya, connect_user, publish_event):
    socket = connect_user(maya)
    maya.client.post("/auth/signout")

    publish_event(maya)

    assert receive_close_code(socket) == 4401


@pytest.mark.usefixtures("short_check_interval")
def test_idle_socket_closes_after_sign_out(maya, connect_user):
    socket = connect_user(maya)

    maya.client.post("/auth/signout")

    assert receive_close_code(socket) == 4401


@pytest.mark.usefixtures("short_check_interval")
def test_idle_socket_closes_when_its_session_expires(maya, connect_user, clock):
    socket = connect_user(maya)

    clock.advance(days=60)

    assert receive_close_code(socket) == 4401


def test_renewal_keeps_the_socket_open(maya, connect_user, publish_event, clock):
    socket = connect_user(maya)
    clock.advance(days=59)
    maya.client.post("/auth/renew")
    clock.advance(days=2)

    publish_event(maya)

    assert socket.receive_json()["type"] == "slots.ready"


def test_dropped_subscription_tells_clients_to_reconnect(runtime, maya, connect_user):
    socket = connect_user(maya)

    drop_subscription(runtime)

    assert receive_close_code(socket) == 1013


def test_events_resume_after_a_dropped_subscription(runtime, maya, connect_user, publish_event):
    first_socket = connect_user(maya)
    drop_subscription(runtime)
    receive_close_code(first_socket)
    second_socket = connect_user(maya)

    publish_event(maya)

    assert second_socket.receive_json()["type"] == "slots.ready"
