from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AwareDatetime, Field

from whenabouts.accounts.oauth_schemas import OAuthCompletion
from whenabouts.calendars.models import CalendarConnection, ConnectionStatus, SyncState
from whenabouts.core.schemas import ApiModel, TimeZoneName
from whenabouts.providers.calendars.protocol import CalendarProviderType

CalendarId = Annotated[str, Field(max_length=1024)]


class AccountCalendar(ApiModel):
    id: str
    name: str


class CalendarConnectionResponse(ApiModel):
    id: UUID
    provider: CalendarProviderType
    account_label: str
    calendars: list[AccountCalendar] = Field(description="Every calendar of the account.")
    calendar_ids: list[str] = Field(description="The calendars that count as conflicts.")
    included: bool
    status: ConnectionStatus
    last_sync_at: AwareDatetime | None
    last_sync_failed: bool = Field(
        description="The provider could not be read, and the earlier busy times still apply."
    )

    @classmethod
    def from_connection(cls, connection: CalendarConnection, now: datetime) -> Self:
        return cls(
            id=connection.id,
            provider=connection.provider,
            account_label=connection.account_label,
            calendars=[AccountCalendar.model_validate(item) for item in connection.calendars],
            calendar_ids=connection.calendar_ids,
            included=connection.included,
            status=connection.get_status(now),
            last_sync_at=connection.last_sync_at,
            last_sync_failed=(
                connection.sync_state is SyncState.FAILED and not connection.needs_reauth
            ),
        )


class CalendarAuthorizationCompletion(OAuthCompletion):
    time_zone: TimeZoneName = Field(max_length=64, description="The device's time zone.")


class CalendarConnectionUpdate(ApiModel):
    included: bool | None = None
    calendar_ids: Annotated[list[CalendarId], Field(min_length=1, max_length=500)] | None = None
