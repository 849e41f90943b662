"""Matches a typed name against the people of a workspace or server."""

from collections.abc import Mapping, Sequence

from whenabouts.providers.channels.protocol import ChannelPerson


def normalize_name(name: str) -> str:
    return " ".join(name.casefold().split()).removeprefix("@")


def match_people(
    name: str, names_by_person: Mapping[ChannelPerson, Sequence[str]]
) -> list[ChannelPerson]:
    """Return the person whose user id is `name`, or else all with that whole or first name.

    A whole name does not win over a first name: between "Sam" and "Sam Lee" the sender chooses.
    """
    query = normalize_name(name)
    for person in names_by_person:
        if person.handle.rpartition(":")[2].casefold() == query:
            return [person]
    return [
        person
        for person, names in names_by_person.items()
        if any(query in (known, known.partition(" ")[0]) for known in map(normalize_name, names))
    ]
