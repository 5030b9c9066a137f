from datetime import UTC, datetime

import pytest

from tests.support.api import get_json, update_agent
from tests.support.conversations import AUTO_REPLY_HEADERS, KIM, Conversation, list_commitments

PROMISE = "I'll send you the price list by Friday."
POSTPONEMENT = "I'll send the updated price list on Monday."
DELIVERY = "Here is the price list."


@pytest.fixture
def conversation(gmail):
    return Conversation(gmail)


@pytest.fixture
async def commitment(conversation, client):
    await conversation.receive_message(PROMISE)
    return (await list_commitments(client))[0]


async def list_values(client, field_name):
    return [commitment[field_name] for commitment in await list_commitments(client)]


async def test_sent_promise_is_owed_by_the_user(conversation, client):
    await conversation.send_message(PROMISE)

    [actual] = await list_commitments(client)
    assert (actual["content"], actual["direction"]) == ("Send the price list", "owed_by_user")


async def test_commitment_links_to_its_source(conversation, client):
    message = await conversation.send_message(PROMISE)

    [actual] = await list_commitments(client)
    assert (actual["sourceMessageId"], actual["sourceSubject"]) == (str(message.id), "Pricing")


async def test_incoming_promise_is_owed_to_the_user(commitment):
    assert commitment["direction"] == "owed_to_user"


async def test_relative_date_resolves_from_the_message_date_in_the_users_zone(
    gmail, conversation, client
):
    await client.patch("/me", json={"timezone": "Pacific/Auckland"})
    local_6_january = datetime(2027, 1, 5, 20, tzinfo=UTC)
    conversation.add_sent_message("I'll send the slides tomorrow at 3pm.", local_6_january)

    await gmail.sync()

    assert await list_values(client, "dueAt") == ["2027-01-07T02:00:00Z"]


async def test_repeated_promise_updates_the_due_date(conversation, commitment, client):
    await conversation.receive_message(POSTPONEMENT)

    assert await list_values(client, "dueAt") == ["2027-01-18T23:59:00Z"]


async def test_imported_repeated_promise_keeps_the_later_due_date(gmail, conversation, client):
    conversation.add_received_message(PROMISE)
    conversation.add_received_message(POSTPONEMENT)

    await gmail.sync()

    assert await list_values(client, "dueAt") == ["2027-01-18T23:59:00Z"]


async def test_later_mail_in_the_thread_completes_a_commitment(conversation, commitment, client):
    await conversation.receive_message(DELIVERY)

    assert await list_values(client, "status") == ["done"]


async def test_later_mail_in_another_thread_completes_a_commitment(gmail, commitment, client):
    await Conversation(gmail, "Documents").receive_message(DELIVERY)

    assert await list_values(client, "status") == ["done"]


async def test_mail_from_another_person_completes_nothing(gmail, commitment, client):
    await Conversation(gmail, "Documents", KIM).receive_message(DELIVERY)

    assert await list_values(client, "status") == ["open"]


async def test_auto_reply_completes_nothing(conversation, commitment, client):
    await conversation.receive_message(DELIVERY, headers=AUTO_REPLY_HEADERS)

    assert await list_values(client, "status") == ["open"]


@pytest.mark.parametrize(("headers", "expected"), [({}, "done"), (AUTO_REPLY_HEADERS, "open")])
async def test_imported_promise_is_done_only_if_a_person_fulfilled_it(
    gmail, conversation, client, headers, expected
):
    conversation.add_received_message(PROMISE)
    conversation.add_received_message(POSTPONEMENT)
    conversation.add_received_message(DELIVERY, headers=headers)

    await gmail.sync()

    assert await list_values(client, "status") == [expected]


async def test_imported_promise_fulfilled_in_another_thread_is_done(gmail, conversation, client):
    conversation.add_sent_message(PROMISE)
    Conversation(gmail, "Documents").add_sent_message(DELIVERY)

    await gmail.sync()

    assert await list_values(client, "status") == ["done"]


async def test_same_promise_after_delivery_is_a_new_commitment(conversation, commitment, client):
    await conversation.receive_message(DELIVERY)

    await conversation.receive_message("I'll send the price list next week.")

    assert await list_values(client, "status") == ["open", "done"]


async def test_fulfilled_commitment_can_be_reopened(conversation, commitment, client):
    await conversation.receive_message(DELIVERY)

    await client.patch(f"/memory/{commitment['id']}", json={"status": "open"})

    assert await list_values(client, "status") == ["open"]


async def test_edit_survives_a_repeated_promise(conversation, commitment, client):
    await client.patch(f"/memory/{commitment['id']}", json={"content": " Prices for 2027 "})

    await conversation.receive_message(POSTPONEMENT)

    assert await list_values(client, "content") == ["Prices for 2027"]


async def test_null_due_date_removes_it(commitment, client):
    await client.patch(f"/memory/{commitment['id']}", json={"dueAt": None})

    assert await list_values(client, "dueAt") == [None]


async def test_deleted_commitment_is_not_extracted_again(conversation, commitment, client):
    await client.delete(f"/memory/{commitment['id']}")

    await conversation.receive_message(POSTPONEMENT)

    assert await list_commitments(client) == []


@pytest.mark.parametrize("update", [{"content": "  "}, {"dueAt": "9999-12-31T23:59:00Z"}])
async def test_invalid_edit_is_rejected(commitment, client, update):
    response = await client.patch(f"/memory/{commitment['id']}", json=update)

    assert response.status_code == 422


async def test_with_follow_up_off_no_commitment_is_extracted(conversation, client):
    await update_agent(client, "followUp", enabled=False)

    await conversation.receive_message(PROMISE)

    assert await get_json(client, "/commitments") == []


async def test_summary_counts_open_and_overdue_commitments(conversation, client, clock):
    await conversation.receive_message(f"{PROMISE} I'll call the supplier today.")

    clock.advance(days=1)

    assert await get_json(client, "/commitments/summary") == {"openCount": 2, "overdueCount": 1}


async def test_promise_kept_during_its_own_analysis_is_done(
    conversation, client, runtime, monkeypatch
):
    async def complete_after_delivery(*arguments):
        monkeypatch.undo()
        await conversation.receive_message(DELIVERY)
        return await runtime.integrations.ai.complete(*arguments)

    monkeypatch.setattr(runtime.integrations.ai, "complete", complete_after_delivery)

    await conversation.receive_message(PROMISE)

    assert await list_values(client, "status") == ["done"]
