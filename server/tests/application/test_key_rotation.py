import json
import subprocess
import sys
from dataclasses import replace

import pytest
from cryptography.fernet import Fernet
from pydantic import SecretStr
from sqlalchemy import LargeBinary, select

from dev.settings import SERVER_DIRECTORY
from tests.support.production import build_environment
from whenabouts.application.key_rotation import (
    RotationOutcome,
    list_encrypted_columns,
    rotate_column,
)
from whenabouts.calendars.models import CalendarConnection
from whenabouts.calendars.sync import sync_calendar
from whenabouts.core.database import Base
from whenabouts.core.encryption import Cipher
from whenabouts.providers.channels.slack.installations import InstallationStore

NEW_KEY = SecretStr(Fernet.generate_key().decode())
OLD_KEY = SecretStr(Fernet.generate_key().decode())
REFRESH_TOKEN_COLUMN = CalendarConnection.__table__.c.encrypted_refresh_token


@pytest.fixture
def settings(settings):
    """The production entry refuses the development key."""
    return settings.model_copy(update={"encryption_keys": [OLD_KEY]})


@pytest.fixture
def calendar(runtime, clock, create_user, connect_calendar):
    """Also puts a value into every other encrypted column."""
    user = create_user()
    user.client.post("/calendars/oauth/google/start", json={"returnUrl": "whenabouts://oauth"})
    InstallationStore(runtime.session_factory, runtime.cipher, clock).save_bot_token("T1", "xoxb-1")
    return connect_calendar(user)


def replace_keys(runtime, *keys):
    settings = runtime.settings.model_copy(update={"encryption_keys": list(keys)})
    return replace(runtime, cipher=Cipher(settings))


def decrypt_column(runtime, column):
    with runtime.session_factory() as session:
        return [runtime.cipher.decrypt(value) for value in session.scalars(select(column))]


def run_rotation_command(settings, *keys):
    """Return the exit status."""
    variables = {"ENCRYPTION_KEYS": json.dumps([key.get_secret_value() for key in keys])}
    return subprocess.run(
        [sys.executable, "-m", "whenabouts.rotate_keys"],
        env=build_environment(settings) | variables,
        cwd=SERVER_DIRECTORY,
        check=False,
    ).returncode


def test_every_binary_column_is_rotated():
    binary_columns = [
        column
        for table in Base.metadata.sorted_tables
        for column in table.columns
        if isinstance(column.type, LargeBinary)
    ]

    assert list(map(str, list_encrypted_columns())) == list(map(str, binary_columns))


def test_new_key_alone_decrypts_every_column_after_the_command(runtime, settings, calendar):
    columns = list_encrypted_columns()
    expected_values = [decrypt_column(runtime, column) for column in columns]
    assert all(expected_values)

    assert run_rotation_command(settings, NEW_KEY, OLD_KEY) == 0

    rotated_runtime = replace_keys(runtime, NEW_KEY)
    assert [decrypt_column(rotated_runtime, column) for column in columns] == expected_values


def test_command_fails_if_no_key_decrypts_a_value(settings, calendar):
    assert run_rotation_command(settings, NEW_KEY) == 1


def test_value_that_no_key_decrypts_is_reported_and_kept(runtime, calendar):
    outcomes = rotate_column(replace_keys(runtime, NEW_KEY), REFRESH_TOKEN_COLUMN)

    assert outcomes == {RotationOutcome.UNREADABLE: 1}
    assert decrypt_column(runtime, REFRESH_TOKEN_COLUMN) == calendar.refresh_tokens


def test_token_that_is_refreshed_during_a_rotation_is_stored(
    runtime, clock, calendar, calendar_provider, monkeypatch
):
    refresh_tokens = calendar_provider.refresh_tokens

    def rotate_and_refresh(refresh_token):
        rotate_column(runtime, REFRESH_TOKEN_COLUMN)
        return refresh_tokens(refresh_token)

    monkeypatch.setattr(calendar_provider, "refresh_tokens", rotate_and_refresh)
    clock.advance(hours=2)

    sync_calendar(runtime, calendar.connection_id)

    assert decrypt_column(runtime, REFRESH_TOKEN_COLUMN) == [calendar.refresh_tokens[1]]
