"""Creates users directly in the database, with a signed-in HTTP client."""

import itertools
from dataclasses import dataclass
from uuid import UUID, uuid4

from fastapi.testclient import TestClient

from whenabouts.accounts.models import ChannelLink, User
from whenabouts.accounts.tokens import start_session
from whenabouts.profiles.models import Profile
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.runtime.unit_of_work import UnitOfWork

WEEKDAY_EVENINGS = [{"weekday": weekday, "start": "18:00", "end": "21:00"} for weekday in range(5)]
DEFAULT_PROFILE_FIELDS = {
    "name": "Social",
    "time_zone": "America/New_York",
    "windows": WEEKDAY_EVENINGS,
    "min_notice_hours": 0,
    "buffer_minutes": 0,
    "max_per_day": 3,
    "skips_holidays": True,
}


@dataclass
class SignedInUser:
    id: UUID
    name: str
    phone: str
    profile_id: UUID | None
    token: str
    client: TestClient


class UserFactory:
    def __init__(self, runtime, api):
        self._runtime = runtime
        self._api = api
        self._phone_numbers = (f"+1415555{index:04d}" for index in itertools.count(101))

    def __call__(self, name="Maya", *, phone=None, has_profile=True, **profile_fields):
        """Create a user with an SMS link and, by default, a profile for weekday evenings."""
        phone = phone or next(self._phone_numbers)
        profile_id = uuid4() if has_profile else None
        with UnitOfWork(self._runtime) as unit_of_work:
            session, now = unit_of_work.session, unit_of_work.now
            user = User(
                display_name=name, phone=phone, default_profile_id=profile_id, created_at=now
            )
            session.add(user)
            session.flush()
            session.add(
                ChannelLink(
                    user_id=user.id,
                    type=ChannelType.SMS,
                    external_handle=phone,
                    label=phone,
                    connected_at=now,
                )
            )
            if has_profile:
                fields = DEFAULT_PROFILE_FIELDS | profile_fields
                session.add(Profile(id=profile_id, user_id=user.id, created_at=now, **fields))
            token = start_session(unit_of_work, user)
        client = TestClient(self._api, headers={"Authorization": f"Bearer {token}"})
        return SignedInUser(user.id, name, phone, profile_id, token, client)
