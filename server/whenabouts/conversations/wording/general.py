"""Replies that concern no particular request."""

from whenabouts.conversations.context import MessageContext
from whenabouts.core.text import join_lines
from whenabouts.scheduling.wording.messages import SERVICE_NAME

EXAMPLE_REQUEST = "“dinner with Sam and Lee this week 2h”"
HOW_TO_PLAN = f"To plan something, send who, when and how long, like {EXAMPLE_REQUEST}."
_NEXT_STEPS = "Send STATUS to see your plans, or HELP for what you can send."

OPTED_OUT = f"You won’t get more messages from {SERVICE_NAME} here. Send START to get them again."
NOTHING_CHANGED = f"OK, nothing has changed. {_NEXT_STEPS}"
NOTHING_TO_CONFIRM = (
    "Nothing is waiting for a confirmation, so nothing has changed. "
    "Send your command again, or STATUS to see your plans."
)
TOO_MANY_MESSAGES = (
    "That’s too many messages at once, so we skipped the latest ones. "
    "Wait a minute, then send them again."
)
INTERNAL_ERROR = (
    "Sorry, something went wrong on our side and nothing has changed. "
    "Please send that again in a minute."
)


def build_sign_up_url(context: MessageContext) -> str:
    return f"{context.unit_of_work.settings.public_url}/get"


def build_planning_hint(context: MessageContext) -> str:
    if context.user is None:
        return f"To plan something yourself, get the free app: {build_sign_up_url(context)}"
    return HOW_TO_PLAN


def build_too_long_text(max_length: int) -> str:
    return f"That message is too long. Send it again in up to {max_length:,} characters."


def build_refusal(reason: str) -> str:
    return join_lines(reason, f"Nothing has changed. {_NEXT_STEPS}")


def build_repeated_prompt(prompt: str) -> str:
    return join_lines("Nothing has changed yet.", prompt)


def build_not_understood_text(context: MessageContext, participations_text: str) -> str:
    if not context.participations:
        return participations_text
    organized_participations = [
        participation for participation in context.participations if participation.is_organized
    ]
    is_scheduled = all(participation.is_scheduled for participation in organized_participations)
    editable_parts = "the place" if is_scheduled else "the place and the people"
    return join_lines(
        "We didn’t catch that, so nothing has changed.",
        participations_text,
        f"You can change {editable_parts} in the app." if organized_participations else None,
        "HELP shows what you can send.",
    )


def build_opted_in_text(status_text: str | None) -> str:
    return join_lines(f"You’ll get messages from {SERVICE_NAME} again.", status_text)


def build_help_text(context: MessageContext, *, has_opted_out: bool) -> str:
    organizer_line = (
        "Organizing: PICK 2 books option 2, SEARCH next week looks again, CALL OFF cancels."
    )
    return join_lines(
        f"{SERVICE_NAME} finds a time that suits everyone. It’s free.",
        "Invited: reply with the numbers that work, or 0 for none. DECLINE and JOIN say whether "
        "you’re coming.",
        organizer_line if context.user else None,
        "STATUS shows your plans. "
        + (
            "Messages are off: START turns them on." if has_opted_out else "STOP ends all messages."
        ),
        build_planning_hint(context),
    )
