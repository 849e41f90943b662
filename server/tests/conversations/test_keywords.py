import pytest

from tests.support.chats import Chat
from whenabouts.providers.channels.protocol import ChannelType


@pytest.mark.parametrize("keyword", ["STOP", "Cancel", "unsubscribe"])
def test_opt_out_keyword_suppresses_invitations(maya, sam, keyword):
    sam.send(keyword)

    maya.send("dinner with Sam this week 2h")

    assert sam.texts == []


def test_cancel_never_cancels_a_request(dinner, maya):
    maya.send("CANCEL")

    assert maya.get_request()["status"] == "open"


def test_start_restores_invitations(maya, sam):
    sam.send("STOP")
    sam.send("START")

    maya.send("dinner with Sam this week 2h")

    assert "Maya invited you" in sam.texts[-1]


@pytest.mark.parametrize("channel", [ChannelType.SLACK, ChannelType.DISCORD])
def test_stop_is_confirmed_once_where_no_gateway_does_it(runtime, channel):
    kai = Chat(runtime, "1001", channel)

    assert kai.send("stop").endswith("Send START to get them again.")
    assert kai.send("stop") == ""


def test_opt_out_phrase_that_a_gateway_ignores_is_confirmed(sam):
    assert sam.send("please stop").startswith("You won’t get more messages")


def test_help_lists_organizer_commands_for_an_account(maya):
    assert "PICK 2" in maya.send("HELP")


def test_help_offers_a_guest_the_app(sam):
    assert sam.send("help").endswith("https://whenabouts.example/get")


def test_help_tells_someone_who_opted_out_how_to_resume(runtime):
    kai = Chat(runtime, "T1:UKAI", ChannelType.SLACK)
    kai.send("STOP")

    assert "START turns them on" in kai.send("HELP")
