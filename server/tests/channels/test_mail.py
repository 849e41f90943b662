import asyncio
import email
import email.policy
import ssl

import pytest
import trustme
from aiosmtpd.smtp import SMTP, AuthResult

from whenabouts.providers import mail
from whenabouts.providers.mail import MailDeliveryError, SmtpMailer, SmtpSettings

ADDRESS = "maya@example.com"


class SmtpServer:
    """A real SMTP server on loopback that requires a password."""

    def __init__(self, ca_file, monkeypatch):
        authority = trustme.CA()
        authority.cert_pem.write_to_path(ca_file)
        self._tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        authority.issue_cert("127.0.0.1").configure_cert(self._tls_context)
        self._ca_file = ca_file
        self._monkeypatch = monkeypatch
        self.messages = []

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address != ADDRESS:
            return f"550 {address} is unknown"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"

    def send_with_mailer(self, *, address=ADDRESS, tls_mode="starttls", **overrides):
        asyncio.run(self._serve_and_send(address, tls_mode, overrides))

    async def _serve_and_send(self, address, tls_mode, overrides):
        server = await asyncio.get_running_loop().create_server(
            lambda: self._create_protocol(tls_mode),
            "127.0.0.1",
            0,
            ssl=self._tls_context if tls_mode == "implicit" else None,
        )
        port = server.sockets[0].getsockname()[1]
        if tls_mode == "implicit":
            self._monkeypatch.setattr(mail, "IMPLICIT_TLS_PORT", port)
        fields = {
            "host": "127.0.0.1",
            "port": port,
            "username": "mailer",
            "password": "correct",
            "sender": "Whenabouts <codes@whenabouts.example>",
            "ca_file": str(self._ca_file),
        }
        async with server:
            mailer = SmtpMailer(SmtpSettings(**fields | overrides))
            await mailer.send(address, "Your code", "It’s 123456.")

    def _create_protocol(self, tls_mode):
        return SMTP(
            self,
            hostname="localhost",
            tls_context=self._tls_context if tls_mode == "starttls" else None,
            auth_require_tls=tls_mode == "starttls",
            authenticator=lambda server, session, envelope, mechanism, credentials: AuthResult(
                success=credentials.password == b"correct", handled=False
            ),
        )


@pytest.fixture
def smtp_server(tmp_path, monkeypatch):
    return SmtpServer(tmp_path / "ca.pem", monkeypatch)


@pytest.mark.parametrize("tls_mode", ["starttls", "implicit"])
def test_message_is_delivered_over_tls(smtp_server, tls_mode):
    smtp_server.send_with_mailer(tls_mode=tls_mode)

    [message] = smtp_server.messages
    assert (message["To"], message["Subject"]) == (ADDRESS, "Your code")
    assert message.get_content().strip() == "It’s 123456."


def test_message_has_a_date_and_an_id(smtp_server):
    smtp_server.send_with_mailer()

    [message] = smtp_server.messages
    assert message["Date"].datetime.tzinfo is not None
    assert message["Message-ID"].endswith("@whenabouts.example>")


@pytest.mark.parametrize(
    "options",
    [{"tls_mode": "none"}, {"ca_file": None}, {"password": "wrong"}],
    ids=["no TLS", "untrusted certificate", "wrong password"],
)
def test_nothing_is_sent_without_a_trusted_authenticated_connection(smtp_server, options):
    with pytest.raises(MailDeliveryError):
        smtp_server.send_with_mailer(**options)

    assert smtp_server.messages == []


def test_error_for_a_refused_recipient_omits_the_address(smtp_server):
    with pytest.raises(MailDeliveryError) as raised:
        smtp_server.send_with_mailer(address="unknown@example.com")

    assert "unknown@example.com" not in str(raised.value)
