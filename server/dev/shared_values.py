"""Values that the control API sets for every process of a stack, through Redis."""

import asyncio
import math
import time
from datetime import datetime, timedelta

from redis import Redis

from dayfold.clock import SystemClock

CACHE_SECONDS = 0.1
API_LATENCY_KEY = "dev:api-latency-ms"
CLOCK_OFFSET_KEY = "dev:clock-offset-seconds"


class SharedNumber:
    """A number that defaults to zero. Reads are cached, because they block the event loop."""

    def __init__(self, redis_url: str, key: str) -> None:
        self._redis = Redis.from_url(redis_url)
        self._key = key
        self._value = 0.0
        self._read_at = -math.inf

    def get_value(self) -> float:
        if time.monotonic() - self._read_at >= CACHE_SECONDS:
            self._read_at = time.monotonic()
            self._value = float(self._redis.get(self._key) or 0)
        return self._value

    async def set_value(self, value: float) -> None:
        """Return once no process can read the previous value."""
        self._redis.set(self._key, value)
        await asyncio.sleep(CACHE_SECONDS)


class OffsetClock:
    """A running clock that can be moved."""

    def __init__(self, redis_url: str) -> None:
        self._system_clock = SystemClock()
        self._offset_seconds = SharedNumber(redis_url, CLOCK_OFFSET_KEY)

    def get_now(self) -> datetime:
        return self._system_clock.get_now() + timedelta(seconds=self._offset_seconds.get_value())

    async def set_now(self, now: datetime | None) -> None:
        """Move the clock to `now`, or back to the system time if it is None."""
        offset = now - self._system_clock.get_now() if now else timedelta()
        await self._offset_seconds.set_value(offset.total_seconds())
