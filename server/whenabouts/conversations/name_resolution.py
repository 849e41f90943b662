"""Finds whom a typed name, `@handle` or number can mean. It never searches all users."""

from collections.abc import Iterable, Sequence
from functools import cached_property

from sqlalchemy import select

from whenabouts.accounts.handles import ChannelHandle
from whenabouts.accounts.models import User
from whenabouts.contacts.names import matches_name
from whenabouts.contacts.service import load_contacts
from whenabouts.conversations.request_parts import PersonReference
from whenabouts.providers.channels.protocol import ChannelType, PermanentChannelError
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.inputs import Invitee
from whenabouts.scheduling.loading import HAS_ACCESS, build_request_query
from whenabouts.scheduling.models import Participant, SchedulingRequest
from whenabouts.scheduling.names import UNNAMED_GUEST, get_name, get_person_key

RECENT_REQUEST_COUNT = 25


def is_phone_number(text: str) -> bool:
    return text.startswith("+")


def is_mention(text: str) -> bool:
    return text.startswith("@")


class NameResolver:
    """Looks among the user's contacts, their recent requests and the given workspaces.

    `workspace_handles` are the user's own Slack and Discord handles, in order of preference.
    Without any, no provider is called. A bare name is looked up only on `message_channel`.
    """

    def __init__(
        self,
        unit_of_work: UnitOfWork,
        user: User,
        *,
        workspace_handles: Sequence[ChannelHandle] = (),
        message_channel: ChannelType | None = None,
    ) -> None:
        self._unit_of_work = unit_of_work
        self._user = user
        self._workspace_handles = workspace_handles
        self._message_channel = message_channel

    def find_candidates(self, person: PersonReference) -> list[Invitee]:
        text = person.text
        if is_phone_number(text):
            saved_name = next((item.name for item in self._contacts if item.handle == text), "")
            name = person.label if person.name else saved_name
            return [Invitee(name=name, channel=ChannelType.SMS, handle=text)]
        if is_mention(text):
            matches = self._search_workspaces(text[1:], self._workspace_handles)
            return matches or self._search_known_people(text)
        current = [item for item in self._workspace_handles if item[0] is self._message_channel]
        return self._search_known_people(text) or self._search_workspaces(text, current)

    def _search_known_people(self, name: str) -> list[Invitee]:
        return _filter_by_name(self._contacts, name) or _filter_by_name(self._recent_people, name)

    def _search_workspaces(self, name: str, handles: Iterable[ChannelHandle]) -> list[Invitee]:
        for channel, own_handle in handles:
            try:
                people = self._unit_of_work.providers.channels[channel].find_people(
                    own_handle, name
                )
            except PermanentChannelError:
                continue
            # The sender matches only if nobody else has that name.
            if matches := [item for item in people if item.handle != own_handle] or people:
                return [
                    Invitee(
                        name=item.display_name,
                        channel=channel,
                        handle=item.handle,
                        time_zone=item.time_zone,
                    )
                    for item in matches
                ]
        return []

    @cached_property
    def _contacts(self) -> list[Invitee]:
        return [
            Invitee(name=contact.name, channel=contact.channel, handle=contact.handle)
            for contact in load_contacts(self._unit_of_work, self._user.id)
        ]

    @cached_property
    def _recent_people(self) -> list[Invitee]:
        request_ids = select(Participant.request_id).where(
            Participant.user_id == self._user.id, HAS_ACCESS
        )
        requests = self._unit_of_work.session.scalars(
            build_request_query()
            .where(SchedulingRequest.id.in_(request_ids))
            .order_by(SchedulingRequest.created_at.desc())
            .limit(RECENT_REQUEST_COUNT)
        )
        people_by_key: dict[str, Invitee] = {}
        for request in requests:
            for participant in request.participants:
                if invitee := self._build_invitee(request, participant):
                    people_by_key.setdefault(get_person_key(participant), invitee)
        return list(people_by_key.values())

    def _build_invitee(self, request: SchedulingRequest, person: Participant) -> Invitee | None:
        """Use a handle only if this user entered it. Other people's guests stay private."""
        name = get_name(person)
        if person.user_id == self._user.id or name == UNNAMED_GUEST:
            return None
        if request.organizer_id == self._user.id and person.handle:
            return Invitee(name=name, channel=person.channel, handle=person.handle)
        return Invitee(name=name, user_id=person.user_id) if person.is_member else None


def _filter_by_name(people: Iterable[Invitee], name: str) -> list[Invitee]:
    return [person for person in people if matches_name(name, person.name)]
