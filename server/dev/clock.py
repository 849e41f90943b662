from datetime import UTC, datetime, timedelta


class OffsetClock:
    """Runs at the speed of the system clock, `offset_seconds` ahead of it."""

    def __init__(self, offset_seconds: float) -> None:
        self._offset = timedelta(seconds=offset_seconds)

    def get_current_time(self) -> datetime:
        return datetime.now(UTC) + self._offset
