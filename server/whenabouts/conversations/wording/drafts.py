"""Questions and refusals on the way from a message to a request."""

from collections.abc import Sequence

from whenabouts.conversations.answer_words import has_digits
from whenabouts.conversations.context import MessageContext
from whenabouts.conversations.name_resolution import is_mention
from whenabouts.conversations.request_parts import PersonReference, RequestParts
from whenabouts.conversations.request_problems import Problem
from whenabouts.conversations.wording.general import HOW_TO_PLAN, build_sign_up_url
from whenabouts.conversations.wording.participations import quote_title
from whenabouts.conversations.wording.problems import quote_text
from whenabouts.core.text import join_lines, join_words
from whenabouts.message_parser import RequestPart
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.scheduling.inputs import Invitee
from whenabouts.scheduling.names import format_person
from whenabouts.scheduling.wording.messages import SERVICE_NAME

_PART_NAMES = {
    RequestPart.WHO: "who’s coming",
    RequestPart.WHEN: "when",
    RequestPart.TIME_OF_DAY: "what time of day",
    RequestPart.DURATION: "how long",
}
_PART_EXAMPLES = {
    RequestPart.WHO: "Sam and Lee",
    RequestPart.WHEN: "this week",
    RequestPart.TIME_OF_DAY: "7pm",
    RequestPart.DURATION: "2h",
}
_EXAMPLE_NUMBERS = ("212-555-0142", "646-555-0178")


def _name_parts(parts: Sequence[RequestPart]) -> str:
    return join_words([_PART_NAMES[part] for part in parts])


def build_parts_question(parts: RequestParts, problems: Sequence[Problem]) -> str:
    """Name every problem and every missing part in one message."""
    needed_parts = {*parts.list_missing_parts(), *(problem.part for problem in problems)}
    asked_parts = [part for part in _PART_NAMES if part in needed_parts]
    names = join_words([format_person(person.label) for person in parts.people])
    # Until it is looked up, a mention is a user id that means nothing to the sender.
    shows_names = names and not any(is_mention(person.text) for person in parts.people)
    subject = f"“{parts.display_title}”" + (f" with {names}" if shows_names else "")
    example = ", ".join(_PART_EXAMPLES[part] for part in asked_parts)
    if asked_parts == [RequestPart.WHO] and parts.people:
        question = "Send their name or number again, or SKIP to leave them out."
    else:
        question = f"{subject}: {_name_parts(asked_parts)}? Reply like “{example}”."
    return join_lines(*dict.fromkeys(problem.message for problem in problems), question)


def build_candidate_question(person: PersonReference) -> str:
    labels = [_describe_candidate(candidate) for candidate in person.candidates or []]
    has_duplicates = len(set(labels)) < len(labels)
    return join_lines(
        f"Which {person.label} do you mean?",
        *(f"{number}) {label}" for number, label in enumerate(labels, start=1)),
        "Reply with the number from this list, or 0 for someone else.",
        "If you can’t tell them apart, @mention the right one." if has_duplicates else None,
    )


def _describe_candidate(candidate: Invitee) -> str:
    if candidate.channel is ChannelType.SMS and candidate.handle:
        return f"{candidate.name}, {format_person(candidate.handle)}"
    return f"{candidate.name} on {candidate.channel.title() if candidate.channel else SERVICE_NAME}"


def build_handle_question(
    channel: ChannelType, parts: RequestParts, people: Sequence[PersonReference]
) -> str:
    mentions = [person.text for person in people if is_mention(person.text)]
    names = [person.label for person in people]
    intro = f"We couldn’t find {join_words(mentions, 'or')}. " if mentions else ""
    handle = "phone number" if channel is ChannelType.SMS else "phone number or @name"
    if len(people) == 1:
        question = f"What’s {names[0]}’s {handle}? We’ll save it for next time."
    else:
        example = ", ".join(map(" ".join, zip(names, _EXAMPLE_NUMBERS, strict=False)))
        question = (
            f"How do we reach {join_words(names)}? Send each name with a {handle}, "
            f"like “{example}”. We’ll save them for next time."
        )
    if len(parts.people) == 1:
        return f"{intro}{question} Or reply NEVER MIND."
    return f"{intro}{question} To leave someone out, reply like SKIP {names[-1]}."


def build_unreachable_person_text(person: PersonReference, reason: str) -> str:
    return f"{reason} Send another number for {person.label}, or SKIP to leave them out."


def build_repeated_question(parts: RequestParts, text: str, question: str | None) -> str:
    people = parts.list_questioned_people()
    if has_digits(text) and people and people[0].is_unknown:
        intro = (
            f"We found no full phone number in {quote_text(text)}."
            if len(people) == 1
            else "We need a name and a full phone number for each person."
        )
        return join_lines(intro, question)
    dismissal_hint = (
        None if question and "NEVER MIND" in question else "To drop this, reply NEVER MIND."
    )
    return join_lines("We didn’t catch that.", question, dismissal_hint)


def build_title_refusal(reason: str) -> str:
    return f"{reason} Nobody was contacted. Send the request again with another title."


def build_discarded_text(parts: RequestParts) -> str:
    return join_lines(f"OK, we dropped “{parts.display_title}”. Nobody was contacted.", HOW_TO_PLAN)


def build_sign_up_text(context: MessageContext, missing_parts: Sequence[RequestPart]) -> str:
    is_sms = context.channel is ChannelType.SMS
    step = (
        "sign up with this number" if is_sms else f"sign up and connect {context.channel.title()}"
    )
    intro = f"To plan with {SERVICE_NAME}, get the free app and {step}"
    return _build_setup_text(context, intro, missing_parts)


def build_onboarding_text(context: MessageContext, missing_parts: Sequence[RequestPart]) -> str:
    intro = "First finish setting up in the app, so that we know when you like to meet"
    return _build_setup_text(context, intro, missing_parts)


def _build_setup_text(
    context: MessageContext, intro: str, missing_parts: Sequence[RequestPart]
) -> str:
    addition = f", and add {_name_parts(missing_parts)}" if missing_parts else ""
    return join_lines(
        build_invitation_hint(context),
        f"{intro}: {build_sign_up_url(context)}",
        f"Then send your request again{addition}. Nobody has been contacted.",
    )


def build_invitation_hint(context: MessageContext) -> str | None:
    """Help someone whose answer to an invitation, such as "1 with my wife", read as a request."""
    participation = next(
        (participation for participation in context.participations if participation.awaits_reply),
        None,
    )
    if participation is None:
        return None
    return (
        f"If that was your answer to {quote_title(participation)}, send only its letter "
        f"and the numbers that work, like {participation.participant.letter} 1 2."
    )
