"""The logs of the production processes hold no code, token, handle or message text."""

import json
import re
from contextlib import contextmanager, suppress
from types import SimpleNamespace

import pytest
from starlette.responses import HTMLResponse, JSONResponse
from websockets.exceptions import InvalidStatus
from websockets.sync.client import connect

from tests.support import slack_workspace
from tests.support.calendar_apis import microsoft
from tests.support.codes import build_code_body, read_code
from tests.support.main_job import GUEST_PHONE, ORGANIZER_PHONE, send_json
from tests.support.production import refuse_outbound_messages, wait_until
from tests.support.smtp_server import FILTERED_ADDRESS, UNKNOWN_ADDRESS

pytestmark = pytest.mark.xdist_group("production_logs")

CHANNELS = ["sms", "slack", "discord"]
ADDRESS = "marisol@example.com"
PRIVATE_TEXT = "Rhubarb"
"""Stands for whatever a person writes, and for whatever a provider quotes back."""
ERROR_FIELDS = {"ok": False, "error": "invalid_request", "code": 50035}
QUOTING_FIELDS = {"message": PRIVATE_TEXT, "error_description": PRIVATE_TEXT}
FAILURE_RESPONSES = {
    "refusal": JSONResponse(ERROR_FIELDS | QUOTING_FIELDS, 400),
    "rate limit": JSONResponse(
        ERROR_FIELDS | QUOTING_FIELDS | {"retry_after": 0.01}, 429, {"Via": "1.1 google"}
    ),
    "error page": HTMLResponse(PRIVATE_TEXT, 503),
    "page with status 200": HTMLResponse(PRIVATE_TEXT),
    "unexpected JSON": JSONResponse(QUOTING_FIELDS),
    "truncated body": HTMLResponse(PRIVATE_TEXT, headers={"Content-Length": "999"}),
}
SECRET_NAME_PATTERN = re.compile(r"(SECRET|SECRET_KEY|TOKEN|PASSWORD)$")
# A timestamp or a random id can contain the six digits of a code by chance.
RANDOM_VALUE_PATTERN = re.compile(r'"timestamp": "[^"]+"|"[0-9a-f]{32}"|"[0-9a-f-]{36}"')


@pytest.fixture(params=FAILURE_RESPONSES)
def failure_response(request):
    return FAILURE_RESPONSES[request.param]


@pytest.fixture(scope="module")
def senders(server, job):
    """Link the organizer's Slack and Discord, and return their id on each channel."""
    slack, discord = server.fakes.slack, server.fakes.discord
    slack.add_member("U0MARISOL", "Marisol")
    slack.signed_in_user_id = "U0MARISOL"
    discord.signed_in_user_id = discord.add_user("marisol")
    for channel in ("slack", "discord"):
        job.link_channel(job.organizer, channel).raise_for_status()
    return {"sms": ORGANIZER_PHONE, "slack": "U0MARISOL", "discord": discord.signed_in_user_id}


@pytest.fixture(scope="module")
def find_leaks(server, job):
    """Return a function that lists the private values in the lines since its last call."""
    start_index = 0

    def find():
        nonlocal start_index
        whole_lines = server.read_log().rpartition("\n")[0]
        log = RANDOM_VALUE_PATTERN.sub("", whole_lines[start_index:]).casefold()
        start_index = len(whole_lines)
        values = [PRIVATE_TEXT, *job.private_values, *list_private_values(server)]
        return [value for value in values if value.casefold() in log]

    return find


def list_private_values(server):
    fakes, environment = server.fakes, server.environment
    return [
        *(value for name, value in environment.items() if SECRET_NAME_PATTERN.search(name)),
        *json.loads(environment["ENCRYPTION_KEYS"]),
        slack_workspace.BOT_TOKEN,
        *fakes.slack.members,
        *fakes.discord.users,
        *map(fakes.discord.get_channel_id, fakes.discord.users),
        *fakes.google.scopes_by_access_token,
        *fakes.google.scopes_by_refresh_token,
        *fakes.outlook.scopes_by_access_token,
        *fakes.outlook.scopes_by_refresh_token,
        microsoft.ADDRESS,
        fakes.outlook.default_calendar.id.rstrip("="),
        ADDRESS,
        UNKNOWN_ADDRESS,
        FILTERED_ADDRESS,
        *(read_code(message["Subject"]) for message in fakes.smtp.messages),
    ]


@contextmanager
def expect_log_event(server, *event_names):
    """Wait until one of `event_names` follows the start of the block."""
    start_index = len(server.read_log_entries())
    yield
    wait_until(
        lambda: any(
            entry["event"] in event_names for entry in server.read_log_entries()[start_index:]
        )
    )


def wait_for_earlier_replies(fake, sender):
    """Replies keep their order, so the answer to HELP comes after all earlier ones."""

    def count_help_texts():
        return sum("suits everyone" in text for text in fake.list_texts(sender))

    earlier_count = count_help_texts()
    fake.deliver_text(sender, "HELP")
    wait_until(lambda: count_help_texts() > earlier_count)


def test_request_from_sign_in_to_outcome(find_leaks):
    assert find_leaks() == []


@pytest.mark.parametrize("channel", ["slack", "discord"])
def test_request_by_message(server, job, senders, find_leaks, channel):
    slack, discord = server.fakes.slack, server.fakes.discord
    slack.add_member("U0PERPETUA", "Perpetua")
    guests = {"slack": "U0PERPETUA", "discord": discord.add_user("leopold")}
    fake, guest = getattr(server.fakes, channel), guests[channel]

    fake.deliver_text(senders[channel], f"{PRIVATE_TEXT} pie with <@{guest}> next week 1h")
    [invitation] = wait_until(lambda: fake.list_texts(guest))
    fake.deliver_text(guest, "1 2")
    wait_for_earlier_replies(fake, guest)
    wait_for_earlier_replies(fake, senders[channel])

    job.private_values += ["Perpetua", "leopold", re.search(r"/r/([\w-]+)", invitation)[1]]
    assert find_leaks() == []


@pytest.mark.parametrize("channel", CHANNELS)
def test_failed_delivery(server, senders, find_leaks, channel, failure_response):
    fake, sender = getattr(server.fakes, channel), senders[channel]
    wait_for_earlier_replies(fake, sender)
    fake.queued_responses.append(failure_response)

    with expect_log_event(server, "message_failed", "message_delayed", "message_send_crashed"):
        fake.deliver_text(sender, PRIVATE_TEXT)
    wait_for_earlier_replies(fake, sender)

    assert find_leaks() == []


@pytest.mark.parametrize("channel", ["slack", "discord"])
def test_failed_channel_link(server, job, senders, find_leaks, channel, failure_response):
    getattr(server.fakes, channel).queued_responses.append(failure_response)

    assert job.link_channel(job.organizer, channel).is_error
    assert find_leaks() == []


def test_failed_discord_history(server, find_leaks, failure_response):
    discord = server.fakes.discord
    discord.queued_responses.append(failure_response)

    wait_for_earlier_replies(discord, discord.add_user("newcomer"))

    assert find_leaks() == []


def test_outlook_connection(job, find_leaks):
    job.connect_calendar(job.organizer, "outlook").raise_for_status()

    assert find_leaks() == []


@pytest.mark.parametrize("path_suffix", ["/token", "/calendars", "/calendarView"])
def test_failed_outlook_call(server, job, find_leaks, path_suffix, failure_response):
    outlook = server.fakes.outlook
    outlook.fail_requests(path_suffix, SimpleNamespace(response=failure_response))

    with expect_log_event(server, "calendar_not_connected", "calendar_sync_failed"):
        job.connect_calendar(job.organizer, "outlook")
    outlook.fail_requests(path_suffix, None, count=0)

    assert find_leaks() == []


def test_sign_in_by_mail(server, job, find_leaks):
    client = server.create_client()

    send_json(client, "POST", "/auth/code", build_code_body(ADDRESS))
    code = read_code(server.fakes.smtp.messages[-1]["Subject"])
    session = send_json(client, "POST", "/auth/verify", build_code_body(ADDRESS, code=code))

    job.private_values.append(session["token"])
    assert find_leaks() == []


@pytest.mark.parametrize("address", [UNKNOWN_ADDRESS, FILTERED_ADDRESS])
def test_refused_mail(server, find_leaks, address):
    with expect_log_event(server, "code_not_sent"):
        server.create_client().post("/auth/code", json=build_code_body(address))

    assert find_leaks() == []


def test_database_error_that_quotes_a_row(server, job, storage_settings, find_leaks):
    with refuse_outbound_messages(storage_settings):
        with expect_log_event(server, "inbound_message_failed"):
            server.fakes.sms.deliver_text(GUEST_PHONE, PRIVATE_TEXT)
        with expect_log_event(server, "unhandled_exception"):
            job.organizer.post(f"/requests/{job.detail['id']}/cancel")

    assert find_leaks() == []


def test_refused_socket_with_a_guests_token_in_its_path(server, job, find_leaks):
    with suppress(InvalidStatus):
        connect(server.url.replace("http", "ws") + job.guest_path)

    assert find_leaks() == []
