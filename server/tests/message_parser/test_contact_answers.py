import pytest

from whenabouts.message_parser import ContactAnswer, parse_contact_answer

RAVI = ContactAnswer("Ravi", "+13125550175")
INES = ContactAnswer("Ines", "+12065550133")


@pytest.mark.parametrize(
    "text",
    [
        "Ravi 312 555 0175, Ines 206 555 0133",
        "Ravi 3125550175 Ines 2065550133",
        "Ravi’s number is (312) 555-0175 and Ines is +1 206 555 0133, thanks",
        "Ravi\n312.555.0175\nInes\n206.555.0133",
        "312 555 0175 for Ravi, 206 555 0133 for Ines",
        "3125550175 Ravi 2065550133 Ines",
    ],
)
def test_names_are_paired_with_numbers(text):
    assert parse_contact_answer(text, region_code="US") == [RAVI, INES]


def test_name_is_paired_with_a_handle():
    expected = [ContactAnswer("Mary Ann", "@mary.ann")]
    assert parse_contact_answer("Mary Ann: @mary.ann", region_code="US") == expected


def test_bare_numbers_have_no_name():
    expected = [ContactAnswer(None, "+13125550175"), ContactAnswer(None, "+12065550133")]
    assert parse_contact_answer("it's 3125550175, 2065550133", region_code="US") == expected


@pytest.mark.parametrize(
    "text", ["Ravi 555 0175, Ines 2065550133", "Ravi 555 0175 Ines 2065550133"]
)
def test_name_with_an_invalid_number_is_left_out(text):
    assert parse_contact_answer(text, region_code="US") == [INES]


@pytest.mark.parametrize("text", ["", "no idea", "1 3", "chess with 3125550175 tomorrow 1h"])
def test_other_text_is_no_answer(text):
    assert parse_contact_answer(text, region_code="US") == []
