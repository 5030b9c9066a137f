import asyncio
from datetime import timedelta

from dayfold.analysis.jobs import ANALYZE_NEW_MAIL
from dayfold.integrations.app_stores.protocol import Tier
from dayfold.triage.jobs import ANALYZE_BACKLOG
from dev.user_flows import purchase_tier
from tests.support.ai_requests import list_ai_inputs
from tests.support.api import get_saved_minutes, update_agent
from tests.support.conversations import BULK_HEADERS, Conversation, list_rankings
from tests.support.home import list_items

ANALYSIS_JOBS = [ANALYZE_NEW_MAIL, ANALYZE_BACKLOG]


def add_backlog(gmail, clock, message_count, **fields):
    """Add messages whose subject is their age in hours."""
    for age_hours in range(1, message_count + 1):
        received_at = clock.get_now() - timedelta(hours=age_hours)
        Conversation(gmail, str(age_hours)).add_received_message("Ready.", received_at, **fields)


async def list_ranked_subjects(client):
    rows = await list_items(client)
    return [row["subject"] for row in rows if row["rankingStatus"] == "ranked"]


async def test_first_page_does_not_wait_for_the_import_queue(gmail, client, jobs, clock):
    add_backlog(gmail, clock, 17)

    await jobs.run_due(excluding=[ANALYZE_BACKLOG])

    assert await list_ranked_subjects(client) == [str(age_hours) for age_hours in range(1, 16)]


async def test_backlog_job_takes_only_the_newest_ten_messages(gmail, client, jobs, clock):
    add_backlog(gmail, clock, 27)
    await jobs.run_due(excluding=ANALYSIS_JOBS)

    await jobs.run_job(ANALYZE_BACKLOG, gmail.account.id)

    assert await list_ranked_subjects(client) == [str(age_hours) for age_hours in range(16, 26)]


async def test_calls_of_a_job_are_concurrent(gmail, client, jobs, clock, runtime, monkeypatch):
    add_backlog(gmail, clock, 10)
    complete = runtime.integrations.ai.complete
    barrier = asyncio.Barrier(10)

    async def complete_together(*arguments):
        await asyncio.wait_for(barrier.wait(), timeout=30)
        return await complete(*arguments)

    monkeypatch.setattr(runtime.integrations.ai, "complete", complete_together)

    await jobs.run_due()

    assert len(await list_ranked_subjects(client)) == 10


async def test_new_mail_does_not_wait_for_a_backlog(gmail, client, jobs, clock):
    add_backlog(gmail, clock, 17)
    await jobs.run_due(excluding=[ANALYZE_BACKLOG])
    Conversation(gmail, "New").add_received_message("Ready.")

    await client.post("/sync")
    await jobs.run_due(excluding=[ANALYZE_BACKLOG])

    subjects = await list_ranked_subjects(client)
    assert (subjects[0], len(subjects)) == ("New", 16)


async def test_bulk_mail_is_ranked_up_to_twenty_messages_a_call(gmail, jobs, clock, emulators):
    add_backlog(gmail, clock, 37, headers=BULK_HEADERS)
    await jobs.run_due(excluding=ANALYSIS_JOBS)

    await jobs.run_due()

    bulk_inputs = list_ai_inputs(emulators, "bulk_ranking")
    assert [len(bulk_input["messages"]) for bulk_input in bulk_inputs] == [15, 20, 2]


async def test_concurrent_workers_analyze_and_credit_each_message_once(
    gmail, client, jobs, clock, emulators
):
    add_backlog(gmail, clock, 6)
    await jobs.run_due(excluding=ANALYSIS_JOBS)

    await asyncio.gather(*(jobs.run_job(ANALYZE_NEW_MAIL, gmail.account.id) for _ in range(3)))
    await jobs.run_due()

    assert (emulators.ai.call_count, await get_saved_minutes(client, "triage")) == (6, 3)


async def test_sweep_recovers_a_lost_job(gmail, client, jobs, clock):
    add_backlog(gmail, clock, 1)
    await jobs.run_due(excluding=ANALYSIS_JOBS)
    jobs.clear()

    await jobs.run_periodic("enqueue_due_analysis")

    assert await list_rankings(client) == [("ranked", "normal")]


async def test_only_the_latest_message_of_an_imported_thread_is_answered(
    gmail, client, jobs, emulators
):
    await purchase_tier(client, Tier.WORKLIFE)
    conversation = Conversation(gmail)
    conversation.add_received_message("Can we meet tomorrow at 10:00?")
    conversation.add_received_message("No need for that after all. Could you review the contract?")

    await jobs.run_due()

    [row] = await list_items(client)
    assert (row["proposal"], row["draft"]["sourceMessageId"]) == (None, row["latestMessageId"])
    assert len(list_ai_inputs(emulators, "draft")) == 1


async def test_mail_that_arrived_while_triage_was_off_is_ranked_later(gmail, client, jobs):
    await update_agent(client, "triage", enabled=False)
    await Conversation(gmail).receive_message("This is urgent.")
    await Conversation(gmail, "News").receive_message("Recipes", headers=BULK_HEADERS)

    await update_agent(client, "triage", enabled=True)
    await jobs.run_due()

    assert await list_rankings(client) == [("ranked", "high"), ("ranked", "low")]


async def test_sweep_recovers_the_ranking_that_switching_triage_on_requested(gmail, client, jobs):
    await update_agent(client, "triage", enabled=False)
    await Conversation(gmail).receive_message("This is urgent.")
    await update_agent(client, "triage", enabled=True)
    jobs.clear()

    await jobs.run_periodic("request_missing_rankings")

    assert await list_rankings(client) == [("ranked", "high")]


async def test_triage_switched_on_and_off_again_causes_no_call(gmail, client, emulators, jobs):
    await update_agent(client, "triage", enabled=False)
    await Conversation(gmail).receive_message("This is urgent.")
    emulators.ai.requests.clear()

    await update_agent(client, "triage", enabled=True)
    await update_agent(client, "triage", enabled=False)
    await jobs.run_due()

    assert list_ai_inputs(emulators, "analysis") == []
