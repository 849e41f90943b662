import secrets
from datetime import date, datetime, time
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ForeignKey,
    Index,
    SmallInteger,
    UniqueConstraint,
    Uuid,
    exists,
    false,
    select,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from whenabouts.accounts.models import Block, User
from whenabouts.calendars.busy_blocks import CalendarState
from whenabouts.core.database import Base, Entity
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.scheduling.enums import (
    FailureReason,
    ParticipantStatus,
    RequestStatus,
    SourceChannel,
)
from whenabouts.scheduling.read_models import ParticipantView, RequestView, SlotView

TOKEN_BYTE_COUNT = 16


def generate_token() -> str:
    return secrets.token_urlsafe(TOKEN_BYTE_COUNT)


class SchedulingRequest(Entity, RequestView["Participant", "CandidateSlot"]):
    """Every writer locks this row first, also to change only a participant or a slot."""

    __tablename__ = "scheduling_requests"
    __table_args__ = (
        Index(None, "status", "ends_at"),
        Index(None, "ends_at", "id", postgresql_include=["status"]),
        Index(None, "ends_at", postgresql_where="NOT are_handles_erased"),
    )

    organizer_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    profile_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("profiles.id", ondelete="SET NULL"), index=True
    )
    title: Mapped[str]
    location: Mapped[str | None]
    note: Mapped[str | None]
    duration_minutes: Mapped[int]
    range_start: Mapped[date]
    range_end: Mapped[date]
    time_zone: Mapped[str]
    earliest_start_time: Mapped[time | None]
    latest_start_time: Mapped[time | None]
    weekdays: Mapped[list[int] | None] = mapped_column(ARRAY(SmallInteger))
    is_any_time: Mapped[bool]
    """The organizer chose "Any time", so the title implies no filter."""
    is_implied_filter_dropped: Mapped[bool] = mapped_column(default=False)
    ignores_usual_hours: Mapped[bool]
    source_channel: Mapped[SourceChannel]
    reply_channel: Mapped[ChannelType | None]
    """Where the organizer last messaged about this request. They get options and outcomes there."""
    created_at: Mapped[datetime]

    status: Mapped[RequestStatus]
    """Read it through `get_status`, since the expiry job runs only periodically."""
    failure_reason: Mapped[FailureReason | None]
    expires_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    """`expires_at` while undecided; otherwise the meeting's end or the time of cancellation."""
    are_handles_erased: Mapped[bool] = mapped_column(default=False)

    search_id: Mapped[UUID]
    """Changes with each rerun, which makes the tasks of earlier runs stale."""
    search_attempt_count: Mapped[int]
    search_enqueued_at: Mapped[datetime]
    searched_at: Mapped[datetime | None]

    options_version: Mapped[int] = mapped_column(default=0)
    """Increases whenever the list of options changes."""
    options_changed_at: Mapped[datetime | None]
    is_tally_sent: Mapped[bool] = mapped_column(default=False)
    is_passed_notice_sent: Mapped[bool] = mapped_column(default=False)

    chosen_slot_id: Mapped[UUID | None]
    scheduled_start: Mapped[datetime | None]
    scheduled_end: Mapped[datetime | None]
    """The last chosen time. It outlives cancelling and reopening, for the cancelled event."""
    event_sequence: Mapped[int] = mapped_column(default=0)

    participants: Mapped[list["Participant"]] = relationship(
        lazy="raise",
        order_by="Participant.position",
        cascade="all, delete-orphan",
        passive_deletes=True,
    )
    """The organizer is first."""
    slots: Mapped[list["CandidateSlot"]] = relationship(
        lazy="raise",
        order_by="CandidateSlot.option_number",
        cascade="all, delete-orphan",
        passive_deletes=True,
    )


class Participant(Entity, ParticipantView):
    __tablename__ = "participants"
    __table_args__ = (
        UniqueConstraint("request_id", "user_id"),
        # A user's rows are spread over the table, so Home and Goals filter them in the index.
        Index(
            None, "user_id", postgresql_include=["request_id", "position", "invited_at", "attends"]
        ),
        Index(
            "ix_participants_unarchived_user_id",
            "user_id",
            postgresql_include=["request_id", "position", "invited_at"],
            postgresql_where="NOT is_archived",
        ),
        Index(None, "channel", "handle", postgresql_where="user_id IS NULL AND handle IS NOT NULL"),
    )

    request_id: Mapped[UUID] = mapped_column(
        ForeignKey("scheduling_requests.id", ondelete="CASCADE")
    )
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    position: Mapped[int]
    """0 for the organizer."""
    name: Mapped[str]
    """What the organizer entered or the guest gave; may be empty. See `names.get_name`."""
    channel: Mapped[ChannelType | None]
    handle: Mapped[str | None]
    """As the organizer entered it. A member is messaged on their linked channel instead."""
    time_zone: Mapped[str | None]
    """From the member's profile, from Slack or from the guest page."""
    token: Mapped[str] = mapped_column(unique=True, default=generate_token)
    letter: Mapped[str]
    """Distinguishes this request from the same person's other active requests in messages."""

    status: Mapped[ParticipantStatus]
    """Show `visible_status` to other people."""
    attends: Mapped[bool] = mapped_column(default=False)
    """True only while the request is scheduled."""
    has_dropped_out: Mapped[bool] = mapped_column(default=False)
    """They declined only the chosen time, so reopening invites them again."""
    calendar_state: Mapped[CalendarState | None]
    """As of the last calendar refresh. Null for a guest."""

    invited_at: Mapped[datetime | None]
    """When the latest list of options was queued. An invitee has no access until it is set."""
    options_version: Mapped[int] = mapped_column(default=0)
    options_message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("outbound_messages.id", ondelete="SET NULL"), index=True
    )
    is_reminded: Mapped[bool] = mapped_column(default=False)
    is_archived: Mapped[bool] = mapped_column(default=False, server_default=false())
    """A copy of the request's `are_handles_erased`, after which it can never be active again."""

    has_blocked_organizer: Mapped[bool] = column_property(
        exists()
        .where(
            Block.user_id == user_id,
            # With a join here, PostgreSQL can choose to hash every user's blocks for each query.
            Block.blocked_user_id
            == select(SchedulingRequest.organizer_id)
            .where(SchedulingRequest.id == request_id)
            .correlate_except(SchedulingRequest)
            .scalar_subquery(),
        )
        .correlate_except(Block),
        expire_on_flush=False,
    )
    user: Mapped[User | None] = relationship(lazy="raise")
    responses: Mapped[list["SlotResponse"]] = relationship(
        lazy="raise", cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def has_access(self) -> bool:
        return (self.is_organizer or self.invited_at is not None) and not self.has_blocked_organizer

    @property
    def is_member(self) -> bool:
        user = self.visible_user
        return user is not None and user.default_profile_id is not None

    def get_response(self, slot: "CandidateSlot") -> "SlotResponse | None":
        interval = (slot.start, slot.end)
        return next((item for item in self.responses if (item.start, item.end) == interval), None)

    def has_picked(self, slot: "CandidateSlot") -> bool:
        response = self.get_response(slot)
        return response is not None and response.is_available


class CandidateSlot(Entity, SlotView):
    __tablename__ = "candidate_slots"

    request_id: Mapped[UUID] = mapped_column(
        ForeignKey("scheduling_requests.id", ondelete="CASCADE"), index=True
    )
    start: Mapped[datetime]
    end: Mapped[datetime]
    option_number: Mapped[int]
    rank: Mapped[int]
    score: Mapped[float]
    states: Mapped[dict[str, str]] = mapped_column(JSONB)
    """A `ParticipantState` by participant id. Read it through `get_state`."""
    # The baseline at the last search, against which choosing detects new conflicts.
    unavailable_ids_at_search: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    busy_ids_at_search: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))


class SlotResponse(Base):
    """Stored by interval, so that it outlives the slot across reruns."""

    __tablename__ = "slot_responses"

    participant_id: Mapped[UUID] = mapped_column(
        ForeignKey("participants.id", ondelete="CASCADE"), primary_key=True
    )
    start: Mapped[datetime] = mapped_column(primary_key=True)
    end: Mapped[datetime] = mapped_column(primary_key=True)
    is_available: Mapped[bool]
