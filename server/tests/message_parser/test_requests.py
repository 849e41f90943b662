from itertools import permutations

import pytest

from tests.message_parser.support import parse_request


@pytest.mark.parametrize("parts", list(permutations(["with Ravi and Ines", "next Friday", "2h"])))
def test_order_of_parts_does_not_matter(parts):
    expected = parse_request("chess with Ravi and Ines next Friday 2h")
    assert parse_request(f"chess {' '.join(parts)}") == expected


@pytest.mark.parametrize(
    "text",
    [
        "chess\u00a0with\u00a0Ravi\u00a06/24\u00a02h",
        "ｃｈｅｓｓ with Ravi ６/２４ ２ｈ",
        "“chess with Ravi 6/24 2h”",
        "  chess\r\nwith Ravi\r\n6/24\r\n2h  ",
        "chess with Ravi — 6/24 — 2h!!! ♟️",
        "chess with Ra\u200bvi 6/24 2h",
    ],
)
def test_typographic_variant_equals_the_plain_text(text):
    assert parse_request(text) == parse_request("chess with Ravi 6/24 2h")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("", ["who", "when", "duration"]),
        ("chess with", ["who", "when", "duration"]),
        ("with Ravi", ["when", "duration"]),
        ("tomorrow", ["who", "duration"]),
        ("90", ["who", "when"]),
        ("2h this week", ["who"]),
        ("chess with Ravi Friday", ["duration"]),
        ("chess with Ravi Friday 1h", []),
    ],
)
def test_missing_parts_are_listed_in_order(text, expected):
    assert parse_request(text).missing_parts == expected


def test_rejected_part_is_not_also_missing():
    assert parse_request("chess with Ravi yesterday 9h").missing_parts == []
