"""Slack's Events API: direct messages and uninstallation."""

from datetime import datetime
from typing import Annotated

from fastapi import APIRouter, Depends, Request
from pydantic import BaseModel, ValidationError
from sqlalchemy import delete

from whenabouts.accounts.models import ChannelLink
from whenabouts.conversations.inbound import receive_message
from whenabouts.conversations.webhooks.errors import InvalidSignatureError
from whenabouts.core.errors import InvalidInputError, NotFoundError
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.providers.channels.slack.channel import SlackChannel
from whenabouts.providers.channels.slack.markup import unwrap_markup
from whenabouts.providers.channels.slack.models import SlackInstallation
from whenabouts.runtime.dependencies import RuntimeDependency, UnitOfWorkDependency
from whenabouts.runtime.unit_of_work import UnitOfWork

TYPED_MESSAGE_SUBTYPES = (None, "file_share", "thread_broadcast")
"""Other subtypes are edits, deletions and notices."""

router = APIRouter(include_in_schema=False)


class SlackEvent(BaseModel):
    type: str
    subtype: str | None = None
    channel_type: str | None = None
    channel: str = ""
    user: str = ""
    bot_id: str | None = None
    text: str = ""
    ts: str = ""
    tokens: dict[str, list[str]] = {}

    @property
    def is_direct_message_from_person(self) -> bool:
        return (
            self.type == "message"
            and self.channel_type == "im"
            and self.subtype in TYPED_MESSAGE_SUBTYPES
            and self.bot_id is None
        )

    @property
    def is_uninstallation(self) -> bool:
        is_bot_token_revoked = self.type == "tokens_revoked" and bool(self.tokens.get("bot"))
        return self.type == "app_uninstalled" or is_bot_token_revoked


class SlackEnvelope(BaseModel):
    challenge: str | None = None
    team_id: str = ""
    event_time: datetime | None = None
    event: SlackEvent | None = None


async def read_signed_envelope(request: Request, runtime: RuntimeDependency) -> SlackEnvelope:
    channel = runtime.providers.channels.get(ChannelType.SLACK)
    if not isinstance(channel, SlackChannel):
        raise NotFoundError("no Slack app is configured")
    body = await request.body()
    if not channel.is_signature_valid(body, request.headers):
        raise InvalidSignatureError
    try:
        return SlackEnvelope.model_validate_json(body)
    except ValidationError:
        raise InvalidInputError("the body is not an Events API envelope") from None


@router.post("/webhooks/slack")
def receive_slack_event(
    envelope: Annotated[SlackEnvelope, Depends(read_signed_envelope)],
    unit_of_work: UnitOfWorkDependency,
) -> dict[str, str | None]:
    event = envelope.event
    if event is None:
        return {"challenge": envelope.challenge}
    if event.is_direct_message_from_person:
        receive_message(
            unit_of_work,
            channel=ChannelType.SLACK,
            handle=f"{envelope.team_id}:{event.user}",
            text=unwrap_markup(event.text),
            # A channel and a timestamp identify a message, however often it is delivered.
            provider_message_id=f"{envelope.team_id}:{event.channel}:{event.ts}",
        )
    elif event.is_uninstallation:
        _remove_workspace(unit_of_work, envelope.team_id, envelope.event_time or unit_of_work.now)
    return {}


def _remove_workspace(unit_of_work: UnitOfWork, team_id: str, uninstalled_at: datetime) -> None:
    """Delete the token and the members' links, so that they are messaged on another channel."""
    session = unit_of_work.session
    installation = session.get(SlackInstallation, team_id, with_for_update=True)
    # Slack can deliver the event minutes late, after the app has been installed again.
    if installation is None or installation.installed_at.replace(microsecond=0) > uninstalled_at:
        return
    session.delete(installation)
    session.execute(
        delete(ChannelLink).where(
            ChannelLink.type == ChannelType.SLACK,
            ChannelLink.external_handle.startswith(f"{team_id}:", autoescape=True),
        )
    )
