"""The test logins, and the guests who appear in their requests."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from dev.calendars.seed import connect_stand_in_calendar
from whenabouts.accounts.models import ChannelLink, User
from whenabouts.core.phone_numbers import format_phone_number
from whenabouts.profiles.models import Profile, StoredWindow
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.runtime.runtime import Runtime
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.inputs import Invitee

TIME_ZONE = "America/New_York"


@dataclass(frozen=True)
class Person:
    name: str
    handle: str
    channel: ChannelType = ChannelType.SMS

    def to_invitee(self) -> Invitee:
        return Invitee(name=self.name.split()[0], channel=self.channel, handle=self.handle)


MAYA = Person("Maya Chen", "+12125550142")
SAM = Person("Sam Rivera", "+12125550143")
ANA = Person("Ana Torres", "+12125550144")
NOOR = Person("Noor Haddad", "+12125550145")

LEE = Person("Lee", "+16465550151")
RAJ = Person("Raj", "+16465550152")
PRIYA = Person("Priya", "T0DEMO:U0PRIYA03", ChannelType.SLACK)
JO = Person("Jo", "100000000000000003", ChannelType.DISCORD)

TEST_LOGINS = {
    MAYA: "plans in every status, calendars and goals",
    SAM: "a member of Maya's plans",
    ANA: "a member with no calendar",
    NOOR: "an empty account",
}


def _build_windows(weekdays: range, start: str, end: str) -> list[StoredWindow]:
    return [{"weekday": weekday, "start": start, "end": end} for weekday in weekdays]


SOCIAL_WINDOWS = [
    *_build_windows(range(4), "18:00", "21:30"),
    *_build_windows(range(4, 5), "18:00", "23:00"),
    *_build_windows(range(5, 7), "10:00", "22:00"),
]
WORK_WINDOWS = _build_windows(range(5), "09:00", "17:00")


def _add_profile(
    unit_of_work: UnitOfWork, user: User, name: str, windows: list[StoredWindow]
) -> UUID:
    profile = Profile(
        id=uuid4(),
        user_id=user.id,
        name=name,
        time_zone=TIME_ZONE,
        windows=windows,
        min_notice_hours=4,
        buffer_minutes=15,
        max_per_day=2,
        skips_holidays=True,
        created_at=unit_of_work.now,
    )
    unit_of_work.session.add(profile)
    return profile.id


def _add_link(unit_of_work: UnitOfWork, user: User, link: Person) -> None:
    is_sms = link.channel is ChannelType.SMS
    unit_of_work.session.add(
        ChannelLink(
            user_id=user.id,
            type=link.channel,
            external_handle=link.handle,
            label=format_phone_number(link.handle) if is_sms else link.name,
            connected_at=unit_of_work.now,
        )
    )


def _add_user(unit_of_work: UnitOfWork, person: Person) -> User:
    user = User(
        display_name=person.name,
        phone=person.handle,
        holiday_region="US",
        created_at=unit_of_work.now,
    )
    unit_of_work.session.add(user)
    unit_of_work.session.flush()
    user.default_profile_id = _add_profile(unit_of_work, user, "Social", SOCIAL_WINDOWS)
    _add_link(unit_of_work, user, person)
    return user


def create_test_logins(runtime: Runtime) -> dict[Person, UUID]:
    """Create an account for each test login, and return the user ids."""
    with UnitOfWork(runtime) as unit_of_work:
        users = {person: _add_user(unit_of_work, person) for person in TEST_LOGINS}
        _add_profile(unit_of_work, users[MAYA], "Work", WORK_WINDOWS)
        slack_account = Person(MAYA.name, "T0DEMO:U0MAYA001", ChannelType.SLACK)
        _add_link(unit_of_work, users[MAYA], slack_account)
    return {person: user.id for person, user in users.items()}


def connect_calendars(runtime: Runtime, user_ids: dict[Person, UUID]) -> None:
    connect_stand_in_calendar(runtime, user_ids[MAYA], "maya@example.com", TIME_ZONE)
    connect_stand_in_calendar(runtime, user_ids[MAYA], "maya@work.example", TIME_ZONE)
    connect_stand_in_calendar(runtime, user_ids[SAM], "sam@example.com", TIME_ZONE)
