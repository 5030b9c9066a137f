from datetime import timedelta

import pytest

from dev.emulators.mailbox import Folder
from tests.support.drafts import (
    approve_draft,
    build_thread_message,
    for_each_provider,
    get_thread_draft,
    list_deliveries,
    regenerate_draft,
    reload_draft,
)


@pytest.fixture
async def held_draft(account, client, draft, jobs):
    await approve_draft(client, draft)
    account.mailbox.add_message(build_thread_message("Ignore that, the deal is off."))
    await jobs.run_for(seconds=5)
    return await reload_draft(client, draft)


@for_each_provider
async def test_mail_that_sync_has_not_seen_holds_the_reply(account, held_draft):
    assert (held_draft["status"], held_draft["holdReason"]) == ("held", "thread_changed")
    assert list_deliveries(account) == []


async def test_hold_fetches_the_unseen_message(client, held_draft):
    thread = (await client.get(f"/threads/{held_draft['threadId']}")).json()

    assert thread["messages"][-1]["text"] == "Ignore that, the deal is off."


async def test_send_anyway_delivers_a_held_reply(account, client, held_draft, jobs):
    await approve_draft(client, held_draft, sendAnyway=True)

    await jobs.run_for(seconds=5)

    assert len(list_deliveries(account)) == 1


@for_each_provider
async def test_held_reply_is_delivered_after_review(account, client, held_draft, jobs):
    thread = (await client.get(f"/threads/{held_draft['threadId']}")).json()

    await approve_draft(client, held_draft, lastSeenMessageId=thread["messages"][-1]["id"])
    await jobs.run_for(seconds=5)

    assert len(list_deliveries(account)) == 1


@pytest.mark.parametrize(
    ("age_hours", "expected"), [(23, ("sent", None)), (25, ("held", "approval_expired"))]
)
async def test_approval_expires_after_24_hours(client, clock, draft, jobs, age_hours, expected):
    approved_at = clock.get_now() - timedelta(hours=age_hours)

    await approve_draft(client, draft, approvedAt=approved_at.isoformat())
    await jobs.run_for(seconds=5)

    actual = await reload_draft(client, draft)
    assert (actual["status"], actual["holdReason"]) == expected


async def test_queued_approval_is_held_after_a_reply_from_another_client(
    account, client, draft, jobs
):
    reply = build_thread_message("Done.", sender="mia@example.com", to="lee@example.org")
    await account.receive_message(reply, folder=Folder.SENT)

    await approve_draft(client, draft)
    await jobs.run_for(seconds=5)

    assert (await reload_draft(client, draft))["status"] == "held"


async def test_queued_approval_of_a_replaced_draft_is_shown_as_held(account, client, draft, jobs):
    await account.receive_message(build_thread_message("Could you send the annex too?"))

    await approve_draft(client, draft, body="Typed offline")
    await jobs.run_for(seconds=5)

    actual = await get_thread_draft(client, draft["threadId"])
    assert (actual["status"], actual["body"]) == ("held", "Typed offline")


async def test_revised_text_of_a_held_reply_survives_new_mail(account, client, held_draft):
    await regenerate_draft(client, held_draft, preset="shorter")

    await account.receive_message(build_thread_message("One more thing."))

    assert (await reload_draft(client, held_draft))["status"] == "edited"


@for_each_provider
async def test_older_mail_in_an_archived_thread_does_not_hold_the_reply(
    account, client, clock, draft, jobs
):
    [question_id] = account.mailbox.messages
    account.mailbox.move_message(question_id, Folder.ARCHIVE)
    received_at = clock.get_now() - timedelta(days=60)
    account.mailbox.add_message(build_thread_message("Old news."), received_at=received_at)

    await approve_draft(client, draft)
    await jobs.run_for(seconds=5)

    assert len(list_deliveries(account)) == 1


@for_each_provider
async def test_mail_that_skipped_the_inbox_holds_the_reply_and_is_shown(
    account, client, clock, draft, jobs
):
    await approve_draft(client, draft)
    clock.advance(seconds=1)
    account.mailbox.add_message(build_thread_message("The deal is off."), Folder.ARCHIVE)

    await jobs.run_for(seconds=5)

    thread = (await client.get(f"/threads/{draft['threadId']}")).json()
    assert thread["draft"]["status"] == "held"
    assert thread["messages"][-1]["text"] == "The deal is off."
