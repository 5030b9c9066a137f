from datetime import UTC, datetime, timedelta

from dev.emulators.calendar import Attendee, Event
from dev.emulators.mailbox import Folder
from dev.user_flows import purchase_tier
from tests.support.home import URGENT_QUESTION, approve_row, list_items
from tests.support.messages import build_message


async def test_draft_card_holds_the_request_and_the_reply(client, gmail):
    await gmail.receive_message(build_message(text=URGENT_QUESTION))

    [card] = await list_items(client, "/review")

    assert (card["kind"], card["requestText"]) == ("draft", URGENT_QUESTION)
    assert card["thread"]["draft"]["status"] == "proposed"


async def test_move_request_is_one_card_with_its_proposal_and_its_reply(client, gmail):
    await purchase_tier(client, "worklife")
    await client.patch("/agents", json={"focusProtector": {"enabled": False}})
    start = datetime(2027, 1, 12, 14, tzinfo=UTC)
    attendees = [Attendee(address="lee@example.org")]
    gmail.mailbox.calendar.add_event(
        Event(title="Demo", start=start, end=start + timedelta(hours=1), attendees=attendees)
    )
    await gmail.receive_message(build_message(text="Can we move the demo to tomorrow morning?"))

    [card] = await list_items(client, "/review")

    assert (card["kind"], card["thread"]["suggestedAction"]) == ("proposal", "reschedule")
    assert card["thread"]["draft"]["status"] == "proposed"


async def test_high_priority_draft_precedes_a_follow_up(client, gmail, clock):
    question = build_message(
        sender="mia@example.com", to="kim@example.org", text="Could you send me the budget?"
    )
    received_at = clock.get_now() - timedelta(days=7)
    await gmail.receive_message(question, folder=Folder.SENT, received_at=received_at)
    await gmail.receive_message(build_message(subject="Order", text=URGENT_QUESTION))

    cards = await list_items(client, "/review")

    assert [card["kind"] for card in cards] == ["draft", "follow_up"]


async def test_approved_draft_has_no_card(client, gmail):
    await gmail.receive_message(build_message(text=URGENT_QUESTION))
    [card] = await list_items(client, "/review")

    await approve_row(client, card["thread"])

    assert await list_items(client, "/review") == []


async def test_archived_thread_has_no_card(client, gmail):
    message = await gmail.receive_message(build_message(text=URGENT_QUESTION))

    await client.post("/messages/archive", json={"messageIds": [str(message.id)]})

    assert await list_items(client, "/review") == []


async def test_read_only_account_has_no_card(client, gmail):
    await gmail.receive_message(build_message(text=URGENT_QUESTION))

    gmail.mailbox.revoke_tokens()
    await gmail.sync()

    assert await list_items(client, "/review") == []
