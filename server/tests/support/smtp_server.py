"""A real SMTP server on loopback that requires a password."""

import asyncio
import email
import email.policy
from contextlib import contextmanager

from aiosmtpd.smtp import SMTP, AuthResult

from tests.support.certificates import create_server_context
from tests.support.loopback import run_tcp_server

PASSWORD = "smtp-password"
UNKNOWN_ADDRESS = "unknown@example.com"
FILTERED_ADDRESS = "filtered@example.com"
"""Mail to this address is refused with a reply that quotes its subject."""


class SmtpServer:
    def __init__(self, ca_file):
        self._tls_context = create_server_context(ca_file, "127.0.0.1")
        self._ca_file = ca_file
        self.messages = []
        """Every message that was transmitted, filtered ones included."""

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address == UNKNOWN_ADDRESS:
            return f"550 {address} is unknown"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        self.messages.append(message)
        if FILTERED_ADDRESS in envelope.rcpt_tos:
            return f"554 {message['Subject']} to {message['To']} looks like spam"
        return "250 OK"

    @contextmanager
    def serve(self, tls_mode="starttls"):
        """Yield the fields of the `SmtpSettings` that reach this server."""

        async def start_server(host, port):
            return await asyncio.get_running_loop().create_server(
                lambda: self._create_protocol(tls_mode),
                host,
                port,
                ssl=self._tls_context if tls_mode == "implicit" else None,
            )

        with run_tcp_server(start_server) as port:
            yield {
                "host": "127.0.0.1",
                "port": port,
                "username": "mailer",
                "password": PASSWORD,
                "sender": "Whenabouts <codes@whenabouts.example>",
                "ca_file": str(self._ca_file),
            }

    def _create_protocol(self, tls_mode):
        return SMTP(
            self,
            hostname="localhost",
            tls_context=self._tls_context if tls_mode == "starttls" else None,
            auth_require_tls=tls_mode == "starttls",
            authenticator=lambda server, session, envelope, mechanism, credentials: AuthResult(
                success=credentials.password == PASSWORD.encode(), handled=False
            ),
        )
