from types import SimpleNamespace

import pytest

from tests.support.calendar_apis.google import FakeGoogleApi
from tests.support.calendar_apis.microsoft import FakeMicrosoftApi
from tests.support.loopback import serve_on_loopback
from whenabouts.application.production_providers import create_production_providers


@pytest.fixture
def maya(create_user, settings):
    # A loaded machine must not make a sync outlast the call that waits for it.
    settings.calendar_refresh_timeout_seconds = 30
    return create_user("Maya")


@pytest.fixture(scope="session")
def loopback_server():
    """One server for all tests, each of which sets its `app`."""
    server = SimpleNamespace(app=None)

    async def forward_request(scope, receive, send):
        await server.app(scope, receive, send)

    with serve_on_loopback(forward_request) as server.base_url:
        yield server


@pytest.fixture
def install_fake_api(loopback_server, settings, providers, monkeypatch):
    """Build the production adapter from the environment, pointed at the fake."""

    def point_adapter_at_fake(fake_api, **overrides):
        loopback_server.app = fake_api.app
        environment = fake_api.build_environment(loopback_server.base_url) | overrides
        for name, value in environment.items():
            monkeypatch.setenv(name, value)
        providers.calendars.update(create_production_providers(settings).calendars)
        return fake_api

    return point_adapter_at_fake


@pytest.fixture
def google(install_fake_api):
    return install_fake_api(FakeGoogleApi())


@pytest.fixture
def microsoft(install_fake_api):
    return install_fake_api(FakeMicrosoftApi())
