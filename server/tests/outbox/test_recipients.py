import pytest
from sqlalchemy import select

from whenabouts.outbox.models import OptOut
from whenabouts.outbox.recipients import record_opt_out, remove_opt_out
from whenabouts.providers.channels.protocol import ChannelType, DeliveryFailure
from whenabouts.runtime.unit_of_work import UnitOfWork

SAM = "+16465550142"


def opt_out(runtime, handle, channel=ChannelType.SMS):
    with UnitOfWork(runtime) as unit_of_work:
        record_opt_out(unit_of_work, channel, handle)


@pytest.mark.parametrize(
    ("channel", "handle"),
    [(ChannelType.SMS, SAM), (ChannelType.SLACK, "T01:U01"), (ChannelType.DISCORD, "123")],
)
def test_opt_out_suppresses_a_message_that_was_already_queued(
    runtime, queue_text, run_tasks, channels, reload_message, channel, handle
):
    message = queue_text(handle, "Hello", channel)

    opt_out(runtime, handle, channel)
    run_tasks()

    assert channels[channel].texts_by_handle == {}
    assert reload_message(message).failure == DeliveryFailure.OPTED_OUT


def test_one_opt_in_undoes_repeated_opt_outs(runtime, queue_text, run_tasks, sms):
    opt_out(runtime, SAM)
    opt_out(runtime, SAM)
    with UnitOfWork(runtime) as unit_of_work:
        remove_opt_out(unit_of_work, ChannelType.SMS, SAM)

    queue_text(SAM, "Hello")
    run_tasks()

    assert sms.texts_by_handle[SAM] == ["Hello"]


def test_confirmation_of_an_opt_out_is_sent(runtime, queue_text, run_tasks, sms):
    opt_out(runtime, SAM)

    queue_text(SAM, "You’re opted out.", bypasses_opt_out=True)
    run_tasks()

    assert sms.texts_by_handle[SAM] == ["You’re opted out."]


def test_opt_out_is_stored_without_the_handle(runtime):
    opt_out(runtime, SAM)

    with runtime.session_factory() as session:
        [row] = session.execute(select(OptOut.__table__))
    assert SAM[1:] not in str(row)


@pytest.mark.parametrize("phone_number", ["+33612345678", "+18762101234"], ids=["FR", "JM"])
def test_sms_outside_the_country_list_is_not_sent(
    queue_text, run_tasks, sms, reload_message, phone_number
):
    message = queue_text(phone_number, "Hello")

    run_tasks()

    assert sms.texts_by_handle == {}
    assert reload_message(message).failure == DeliveryFailure.COUNTRY_NOT_SUPPORTED
