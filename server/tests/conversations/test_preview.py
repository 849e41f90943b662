from uuid import uuid4

import pytest
from sqlalchemy import func, select

from whenabouts.accounts.models import ChannelLink
from whenabouts.contacts.models import SavedContact
from whenabouts.contacts.service import save_contacts
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.models import SchedulingRequest


@pytest.fixture
def maya(create_user):
    return create_user("Maya")


def parse_line(user, text, **fields):
    response = user.client.post("/requests/parse", json={"text": text, **fields})
    assert response.status_code == 200
    return response.json()


def save_sms_contact(runtime, user, name, handle):
    with UnitOfWork(runtime) as unit_of_work:
        save_contacts(unit_of_work, user.id, {(ChannelType.SMS, handle): name})


def test_preview_reports_every_stated_part(runtime, maya):
    save_sms_contact(runtime, maya, "Sam Rivera", "+12125550142")

    assert parse_line(maya, "dinner with Sam next week after 6pm 2h") == {
        "title": "Dinner",
        "people": [
            {
                "text": "Sam",
                "match": "saved",
                "candidates": [{"name": "Sam Rivera", "channel": "sms", "handle": "+12125550142"}],
            }
        ],
        "durationMin": 120,
        "rangeStart": "2027-02-15",
        "rangeEnd": "2027-02-21",
        "weekdays": None,
        "timeOfDay": "custom",
        "impliedTimeOfDay": "evening",
        "earliestStartTime": "18:00",
        "latestStartTime": None,
        "profileId": None,
        "isRecurring": False,
        "missingParts": [],
        "problems": [],
    }


def test_empty_text_misses_every_part(maya):
    assert parse_line(maya, "")["missingParts"] == ["who", "when", "duration"]


@pytest.mark.parametrize(
    ("phrase", "expected"), [("", "automatic"), ("morning", "morning"), ("any time", "any")]
)
def test_time_phrase_selects_the_forms_choice(maya, phrase, expected):
    assert parse_line(maya, f"walk with Sam tomorrow {phrase}")["timeOfDay"] == expected


def test_name_of_two_contacts_is_ambiguous(runtime, maya):
    save_sms_contact(runtime, maya, "Sam Rivera", "+12125550142")
    save_sms_contact(runtime, maya, "Sam Park", "+12125550143")

    (person,) = parse_line(maya, "dinner with Sam")["people"]

    assert person["match"] == "ambiguous"
    assert [item["name"] for item in person["candidates"]] == ["Sam Park", "Sam Rivera"]


def test_name_of_an_unrelated_user_is_unknown(create_user, maya):
    create_user("Sam")

    people = parse_line(maya, "dinner with Sam")["people"]

    assert people == [{"text": "Sam", "match": "unknown", "candidates": []}]


def test_number_reads_the_same_with_and_without_an_account(create_user, maya):
    preview_without_account = parse_line(maya, "dinner with 212-555-0142")
    create_user("Sam", phone="+12125550142")

    assert parse_line(maya, "dinner with 212-555-0142") == preview_without_account


def test_mention_is_typed_on_the_linked_workspace(runtime, clock, maya):
    link = ChannelLink(
        user_id=maya.id,
        type=ChannelType.SLACK,
        external_handle="T1:UMAYA",
        label="Maya",
        connected_at=clock.now,
    )
    with runtime.session_factory.begin() as session:
        session.add(link)

    (person,) = parse_line(maya, "lunch with @sam")["people"]

    assert person["match"] == "typed"
    assert person["candidates"] == [{"name": "", "channel": "slack", "handle": "@sam"}]


def test_device_region_decides_numeric_dates(maya):
    assert parse_line(maya, "dinner with Sam on 4/3", regionCode="GB")["rangeStart"] == "2027-03-04"


def test_today_is_that_of_the_profiles_zone(create_user):
    kiri = create_user("Kiri", time_zone="Pacific/Auckland")

    assert parse_line(kiri, "dinner with Sam today")["rangeStart"] == "2027-02-09"


def test_title_selects_the_profile_that_it_names(create_user):
    maya = create_user("Maya")

    assert parse_line(maya, "social hour with Sam")["profileId"] == str(maya.profile_id)


def test_unknown_profile_id_falls_back_to_the_default(maya):
    preview = parse_line(maya, "dinner with Sam today", profileId=str(uuid4()))

    assert preview["rangeStart"] == "2027-02-08"


@pytest.mark.parametrize(
    ("text", "part", "message"),
    [
        ("hike with Sam friday 6h", "duration", "Plans can be 15 min to 4 hours long."),
        (
            "chat with Sam at 7",
            "time_of_day",
            "We couldn’t tell what time of day “at 7” means in your time zone.",
        ),
        ("see spam.com with Sam friday 1h", None, "A title can’t contain a link."),
    ],
)
def test_problem_is_named_in_the_users_words(maya, text, part, message):
    assert parse_line(maya, text)["problems"] == [{"part": part, "message": message}]


def test_preview_stores_nothing(runtime, maya):
    parse_line(maya, "dinner with Sam 212-555-0142 tomorrow 2h")

    with runtime.session_factory() as session:
        assert session.scalar(select(func.count(SchedulingRequest.id))) == 0
        assert session.scalar(select(func.count(SavedContact.id))) == 0


def test_preview_requires_sign_in(client):
    assert client.post("/requests/parse", json={"text": "dinner"}).status_code == 401
