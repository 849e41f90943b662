"""Queues a request's messages, on one channel for each person."""

from collections.abc import Callable, Iterable, Sequence
from uuid import UUID

from whenabouts.accounts.handles import ChannelHandle, load_message_links
from whenabouts.outbox.service import queue_message
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.enums import RequestStatus
from whenabouts.scheduling.letters import (
    list_participants_with_other_open_requests,
    load_command_prefix,
)
from whenabouts.scheduling.links import build_personal_url
from whenabouts.scheduling.models import Participant, SchedulingRequest
from whenabouts.scheduling.wording import messages, organizer_messages


def send_messages(
    unit_of_work: UnitOfWork,
    request: SchedulingRequest,
    recipients: Iterable[Participant],
    build_text: Callable[[Participant, ChannelType], str],
    *,
    supersedes: bool = False,
) -> dict[Participant, UUID]:
    """Queue one message for each reachable recipient, and return the messages' ids.

    A message that `supersedes` states the request's whole current state, so it replaces an
    earlier such message that is still unsent.
    """
    message_ids = {
        recipient: queue_message(
            unit_of_work,
            channel,
            handle,
            build_text(recipient, channel),
            supersede_key=f"request:{request.id}" if supersedes else None,
            reference_id=recipient.id,
        ).id
        for recipient, (channel, handle) in _load_handles(unit_of_work, request, recipients).items()
    }
    unit_of_work.session.flush()  # One insert, before any participant refers to a message.
    return message_ids


def send_options(
    unit_of_work: UnitOfWork, request: SchedulingRequest, invitees: Sequence[Participant]
) -> dict[Participant, UUID]:
    if not invitees:
        return {}
    ambiguous_invitees = list_participants_with_other_open_requests(unit_of_work, request, invitees)
    return send_messages(
        unit_of_work,
        request,
        invitees,
        lambda invitee, channel: messages.build_invitation(
            request,
            invitee,
            unit_of_work.now,
            channel=channel,
            personal_url=build_personal_url(unit_of_work.settings, invitee),
            states_letter=invitee in ambiguous_invitees,
        ),
        supersedes=True,
    )


def send_invitations(
    unit_of_work: UnitOfWork, request: SchedulingRequest, invitees: Sequence[Participant]
) -> None:
    """Send the current options, and record that these are what the invitees' replies mean."""
    message_ids = send_options(unit_of_work, request, invitees)
    for invitee in invitees:
        _record_options_message(unit_of_work, request, invitee, message_ids.get(invitee))


def send_search_result(unit_of_work: UnitOfWork, request: SchedulingRequest) -> None:
    """Tell an organizer who schedules by message the options, or why there are none."""
    organizer = request.organizer
    message_ids = {}
    if request.reply_channel:
        prefix = load_command_prefix(unit_of_work, request)
        if request.status is RequestStatus.FAILED:
            text = organizer_messages.build_failure(request, prefix)
        else:
            text = organizer_messages.build_options(request, unit_of_work.now, prefix)
        message_ids = send_messages(
            unit_of_work, request, [organizer], lambda *_: text, supersedes=True
        )
    _record_options_message(unit_of_work, request, organizer, message_ids.get(organizer))


def send_to_organizer(unit_of_work: UnitOfWork, request: SchedulingRequest, text: str) -> None:
    send_messages(unit_of_work, request, [request.organizer], lambda *_: text)


def _record_options_message(
    unit_of_work: UnitOfWork,
    request: SchedulingRequest,
    participant: Participant,
    message_id: UUID | None,
) -> None:
    participant.invited_at = unit_of_work.now
    participant.options_version = request.options_version
    participant.options_message_id = message_id
    participant.is_reminded = False


def _load_handles(
    unit_of_work: UnitOfWork, request: SchedulingRequest, recipients: Iterable[Participant]
) -> dict[Participant, ChannelHandle]:
    preferred_channels = {
        recipient: request.reply_channel if recipient.is_organizer else recipient.channel
        for recipient in recipients
        if not recipient.is_muted
    }
    handles = {
        recipient: (recipient.channel, recipient.handle)
        for recipient in preferred_channels
        if recipient.channel and recipient.handle and not recipient.is_member
    }
    for channel in set(preferred_channels.values()):
        recipients_by_user_id = {
            recipient.user_id: recipient
            for recipient, preferred_channel in preferred_channels.items()
            if recipient.user_id and preferred_channel is channel
        }
        links = load_message_links(unit_of_work, recipients_by_user_id, preferred_channel=channel)
        for user_id, link in links.items():
            handles[recipients_by_user_id[user_id]] = (link.type, link.external_handle)
    return handles
