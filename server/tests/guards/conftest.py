import pytest

from tests.guards.scenario import Scenario
from tests.support.fakes import FakeAuthorizer
from whenabouts.providers.channels.protocol import ChannelType


@pytest.fixture
def raise_rate_limits(settings):
    for name in type(settings).model_fields:
        if name.endswith("_limit"):
            setattr(settings, name, "100000/minute")


@pytest.fixture
def scenario(client, codes, providers, create_user, create_request, connect_calendar):
    providers.channel_authorizers[ChannelType.SLACK] = FakeAuthorizer()
    return Scenario(client, codes, create_user, create_request, connect_calendar)
