from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from whenabouts.application.api import create_api
from whenabouts.runtime.runtime import create_runtime

CLOSED_PORT_URLS = {
    "database_url": "postgresql://postgres@127.0.0.1:1/whenabouts",
    "redis_url": "redis://127.0.0.1:1/0",
}


@pytest.fixture(params=CLOSED_PORT_URLS)
def client_during_outage(request, settings, providers, task_queue):
    settings = settings.model_copy(update={request.param: CLOSED_PORT_URLS[request.param]})
    runtime = replace(create_runtime(settings, providers), task_queue=task_queue)
    return TestClient(create_api(runtime))


def test_readiness_succeeds_when_postgresql_and_redis_answer(client):
    assert client.get("/health/ready").status_code == 204


def test_readiness_fails_during_an_outage(client_during_outage):
    assert client_during_outage.get("/health/ready").status_code == 503


def test_liveness_succeeds_during_an_outage(client_during_outage):
    assert client_during_outage.get("/health/live").status_code == 204
