import asyncio
from contextlib import suppress
from unittest.mock import Mock
from uuid import uuid4

from redis.asyncio.client import PubSub
from sqlalchemy import select

from whenabouts.accounts.models import AuthSession
from whenabouts.accounts.tokens import load_active_session_ids
from whenabouts.core.events import Event, EventType
from whenabouts.realtime.hub import EventHub
from whenabouts.realtime.subscriber import MAX_QUEUED_FRAME_COUNT, CloseCode, Subscriber
from whenabouts.runtime.unit_of_work import UnitOfWork


def test_slow_client_is_closed_and_does_not_block_another(runtime, create_user):
    maya = create_user()
    with runtime.session_factory() as session:
        session_id = session.scalar(select(AuthSession.id))

    async def publish_to_both_clients():
        hub = EventHub(runtime)
        slow_client, fast_client = Subscriber(maya.id, session_id), Subscriber(maya.id, session_id)
        for _ in range(MAX_QUEUED_FRAME_COUNT):
            slow_client.queue_frame("unread")
        async with hub.run(), asyncio.timeout(10):
            await hub.wait_until_subscribed()
            with hub.register_subscriber(slow_client), hub.register_subscriber(fast_client):
                with UnitOfWork(runtime) as unit_of_work:
                    unit_of_work.publish([maya.id], Event(type=EventType.SLOTS_READY))
                return await slow_client.close_code, await fast_client.frames.get()

    close_code, frame = asyncio.run(publish_to_both_clients())

    assert close_code == CloseCode.TRY_AGAIN_LATER
    assert "slots.ready" in frame


def test_hub_stops_although_the_redis_client_swallows_a_cancellation(runtime, monkeypatch):
    is_connecting = asyncio.Event()
    subscribe = PubSub.subscribe

    async def subscribe_after_cancellation(pubsub, topic):
        is_connecting.set()
        with suppress(asyncio.CancelledError):
            await asyncio.Future()
        await subscribe(pubsub, topic)

    async def stop_while_connecting():
        async with asyncio.timeout(10), EventHub(runtime).run():
            await is_connecting.wait()
        return asyncio.all_tasks() - {asyncio.current_task()}

    monkeypatch.setattr(PubSub, "subscribe", subscribe_after_cancellation)

    assert asyncio.run(stop_while_connecting()) == set()


def test_burst_of_events_arrives_in_order_after_few_session_checks(
    runtime, create_user, monkeypatch
):
    maya = create_user()
    with runtime.session_factory() as session:
        session_id = session.scalar(select(AuthSession.id))
    request_ids = [uuid4() for _ in range(2 * MAX_QUEUED_FRAME_COUNT)]
    check_sessions = Mock(wraps=load_active_session_ids)
    monkeypatch.setattr("whenabouts.realtime.hub.load_active_session_ids", check_sessions)

    async def receive_burst():
        hub, client = EventHub(runtime), Subscriber(maya.id, session_id)
        async with hub.run(), asyncio.timeout(10):
            await hub.wait_until_subscribed()
            with hub.register_subscriber(client):
                with UnitOfWork(runtime) as unit_of_work:
                    for request_id in request_ids:
                        event = Event(type=EventType.REQUEST_UPDATED, request_id=request_id)
                        unit_of_work.publish([maya.id], event)
                return [Event.model_validate_json(await client.frames.get()) for _ in request_ids]

    events = asyncio.run(receive_burst())

    assert [event.request_id for event in events] == request_ids
    assert check_sessions.call_count < len(request_ids) / 2
