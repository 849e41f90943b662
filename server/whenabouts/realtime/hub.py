"""Fans the process's one Redis subscription out to its sockets.

Sessions are checked in PostgreSQL before each event and at an interval. Whatever ends a session,
in whichever process, its socket therefore receives nothing more.
"""

import asyncio
from collections.abc import AsyncIterator, Collection, Iterator
from contextlib import asynccontextmanager, contextmanager
from uuid import UUID

import structlog
from redis.asyncio import Redis
from redis.asyncio.client import PubSub
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from whenabouts.accounts.tokens import load_active_session_ids
from whenabouts.core.events import EventEnvelope, build_event_topic
from whenabouts.realtime.subscriber import CloseCode, Subscriber
from whenabouts.runtime.runtime import REDIS_TIMEOUT_SECONDS, Runtime
from whenabouts.runtime.unit_of_work import UnitOfWork

RESUBSCRIBE_DELAY_SECONDS = 0.5
MAX_QUEUED_ENVELOPE_COUNT = 1000

logger = structlog.get_logger()


class EventHub:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._subscribers_by_user_id: dict[UUID, set[Subscriber]] = {}
        self._is_subscribed = asyncio.Event()

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._keep_subscribed())
        try:
            yield
        finally:
            # The Redis client can swallow a cancellation that arrives while it connects.
            while task.cancel():
                await asyncio.wait([task], timeout=RESUBSCRIBE_DELAY_SECONDS)

    async def wait_until_subscribed(self) -> None:
        """Raise `TimeoutError` if Redis stays unreachable."""
        async with asyncio.timeout(REDIS_TIMEOUT_SECONDS):
            while not self._is_subscribed.is_set():
                await self._is_subscribed.wait()

    @contextmanager
    def register_subscriber(self, subscriber: Subscriber) -> Iterator[None]:
        user_subscribers = self._subscribers_by_user_id.setdefault(subscriber.user_id, set())
        user_subscribers.add(subscriber)
        try:
            yield
        finally:
            user_subscribers.remove(subscriber)
            if not user_subscribers:
                del self._subscribers_by_user_id[subscriber.user_id]

    def _list_subscribers(self, user_ids: Collection[UUID]) -> list[Subscriber]:
        return [
            subscriber
            for user_id in set(user_ids)
            for subscriber in self._subscribers_by_user_id.get(user_id, ())
        ]

    async def _keep_subscribed(self) -> None:
        while True:
            try:
                await self._listen()
            except Exception as error:
                # Any failure can have lost events. The apps reconnect and then refetch.
                logger.warning("event_subscription_lost", error_type=type(error).__name__)
            self._is_subscribed.clear()
            for subscriber in self._list_subscribers(self._subscribers_by_user_id):
                subscriber.close(CloseCode.TRY_AGAIN_LATER)
            await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    async def _listen(self) -> None:
        settings = self._runtime.settings
        topic = build_event_topic(settings)
        redis = Redis.from_url(
            settings.redis_url,
            client_name=topic,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            # A retry would resubscribe without reporting the gap.
            retry=Retry(NoBackoff(), 0),
        )
        async with redis, redis.pubsub() as pubsub, asyncio.TaskGroup() as tasks:
            await pubsub.subscribe(topic)
            envelopes: asyncio.Queue[EventEnvelope] = asyncio.Queue(MAX_QUEUED_ENVELOPE_COUNT)
            tasks.create_task(self._forward_events(envelopes))
            tasks.create_task(self._check_periodically(pubsub))
            while True:
                await self._receive_message(pubsub, envelopes)

    async def _check_periodically(self, pubsub: PubSub) -> None:
        while True:
            await asyncio.sleep(self._runtime.settings.socket_check_interval_seconds)
            await pubsub.ping()
            await self._close_signed_out(self._list_subscribers(self._subscribers_by_user_id))

    async def _receive_message(
        self, pubsub: PubSub, envelopes: asyncio.Queue[EventEnvelope]
    ) -> None:
        # The replies to the pings arrive here too, so a longer silence means a dead connection.
        timeout = self._runtime.settings.socket_check_interval_seconds + REDIS_TIMEOUT_SECONDS
        async with asyncio.timeout(timeout):
            message = await pubsub.get_message(timeout=None)
        if message is None:
            return
        if message["type"] == "subscribe":
            self._is_subscribed.set()
        elif message["type"] == "message":
            await envelopes.put(EventEnvelope.model_validate_json(message["data"]))

    async def _forward_events(self, envelopes: asyncio.Queue[EventEnvelope]) -> None:
        """The events that arrive during one check share the next, so no backlog builds up."""
        while True:
            batch = [await envelopes.get()]
            batch += [envelopes.get_nowait() for _ in range(envelopes.qsize())]
            user_ids = [user_id for envelope in batch for user_id in envelope.user_ids]
            await self._close_signed_out(self._list_subscribers(user_ids))
            for envelope in batch:
                frame = envelope.event.model_dump_json(by_alias=True)
                for subscriber in self._list_subscribers(envelope.user_ids):
                    subscriber.queue_frame(frame)
                # Lets the sockets send, so that a large batch does not overflow their queues.
                await asyncio.sleep(0)

    async def _close_signed_out(self, subscribers: list[Subscriber]) -> None:
        if not subscribers:
            return
        session_ids = {subscriber.session_id for subscriber in subscribers}
        active_session_ids = await asyncio.to_thread(self._load_active_session_ids, session_ids)
        for subscriber in subscribers:
            if subscriber.session_id not in active_session_ids:
                subscriber.close(CloseCode.UNAUTHENTICATED)

    def _load_active_session_ids(self, session_ids: set[UUID]) -> set[UUID]:
        with UnitOfWork(self._runtime) as unit_of_work:
            return load_active_session_ids(unit_of_work, session_ids)
