"""Development settings: localhost defaults and secrets that protect nothing."""

from pathlib import Path

from pydantic import SecretStr

from whenabouts.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent


class DevelopmentSettings(Settings):
    database_url: str = "postgresql://postgres@127.0.0.1:5432/whenabouts_dev"
    redis_url: str = "redis://127.0.0.1:6379/0"
    redis_key_prefix: str = "whenabouts-dev"
    public_url: str = "http://localhost:8000"
    app_return_urls: list[str] = ["whenabouts://oauth", "http://localhost:8081/oauth"]
    upload_directory: Path = SERVER_DIRECTORY / "var" / "uploads"
    secret_key: SecretStr = SecretStr("development-only-secret-key-000000")
    encryption_keys: list[SecretStr] = [SecretStr("ZGV2ZWxvcG1lbnQtb25seS1lbmNyeXB0aW9uLWtleSE=")]
    sms_country_codes: list[str] = ["US", "CA", "GB"]

    preview_url: str = "http://localhost:8081"
    clock_offset_seconds: float = 0
    """Added to the system time, so that end-to-end tests run on a fixed date."""
