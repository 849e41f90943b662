"""Shorthands that the calendar tests share."""

from datetime import UTC, datetime, timedelta
from urllib.parse import parse_qsl, urlsplit

import httpx

from whenabouts.calendars.busy_blocks import load_busy_intervals, load_calendar_states
from whenabouts.calendars.sync import refresh_stale_calendars
from whenabouts.runtime.unit_of_work import UnitOfWork

RETURN_URL = "whenabouts://oauth"


def parse_utc(text):
    return datetime.fromisoformat(text).replace(tzinfo=UTC)


def build_range(start_text, hours=1):
    start = parse_utc(start_text)
    return (start, start + timedelta(hours=hours))


def parse_query(url):
    return dict(parse_qsl(urlsplit(url).query))


def start_authorization(user, provider="google"):
    response = user.client.post(
        f"/calendars/oauth/{provider}/start", json={"returnUrl": RETURN_URL}
    )
    return response.json()["authorizationUrl"]


def complete_authorization(user, code, state, provider="google", time_zone="America/New_York"):
    return user.client.post(
        f"/calendars/oauth/{provider}/complete",
        json={"code": code, "state": state, "timeZone": time_zone},
    )


def visit_consent_page(url):
    """Return the `code` and `state` that an HTTP-level fake sends to the callback."""
    return parse_query(httpx.get(url).headers["Location"])


def connect_through_consent(user, provider, time_zone="America/New_York"):
    callback = visit_consent_page(start_authorization(user, provider))
    return complete_authorization(user, callback["code"], callback["state"], provider, time_zone)


def get_connection(user):
    (connection,) = user.client.get("/calendars").json()
    return connection


def sync_now(user):
    return user.client.post(f"/calendars/{get_connection(user)['id']}/sync").json()


def load_blocks(runtime, user):
    """Return every block that counts as a conflict for `user`, in order."""
    with UnitOfWork(runtime) as unit_of_work:
        now = unit_of_work.now
        intervals = load_busy_intervals(unit_of_work, [user.id], now, now + timedelta(days=400))
    return sorted(intervals[user.id])


def refresh_calendars(runtime, *users, days=7):
    """Refresh as a search of the next `days` does, and return each user's calendar state."""
    user_ids = [user.id for user in users]
    with UnitOfWork(runtime) as unit_of_work:
        end = unit_of_work.now + timedelta(days=days)
        refresh_stale_calendars(unit_of_work, user_ids, end)
        states = load_calendar_states(unit_of_work, user_ids, end)
    return [states[user_id] for user_id in user_ids]
