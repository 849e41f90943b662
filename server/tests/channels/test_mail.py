import asyncio

import pytest

from tests.support.smtp_server import UNKNOWN_ADDRESS, SmtpServer
from whenabouts.providers import mail
from whenabouts.providers.mail import MailDeliveryError, SmtpMailer, SmtpSettings

ADDRESS = "maya@example.com"


@pytest.fixture
def smtp_server(tmp_path):
    return SmtpServer(tmp_path / "ca.pem")


@pytest.fixture
def send_mail(smtp_server, monkeypatch):
    def send(*, address=ADDRESS, tls_mode="starttls", **overrides):
        with smtp_server.serve(tls_mode) as fields:
            if tls_mode == "implicit":
                monkeypatch.setattr(mail, "IMPLICIT_TLS_PORT", fields["port"])
            mailer = SmtpMailer(SmtpSettings(**fields | overrides))
            asyncio.run(mailer.send(address, "Your code", "It’s 123456."))

    return send


@pytest.mark.parametrize("tls_mode", ["starttls", "implicit"])
def test_message_is_delivered_over_tls(smtp_server, send_mail, tls_mode):
    send_mail(tls_mode=tls_mode)

    [message] = smtp_server.messages
    assert (message["To"], message["Subject"]) == (ADDRESS, "Your code")
    assert message.get_content().strip() == "It’s 123456."


def test_message_has_a_date_and_an_id(smtp_server, send_mail):
    send_mail()

    [message] = smtp_server.messages
    assert message["Date"].datetime.tzinfo is not None
    assert message["Message-ID"].endswith("@whenabouts.example>")


@pytest.mark.parametrize(
    "options",
    [{"tls_mode": "none"}, {"ca_file": None}, {"password": "wrong"}],
    ids=["no TLS", "untrusted certificate", "wrong password"],
)
def test_nothing_is_sent_without_a_trusted_authenticated_connection(
    smtp_server, send_mail, options
):
    with pytest.raises(MailDeliveryError):
        send_mail(**options)

    assert smtp_server.messages == []


def test_error_for_a_refused_recipient_omits_the_address(send_mail):
    with pytest.raises(MailDeliveryError) as raised:
        send_mail(address=UNKNOWN_ADDRESS)

    assert UNKNOWN_ADDRESS not in str(raised.value)
