import pytest
from pydantic import ValidationError
from starlette.responses import HTMLResponse

from tests.support.loopback import serve_on_loopback
from tests.support.sms_gateway import FakeSmsGateway, build_sms_error
from whenabouts.providers.channels.protocol import (
    ChannelType,
    DeliveryFailure,
    PermanentChannelError,
    TransientChannelError,
)
from whenabouts.providers.channels.sms.channel import SmsSettings
from whenabouts.providers.channels.sms.encoding import count_segments

SAM = "+16465550142"


@pytest.fixture
def channel(sms_gateway, channels):
    return channels[ChannelType.SMS]


def test_send_posts_the_message_with_a_status_callback(channel, sms_gateway):
    message_id = channel.send(SAM, "Dinner & drinks + 1?")

    [message] = sms_gateway.messages
    assert message_id == message.sid
    assert message.form == {
        "To": SAM,
        "From": "+12125550100",
        "Body": "Dinner & drinks + 1?",
        "StatusCallback": "https://whenabouts.example/webhooks/sms/status",
    }


def test_send_substitutes_punctuation_when_that_saves_a_segment(channel, sms_gateway):
    channel.send(SAM, "“Dinner” — it’s 1–5… " * 4)

    assert sms_gateway.list_texts(SAM) == ['"Dinner" - it\'s 1-5... ' * 4]
    assert sms_gateway.messages[0].segment_count == 1


@pytest.mark.parametrize("text", ["Reply with numbers 1–5 or 0.", "🎉 Party — " * 10])
def test_send_keeps_punctuation_when_substitution_saves_nothing(channel, sms_gateway, text):
    channel.send(SAM, text)

    assert sms_gateway.list_texts(SAM) == [text]


def test_send_splits_a_body_over_the_limit_at_a_line_break(channel, sms_gateway):
    channel.send(SAM, f"{'a' * 1000}\n{'b ' * 400}c")

    assert sms_gateway.list_texts(SAM) == ["a" * 1000, f"{'b ' * 400}c"]


@pytest.mark.parametrize(
    ("text", "expected_count"),
    [
        ("a" * 160, 1),
        ("a" * 161, 2),
        ("é" * 306, 2),
        ("a" * 307, 3),
        ("€" * 81, 2),
        ("–" * 70, 1),
        ("–" * 135, 3),
        ("🎉" * 36, 2),
    ],
    ids=lambda value: f"{value[0]}x{len(value)}" if isinstance(value, str) else None,
)
def test_count_segments(text, expected_count):
    assert count_segments(text) == expected_count


def test_invalid_number_fails_permanently(channel):
    with pytest.raises(PermanentChannelError, match="21211") as raised:
        channel.send("+1212", "Hello")

    assert raised.value.failure == DeliveryFailure.UNREACHABLE


def test_number_that_texted_stop_fails_as_opted_out(channel, sms_gateway):
    sms_gateway.deliver_text(SAM, "stop")

    with pytest.raises(PermanentChannelError) as raised:
        channel.send(SAM, "Hello")

    assert raised.value.failure == DeliveryFailure.OPTED_OUT


def test_number_that_texted_start_is_reachable_again(channel, sms_gateway):
    sms_gateway.deliver_text(SAM, "STOP")
    sms_gateway.deliver_text(SAM, "START")

    channel.send(SAM, "Hello")

    assert sms_gateway.list_texts(SAM) == ["Hello"]


def test_rate_limit_is_transient_and_carries_the_delay(channel, sms_gateway):
    sms_gateway.queued_responses.append(build_sms_error(20429, 429, {"Retry-After": "7"}))

    with pytest.raises(TransientChannelError) as raised:
        channel.send(SAM, "Hello")

    assert raised.value.retry_after_seconds == 7


@pytest.mark.parametrize(
    "response",
    [build_sms_error(20003, 401), build_sms_error(21608), HTMLResponse("Bad Gateway", 502)],
    ids=["wrong credentials", "trial account", "outage"],
)
def test_error_that_is_not_about_the_recipient_is_transient(channel, sms_gateway, response):
    sms_gateway.queued_responses.append(response)

    with pytest.raises(TransientChannelError):
        channel.send(SAM, "Hello")


def test_stopped_gateway_is_transient(install_adapter, channels):
    gateway = FakeSmsGateway(api_client=None, public_url="")
    with serve_on_loopback(gateway.app) as url:
        install_adapter(ChannelType.SMS, gateway.build_environment(url))
        channels[ChannelType.SMS].send(SAM, "First")

    with pytest.raises(TransientChannelError):
        channels[ChannelType.SMS].send(SAM, "Second")


def test_gateway_url_without_tls_is_refused():
    with pytest.raises(ValidationError, match="https"):
        SmsSettings(
            gateway_url="http://sms.example", account_sid="AC01", auth_token="t", phone_number=SAM
        )
