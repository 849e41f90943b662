from datetime import date

import pytest

from whenabouts.accounts.models import User
from whenabouts.profiles.holidays import list_skipped_holidays
from whenabouts.profiles.models import Profile


def list_holidays(region, first_date, last_date, *, skips_holidays=True):
    user, profile = User(holiday_region=region), Profile(skips_holidays=skips_holidays)
    return list_skipped_holidays(user, profile, first_date, last_date)


def test_range_includes_both_ends_across_a_new_year():
    christmas, new_year = date(2028, 12, 25), date(2029, 1, 1)

    assert list_holidays("CA", christmas, new_year) >= {christmas, new_year}


@pytest.mark.parametrize(
    ("region", "expected_dates"), [("GB-SCT", {date(2027, 11, 30)}), ("GB", set()), (None, set())]
)
def test_holidays_follow_the_region(region, expected_dates):
    assert list_holidays(region, date(2027, 11, 1), date(2027, 11, 30)) == expected_dates


def test_profile_can_turn_holidays_off():
    assert list_holidays("US", date(2027, 1, 1), date(2027, 1, 31), skips_holidays=False) == set()
