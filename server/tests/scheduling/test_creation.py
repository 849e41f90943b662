from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import pytest

from tests.support.requests import GUEST, GUEST_PHONE, build_request_body, get_participant
from whenabouts.accounts.models import ChannelLink
from whenabouts.providers.channels.protocol import ChannelPerson, ChannelType, TransientChannelError

SLACK_LEE = ChannelPerson("T1:U2", "Lee", "America/Los_Angeles")
TWENTY_ONE_GUESTS = [{"handle": f"+1212555{index:04d}"} for index in range(101, 122)]


def post_request(organizer, *invitees, **fields):
    return organizer.client.post("/requests", json=build_request_body(invitees, **fields))


@pytest.fixture
def link_slack(session_factory, clock):
    def link(user, handle):
        with session_factory.begin() as session:
            session.add(
                ChannelLink(
                    user_id=user.id,
                    type=ChannelType.SLACK,
                    external_handle=handle,
                    label=user.name,
                    connected_at=clock.now,
                )
            )

    return link


@pytest.fixture
def slack(channels, link_slack, maya):
    """A workspace that Maya has connected."""
    link_slack(maya, "T1:U1")
    channels[ChannelType.SLACK].people = [SLACK_LEE]
    return channels[ChannelType.SLACK]


def test_new_request_is_searching(maya):
    detail = post_request(maya, GUEST).json()

    assert (detail["status"], detail["group"], detail["slots"]) == ("searching", "open", [])


def test_replayed_create_returns_the_same_request(create_request, maya):
    request = create_request(maya, GUEST)

    replay = maya.client.post("/requests", json=request.body)

    assert replay.json() == request.get_detail()


def test_concurrent_creates_with_one_id_make_one_request(maya):
    body = build_request_body([GUEST])

    with ThreadPoolExecutor(4) as pool:
        responses = list(pool.map(lambda _: maya.client.post("/requests", json=body), range(4)))

    assert [response.status_code for response in responses] == [200] * 4
    assert len(maya.client.get("/requests").json()) == 1


def test_create_with_the_id_of_another_users_request_is_refused(create_request, maya, sam):
    request = create_request(maya, GUEST)

    assert sam.client.post("/requests", json=request.body).json()["code"] == "request_id_taken"


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"title": "  "}, "title"),
        ({"title": "x" * 81}, "title"),
        ({"title": "See example.com/prize"}, "title"),
        ({"location": "x" * 201}, "location"),
        ({"note": "x" * 501}, "note"),
        ({"durationMin": 0}, "durationMin"),
        ({"durationMin": 50}, "durationMin"),
        ({"durationMin": 255}, "durationMin"),
        ({"rangeStart": "2027-02-07"}, "rangeStart"),
        ({"rangeStart": "2028-02-09", "rangeEnd": "2028-02-09"}, "rangeStart"),
        ({"rangeStart": "2027-02-15"}, "rangeEnd"),
        ({"rangeEnd": "2027-03-10"}, "rangeEnd"),
        ({"rangeEnd": "9999-12-31"}, "rangeEnd"),
        ({"weekdays": [7]}, "weekdays.0"),
        ({"weekdays": [5], "rangeEnd": "2027-02-12"}, "weekdays"),
        ({"timeOfDay": "custom"}, "earliestStartTime"),
        ({"timeOfDay": "custom", "earliestStartTime": "25:00"}, "earliestStartTime"),
        (
            {"timeOfDay": "custom", "earliestStartTime": "19:00", "latestStartTime": "18:00"},
            "latestStartTime",
        ),
        ({"participants": []}, "participants"),
        ({"participants": TWENTY_ONE_GUESTS}, "participants"),
        ({"participants": [GUEST, {"handle": "555"}]}, "participants.1.handle"),
        ({"participants": [{"name": "Raj"}]}, "participants.0.handle"),
        ({"participants": [{"handle": "+33612345678"}]}, "participants.0.handle"),
        ({"participants": [{"channel": "discord", "handle": "lee"}]}, "participants.0.handle"),
    ],
)
def test_invalid_input_is_refused_with_its_field(maya, fields, expected_field):
    response = post_request(maya, GUEST, **fields)

    assert (response.status_code, list(response.json()["fields"])) == (422, [expected_field])


def test_largest_request_is_accepted(maya):
    fields = {"title": "x" * 80, "durationMin": 240, "rangeEnd": "2027-03-09"}

    assert post_request(maya, *TWENTY_ONE_GUESTS[:20], **fields).json()["participantCount"] == 21


def test_today_is_judged_in_the_profiles_zone(clock, maya):
    clock.now = datetime(2027, 2, 9, 3, tzinfo=UTC)

    assert post_request(maya, GUEST, rangeStart="2027-02-08").status_code == 200


def test_organizer_without_a_profile_is_refused(create_user):
    response = post_request(create_user(has_profile=False), GUEST)

    assert response.json()["code"] == "profile_required"


def test_one_number_typed_in_two_formats_is_one_participant(maya):
    detail = post_request(maya, {"handle": "(212) 555-0142"}, {"handle": "+1 212.555.0142"}).json()

    assert [item["handle"] for item in detail["participants"]] == [None, GUEST_PHONE]


def test_inviting_only_oneself_is_refused(maya):
    response = post_request(maya, maya)

    assert response.json()["fields"] == {"participants": "Add at least one other person."}


def test_invitees_are_saved_as_contacts(maya):
    post_request(maya, GUEST)

    [contact] = maya.client.get("/contacts").json()
    assert (contact["name"], contact["handle"]) == ("Raj", GUEST_PHONE)


def test_typed_slack_handle_is_invited_in_their_own_zone(create_request, slack, maya):
    create_request(maya, {"channel": "slack", "handle": "@lee"})

    [invitation] = slack.texts_by_handle["T1:U2"]
    assert "Los Angeles time" in invitation
    assert "1) Mon 3:00pm" in invitation


def test_saved_slack_contact_needs_no_lookup(slack, maya):
    post_request(maya, {"channel": "slack", "handle": "@lee"})
    slack.people = []

    assert post_request(maya, {"channel": "slack", "handle": "T1:U2"}).status_code == 200


def test_unknown_slack_handle_is_named_in_the_error(slack, maya):
    response = post_request(maya, {"channel": "slack", "handle": "@ana"})

    assert "“ana”" in response.json()["fields"]["participants.0.handle"]


def test_ambiguous_slack_handle_is_refused(slack, maya):
    slack.people.append(ChannelPerson("T1:U3", "Lee"))

    response = post_request(maya, {"channel": "slack", "handle": "@lee"})

    assert response.json()["fields"]["participants.0.handle"].startswith("2 people on Slack")


def test_slack_outage_is_a_retryable_error(slack, maya):
    def fail(*_):
        raise TransientChannelError("timeout")

    slack.find_people = fail

    assert post_request(maya, {"channel": "slack", "handle": "@lee"}).status_code == 503


def test_members_phone_and_slack_handle_merge(slack, link_slack, maya, sam):
    link_slack(sam, "T1:U2")

    detail = post_request(maya, sam, {"channel": "slack", "handle": "@lee"}).json()

    assert [item["name"] for item in detail["participants"]] == ["Maya", "Sam"]


def test_member_without_an_sms_link_is_invited_on_their_linked_channel(
    create_request, slack, link_slack, sms, maya, sam
):
    link_slack(sam, "T1:U2")
    sam.client.delete("/channels/sms/link").raise_for_status()

    create_request(maya, sam)

    assert (len(slack.texts_by_handle["T1:U2"]), sms.texts_by_handle[sam.phone]) == (1, [])


def test_organizer_can_invite_a_guest_again_by_participant_id(create_request, maya):
    guest = get_participant(create_request(maya, GUEST).get_detail(), "Raj")

    detail = post_request(maya, {"participantId": guest["id"]}).json()

    assert get_participant(detail, "Raj")["handle"] == GUEST_PHONE


def test_invitee_can_invite_a_member_by_participant_id_without_seeing_a_handle(
    create_request, maya, sam
):
    organizer = get_participant(create_request(maya, sam).get_detail(), "Maya")

    participant = get_participant(
        post_request(sam, {"participantId": organizer["id"]}).json(), "Maya"
    )

    assert (participant["type"], participant["handle"]) == ("member", None)


def test_invitee_cannot_invite_another_organizers_guest(create_request, maya, sam):
    guest = get_participant(create_request(maya, sam, GUEST).get_detail(), "Raj")

    assert post_request(sam, {"participantId": guest["id"]}).status_code == 422


def test_stranger_cannot_use_a_participant_id(create_request, maya, sam):
    organizer = get_participant(create_request(maya, GUEST).get_detail(), "Maya")

    assert post_request(sam, {"participantId": organizer["id"]}).status_code == 422


def test_invitations_beyond_the_daily_limit_are_refused(settings, maya):
    settings.invitations_per_organizer_limit = "3/day"
    post_request(maya, *TWENTY_ONE_GUESTS[:2])

    assert post_request(maya, *TWENTY_ONE_GUESTS[2:4]).status_code == 429


def test_reruns_count_toward_the_limit_for_each_pair(create_request, settings, maya, sam):
    settings.searches_per_pair_limit = "2/day"
    create_request(maya, sam).rerun()

    assert post_request(maya, sam).status_code == 429
    assert post_request(maya, GUEST).status_code == 200


def test_replayed_create_does_not_count_toward_a_limit(create_request, settings, maya):
    settings.searches_per_pair_limit = settings.invitations_per_organizer_limit = "1/day"
    request = create_request(maya, GUEST)

    assert maya.client.post("/requests", json=request.body).status_code == 200
