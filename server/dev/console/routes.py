"""The console's pages, and the JSON API that they and the end-to-end tests use."""

from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, Depends, FastAPI, Request
from fastapi.responses import FileResponse, HTMLResponse
from fastapi.staticfiles import StaticFiles
from fastapi.templating import Jinja2Templates
from pydantic import Field
from sqlalchemy import select

from dev.console.directory import PEOPLE_BY_CHANNEL
from dev.console.threads import ConsoleMessage, ThreadChannel, ThreadStore
from whenabouts.accounts.models import ChannelLink, User
from whenabouts.accounts.oauth import CALLBACK_PATH
from whenabouts.conversations.inbound import receive_message
from whenabouts.core.phone_numbers import normalize_phone_number
from whenabouts.core.schemas import ApiModel
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.runtime.dependencies import UnitOfWorkDependency
from whenabouts.runtime.runtime import Runtime

CONSOLE_DIRECTORY = Path(__file__).parent

router = APIRouter(prefix="/dev/console", include_in_schema=False)
templates = Jinja2Templates(CONSOLE_DIRECTORY / "templates")


class ConsoleThread(ApiModel):
    channel: ThreadChannel
    handle: str
    name: str | None = None
    has_account: bool = False
    last_message: ConsoleMessage | None = None


class InboundText(ApiModel):
    channel: ChannelType
    handle: str = Field(min_length=1, max_length=100)
    text: str = Field(min_length=1, max_length=10_000)
    provider_message_id: str | None = Field(default=None, max_length=100)
    """Repeating one imitates a provider that delivers a message twice."""


def install_console(api: FastAPI, runtime: Runtime) -> None:
    api.state.thread_store = ThreadStore(runtime.settings, runtime.providers.clock)
    api.include_router(router)
    api.mount("/dev/console/static", StaticFiles(directory=CONSOLE_DIRECTORY / "static"))


def get_thread_store(request: Request) -> ThreadStore:
    thread_store: ThreadStore = request.app.state.thread_store
    return thread_store


ThreadStoreDependency = Annotated[ThreadStore, Depends(get_thread_store)]


@router.get("")
def show_console() -> FileResponse:
    return FileResponse(CONSOLE_DIRECTORY / "static" / "console.html")


@router.get("/threads")
def list_console_threads(
    unit_of_work: UnitOfWorkDependency, thread_store: ThreadStoreDependency
) -> list[ConsoleThread]:
    """List the threads with messages, then the accounts' and the directory's silent handles."""
    threads: dict[tuple[str, str], ConsoleThread] = {}

    def get_thread(channel: str, handle: str) -> ConsoleThread:
        thread = ConsoleThread(channel=ThreadChannel(channel), handle=handle)
        return threads.setdefault((channel, handle), thread)

    for message in thread_store.list_last_messages():
        get_thread(message.channel, message.handle).last_message = message
    for link in unit_of_work.session.execute(
        select(ChannelLink.type, ChannelLink.external_handle, User.display_name)
        .join(User)
        .order_by(User.created_at, User.display_name, ChannelLink.type)
        .limit(200)
    ):
        thread = get_thread(link.type, link.external_handle)
        thread.name, thread.has_account = link.display_name or None, True
    for channel, people in PEOPLE_BY_CHANNEL.items():
        for person in people:
            thread = get_thread(channel, person.handle)
            thread.name = thread.name or person.display_name
    return list(threads.values())


@router.get("/sms-thread")
def get_console_sms_thread(handle: str) -> ConsoleThread:
    """Return the thread of a phone number that is written in any format."""
    channel = ThreadChannel.SMS
    return ConsoleThread(channel=channel, handle=_normalize_handle(channel, handle))


@router.get("/messages")
def list_console_messages(
    channel: ThreadChannel, handle: str, thread_store: ThreadStoreDependency
) -> list[ConsoleMessage]:
    return thread_store.list_messages(channel, _normalize_handle(channel, handle))


@router.post("/messages")
def send_console_message(
    body: InboundText, unit_of_work: UnitOfWorkDependency, thread_store: ThreadStoreDependency
) -> ConsoleMessage:
    channel = ThreadChannel(body.channel)
    handle = _normalize_handle(channel, body.handle)
    message = thread_store.append_message(channel, handle, "inbound", body.text)
    receive_message(
        unit_of_work,
        channel=body.channel,
        handle=handle,
        text=body.text,
        provider_message_id=body.provider_message_id or message.id,
    )
    return message


@router.get("/consent/{channel}")
def show_channel_consent(request: Request, channel: ChannelType, state: str) -> HTMLResponse:
    context = {
        "channel": channel,
        "people": PEOPLE_BY_CHANNEL[channel],
        "state": state,
        "callback_path": CALLBACK_PATH,
    }
    return templates.TemplateResponse(request, "consent.html", context)


def _normalize_handle(channel: ThreadChannel, handle: str) -> str:
    if channel is ThreadChannel.SMS:
        return normalize_phone_number(handle, region_code="US", field="handle")
    return handle.strip()
