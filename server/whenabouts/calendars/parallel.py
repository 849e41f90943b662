"""Runs slow provider calls side by side, with a bound on the caller's wait."""

from collections.abc import Callable, Sequence
from concurrent.futures import Future, ThreadPoolExecutor, wait
from contextvars import copy_context

import structlog

MAX_THREAD_COUNT = 64

logger = structlog.get_logger()


def run_in_parallel(jobs: Sequence[Callable[[], None]], *, timeout_seconds: float) -> None:
    """Wait at most `timeout_seconds`. Jobs that take longer finish in the background."""
    # Created for each call, because the threads of a shared executor do not survive a fork.
    executor = ThreadPoolExecutor(MAX_THREAD_COUNT, thread_name_prefix="calendar")
    futures = [executor.submit(copy_context().run, job) for job in jobs]
    executor.shutdown(wait=False)
    for future in futures:
        future.add_done_callback(_log_failure)
    wait(futures, timeout_seconds)


def _log_failure(future: Future[None]) -> None:
    if error := future.exception():
        logger.error("calendar_job_failed", exc_info=error)
