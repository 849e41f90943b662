"""Sends messages to the service as one person, and reads what they were sent."""

from uuid import uuid4

from sqlalchemy import select

from whenabouts.accounts.models import ChannelLink
from whenabouts.contacts.service import save_contacts
from whenabouts.conversations.inbound import receive_message
from whenabouts.conversations.models import InboundMessage
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.runtime.unit_of_work import UnitOfWork


class Chat:
    def __init__(self, runtime, handle, channel=ChannelType.SMS, user=None):
        self._runtime = runtime
        self.handle = handle
        self.channel = channel
        self.user = user

    @property
    def texts(self):
        """Every text that this person has been sent, oldest first."""
        return self._runtime.providers.channels[self.channel].texts_by_handle[self.handle]

    def deliver(self, text, provider_message_id=None):
        """Store the message as a webhook does, without running any task."""
        with UnitOfWork(self._runtime) as unit_of_work:
            receive_message(
                unit_of_work,
                channel=self.channel,
                handle=self.handle,
                text=text,
                provider_message_id=provider_message_id or str(uuid4()),
            )

    def send(self, text):
        """Send `text` a second later, run the tasks, and return the replies joined as one text."""
        self._runtime.providers.clock.advance(seconds=1)
        earlier_count = len(self.texts)
        self.deliver(text)
        self._runtime.task_queue.run_due_tasks(self._runtime)
        return "\n\n".join(self.texts[earlier_count:])

    def load_inbound_messages(self):
        with self._runtime.session_factory() as session:
            return session.scalars(
                select(InboundMessage)
                .where(InboundMessage.from_handle == self.handle)
                .order_by(InboundMessage.sequence_number)
            ).all()

    def list_requests(self):
        """Return the details of this user's active requests, as the app gets them."""
        client = self.user.client
        return [
            client.get(f"/requests/{item['id']}").json() for item in client.get("/requests").json()
        ]

    def get_request(self):
        (detail,) = self.list_requests()
        return detail

    def save_contact(self, name, phone_number):
        with UnitOfWork(self._runtime) as unit_of_work:
            save_contacts(unit_of_work, self.user.id, {(ChannelType.SMS, phone_number): name})

    def link_channel(self, channel, handle):
        """Connect Slack or Discord to this user's account, and return their chat there."""
        with UnitOfWork(self._runtime) as unit_of_work:
            unit_of_work.session.add(
                ChannelLink(
                    user_id=self.user.id,
                    type=channel,
                    external_handle=handle,
                    label=self.user.name,
                    connected_at=unit_of_work.now,
                )
            )
        return Chat(self._runtime, handle, channel, self.user)
