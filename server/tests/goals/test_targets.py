import pytest

FOUR_GET_TOGETHERS = {"metric": "count", "target": 4}


def test_new_user_has_twelve_empty_months_ending_with_the_current_one(maya):
    overview = maya.client.get("/goals").json()

    months = [month["month"] for month in overview["history"]]
    assert (len(months), months[0], months[-1]) == (12, "2026-03", "2027-02")
    assert {(month["goal"], month["progress"]) for month in overview["history"]} == {(None, 0)}


def test_days_left_excludes_today(maya):
    assert maya.client.get("/goals").json()["daysLeft"] == 20


def test_user_without_a_profile_gets_months_in_utc(create_user):
    assert create_user(has_profile=False).client.get("/goals").json()["timeZone"] == "UTC"


def test_saving_again_replaces_the_goal(maya):
    maya.client.put("/goals/2027-02", json=FOUR_GET_TOGETHERS)

    maya.client.put("/goals/2027-02", json={"metric": "hours", "target": 100})

    assert maya.client.get("/goals").json()["current"]["goal"] == {"metric": "hours", "target": 100}


def test_deleting_a_goal_can_be_repeated(maya):
    maya.client.put("/goals/2027-02", json=FOUR_GET_TOGETHERS)
    maya.client.delete("/goals/2027-02")

    response = maya.client.delete("/goals/2027-02")

    assert response.json()["current"]["goal"] is None


def test_deleting_a_goal_leaves_other_users_goals(maya, create_user):
    maya.client.put("/goals/2027-02", json=FOUR_GET_TOGETHERS)

    create_user("Sam").client.delete("/goals/2027-02")

    assert maya.client.get("/goals").json()["current"]["goal"] == FOUR_GET_TOGETHERS


@pytest.mark.parametrize(
    ("metric", "target", "expected_message"),
    [
        ("count", 0, "Use 1 or more."),
        ("count", 61, "A goal can be up to 60 get-togethers."),
        ("hours", 101, "Use 100 or less."),
    ],
)
def test_target_outside_its_metrics_range_is_refused(maya, metric, target, expected_message):
    response = maya.client.put("/goals/2027-02", json={"metric": metric, "target": target})

    assert response.json()["fields"] == {"target": expected_message}


@pytest.mark.parametrize("month", ["2027-13", "2027-2", "0000-01", "february"])
def test_malformed_month_is_refused(maya, month):
    assert maya.client.put(f"/goals/{month}", json=FOUR_GET_TOGETHERS).status_code == 422


def test_new_month_offers_the_previous_target(maya, clock):
    maya.client.put("/goals/2027-01", json={"metric": "hours", "target": 10})
    maya.client.put("/goals/2027-02", json=FOUR_GET_TOGETHERS)
    clock.advance(days=21)

    overview = maya.client.get("/goals").json()

    assert (overview["current"]["goal"], overview["suggestedGoal"]) == (None, FOUR_GET_TOGETHERS)


def test_month_with_a_goal_offers_no_target(maya):
    maya.client.put("/goals/2027-01", json=FOUR_GET_TOGETHERS)

    overview = maya.client.put("/goals/2027-02", json=FOUR_GET_TOGETHERS).json()

    assert overview["suggestedGoal"] is None
