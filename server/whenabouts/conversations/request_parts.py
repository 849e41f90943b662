"""The parts of a request that one or more messages have stated so far."""

import re
import string
from dataclasses import replace
from datetime import date, time
from uuid import UUID

from pydantic import BaseModel

from whenabouts.message_parser import (
    ParsedRequest,
    RequestErrorCode,
    RequestPart,
    UnclearPhrase,
    get_implied_time_of_day,
)
from whenabouts.message_parser.vocabulary import MONTHS, WEEKDAYS
from whenabouts.scheduling.inputs import DEFAULT_TITLE, Invitee, RequestFields

_EXPLICIT_DATE_WORDS = {"this", "next", "/", "st", "nd", "rd", "th", *MONTHS}


class PersonReference(BaseModel):
    text: str
    """A name, an `@handle` or an E.164 number, as the parser returned it."""
    name: str = ""
    """The name that the sender wrote beside a number or handle."""
    candidates: list[Invitee] | None = None
    """Those whom `text` can mean. None until it has been looked up."""

    @property
    def label(self) -> str:
        """How the sender knows this person. "@sam" becomes "Sam", and "deShawn" stays."""
        label = self.name or self.text.removeprefix("@")
        return string.capwords(label) if label.islower() else label

    @property
    def is_unknown(self) -> bool:
        return self.candidates == []

    @property
    def is_ambiguous(self) -> bool:
        return len(self.candidates or []) > 1


class RequestParts(BaseModel):
    title: str | None = None
    profile_id: UUID | None = None
    people: list[PersonReference] = []
    duration_minutes: int | None = None
    range_start: date | None = None
    range_end: date | None = None
    weekdays: list[int] | None = None
    is_recurring: bool = False
    earliest_start_time: time | None = None
    latest_start_time: time | None = None
    is_any_time: bool = False
    unclear_phrases: list[UnclearPhrase] = []

    @property
    def display_title(self) -> str:
        title = self.title or DEFAULT_TITLE
        # "dinner" becomes "Dinner", and "iOS sync" stays.
        return title[0].upper() + title[1:] if title.split()[0].islower() else title

    def list_missing_parts(self) -> list[RequestPart]:
        values_by_part = {
            RequestPart.WHO: self.people,
            RequestPart.WHEN: self.range_start,
            RequestPart.DURATION: self.duration_minutes,
        }
        return [part for part, value in values_by_part.items() if not value]

    def list_questioned_people(self) -> list[PersonReference]:
        """Return the first ambiguous person, or else all unknown ones: the next question's."""
        ambiguous_people = [person for person in self.people if person.is_ambiguous]
        return ambiguous_people[:1] or [person for person in self.people if person.is_unknown]

    def build_fields(self) -> RequestFields | None:
        """Return None while the dates or the duration are missing."""
        if self.range_start is None or self.range_end is None or self.duration_minutes is None:
            return None
        return RequestFields(
            title=self.display_title,
            profile_id=self.profile_id,
            duration_minutes=self.duration_minutes,
            range_start=self.range_start,
            range_end=self.range_end,
            weekdays=self.weekdays,
            earliest_start_time=self.earliest_start_time,
            latest_start_time=self.latest_start_time,
            is_any_time=self.is_any_time,
        )

    def clear_dates(self) -> None:
        self.range_start = self.range_end = self.weekdays = None
        self.is_recurring = False

    def merge(self, parsed: ParsedRequest) -> None:
        """Add the people in `parsed`, and replace each other part that it mentions.

        A part whose new value was rejected becomes missing.
        """
        mentioned_parts = list_mentioned_parts(parsed)
        self.unclear_phrases = [
            *(phrase for phrase in self.unclear_phrases if phrase.part not in mentioned_parts),
            *parsed.unclear_phrases,
        ]
        if RequestPart.WHO in mentioned_parts:
            self._add_people(parsed)
        if RequestPart.DURATION in mentioned_parts:
            self.duration_minutes = parsed.duration_minutes
        if RequestPart.WHEN in mentioned_parts:
            self._merge_dates(parsed)
        if RequestPart.TIME_OF_DAY in mentioned_parts:
            self.earliest_start_time = parsed.earliest_start_time
            self.latest_start_time = parsed.latest_start_time
            # "dinner anytime next week" is about the days, and is still in the evening.
            is_meal = get_implied_time_of_day(self.display_title) is not None
            is_about_days = is_meal and RequestPart.WHEN in mentioned_parts
            self.is_any_time = parsed.is_any_time and not is_about_days

    def _add_people(self, parsed: ParsedRequest) -> None:
        if parsed.error_code is RequestErrorCode.TOO_MANY_PARTICIPANTS:
            return
        known_texts = {person.text.casefold() for person in self.people}
        self.people += [
            PersonReference(text=text, name=parsed.names_by_phone_number.get(text, ""))
            for text in parsed.participants
            if text.casefold() not in known_texts
        ]

    def _merge_dates(self, parsed: ParsedRequest) -> None:
        # "weekends" and "next month" complete each other, in either order.
        if self.range_start is None or parsed.range_start is not None or not parsed.weekdays:
            earlier_weekdays = self.weekdays if self.range_start is None else None
            self.range_start, self.range_end = parsed.range_start, parsed.range_end
            self.weekdays = earlier_weekdays
            self.is_recurring = parsed.is_recurring
        self.weekdays = parsed.weekdays or self.weekdays


PARTS_BY_ERROR_CODE = {
    RequestErrorCode.DURATION_OUT_OF_RANGE: RequestPart.DURATION,
    RequestErrorCode.RANGE_TOO_LONG: RequestPart.WHEN,
    RequestErrorCode.RANGE_IN_PAST: RequestPart.WHEN,
    RequestErrorCode.TOO_MANY_PARTICIPANTS: RequestPart.WHO,
}


def flag_ambiguous_weekday(parsed: ParsedRequest, text: str, parts: RequestParts) -> ParsedRequest:
    """Mark a bare weekday as unclear if it falls before the dates that `parts` already has.

    For a request in next week, "Thursday" can be this week's or that week's.
    """
    if not (parsed.range_end and parts.range_start and parsed.range_end < parts.range_start):
        return parsed
    words = set(re.findall(r"[a-z]+|/", text.casefold()))
    if words.isdisjoint(WEEKDAYS) or not words.isdisjoint(_EXPLICIT_DATE_WORDS):
        return parsed
    phrases = [*parsed.unclear_phrases, UnclearPhrase(RequestPart.WHEN, text)]
    return replace(parsed, range_start=None, range_end=None, weekdays=None, unclear_phrases=phrases)


def list_mentioned_parts(parsed: ParsedRequest) -> set[RequestPart]:
    """Return the parts for which the text has a value, whether valid, rejected or unclear."""
    has_time_of_day = (
        parsed.is_any_time
        or parsed.earliest_start_time is not None
        or parsed.latest_start_time is not None
    )
    values_by_part = {
        RequestPart.WHO: parsed.participants,
        RequestPart.WHEN: parsed.range_start or parsed.weekdays,
        RequestPart.DURATION: parsed.duration_minutes,
        RequestPart.TIME_OF_DAY: has_time_of_day,
    }
    parts = {part for part, value in values_by_part.items() if value}
    parts |= {phrase.part for phrase in parsed.unclear_phrases}
    if parsed.error_code:
        parts.add(PARTS_BY_ERROR_CODE[parsed.error_code])
    return parts
