"""Which handles may be messaged: opt-outs and the SMS country list."""

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert

from whenabouts.core.phone_numbers import get_region_code
from whenabouts.core.settings import Settings
from whenabouts.outbox.models import OptOut
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.runtime.unit_of_work import UnitOfWork


def compute_recipient_hash(unit_of_work: UnitOfWork, channel: ChannelType, handle: str) -> str:
    return unit_of_work.runtime.cipher.compute_hash(f"{channel}:{handle}")


def record_opt_out(unit_of_work: UnitOfWork, channel: ChannelType, handle: str) -> None:
    unit_of_work.session.execute(
        insert(OptOut)
        .values(
            recipient_hash=compute_recipient_hash(unit_of_work, channel, handle),
            created_at=unit_of_work.now,
        )
        .on_conflict_do_nothing()
    )


def remove_opt_out(unit_of_work: UnitOfWork, channel: ChannelType, handle: str) -> None:
    recipient_hash = compute_recipient_hash(unit_of_work, channel, handle)
    unit_of_work.session.execute(delete(OptOut).where(OptOut.recipient_hash == recipient_hash))


def is_opted_out(unit_of_work: UnitOfWork, channel: ChannelType, handle: str) -> bool:
    recipient_hash = compute_recipient_hash(unit_of_work, channel, handle)
    query = select(exists().where(OptOut.recipient_hash == recipient_hash))
    return unit_of_work.session.execute(query).scalar_one()


def is_sms_country_supported(settings: Settings, phone_number: str) -> bool:
    return get_region_code(phone_number) in settings.sms_country_codes
