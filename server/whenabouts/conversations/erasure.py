"""Deletes inbound messages, drafts and questions, all of which hold text and a handle."""

from collections.abc import Collection

from sqlalchemy import delete, tuple_

from whenabouts.accounts.handles import ChannelHandle
from whenabouts.conversations.drafts import DRAFT_LIFETIME
from whenabouts.conversations.models import InboundMessage, PendingQuestion, RequestDraft
from whenabouts.outbox.erasure import MESSAGE_RETENTION
from whenabouts.runtime.unit_of_work import UnitOfWork


def erase_messages_from(unit_of_work: UnitOfWork, handles: Collection[ChannelHandle]) -> None:
    for model, handle_column in (
        (InboundMessage, InboundMessage.from_handle),
        (RequestDraft, RequestDraft.handle),
        (PendingQuestion, PendingQuestion.handle),
    ):
        is_sender = tuple_(model.channel, handle_column).in_(handles)
        unit_of_work.session.execute(delete(model).where(is_sender))


def delete_open_questions(unit_of_work: UnitOfWork, sender: ChannelHandle) -> None:
    """Delete the sender's draft and pending question."""
    channel, handle = sender
    for model in (RequestDraft, PendingQuestion):
        unit_of_work.session.execute(delete(model).filter_by(channel=channel, handle=handle))


def erase_expired_messages(unit_of_work: UnitOfWork) -> None:
    session, now = unit_of_work.session, unit_of_work.now
    session.execute(
        delete(InboundMessage).where(InboundMessage.received_at <= now - MESSAGE_RETENTION)
    )
    session.execute(delete(RequestDraft).where(RequestDraft.updated_at < now - DRAFT_LIFETIME))
    session.execute(delete(PendingQuestion).where(PendingQuestion.expires_at <= now))
