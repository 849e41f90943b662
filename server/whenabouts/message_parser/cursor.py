"""The cursor that grammar rules read tokens from.

A rule is a function named `read_*`. It returns a value and advances the cursor, or returns None
and leaves the cursor unchanged. Rules look ahead a bounded distance, so a scan takes linear time.
"""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from functools import cache, wraps
from typing import Concatenate, ParamSpec, TypeVar

from whenabouts.message_parser.tokens import END_TOKEN, Token

_Parameters = ParamSpec("_Parameters")
_Value = TypeVar("_Value")


@dataclass
class Cursor:
    tokens: list[Token]
    index: int = 0

    @property
    def is_at_end(self) -> bool:
        return self.index >= len(self.tokens)

    @property
    def is_inside_word(self) -> bool:
        """Whether the position is between two parts of one word, such as "Q3" or "5k"."""
        previous, current = self.peek(-1), self.peek()
        return (
            current.is_attached
            and current.is_alphanumeric
            and previous.is_alphanumeric
            and not previous.text.endswith("/")
        )

    def peek(self, offset: int = 0) -> Token:
        index = self.index + offset
        return self.tokens[index] if 0 <= index < len(self.tokens) else END_TOKEN

    def advance(self) -> Token:
        token = self.peek()
        self.index += 1
        return token

    def copy(self, offset: int = 0) -> "Cursor":
        """Return an independent cursor, for lookahead."""
        return Cursor(self.tokens, self.index + offset)

    def accept(self, alternatives: str) -> str | None:
        """Consume and return the longest matching alternative of, for example, "by|up to"."""
        for values in _index_alternatives(alternatives).get(self.peek().value, ()):
            end_index = self.index + len(values)
            if [token.value for token in self.tokens[self.index : end_index]] == values:
                self.index = end_index
                return " ".join(values)
        return None

    def accept_attached(self, alternatives: str) -> str | None:
        """Like `accept`, but only if no whitespace precedes the match."""
        return self.accept(alternatives) if self.peek().is_attached else None

    def accept_key(self, values_by_word: Mapping[str, _Value]) -> _Value | None:
        """Consume one token that is a key of `values_by_word`, and return its value."""
        if self.peek().value not in values_by_word:
            return None
        return values_by_word[self.advance().value]

    def is_at(self, alternatives: str) -> bool:
        return self.copy().accept(alternatives) is not None


def restore_on_failure(
    rule: Callable[Concatenate[Cursor, _Parameters], _Value | None],
) -> Callable[Concatenate[Cursor, _Parameters], _Value | None]:
    """Decorate `rule` so that the cursor returns to its starting index if the result is None."""

    @wraps(rule)
    def apply_rule(
        cursor: Cursor, /, *args: _Parameters.args, **kwargs: _Parameters.kwargs
    ) -> _Value | None:
        start_index = cursor.index
        value = rule(cursor, *args, **kwargs)
        if value is None:
            cursor.index = start_index
        return value

    return apply_rule


@cache
def _index_alternatives(alternatives: str) -> dict[str, list[list[str]]]:
    index: dict[str, list[list[str]]] = {}
    for alternative in sorted(alternatives.split("|"), key=len, reverse=True):
        values = alternative.split(" ")
        index.setdefault(values[0], []).append(values)
    return index
