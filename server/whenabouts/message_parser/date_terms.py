"""The value of one date phrase."""

from dataclasses import dataclass
from datetime import date, timedelta

# A longer range is rejected in any case, so its remaining dates are not listed.
_MAX_LISTED_DAYS = 100


@dataclass(frozen=True)
class DateTerm:
    """The dates that a phrase means by itself. With no dates and no weekdays, it is invalid.

    A term with `weekdays` ("Friday", "weekends") instead filters another term, if there is one.
    `week_dates` replaces `dates` under such a filter, as in "Monday in two weeks".
    `is_month` allows a cut to 30 days. `is_tentative` is as in `DayPattern`.
    """

    dates: frozenset[date] = frozenset()
    weekdays: frozenset[int] = frozenset()
    week_dates: frozenset[date] = frozenset()
    is_month: bool = False
    is_excluded: bool = False
    is_recurring: bool = False
    is_tentative: bool = False

    @property
    def is_valid(self) -> bool:
        return bool(self.dates or self.weekdays)


INVALID_DATE_TERM = DateTerm()


def list_dates(first_date: date, day_count: int) -> frozenset[date]:
    offsets = range(min(day_count, _MAX_LISTED_DAYS))
    return frozenset(first_date + timedelta(days=offset) for offset in offsets)


def list_dates_between(first_date: date, last_date: date) -> frozenset[date]:
    return list_dates(first_date, (last_date - first_date).days + 1)
