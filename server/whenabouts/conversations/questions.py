"""The one question for which a sender's reply or command is deferred."""

from datetime import timedelta
from uuid import UUID

from whenabouts.conversations.context import MessageContext, Reply
from whenabouts.conversations.models import PendingQuestion

CONFIRMATION_LIFETIME = timedelta(minutes=30)
PARTICIPATION_QUESTION_LIFETIME = timedelta(hours=24)


def ask_question(context: MessageContext, prompt: str, *, request_id: UUID | None = None) -> Reply:
    """Defer the message until a confirmation for `request_id`, or else until a request's letter."""
    lifetime = CONFIRMATION_LIFETIME if request_id else PARTICIPATION_QUESTION_LIFETIME
    context.unit_of_work.session.merge(
        PendingQuestion(
            channel=context.channel,
            handle=context.handle,
            prompt=prompt,
            deferred_text=context.text,
            deferred_at=context.received_at,
            request_id=request_id,
            expires_at=context.now + lifetime,
        )
    )
    return Reply(prompt, is_question=True)


def find_question(context: MessageContext) -> PendingQuestion | None:
    question = context.unit_of_work.session.get(PendingQuestion, (context.channel, context.handle))
    return question if question and question.expires_at > context.received_at else None
