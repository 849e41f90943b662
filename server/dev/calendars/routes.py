"""The stand-in providers' consent page, and the page on which access is revoked."""

from calendar import day_abbr
from http import HTTPStatus
from pathlib import Path
from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse, RedirectResponse
from fastapi.templating import Jinja2Templates
from sqlalchemy import select

from dev.calendars.accounts import ACCOUNTS_BY_ADDRESS
from whenabouts.accounts.models import User
from whenabouts.accounts.oauth import CALLBACK_PATH
from whenabouts.calendars.models import CalendarConnection
from whenabouts.calendars.removal import revoke_grant
from whenabouts.core.errors import NotFoundError
from whenabouts.providers.calendars.protocol import CalendarProviderType, GrantRefusedError
from whenabouts.runtime.dependencies import UnitOfWorkDependency
from whenabouts.runtime.runtime import Runtime

router = APIRouter(prefix="/dev/calendars", include_in_schema=False)
templates = Jinja2Templates(Path(__file__).parent / "templates")


@router.get("/consent/{provider}")
def show_calendar_consent(
    request: Request, provider: CalendarProviderType, state: str
) -> HTMLResponse:
    context = {
        "provider": provider,
        "accounts": [item for item in ACCOUNTS_BY_ADDRESS.values() if item.provider is provider],
        "state": state,
        "callback_path": CALLBACK_PATH,
    }
    return templates.TemplateResponse(request, "consent.html", context)


@router.get("")
def show_calendar_accounts(request: Request, unit_of_work: UnitOfWorkDependency) -> HTMLResponse:
    rows = unit_of_work.session.execute(
        select(CalendarConnection, User.display_name)
        .join(User)
        .order_by(CalendarConnection.created_at.desc())
        .limit(200)
    )
    grants = [
        {
            "connection": connection,
            "user_name": user_name,
            "is_revoked": _is_grant_revoked(unit_of_work.runtime, connection),
        }
        for connection, user_name in rows
    ]
    context = {"accounts": ACCOUNTS_BY_ADDRESS.values(), "grants": grants, "weekdays": day_abbr}
    return templates.TemplateResponse(request, "accounts.html", context)


@router.post("/{connection_id}/revoke")
def revoke_calendar_access(
    connection_id: UUID, unit_of_work: UnitOfWorkDependency
) -> RedirectResponse:
    """Revoke at the provider only. The service finds out at its next sync."""
    connection = unit_of_work.session.get(CalendarConnection, connection_id)
    if connection is None:
        raise NotFoundError(f"connection_id={connection_id}")
    revoke_grant(unit_of_work.runtime, connection)
    return RedirectResponse(router.prefix, HTTPStatus.SEE_OTHER)


def _is_grant_revoked(runtime: Runtime, connection: CalendarConnection) -> bool:
    provider = runtime.providers.calendars[connection.provider]
    try:
        provider.refresh_tokens(runtime.cipher.decrypt(connection.encrypted_refresh_token))
    except GrantRefusedError:
        return True
    return False
