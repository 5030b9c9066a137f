from dev.emulators.faults import Failure
from tests.support.api import create_sender_rule, get_error, get_json
from tests.support.conversations import Conversation, list_rankings
from tests.support.home import list_items


async def test_rule_changes_existing_threads_at_once(gmail, client):
    await Conversation(gmail).receive_message("The report is ready.")

    await create_sender_rule(client, "Lee@Example.org", "high")

    assert await list_rankings(client) == [("ranked", "high")]


async def test_rule_covers_another_spelling_of_a_gmail_address(gmail, client):
    conversation = Conversation(gmail, correspondent="lee.park@googlemail.com")
    await conversation.receive_message("The report is ready.")

    await create_sender_rule(client, "leepark@gmail.com", "high")

    assert await list_rankings(client) == [("ranked", "high")]


async def test_rule_overrides_the_score_of_new_mail(gmail, client):
    await create_sender_rule(client, "lee@example.org", "low")

    await Conversation(gmail).receive_message("Urgent: can you sign today?")

    assert await list_rankings(client) == [("ranked", "low")]


async def test_rule_applies_while_the_ai_is_down(gmail, client, emulators):
    emulators.add_failure(Failure(operation="ai", kind="server_error"))
    await create_sender_rule(client, "lee@example.org", "high")

    await Conversation(gmail).receive_message("The report is ready.")

    assert await list_rankings(client) == [("ranked", "high")]


async def test_removing_a_rule_restores_the_band_of_the_score(gmail, client):
    rule = await create_sender_rule(client, "lee@example.org", "low")
    await Conversation(gmail).receive_message("Urgent: can you sign today?")

    await client.delete(f"/sender-rules/{rule['id']}")

    assert await list_rankings(client) == [("ranked", "high")]


async def test_address_rule_overrides_a_domain_rule(gmail, client):
    await Conversation(gmail).receive_message("The report is ready.")
    await Conversation(gmail, "Notes", "sam@example.org").receive_message("The notes are ready.")

    await create_sender_rule(client, "lee@example.org", "high")
    await create_sender_rule(client, "example.org", "low")

    actual = {row["from"]: row["priority"] for row in await list_items(client)}
    assert actual == {"lee@example.org": "high", "sam@example.org": "low"}


async def test_priority_rule_replaces_its_opposite_but_not_a_private_rule(client):
    for kind in ("private", "high", "low", "low"):
        await create_sender_rule(client, "lee@example.org", kind)

    assert [rule["kind"] for rule in await get_json(client, "/sender-rules")] == ["low", "private"]


async def test_invalid_pattern_has_its_own_error_code(client):
    response = await client.post("/sender-rules", json={"pattern": "my doctor", "kind": "private"})

    assert get_error(response) == (422, "invalid_sender_pattern")
