from whenabouts.providers.channels.protocol import ChannelType


def test_service_info_gives_the_service_number(client):
    assert client.get("/service").json()["phoneNumber"] == "+12125550100"


def test_channel_without_an_authorizer_is_not_offered(client):
    assert client.get("/service").json()["channels"] == ["sms"]


def test_phone_sign_in_is_not_offered_without_an_sms_gateway(client, channels):
    del channels[ChannelType.SMS]

    assert client.get("/service").json()["signInMethods"] == ["email"]


def test_holiday_regions_have_names_and_subdivisions(client):
    regions_by_code = {region["code"]: region for region in client.get("/holiday-regions").json()}

    assert regions_by_code["GB"]["name"] == "United Kingdom"
    assert regions_by_code["GB"]["subdivisions"] == [
        {"code": "GB-ENG", "name": "England"},
        {"code": "GB-NIR", "name": "Northern Ireland"},
        {"code": "GB-SCT", "name": "Scotland"},
        {"code": "GB-WLS", "name": "Wales"},
    ]
