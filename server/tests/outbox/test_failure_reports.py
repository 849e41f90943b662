from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

from tests.support.production import wait_until
from whenabouts.outbox.delivery import deliver_messages, record_failure_report
from whenabouts.outbox.models import DeliveryStatus
from whenabouts.providers.channels.protocol import (
    ChannelType,
    DeliveryFailure,
    PermanentChannelError,
    TransientChannelError,
)
from whenabouts.runtime.unit_of_work import UnitOfWork

SAM = "+16465550142"
LANDLINE_ERROR = PermanentChannelError("landline", failure=DeliveryFailure.UNREACHABLE)
PHONE_OFF_ERROR = TransientChannelError("phone is off")


def report_failure(runtime, provider_message_id, error):
    with UnitOfWork(runtime) as unit_of_work:
        record_failure_report(unit_of_work, ChannelType.SMS, SAM, provider_message_id, error)


def has_lock_waiter(runtime):
    query = text(
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    with runtime.session_factory() as session:
        return session.scalar(query) > 0


def test_report_that_arrives_during_the_send_is_applied(runtime, queue_text, sms, reload_message):
    message = queue_text(SAM, "Hello")

    with ThreadPoolExecutor() as executor:

        def send_and_report(handle, text):
            report = executor.submit(report_failure, runtime, "SM01", LANDLINE_ERROR)
            wait_until(lambda: report.done() or has_lock_waiter(runtime))
            return "SM01"

        sms.send = send_and_report
        deliver_messages(runtime, message.recipient_hash)

    assert reload_message(message).status == DeliveryStatus.FAILED


def test_message_that_awaits_a_resend_does_not_delay_a_later_one(
    runtime, queue_text, run_tasks, sms, reload_message
):
    message = queue_text(SAM, "First")
    run_tasks()
    report_failure(runtime, reload_message(message).provider_message_id, PHONE_OFF_ERROR)

    queue_text(SAM, "Second")
    run_tasks()

    assert sms.texts_by_handle[SAM] == ["First", "Second"]


def test_superseded_message_is_not_resent(
    runtime, queue_text, run_tasks, sms, clock, reload_message
):
    message = queue_text(SAM, "It is on", supersede_key="dinner")
    run_tasks()
    report_failure(runtime, reload_message(message).provider_message_id, PHONE_OFF_ERROR)
    queue_text(SAM, "Cancelled", supersede_key="dinner")
    run_tasks()

    clock.advance(hours=1)
    run_tasks()

    assert sms.texts_by_handle[SAM] == ["It is on", "Cancelled"]
