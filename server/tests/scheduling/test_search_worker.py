"""The search's time limit and retry, with a real prefork worker."""

import os
import subprocess
import sys

import pytest
from sqlalchemy import text

from dev.settings import SERVER_DIRECTORY
from tests.support.requests import GUEST
from whenabouts.core.events import build_event_topic
from whenabouts.runtime.task_queue import SEARCH_QUEUE, CeleryTaskQueue, create_celery

SEARCH_TIMEOUT_SECONDS = 3
EVENT_TIMEOUT_SECONDS = 90


@pytest.fixture
def start_search(settings, runtime, clock, task_queue):
    """Hand the pending search to a worker, and return a function that waits for its next event."""
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
        "SEARCH_TIMEOUT_SECONDS": str(SEARCH_TIMEOUT_SECONDS),
        "CURRENT_TIME": clock.now.isoformat(),
    }
    command = [sys.executable, "-m", "celery", "--app=tests.scheduling.worker_entry:worker"]
    options = ["--pool=prefork", "--concurrency=1", f"--queues={SEARCH_QUEUE}", "--without-mingle"]
    worker = subprocess.Popen([*command, "worker", *options], cwd=SERVER_DIRECTORY, env=environment)
    subscription = runtime.redis.pubsub()

    def wait_for_event():
        assert subscription.get_message(timeout=EVENT_TIMEOUT_SECONDS)

    def start(*, blocked_search_count=0):
        for _ in range(blocked_search_count):
            runtime.redis.rpush(f"{settings.redis_key_prefix}:blocked_searches", 1)
        subscription.subscribe(build_event_topic(settings))
        wait_for_event()  # The confirmation of the subscription.
        [(_, name, arguments)] = task_queue.pending_tasks
        CeleryTaskQueue(create_celery(settings)).enqueue(name, arguments, 0)
        return wait_for_event

    yield start
    subscription.close()
    worker.terminate()
    worker.wait(EVENT_TIMEOUT_SECONDS)


def test_search_that_times_out_once_succeeds_on_the_retry(create_request, start_search, maya):
    request = create_request(maya, GUEST, runs_search=False)
    wait_for_event = start_search(blocked_search_count=1)

    wait_for_event()
    wait_for_event()

    assert request.get_detail()["status"] == "open"


def test_search_that_times_out_is_still_working_and_then_fails(create_request, start_search, maya):
    request = create_request(maya, GUEST, runs_search=False)
    wait_for_event = start_search(blocked_search_count=2)

    wait_for_event()
    assert request.get_detail()["isStillWorking"]

    wait_for_event()
    detail = request.get_detail()
    assert (detail["status"], detail["failureReason"]) == ("failed", "timed_out")


def test_time_limit_also_stops_a_search_that_waits_for_the_database(
    create_request, start_search, session_factory, maya
):
    request = create_request(maya, GUEST, runs_search=False)

    with session_factory.begin() as session:
        session.execute(text("LOCK TABLE busy_blocks"))
        wait_for_event = start_search()
        wait_for_event()
    wait_for_event()

    assert request.get_detail()["status"] == "open"
