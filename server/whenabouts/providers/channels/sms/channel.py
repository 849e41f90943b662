"""Sends SMS, and verifies that a webhook request comes from the gateway."""

import base64
import hmac
from collections.abc import Iterable
from urllib.parse import urlsplit

import httpx
from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from whenabouts.providers.channels.protocol import (
    ChannelPerson,
    DeliveryFailure,
    PermanentChannelError,
    TransientChannelError,
)
from whenabouts.providers.channels.sms.encoding import minimize_segments
from whenabouts.providers.channels.transport import (
    REQUEST_TIMEOUT_SECONDS,
    parse_retry_after,
    send_request,
    split_text,
)
from whenabouts.providers.urls import ProviderUrl

INBOUND_WEBHOOK_PATH = "/webhooks/sms"
STATUS_WEBHOOK_PATH = "/webhooks/sms/status"
MAX_BODY_LENGTH = 1600

FAILURES_BY_ERROR_CODE = {
    "21408": DeliveryFailure.COUNTRY_NOT_SUPPORTED,
    "21610": DeliveryFailure.OPTED_OUT,
}
TRANSIENT_ERROR_CODES = {
    "21606",  # The sender cannot send SMS.
    "21608",  # The account is a trial.
    "21611",  # The sender's queue is full.
    "30001",  # The account's queue is full.
    "30003",  # The handset is off or out of range.
    "30008",  # The carrier gave no reason.
    "30032",  # The toll-free sender is not verified.
    "30034",  # The 10DLC sender is not registered.
}
"""Errors that pass, or that the operator can correct."""


class SmsSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMS_", hide_input_in_errors=True)

    gateway_url: ProviderUrl
    account_sid: str
    auth_token: SecretStr
    phone_number: str = Field(pattern=r"^\+[1-9]\d{6,14}$")
    messaging_service_sid: str | None = None


def classify_error_code(error_code: str) -> TransientChannelError | PermanentChannelError:
    detail = f"error_code={error_code}"
    if error_code in TRANSIENT_ERROR_CODES:
        return TransientChannelError(detail)
    failure = FAILURES_BY_ERROR_CODE.get(error_code, DeliveryFailure.UNREACHABLE)
    return PermanentChannelError(detail, failure=failure)


class SmsChannel:
    def __init__(self, settings: SmsSettings, public_url: str) -> None:
        self._settings = settings
        self._public_url = public_url
        self._client = httpx.Client(
            base_url=f"{settings.gateway_url}/2010-04-01/Accounts/{settings.account_sid}",
            auth=(settings.account_sid, settings.auth_token.get_secret_value()),
            timeout=REQUEST_TIMEOUT_SECONDS,
        )

    def send(self, handle: str, text: str) -> str:
        parts = split_text(minimize_segments(text), MAX_BODY_LENGTH)
        message_ids = [self._create_message(handle, part) for part in parts]
        return message_ids[-1]

    def find_people(self, requester_handle: str, name: str) -> list[ChannelPerson]:
        """SMS has no directory."""
        return []

    def is_signature_valid(
        self, path_and_query: str, fields: Iterable[tuple[str, str]], signature: str
    ) -> bool:
        key = self._settings.auth_token.get_secret_value().encode()
        signed_fields = "".join(name + value for name, value in sorted(set(fields)))
        for base_url in self._list_signed_base_urls():
            digest = hmac.digest(key, f"{base_url}{path_and_query}{signed_fields}".encode(), "sha1")
            if hmac.compare_digest(base64.b64encode(digest), signature.encode()):
                return True
        return False

    def _list_signed_base_urls(self) -> list[str]:
        """The gateway signs the public URL, either with or without its port."""
        url = urlsplit(self._public_url)
        host = url.netloc.removesuffix(f":{url.port}")
        return [
            url._replace(netloc=netloc).geturl() for netloc in (host, f"{host}:{url.port or 443}")
        ]

    def _create_message(self, phone_number: str, body: str) -> str:
        form = {
            "To": phone_number,
            "From": self._settings.phone_number,
            "Body": body,
            "StatusCallback": f"{self._public_url}{STATUS_WEBHOOK_PATH}",
        }
        if self._settings.messaging_service_sid:
            form["MessagingServiceSid"] = self._settings.messaging_service_sid
        response, document = send_request(self._client, "POST", "/Messages.json", data=form)
        if response.is_success:
            return str(document["sid"])
        if response.status_code in (httpx.codes.BAD_REQUEST, httpx.codes.UNPROCESSABLE_ENTITY):
            raise classify_error_code(str(document.get("code")))
        raise TransientChannelError(
            f"status_code={response.status_code} error_code={document.get('code')}",
            retry_after_seconds=parse_retry_after(response.headers.get("Retry-After")),
        )
