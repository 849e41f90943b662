"""Storage of a sender's incomplete request."""

from datetime import datetime, timedelta
from typing import NamedTuple

from sqlalchemy import delete

from whenabouts.accounts.models import User
from whenabouts.conversations.context import MessageContext
from whenabouts.conversations.models import RequestDraft
from whenabouts.conversations.request_parts import RequestParts

DRAFT_LIFETIME = timedelta(minutes=30)


class Draft(NamedTuple):
    user: User
    parts: RequestParts
    updated_at: datetime


def find_draft(context: MessageContext) -> Draft | None:
    if context.user is None:
        return None
    row = context.unit_of_work.session.get(RequestDraft, (context.channel, context.handle))
    if row is None or row.user_id != context.user.id:
        return None
    if context.received_at - row.updated_at > DRAFT_LIFETIME:
        return None
    return Draft(context.user, RequestParts.model_validate(row.parts), row.updated_at)


def save_draft(context: MessageContext, user: User, parts: RequestParts) -> None:
    context.unit_of_work.session.merge(
        RequestDraft(
            channel=context.channel,
            handle=context.handle,
            user_id=user.id,
            parts=parts.model_dump(mode="json"),
            updated_at=context.now,
        )
    )


def delete_draft(context: MessageContext) -> None:
    context.unit_of_work.session.execute(
        delete(RequestDraft).where(
            RequestDraft.channel == context.channel, RequestDraft.handle == context.handle
        )
    )
