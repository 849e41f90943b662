"""Fixtures for tests that use the API, PostgreSQL and Redis."""

from dataclasses import replace
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event, text

from dev.database import (
    create_database_if_missing,
    drop_database,
    migrate_database,
    replace_database_name,
)
from dev.settings import DevelopmentSettings
from dev.task_queue import ManualTaskQueue
from tests.support.calendars import CalendarFactory, FakeCalendarProvider
from tests.support.codes import CodeFlows
from tests.support.fakes import FakeChannel, FakeClock, FakeMailer
from tests.support.requests import RequestFactory
from tests.support.users import UserFactory
from whenabouts.application.api import create_api
from whenabouts.core.database import Base, create_session_factory
from whenabouts.providers.calendars.protocol import CalendarProviderType
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.providers.file_storage import DirectoryFileStorage
from whenabouts.providers.registry import Providers
from whenabouts.runtime.runtime import create_runtime


@pytest.fixture(scope="session")
def database_url():
    url = replace_database_name(
        DevelopmentSettings().database_url, f"whenabouts_test_{uuid4().hex}"
    )
    create_database_if_missing(url)
    try:
        migrate_database(url)
        yield url
    finally:
        drop_database(url)


@pytest.fixture(scope="session")
def session_factory(database_url):
    return create_session_factory(DevelopmentSettings(database_url=database_url))


@pytest.fixture
def settings(database_url, tmp_path):
    """Mutable, so that a test can lower a limit."""
    return DevelopmentSettings(
        database_url=database_url,
        redis_key_prefix=f"whenabouts-test-{uuid4().hex}",
        public_url="https://whenabouts.example",
        upload_directory=tmp_path / "uploads",
    )


@pytest.fixture
def clock():
    """Starts on Monday, 2027-02-08, at 09:00 in New York."""
    return FakeClock(datetime(2027, 2, 8, 14, tzinfo=UTC))


@pytest.fixture
def channels():
    return {channel_type: FakeChannel() for channel_type in ChannelType}


@pytest.fixture
def sms(channels):
    return channels[ChannelType.SMS]


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def providers(settings, clock, channels, mailer):
    """Its mappings are plain dictionaries, to which a test can add providers."""
    return Providers(
        clock=clock,
        file_storage=DirectoryFileStorage(settings.upload_directory),
        mailer=mailer,
        channels=channels,
        channel_authorizers={},
        calendars={},
        service_phone_number="+12125550100",
    )


@pytest.fixture
def task_queue(clock):
    return ManualTaskQueue(clock)


@pytest.fixture
def runtime(settings, providers, task_queue, session_factory):
    runtime = replace(
        create_runtime(settings, providers), task_queue=task_queue, session_factory=session_factory
    )
    yield runtime
    with session_factory.begin() as session:
        tables = reversed(Base.metadata.sorted_tables)
        session.execute(text(";".join(f"DELETE FROM {table.name}" for table in tables)))
    for key in runtime.redis.scan_iter(f"{settings.redis_key_prefix}:*", count=1000):
        runtime.redis.delete(key)


@pytest.fixture
def run_tasks(runtime, task_queue):
    return lambda: task_queue.run_due_tasks(runtime)


@pytest.fixture
def api(runtime):
    return create_api(runtime)


@pytest.fixture
def client(api):
    """A client with no token."""
    return TestClient(api)


@pytest.fixture
def create_user(runtime, api):
    return UserFactory(runtime, api)


@pytest.fixture
def maya(create_user):
    return create_user("Maya")


@pytest.fixture
def sam(create_user):
    return create_user("Sam")


@pytest.fixture
def codes(api, sms, mailer):
    return CodeFlows(api, sms, mailer)


@pytest.fixture
def calendar_provider(providers):
    """A fake Google. Without this fixture, no calendar provider is available."""
    providers.calendars[CalendarProviderType.GOOGLE] = FakeCalendarProvider()
    return providers.calendars[CalendarProviderType.GOOGLE]


@pytest.fixture
def connect_calendar(runtime, calendar_provider):
    return CalendarFactory(runtime, calendar_provider)


@pytest.fixture
def create_request(runtime, run_tasks):
    return RequestFactory(runtime, run_tasks)


@pytest.fixture
def count_call_queries(session_factory):
    def count_queries_of_call(function):
        statements = []

        def record_statement(**arguments):
            statements.append(arguments["statement"])

        engine = session_factory.kw["bind"]
        event.listen(engine, "before_cursor_execute", record_statement, named=True)
        function()
        event.remove(engine, "before_cursor_execute", record_statement)
        return len(statements)

    return count_queries_of_call


@pytest.fixture
def count_queries(count_call_queries):
    return lambda user, path: count_call_queries(lambda: user.client.get(path).raise_for_status())
