import pytest

from whenabouts.outbox.models import OutboundMessage
from whenabouts.outbox.service import queue_message
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.runtime.unit_of_work import UnitOfWork


@pytest.fixture
def queue_text(runtime):
    """Commit one message and return it."""

    def commit_message(handle, text, channel=ChannelType.SMS, **options):
        with UnitOfWork(runtime) as unit_of_work:
            return queue_message(unit_of_work, channel, handle, text, **options)

    return commit_message


@pytest.fixture
def reload_message(runtime):
    def load_row(message):
        with runtime.session_factory() as session:
            return session.get(OutboundMessage, message.id)

    return load_row
