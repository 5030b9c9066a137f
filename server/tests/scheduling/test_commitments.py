import pytest
from sqlalchemy import select

from dayfold.memory.models import MemoryItem, MemoryKind
from dev.emulators.mailbox import Folder
from tests.support.api import get_error
from tests.support.messages import build_message
from tests.support.scheduling import add_event, get_day, list_starts
from tests.support.slot_queries import THURSDAY, TUESDAY, WEDNESDAY, build_instant

PROMISE = "I'll send the price list tomorrow."


async def get_block_time_path(context):
    query = select(MemoryItem.id).where(MemoryItem.kind == MemoryKind.COMMITMENT)
    return f"/commitments/{await context.session.scalar(query)}/block-time"


@pytest.fixture
async def block_time_path(context, gmail):
    raw = build_message(sender="mia@example.com", to="lee@example.org", text=PROMISE)
    await gmail.receive_message(raw, folder=Folder.SENT)
    return await get_block_time_path(context)


async def test_block_is_proposed_before_the_commitment_is_due(client, gmail, block_time_path):
    add_event(gmail, "09:00", "17:00", TUESDAY)
    await gmail.sync()

    [proposal] = (await client.post(block_time_path)).json()["items"]

    assert proposal["title"] == "Focus: Send the price list"
    assert proposal["newStart"] == "2027-01-13T09:00:00Z"
    assert proposal["rationale"] == "before_due_date"


async def test_repeated_request_leaves_one_proposal_on_day(client, block_time_path):
    await client.post(block_time_path)
    await client.post(block_time_path)

    assert list_starts((await get_day(client, TUESDAY))["proposals"]) == ["2027-01-12T09:00:00Z"]


async def test_no_block_is_proposed_after_the_due_time(client, gmail, block_time_path):
    add_event(gmail, "09:00", "17:00", TUESDAY)
    add_event(gmail, "09:00", "17:00", WEDNESDAY)
    await gmail.sync()

    no_slot = (await client.post(block_time_path)).json()["noSlot"]

    assert (no_slot["reason"], no_slot["nextAvailableDate"]) == ("due_too_soon", "2027-01-14")


async def test_overdue_commitment_gets_the_soonest_block(client, clock, block_time_path):
    clock.set_now(build_instant("10:00", THURSDAY))

    [proposal] = (await client.post(block_time_path)).json()["items"]

    assert (proposal["newStart"], proposal["dueAt"]) == ("2027-01-14T10:15:00Z", None)


async def test_promise_by_somebody_else_cannot_be_scheduled(client, context, gmail):
    await gmail.receive_message(build_message(text=PROMISE))

    response = await client.post(await get_block_time_path(context))

    assert get_error(response) == (409, "commitment_not_schedulable")
