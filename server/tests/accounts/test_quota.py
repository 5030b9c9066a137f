from uuid import uuid4

import pytest

from dayfold.accounts.quota import RedisQuotaCounter
from dayfold.integrations.provider_errors import TransientProviderError


@pytest.fixture
async def exhausted_counter(runtime, clock):
    """A counter whose 100 units were spent 20 seconds ago, in the previous clock minute."""
    counter = RedisQuotaCounter(runtime, uuid4())
    clock.advance(seconds=50)
    await counter.reserve_units(100, max_units_per_minute=100)
    clock.advance(seconds=20)
    return counter


async def get_retry_delay_seconds(counter):
    try:
        await counter.reserve_units(100, max_units_per_minute=100)
    except TransientProviderError as error:
        return error.retry_after_seconds
    return 0


async def test_refusal_names_the_delay_until_units_leave_the_window(exhausted_counter):
    assert await get_retry_delay_seconds(exhausted_counter) == 45


async def test_units_are_available_after_the_named_delay(exhausted_counter, clock):
    clock.advance(seconds=await get_retry_delay_seconds(exhausted_counter))

    assert await get_retry_delay_seconds(exhausted_counter) == 0
