import asyncio

import pytest

from tests.support.api import get_error
from tests.support.scheduling import (
    accept_proposal,
    find_best_time,
    find_times,
    get_day,
    list_provider_events,
    list_scheduling_minutes,
)
from tests.support.slot_queries import WEDNESDAY, build_instant


@pytest.fixture
async def listed_proposal(client, gmail):
    """A pending proposal on Day for Wednesday 09:00-10:00, which a new search leaves alone."""
    proposal = await find_best_time(client)
    await accept_proposal(client, proposal, idempotency_key="undone-action")
    await client.post(f"/proposals/{proposal['id']}/undo")
    return proposal


async def test_accepted_proposal_stays_on_day_during_the_undo_delay(client, gmail, jobs):
    await accept_proposal(client, await find_best_time(client))

    await jobs.run_for(seconds=4)

    [proposal] = (await get_day(client))["proposals"]
    assert (proposal["status"], proposal["applyAt"]) == ("accepted", "2027-01-12T08:00:05Z")
    assert list_provider_events(gmail) == []


async def test_undone_accept_books_nothing(context, gmail, jobs, listed_proposal):
    await jobs.run_for(seconds=5)

    assert list_provider_events(gmail) == []
    assert await list_scheduling_minutes(context) == []


async def test_replay_of_an_undone_accept_leaves_the_proposal_pending(client, listed_proposal):
    response = await accept_proposal(client, listed_proposal, idempotency_key="undone-action")

    assert response.json()["status"] == "pending"


async def test_undo_after_the_write_is_refused(client, jobs, listed_proposal):
    await accept_proposal(client, listed_proposal)
    await jobs.run_for(seconds=5)

    response = await client.post(f"/proposals/{listed_proposal['id']}/undo")

    assert get_error(response) == (409, "proposal_undo_too_late")


async def test_repeated_accepts_book_one_event_and_earn_six_minutes_once(
    client, context, gmail, jobs, listed_proposal
):
    for idempotency_key in ("phone", "phone", "tablet"):
        await accept_proposal(client, listed_proposal, idempotency_key)
        await jobs.run_for(seconds=5)

    assert list_provider_events(gmail) == ["Meeting Wed 09:00-10:00"]
    assert await list_scheduling_minutes(context) == [6]


async def test_two_overlapping_proposals_accepted_at_once_book_one_event(
    client, gmail, jobs, listed_proposal
):
    overlapping_proposal = await find_best_time(client, type="protect")

    responses = await asyncio.gather(
        accept_proposal(client, listed_proposal), accept_proposal(client, overlapping_proposal)
    )
    await jobs.run_for(seconds=5)

    assert sorted(response.json()["status"] for response in responses) == ["accepted", "failed"]
    assert len(list_provider_events(gmail)) == 1


async def test_accepting_a_taken_slot_returns_the_next_one(client, listed_proposal):
    await accept_proposal(client, await find_best_time(client, type="protect"))

    result = (await accept_proposal(client, listed_proposal)).json()

    assert result["failureReason"] == "slot_taken"
    assert result["nextProposal"]["newStart"] == "2027-01-13T10:15:00Z"


async def test_accepting_one_alternative_withdraws_the_others(client, gmail):
    first, second, _ = (await find_times(client))["items"]
    await accept_proposal(client, first)

    response = await accept_proposal(client, second)

    assert get_error(response) == (409, "proposal_expired")


async def test_declined_proposal_leaves_day(client, listed_proposal):
    response = await client.post(f"/proposals/{listed_proposal['id']}/decline")

    assert response.json()["status"] == "declined"
    assert (await get_day(client))["proposals"] == []


async def test_restored_proposal_returns_to_day(client, listed_proposal):
    await client.post(f"/proposals/{listed_proposal['id']}/decline")

    await client.post(f"/proposals/{listed_proposal['id']}/restore")

    assert [proposal["status"] for proposal in (await get_day(client))["proposals"]] == ["pending"]


async def test_proposal_leaves_day_when_its_start_passes(client, clock, listed_proposal):
    clock.set_now(build_instant("09:00", WEDNESDAY))

    assert (await get_day(client))["proposals"] == []


async def test_proposal_cannot_be_accepted_after_its_start(client, clock, listed_proposal):
    clock.set_now(build_instant("09:00", WEDNESDAY))

    response = await accept_proposal(client, listed_proposal)

    assert get_error(response) == (409, "proposal_expired")


async def test_sweep_marks_a_started_proposal_as_expired(client, clock, jobs, listed_proposal):
    clock.set_now(build_instant("09:00", WEDNESDAY))

    await jobs.run_periodic("expire_proposals")

    response = await client.post(f"/proposals/{listed_proposal['id']}/decline")
    assert response.json()["status"] == "expired"


async def test_proposal_outside_new_working_hours_is_replaced(client, gmail, listed_proposal):
    await client.patch("/me", json={"workStart": "11:00"})

    await gmail.sync()

    [proposal] = (await get_day(client))["proposals"]
    assert proposal["newStart"] == "2027-01-13T11:00:00Z"
