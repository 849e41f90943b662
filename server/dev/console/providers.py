"""Channels, authorizers and a mailer that write to the console instead of a network."""

from urllib.parse import urlencode

from dev.console.directory import PEOPLE_BY_CHANNEL, UNREACHABLE_HANDLES
from dev.console.threads import ThreadChannel, ThreadStore
from whenabouts.providers.channels.names import match_people
from whenabouts.providers.channels.protocol import (
    ChannelPerson,
    ChannelType,
    DeliveryFailure,
    PermanentChannelError,
)


class ConsoleChannel:
    def __init__(self, channel_type: ChannelType, threads: ThreadStore) -> None:
        self._channel_type = channel_type
        self._threads = threads

    def send(self, handle: str, text: str) -> str:
        if handle in UNREACHABLE_HANDLES:
            raise PermanentChannelError(
                "handle is in UNREACHABLE_HANDLES", failure=DeliveryFailure.UNREACHABLE
            )
        channel = ThreadChannel(self._channel_type)
        return self._threads.append_message(channel, handle, "outbound", text).id

    def find_people(self, requester_handle: str, name: str) -> list[ChannelPerson]:
        people = PEOPLE_BY_CHANNEL[self._channel_type]
        return match_people(name, {person: [person.display_name] for person in people})


class ConsoleAuthorizer:
    """Its consent page lists the directory, and the code is the chosen person's handle."""

    def __init__(self, channel_type: ChannelType, public_url: str) -> None:
        self._channel_type = channel_type
        self._public_url = public_url

    def build_authorization_url(self, *, state: str, redirect_uri: str, code_verifier: str) -> str:
        query = urlencode({"state": state})
        return f"{self._public_url}/dev/console/consent/{self._channel_type}?{query}"

    def exchange_code(self, *, code: str, redirect_uri: str, code_verifier: str) -> ChannelPerson:
        for person in PEOPLE_BY_CHANNEL[self._channel_type]:
            if person.handle == code:
                return person
        raise PermanentChannelError("code is unknown", failure=DeliveryFailure.UNREACHABLE)


class ConsoleMailer:
    def __init__(self, threads: ThreadStore) -> None:
        self._threads = threads

    async def send(self, address: str, subject: str, text: str) -> None:
        self._threads.append_message(ThreadChannel.MAIL, address, "outbound", text, subject)
