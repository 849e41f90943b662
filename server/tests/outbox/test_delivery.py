import contextlib
import threading
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import select

from whenabouts.outbox.delivery import deliver_messages
from whenabouts.outbox.models import DeliveryStatus, OutboundMessage
from whenabouts.outbox.service import load_delivery_failures, queue_message
from whenabouts.outbox.tasks import recover_deliveries
from whenabouts.providers.channels.protocol import (
    ChannelType,
    DeliveryFailure,
    PermanentChannelError,
    TransientChannelError,
)
from whenabouts.runtime.task_queue import TaskName
from whenabouts.runtime.unit_of_work import UnitOfWork

SAM = "+16465550142"
LEE = "+16465550143"
LANDLINE_ERROR = PermanentChannelError("landline", failure=DeliveryFailure.UNREACHABLE)


@contextlib.contextmanager
def pause_during_send(runtime, sms, message):
    """Keep a worker inside the send of `message` until the block ends."""
    started, released = threading.Event(), threading.Event()
    send = sms.send

    def send_slowly(handle, text):
        started.set()
        assert released.wait(10)
        return send(handle, text)

    sms.send = send_slowly
    with ThreadPoolExecutor() as executor:
        delivery = executor.submit(deliver_messages, runtime, message.recipient_hash)
        assert started.wait(10)
        try:
            yield
        finally:
            released.set()
        delivery.result()


def test_committed_message_is_sent(queue_text, run_tasks, sms, reload_message):
    message = queue_text(SAM, "Hello")

    run_tasks()

    assert sms.texts_by_handle == {SAM: ["Hello"]}
    assert reload_message(message).status == DeliveryStatus.SENT


def test_rolled_back_message_is_never_sent(runtime, run_tasks, clock, sms):
    with contextlib.suppress(RuntimeError), UnitOfWork(runtime) as unit_of_work:
        queue_message(unit_of_work, ChannelType.SMS, SAM, "Hello")
        raise RuntimeError

    clock.advance(minutes=1)
    recover_deliveries(runtime)
    run_tasks()

    assert sms.texts_by_handle == {}


def test_concurrent_workers_send_each_message_once_and_in_order(runtime, queue_text, sms):
    texts = [str(index) for index in range(20)]

    with ThreadPoolExecutor(8) as executor:
        deliveries = [
            executor.submit(deliver_messages, runtime, queue_text(handle, text).recipient_hash)
            for text in texts
            for handle in (SAM, LEE)
        ]

    assert [delivery.exception() for delivery in deliveries] == [None] * 40
    assert sms.texts_by_handle == {SAM: texts, LEE: texts}


def test_message_queued_during_a_send_is_sent_by_the_busy_worker(runtime, queue_text, sms):
    with pause_during_send(runtime, sms, queue_text(SAM, "First")):
        deliver_messages(runtime, queue_text(SAM, "Second").recipient_hash)

    assert sms.texts_by_handle[SAM] == ["First", "Second"]


def test_slow_send_locks_no_row(runtime, queue_text, sms):
    message = queue_text(SAM, "Hello")

    with pause_during_send(runtime, sms, message), runtime.session_factory() as session:
        locked_id = session.scalar(select(OutboundMessage.id).with_for_update(nowait=True))

    assert locked_id == message.id


def test_unsent_message_is_dropped_for_a_later_one_with_its_key(queue_text, run_tasks, sms):
    queue_text(SAM, "Old options", supersede_key="dinner")
    queue_text(SAM, "Another plan", supersede_key="lunch")
    queue_text(LEE, "Old options", supersede_key="dinner")
    queue_text(SAM, "New options", supersede_key="dinner")

    run_tasks()

    assert sms.texts_by_handle == {SAM: ["Another plan", "New options"], LEE: ["Old options"]}


def test_outage_delays_messages_and_keeps_their_order(queue_text, run_tasks, sms, clock):
    sms.errors_by_handle[SAM] = TransientChannelError("outage")
    queue_text(SAM, "First")
    for _ in range(12):
        run_tasks()
        clock.advance(hours=1)

    sms.errors_by_handle.clear()
    queue_text(SAM, "Second")
    run_tasks()

    assert sms.texts_by_handle[SAM] == ["First", "Second"]


def test_delay_between_attempts_grows(queue_text, run_tasks, sms, clock, reload_message):
    sms.errors_by_handle[SAM] = TransientChannelError("outage")
    message = queue_text(SAM, "Hello")

    delays = []
    for _ in range(9):
        run_tasks()
        next_attempt_at = reload_message(message).next_attempt_at
        delays.append((next_attempt_at - clock.now).total_seconds())
        clock.now = next_attempt_at

    assert delays == [1, 2, 5, 10, 30, 60, 120, 300, 300]


def test_nothing_is_sent_before_retry_after_has_passed(queue_text, run_tasks, sms, clock):
    sms.errors_by_handle[SAM] = TransientChannelError("rate limit", retry_after_seconds=45)
    queue_text(SAM, "First")
    run_tasks()
    sms.errors_by_handle.clear()

    clock.advance(seconds=44)
    queue_text(SAM, "Second")
    run_tasks()

    assert sms.texts_by_handle == {}


def test_delayed_recipient_does_not_delay_another(queue_text, run_tasks, sms):
    sms.errors_by_handle[SAM] = TransientChannelError("rate limit")
    queue_text(SAM, "Hello")
    queue_text(LEE, "Hello")

    run_tasks()

    assert sms.texts_by_handle == {LEE: ["Hello"]}


def test_unexpected_adapter_error_is_retried(queue_text, run_tasks, sms, clock):
    sms.errors_by_handle[SAM] = KeyError("sid")
    queue_text(SAM, "Hello")
    run_tasks()

    sms.errors_by_handle.clear()
    clock.advance(seconds=1)
    run_tasks()

    assert sms.texts_by_handle[SAM] == ["Hello"]


def test_permanent_failure_is_announced_with_its_reference(runtime, queue_text, sms, task_queue):
    sms.errors_by_handle[SAM] = LANDLINE_ERROR
    reference_id = uuid4()
    message = queue_text(SAM, "Hello", reference_id=reference_id)

    deliver_messages(runtime, message.recipient_hash)

    _, name, arguments = task_queue.pending_tasks[-1]
    assert (name, arguments) == (TaskName.HANDLE_DELIVERY_FAILURE, (str(reference_id),))


def test_later_delivery_clears_the_failure_of_a_reference(runtime, queue_text, sms):
    sam_id, lee_id = uuid4(), uuid4()
    sms.errors_by_handle = {SAM: LANDLINE_ERROR, LEE: LANDLINE_ERROR}
    deliver_messages(runtime, queue_text(SAM, "First", reference_id=sam_id).recipient_hash)
    deliver_messages(runtime, queue_text(LEE, "First", reference_id=lee_id).recipient_hash)

    sms.errors_by_handle.clear()
    deliver_messages(runtime, queue_text(SAM, "Second", reference_id=sam_id).recipient_hash)

    with UnitOfWork(runtime) as unit_of_work:
        failures = load_delivery_failures(unit_of_work, [sam_id, lee_id])
    assert failures == {lee_id: DeliveryFailure.UNREACHABLE}


def test_channel_without_credentials_fails(queue_text, run_tasks, channels, reload_message):
    del channels[ChannelType.SMS]
    message = queue_text(SAM, "Hello")

    run_tasks()

    assert reload_message(message).failure == DeliveryFailure.UNREACHABLE


def test_recovery_sends_a_message_whose_task_was_lost(
    runtime, queue_text, run_tasks, sms, clock, task_queue
):
    queue_text(SAM, "Hello")
    task_queue.pending_tasks.clear()

    clock.advance(seconds=10)
    recover_deliveries(runtime)
    run_tasks()

    assert sms.texts_by_handle[SAM] == ["Hello"]


def test_recovery_sends_a_message_whose_worker_died(runtime, queue_text, run_tasks, sms, clock):
    sms.errors_by_handle[SAM] = SystemExit()
    queue_text(SAM, "Hello")
    with pytest.raises(SystemExit):
        run_tasks()

    sms.errors_by_handle.clear()
    clock.advance(seconds=10)
    recover_deliveries(runtime)
    run_tasks()

    assert sms.texts_by_handle[SAM] == ["Hello"]


def test_recovery_skips_a_recipient_in_backoff(
    runtime, queue_text, run_tasks, sms, clock, task_queue
):
    sms.errors_by_handle[SAM] = TransientChannelError("rate limit", retry_after_seconds=60)
    queue_text(SAM, "First")
    queue_text(SAM, "Second")
    run_tasks()
    task_queue.pending_tasks.clear()

    clock.advance(seconds=30)
    recover_deliveries(runtime)

    assert task_queue.pending_tasks == []
