"""Checks the prerequisites, then creates, migrates and seeds the development database."""

import argparse
import sys

import psycopg
from redis import Redis, RedisError

from dev.database import create_database_if_missing, drop_database, migrate_database
from dev.demo.people import TEST_LOGINS
from dev.demo.seed import seed_empty_database
from dev.settings import DevelopmentSettings


def delete_redis_keys(settings: DevelopmentSettings) -> None:
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(f"{settings.redis_key_prefix}:*", count=1000):
            redis.delete(key)


def prepare_storage(settings: DevelopmentSettings, *, resets_data: bool) -> None:
    try:
        Redis.from_url(settings.redis_url).ping()
        if resets_data:
            drop_database(settings.database_url)
            delete_redis_keys(settings)
        create_database_if_missing(settings.database_url)
    except RedisError as error:
        sys.exit(f"Redis is unreachable. Start it, or set REDIS_URL.\n{error}")
    except psycopg.Error as error:
        sys.exit(f"PostgreSQL is unreachable. Start it, or set DATABASE_URL.\n{error}")
    migrate_database(settings.database_url)
    seed_empty_database(settings)


def print_instructions(settings: DevelopmentSettings) -> None:
    print(f"\nBrowser preview  {settings.preview_url}")
    print(f"Message console  {settings.public_url}/dev/console")
    print("\nTest logins (each sign-in code arrives in the message console):")
    for person, description in TEST_LOGINS.items():
        print(f"  {person.handle}  {person.name}: {description}")
    print("  Any other US number or any email address starts a new account.\n")


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="delete all development data first")
    parser.add_argument("--quiet", action="store_true", help="omit the addresses and test logins")
    arguments = parser.parse_args()
    prepare_storage(DevelopmentSettings(), resets_data=arguments.reset)
    if not arguments.quiet:
        print_instructions(DevelopmentSettings())
