import pytest

from dev.emulators.mailbox import Folder
from tests.support.api import update_agent
from tests.support.conversations import KIM, LEE, Conversation
from tests.support.drafts import generate_reply, get_thread_draft, list_addresses
from tests.support.messages import build_message


@pytest.fixture
async def thread_id(account, clock):
    """A thread whose question from the user has been unanswered for four days."""
    raw = build_message(
        sender="mia@example.com", to="lee@example.org", text="Could you send the budget?"
    )
    message = await account.receive_message(raw, folder=Folder.SENT)
    clock.advance(days=4)
    return message.thread_id


async def test_due_follow_up_gets_a_draft(client, jobs, thread_id):
    await jobs.run_periodic("request_follow_up_drafts")

    draft = await get_thread_draft(client, thread_id)
    assert (draft["kind"], draft["status"]) == ("follow_up", "proposed")


async def test_follow_up_is_drafted_on_request_before_the_periodic_job(client, jobs, thread_id):
    await client.post("/follow-ups/drafts")
    await jobs.run_due()

    assert (await get_thread_draft(client, thread_id))["kind"] == "follow_up"


@pytest.mark.parametrize("agent_key", ["followUp", "drafting"])
async def test_disabled_agent_prepares_no_follow_up(client, jobs, thread_id, agent_key):
    await update_agent(client, agent_key, enabled=False)

    await jobs.run_periodic("request_follow_up_drafts")

    assert await get_thread_draft(client, thread_id) is None


@pytest.mark.parametrize("tier", ["none"])
async def test_free_tier_prepares_no_follow_up(client, jobs, thread_id):
    await jobs.run_periodic("request_follow_up_drafts")

    assert await get_thread_draft(client, thread_id) is None


async def test_discarded_follow_up_is_not_prepared_again(client, jobs, thread_id):
    await jobs.run_periodic("request_follow_up_drafts")
    await client.delete(f"/drafts/{(await get_thread_draft(client, thread_id))['id']}")

    await jobs.run_periodic("request_follow_up_drafts")

    assert await get_thread_draft(client, thread_id) is None


async def test_follow_up_that_is_no_longer_due_is_withdrawn(client, jobs, thread_id):
    await jobs.run_periodic("request_follow_up_drafts")
    await update_agent(client, "followUp", daysBeforeFollowUp=10)

    await jobs.run_periodic("request_follow_up_drafts")

    assert await get_thread_draft(client, thread_id) is None


@pytest.fixture
async def group_thread_id(account, clock):
    """A thread with an overdue promise from Lee, in which Kim wrote last."""
    conversation = Conversation(account)
    await conversation.receive_message("I'll send the report by Friday.", cc=KIM)
    await conversation.receive_message("Thanks, Lee.", sender=KIM, cc=LEE)
    clock.advance(days=7)
    return conversation.thread_id


async def test_prepared_follow_up_goes_to_the_person_who_promised(client, group_thread_id, jobs):
    await jobs.run_periodic("request_follow_up_drafts")

    draft = await get_thread_draft(client, group_thread_id)
    assert list_addresses(draft["to"]) == ["lee@example.org"]


async def test_nudge_goes_to_the_person_who_promised(client, group_thread_id):
    response = await generate_reply(client, group_thread_id, kind="follow_up")

    assert list_addresses(response.json()["to"]) == ["lee@example.org"]
