"""What the adapters share for calling a provider."""

from typing import Any

import httpx

from whenabouts.providers.channels.protocol import TransientChannelError

REQUEST_TIMEOUT_SECONDS = 10


def send_request(
    client: httpx.Client, method: str, path: str, **options: Any
) -> tuple[httpx.Response, Any]:
    """Return the response and its JSON. Raise if there is none, as during an outage."""
    try:
        response = client.request(method, path, **options)
    except httpx.HTTPError as error:
        raise TransientChannelError(f"error_type={type(error).__name__}") from None
    try:
        return response, response.json()
    except ValueError:
        raise TransientChannelError(
            f"status_code={response.status_code} has no JSON body",
            retry_after_seconds=parse_retry_after(response.headers.get("Retry-After")),
        ) from None


def parse_retry_after(header: str | None) -> int | None:
    return int(header) if header and header.isdecimal() else None


def split_text(text: str, max_length: int) -> list[str]:
    """Split `text` into parts of at most `max_length`, at line breaks or else at spaces."""
    parts = []
    while len(text) > max_length:
        index = text.rfind("\n", 1, max_length)
        if index == -1:
            index = text.rfind(" ", 1, max_length)
        if index == -1:
            index = max_length
        parts.append(text[:index])
        text = text[index:].lstrip()
    return [*parts, text]
