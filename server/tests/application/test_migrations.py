from uuid import uuid4

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine

from dev.database import (
    create_database_if_missing,
    drop_database,
    migrate_database,
    replace_database_name,
)
from dev.settings import DevelopmentSettings
from whenabouts.core.database import Base, build_engine_url


@pytest.fixture
def empty_database_url():
    url = replace_database_name(
        DevelopmentSettings().database_url, f"whenabouts_test_{uuid4().hex}"
    )
    create_database_if_missing(url)
    yield url
    drop_database(url)


def test_migrations_build_the_schema_of_the_models_from_empty(empty_database_url):
    migrate_database(empty_database_url)

    engine = create_engine(build_engine_url(empty_database_url), poolclass=NullPool)
    with engine.connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})
        assert compare_metadata(context, Base.metadata) == []
