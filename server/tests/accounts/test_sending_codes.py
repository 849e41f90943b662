from dataclasses import replace

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from tests.support.codes import build_code_body
from whenabouts.providers.channels.protocol import (
    ChannelType,
    DeliveryFailure,
    PermanentChannelError,
    TransientChannelError,
)
from whenabouts.providers.mail import MailDeliveryError

PHONE = "+12125550142"


def post_code_request(client, destination, **fields):
    return client.post("/auth/code", json=build_code_body(destination, **fields))


@pytest.mark.parametrize(
    "typed_number",
    ["(212) 555-0142", " 212.555.0142 ", "1 212 555 0142", "\u202a+1 212‑555‑0142\u202c"],
)
def test_code_reaches_a_number_as_people_type_it(client, sms, typed_number):
    post_code_request(client, typed_number)

    assert list(sms.texts_by_handle) == [PHONE]


def test_number_without_country_code_is_read_in_the_given_region(client, sms):
    post_code_request(client, "07400 123456", regionCode="gb")

    assert list(sms.texts_by_handle) == ["+447400123456"]


@pytest.mark.parametrize(
    "typed_address", [" Maya@Example.COM ", "Maya Chen <maya@example.com>", "maya@example.com\n"]
)
def test_code_reaches_an_address_as_people_type_it(client, mailer, typed_address):
    post_code_request(client, typed_address)

    assert list(mailer.texts_by_address) == ["maya@example.com"]


@pytest.mark.parametrize(
    "destination",
    ["555", "hello", " ", "maya@", "maya@example", "a@example.com\nBcc: b@example.com"],
)
def test_invalid_destination_is_refused_beside_its_field(client, destination):
    response = post_code_request(client, destination)

    assert response.status_code == 422
    assert list(response.json()["fields"]) == ["destination"]


def test_number_outside_the_country_list_gets_no_text(client, sms):
    response = post_code_request(client, "+33612345678")

    assert response.json()["fields"] == {"destination": "We can’t text numbers in that country."}
    assert not sms.texts_by_handle


def test_response_is_the_same_with_and_without_an_account(client, create_user):
    response_without_account = post_code_request(client, PHONE)
    create_user(phone=PHONE)

    response_with_account = post_code_request(client, PHONE)

    assert response_with_account.status_code == 200
    assert response_with_account.json() == response_without_account.json()


def test_neither_code_nor_destination_is_stored(codes, session_factory):
    code = codes.request_code(PHONE)

    with session_factory() as session:
        row = session.execute(text("SELECT * FROM verification_codes")).one()
    assert {code, PHONE}.isdisjoint(row)


def test_sixth_code_for_one_destination_is_refused(client):
    status_codes = [post_code_request(client, PHONE).status_code for _ in range(6)]

    assert status_codes == [200] * 5 + [429]


def test_codes_are_limited_for_each_ip_address(api, settings):
    settings.codes_per_ip_address_limit = "1/hour"
    first_client = TestClient(api, client=("192.0.2.1", 1000))
    second_client = TestClient(api, client=("192.0.2.2", 1000))
    post_code_request(first_client, "a@example.com")

    assert post_code_request(first_client, "b@example.com").status_code == 429
    assert post_code_request(second_client, "b@example.com").status_code == 200


def test_opted_out_number_is_told_how_to_opt_in(client, sms):
    sms.errors_by_handle[PHONE] = PermanentChannelError("21610", failure=DeliveryFailure.OPTED_OUT)

    response = post_code_request(client, PHONE)

    assert "START" in response.json()["fields"]["destination"]


def test_sms_gateway_outage_is_reported(client, sms):
    sms.errors_by_handle[PHONE] = TransientChannelError("status_code=429")

    response = post_code_request(client, PHONE)

    assert (response.status_code, response.json()["code"]) == (503, "code_not_sent")


def test_mail_server_outage_is_reported(client, mailer):
    async def fail_to_send(address, subject, text):
        raise MailDeliveryError("error_type=SMTPConnectError")

    mailer.send = fail_to_send

    response = post_code_request(client, "maya@example.com")

    assert (response.status_code, response.json()["code"]) == (503, "code_not_sent")


def test_phone_sign_in_is_refused_without_an_sms_gateway(client, channels):
    del channels[ChannelType.SMS]

    assert post_code_request(client, PHONE).json()["code"] == "method_unavailable"


def test_email_sign_in_is_refused_without_a_mail_server(api, client, runtime, providers):
    api.state.runtime = replace(runtime, providers=replace(providers, mailer=None))

    assert post_code_request(client, "maya@example.com").json()["code"] == "method_unavailable"
