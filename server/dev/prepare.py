"""Checks the prerequisites, then creates, migrates and seeds the development database."""

import sys

import psycopg
from redis import RedisError

from dev.database import create_database_if_missing, migrate_database
from dev.main import runtime, settings


def prepare_database() -> None:
    try:
        runtime.redis.ping()
    except RedisError as error:
        sys.exit(f"Redis is unreachable. Start it, or set REDIS_URL.\n{error}")
    try:
        create_database_if_missing(settings.database_url)
    except psycopg.Error as error:
        sys.exit(f"PostgreSQL is unreachable. Start it, or set DATABASE_URL.\n{error}")
    migrate_database(settings.database_url)


if __name__ == "__main__":
    prepare_database()
