from datetime import date

import pytest

from tests.support.requests import GUEST, GUEST_PHONE, get_participant
from whenabouts.accounts.models import User
from whenabouts.providers.channels.protocol import (
    ChannelType,
    DeliveryFailure,
    PermanentChannelError,
)
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling import creation
from whenabouts.scheduling.enums import SourceChannel
from whenabouts.scheduling.inputs import Invitee, RequestFields
from whenabouts.scheduling.wording.times import format_duration

LANDLINE_ERROR = PermanentChannelError("landline", failure=DeliveryFailure.UNREACHABLE)


@pytest.fixture
def create_request_by_sms(runtime, run_tasks):
    def create(organizer, day):
        fields = RequestFields(title="Dinner", duration_minutes=120, range_start=day, range_end=day)
        guest = Invitee(name="Raj", channel=ChannelType.SMS, handle=GUEST_PHONE)
        with UnitOfWork(runtime) as unit_of_work:
            user = unit_of_work.session.get(User, organizer.id)
            creation.create_request(
                unit_of_work, user, fields, [guest], source_channel=SourceChannel.SMS
            )
        run_tasks()

    return create


def test_invitation_has_header_options_link_and_opt_out(create_request, sms, maya):
    request = create_request(
        maya, GUEST, durationMin=120, rangeEnd="2027-02-09", location="Corner bakery"
    )

    assert sms.texts_by_handle[GUEST_PHONE][0].splitlines() == [
        "Whenabouts: Maya invited you to “Coffee” (2 hours, New York time).",
        "Options: 1) Mon 6:00pm 2) Tue 6:00pm"
        " — reply with numbers that work, e.g. 1 2, or 0 for none.",
        f"https://whenabouts.example/r/{request.get_token()}",
        "Reply STOP to opt out.",
    ]


def test_every_option_has_a_date_if_one_is_more_than_six_days_away(create_request, sms, maya):
    create_request(maya, GUEST, durationMin=120, rangeStart="2027-02-12", rangeEnd="2027-02-15")

    assert "1) Fri Feb 12 6:00pm 2) Mon Feb 15 6:00pm" in sms.texts_by_handle[GUEST_PHONE][0]


def test_members_invitation_is_in_their_profiles_zone(create_request, create_user, sms, maya):
    sam = create_user("Sam", time_zone="America/Chicago")

    create_request(maya, sam)

    assert "1) Mon 6:00pm" in sms.texts_by_handle[sam.phone][0]
    assert "Chicago time" in sms.texts_by_handle[sam.phone][0]


def test_second_open_invitation_states_its_letter(create_request, sms, maya, sam):
    create_request(maya, GUEST)
    create_request(sam, GUEST)

    first, second = sms.texts_by_handle[GUEST_PHONE]
    assert "This is plan" not in first
    assert "This is plan B" in second


def test_letter_of_an_ended_request_is_reused(create_request, sms, maya, sam):
    first = create_request(maya, GUEST)
    create_request(sam, GUEST)
    first.cancel()

    create_request(maya, GUEST)

    assert "This is plan A" in sms.texts_by_handle[GUEST_PHONE][-1]


def test_organizer_in_the_app_is_not_sent_the_options(create_request, sms, maya):
    create_request(maya, GUEST)

    assert sms.texts_by_handle[maya.phone] == []


def test_organizer_by_message_is_sent_the_options(create_request_by_sms, sms, maya):
    create_request_by_sms(maya, date(2027, 2, 11))

    [text] = sms.texts_by_handle[maya.phone]
    assert "1) Thu 6:00pm: 1 of 2 free, 1 waiting" in text
    assert "Reply PICK 1" in text


def test_organizer_by_message_is_sent_next_steps_after_a_failure(create_request_by_sms, sms, maya):
    create_request_by_sms(maya, date(2027, 2, 13))

    [text] = sms.texts_by_handle[maya.phone]
    assert "SEARCH anytime" in text


def test_attendee_gets_time_location_and_calendar_link(create_request, sms, maya):
    request = create_request(maya, GUEST, location="Corner bakery")

    request.choose(2)

    assert sms.texts_by_handle[GUEST_PHONE][-1].splitlines() == [
        "Whenabouts: “Coffee” with Maya is on for Tue Feb 9 6:00pm–7:00pm (New York time).",
        "Where: Corner bakery",
        f"Add to calendar: https://whenabouts.example/r/{request.get_token()}/event.ics",
        "Reply DECLINE if you can’t make it.",
    ]


def test_unavailable_guest_is_told_how_to_join(create_request, sms, maya):
    request = create_request(maya, GUEST)
    request.record_guest_response(1)

    request.choose(2)

    assert sms.texts_by_handle[GUEST_PHONE][-1].endswith("Reply JOIN if you can make it.")


def test_organizer_sees_an_unreachable_guests_link(create_request, sms, maya):
    sms.errors_by_handle[GUEST_PHONE] = LANDLINE_ERROR

    request = create_request(maya, GUEST)

    guest = get_participant(request.get_detail(), "Raj")
    assert guest["deliveryFailure"] == "unreachable"
    assert guest["personalUrl"].endswith(request.get_token())


def test_unreachable_members_link_stays_private(create_request, sms, maya, sam):
    sms.errors_by_handle[sam.phone] = LANDLINE_ERROR

    member = get_participant(create_request(maya, sam).get_detail(), "Sam")

    assert (member["deliveryFailure"], member["personalUrl"]) == ("unreachable", None)


def test_delivery_failure_notifies_the_organizer(create_request, read_events, sms, maya):
    sms.errors_by_handle[GUEST_PHONE] = LANDLINE_ERROR

    create_request(maya, GUEST)

    assert read_events(maya)[-1][1] == "We couldn’t reach Raj. You can share their link."


@pytest.mark.parametrize(
    ("minutes", "expected"), [(45, "45 min"), (60, "1 hour"), (150, "2 hours 30 min")]
)
def test_format_duration(minutes, expected):
    assert format_duration(minutes) == expected
