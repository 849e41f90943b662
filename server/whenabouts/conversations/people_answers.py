"""Applies the answer to a question about a draft's unknown or ambiguous names."""

from whenabouts.contacts.names import matches_name
from whenabouts.conversations.answer_words import parse_skip
from whenabouts.conversations.request_parts import PersonReference, RequestParts
from whenabouts.message_parser import (
    ContactAnswer,
    ReplyType,
    RequestPart,
    parse_contact_answer,
    parse_reply_text,
)


def apply_people_answer(parts: RequestParts, text: str, *, region_code: str) -> bool:
    """Change `parts.people` as `text` says, and return whether it was such an answer."""
    if (name := parse_skip(text)) is not None:
        return _skip_people(parts, name)
    answers = parse_contact_answer(text, region_code=region_code)
    results = [
        _assign_handle(parts, answer, is_only_answer=len(answers) == 1) for answer in answers
    ]
    return any(results) or _choose_candidates(parts, text)


def _skip_people(parts: RequestParts, name: str) -> bool:
    skipped = _filter_by_name(parts.people, name) if name else parts.list_questioned_people()
    phrases = [phrase for phrase in parts.unclear_phrases if phrase.part is not RequestPart.WHO]
    is_answer = bool(skipped) or phrases != parts.unclear_phrases
    parts.people = [person for person in parts.people if person not in skipped]
    parts.unclear_phrases = phrases
    return is_answer


def _assign_handle(parts: RequestParts, answer: ContactAnswer, *, is_only_answer: bool) -> bool:
    """Numbers without names are never matched by their order, which could swap two people."""
    named = _filter_by_name(parts.people, answer.name or "")
    questioned = parts.list_questioned_people()
    people = named or (questioned if is_only_answer else [])
    if len(people) != 1:
        return False
    person = people[0]
    if answer.name is None or matches_name(answer.name, person.label):
        person.name = person.label
    else:
        person.name = answer.name
    person.text, person.candidates = answer.handle, None
    return True


def _choose_candidates(parts: RequestParts, text: str) -> bool:
    person = next((item for item in parts.people if item.is_ambiguous), None)
    if person is None or person.candidates is None:
        return False
    reply = parse_reply_text(text, option_count=len(person.candidates))
    if reply.reply_type is ReplyType.SELECTION:
        chosen = [person.candidates[number - 1] for number in reply.option_numbers]
    else:
        chosen = [item for item in person.candidates if matches_name(text, item.name)]
        if len(chosen) != 1:
            return False
    index = parts.people.index(person)
    replacements = [PersonReference(text=item.name, candidates=[item]) for item in chosen]
    parts.people[index : index + 1] = replacements or [
        PersonReference(text=person.text, candidates=[])
    ]
    return True


def _filter_by_name(people: list[PersonReference], name: str) -> list[PersonReference]:
    """Prefer exact matches, so that "Sam" tells Sam from Sam Park."""
    longer = [person for person in people if matches_name(name, person.label)]
    shorter = [person for person in people if matches_name(person.label, name)]
    return [person for person in longer if person in shorter] or longer or shorter
