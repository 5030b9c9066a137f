import pytest

from tests.support.api import update_agent
from tests.support.messages import build_message
from tests.support.scheduling import (
    accept_proposal,
    add_event,
    get_day,
    list_starts,
    list_week_proposals,
)
from tests.support.slot_queries import FRIDAY, SATURDAY, TUESDAY, build_instant
from tests.support.teams import create_team

NEXT_MONDAY = 18


@pytest.fixture
def plan_focus(client, gmail):
    """Return a function that enables Focus Protector, syncs and returns the week's proposals."""

    async def sync_with_config(**config):
        await update_agent(client, "focusProtector", **{"weeklyGoalHours": 3} | config)
        await gmail.sync()
        return await list_week_proposals(client)

    return sync_with_config


@pytest.mark.parametrize(("goal_hours", "expected_count"), [(1, 1), (3, 2), (40, 4)])
async def test_weekly_goal_sets_the_number_of_daily_blocks(plan_focus, goal_hours, expected_count):
    proposals = await plan_focus(weeklyGoalHours=goal_hours)

    assert len(proposals) == expected_count


async def test_changed_focus_hours_and_block_length_replace_the_proposals(plan_focus):
    await plan_focus()

    [proposal] = await plan_focus(focusStart="14:00", focusEnd="17:00", blockMinutes=180)

    assert proposal["newStart"] == "2027-01-12T14:00:00Z"
    assert proposal["newEnd"] == "2027-01-12T17:00:00Z"


async def test_focus_hours_outside_working_hours_give_no_proposal(plan_focus):
    assert await plan_focus(focusStart="18:00", focusEnd="21:00") == []


async def test_existing_focus_time_counts_towards_the_goal(gmail, plan_focus):
    add_event(gmail, "14:00", "15:30", TUESDAY, title="Focus time")

    assert list_starts(await plan_focus()) == ["2027-01-13T09:00:00Z"]


async def test_repeated_sync_keeps_the_same_proposals(plan_focus):
    first_proposals = await plan_focus()

    assert await plan_focus() == first_proposals


async def test_accepted_block_is_not_proposed_again(client, jobs, plan_focus):
    tuesday_block, _ = await plan_focus()

    await accept_proposal(client, tuesday_block)
    await jobs.run_for(seconds=5)

    assert list_starts(await plan_focus()) == ["2027-01-13T09:00:00Z"]


async def test_declined_block_does_not_come_back_on_any_day(client, plan_focus):
    tuesday_block, _ = await plan_focus()

    await client.post(f"/proposals/{tuesday_block['id']}/decline")

    assert list_starts(await plan_focus()) == ["2027-01-13T09:00:00Z"]


async def test_ignored_block_is_replaced_on_a_later_day(clock, plan_focus):
    await plan_focus()

    clock.set_now(build_instant("09:01"))

    assert list_starts(await plan_focus()) == ["2027-01-13T09:00:00Z", "2027-01-14T09:00:00Z"]


async def test_block_is_planned_again_around_a_requested_meeting(client, gmail, plan_focus):
    await plan_focus()

    await gmail.receive_message(build_message(text="Can we meet tomorrow at 09:00?"))

    proposals = (await get_day(client))["proposals"]
    assert [(proposal["type"], proposal["newStart"]) for proposal in proposals] == [
        ("book", "2027-01-13T09:00:00Z"),
        ("protect", "2027-01-13T09:30:00Z"),
    ]


@pytest.mark.parametrize("today", [FRIDAY, SATURDAY])
async def test_next_week_is_planned_from_the_last_working_day(client, clock, plan_focus, today):
    clock.set_now(build_instant("10:00", today))

    await plan_focus()

    proposals = await list_week_proposals(client, NEXT_MONDAY)
    assert list_starts(proposals) == ["2027-01-18T09:00:00Z", "2027-01-19T09:00:00Z"]


async def test_switching_off_withdraws_the_proposals(plan_focus):
    await plan_focus()

    assert await plan_focus(enabled=False) == []


async def test_blocks_of_a_paused_account_move_to_the_other_account(client, plan_focus, outlook):
    await plan_focus()

    await create_team(client, providers=["outlook"])

    account_ids = [proposal["accountId"] for proposal in await plan_focus()]
    assert account_ids == [str(outlook.account.id)] * 2
