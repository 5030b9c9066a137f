"""Fixed-window rate limits, counted in Redis."""

from dataclasses import dataclass
from hashlib import sha256

from dayfold.context import Context
from dayfold.errors import RateLimitedError


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window_seconds: int


async def enforce_rate_limit(context: Context, limit: RateLimit, key: str) -> None:
    """Count one request for `key` and raise `RateLimitedError` above `limit.max_count`."""
    window_index, elapsed_seconds = divmod(int(context.get_now().timestamp()), limit.window_seconds)
    # Keys include email and IP addresses, which are not stored in Redis as plain text.
    key_digest = sha256(key.encode()).hexdigest()
    key_prefix = context.settings.redis_key_prefix
    counter_key = f"{key_prefix}rate:{limit.name}:{key_digest}:{window_index}"

    pipeline = context.redis.pipeline()
    pipeline.incr(counter_key)
    pipeline.expire(counter_key, limit.window_seconds)
    request_count, _ = await pipeline.execute()

    if request_count > limit.max_count:
        raise RateLimitedError(
            f"{limit.name} allows {limit.max_count} requests per {limit.window_seconds} seconds",
            retry_after_seconds=limit.window_seconds - elapsed_seconds,
        )
