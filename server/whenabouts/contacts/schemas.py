from uuid import UUID

from pydantic import AwareDatetime

from whenabouts.accounts.schemas import DisplayName
from whenabouts.core.schemas import ApiModel
from whenabouts.providers.channels.protocol import ChannelType


class Contact(ApiModel):
    id: UUID
    name: str
    channel: ChannelType
    handle: str
    last_used_at: AwareDatetime


class ContactUpdate(ApiModel):
    name: DisplayName
