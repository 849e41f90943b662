from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import select, update

from tests.support.codes import build_wrong_code
from whenabouts.accounts.models import User, VerificationCode
from whenabouts.runtime.task_queue import TaskName

PHONE = "+12125550142"
IDEMPOTENCY_KEY = str(uuid4())


def submit_in_parallel(codes, code, *, request_count):
    with ThreadPoolExecutor(request_count) as executor:
        return list(executor.map(lambda _: codes.submit_code(PHONE, code), range(request_count)))


@pytest.mark.parametrize(("field", "destination"), [("phone", PHONE), ("email", "a@example.com")])
def test_first_sign_in_creates_an_account_to_onboard(codes, field, destination):
    account = codes.sign_in(destination).get("/account").json()

    assert account[field] == destination
    assert account["isOnboarded"] is False


def test_later_sign_in_returns_the_same_account(codes, create_user):
    maya = create_user(phone=PHONE)

    response = codes.verify_destination("(212) 555-0142")

    assert response.json()["account"]["id"] == str(maya.id)


@pytest.mark.parametrize("template", ["{} {}", "{}-{}", " {}{}.\n"])
def test_code_is_accepted_as_people_type_it(codes, template):
    code = codes.request_code(PHONE)

    assert codes.submit_code(PHONE, template.format(code[:3], code[3:])).status_code == 200


@pytest.mark.parametrize("typed_code", ["", "12345", "1234567", "abcdef"])
def test_malformed_code_is_refused_beside_its_field(codes, typed_code):
    response = codes.submit_code(PHONE, typed_code)

    assert response.json()["fields"] == {"code": "Enter the 6-digit code."}


def test_code_works_once(codes):
    code = codes.request_code(PHONE)

    responses = submit_in_parallel(codes, code, request_count=4)

    assert Counter(response.status_code for response in responses) == {200: 1, 422: 3}


def test_sign_in_can_be_repeated_after_a_lost_response(codes):
    code = codes.request_code(PHONE)
    first_response = codes.submit_code(PHONE, code, idempotencyKey=IDEMPOTENCY_KEY)

    second_response = codes.submit_code(PHONE, code, idempotencyKey=IDEMPOTENCY_KEY)

    assert second_response.json()["account"] == first_response.json()["account"]


@pytest.mark.parametrize("other_key", [None, str(uuid4())], ids=["no key", "another key"])
def test_used_code_is_refused_without_its_idempotency_key(codes, other_key):
    code = codes.request_code(PHONE)
    codes.submit_code(PHONE, code, idempotencyKey=IDEMPOTENCY_KEY)

    assert codes.submit_code(PHONE, code, idempotencyKey=other_key).status_code == 422


@pytest.mark.parametrize(("age_seconds", "expected_status_code"), [(599, 200), (600, 422)])
def test_code_lasts_ten_minutes(codes, clock, age_seconds, expected_status_code):
    code = codes.request_code(PHONE)

    clock.advance(seconds=age_seconds)

    assert codes.submit_code(PHONE, code).status_code == expected_status_code


@pytest.mark.parametrize(("wrong_guess_count", "expected_status_code"), [(4, 200), (5, 422)])
def test_code_allows_five_tries(codes, wrong_guess_count, expected_status_code):
    code = codes.request_code(PHONE)

    for _ in range(wrong_guess_count):
        codes.submit_code(PHONE, build_wrong_code(code))

    assert codes.submit_code(PHONE, code).status_code == expected_status_code


def test_parallel_guesses_get_five_tries_in_total(codes, session_factory):
    code = codes.request_code(PHONE)

    responses = submit_in_parallel(codes, build_wrong_code(code), request_count=12)

    error_codes = Counter(response.json()["code"] for response in responses)
    assert error_codes == {"wrong_code": 4, "code_expired": 8}
    with session_factory() as session:
        assert session.scalar(select(VerificationCode.attempt_count)) == 5


def test_repeated_request_keeps_the_first_code_valid(codes):
    first_code = codes.request_code(PHONE)
    codes.request_code(PHONE)

    assert codes.submit_code(PHONE, first_code).status_code == 200


def test_sign_in_uses_up_the_other_codes_of_that_destination(codes):
    first_code = codes.request_code(PHONE)
    codes.sign_in(PHONE)

    assert codes.submit_code(PHONE, first_code).json()["code"] == "code_expired"


def test_code_does_not_work_for_another_destination(codes):
    code = codes.request_code(PHONE)

    assert codes.submit_code("+12125550143", code).status_code == 422


def test_phone_sign_in_claims_the_guest_participations(codes, task_queue):
    account = codes.verify_destination(PHONE).json()["account"]

    assert [task[1:] for task in task_queue.pending_tasks] == [
        (TaskName.CLAIM_PARTICIPATIONS, (account["id"],))
    ]


def test_user_pending_deletion_signs_in_and_sees_the_erasure_date(
    codes, create_user, clock, session_factory
):
    create_user(phone=PHONE)
    with session_factory.begin() as session:
        session.execute(update(User).values(deletion_requested_at=clock.now))

    account = codes.sign_in(PHONE).get("/account").json()

    assert account["erasureDate"] == "2027-03-08T14:00:00Z"
