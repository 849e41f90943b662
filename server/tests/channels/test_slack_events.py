import time

import pytest
from sqlalchemy import select

from whenabouts.accounts.models import ChannelLink
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.providers.channels.slack.models import SlackInstallation

MAYA = "T01:U0MAYA"
UNINSTALLED = {"type": "app_uninstalled"}
BOT_TOKEN_REVOKED = {"type": "tokens_revoked", "tokens": {"bot": ["U0BOT"]}}


def is_installed(runtime):
    with runtime.session_factory() as session:
        return session.get(SlackInstallation, "T01") is not None


def test_url_verification_returns_the_challenge(slack):
    response = slack.post_envelope({"type": "url_verification", "challenge": "abc"})

    assert response.json() == {"challenge": "abc"}


@pytest.mark.parametrize(
    ("markup", "expected_text"),
    [
        ("lunch with <@U02> and <@U03|lee>", "lunch with @U02 and @U03"),
        ("with <tel:+12025550101|202-555-0101>", "with 202-555-0101"),
        ("with <tel:+12025550101>", "with +12025550101"),
        ("<http://a.example|a.example> <https://b.example>", "a.example https://b.example"),
        ("<mailto:sam@a.example|sam@a.example>", "sam@a.example"),
        ("Q&amp;A &lt;@U02&gt; &amp;lt;", "Q&A <@U02> &lt;"),
    ],
)
def test_direct_message_is_stored_as_typed(slack, list_inbound_messages, markup, expected_text):
    slack.deliver_text("U0MAYA", markup)

    assert list_inbound_messages() == [(MAYA, expected_text)]


def test_retried_event_is_stored_once(slack, list_inbound_messages):
    event = slack.build_message_event("U0MAYA", "1 2")

    slack.deliver_event(event)
    response = slack.deliver_event(event, headers={"X-Slack-Retry-Num": "1"})

    assert response.status_code == 200
    assert list_inbound_messages() == [(MAYA, "1 2")]


@pytest.mark.parametrize(
    "fields",
    [
        {"bot_id": "B01"},
        {"subtype": "message_changed"},
        {"subtype": "message_deleted"},
        {"channel_type": "channel"},
    ],
    ids=str,
)
def test_event_that_is_not_a_typed_direct_message_is_ignored(slack, list_inbound_messages, fields):
    response = slack.deliver_text("U0MAYA", "1 2", **fields)

    assert response.status_code == 200
    assert list_inbound_messages() == []


@pytest.mark.parametrize(
    "options",
    [{"age_seconds": 310}, {"secret": "another-secret"}, {"headers": {"X-Slack-Signature": ""}}],
    ids=["stale", "wrong", "missing"],
)
def test_bad_signature_is_refused_and_stores_nothing(slack, list_inbound_messages, options):
    envelope = {"team_id": "T01", "event": slack.build_message_event("U0MAYA", "1")}

    response = slack.post_envelope(envelope, **options)

    assert response.status_code == 403
    assert list_inbound_messages() == []


@pytest.mark.parametrize(
    "events", [[UNINSTALLED, BOT_TOKEN_REVOKED], [BOT_TOKEN_REVOKED, UNINSTALLED]]
)
def test_uninstalling_deletes_the_token_in_either_event_order(installed_slack, runtime, events):
    responses = [installed_slack.deliver_event(event) for event in events]

    assert [response.status_code for response in responses] == [200, 200]
    assert not is_installed(runtime)


def test_uninstalling_disconnects_only_that_workspace(installed_slack, runtime, create_user, clock):
    with runtime.session_factory.begin() as session:
        session.add_all(
            ChannelLink(
                user_id=create_user().id,
                type=ChannelType.SLACK,
                external_handle=handle,
                label="",
                connected_at=clock.now,
            )
            for handle in (MAYA, "T012:U0LEE")
        )

    installed_slack.deliver_event(UNINSTALLED)

    query = select(ChannelLink.external_handle).where(ChannelLink.type == ChannelType.SLACK)
    with runtime.session_factory() as session:
        assert session.scalars(query).all() == ["T012:U0LEE"]


def test_uninstall_event_from_before_a_reinstall_is_ignored(installed_slack, runtime):
    installed_slack.deliver_event(UNINSTALLED, event_time=time.time() - 60)

    assert is_installed(runtime)


def test_revoked_user_token_keeps_the_installation(installed_slack, runtime):
    installed_slack.deliver_event({"type": "tokens_revoked", "tokens": {"oauth": ["U0MAYA"]}})

    assert is_installed(runtime)
