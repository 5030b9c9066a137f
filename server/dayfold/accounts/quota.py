from uuid import UUID

from dayfold.context import Runtime
from dayfold.integrations.provider_errors import TransientProviderError

BUCKET_SECONDS = 5
WINDOW_SECONDS = 60


class RedisQuotaCounter:
    """A sliding window, because a fixed one admits twice the limit around its boundary."""

    def __init__(self, runtime: Runtime, owner_id: UUID) -> None:
        self._runtime = runtime
        self._key_prefix = f"{runtime.settings.redis_key_prefix}quota:{owner_id}:"

    async def reserve_units(self, unit_count: int, max_units_per_minute: int) -> None:
        *earlier_keys, current_key = self._list_bucket_keys()
        pipeline = self._runtime.redis.pipeline()
        pipeline.mget(earlier_keys)
        pipeline.incrby(current_key, unit_count)
        pipeline.expire(current_key, WINDOW_SECONDS + BUCKET_SECONDS)
        earlier_values, current_count, _ = await pipeline.execute()

        earlier_counts = [int(value or 0) for value in earlier_values]
        excess_count = sum(earlier_counts) + current_count - max_units_per_minute
        if excess_count > 0:
            await self._runtime.redis.decrby(current_key, unit_count)
            raise TransientProviderError(
                f"unit_count={unit_count} would exceed max_units_per_minute={max_units_per_minute}",
                _calculate_retry_delay_seconds(earlier_counts, excess_count),
            )

    def _list_bucket_keys(self) -> list[str]:
        current_index = int(self._runtime.clock.get_now().timestamp()) // BUCKET_SECONDS
        first_index = current_index - WINDOW_SECONDS // BUCKET_SECONDS
        return [f"{self._key_prefix}{index}" for index in range(first_index, current_index + 1)]


def _calculate_retry_delay_seconds(bucket_counts: list[int], excess_count: int) -> int:
    """Return the time until `excess_count` units have left the window, oldest bucket first."""
    for expired_bucket_count, bucket_count in enumerate(bucket_counts, start=1):
        excess_count -= bucket_count
        if excess_count <= 0:
            return expired_bucket_count * BUCKET_SECONDS
    return WINDOW_SECONDS + BUCKET_SECONDS
