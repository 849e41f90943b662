import pytest

from whenabouts.runtime.task_queue import TaskName

NEW_PHONE = "+12125550177"


def test_display_name_is_saved_as_one_trimmed_line(create_user):
    maya = create_user()

    maya.client.patch("/account", json={"displayName": "  Maya \n Chen\x00"})

    assert maya.client.get("/account").json()["displayName"] == "Maya Chen"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("displayName", "  "),
        ("displayName", "M" * 51),
        ("displayName", "Maya at example.com"),
        ("holidayRegion", "ZZ"),
        ("holidayRegion", "US-ZZ"),
    ],
)
def test_invalid_value_is_refused_beside_its_field(create_user, field, value):
    response = create_user().client.patch("/account", json={field: value})

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [field]


def test_omitted_field_keeps_its_value(create_user):
    maya = create_user("Maya")
    maya.client.patch("/account", json={"holidayRegion": "gb-sct"})

    account = maya.client.patch("/account", json={}).json()

    assert (account["displayName"], account["holidayRegion"]) == ("Maya", "GB-SCT")


def test_null_clears_the_holiday_region(create_user):
    maya = create_user()
    maya.client.patch("/account", json={"holidayRegion": "US"})

    maya.client.patch("/account", json={"holidayRegion": None})

    assert maya.client.get("/account").json()["holidayRegion"] is None


@pytest.mark.parametrize("destination", [NEW_PHONE, "maya@example.com"])
def test_verified_destination_signs_the_account_in(codes, create_user, destination):
    maya = create_user()

    codes.verify_destination(destination, client=maya.client)

    assert codes.verify_destination(destination).json()["account"]["id"] == str(maya.id)


def test_replaced_number_no_longer_signs_the_account_in(codes, create_user):
    maya = create_user()

    codes.verify_destination(NEW_PHONE, client=maya.client)

    assert codes.verify_destination(maya.phone).json()["account"]["id"] != str(maya.id)


def test_sms_channel_moves_to_the_new_number(codes, create_user):
    maya = create_user()

    codes.verify_destination(NEW_PHONE, client=maya.client)

    assert maya.client.get("/channels").json()[0]["label"] == "(212) 555-0177"


def test_new_number_claims_its_guest_participations(codes, create_user, task_queue):
    maya = create_user()

    codes.verify_destination(NEW_PHONE, client=maya.client)

    assert [task[1:] for task in task_queue.pending_tasks] == [
        (TaskName.CLAIM_PARTICIPATIONS, (str(maya.id),))
    ]


def test_verification_can_be_repeated_after_a_lost_response(codes, create_user):
    maya = create_user()
    code = codes.request_code(NEW_PHONE, client=maya.client)
    codes.submit_code(NEW_PHONE, code, client=maya.client)

    assert codes.submit_code(NEW_PHONE, code, client=maya.client).json()["phone"] == NEW_PHONE


def test_number_of_another_account_is_refused(codes, create_user):
    maya, sam = create_user("Maya"), create_user("Sam")

    response = codes.verify_destination(sam.phone, client=maya.client)

    assert (response.status_code, response.json()["code"]) == (409, "destination_taken")
    assert maya.client.get("/account").json()["phone"] == maya.phone


def test_other_account_is_not_revealed_without_the_code(codes, create_user):
    maya, sam = create_user("Maya"), create_user("Sam")

    member_response = codes.submit_code(sam.phone, "123456", client=maya.client)
    stranger_response = codes.submit_code(NEW_PHONE, "123456", client=maya.client)

    assert member_response.json() == stranger_response.json()


def test_account_code_is_not_a_sign_in_code(codes, create_user):
    code = codes.request_code(NEW_PHONE, client=create_user().client)

    assert codes.submit_code(NEW_PHONE, code).status_code == 422


def test_account_code_does_not_work_for_another_user(codes, create_user):
    code = codes.request_code(NEW_PHONE, client=create_user("Maya").client)

    assert codes.submit_code(NEW_PHONE, code, client=create_user("Sam").client).status_code == 422
