"""One run of the production processes, against HTTP-level fakes of the providers."""

import json
import re
from contextlib import suppress
from uuid import uuid4

import pytest
from sqlalchemy import text
from websockets.exceptions import InvalidStatus
from websockets.sync.client import connect

from dev.database import (
    create_database_if_missing,
    drop_database,
    migrate_database,
    replace_database_name,
)
from dev.demo.people import TEST_LOGINS
from dev.prepare import delete_redis_keys
from dev.settings import DevelopmentSettings
from tests.support.calendar_apis.google import FakeGoogleApi
from tests.support.codes import build_code_body
from tests.support.loopback import serve_on_loopback
from tests.support.main_job import GUEST_PHONE, TITLE, MainJob
from tests.support.production import PUBLIC_URL, ProductionServer, build_environment, wait_until
from tests.support.sms_gateway import FakeSmsGateway
from whenabouts.core.database import create_session_factory

pytestmark = pytest.mark.xdist_group("production_flow")


@pytest.fixture(scope="module")
def storage_settings():
    name = f"whenabouts_test_{uuid4().hex}"
    database_url = replace_database_name(DevelopmentSettings().database_url, name)
    settings = DevelopmentSettings(database_url=database_url, redis_key_prefix=name)
    create_database_if_missing(database_url)
    migrate_database(database_url)
    yield settings
    drop_database(database_url)
    delete_redis_keys(settings)


@pytest.fixture(scope="module")
def server(storage_settings, tmp_path_factory):
    settings = storage_settings
    environment = build_environment(
        settings.database_url, settings.redis_url, settings.redis_key_prefix
    )
    server = ProductionServer(tmp_path_factory.mktemp("server"), environment)
    server.gateway = FakeSmsGateway(server.create_client(), PUBLIC_URL)
    server.google = FakeGoogleApi()
    with (
        serve_on_loopback(server.gateway.app) as gateway_url,
        serve_on_loopback(server.google.app) as google_url,
    ):
        environment |= server.gateway.build_environment(gateway_url)
        environment |= server.google.build_environment(google_url)
        with server.run("api", "worker", "search_worker", "beat"):
            yield server


@pytest.fixture(scope="module")
def job(server):
    job = MainJob(server.create_client, server.gateway)
    job.run()
    return job


@pytest.fixture(scope="module")
def failed_response(server, job, storage_settings):
    """Make the API and a task fail with an IntegrityError, whose detail quotes the whole row."""
    with create_session_factory(storage_settings).begin() as session:
        session.execute(text("ALTER TABLE outbound_messages ADD CHECK (false) NOT VALID"))
    server.gateway.deliver_text(GUEST_PHONE, "HELP me with this").raise_for_status()
    response = job.organizer.post(f"/requests/{job.detail['id']}/cancel")
    wait_until(lambda: "unhandled_exception" in server.read_log())
    wait_until(lambda: "task_failed" in server.read_log())
    return response


def read_log_entries(server):
    """Skip the warnings that libraries print while they are imported."""
    return [json.loads(line) for line in server.read_log().splitlines() if line.startswith("{")]


def test_request_is_scheduled_with_the_replies_of_the_member_and_the_guest(job):
    [slot] = job.detail["slots"]

    assert (job.detail["status"], slot["confirmedCount"]) == ("scheduled", 2)


def test_guest_gets_the_outcome_and_a_calendar_file(job):
    assert f"{PUBLIC_URL}{job.guest_path}" in job.outcome
    assert f"SUMMARY:{TITLE}" in job.calendar_file


def test_tasks_log_the_id_of_the_request_that_caused_them(server, job):
    entries = read_log_entries(server)

    assert {
        entry.get("task") or entry["route"]
        for entry in entries
        if entry.get("http_request_id") == job.creation_request_id
    } >= {"create_request", "scheduling.search_slots", "outbox.deliver_messages"}


def test_unexpected_exception_answers_with_an_error_response(failed_response):
    assert (failed_response.status_code, failed_response.json()["code"]) == (500, "internal_error")
    assert "Strict-Transport-Security" in failed_response.headers


def test_unexpected_exception_is_logged_with_its_request_id_and_cause(server, failed_response):
    [entry] = [entry for entry in read_log_entries(server) if entry["logger"] == "uvicorn.error"]

    assert entry["http_request_id"] == failed_response.headers["X-Request-ID"]
    assert entry["exceptions"][1]["constraint"] == "outbound_messages_check"


def test_logs_hold_no_code_token_handle_or_message_text(server, job, failed_response):
    # uvicorn's own line for a refused socket names the path.
    with suppress(InvalidStatus):
        connect(server.url.replace("http", "ws") + job.guest_path)
    google = server.google
    tokens = [*google.scopes_by_access_token, *google.scopes_by_refresh_token]
    # A timestamp or an id can contain the six digits of a code by chance.
    log = re.sub(r'"(timestamp|\w+_id)": "[^"]+"', "", server.read_log())

    assert [value for value in [*job.private_values, *tokens] if value in log] == []


@pytest.mark.parametrize(
    "path", ["/dev/console", "/dev/console/threads", "/dev/calendars", "/docs"]
)
def test_development_route_does_not_exist(server, path):
    assert server.create_client().get(path).status_code == 404


def test_test_login_needs_the_texted_code_and_starts_an_empty_account(server, job):
    phone = next(iter(TEST_LOGINS)).handle

    guess = server.create_client().post("/auth/verify", json=build_code_body(phone, code="000000"))

    assert guess.status_code == 422
    assert job.sign_up("Someone else", phone).get("/requests").json() == []
