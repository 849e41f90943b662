from uuid import uuid4

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, text

from dev.database import (
    create_alembic_config,
    create_database_if_missing,
    drop_database,
    migrate_database,
    replace_database_name,
)
from dev.settings import DevelopmentSettings
from whenabouts.core.database import Base, build_engine_url

# Alembic's comparison leaves out an index's WHERE and INCLUDE clauses, and check constraints.
DEFINITIONS_QUERY = text(
    "SELECT indexdef FROM pg_indexes"
    " WHERE schemaname = 'public' AND tablename <> 'alembic_version'"
    " UNION SELECT pg_get_constraintdef(oid) FROM pg_constraint"
    " WHERE connamespace = 'public'::regnamespace AND contype = 'c'"
)

INSERT_0001_REQUEST = text(
    """
    INSERT INTO scheduling_requests (
        id, title, duration_minutes, range_start, range_end, time_zone, is_any_time,
        is_implied_filter_dropped, ignores_usual_hours, source_channel, created_at, status,
        expires_at, ends_at, are_handles_erased, search_id, search_attempt_count,
        search_enqueued_at, options_version, is_tally_sent, is_passed_notice_sent, event_sequence
    ) VALUES (
        :id, 'Dinner', 60, 'epoch', 'epoch', 'UTC', false, false, false, 'app', 'epoch', 'expired',
        'epoch', 'epoch', :are_handles_erased, :id, 1, 'epoch', 1, false, false, 0
    )
    """
)
INSERT_0001_PARTICIPANT = text(
    """
    INSERT INTO participants (
        id, request_id, position, name, token, letter, status, attends, has_dropped_out,
        options_version, is_reminded
    ) VALUES (:id, :id, 0, 'Maya', 'token', 'A', 'responded', false, false, 1, false)
    """
)


@pytest.fixture
def empty_database_url():
    url = replace_database_name(
        DevelopmentSettings().database_url, f"whenabouts_test_{uuid4().hex}"
    )
    create_database_if_missing(url)
    yield url
    drop_database(url)


def connect_database(url):
    return create_engine(build_engine_url(url), poolclass=NullPool).connect()


def test_migrations_build_the_schema_of_the_models_from_empty(empty_database_url):
    migrate_database(empty_database_url)

    with connect_database(empty_database_url) as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})
        assert compare_metadata(context, Base.metadata) == []


def test_migrations_define_indexes_and_checks_as_the_models_do(database_url, empty_database_url):
    with connect_database(empty_database_url) as connection:
        Base.metadata.create_all(connection)
        expected_definitions = set(connection.scalars(DEFINITIONS_QUERY))

    with connect_database(database_url) as connection:
        assert set(connection.scalars(DEFINITIONS_QUERY)) == expected_definitions


@pytest.mark.parametrize("are_handles_erased", [False, True])
def test_0002_archives_the_participants_of_erased_requests(empty_database_url, are_handles_erased):
    command.upgrade(create_alembic_config(empty_database_url), "0001")
    with connect_database(empty_database_url) as connection, connection.begin():
        parameters = {"id": uuid4(), "are_handles_erased": are_handles_erased}
        connection.execute(INSERT_0001_REQUEST, parameters)
        connection.execute(INSERT_0001_PARTICIPANT, parameters)

    migrate_database(empty_database_url)

    with connect_database(empty_database_url) as connection:
        rows = connection.execute(text("SELECT name, is_archived FROM participants")).all()
    assert rows == [("Maya", are_handles_erased)]
