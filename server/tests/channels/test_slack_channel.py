import pytest
from starlette.responses import HTMLResponse

from dev.settings import SERVER_DIRECTORY
from tests.support.slack_workspace import BOT_TOKEN, build_slack_error
from whenabouts.providers.channels.protocol import (
    ChannelPerson,
    ChannelType,
    PermanentChannelError,
    TransientChannelError,
)
from whenabouts.providers.channels.slack.authorizer import BOT_SCOPES
from whenabouts.providers.channels.slack.models import SlackInstallation

MAYA = "T01:U0MAYA"


@pytest.fixture
def channel(installed_slack, channels):
    return channels[ChannelType.SLACK]


def find_handles(channel, name):
    return [person.handle for person in channel.find_people(MAYA, name)]


def test_authorization_returns_the_member(slack, authorize_channel):
    person = authorize_channel(ChannelType.SLACK)

    assert person == ChannelPerson(MAYA, "Maya Chen", "America/New_York")


def test_authorization_stores_the_bot_token_encrypted(installed_slack, runtime):
    with runtime.session_factory() as session:
        ciphertext = session.get(SlackInstallation, "T01").encrypted_bot_token

    assert BOT_TOKEN.encode() not in ciphertext
    assert runtime.cipher.decrypt(ciphertext) == BOT_TOKEN


def test_second_member_of_a_workspace_can_authorize(installed_slack, authorize_channel):
    sam = installed_slack.add_member("U0SAM", "Sam Rivera")
    installed_slack.signed_in_user_id = "U0SAM"

    assert authorize_channel(ChannelType.SLACK).handle == sam


def test_unknown_code_is_refused(slack, authorize_channel):
    with pytest.raises(PermanentChannelError, match="invalid_code"):
        authorize_channel(ChannelType.SLACK, code="unknown")


def test_manifest_lists_the_scopes_that_authorization_requests():
    manifest = (SERVER_DIRECTORY / "slack-app-manifest.yaml").read_text()

    assert "".join(f"      - {scope}\n" for scope in BOT_SCOPES) + "settings:" in manifest


def test_send_keeps_markup_as_text(channel, slack):
    channel.send(MAYA, "<!channel> *Q&A* with <@U0SAM>")

    [message] = slack.messages
    assert message["text"] == "&lt;!channel&gt; *Q&amp;A* with &lt;@U0SAM&gt;"
    assert message["mrkdwn"] == "0"


def test_send_to_an_unknown_member_fails_permanently(channel):
    with pytest.raises(PermanentChannelError, match="channel_not_found"):
        channel.send("T01:U0GONE", "Hello")


def test_send_to_a_workspace_without_the_app_fails_permanently(channel):
    with pytest.raises(PermanentChannelError):
        channel.send("T02:U0MAYA", "Hello")


def test_rate_limit_is_transient_and_carries_the_delay(channel, slack):
    slack.queued_responses.append(build_slack_error("ratelimited", 429, {"Retry-After": "30"}))

    with pytest.raises(TransientChannelError) as raised:
        channel.send(MAYA, "Hello")

    assert raised.value.retry_after_seconds == 30


@pytest.mark.parametrize(
    "response",
    [
        build_slack_error("internal_error"),
        HTMLResponse("Unavailable", 503),
        HTMLResponse("<h1>Maintenance</h1>", 200),
    ],
    ids=["ok false", "outage", "not JSON"],
)
def test_failure_of_slack_itself_is_transient(channel, slack, response):
    slack.queued_responses.append(response)

    with pytest.raises(TransientChannelError):
        channel.send(MAYA, "Hello")


def test_find_people_returns_duplicate_names_from_every_page(channel, slack):
    first_sam = slack.add_member("U01", "Sam Rivera")
    slack.add_member("U02", "Samantha Cole")
    slack.add_member("U03", "Lee Park")
    second_sam = slack.add_member("U04", "Samuel Okafor", display_name="sam")

    assert find_handles(channel, "@Sam") == [first_sam, second_sam]


def test_find_people_leaves_out_bots_and_deactivated_members(channel, slack):
    slack.add_member("U01", "Sam", is_bot=True)
    slack.add_member("U02", "Sam", deleted=True)

    assert find_handles(channel, "sam") == []


def test_find_people_resolves_a_mention_without_listing_members(channel, slack):
    priya = slack.add_member("U0PRIYA", "Priya Shah", tz="Europe/London")

    people = channel.find_people(MAYA, "U0PRIYA")

    assert people == [ChannelPerson(priya, "Priya Shah", "Europe/London")]
    assert slack.called_methods == ["users.info"]


def test_find_people_leaves_out_members_of_other_workspaces(channel, slack):
    slack.add_member("U0OTHER", "Sam Rivera", team_id="T02")

    assert find_handles(channel, "U0OTHER") == []


def test_find_people_lists_members_once_for_several_names(channel, slack):
    channel.find_people(MAYA, "Sam")
    channel.find_people(MAYA, "Lee")

    assert slack.called_methods == ["users.list"]


def test_find_people_continues_at_the_page_that_was_rate_limited(channel, slack):
    slack.add_member("U01", "Lee Park")
    sam = slack.add_member("U02", "Sam Rivera")
    slack.queued_responses += [None, build_slack_error("ratelimited", 429)]
    with pytest.raises(TransientChannelError):
        channel.find_people(MAYA, "Sam")
    slack.called_methods.clear()

    assert find_handles(channel, "Sam") == [sam]
    assert slack.called_methods == ["users.list"]
