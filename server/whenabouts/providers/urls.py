"""The type of every provider address in the settings."""

from typing import Annotated
from urllib.parse import urlsplit

from pydantic import AfterValidator

LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "::1")


def _validate_provider_url(url: str) -> str:
    parts = urlsplit(url)
    is_loopback = parts.scheme == "http" and parts.hostname in LOOPBACK_HOSTS
    if not (parts.scheme == "https" and parts.hostname) and not is_loopback:
        raise ValueError("must be an https URL, or an http URL on loopback")
    return url.rstrip("/")


ProviderUrl = Annotated[str, AfterValidator(_validate_provider_url)]
