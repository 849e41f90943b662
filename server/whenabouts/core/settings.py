"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    redis_url: str
    redis_key_prefix: str = "whenabouts"
    public_url: str
    """The API's address as guests and providers reach it, without a trailing slash."""
    app_return_urls: list[str] = ["whenabouts://oauth"]
    """The addresses that an OAuth callback may redirect to."""
    upload_directory: Path = Path("var/uploads")
    app_store_url: str | None = None
    play_store_url: str | None = None
    """The app's store pages. The sign-up page at /get links to those that are set."""

    secret_key: SecretStr = Field(min_length=32)
    """Signs tokens, and keys the hashes of codes and handles."""
    encryption_keys: list[SecretStr] = Field(min_length=1)
    """Fernet keys for provider tokens. The first encrypts; all decrypt."""

    max_concurrent_transactions: int = 16
    search_timeout_seconds: float = 10
    calendar_refresh_timeout_seconds: float = 3
    """How long a search or a choice waits for calendars before it uses the stored blocks."""
    socket_handshake_timeout_seconds: float = 5
    socket_check_interval_seconds: float = 10
    """How often an API process pings Redis and closes the idle sockets of ended sessions."""

    codes_per_destination_limit: str = "5/hour"
    codes_per_ip_address_limit: str = "30/hour"
    invitations_per_organizer_limit: str = "200/day"
    searches_per_pair_limit: str = "20/day"
    inbound_messages_per_sender_limit: str = "30/minute"
    calendar_syncs_per_connection_limit: str = "10/minute"
    max_inbound_message_length: int = 1600
    max_body_bytes: int = 64 * 1024
    max_photo_bytes: int = 15 * 1024 * 1024
    max_photo_pixels: int = 50_000_000
    max_windows_per_profile: int = 70
    sms_country_codes: list[str] = ["US", "CA"]
    """ISO 3166 codes of the countries that SMS may be sent to."""
