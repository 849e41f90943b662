"""One request through the API, the real adapters and the providers' fakes."""

from urllib.parse import parse_qsl, urlsplit
from uuid import uuid4

import httpx
import pytest

SAM = "+16465550142"
PRIYA = "U0PRIYA"


def connect_channel(user, channel):
    """Consent at the provider, and complete the link as the app does."""
    start = user.client.post(
        f"/channels/{channel}/authorization", json={"returnUrl": "whenabouts://oauth"}
    )
    callback_url = httpx.get(start.json()["authorizationUrl"]).headers["Location"]
    completion = dict(parse_qsl(urlsplit(callback_url).query))
    user.client.post(f"/channels/{channel}/link", json=completion).raise_for_status()


@pytest.fixture
def maya(create_user, sms_gateway, slack, discord):
    """An organizer who has connected all three channels."""
    user = create_user("Maya")
    discord.signed_in_user_id = discord.add_user("maya")
    connect_channel(user, "slack")
    connect_channel(user, "discord")
    return user


@pytest.fixture
def lee(discord):
    return discord.add_user("lee", global_name="Lee")


@pytest.fixture
def request_path(maya, slack, lee, run_tasks):
    """An open request with Sam on SMS, Priya on Slack and Lee on Discord."""
    slack.add_member(PRIYA, "Priya Shah", tz="America/Los_Angeles")
    body = {
        "id": str(uuid4()),
        "title": "Q&A <!channel> dinner",
        "durationMin": 120,
        "rangeStart": "2027-02-22",
        "rangeEnd": "2027-02-26",
        "participants": [
            {"name": "Sam", "channel": "sms", "handle": SAM},
            {"channel": "slack", "handle": "@priya"},
            {"channel": "discord", "handle": "@lee"},
        ],
    }
    maya.client.post("/requests", json=body).raise_for_status()
    run_tasks()
    return f"/requests/{body['id']}"


def test_guests_on_three_channels_go_from_invitation_to_outcome(
    maya, lee, request_path, sms_gateway, slack, discord, discord_listener, run_tasks
):
    sms_gateway.deliver_text(SAM, "1 2")
    slack.deliver_text(PRIYA, "2 and 3")
    discord.deliver_text(lee, "2")
    discord_listener.wait_for_messages()
    run_tasks()
    best_slot = maya.client.get(request_path).json()["slots"][0]
    assert (best_slot["optionNumber"], best_slot["confirmedCount"]) == (2, 3)

    sms_gateway.deliver_text(maya.phone, "PICK 2")
    run_tasks()

    assert maya.client.get(request_path).json()["status"] == "scheduled"
    assert "is on for Tue Feb 23 6:00pm" in sms_gateway.list_texts(SAM)[-1]
    assert "is on for Tue Feb 23 3:00pm" in slack.list_texts(PRIYA)[-1]
    assert "is on for Tue Feb 23 6:00pm" in discord.list_texts(lee)[-1]


def test_invitation_with_five_dated_options_fits_three_segments(request_path, sms_gateway):
    [invitation] = [message for message in sms_gateway.messages if message.form["To"] == SAM]

    assert "5) Fri Feb 26" in invitation.form["Body"]
    assert invitation.segment_count <= 3


def test_title_with_markup_stays_text_on_every_channel(
    request_path, sms_gateway, slack, discord, lee
):
    assert "Q&A <!channel> dinner" in sms_gateway.list_texts(SAM)[0]
    assert "Q&amp;A &lt;!channel&gt; dinner" in slack.list_texts(PRIYA)[0]
    assert r"Q&A \<!channel\> dinner" in discord.list_texts(lee)[0]


def test_organizer_sees_a_landline_that_the_gateway_reports(maya, request_path, sms_gateway):
    sms_gateway.report_status(sms_gateway.messages[0], "undelivered", 30006)

    participants = maya.client.get(request_path).json()["participants"]

    failures = {person["name"]: person["deliveryFailure"] for person in participants}
    assert failures == {"Maya": None, "Sam": "unreachable", "Priya Shah": None, "Lee": None}


def test_organizer_starts_a_request_on_slack_with_a_mention(maya, slack, run_tasks):
    slack.add_member("U02ABCDEF12", "Priya Shah")

    slack.deliver_text("U0MAYA", "dinner with <@U02ABCDEF12> next week 2h")
    run_tasks()

    assert "Maya invited you to “Dinner”" in slack.list_texts("U02ABCDEF12")[0]


def test_organizer_starts_a_request_on_discord_with_a_mention(
    maya, lee, discord, discord_listener, run_tasks
):
    discord.deliver_text(discord.signed_in_user_id, f"dinner with <@{lee}> next week 2h")
    discord_listener.wait_for_messages()
    run_tasks()

    assert "Maya invited you to “Dinner”" in discord.list_texts(lee)[0]
