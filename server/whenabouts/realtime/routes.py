"""The socket that tells the app what to refetch. Its token is a frame, since URLs get logged."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, WebSocketException
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from whenabouts.accounts.models import AuthSession
from whenabouts.accounts.tokens import authenticate_token
from whenabouts.core.errors import UnauthenticatedError
from whenabouts.realtime.hub import EventHub
from whenabouts.realtime.schemas import SocketAuthentication, SocketReady
from whenabouts.realtime.subscriber import CloseCode, Subscriber
from whenabouts.runtime.dependencies import RuntimeDependency
from whenabouts.runtime.runtime import Runtime
from whenabouts.runtime.unit_of_work import UnitOfWork


@asynccontextmanager
async def run_event_hub(api: FastAPI) -> AsyncIterator[dict[str, EventHub]]:
    hub = EventHub(api.state.runtime)
    async with hub.run():
        yield {"event_hub": hub}


router = APIRouter(lifespan=run_event_hub)


async def _receive_token(websocket: WebSocket, timeout_seconds: float) -> str:
    try:
        async with asyncio.timeout(timeout_seconds):
            message = await websocket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(message["code"])
        return SocketAuthentication.model_validate_json(message.get("text") or "").token
    except (TimeoutError, ValidationError):
        raise WebSocketException(CloseCode.HANDSHAKE_FAILED) from None


def _load_auth_session(runtime: Runtime, token: str) -> AuthSession:
    with UnitOfWork(runtime) as unit_of_work:
        return authenticate_token(unit_of_work, token)[1]


async def _create_subscriber(websocket: WebSocket, runtime: Runtime, hub: EventHub) -> Subscriber:
    token = await _receive_token(websocket, runtime.settings.socket_handshake_timeout_seconds)
    try:
        async with websocket.app.state.transaction_semaphore:
            auth_session = await run_in_threadpool(_load_auth_session, runtime, token)
        await hub.wait_until_subscribed()
    except UnauthenticatedError:
        raise WebSocketException(CloseCode.UNAUTHENTICATED) from None
    except (OperationalError, TimeoutError):
        raise WebSocketException(CloseCode.TRY_AGAIN_LATER) from None
    return Subscriber(auth_session.user_id, auth_session.id)


async def _send_frames(websocket: WebSocket, subscriber: Subscriber) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            await websocket.send_text(await subscriber.frames.get())


async def _close_on_disconnect(websocket: WebSocket, subscriber: Subscriber) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    subscriber.close(None)


@router.websocket("/events")
async def stream_events(websocket: WebSocket, runtime: RuntimeDependency) -> None:
    hub: EventHub = websocket.state.event_hub
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        subscriber = await _create_subscriber(websocket, runtime, hub)
        subscriber.queue_frame(SocketReady().model_dump_json())
        with hub.register_subscriber(subscriber):
            async with asyncio.TaskGroup() as tasks:
                send_task = tasks.create_task(_send_frames(websocket, subscriber))
                receive_task = tasks.create_task(_close_on_disconnect(websocket, subscriber))
                close_code = await subscriber.close_code
                send_task.cancel()
                receive_task.cancel()
        if close_code is not None:
            await websocket.close(close_code)
