import pytest

pytestmark = pytest.mark.usefixtures("dinner")


@pytest.mark.parametrize(
    "text", ["move dinner with Sam to friday 2h", "cancel the dinner with Sam", "how about friday?"]
)
def test_change_in_free_text_is_told_the_commands(maya, text):
    assert maya.send(text).startswith("“Dinner” hasn’t changed. To move it, reply SEARCH")


def test_title_that_only_starts_like_a_change_is_a_new_request(maya):
    assert maya.send("move furniture with Sam friday 2h").startswith("Finding times")


def test_organizers_remark_is_told_where_the_place_is_changed(maya):
    assert "change the place and the people in the app" in maya.send("at the noodle bar")


def test_remark_on_a_scheduled_request_does_not_offer_to_change_the_people(maya):
    maya.send("PICK 1")

    assert "You can change the place in the app." in maya.send("at the noodle bar")
