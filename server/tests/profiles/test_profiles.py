from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from whenabouts.runtime.task_queue import TaskName

WINDOW = {"weekday": 0, "start": "09:00", "end": "17:00"}
WORK_PROFILE = {
    "name": "Work",
    "timeZone": "Europe/London",
    "windows": [WINDOW],
    "minNoticeHours": 4,
    "bufferMinutes": 15,
    "maxPerDay": 2,
    "skipsHolidays": True,
}


def save_profile(user, profile_id=None, **fields):
    return user.client.put(f"/profiles/{profile_id or uuid4()}", json=WORK_PROFILE | fields)


def get_default_flags(user):
    return {item["name"]: item["isDefault"] for item in user.client.get("/profiles").json()}


def test_first_profile_is_stored_as_the_default(create_user):
    sam, profile_id = create_user("Sam", has_profile=False), str(uuid4())

    save_profile(sam, profile_id)

    assert sam.client.get("/profiles").json() == [
        WORK_PROFILE | {"id": profile_id, "isDefault": True}
    ]


def test_first_profile_completes_onboarding(create_user):
    sam = create_user("Sam", has_profile=False)

    save_profile(sam)

    assert sam.client.get("/account").json()["isOnboarded"] is True


def test_only_the_first_profile_claims_participations(create_user, task_queue):
    sam = create_user("Sam", has_profile=False)

    save_profile(sam)
    save_profile(sam)

    assert [task[1:] for task in task_queue.pending_tasks] == [
        (TaskName.CLAIM_PARTICIPATIONS, (str(sam.id),)),
        (TaskName.RANK_USER_REQUESTS, (str(sam.id),)),
    ]


def test_second_profile_leaves_the_default(maya):
    save_profile(maya)

    assert get_default_flags(maya) == {"Social": True, "Work": False}


def test_saving_an_existing_id_updates_that_profile(maya):
    save_profile(maya, maya.profile_id, name="Friends")

    assert get_default_flags(maya) == {"Friends": True}


def test_another_users_profile_cannot_be_updated(maya, create_user):
    response = save_profile(create_user("Sam"), maya.profile_id)

    assert response.status_code == 404
    assert get_default_flags(maya) == {"Social": True}


def test_another_users_profile_cannot_become_the_default(maya, create_user):
    response = create_user("Sam").client.post(f"/profiles/{maya.profile_id}/default")

    assert response.status_code == 404


def test_another_users_profile_cannot_be_deleted(maya, create_user):
    save_profile(maya)

    response = create_user("Sam").client.delete(f"/profiles/{maya.profile_id}")

    assert response.status_code == 404
    assert get_default_flags(maya) == {"Social": True, "Work": False}


@pytest.mark.parametrize(
    "fields",
    [
        {"name": "W", "minNoticeHours": 0, "bufferMinutes": 0, "maxPerDay": 1},
        {"name": "W" * 40, "minNoticeHours": 168, "bufferMinutes": 60, "maxPerDay": 10},
        {"windows": [WINDOW] * 70},
        {"windows": [{"weekday": 6, "start": "22:00", "end": "02:00"}]},
        {"timeZone": "Asia/Calcutta"},
    ],
)
def test_values_at_the_bounds_are_accepted(maya, fields):
    assert save_profile(maya, **fields).status_code == 200


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"name": " "}, "name"),
        ({"name": "W" * 41}, "name"),
        ({"timeZone": "Mars/Olympus"}, "timeZone"),
        ({"minNoticeHours": -1}, "minNoticeHours"),
        ({"minNoticeHours": 169}, "minNoticeHours"),
        ({"bufferMinutes": -1}, "bufferMinutes"),
        ({"bufferMinutes": 61}, "bufferMinutes"),
        ({"maxPerDay": 0}, "maxPerDay"),
        ({"maxPerDay": 11}, "maxPerDay"),
        ({"windows": []}, "windows"),
        ({"windows": [WINDOW] * 71}, "windows"),
        ({"windows": [WINDOW | {"weekday": 7}]}, "windows.0.weekday"),
        ({"windows": [WINDOW | {"start": "25:00"}]}, "windows.0.start"),
        ({"windows": [WINDOW | {"end": "17:60"}]}, "windows.0.end"),
    ],
)
def test_value_out_of_bounds_is_refused_beside_its_field(maya, fields, expected_field):
    response = save_profile(maya, **fields)

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [expected_field]


def test_default_can_be_changed(maya):
    work_id = save_profile(maya).json()["id"]

    maya.client.post(f"/profiles/{work_id}/default")

    assert get_default_flags(maya) == {"Social": False, "Work": True}


def test_acceptance_9_one_of_two_profiles_is_deleted_and_the_last_is_not(maya):
    work_id = save_profile(maya).json()["id"]

    first_response = maya.client.delete(f"/profiles/{work_id}")
    last_response = maya.client.delete(f"/profiles/{maya.profile_id}")

    assert (first_response.status_code, last_response.status_code) == (204, 409)
    assert last_response.json()["message"].startswith("You need at least one profile.")
    assert get_default_flags(maya) == {"Social": True}


def test_deleting_the_default_moves_it(maya):
    save_profile(maya)

    maya.client.delete(f"/profiles/{maya.profile_id}")

    assert get_default_flags(maya) == {"Work": True}


def test_deletion_can_be_repeated(maya):
    work_id = save_profile(maya).json()["id"]
    maya.client.delete(f"/profiles/{work_id}")

    assert maya.client.delete(f"/profiles/{work_id}").status_code == 204


def test_parallel_deletions_leave_one_default_profile(maya):
    for index in range(7):
        save_profile(maya, name=f"Work {index}")
    paths = [f"/profiles/{profile['id']}" for profile in maya.client.get("/profiles").json()]

    with ThreadPoolExecutor(len(paths)) as executor:
        list(executor.map(maya.client.delete, paths))

    assert list(get_default_flags(maya).values()) == [True]
