"""TLS to SMTP is tested in `tests/channels/test_mail.py`, and https URLs with the settings."""

import ssl

import pytest

from whenabouts.runtime.task_queue import create_celery


@pytest.mark.parametrize("path", ["/service", "/account", "/unknown", "/r/unknown", "/get"])
def test_every_kind_of_response_requires_https_for_two_years(client, path):
    response = client.get(path)

    assert response.headers["Strict-Transport-Security"] == "max-age=63072000; includeSubDomains"


@pytest.mark.parametrize("path", ["/r/{token}", "/r/{token}/event.ics", "/r/unknown", "/get"])
def test_guest_page_loads_nothing_foreign_and_sends_no_referrer(client, scenario, path):
    headers = client.get(path.format_map(scenario.path_parameters)).headers

    policy = dict(item.split(maxsplit=1) for item in headers["Content-Security-Policy"].split(";"))
    # `frame-ancestors`, `base-uri` and `form-action` do not fall back to `default-src`.
    assert policy["default-src"] == policy["frame-ancestors"] == policy["base-uri"] == "'none'"
    assert policy["form-action"] == "'self'"
    assert set(policy.values()) == {"'none'", "'self'"}
    assert headers["Referrer-Policy"] == "no-referrer"


def test_api_allows_no_other_origin(client):
    response = client.get("/service", headers={"Origin": "http://localhost:8081"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_broker_verifies_the_certificate_of_redis(settings):
    celery = create_celery(settings.model_copy(update={"redis_url": "rediss://127.0.0.1:1/0"}))

    assert celery.connection_for_write().ssl == {"ssl_cert_reqs": ssl.CERT_REQUIRED}
