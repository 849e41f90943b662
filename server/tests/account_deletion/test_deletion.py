import pytest
from sqlalchemy import func, select

from tests.support.requests import GUEST, GUEST_PHONE, build_local_time, get_participant
from whenabouts.calendars.models import BusyBlock, CalendarConnection


def test_acceptance_12_deletion_signs_out_and_the_next_sign_in_shows_it_pending(
    maya, delete_account, codes
):
    delete_account(maya.client).raise_for_status()

    assert maya.client.get("/account").status_code == 401
    account = codes.verify_destination(maya.phone).json()["account"]
    assert account["erasureDate"] == "2027-03-08T14:00:00Z"


@pytest.mark.parametrize("confirmation", ["", "DELET", "yes"])
def test_deletion_without_the_word_changes_nothing(maya, delete_account, confirmation):
    response = delete_account(maya.client, confirmation)

    assert response.json()["fields"] == {"confirmation": "Type DELETE to confirm."}
    assert maya.client.get("/account").json()["erasureDate"] is None


def test_word_is_accepted_as_a_phone_keyboard_types_it(maya, delete_account):
    assert delete_account(maya.client, "Delete ").status_code == 200


def test_deletion_signs_out_other_devices(maya, delete_account, codes):
    other_device = codes.sign_in(maya.phone)

    delete_account(maya.client)

    assert other_device.get("/account").status_code == 401


def test_repeated_deletion_keeps_the_erasure_date(maya, delete_account, codes, clock):
    expected_date = delete_account(maya.client).json()["erasureDate"]
    clock.advance(days=10)

    response = delete_account(codes.sign_in(maya.phone))

    assert response.json()["erasureDate"] == expected_date


def test_deletion_removes_calendar_tokens_and_busy_blocks(
    maya, delete_account, connect_calendar, session_factory
):
    account = connect_calendar(maya, [(build_local_time(9, 18), build_local_time(9, 19))])

    delete_account(maya.client)

    with session_factory() as session:
        assert session.scalar(select(func.count()).select_from(CalendarConnection)) == 0
        assert session.scalar(select(func.count()).select_from(BusyBlock)) == 0
    assert not account.refresh_tokens


def test_deletion_cancels_organized_requests_with_notice(
    maya, sam, delete_account, create_request, sms
):
    request = create_request(maya, sam, GUEST)

    delete_account(maya.client)

    assert request.get_detail(sam)["status"] == "cancelled"
    assert sms.texts_by_handle[GUEST_PHONE][-1] == "Whenabouts: Maya Okonkwo cancelled “Coffee”."


def test_deletion_declines_other_participations(maya, sam, delete_account, create_request):
    request = create_request(sam, {"name": "Maya", "handle": maya.phone}, GUEST)

    delete_account(maya.client)

    assert get_participant(request.get_detail(), "Maya")["status"] == "declined"


def test_user_pending_deletion_gets_no_invitation(maya, sam, delete_account, create_request, sms):
    delete_account(maya.client)

    create_request(sam, maya)

    assert sms.texts_by_handle[maya.phone] == []


def test_user_pending_deletion_cannot_use_the_app(maya, delete_account, codes):
    delete_account(maya.client)

    assert codes.sign_in(maya.phone).get("/goals").json()["code"] == "deletion_pending"


def test_keeping_the_account_restores_its_use(maya, delete_account, codes):
    delete_account(maya.client)
    client = codes.sign_in(maya.phone)

    account = client.post("/account/keep").json()

    assert account["erasureDate"] is None
    assert [profile["name"] for profile in client.get("/profiles").json()] == ["Social"]
