import asyncio
from datetime import UTC, datetime

import pytest

from dayfold.analysis.jobs import ANALYZE_NEW_MAIL
from dev.emulators.faults import Failure
from tests.support.api import get_json, get_saved_minutes
from tests.support.conversations import Conversation


async def test_before_its_hour_the_brief_says_when_it_will_come(gmail, client):
    await gmail.sync()
    await client.patch("/me", json={"briefHour": 9})

    brief = await get_json(client, "/brief")

    assert (brief["status"], brief["scheduledAt"]) == ("scheduled", "2027-01-12T09:00:00Z")


async def test_brief_can_be_created_before_its_hour(client):
    await client.patch("/me", json={"briefHour": 9})

    await client.post("/brief")

    brief = await get_json(client, "/brief")
    assert (brief["status"], brief["generatedAt"]) == ("ready", "2027-01-12T08:00:00Z")


@pytest.mark.parametrize(
    ("timezone", "brief_hour", "expected_time", "expected_date"),
    [
        ("Europe/London", 7, "2027-01-13T07:00:00Z", "2027-01-13"),
        ("Pacific/Auckland", 7, "2027-01-13T18:00:00Z", "2027-01-14"),
        pytest.param("Europe/London", 7, "2027-03-28T06:00:00Z", "2027-03-28", id="DST day"),
        pytest.param("Europe/London", 1, "2027-03-28T01:00:00Z", "2027-03-28", id="DST gap"),
        pytest.param("Europe/London", 1, "2027-10-31T00:00:00Z", "2027-10-31", id="DST overlap"),
    ],
)
async def test_sweep_creates_the_brief_at_the_local_hour(
    gmail, client, sign_in, jobs, clock, timezone, brief_hour, expected_time, expected_date
):
    await gmail.sync()
    await client.patch("/me", json={"timezone": timezone, "briefHour": brief_hour})
    clock.set_now(datetime.fromisoformat(expected_time))
    clock.advance(minutes=-1)

    for _ in range(3):
        await jobs.run_periodic("enqueue_due_briefs")
        clock.advance(minutes=1)

    brief = await get_json(await sign_in("mia@example.com"), "/brief")
    assert (brief["generatedAt"], brief["date"]) == (expected_time, expected_date)


async def test_missed_run_catches_up(gmail, client, jobs, clock):
    await gmail.sync()
    clock.set_now(datetime(2027, 1, 13, 11, 30, tzinfo=UTC))

    await jobs.run_periodic("enqueue_due_briefs")
    clock.advance(minutes=5)

    assert (await get_json(client, "/brief"))["generatedAt"] == "2027-01-13T11:30:00Z"


async def test_first_brief_waits_until_recent_mail_is_ranked(gmail, client, jobs):
    Conversation(gmail).add_received_message("Could you sign today?")

    await jobs.run_due(excluding=[ANALYZE_NEW_MAIL])

    assert (await get_json(client, "/brief"))["status"] == "preparing"


async def test_concurrent_requests_create_one_brief_with_one_ai_call(
    gmail, client, jobs, emulators
):
    await gmail.sync()

    briefs = await asyncio.gather(*(get_json(client, "/brief") for _ in range(3)))
    await jobs.run_periodic("enqueue_due_briefs")

    assert (len({brief["id"] for brief in briefs}), emulators.ai.call_count) == (1, 1)


async def test_ai_words_the_summary(gmail, client):
    await Conversation(gmail).receive_message("Could you sign today?")

    brief = (await client.post("/brief")).json()

    assert brief["summary"] == "One email matters today. You’re free from 09:00 to 17:00."


async def test_brief_has_its_items_while_the_ai_is_down(gmail, client, emulators):
    await Conversation(gmail).receive_message("Could you sign today?")
    emulators.add_failure(Failure(operation="ai", kind="server_error"))

    brief = (await client.post("/brief")).json()

    assert (brief["summary"], brief["matters"][0]["title"]) == (None, "Pricing")


async def test_missing_summary_is_retried(client, emulators, jobs, clock):
    emulators.add_failure(Failure(operation="ai", kind="server_error", count=1))
    await client.post("/brief")

    clock.advance(minutes=5)
    await jobs.run_periodic("enqueue_due_briefs")

    brief = await get_json(client, "/brief")
    assert brief["summary"] == "No emails matter today. You’re free from 09:00 to 17:00."


async def test_fetching_a_brief_earns_no_minutes(client):
    await client.post("/brief")

    await client.get("/brief")

    assert await get_saved_minutes(client, "brief") == 0


async def test_opening_a_brief_earns_five_minutes_once_even_after_an_update(client):
    for _ in range(2):
        brief = (await client.post("/brief")).json()
        await client.post(f"/brief/{brief['id']}/opened")

    assert await get_saved_minutes(client, "brief") == 5
