"""Drops unsent messages, and erases text and handles. Opt-outs always stay."""

from collections.abc import Iterable
from datetime import timedelta

from sqlalchemy import ColumnElement, case, update

from whenabouts.outbox.models import DeliveryStatus, OutboundMessage
from whenabouts.outbox.recipients import compute_recipient_hash
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.runtime.unit_of_work import UnitOfWork

MESSAGE_RETENTION = timedelta(days=30)


def erase_messages_to(unit_of_work: UnitOfWork, handles: Iterable[tuple[ChannelType, str]]) -> None:
    """Erase every message to `handles`. Those not yet sent are dropped."""
    hashes = [compute_recipient_hash(unit_of_work, *handle) for handle in handles]
    erase_messages(unit_of_work, OutboundMessage.recipient_hash.in_(hashes))


def erase_expired_messages(unit_of_work: UnitOfWork) -> None:
    is_expired = OutboundMessage.created_at <= unit_of_work.now - MESSAGE_RETENTION
    erase_messages(unit_of_work, is_expired & (OutboundMessage.handle != ""))


def erase_messages(unit_of_work: UnitOfWork, condition: ColumnElement[bool]) -> None:
    is_pending = OutboundMessage.status == DeliveryStatus.PENDING
    unit_of_work.session.execute(
        update(OutboundMessage)
        .where(condition)
        .values(
            handle="",
            recipient_hash="",
            text="",
            supersede_key=None,
            provider_message_id=None,
            status=case((is_pending, DeliveryStatus.DROPPED), else_=OutboundMessage.status),
        )
        .execution_options(synchronize_session=False)
    )
