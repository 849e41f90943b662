from uuid import uuid4

import pytest

from tests.support.sms_gateway import sign_form
from whenabouts.outbox.delivery import RESEND_DELAYS_SECONDS
from whenabouts.outbox.service import load_delivery_failures, queue_message
from whenabouts.providers.channels.protocol import ChannelType, DeliveryFailure
from whenabouts.runtime.unit_of_work import UnitOfWork

SAM = "+16465550142"
WEBHOOK_URL = "https://whenabouts.example/webhooks/sms"
REFERENCE_ID = uuid4()


@pytest.fixture
def sent_message(runtime, run_tasks, sms_gateway):
    with UnitOfWork(runtime) as unit_of_work:
        queue_message(unit_of_work, ChannelType.SMS, SAM, "Hello", reference_id=REFERENCE_ID)
    run_tasks()
    return sms_gateway.messages[0]


def load_failure(runtime):
    with UnitOfWork(runtime) as unit_of_work:
        return load_delivery_failures(unit_of_work, [REFERENCE_ID]).get(REFERENCE_ID)


def test_signed_message_is_stored(sms_gateway, list_inbound_messages):
    sms_gateway.deliver_text(SAM, "café & 1+2 🎉", UnknownField="x")

    assert list_inbound_messages() == [(SAM, "café & 1+2 🎉")]


def test_acknowledgement_makes_the_gateway_send_nothing(sms_gateway):
    response = sms_gateway.deliver_text(SAM, "1 2")

    assert response.headers["Content-Type"].startswith("text/xml")
    assert response.text == "<Response/>"


def test_repeated_message_sid_is_stored_once(sms_gateway, list_inbound_messages):
    sms_gateway.deliver_text(SAM, "1 2", MessageSid="SM01")
    response = sms_gateway.deliver_text(SAM, "1 2", MessageSid="SM01")

    assert response.status_code == 200
    assert list_inbound_messages() == [(SAM, "1 2")]


def test_keyword_in_another_language_is_stored_as_its_type(sms_gateway, list_inbound_messages):
    sms_gateway.deliver_text(SAM, "ARRET", OptOutType="STOP")

    assert list_inbound_messages() == [(SAM, "STOP")]


def test_message_from_a_short_code_is_ignored(sms_gateway, list_inbound_messages):
    response = sms_gateway.deliver_text("22395", "Your parcel is on its way")

    assert response.status_code == 200
    assert list_inbound_messages() == []


def test_signature_over_the_url_with_its_port_is_accepted(client, sms_gateway):
    form = sms_gateway.build_form(SAM, "1")
    signature = sign_form("https://whenabouts.example:443/webhooks/sms?region=us", form)

    response = client.post(
        "/webhooks/sms?region=us", data=form, headers={"X-Twilio-Signature": signature}
    )

    assert response.status_code == 200


@pytest.mark.parametrize(
    "build_headers",
    [
        lambda form: {},
        lambda form: {"X-Twilio-Signature": sign_form(WEBHOOK_URL, form, "another-token")},
        lambda form: {"X-Twilio-Signature": sign_form(WEBHOOK_URL, form | {"Body": "2"})},
        lambda form: {"X-Twilio-Signature": "é".encode()},
    ],
    ids=["missing", "wrong key", "altered body", "not ASCII"],
)
def test_bad_signature_is_refused_and_stores_nothing(
    client, sms_gateway, list_inbound_messages, build_headers
):
    form = sms_gateway.build_form(SAM, "1")

    response = client.post("/webhooks/sms", data=form, headers=build_headers(form))

    assert response.status_code == 403
    assert list_inbound_messages() == []


def test_webhook_is_absent_without_a_gateway(client):
    assert client.post("/webhooks/sms", data={"From": SAM}).status_code == 404


def test_landline_report_fails_the_accepted_message(runtime, sms_gateway, sent_message):
    sms_gateway.report_status(sent_message, "undelivered", 30006)

    assert load_failure(runtime) == DeliveryFailure.UNREACHABLE


def test_late_sent_report_does_not_undo_a_failure(runtime, sms_gateway, sent_message):
    sms_gateway.report_status(sent_message, "undelivered", 30006)
    sms_gateway.report_status(sent_message, "sent")

    assert load_failure(runtime) == DeliveryFailure.UNREACHABLE


def test_unsigned_report_changes_nothing(client, runtime, sent_message):
    form = {"MessageSid": sent_message.sid, "To": SAM, "MessageStatus": "failed"}

    assert client.post("/webhooks/sms/status", data=form).status_code == 403
    assert load_failure(runtime) is None


def test_switched_off_phone_is_tried_three_times_and_then_fails(
    runtime, sms_gateway, sent_message, clock, run_tasks
):
    for delay_seconds in RESEND_DELAYS_SECONDS:
        sms_gateway.report_status(sms_gateway.messages[-1], "undelivered", 30003)
        clock.advance(seconds=delay_seconds)
        run_tasks()
    sms_gateway.report_status(sms_gateway.messages[-1], "undelivered", 30003)

    assert sms_gateway.list_texts(SAM) == ["Hello"] * 3
    assert load_failure(runtime) == DeliveryFailure.UNREACHABLE
