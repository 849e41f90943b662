from concurrent.futures import ThreadPoolExecutor

import httpx
import pytest
from structlog.testing import capture_logs

from tests.support.fakes import FakeAuthorizer
from whenabouts.providers.channels.protocol import (
    ChannelType,
    DeliveryFailure,
    PermanentChannelError,
    TransientChannelError,
)
from whenabouts.runtime.task_queue import TaskName

RETURN_URL = "whenabouts://oauth"


@pytest.fixture(autouse=True)
def authorizer(providers):
    authorizer = FakeAuthorizer()
    providers.channel_authorizers[ChannelType.SLACK] = authorizer
    providers.channel_authorizers[ChannelType.DISCORD] = authorizer
    return authorizer


def post_authorization(user, channel="slack", return_url=RETURN_URL):
    return user.client.post(f"/channels/{channel}/authorization", json={"returnUrl": return_url})


def start_attempt(user, channel="slack"):
    return httpx.URL(post_authorization(user, channel).json()["authorizationUrl"]).params["state"]


def complete_attempt(user, state, channel="slack", handle="T1:U1"):
    return user.client.post(f"/channels/{channel}/link", json={"code": handle, "state": state})


def connect_slack(user, handle="T1:U1"):
    return complete_attempt(user, start_attempt(user), handle=handle)


def get_connected_labels(client):
    states = client.get("/channels").json()
    return {state["type"]: state["label"] for state in states if state["isConnected"]}


def test_sign_in_number_is_not_connected_unasked(codes):
    assert get_connected_labels(codes.sign_in("+12125550142")) == {}


def test_sign_in_number_connects_without_a_code(codes):
    client = codes.sign_in("+12125550142")

    client.post("/channels/sms")

    assert get_connected_labels(client) == {"sms": "(212) 555-0142"}


def test_sms_needs_a_verified_number(codes):
    response = codes.sign_in("maya@example.com").post("/channels/sms")

    assert (response.status_code, response.json()["code"]) == (409, "phone_not_verified")


def test_connecting_sms_can_be_repeated(maya):
    assert maya.client.post("/channels/sms").status_code == 200


def test_channel_without_a_provider_is_listed_as_unavailable(maya, channels):
    del channels[ChannelType.DISCORD]

    states = maya.client.get("/channels").json()

    assert [state["type"] for state in states if not state["isAvailable"]] == ["discord"]


def test_unavailable_channel_cannot_be_connected(maya, channels):
    del channels[ChannelType.DISCORD]

    assert post_authorization(maya, "discord").json()["code"] == "channel_unavailable"


@pytest.mark.parametrize("channel", ["slack", "discord"])
def test_completed_authorization_connects_the_channel(maya, channel):
    complete_attempt(maya, start_attempt(maya, channel), channel, handle="U1")

    assert get_connected_labels(maya.client)[channel] == "Name of U1"


def test_connecting_claims_the_guest_participations(maya, task_queue):
    connect_slack(maya)

    assert [task[1:] for task in task_queue.pending_tasks] == [
        (TaskName.CLAIM_PARTICIPATIONS, (str(maya.id),))
    ]


def test_connecting_another_handle_replaces_the_link(maya):
    connect_slack(maya, "T1:U1")

    connect_slack(maya, "T2:U2")

    assert get_connected_labels(maya.client)["slack"] == "Name of T2:U2"


def test_second_claim_of_a_handle_is_refused(maya, create_user):
    connect_slack(maya, "T1:U1")

    response = connect_slack(create_user("Sam"), "T1:U1")

    assert (response.status_code, response.json()["code"]) == (409, "handle_taken")


def test_unlisted_return_url_is_refused(maya):
    response = post_authorization(maya, return_url="https://elsewhere.example/oauth")

    assert list(response.json()["fields"]) == ["returnUrl"]


@pytest.mark.parametrize("outcome", [{"code": "a&b=c"}, {"error": "access_denied"}])
def test_callback_only_passes_the_outcome_to_the_app(client, maya, outcome):
    parameters = {"state": start_attempt(maya), **outcome}

    response = client.get(
        "/oauth/callback", params={**parameters, "scope": "all"}, follow_redirects=False
    )

    assert response.headers["location"] == str(httpx.URL(RETURN_URL, params=parameters))
    assert "slack" not in get_connected_labels(maya.client)


def test_callback_with_an_unknown_state_redirects_nowhere(client):
    response = client.get("/oauth/callback?state=unknown&code=1", follow_redirects=False)

    assert response.status_code == 404


def test_attempt_cannot_be_completed_by_another_user(maya, create_user):
    response = complete_attempt(create_user("Sam"), start_attempt(maya))

    assert response.json()["code"] == "oauth_attempt_invalid"


def test_attempt_cannot_be_completed_for_another_channel(maya):
    response = complete_attempt(maya, start_attempt(maya, "slack"), "discord")

    assert response.json()["code"] == "oauth_attempt_invalid"


def test_attempt_works_once(maya):
    state = start_attempt(maya)
    complete_attempt(maya, state)

    assert complete_attempt(maya, state).json()["code"] == "oauth_attempt_invalid"


def test_attempt_expires_after_ten_minutes(maya, clock):
    state = start_attempt(maya)

    clock.advance(minutes=10)

    assert complete_attempt(maya, state).json()["code"] == "oauth_attempt_invalid"


def test_provider_refusal_does_not_sign_the_user_out(maya, authorizer):
    authorizer.error = PermanentChannelError("invalid_code", failure=DeliveryFailure.UNREACHABLE)

    assert connect_slack(maya).status_code == 422


def test_provider_outage_is_logged_with_its_cause(maya, authorizer):
    authorizer.error = TransientChannelError("status_code=502")

    with capture_logs() as entries:
        connect_slack(maya)

    [entry] = [entry for entry in entries if entry["event"] == "service_unavailable"]
    assert entry["exc_info"].__cause__ is authorizer.error


def test_attempt_can_be_completed_after_a_provider_outage(maya, authorizer):
    state = start_attempt(maya)
    authorizer.error = TransientChannelError("status_code=502")
    assert complete_attempt(maya, state).status_code == 503

    authorizer.error = None

    assert complete_attempt(maya, state).status_code == 200


def test_disconnecting_sms_keeps_the_sign_in_number(maya):
    connect_slack(maya)

    maya.client.delete("/channels/sms/link")

    assert list(get_connected_labels(maya.client)) == ["slack"]
    assert maya.client.get("/account").json()["phone"] == maya.phone


def test_last_channel_cannot_be_disconnected(maya):
    response = maya.client.delete("/channels/sms/link")

    assert (response.status_code, response.json()["code"]) == (409, "last_channel")


def test_parallel_disconnections_leave_one_channel(maya):
    connect_slack(maya)

    with ThreadPoolExecutor() as executor:
        list(executor.map(maya.client.delete, ["/channels/sms/link", "/channels/slack/link"]))

    assert len(get_connected_labels(maya.client)) == 1
