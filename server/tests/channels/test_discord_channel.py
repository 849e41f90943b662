import pytest
from starlette.responses import HTMLResponse

from tests.support.discord_service import build_discord_error
from whenabouts.providers.channels.protocol import (
    ChannelPerson,
    ChannelType,
    PermanentChannelError,
    TransientChannelError,
)


@pytest.fixture
def channel(discord, channels):
    return channels[ChannelType.DISCORD]


@pytest.fixture
def maya(discord):
    return discord.add_user("maya_c", global_name="Maya")


def find_handles(channel, requester, name):
    return [person.handle for person in channel.find_people(requester, name)]


def test_authorization_returns_the_user(discord, maya, authorize_channel):
    discord.signed_in_user_id = maya

    assert authorize_channel(ChannelType.DISCORD) == ChannelPerson(maya, "Maya")


def test_code_with_another_verifier_is_refused(discord, maya, authorize_channel):
    discord.signed_in_user_id = maya

    with pytest.raises(PermanentChannelError):
        authorize_channel(ChannelType.DISCORD, code_verifier="w" * 43)


def test_send_disables_mentions(channel, discord, maya):
    channel.send(maya, "Hello")

    assert discord.messages_by_user_id[maya][0]["allowed_mentions"] == {"parse": []}


@pytest.mark.parametrize(
    ("text", "expected_content"),
    [
        ("@everyone <@1>", r"\@everyone \<\@1\>"),
        ("**big** ||night|| `out`", r"\*\*big\*\* \|\|night\|\| \`out\`"),
        ("# Title\n- item 1-2", "\\# Title\n\\- item 1-2"),
        ("[here](x)", r"\[here\](x)"),
        ("_Pick_: https://a.example/r/a_b_c-", r"\_Pick\_: https://a.example/r/a_b_c-"),
    ],
)
def test_send_escapes_markup_outside_links(channel, discord, maya, text, expected_content):
    channel.send(maya, text)

    assert discord.list_texts(maya) == [expected_content]


def test_send_splits_text_that_escaping_takes_over_the_limit(channel, discord, maya):
    channel.send(maya, f"{'*' * 600}\n{'_' * 600}")

    assert discord.list_texts(maya) == [r"\*" * 600, r"\_" * 600]


def test_send_opens_the_direct_channel_once(channel, discord, maya):
    channel.send(maya, "First")
    channel.send(maya, "Second")

    assert discord.requested_paths.count("/users/@me/channels") == 1


def test_closed_direct_messages_fail_permanently(channel, discord, maya):
    discord.closed_user_ids.add(maya)

    with pytest.raises(PermanentChannelError, match="50007"):
        channel.send(maya, "Hello")


def test_unknown_user_fails_permanently(channel):
    with pytest.raises(PermanentChannelError, match="10013"):
        channel.send("1", "Hello")


def test_rate_limit_is_transient_and_carries_the_delay(channel, discord, maya):
    discord.queued_responses.append(build_discord_error(0, 429, retry_after=1.5))

    with pytest.raises(TransientChannelError) as raised:
        channel.send(maya, "Hello")

    assert raised.value.retry_after_seconds == 1.5


@pytest.mark.parametrize(
    "response",
    [build_discord_error(40003, 400), build_discord_error(0, 401), HTMLResponse("Down", 502)],
    ids=["opening too fast", "wrong token", "outage"],
)
def test_error_that_is_not_about_the_recipient_is_transient(channel, discord, maya, response):
    discord.queued_responses.append(response)

    with pytest.raises(TransientChannelError):
        channel.send(maya, "Hello")


def test_find_people_matches_whole_names_and_not_prefixes(channel, discord, maya):
    discord.add_user("samantha")
    sam = discord.add_user("sam")
    nicknamed_sam = discord.add_user("rivera", nick="Sam R")

    assert find_handles(channel, maya, "@Sam") == [sam, nicknamed_sam]


def test_find_people_returns_a_member_of_two_shared_servers_once(channel, discord):
    requester = discord.add_user("lee", guild_ids=["1", "2"])
    sam = discord.add_user("sam", guild_ids=["1", "2"])

    assert find_handles(channel, requester, "sam") == [sam]


def test_find_people_leaves_out_servers_that_the_requester_is_not_in(channel, discord, maya):
    sam = discord.add_user("sam", guild_ids=["2"])

    assert find_handles(channel, maya, "sam") == []
    assert find_handles(channel, maya, sam) == []


def test_find_people_resolves_a_user_id(channel, discord, maya):
    sam = discord.add_user("sam")

    assert channel.find_people(maya, sam) == [ChannelPerson(sam, "sam")]


def test_find_people_leaves_out_bots(channel, discord, maya):
    discord.add_user("sam", bot=True)

    assert find_handles(channel, maya, "sam") == []


def test_find_people_reads_every_page_of_servers(channel, discord):
    discord.add_user("lee", guild_ids=[str(guild_id) for guild_id in range(1, 201)])
    requester = discord.add_user("jo", guild_ids=["201"])
    sam = discord.add_user("sam", guild_ids=["201"])

    assert find_handles(channel, requester, "sam") == [sam]
