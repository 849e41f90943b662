"""Development settings: localhost defaults and secrets that protect nothing."""

from pathlib import Path
from socket import AF_INET

import psutil
from pydantic import Field, SecretStr

from whenabouts.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
EXPO_PORT = 8081
PREVIEW_URL = f"http://localhost:{EXPO_PORT}"


def _list_return_urls() -> list[str]:
    """Expo Go names its return URL after the address at which the phone reaches this machine."""
    expo_go_urls = [
        f"exp://{address.address}:{EXPO_PORT}/--/oauth"
        for addresses in psutil.net_if_addrs().values()
        for address in addresses
        if address.family == AF_INET
    ]
    return ["whenabouts://oauth", f"{PREVIEW_URL}/oauth", *expo_go_urls]


class DevelopmentSettings(Settings):
    database_url: str = "postgresql://postgres@127.0.0.1:5432/whenabouts_dev"
    redis_url: str = "redis://127.0.0.1:6379/0"
    redis_key_prefix: str = "whenabouts-dev"
    public_url: str = "http://localhost:8000"
    app_return_urls: list[str] = Field(default_factory=_list_return_urls)
    upload_directory: Path = SERVER_DIRECTORY / "var" / "uploads"
    secret_key: SecretStr = SecretStr("development-only-secret-key-000000")
    encryption_keys: list[SecretStr] = [SecretStr("ZGV2ZWxvcG1lbnQtb25seS1lbmNyeXB0aW9uLWtleSE=")]
    sms_country_codes: list[str] = ["US", "CA", "GB"]

    preview_url: str = PREVIEW_URL
    clock_offset_seconds: float = 0
    """Added to the system time, so that end-to-end tests run on a fixed date."""
