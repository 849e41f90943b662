"""Creates, migrates and drops databases on the configured PostgreSQL server."""

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from dev.settings import SERVER_DIRECTORY


def replace_database_name(database_url: str, database_name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def _get_database_name(database_url: str) -> str:
    return make_url(database_url).database or ""


def _connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        replace_database_name(database_url, "postgres"), autocommit=True, connect_timeout=5
    )


def create_database_if_missing(database_url: str) -> None:
    name = _get_database_name(database_url)
    with _connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(_get_database_name(database_url))
    with _connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
