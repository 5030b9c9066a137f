from redis.asyncio import Redis

from dayfold.integrations.ai.errors import AiRateLimitError

WINDOW_SECONDS = 60
BACKGROUND_SHARE = 0.7


class AiRateLimiter:
    """Counts requests of all processes per minute. Background work gets only BACKGROUND_SHARE."""

    def __init__(self, redis: Redis, key_prefix: str, requests_per_minute: int) -> None:
        self._redis = redis
        self._key_prefix = key_prefix
        self._requests_per_minute = requests_per_minute

    async def acquire_permit(self, is_background: bool) -> None:
        # Checked first, so that a refused background request does not count against the total.
        if is_background:
            background_limit = int(self._requests_per_minute * BACKGROUND_SHARE)
            await self._increment_counter("background", background_limit)
        await self._increment_counter("total", self._requests_per_minute)

    async def _increment_counter(self, counter_name: str, max_count: int) -> None:
        key = f"{self._key_prefix}ai-requests:{counter_name}"
        async with self._redis.pipeline() as pipeline:
            pipeline.set(key, 0, ex=WINDOW_SECONDS, nx=True)
            pipeline.incr(key)
            pipeline.ttl(key)
            _, request_count, ttl_seconds = await pipeline.execute()
        if request_count > max_count:
            raise AiRateLimitError(retry_after_seconds=ttl_seconds + 1)
