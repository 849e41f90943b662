"""The demo requests. Days count from today, so the data looks the same on any date."""

from dataclasses import dataclass, field
from datetime import time

from dev.demo.people import ANA, JO, LEE, MAYA, PRIYA, RAJ, SAM, Person
from whenabouts.scheduling.enums import RequestStatus


@dataclass(frozen=True)
class DemoRequest:
    title: str
    invitees: list[Person]
    status: RequestStatus
    first_day: int
    day_count: int = 5
    duration_minutes: int = 120
    latest_start_time: time | None = None
    organizer: Person = MAYA
    location: str | None = None
    note: str | None = None
    replies: dict[Person, list[int]] = field(default_factory=dict)
    """The option numbers that each invitee picked."""


CURRENT_REQUESTS = [
    DemoRequest(
        "Coffee with Ana",
        [ANA],
        RequestStatus.SCHEDULED,
        first_day=1,
        duration_minutes=45,
        location="Corner bakery",
        replies={ANA: [1, 2]},
    ),
    DemoRequest(
        "Play date",
        [JO, LEE],
        RequestStatus.SCHEDULED,
        first_day=9,
        location="Prospect Park",
        replies={JO: [1, 3], LEE: [1, 2]},
    ),
    DemoRequest("Movie night", [SAM, RAJ], RequestStatus.CANCELLED, first_day=2),
    DemoRequest(
        "Morning hike",
        [ANA, LEE],
        RequestStatus.FAILED,
        first_day=6,
        latest_start_time=time(9),
    ),
    DemoRequest(
        "Study group",
        [MAYA, ANA, PRIYA],
        RequestStatus.OPEN,
        first_day=5,
        duration_minutes=90,
        organizer=SAM,
        replies={ANA: [1, 2], PRIYA: [2, 4]},
    ),
    DemoRequest(
        "Dinner",
        [SAM, LEE, ANA, RAJ],
        RequestStatus.OPEN,
        first_day=2,
        day_count=7,
        location="Noodle bar on 5th",
        note="Booked under Maya",
        replies={SAM: [2, 3], LEE: [1, 3], ANA: [3, 4]},
    ),
    DemoRequest("Book club", [ANA, PRIYA, JO], RequestStatus.SEARCHING, first_day=14, day_count=14),
]

_PAST_OCCASIONS = [
    ("Board games", [SAM, RAJ, JO]),
    ("Drinks", [ANA, PRIYA]),
    ("Brunch", [LEE, ANA]),
    ("Climbing", [SAM]),
    ("Trivia night", [SAM, ANA, LEE, RAJ]),
]
_PAST_MEETING_DAYS = [-362, -340, -325, -300, -291, -284, -268, -255, -246, -238, -230, -214]
_PAST_MEETING_DAYS += [-199, -185, -176, -168, -150, -141, -128, -119, -110, -103, -88, -74]
_PAST_MEETING_DAYS += [-66, -58, -51, -44, -36, -28, -20, -7]


def list_past_requests() -> list[DemoRequest]:
    """Return a year of meetings, oldest first, and one request that expired."""
    requests = []
    for index, first_day in enumerate(_PAST_MEETING_DAYS):
        title, invitees = _PAST_OCCASIONS[index % len(_PAST_OCCASIONS)]
        replies = {person: [1] for person in invitees}
        requests.append(
            DemoRequest(title, invitees, RequestStatus.SCHEDULED, first_day, replies=replies)
        )
    return [*requests, DemoRequest("Picnic", [LEE, RAJ], RequestStatus.EXPIRED, first_day=-6)]
