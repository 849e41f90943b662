from uuid import uuid4

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, text

from dev.database import (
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
