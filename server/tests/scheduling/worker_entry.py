"""The Celery app of `test_search_worker.py`. Its first searches block until they are stopped."""

import os
import threading
from datetime import datetime

from dev.settings import DevelopmentSettings
from tests.support.fakes import FakeClock
from whenabouts.application.worker import create_worker
from whenabouts.providers.file_storage import DirectoryFileStorage
from whenabouts.providers.registry import Providers
from whenabouts.runtime.runtime import create_runtime
from whenabouts.scheduling import search

settings = DevelopmentSettings()
providers = Providers(
    clock=FakeClock(datetime.fromisoformat(os.environ["CURRENT_TIME"])),
    file_storage=DirectoryFileStorage(settings.upload_directory),
    mailer=None,
    channels={},
    channel_authorizers={},
    calendars={},
    service_phone_number=None,
)
runtime = create_runtime(settings, providers)
_find_slots = search.find_slots


def find_slots_or_block(search_input):
    if runtime.redis.lpop(f"{settings.redis_key_prefix}:blocked_searches"):
        threading.Event().wait()
    return _find_slots(search_input)


search.find_slots = find_slots_or_block
worker = create_worker(runtime)
