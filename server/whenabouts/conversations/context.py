"""What a handler receives, and what it returns."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from whenabouts.accounts.models import User
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.participation import Participation


@dataclass(frozen=True)
class MessageContext:
    unit_of_work: UnitOfWork
    channel: ChannelType
    handle: str
    user: User | None
    participations: list[Participation]
    """The sender's undecided and upcoming requests, loaded without a lock."""
    text: str
    received_at: datetime
    request_letter: str | None = None
    confirmed_request_id: UUID | None = None
    """Set while a deferred command runs again because the sender confirmed it."""

    @property
    def now(self) -> datetime:
        return self.unit_of_work.now

    @property
    def open_invitations(self) -> list[Participation]:
        return [
            participation
            for participation in self.participations
            if participation.is_open_invitation
        ]

    def get_command_prefix(self, participation: Participation) -> str:
        """Return the letter that commands about `participation` need, such as "B ", or ""."""
        is_ambiguous = any(
            other.request.id != participation.request.id
            and other.is_organized == participation.is_organized
            for other in self.participations
        )
        return f"{participation.participant.letter} " if is_ambiguous else ""


@dataclass(frozen=True)
class Reply:
    text: str | None
    """None if the sender needs no reply, or gets one from the scheduling service."""
    error: str | None = None
    created_request_id: UUID | None = None
    delivered_options: Participation | None = None
    """The request whose current options `text` lists for a sender who did not have them."""
    is_question: bool = False
    """Whether the handler has stored a `PendingQuestion`."""
    bypasses_opt_out: bool = False
