import asyncio

import pytest
from sqlalchemy import select

from dayfold.integrations.provider_errors import (
    ProviderAuthorizationError,
    ProviderError,
    TransientProviderError,
)
from dayfold.outbox.handlers import RetryLaterError
from dayfold.outbox.models import OutboxEntry
from dayfold.outbox.processing import recover_entries
from tests.support.job_queue import WorkerKilled


async def process_hourly(outbox, clock, run_count):
    for _ in range(run_count):
        await outbox.process_entry()
        clock.advance(hours=1)


async def start_entry_and_kill_worker(outbox):
    await outbox.add_entry()
    outbox.error = WorkerKilled()
    with pytest.raises(WorkerKilled):
        await outbox.process_entry()
    outbox.error = None


async def test_concurrent_workers_perform_an_entry_once(outbox):
    await outbox.add_entry()

    await asyncio.gather(*(outbox.process_entry() for _ in range(4)))

    assert outbox.perform_count == 1


async def test_entry_is_not_performed_before_its_delay(outbox, clock):
    await outbox.add_entry(delay_seconds=5)
    clock.advance(seconds=4)

    await outbox.process_entry()

    assert outbox.perform_count == 0


async def test_cancelled_entry_is_not_performed(outbox):
    await outbox.add_entry()

    await outbox.cancel_entry()
    await outbox.process_entry()

    assert outbox.perform_count == 0


async def test_entry_cannot_be_cancelled_between_attempts(outbox):
    outbox.error = TransientProviderError("timeout")
    await outbox.add_entry()
    await outbox.process_entry()

    assert await outbox.cancel_entry() is False


async def test_entry_added_again_during_its_run_is_performed_again(outbox):
    outbox.on_perform = outbox.add_entry
    await outbox.add_entry()

    await outbox.process_entry()
    await outbox.process_entry()

    assert outbox.perform_count == 2


async def test_retry_waits_for_the_providers_retry_after(outbox, clock):
    outbox.error = TransientProviderError("throttled", retry_after_seconds=30)
    await outbox.add_entry()
    await outbox.process_entry()
    clock.advance(seconds=29)

    await outbox.process_entry()

    assert outbox.perform_count == 1


@pytest.mark.parametrize(
    ("error", "expected_attempt_count", "expected_reason"),
    [
        (TransientProviderError("timeout"), 8, "attempts_exhausted"),
        (ValueError("defect"), 8, "attempts_exhausted"),
        (ProviderError("bad request"), 1, "provider_rejected"),
        (ProviderAuthorizationError("invalid_grant"), 1, "account_unavailable"),
    ],
)
async def test_failing_entry_is_abandoned_once(
    outbox, clock, error, expected_attempt_count, expected_reason
):
    outbox.error = error
    await outbox.add_entry()

    await process_hourly(outbox, clock, run_count=10)

    assert outbox.perform_count == expected_attempt_count
    assert outbox.abandon_reasons == [expected_reason]


async def test_retry_later_uses_no_attempt(outbox, clock):
    outbox.error = RetryLaterError(delay_seconds=10)
    await outbox.add_entry()

    await process_hourly(outbox, clock, run_count=10)

    assert outbox.perform_count == 10


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(89, 1), (90, 2)])
async def test_killed_workers_entry_is_repeated_only_after_its_lease(
    outbox, clock, elapsed_seconds, expected_count
):
    await start_entry_and_kill_worker(outbox)
    clock.advance(seconds=elapsed_seconds)

    await outbox.process_entry()

    assert outbox.perform_count == expected_count


async def test_repeated_sweeps_replace_a_lost_job_once(outbox, context, clock, jobs):
    await outbox.add_entry()
    jobs.clear()
    clock.advance(seconds=20)

    await recover_entries(context)
    await context.commit()
    await recover_entries(context)
    await context.commit()

    assert [request.job.name for request in jobs.requests] == ["process_outbox_entry"]


async def test_recovery_skips_an_entry_that_a_request_has_locked(outbox, clock, context, jobs):
    await outbox.add_entry()
    jobs.clear()
    clock.advance(minutes=1)
    await context.session.execute(select(OutboxEntry).with_for_update())

    async with context.runtime.open_context() as sweep_context:
        await recover_entries(sweep_context)

    assert jobs.requests == []
