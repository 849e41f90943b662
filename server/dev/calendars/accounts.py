"""The stand-in accounts, and the weekly appointments in their calendars."""

from calendar import FRIDAY, MONDAY, SATURDAY, SUNDAY, THURSDAY, TUESDAY, WEDNESDAY
from dataclasses import dataclass
from datetime import time
from typing import NamedTuple

from whenabouts.providers.calendars.protocol import CalendarProviderType


class Appointment(NamedTuple):
    """In the time zone of the user who connected the account."""

    weekday: int
    start: time
    end: time


@dataclass(frozen=True)
class StandInCalendar:
    name: str
    appointments: list[Appointment]
    is_owned: bool = True


@dataclass(frozen=True)
class StandInAccount:
    provider: CalendarProviderType
    address: str
    name: str
    calendars: list[StandInCalendar]


TUESDAY_EVENING = Appointment(TUESDAY, time(18), time(19, 30))
DAILY_MEETINGS = [
    Appointment(weekday, time(9, 30), time(10)) for weekday in range(MONDAY, SATURDAY)
]

_ACCOUNTS = [
    StandInAccount(
        CalendarProviderType.GOOGLE,
        "maya@example.com",
        "Maya Chen",
        [
            StandInCalendar("Personal", [TUESDAY_EVENING]),
            StandInCalendar("Running club", [Appointment(SATURDAY, time(9), time(11))]),
            StandInCalendar("Volunteering", [Appointment(SUNDAY, time(13), time(15))]),
            StandInCalendar(
                "Sam’s shifts", [Appointment(FRIDAY, time(16), time(22))], is_owned=False
            ),
        ],
    ),
    StandInAccount(
        CalendarProviderType.GOOGLE,
        "sam@example.com",
        "Sam",
        [StandInCalendar("Personal", [TUESDAY_EVENING, Appointment(FRIDAY, time(16), time(22))])],
    ),
    StandInAccount(
        CalendarProviderType.GOOGLE,
        "family@example.com",
        "Family",
        [StandInCalendar("Family", [Appointment(SUNDAY, time(17), time(20))])],
    ),
    StandInAccount(
        CalendarProviderType.OUTLOOK,
        "maya@work.example",
        "Maya Chen",
        [
            StandInCalendar("Calendar", [*DAILY_MEETINGS, TUESDAY_EVENING]),
            StandInCalendar("On call", [Appointment(WEDNESDAY, time(17), time(19))]),
        ],
    ),
    StandInAccount(
        CalendarProviderType.OUTLOOK,
        "lee@work.example",
        "Lee",
        [StandInCalendar("Calendar", [*DAILY_MEETINGS, Appointment(THURSDAY, time(17), time(19))])],
    ),
]
ACCOUNTS_BY_ADDRESS = {account.address: account for account in _ACCOUNTS}
