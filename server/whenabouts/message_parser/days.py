"""Single days: "tomorrow", "next Friday", "March 19th", "3/19", "the 20th of next month"."""

from dataclasses import dataclass, replace
from datetime import date, timedelta

from whenabouts.message_parser.cursor import Cursor, restore_on_failure
from whenabouts.message_parser.numerals import read_cardinal, read_digits, read_ordinal
from whenabouts.message_parser.time_of_day import DAY_PARTS, is_at_quantity
from whenabouts.message_parser.vocabulary import ACTIVITY_WORDS, MONTHS, WEEKDAYS, create_word_set

_SEARCH_DAYS = 366
_MONTH_FIRST_REGIONS = create_word_set("US CA PR GU VI AS MP PH FM MH PW BZ CN JP KR TW HU LT MN")
_DAY_OFFSETS = {
    "yesterday": -1,
    "last night": -1,
    "today": 0,
    "later today": 0,
    "tonight": 0,
    "later tonight": 0,
    "tomorrow": 1,
    "2 moro": 1,
    "2 morrow": 1,
    "day after tomorrow": 2,
    "the day after tomorrow": 2,
}
_HOLIDAYS = {
    "new year's day": (1, 1),
    "new years day": (1, 1),
    "valentine's day": (2, 14),
    "valentines day": (2, 14),
    "juneteenth": (6, 19),
    "halloween": (10, 31),
    "christmas eve": (12, 24),
    "christmas": (12, 25),
    "christmas day": (12, 25),
    "boxing day": (12, 26),
    "new year's eve": (12, 31),
    "new years eve": (12, 31),
    "nye": (12, 31),
}
_RELATIVE_DAY_NAMES = "|".join(_DAY_OFFSETS)
_HOLIDAY_NAMES = "|".join(_HOLIDAYS)
_WEEK_OFFSETS = {"last": -1, "next": 1}


@dataclass(frozen=True)
class DateContext:
    reference_date: date
    region_code: str

    def get_monday(self, week_offset: int = 0) -> date:
        return get_monday(self.reference_date) + timedelta(weeks=week_offset)

    def get_month_start(self, month_offset: int = 0) -> date:
        years, month_index = divmod(self.reference_date.month - 1 + month_offset, 12)
        return date(self.reference_date.year + years, month_index + 1, 1)


@dataclass(frozen=True)
class DayPattern:
    """The fields of a date that a text states.

    `is_tentative` marks words that are no date when they describe a noun ("the 2nd interview").
    """

    year: int | None = None
    month: int | None = None
    day: int | None = None
    weekday: int | None = None
    is_tentative: bool = False

    @classmethod
    def from_date(cls, value: date) -> "DayPattern":
        return cls(value.year, value.month, value.day)

    @property
    def is_bare_weekday(self) -> bool:
        return self.day is None

    def find_date(self, earliest_date: date) -> date | None:
        """Return the first match in the stated year, or else in the year from `earliest_date`."""
        first_date = date(self.year, 1, 1) if self.year else earliest_date
        for ordinal in range(first_date.toordinal(), first_date.toordinal() + _SEARCH_DAYS):
            candidate = date.fromordinal(ordinal)
            if (
                self.day in (None, candidate.day)
                and self.month in (None, candidate.month)
                and self.weekday in (None, candidate.weekday())
                and self.year in (None, candidate.year)
            ):
                return candidate
        return None


def get_monday(value: date) -> date:
    return value - timedelta(days=value.weekday())


def read_day(cursor: Cursor, context: DateContext) -> DayPattern | None:
    return (
        _read_relative_day(cursor, context)
        or _read_weekday(cursor, context)
        or _read_calendar_day(cursor, context)
        or _read_holiday(cursor)
    )


@restore_on_failure
def read_day_number(cursor: Cursor) -> DayPattern | None:
    """Read "19", "19th" or "the nineteenth"."""
    cursor.accept("the")
    if is_at_quantity(cursor):
        return None
    day = read_ordinal(cursor)
    if day is None:
        day = read_cardinal(cursor)
    starts_numeric_date = cursor.is_at("/") and cursor.peek(1).is_digits
    if day is None or day > 99 or cursor.is_inside_word or starts_numeric_date:
        return None
    return DayPattern(day=day)


@restore_on_failure
def read_month_reference(cursor: Cursor, context: DateContext) -> DayPattern | None:
    """Read the month that follows a day: "of April", "Apr 2028", "of next month"."""
    cursor.accept_attached(".|-")
    cursor.accept("of|in|day of")
    if relative_month := cursor.accept("this month|the month|next month"):
        month_start = context.get_month_start(1 if relative_month == "next month" else 0)
        return DayPattern(month_start.year, month_start.month)
    month = cursor.accept_key(MONTHS)
    return DayPattern(read_year(cursor), month) if month else None


@restore_on_failure
def read_year(cursor: Cursor) -> int | None:
    cursor.accept_attached(".|,|-")
    year = read_digits(cursor)
    return year if year and 2000 <= year < 2100 else None


@restore_on_failure
def _read_relative_day(cursor: Cursor, context: DateContext) -> DayPattern | None:
    if name := cursor.accept(_RELATIVE_DAY_NAMES):
        return DayPattern.from_date(context.reference_date + timedelta(days=_DAY_OFFSETS[name]))
    # The day part of "this evening" is left for the time grammar.
    if cursor.accept("this|early this|later this|late this") and cursor.peek().value in DAY_PARTS:
        return DayPattern.from_date(context.reference_date)
    return None


@restore_on_failure
def _read_weekday(cursor: Cursor, context: DateContext) -> DayPattern | None:
    modifier = cursor.accept("this|this coming|coming|this upcoming|upcoming|next|last")
    name = cursor.peek().value
    weekday = cursor.accept_key(WEEKDAYS)
    if weekday is None:
        return None
    if calendar_day := _read_date_after_weekday(cursor, context):
        return replace(calendar_day, weekday=weekday)
    if modifier in _WEEK_OFFSETS:
        monday = context.get_monday(_WEEK_OFFSETS[modifier])
        return replace(DayPattern.from_date(monday + timedelta(days=weekday)), weekday=weekday)
    is_common_word = name in ("sat", "sun") and not modifier
    is_tentative = is_common_word and cursor.peek().value not in ACTIVITY_WORDS
    return DayPattern(weekday=weekday, is_tentative=is_tentative)


@restore_on_failure
def _read_date_after_weekday(cursor: Cursor, context: DateContext) -> DayPattern | None:
    cursor.accept(".|,|. ,")
    has_parenthesis = cursor.accept("(")
    has_article = cursor.is_at("the")
    pattern = _read_calendar_day(cursor, context)
    if has_parenthesis:
        cursor.accept(")")
    return replace(pattern, is_tentative=False) if pattern and has_article else pattern


def _read_calendar_day(cursor: Cursor, context: DateContext) -> DayPattern | None:
    return (
        _read_month_then_day(cursor)
        or _read_numeric_date(cursor, context)
        or _read_day_then_month(cursor, context)
        or _read_ordinal_day(cursor)
    )


@restore_on_failure
def _read_month_then_day(cursor: Cursor) -> DayPattern | None:
    month = cursor.accept_key(MONTHS)
    if month is None:
        return None
    cursor.accept_attached(".|-")
    pattern = read_day_number(cursor)
    return replace(pattern, month=month, year=read_year(cursor)) if pattern else None


@restore_on_failure
def _read_day_then_month(cursor: Cursor, context: DateContext) -> DayPattern | None:
    day = read_day_number(cursor)
    if day is None or _read_month_then_day(cursor.copy()):
        return None
    month = read_month_reference(cursor, context)
    return replace(month, day=day.day) if month else None


@restore_on_failure
def _read_ordinal_day(cursor: Cursor) -> DayPattern | None:
    if not cursor.accept("the") and (cursor.peek().is_word or cursor.peek(-1).value.endswith("'s")):
        return None
    day = read_ordinal(cursor)
    return DayPattern(day=day, is_tentative=True) if day and day <= 31 else None


@restore_on_failure
def _read_numeric_date(cursor: Cursor, context: DateContext) -> DayPattern | None:
    first = read_digits(cursor)
    separator = cursor.accept_attached("/|-|.")
    if first is None or not separator or not cursor.peek().is_attached or is_at_quantity(cursor):
        return None
    second = read_digits(cursor)
    if second is None:
        return None
    third = _read_third_field(cursor, separator)
    if 2000 <= first < 2100 and third is not None:
        return DayPattern(first, second, third)
    if max(first, second) > 31:
        return None
    is_month_first = context.region_code.upper() in _MONTH_FIRST_REGIONS
    month, day = (first, second) if is_month_first else (second, first)
    if third is not None:
        year = 2000 + third if third < 100 else third
        return DayPattern(year, month, day) if 2000 <= year < 2100 else None
    # Without a year, "3-5" could be hours or days, and "3.5" is a decimal number.
    is_date = {
        "/": True,
        "-": month <= 12 < day,
        ".": not is_month_first and (day > 12 or cursor.is_at(".")),
    }[separator]
    return DayPattern(month=month, day=day) if is_date else None


@restore_on_failure
def _read_third_field(cursor: Cursor, separator: str) -> int | None:
    has_separator = cursor.accept_attached(separator)
    return read_digits(cursor) if has_separator and cursor.peek().is_attached else None


def _read_holiday(cursor: Cursor) -> DayPattern | None:
    is_topic = cursor.peek(-1).value in ("for", "about", "plan", "planning", "discuss")
    name = None if is_topic else cursor.accept(_HOLIDAY_NAMES)
    if name is None:
        return None
    month, day = _HOLIDAYS[name]
    return DayPattern(month=month, day=day, is_tentative=True)
