from tests.support.api import create_sender_rule, get_json
from tests.support.conversations import KIM, Conversation

INTRODUCTION = "I'm the head of procurement at Acme."


async def list_facts(client):
    return (await get_json(client, "/people/lee@example.org"))["facts"]


def list_contents(items):
    return [item["content"] for item in items]


async def test_person_has_the_name_and_facts_from_their_mail(gmail, client):
    await Conversation(gmail).receive_message(INTRODUCTION)

    person = await get_json(client, "/people/Lee@Example.org")

    assert person["name"] == "Lee Park"
    assert list_contents(person["facts"]) == ["Head of procurement at Acme"]


async def test_person_has_their_priority_rule(client):
    rule = await create_sender_rule(client, "lee@example.org", "high")

    assert (await get_json(client, "/people/lee@example.org"))["priorityRule"] == rule


async def test_reworded_fact_is_not_duplicated(gmail, client):
    await Conversation(gmail).receive_message("I prefer mornings.")

    await Conversation(gmail, "Calls").receive_message("I prefer morning calls.")

    assert list_contents(await list_facts(client)) == ["Prefers mornings"]


async def test_deleted_fact_is_not_extracted_again(gmail, client):
    await Conversation(gmail).receive_message(INTRODUCTION)
    [fact] = await list_facts(client)
    await client.delete(f"/memory/{fact['id']}")

    await Conversation(gmail, "Hello again").receive_message(INTRODUCTION)

    assert await list_facts(client) == []


async def test_another_user_sees_no_facts(gmail, sign_in):
    await Conversation(gmail).receive_message(INTRODUCTION)

    assert await list_facts(await sign_in("noah@example.com")) == []


async def test_thread_panel_shows_only_its_correspondents_memory(gmail):
    await Conversation(gmail, "Hello").receive_message(f"{INTRODUCTION} I'll send the order today.")
    await Conversation(gmail, "Hi", KIM).receive_message("I prefer tea. I'll book the room today.")
    conversation = Conversation(gmail)

    await conversation.receive_message("The report is ready.")

    memory = (await conversation.get_thread())["memory"]
    assert list_contents(memory["facts"]) == ["Head of procurement at Acme"]
    assert list_contents(memory["commitments"]) == ["Send the order"]


async def test_summary_is_that_of_the_latest_message_whatever_the_analysis_order(gmail, clock):
    earlier_time = clock.get_now()
    conversation = Conversation(gmail)
    await conversation.receive_message("The report is ready.")
    await conversation.send_message("Which version is it?")

    conversation.add_received_message("Work has started.", earlier_time)
    await gmail.sync()

    memory = (await conversation.get_thread())["memory"]
    assert memory["summary"]["content"] == "You asked about “Pricing”."
