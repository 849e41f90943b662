"""Drops the configured database and deletes the configured Redis keys."""

from dev.database import drop_database
from dev.prepare import delete_redis_keys
from dev.settings import DevelopmentSettings

if __name__ == "__main__":
    settings = DevelopmentSettings()
    drop_database(settings.database_url)
    delete_redis_keys(settings)
