import math
from dataclasses import dataclass
from datetime import datetime


@dataclass(frozen=True)
class Quota:
    max_units: int
    window_seconds: int
    default_units: int = 0
    max_concurrent_requests: int | None = None


@dataclass
class QuotaMeter:
    """One mailbox's consumption, counted in fixed windows."""

    active_request_count: int = 0
    peak_request_count: int = 0
    window_index: int = 0
    used_units: int = 0

    def consume_units(self, quota: Quota, units: int, now: datetime) -> int | None:
        """Return None on success, otherwise the seconds until the next window."""
        window_index, elapsed_seconds = divmod(now.timestamp(), quota.window_seconds)
        if window_index != self.window_index:
            self.window_index, self.used_units = int(window_index), 0
        if self.used_units + units > quota.max_units:
            return math.ceil(quota.window_seconds - elapsed_seconds)
        self.used_units += units
        return None
