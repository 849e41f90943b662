"""The address that the limit on codes counts, as uvicorn derives it from the environment."""

import pytest
import uvicorn
from fastapi.testclient import TestClient

from tests.support.codes import build_code_body

PROXY = "10.0.0.1"


@pytest.fixture
def request_code(api, settings, monkeypatch):
    """Allow one code for each address. The addresses are labels in process; nothing connects."""
    settings.codes_per_ip_address_limit = "1/hour"
    monkeypatch.setenv("FORWARDED_ALLOW_IPS", PROXY)
    config = uvicorn.Config(api, log_config=None)
    config.load()

    def request(peer_address, forwarded_for=""):
        client = TestClient(config.loaded_app, client=(peer_address, 1000))
        headers = {"X-Forwarded-For": forwarded_for, "X-Real-IP": forwarded_for}
        body = build_code_body("ana@example.com")
        return client.post("/auth/code", json=body, headers=headers).status_code

    return request


def test_clients_behind_the_proxy_are_counted_separately(request_code):
    assert [request_code(PROXY, "192.0.2.1"), request_code(PROXY, "192.0.2.2")] == [200, 200]


def test_client_behind_the_proxy_cannot_prepend_another_address(request_code):
    request_code(PROXY, "192.0.2.1")

    assert request_code(PROXY, "198.51.100.7, 192.0.2.1") == 429


def test_header_from_anyone_but_the_proxy_is_ignored(request_code):
    request_code("192.0.2.1", "198.51.100.7")

    assert request_code("192.0.2.1", "198.51.100.8") == 429


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
    ],
    ids=["one network", "two networks", "mapped IPv4"],
)
def test_ipv6_client_is_counted_by_its_network(
    request_code, first_address, second_address, expected_status
):
    request_code(PROXY, first_address)

    assert request_code(PROXY, second_address) == expected_status
