"""Reads the production settings from the environment, and refuses unsafe ones."""

import base64
import os
import re
from typing import TypeVar
from urllib.parse import urlsplit

from cryptography.fernet import Fernet
from pydantic import SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings

from whenabouts.core.settings import Settings

MIN_DISTINCT_SECRET_CHARACTERS = 10
PLACEHOLDER_PATTERN = re.compile(
    r"change.?(me|this)|replace.?me|placeholder|example|development|^your[-_ ]|^<.*>$|^x+$",
    re.IGNORECASE,
)

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


class ConfigurationError(Exception):
    """Its message names the variables and never their values."""


class ProductionSettings(Settings):
    forwarded_allow_ips: str | None = None
    """The proxies that may set X-Forwarded-For. uvicorn reads the same variable."""

    @field_validator("forwarded_allow_ips")
    @classmethod
    def validate_forwarded_allow_ips(cls, addresses: str | None) -> str | None:
        if addresses and "*" in addresses:
            raise ValueError("must list the proxies, since * lets a client choose its own address")
        return addresses

    @field_validator("public_url")
    @classmethod
    def validate_public_url(cls, public_url: str) -> str:
        url = urlsplit(public_url)
        if url.scheme != "https" or not url.hostname or url.query or url.fragment:
            raise ValueError("must be an https URL without a query")
        return public_url.rstrip("/")

    @field_validator("secret_key")
    @classmethod
    def validate_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        if len(set(secret_key.get_secret_value())) < MIN_DISTINCT_SECRET_CHARACTERS:
            raise ValueError("must be random")
        return secret_key

    @field_validator("encryption_keys")
    @classmethod
    def validate_encryption_keys(cls, keys: list[SecretStr]) -> list[SecretStr]:
        for key in keys:
            Fernet(key.get_secret_value())
            # 32 random bytes are all ASCII once in 2**32 keys; an encoded phrase always is.
            if base64.urlsafe_b64decode(key.get_secret_value()).isascii():
                raise ValueError("must be random")
        return keys


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Raise `ConfigurationError` if a variable is missing, invalid or a placeholder."""
    try:
        settings = settings_class(_env_ignore_empty=True)
    except ValidationError as error:
        problems = [
            f"{_build_variable_name(settings_class, str(problem['loc'][0]))}: {problem['msg']}"
            if problem["loc"]
            else problem["msg"]
            for problem in error.errors()
        ]
        raise ConfigurationError("; ".join(problems)) from None
    for field_name, value in settings:
        if isinstance(value, SecretStr) and PLACEHOLDER_PATTERN.search(value.get_secret_value()):
            variable_name = _build_variable_name(settings_class, field_name)
            raise ConfigurationError(f"{variable_name}: must not be a placeholder")
    return settings


def load_provider_settings(settings_class: type[SettingsT]) -> SettingsT | None:
    """Return None if none of the provider's credentials is set. Setting only some is an error."""
    is_configured = any(
        os.environ.get(_build_variable_name(settings_class, field_name))
        for field_name, field in settings_class.model_fields.items()
        if field.is_required() or field.default is None
    )
    return load_settings(settings_class) if is_configured else None


def _build_variable_name(settings_class: type[BaseSettings], field_name: str) -> str:
    return f"{settings_class.model_config.get('env_prefix', '')}{field_name}".upper()
