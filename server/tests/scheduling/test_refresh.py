from dayfold.integrations.app_stores.protocol import Tier
from dayfold.integrations.providers import Provider
from dev.user_flows import purchase_tier
from tests.support.api import update_agent
from tests.support.scheduling import LEE, add_event, get_day


async def list_proposal_types(client):
    return [proposal["type"] for proposal in (await get_day(client))["proposals"]]


async def test_agent_setting_reaches_proposals_without_a_poll(client, gmail, jobs):
    await jobs.run_due()

    await update_agent(client, "focusProtector")
    await jobs.run_due()

    assert await list_proposal_types(client) == ["protect"]


async def test_working_days_reach_proposals_without_a_poll(client, gmail, jobs):
    await update_agent(client, "focusProtector")
    await jobs.run_due()

    await client.patch("/me", json={"workingDays": [1, 2, 4, 5]})
    await jobs.run_due()

    assert await list_proposal_types(client) == []


async def test_upgrade_reaches_proposals_without_a_poll(client, connect_mailbox, jobs):
    await connect_mailbox(Provider.GMAIL, "mia@example.com")
    await jobs.run_due()

    await purchase_tier(client, Tier.WORKLIFE)
    await jobs.run_due()

    assert await list_proposal_types(client) == ["protect"]


async def test_poll_that_finds_a_conflict_proposes_a_move(client, gmail, jobs):
    await jobs.run_due()
    add_event(gmail, "14:00", "15:00", attendees=[LEE])
    add_event(gmail, "14:30", "15:30", title="Dentist")

    await jobs.run_periodic("poll_calendars")

    assert await list_proposal_types(client) == ["move"]


async def test_poll_without_a_change_plans_nothing(client, gmail, jobs):
    add_event(gmail, "14:00", "15:00", attendees=[LEE])
    await jobs.run_due()
    await update_agent(client, "focusProtector")
    jobs.clear()

    await jobs.run_periodic("poll_calendars")

    assert await list_proposal_types(client) == []


async def test_sweep_recovers_a_lost_refresh(client, gmail, jobs):
    await jobs.run_due()
    await update_agent(client, "focusProtector")
    jobs.clear()

    await jobs.run_periodic("enqueue_proposal_refreshes")

    assert await list_proposal_types(client) == ["protect"]
