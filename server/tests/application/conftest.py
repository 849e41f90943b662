"""Production processes and their database, which the tests of one module share."""

from uuid import uuid4

import pytest

from dev.database import (
    create_database_if_missing,
    drop_database,
    migrate_database,
    replace_database_name,
)
from dev.prepare import delete_redis_keys
from dev.settings import DevelopmentSettings
from tests.support.main_job import MainJob
from tests.support.production import ProductionServer, build_environment, load_documented_commands
from tests.support.provider_fakes import ProviderFakes


@pytest.fixture(scope="module")
def storage_settings():
    name = f"whenabouts_test_{uuid4().hex}"
    database_url = replace_database_name(DevelopmentSettings().database_url, name)
    settings = DevelopmentSettings(database_url=database_url, redis_key_prefix=name)
    create_database_if_missing(database_url)
    migrate_database(database_url)
    yield settings
    drop_database(database_url)
    delete_redis_keys(settings)


@pytest.fixture(scope="module")
def server(storage_settings, tmp_path_factory):
    """Every documented process, with every provider."""
    directory = tmp_path_factory.mktemp("server")
    server = ProductionServer(directory, build_environment(storage_settings))
    server.fakes = ProviderFakes(server.create_client(), directory)
    with server.fakes.serve() as provider_environment:
        server.environment |= provider_environment
        with server.run(*load_documented_commands()):
            server.wait_for_log_entry(event="discord_catch_up_ended")
            yield server


@pytest.fixture(scope="module")
def job(server):
    job = MainJob(server.create_client, server.fakes.sms)
    job.run()
    return job
