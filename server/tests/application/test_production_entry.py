import os
import subprocess
import sys
import tomllib
from importlib.metadata import packages_distributions

import grimp
import pytest
from packaging.utils import canonicalize_name

from dev.settings import SERVER_DIRECTORY, DevelopmentSettings
from tests.support.calendar_apis.google import FakeGoogleApi
from tests.support.calendar_apis.microsoft import FakeMicrosoftApi
from tests.support.discord_service import FakeDiscordService
from tests.support.slack_workspace import FakeSlackWorkspace
from tests.support.sms_gateway import FakeSmsGateway
from whenabouts.application.production_providers import create_production_providers
from whenabouts.application.production_settings import (
    ConfigurationError,
    ProductionSettings,
    load_settings,
)
from whenabouts.providers.calendars.google import GoogleCalendarSettings
from whenabouts.providers.calendars.oauth import CalendarProviderSettings
from whenabouts.providers.calendars.outlook import OutlookCalendarSettings
from whenabouts.providers.channels.discord.api import DiscordSettings
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.providers.channels.slack.api import SlackSettings
from whenabouts.providers.channels.sms.channel import SmsSettings
from whenabouts.providers.mail import SmtpSettings

PROVIDER_SETTINGS_CLASSES = [
    SmsSettings,
    SlackSettings,
    DiscordSettings,
    SmtpSettings,
    GoogleCalendarSettings,
    OutlookCalendarSettings,
]
PROVIDER_FAKES = [
    FakeSmsGateway,
    FakeSlackWorkspace,
    FakeDiscordService,
    FakeGoogleApi(),
    FakeMicrosoftApi(),
]
DEVELOPMENT = DevelopmentSettings()
VALID_ENVIRONMENT = {
    "DATABASE_URL": DEVELOPMENT.database_url,
    "REDIS_URL": DEVELOPMENT.redis_url,
    "PUBLIC_URL": "https://whenabouts.example/",
    "SECRET_KEY": "Zq3vK8mB1xT6cW9hN4rD7fJ2sL5gY0pA",
    "ENCRYPTION_KEYS": '["q8Xv2_mB1xT6cW9hN4rD7fJ2sL5gY0pAZq3vK8mB1xQ="]',
}


@pytest.fixture
def create_providers(monkeypatch):
    def create(**variables):
        monkeypatch.setattr(os, "environ", VALID_ENVIRONMENT | variables)
        return create_production_providers(load_settings(ProductionSettings))

    return create


def test_provider_without_credentials_is_absent(create_providers):
    providers = create_providers(SLACK_CLIENT_ID="", SMS_COUNTRY_CODES='["GB"]')

    assert (providers.channels, providers.calendars, providers.mailer) == ({}, {}, None)


def test_provider_with_credentials_is_present(create_providers):
    providers = create_providers(**FakeSmsGateway.build_environment("https://sms.example"))

    assert list(providers.channels) == [ChannelType.SMS]
    assert providers.service_phone_number == "+12125550100"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "a" * 40),
        ("SECRET_KEY", "changeme-0123456789-0123456789-0123456789"),
        ("SECRET_KEY", DEVELOPMENT.secret_key.get_secret_value()),
        ("ENCRYPTION_KEYS", ""),
        ("ENCRYPTION_KEYS", '["too-short"]'),
        ("ENCRYPTION_KEYS", f'["{DEVELOPMENT.encryption_keys[0].get_secret_value()}"]'),
        ("PUBLIC_URL", "http://whenabouts.example"),
        ("FORWARDED_ALLOW_IPS", "*"),
    ],
)
def test_unsafe_setting_is_refused_by_name(create_providers, name, value):
    with pytest.raises(ConfigurationError, match=name):
        create_providers(**{name: value})


@pytest.mark.parametrize(
    ("variables", "missing_name"),
    [
        ({"SMS_ACCOUNT_SID": "AC01", "SMS_AUTH_TOKEN": "a1"}, "SMS_GATEWAY_URL"),
        ({"SLACK_CLIENT_ID": "1.2", "SLACK_CLIENT_SECRET": "a1"}, "SLACK_SIGNING_SECRET"),
        ({"DISCORD_BOT_TOKEN": "a1"}, "DISCORD_CLIENT_ID"),
        ({"GOOGLE_CLIENT_SECRET": "a1"}, "GOOGLE_CLIENT_ID"),
        ({"MICROSOFT_CLIENT_ID": "a1"}, "MICROSOFT_CLIENT_SECRET"),
        ({"SMTP_PASSWORD": "a1"}, "SMTP_HOST"),
        ({"SMTP_HOST": "h", "SMTP_SENDER": "a@b.example", "SMTP_USERNAME": "u"}, "SMTP_PASSWORD"),
    ],
)
def test_partly_set_credentials_are_refused(create_providers, variables, missing_name):
    with pytest.raises(ConfigurationError, match=missing_name):
        create_providers(**variables)


def test_placeholder_provider_secret_is_refused(create_providers):
    with pytest.raises(ConfigurationError, match="GOOGLE_CLIENT_SECRET"):
        create_providers(GOOGLE_CLIENT_ID="a1", GOOGLE_CLIENT_SECRET="<client secret>")


@pytest.mark.parametrize(
    ("fake", "name"),
    [
        (fake, name)
        for fake in PROVIDER_FAKES
        for name in fake.build_environment("")
        if name.endswith("_URL")
    ],
)
def test_provider_url_without_tls_is_refused(create_providers, fake, name):
    variables = fake.build_environment("https://provider.example")

    with pytest.raises(ConfigurationError, match=name):
        create_providers(**variables | {name: "http://provider.example"})


def test_production_code_imports_only_packages_of_the_main_group():
    lock = tomllib.loads((SERVER_DIRECTORY / "poetry.lock").read_text())
    main_packages = {item["name"] for item in lock["package"] if "main" in item["groups"]}
    graph = grimp.build_graph("whenabouts", include_external_packages=True, cache_dir=None)
    imported_modules = {name.partition(".")[0] for name in graph.modules} - {"whenabouts"}
    distributions = packages_distributions()

    imported_packages = {
        canonicalize_name(distributions[name][0])
        for name in imported_modules - sys.stdlib_module_names
    }

    assert imported_packages - main_packages == set()


def test_entry_loads_no_development_module():
    script = "import sys, whenabouts.discord_main; print(*sys.modules)"

    result = subprocess.run(
        [sys.executable, "-c", script],
        env=VALID_ENVIRONMENT,
        cwd=SERVER_DIRECTORY,
        capture_output=True,
        text=True,
        check=True,
    )

    assert "whenabouts.main" in result.stdout.split()
    assert "dev" not in result.stdout.split()


@pytest.mark.parametrize("settings_class", [ProductionSettings, *PROVIDER_SETTINGS_CLASSES])
def test_every_setting_is_documented(settings_class):
    pages = (SERVER_DIRECTORY.parent / "docs").glob("*.md")
    text = "".join(page.read_text(encoding="utf-8") for page in pages)
    prefix = settings_class.model_config["env_prefix"]
    # docs/calendars.md writes `*_` for the prefix of either provider.
    if issubclass(settings_class, CalendarProviderSettings):
        text = text.replace("`*_", f"`{prefix}")

    names = [f"{prefix}{name}".upper() for name in settings_class.model_fields]

    assert [name for name in names if f"`{name}`" not in text] == []
