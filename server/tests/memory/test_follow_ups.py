import pytest

from tests.support.api import get_json, update_agent
from tests.support.conversations import AUTO_REPLY_HEADERS, Conversation


@pytest.fixture
async def conversation(gmail):
    """A thread in which the user has just asked a question."""
    started_conversation = Conversation(gmail, "Budget")
    await started_conversation.send_message("Is the budget approved?")
    return started_conversation


async def list_follow_ups(client):
    cards = (await get_json(client, "/review"))["items"]
    return [card["followUp"] for card in cards if card["followUp"]]


async def list_follow_up_kinds(client):
    return [follow_up["kind"] for follow_up in await list_follow_ups(client)]


@pytest.mark.parametrize(("day_count", "expected"), [(2, ["unanswered_question"]), (3, [])])
async def test_question_is_offered_after_the_configured_days(
    conversation, client, clock, day_count, expected
):
    await update_agent(client, "followUp", daysBeforeFollowUp=day_count)

    clock.advance(days=2)

    assert await list_follow_up_kinds(client) == expected


@pytest.mark.parametrize(
    ("headers", "expected"), [({}, []), (AUTO_REPLY_HEADERS, ["unanswered_question"])]
)
async def test_only_a_persons_reply_answers_a_question(
    conversation, client, clock, headers, expected
):
    await conversation.receive_message("Thanks for your message.", headers=headers)

    clock.advance(days=4)

    assert await list_follow_up_kinds(client) == expected


async def test_sent_follow_up_restarts_the_waiting_period(conversation, client, clock):
    clock.advance(days=4)

    await conversation.send_message("A reminder about this.")

    assert await list_follow_up_kinds(client) == []


async def test_marking_a_repeated_question_done_dismisses_it(conversation, client, clock):
    await conversation.send_message("Any news?")
    clock.advance(days=4)
    [follow_up] = await list_follow_ups(client)

    await client.patch(f"/memory/{follow_up['id']}", json={"status": "done"})

    assert await list_follow_up_kinds(client) == []


async def test_with_follow_up_off_nothing_is_offered(conversation, client, clock):
    await update_agent(client, "followUp", enabled=False)

    clock.advance(days=4)

    assert await list_follow_up_kinds(client) == []


async def test_only_an_overdue_commitment_to_the_user_is_offered(gmail, client, clock):
    await Conversation(gmail, "Budget").receive_message("I'll send the budget today.")
    await Conversation(gmail, "Order").receive_message("I'll send the order on Friday.")
    await Conversation(gmail, "Slides").send_message("I'll send the slides today.")

    clock.advance(days=1)

    assert [item["content"] for item in await list_follow_ups(client)] == ["Send the budget"]


async def test_person_lists_only_the_overdue_commitment_as_a_follow_up(gmail, client, clock):
    await Conversation(gmail, "Budget").receive_message("I'll send the budget today.")
    await Conversation(gmail, "Order").receive_message("I'll send the order on Friday.")
    clock.advance(days=1)

    person = await get_json(client, "/people/lee@example.org")

    contents = {item["id"]: item["content"] for item in person["commitments"]}
    assert [contents[item_id] for item_id in person["followUpIds"]] == ["Send the budget"]
