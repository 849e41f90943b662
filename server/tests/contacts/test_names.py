import pytest

from whenabouts.contacts.names import matches_name


@pytest.mark.parametrize(
    ("typed_name", "full_name"),
    [
        ("sam", "Sam Rivera"),
        ("@SAM  rivera", "Sam Rivera"),
        ("Jose", "José García"),
        ("Zoë", "Zoe"),
        ("soren", "Søren"),
        ("mary jane", "Mary-Jane Lee"),
        ("D'Arcy", "D’Arcy"),
        ("dr lee", "Dr. Lee"),
        ("李明", "李明"),
    ],
)
def test_name_matches(typed_name, full_name):
    assert matches_name(typed_name, full_name)


@pytest.mark.parametrize(
    ("typed_name", "full_name"),
    [("Sam", "Samantha"), ("Lee", "Sam Lee"), ("Sam Lee", "Sam"), ("", "Sam"), ("@", "")],
)
def test_name_does_not_match(typed_name, full_name):
    assert not matches_name(typed_name, full_name)
