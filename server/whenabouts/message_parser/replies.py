"""Replies to a list of options: "1 3", "2-4", "all but 3", "1 works, 2 doesn't", "none"."""

import re
from dataclasses import dataclass, field

from whenabouts.message_parser.cursor import Cursor, restore_on_failure
from whenabouts.message_parser.numerals import CARDINALS, read_ordinal
from whenabouts.message_parser.results import ParsedReply, ReplyType
from whenabouts.message_parser.tokens import Token, tokenize_text
from whenabouts.message_parser.vocabulary import (
    CALENDAR_WORDS,
    COURTESY_WORDS,
    NEGATION_WORDS,
    create_word_set,
)

_REACTION_PATTERN = re.compile(
    r"(?:liked|loved|disliked|laughed at|emphasi[sz]ed|questioned|reacted .{1,20} to"
    r"|removed an? .{1,20} from|[^\w\"“]{1,12} to)\s{1,3}"
    r"(?:[\"“]|an? (?:image|message|link|attachment)\b)",
    re.IGNORECASE,
)
_MAX_SEPARATOR_COUNT = 3
_CLAUSE_ENDS = frozenset(".!?;\n,-")
_LIST_SEPARATORS = create_word_set(", . ; / & + - # ) ( and or") | {"\n"}
_EXCEPTIONS = "but|except|except for|excluding|besides|other than|apart from|minus"
_IDIOMS = (
    "can't wait|no problem|no prob|no worries|no preference|don't mind|all the best|count me in"
    "|i'm in"
)
_NEGATIONS = NEGATION_WORDS | create_word_set("nope nah out ❌ 👎 🚫 ✖ ✗")
_ALL_WORDS = create_word_set("all any anything anytime every everything whichever whatever either")
_REST_WORDS = create_word_set("rest others else otherwise")
_NONE_WORDS = create_word_set("none neither nothing")
_PREFERENCE_WORDS = create_word_set("best better prefer preferred preferably ideally ideal")
_APPROVAL_WORDS = _PREFERENCE_WORDS | create_word_set(
    "work works good great fine perfect free available yes yeah yep yup sure sounds sound ok okay"
    " can could doable ✅ 👍"
)
_NEUTRAL_WORDS = COURTESY_WORDS | create_word_set(
    "i i'm i'd i'll we we're we'd we'll me us my you it that those these them they the of for to"
    " is are am be would will do make take pick choose vote go going like love let's with and or"
    " option options opt number numbers num choice choices slot slots time times one ones both"
    " only just also too either really actually definitely totally still then so well though"
    " unfortunately afraid sadly oops change down looks look n x nor above"
)
_KNOWN_WORDS = _NEUTRAL_WORDS | _APPROVAL_WORDS | _NEGATIONS
_HEDGE_WORDS = CALENDAR_WORDS | create_word_set(
    "maybe might perhaps possibly probably unsure if depends tentative tentatively wait"
)


@dataclass
class _Clause:
    """`number_groups` has one list for each run of numbers, such as "1, 2 and 4"."""

    exception_word: str | None = None
    words: set[str] = field(default_factory=set)
    number_groups: list[list[int]] = field(default_factory=list)
    has_approval_after_numbers: bool = False
    has_negation_before_numbers: bool = False

    @property
    def numbers(self) -> set[int]:
        return {number for group in self.number_groups for number in group}

    @property
    def is_negated(self) -> bool:
        return bool(self.words & _NEGATIONS)


@dataclass
class _Answer:
    """`has_reservation` marks a remark such as "not sure", which only a refusal can carry."""

    accepted: set[int] = field(default_factory=set)
    rejected: set[int] = field(default_factory=set)
    accepts_all: bool = False
    rejects_all: bool = False
    has_reservation: bool = False


def is_reaction(text: str) -> bool:
    """Whether `text` is the message that a phone sends for a tapback, such as `Liked "…"`."""
    return _REACTION_PATTERN.match(text.strip()) is not None


def parse_reply_text(text: str, *, option_count: int) -> ParsedReply:
    """Return the options that `text` accepts. A reply that is not certain is invalid."""
    if is_reaction(text):
        return ParsedReply(ReplyType.REACTION, [])
    clauses = _split_clauses(tokenize_text(text), option_count)
    answer = _interpret_clauses(clauses, option_count) if clauses else None
    option_numbers = _select_options(answer, option_count) if answer else None
    if option_numbers is None:
        return ParsedReply(ReplyType.INVALID, [])
    return ParsedReply(ReplyType.SELECTION, option_numbers)


def _split_clauses(tokens: list[Token], option_count: int) -> list[_Clause] | None:
    """Return None if `tokens` hold a number that cannot be an option, such as "3pm" or "+1"."""
    cursor = Cursor(tokens)
    clauses = [_Clause()]
    while not cursor.is_at_end:
        clause = clauses[-1]
        if cursor.accept(_IDIOMS):
            continue
        if exception_word := cursor.accept(_EXCEPTIONS):
            clauses.append(_Clause(exception_word))
        elif numbers := _read_number_list(cursor, option_count):
            clause.has_negation_before_numbers |= clause.is_negated and not clause.number_groups
            clause.number_groups.append(numbers)
        elif cursor.peek().is_digits or (cursor.is_at("+|-") and _is_at_sign(cursor)):
            return None
        elif cursor.peek().value in _CLAUSE_ENDS:
            cursor.advance()
            clauses.append(_Clause())
        elif cursor.is_at("not") and clause.number_groups and cursor.peek(1).is_digits:
            clauses.append(_Clause(words={cursor.advance().value}))
        elif (token := cursor.advance()).is_word or token.value in _NEGATIONS | _APPROVAL_WORDS:
            clause.words.add(token.value)
            is_approval = token.value in _APPROVAL_WORDS
            clause.has_approval_after_numbers |= is_approval and bool(clause.number_groups)
    return [clause for clause in clauses if clause.words or clause.number_groups]


def _is_at_sign(cursor: Cursor) -> bool:
    return cursor.peek(1).is_digits and cursor.peek(1).is_attached and not cursor.peek().is_attached


def _read_number_list(cursor: Cursor, option_count: int) -> list[int] | None:
    numbers = _read_numbers(cursor, option_count)
    while numbers and (more_numbers := _read_separated_numbers(cursor, option_count)):
        numbers.extend(more_numbers)
    return numbers


@restore_on_failure
def _read_separated_numbers(cursor: Cursor, option_count: int) -> list[int] | None:
    for _ in range(_MAX_SEPARATOR_COUNT):
        if cursor.peek().value in _LIST_SEPARATORS - {"-"}:
            cursor.advance()
    return _read_numbers(cursor, option_count)


@restore_on_failure
def _read_numbers(cursor: Cursor, option_count: int) -> list[int] | None:
    """Read one number, a range, or digits typed without spaces ("135")."""
    token = cursor.peek()
    if token.is_digits and len(token.text) > 1:
        digits = [int(digit) for digit in cursor.advance().text]
        is_date_or_time = cursor.is_at("/|:|-") or cursor.peek(-2).value in ("/", ":", ".")
        return digits if len(set(digits)) == len(digits) and not is_date_or_time else None
    first = _read_number(cursor, option_count)
    # "2:30" is a time, and "1...3" could be a range or a list.
    following = cursor.copy()
    if first is None or (following.accept(":|. .|. . .") and following.peek().is_digits):
        return None
    following = cursor.copy()
    last = following.accept("-|to|through") and _read_number(following, option_count)
    if not isinstance(last, int):
        return [first]
    cursor.index = following.index
    is_chain = cursor.is_at("-") and cursor.peek(1).is_digits
    return None if is_chain or last <= first else list(range(first, last + 1))


@restore_on_failure
def _read_number(cursor: Cursor, option_count: int) -> int | None:
    token = cursor.peek()
    has_article = cursor.peek(-1).value == "the"
    ordinal = option_count if cursor.accept("last") else read_ordinal(cursor)
    if ordinal is not None:
        has_noun = cursor.accept("one|ones|option|options|slot|time")
        # "The 3rd" can be a date, and "the first two" is a count.
        is_unclear = (
            token.is_digits and has_article and not has_noun
        ) or cursor.peek().value in CARDINALS
        return None if is_unclear or cursor.peek().is_digits else ordinal
    if cursor.copy(1).is_at("of us"):
        return None
    if token.is_digits:
        return cursor.advance().number if len(token.text) == 1 else None
    is_pronoun = cursor.peek(-1).value in _ALL_WORDS | {"that", "this", "no", "which", "the"}
    return None if is_pronoun and token.value == "one" else cursor.accept_key(CARDINALS)


def _interpret_clauses(clauses: list[_Clause], option_count: int) -> _Answer | None:
    answer = _Answer()
    previous = _Clause()
    for clause in clauses:
        if not clause.number_groups:
            _apply_words(answer, clause, option_count)
        elif not _apply_numbers(answer, clause, previous):
            return None
        previous = clause
    return answer


def _apply_numbers(answer: _Answer, clause: _Clause, previous: _Clause) -> bool:
    """Record the numbers of `clause`, and return whether their meaning is certain."""
    if not clause.words <= _KNOWN_WORDS | {"all", "any"}:
        return False
    is_mixed = len(clause.number_groups) > 1 or (
        clause.has_negation_before_numbers and clause.has_approval_after_numbers
    )
    if clause.is_negated:
        answer.rejected |= clause.numbers
        return not is_mixed
    # "All but 3 work" excludes 3, while "all are fine but 3 is best" does not.
    follows_answer = bool(previous.words & _APPROVAL_WORDS or previous.number_groups)
    is_approved = bool(clause.words & _APPROVAL_WORDS) or "also" in clause.words
    is_contrast = clause.exception_word == "but" and (
        previous.is_negated or (follows_answer and is_approved)
    )
    if clause.exception_word and not is_contrast:
        answer.rejected |= clause.numbers
        is_subset = answer.accepts_all or clause.numbers <= answer.accepted
        answer.accepted -= clause.numbers
        return is_subset and not clause.words & _PREFERENCE_WORDS
    answer.accepted |= clause.numbers
    return True


def _apply_words(answer: _Answer, clause: _Clause, option_count: int) -> None:
    all_words = _ALL_WORDS | _REST_WORDS | ({"both"} if option_count == 2 else set())
    is_refusal = clause.is_negated or bool(clause.words & _NONE_WORDS)
    if not clause.words <= _KNOWN_WORDS | _NONE_WORDS | all_words:
        # A remark such as "see you there" is ignored, unless it could qualify the answer.
        answer.has_reservation |= bool(
            is_refusal or clause.exception_word or clause.words & _HEDGE_WORDS
        )
    elif is_refusal and clause.words & _REST_WORDS:
        answer.has_reservation |= not answer.accepted
    elif clause.words & _NONE_WORDS or (
        is_refusal and clause.words & {"any", "either", "anything"}
    ):
        answer.rejects_all = True
    elif is_refusal:
        answer.has_reservation = True
    elif clause.words & all_words:
        # After numbers, "either works" refers to those numbers.
        answer.accepts_all |= not answer.accepted or bool(clause.words & _REST_WORDS)


def _select_options(answer: _Answer, option_count: int) -> list[int] | None:
    options = set(range(1, option_count + 1))
    if answer.rejects_all or 0 in answer.accepted:
        return None if answer.accepts_all or answer.accepted - {0} or answer.rejected else []
    if answer.has_reservation:
        return None
    if not answer.accepted | answer.rejected <= options or answer.accepted & answer.rejected:
        return None
    if answer.accepts_all:
        return sorted(options - answer.rejected)
    return sorted(answer.accepted) or None
