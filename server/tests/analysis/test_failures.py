from unittest.mock import AsyncMock

import pytest

from dayfold.analysis import analyzer
from dev.emulators.faults import Failure
from tests.support.api import get_saved_minutes
from tests.support.conversations import BULK_HEADERS, Conversation, list_rankings
from tests.support.home import URGENT_QUESTION, list_items

NOT_RANKED = ("not_ranked", "normal")


@pytest.fixture
def run_sweep_after(clock, jobs):
    async def advance_and_run_sweep(**duration):
        clock.advance(**duration)
        await jobs.run_periodic("enqueue_due_analysis")

    return advance_and_run_sweep


@pytest.mark.parametrize("kind", ["server_error", "timeout", "truncated", "invalid_answer"])
async def test_failed_call_leaves_the_message_unranked(gmail, client, emulators, kind):
    emulators.add_failure(Failure(operation="ai", kind=kind))

    await Conversation(gmail).receive_message("This is urgent.")

    assert await list_rankings(client) == [NOT_RANKED]


async def test_failed_call_earns_no_time(gmail, client, emulators):
    emulators.add_failure(Failure(operation="ai", kind="server_error"))

    await Conversation(gmail).receive_message("This is urgent.")

    assert await get_saved_minutes(client, "triage") == 0


async def test_retry_delay_doubles(gmail, client, emulators, run_sweep_after):
    emulators.add_failure(Failure(operation="ai", kind="server_error", count=2))
    await Conversation(gmail).receive_message("This is urgent.")
    await run_sweep_after(seconds=30)

    await run_sweep_after(seconds=59)
    rankings_before_retry = await list_rankings(client)
    await run_sweep_after(seconds=1)

    assert rankings_before_retry == [NOT_RANKED]
    assert await list_rankings(client) == [("ranked", "high")]


async def test_429_is_retried_after_the_requested_delay(gmail, client, emulators, run_sweep_after):
    failure = Failure(operation="ai", kind="rate_limit", count=1, retry_after_seconds=90)
    emulators.add_failure(failure)
    await Conversation(gmail).receive_message("This is urgent.")

    await run_sweep_after(seconds=89)
    rankings_before_retry = await list_rankings(client)
    await run_sweep_after(seconds=1)

    assert rankings_before_retry == [NOT_RANKED]
    assert await list_rankings(client) == [("ranked", "high")]


async def test_filtered_message_is_not_retried(gmail, client, emulators, run_sweep_after):
    emulators.add_failure(Failure(operation="ai", kind="content_filter", count=1))
    await Conversation(gmail).receive_message("This is urgent.")

    await run_sweep_after(hours=1)

    assert await list_rankings(client) == [NOT_RANKED]


async def test_filtered_bulk_message_does_not_keep_its_batch_unranked(
    gmail, client, emulators, run_sweep_after
):
    emulators.add_failure(Failure(operation="ai", kind="content_filter", prompt_text="Offensive"))
    for text in ("Offensive", "Recipes", "Travel"):
        Conversation(gmail, text).add_received_message(text, headers=BULK_HEADERS)
    await gmail.sync()

    for _ in range(4):
        await run_sweep_after(minutes=5)

    assert await list_rankings(client) == [NOT_RANKED, ("ranked", "low"), ("ranked", "low")]


async def test_message_claimed_by_a_crashed_job_is_retried(
    gmail, client, runtime, monkeypatch, run_sweep_after
):
    async def raise_unexpected_error(*arguments):
        raise RuntimeError

    with monkeypatch.context() as patch:
        patch.setattr(runtime.integrations.ai, "complete", raise_unexpected_error)
        with pytest.raises(ExceptionGroup):
            await Conversation(gmail).receive_message("This is urgent.")

    await run_sweep_after(minutes=3)

    assert await list_rankings(client) == [("ranked", "high")]


async def test_crash_after_ranking_loses_no_draft(gmail, client, monkeypatch, run_sweep_after):
    with monkeypatch.context() as patch:
        patch.setattr(analyzer, "request_reply", AsyncMock(side_effect=RuntimeError))
        with pytest.raises(ExceptionGroup):
            await Conversation(gmail).receive_message(URGENT_QUESTION)

    await run_sweep_after(minutes=3)

    [row] = await list_items(client)
    assert row["draft"]["status"] == "proposed"


@pytest.mark.parametrize("headers", [{}, BULK_HEADERS])
async def test_analyzed_message_is_not_retried(gmail, emulators, run_sweep_after, headers):
    await Conversation(gmail).receive_message("This is urgent.", headers=headers)

    await run_sweep_after(hours=1)

    assert emulators.ai.call_count == 1
