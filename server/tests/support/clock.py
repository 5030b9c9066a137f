from datetime import UTC, datetime, timedelta

# A Tuesday.
DEFAULT_NOW = datetime(2027, 1, 12, 8, 0, tzinfo=UTC)


class FrozenClock:
    def __init__(self):
        self._now = DEFAULT_NOW

    def get_now(self):
        return self._now

    def set_now(self, now):
        self._now = now.astimezone(UTC)

    def advance(self, **duration):
        self._now += timedelta(**duration)
