"""A real worker, and a Redis of its own that the test can kill."""

import asyncio
import os
import sys
from contextlib import suppress

import pytest
from kombu.exceptions import OperationalError
from redis import RedisError

from benchmarks.harness.process import HOST, ChildProcess, find_free_port
from benchmarks.harness.storage import start_redis
from benchmarks.harness.waiting import wait_until
from dev.settings import SERVER_DIRECTORY
from whenabouts.runtime.task_queue import CeleryTaskQueue, TaskName, create_celery


@pytest.fixture
def redis_process(settings, tmp_path):
    port = find_free_port()
    settings.redis_url = f"redis://{HOST}:{port}/0"
    process = start_redis(tmp_path, port)
    yield process
    process.stop()


@pytest.fixture
def worker(settings, redis_process, tmp_path):
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
    }
    command = "celery --app dev.main:worker worker --pool threads --without-mingle --without-gossip"
    process = ChildProcess(
        [sys.executable, "-m", *command.split()],
        tmp_path / "worker.log",
        {"cwd": SERVER_DIRECTORY, "env": environment},
    )
    yield process
    process.stop()


def test_worker_that_holds_a_delayed_task_survives_a_redis_restart(settings, redis_process, worker):
    celery = create_celery(settings)

    def wait_for_worker(is_ready):
        def check_worker():
            worker.require_running()
            with suppress(RedisError, OperationalError):  # Redis is still starting.
                return is_ready()
            return False

        asyncio.run(wait_until(check_worker, "the worker was ready"))

    wait_for_worker(celery.control.ping)
    CeleryTaskQueue(celery).enqueue(TaskName.DELIVER_MESSAGES, ["recipient"], delay_seconds=3600)
    wait_for_worker(lambda: any((celery.control.inspect().scheduled() or {}).values()))

    redis_process.stop()
    wait_for_worker(lambda: "Cannot connect" in worker.log_path.read_text())
    redis_process.start()

    wait_for_worker(create_celery(settings).control.ping)
