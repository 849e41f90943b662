import asyncio

from sqlalchemy import select

from whenabouts.accounts.models import AuthSession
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
