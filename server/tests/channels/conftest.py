"""Each provider fixture serves its fake on loopback and installs the real adapter for it."""

from urllib.parse import parse_qs, urlsplit

import httpx
import pytest
from sqlalchemy import select

from tests.support.discord_listener import run_listener
from tests.support.discord_service import FakeDiscordService
from tests.support.loopback import serve_on_loopback
from tests.support.slack_workspace import FakeSlackWorkspace
from tests.support.sms_gateway import FakeSmsGateway
from whenabouts.application.production_providers import create_production_providers
from whenabouts.conversations import discord_listener as listener_module
from whenabouts.conversations.models import InboundMessage
from whenabouts.providers.channels.protocol import ChannelType

REDIRECT_URI = "https://whenabouts.example/oauth/callback"
CODE_VERIFIER = "v" * 43


@pytest.fixture
def install_adapter(settings, providers, monkeypatch):
    def install_from_environment(channel_type, environment):
        for name, value in environment.items():
            monkeypatch.setenv(name, value)
        real_providers = create_production_providers(settings)
        providers.channels[channel_type] = real_providers.channels[channel_type]
        if authorizer := real_providers.channel_authorizers.get(channel_type):
            providers.channel_authorizers[channel_type] = authorizer

    return install_from_environment


@pytest.fixture
def sms_gateway(client, settings, install_adapter):
    gateway = FakeSmsGateway(client, settings.public_url)
    with serve_on_loopback(gateway.app) as url:
        install_adapter(ChannelType.SMS, gateway.build_environment(url))
        yield gateway


@pytest.fixture
def slack(client, install_adapter):
    """A workspace with one member, U0MAYA, where the app is not installed yet."""
    workspace = FakeSlackWorkspace(client)
    workspace.add_member("U0MAYA", "Maya Chen")
    workspace.signed_in_user_id = "U0MAYA"
    with serve_on_loopback(workspace.app) as url:
        install_adapter(ChannelType.SLACK, workspace.build_environment(url))
        yield workspace


@pytest.fixture
def installed_slack(slack, authorize_channel):
    authorize_channel(ChannelType.SLACK)
    slack.called_methods.clear()
    return slack


@pytest.fixture
def discord(runtime, clock, install_adapter):
    service = FakeDiscordService(clock)
    with serve_on_loopback(service.app) as service.url:
        install_adapter(ChannelType.DISCORD, service.build_environment(service.url))
        yield service


@pytest.fixture
def start_listener(runtime, discord, monkeypatch):
    """Return a context manager that runs a listener which does not pause in its catch-up."""
    monkeypatch.setattr(listener_module, "CATCH_UP_INTERVAL_SECONDS", 0)
    monkeypatch.setattr(listener_module, "CATCH_UP_PASS_DELAYS_SECONDS", (0, 0))
    return lambda: run_listener(runtime, discord)


@pytest.fixture
def discord_listener(start_listener):
    with start_listener() as listener:
        listener.wait_for_catch_up()
        yield listener


@pytest.fixture
def authorize_channel(providers):
    """Consent on the fake's page and exchange the code. Keywords alter the exchange."""

    def complete_consent(channel_type, **overrides):
        authorizer = providers.channel_authorizers[channel_type]
        parameters = {"redirect_uri": REDIRECT_URI, "code_verifier": CODE_VERIFIER}
        response = httpx.get(authorizer.build_authorization_url(state="state", **parameters))
        [code] = parse_qs(urlsplit(response.headers["Location"]).query)["code"]
        return authorizer.exchange_code(**{"code": code} | parameters | overrides)

    return complete_consent


@pytest.fixture
def list_inbound_messages(runtime):
    def list_messages():
        query = select(InboundMessage.from_handle, InboundMessage.text)
        with runtime.session_factory() as session:
            return list(map(tuple, session.execute(query.order_by(InboundMessage.sequence_number))))

    return list_messages
