"""One run of the production processes, against HTTP-level fakes of the providers."""

import pytest

from dev.demo.people import TEST_LOGINS
from tests.support.codes import build_code_body
from tests.support.main_job import TITLE
from tests.support.production import PUBLIC_URL, refuse_outbound_messages

pytestmark = pytest.mark.xdist_group("production_flow")


@pytest.fixture(scope="module")
def failed_response(job, storage_settings):
    with refuse_outbound_messages(storage_settings):
        return job.organizer.post(f"/requests/{job.detail['id']}/cancel")


def test_request_is_scheduled_with_the_replies_of_the_member_and_the_guest(job):
    [slot] = job.detail["slots"]

    assert (job.detail["status"], slot["confirmedCount"]) == ("scheduled", 2)


def test_guest_gets_the_outcome_and_a_calendar_file(job):
    assert f"{PUBLIC_URL}{job.guest_path}" in job.outcome
    assert f"SUMMARY:{TITLE}" in job.calendar_file


def test_tasks_log_the_id_of_the_request_that_caused_them(server, job):
    entries = server.read_log_entries()

    assert {
        entry.get("task") or entry["route"]
        for entry in entries
        if entry.get("http_request_id") == job.creation_request_id
    } >= {"create_request", "scheduling.search_slots", "outbox.deliver_messages"}


def test_unexpected_exception_answers_with_an_error_response(failed_response):
    assert (failed_response.status_code, failed_response.json()["code"]) == (500, "internal_error")
    assert "Strict-Transport-Security" in failed_response.headers


def test_unexpected_exception_is_logged_with_its_request_id_and_cause(server, failed_response):
    entry = server.wait_for_log_entry(event="unhandled_exception")

    assert entry["http_request_id"] == failed_response.headers["X-Request-ID"]
    assert entry["exceptions"][1]["constraint"] == "outbound_messages_check"


def test_clients_behind_a_local_proxy_are_counted_separately(server):
    """The addresses are only header values. Nothing connects to them."""

    def request_code(index, client_address):
        client = server.create_client(headers={"X-Forwarded-For": client_address})
        return client.post("/auth/code", json=build_code_body(f"user{index}@example.com"))

    for index in range(30):
        request_code(index, "192.0.2.1").raise_for_status()

    assert request_code(30, "198.51.100.7, 192.0.2.1").status_code == 429
    assert request_code(31, "192.0.2.2").status_code == 200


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
