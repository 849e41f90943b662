"""Authorized calls to a provider's JSON API, with retries."""

import time
from collections.abc import Callable, Mapping
from typing import TypeVar

import httpx
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from whenabouts.providers.calendars.oauth import CalendarProviderSettings
from whenabouts.providers.calendars.protocol import (
    AccessTokenRefusedError,
    GrantRefusedError,
    ProviderUnavailableError,
)

MAX_RETRY_COUNT = 2
MAX_RETRY_DELAY_SECONDS = 5


class ProviderModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


Model = TypeVar("Model", bound=ProviderModel)
ResponsePredicate = Callable[[httpx.Response], bool]


def is_transient_failure(response: httpx.Response) -> bool:
    return response.is_server_error or response.status_code == httpx.codes.TOO_MANY_REQUESTS


class ApiClient:
    def __init__(
        self,
        settings: CalendarProviderSettings,
        *,
        is_retryable: ResponsePredicate,
        is_grant_refused: ResponsePredicate,
    ) -> None:
        self._client = httpx.Client(base_url=settings.api_url, timeout=settings.timeout_seconds)
        self._retry_delay_seconds = settings.retry_delay_seconds
        self._is_retryable = is_retryable
        self._is_grant_refused = is_grant_refused

    def fetch(
        self,
        model: type[Model],
        url: str,
        access_token: str,
        *,
        parameters: Mapping[str, str | int] | None = None,
        body: object = None,
    ) -> Model:
        """GET `url`, or POST `body` to it, and parse the response as `model`."""
        request = self._client.build_request(
            "GET" if body is None else "POST",
            url,
            params=parameters,
            json=body,
            headers={"Authorization": f"Bearer {access_token}"},
        )
        response = self._send_with_retries(request)
        if response.status_code == httpx.codes.UNAUTHORIZED:
            raise AccessTokenRefusedError(f"status_code={response.status_code}")
        if self._is_grant_refused(response):
            raise GrantRefusedError(f"status_code={response.status_code}")
        if not response.is_success:
            raise ProviderUnavailableError(f"status_code={response.status_code}")
        try:
            return model.model_validate_json(response.content)
        except ValidationError:
            raise ProviderUnavailableError(f"the response is not a {model.__name__}") from None

    def post_form(self, url: str, fields: Mapping[str, str]) -> None:
        response = self._send(self._client.build_request("POST", url, data=fields))
        if not response.is_success:
            raise ProviderUnavailableError(f"status_code={response.status_code}")

    def _send_with_retries(self, request: httpx.Request) -> httpx.Response:
        for retry_index in range(MAX_RETRY_COUNT):
            response = self._send(request)
            delay_seconds = self._get_retry_delay(response, retry_index)
            if not self._is_retryable(response) or delay_seconds > MAX_RETRY_DELAY_SECONDS:
                return response
            time.sleep(delay_seconds)
        return self._send(request)

    def _get_retry_delay(self, response: httpx.Response, retry_index: int) -> float:
        retry_after = response.headers.get("Retry-After", "")
        if retry_after.isdecimal():
            return float(retry_after)
        return self._retry_delay_seconds * 2.0**retry_index

    def _send(self, request: httpx.Request) -> httpx.Response:
        try:
            return self._client.send(request)
        except httpx.HTTPError as error:
            # The error's text can hold the URL, and with it a calendar id.
            raise ProviderUnavailableError(f"error_type={type(error).__name__}") from None
