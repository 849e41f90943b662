"""Outbound email."""

from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol, Self

import aiosmtplib
from pydantic import SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

IMPLICIT_TLS_PORT = 465
SMTP_TIMEOUT_SECONDS = 10


class MailDeliveryError(Exception):
    pass


class Mailer(Protocol):
    async def send(self, address: str, subject: str, text: str) -> None:
        """Send plain `text`, or raise `MailDeliveryError`."""


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_", hide_input_in_errors=True)

    host: str
    port: int = 587
    username: str | None = None
    password: SecretStr | None = None
    sender: str
    ca_file: str | None = None

    @model_validator(mode="after")
    def validate_credentials(self) -> Self:
        if (self.username is None) != (self.password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self


class SmtpMailer:
    """Always uses TLS: implicit on port 465, and mandatory STARTTLS on any other."""

    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send(self, address: str, subject: str, text: str) -> None:
        settings = self._settings
        message = EmailMessage()
        message["From"] = settings.sender
        message["To"] = address
        message["Subject"] = subject
        # Large mail providers refuse a message that lacks these two headers.
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=parseaddr(settings.sender)[1].rpartition("@")[2])
        message.set_content(text)
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.host,
                port=settings.port,
                username=settings.username,
                password=settings.password.get_secret_value() if settings.password else None,
                use_tls=settings.port == IMPLICIT_TLS_PORT,
                start_tls=settings.port != IMPLICIT_TLS_PORT,
                cert_bundle=settings.ca_file,
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The SMTP reply can quote the address, so only the error's type is kept.
            raise MailDeliveryError(f"error_type={type(error).__name__}") from None
