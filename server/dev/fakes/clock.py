from datetime import UTC, datetime, timedelta


class FakeClock:
    """Follows the system time, or stands still at `frozen_at`; either can be moved forward."""

    def __init__(self, frozen_at: datetime | None = None) -> None:
        self.frozen_at = frozen_at
        self.offset = timedelta()

    def now(self) -> datetime:
        return (self.frozen_at or datetime.now(UTC)) + self.offset

    def advance(self, duration: timedelta) -> None:
        self.offset += duration

    def advance_to(self, target: datetime) -> None:
        self.advance(target - self.now())

    def reset(self) -> None:
        self.offset = timedelta()
