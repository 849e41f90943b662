"""Calendar months, each represented by its first day."""

from datetime import date, datetime, time
from zoneinfo import ZoneInfo


def add_months(month: date, month_count: int) -> date:
    year, month_index = divmod(month.year * 12 + month.month - 1 + month_count, 12)
    return date(year, month_index + 1, 1)


def parse_month(text: str) -> date:
    return date.fromisoformat(f"{text}-01")


def format_month(month: date) -> str:
    return f"{month:%Y-%m}"


def get_month_start(month: date, time_zone: ZoneInfo) -> datetime:
    return datetime.combine(month, time.min, time_zone)
