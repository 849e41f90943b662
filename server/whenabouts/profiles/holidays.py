"""The public holidays that a profile keeps free."""

from datetime import date
from functools import lru_cache

import holidays

from whenabouts.accounts.models import User
from whenabouts.profiles.models import Profile


@lru_cache(maxsize=1024)
def _compute_holidays_of_year(region: str, year: int) -> frozenset[date]:
    country_code, _, subdivision_code = region.partition("-")
    return frozenset(
        holidays.country_holidays(country_code, subdiv=subdivision_code or None, years=year)
    )


def list_skipped_holidays(
    user: User, profile: Profile, first_date: date, last_date: date
) -> frozenset[date]:
    """Return the holidays that `profile` skips from `first_date` to `last_date`, inclusive."""
    if user.holiday_region is None or not profile.skips_holidays:
        return frozenset()
    return frozenset(
        holiday
        for year in range(first_date.year, last_date.year + 1)
        for holiday in _compute_holidays_of_year(user.holiday_region, year)
        if first_date <= holiday <= last_date
    )
