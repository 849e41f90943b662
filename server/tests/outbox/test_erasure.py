from whenabouts.outbox.erasure import erase_messages_to
from whenabouts.outbox.models import DeliveryStatus
from whenabouts.outbox.recipients import is_opted_out, record_opt_out
from whenabouts.outbox.tasks import erase_outbound_messages
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.runtime.unit_of_work import UnitOfWork

SAM = "+16465550142"
LEE = "+16465550143"


def test_text_and_handle_are_erased_after_30_days(
    runtime, queue_text, run_tasks, clock, reload_message
):
    message = queue_text(SAM, "Hello")
    run_tasks()

    clock.advance(days=30)
    erase_outbound_messages(runtime)

    erased = reload_message(message)
    assert (erased.text, erased.handle, erased.recipient_hash) == ("", "", "")
    assert erased.status == DeliveryStatus.SENT


def test_younger_message_is_kept(runtime, queue_text, clock, reload_message):
    message = queue_text(SAM, "Hello")

    clock.advance(days=29)
    erase_outbound_messages(runtime)

    assert reload_message(message).text == "Hello"


def test_erasing_a_handle_drops_only_its_unsent_messages(
    runtime, queue_text, run_tasks, sms, reload_message
):
    message = queue_text(SAM, "Hello")
    queue_text(LEE, "Hello")

    with UnitOfWork(runtime) as unit_of_work:
        erase_messages_to(unit_of_work, [(ChannelType.SMS, SAM)])
    run_tasks()

    assert sms.texts_by_handle == {LEE: ["Hello"]}
    assert reload_message(message).status == DeliveryStatus.DROPPED


def test_erasing_a_handle_keeps_its_opt_out(runtime):
    with UnitOfWork(runtime) as unit_of_work:
        record_opt_out(unit_of_work, ChannelType.SMS, SAM)

        erase_messages_to(unit_of_work, [(ChannelType.SMS, SAM)])

        assert is_opted_out(unit_of_work, ChannelType.SMS, SAM)
