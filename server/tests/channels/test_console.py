import asyncio

import pytest

from dev.console.directory import LANDLINE_PHONE_NUMBER
from dev.console.routes import install_console
from dev.providers import create_development_providers
from whenabouts.providers.channels.protocol import ChannelType, PermanentChannelError

SAM = "+16465550142"


@pytest.fixture
def stand_ins(api, runtime, settings):
    install_console(api, runtime)
    return create_development_providers(settings)


def read_thread(client, channel, handle):
    response = client.get("/dev/console/messages", params={"channel": channel, "handle": handle})
    return [(message["direction"], message["text"]) for message in response.json()]


def send_text(client, handle, text):
    body = {"channel": "sms", "handle": handle, "text": text}
    return client.post("/dev/console/messages", json=body)


def test_thread_holds_both_directions_in_order(client, stand_ins):
    stand_ins.channels[ChannelType.SMS].send(SAM, "Which times work?")
    send_text(client, SAM, "1 2")

    assert read_thread(client, "sms", SAM) == [
        ("outbound", "Which times work?"),
        ("inbound", "1 2"),
    ]


def test_posted_text_reaches_the_service_from_the_normalized_number(
    client, stand_ins, list_inbound_messages
):
    send_text(client, "(646) 555-0142", "1 2")

    assert list_inbound_messages() == [(SAM, "1 2")]


def test_mailbox_is_a_thread(client, stand_ins):
    asyncio.run(stand_ins.mailer.send("maya@example.com", "Your code", "123456"))

    assert read_thread(client, "mail", "maya@example.com") == [("outbound", "123456")]


def test_thread_of_an_account_carries_its_name(client, stand_ins, create_user):
    create_user("Sam", phone=SAM)

    first_thread = client.get("/dev/console/threads").json()[0]

    assert (first_thread["handle"], first_thread["name"]) == (SAM, "Sam")


def test_landline_fails_permanently(stand_ins):
    with pytest.raises(PermanentChannelError):
        stand_ins.channels[ChannelType.SMS].send(LANDLINE_PHONE_NUMBER, "Hello")


def test_directory_has_an_ambiguous_name(stand_ins):
    people = stand_ins.channels[ChannelType.SLACK].find_people("T0DEMO:U0MAYA001", "alex")

    assert [person.display_name for person in people] == ["Alex Kim", "Alex Novak"]


def test_consent_page_returns_to_the_host_that_served_it(client, stand_ins):
    url = stand_ins.channel_authorizers[ChannelType.SLACK].build_authorization_url(
        state="state", redirect_uri="http://localhost:8000/oauth/callback", code_verifier=""
    )

    assert '<form action="/oauth/callback">' in client.get(url).text
