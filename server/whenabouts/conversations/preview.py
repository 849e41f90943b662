"""What New Request's one-line input shows while its text is typed. It changes nothing."""

from whenabouts.accounts.handles import load_channel_links
from whenabouts.accounts.models import User
from whenabouts.conversations.name_resolution import NameResolver, is_mention, is_phone_number
from whenabouts.conversations.request_parts import PersonReference, RequestParts
from whenabouts.conversations.request_problems import list_problems
from whenabouts.conversations.request_reader import load_request_reader
from whenabouts.conversations.schemas import (
    ParsedPerson,
    ParsedProblem,
    PersonCandidate,
    PersonMatch,
    RequestPreview,
    RequestTextInput,
)
from whenabouts.message_parser import StartTimeRange, get_implied_time_of_day
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.request_schemas import TimeOfDayChoice
from whenabouts.scheduling.time_filters import get_time_of_day_choice, serialize_time


def build_preview(
    unit_of_work: UnitOfWork, user: User, text_input: RequestTextInput
) -> RequestPreview:
    reader = load_request_reader(unit_of_work, user, region_code=text_input.region_code)
    parsed = reader.parse_text(text_input.text, profile_id=text_input.profile_id)
    parts = RequestParts(title=parsed.title, profile_id=reader.find_named_profile_id(parsed.title))
    parts.merge(parsed)
    today = reader.get_today(parts.profile_id or text_input.profile_id)
    resolver = NameResolver(unit_of_work, user)
    linked_channels = load_channel_links(unit_of_work, user.id).keys()
    mention_channels = sorted(linked_channels - {ChannelType.SMS})
    return RequestPreview(
        title=parts.display_title if parts.title else None,
        people=[_build_person(resolver, person, mention_channels) for person in parts.people],
        duration_minutes=parts.duration_minutes,
        range_start=parts.range_start,
        range_end=parts.range_end,
        weekdays=parts.weekdays,
        time_of_day=_get_time_of_day(parts),
        implied_time_of_day=get_implied_time_of_day(parts.display_title),
        earliest_start_time=serialize_time(parts.earliest_start_time),
        latest_start_time=serialize_time(parts.latest_start_time),
        profile_id=parts.profile_id,
        is_recurring=parts.is_recurring,
        missing_parts=parts.list_missing_parts(),
        problems=[
            ParsedProblem(part=problem.part, message=problem.message)
            for problem in list_problems(parts, parsed.error_code, today=today)
        ],
    )


def _build_person(
    resolver: NameResolver, person: PersonReference, mention_channels: list[ChannelType]
) -> ParsedPerson:
    text = person.text
    candidates = [
        PersonCandidate(name=item.name, channel=item.channel, handle=item.handle)
        for item in resolver.find_candidates(person)
        # The form takes a handle, and the user has none for someone whom another person invited.
        if item.channel and item.handle
    ]
    match = PersonMatch.TYPED if is_phone_number(text) else PersonMatch.SAVED
    if is_mention(text) and not candidates:
        # The provider is asked on submission, not on every keystroke.
        match = PersonMatch.TYPED
        candidates = [
            PersonCandidate(name="", channel=channel, handle=text) for channel in mention_channels
        ]
    if len(candidates) != 1:
        match = PersonMatch.AMBIGUOUS if candidates else PersonMatch.UNKNOWN
    return ParsedPerson(text=text, match=match, candidates=candidates)


def _get_time_of_day(parts: RequestParts) -> TimeOfDayChoice:
    start_filter = StartTimeRange(parts.earliest_start_time, parts.latest_start_time)
    choice = get_time_of_day_choice(start_filter)
    is_implied = choice is TimeOfDayChoice.ANY and not parts.is_any_time
    return TimeOfDayChoice.AUTOMATIC if is_implied else choice
