import asyncio
from datetime import timedelta

import pytest

from dayfold.drafts.jobs import GENERATE_DRAFT
from dayfold.mail.jobs import SYNC_MAILBOX
from dev.emulators.faults import Failure
from dev.emulators.mailbox import Folder
from tests.support.ai_requests import list_ai_inputs
from tests.support.api import update_agent
from tests.support.drafts import (
    QUESTION,
    build_thread_message,
    for_each_provider,
    generate_reply,
    get_thread_draft,
    get_used_draft_count,
    save_draft,
)
from tests.support.job_queue import WorkerKilled
from tests.support.messages import build_message


@pytest.fixture
async def queued_draft(account, client, jobs):
    account.mailbox.add_message(build_message(text=QUESTION))
    await client.post("/sync")
    await jobs.run_due(excluding=[GENERATE_DRAFT])
    [row] = (await client.get("/messages")).json()["items"]
    return await get_thread_draft(client, row["threadId"])


@for_each_provider
async def test_question_gets_a_draft(draft):
    assert (draft["status"], draft["approvalMode"]) == ("proposed", "one_tap")
    assert draft["body"].startswith("Hi Lee,\n\n")


async def test_question_costs_two_ai_calls(draft, emulators):
    assert len(emulators.ai.requests) == 2


@pytest.mark.parametrize(
    "fields",
    [
        {"sender": "noreply@shop.example"},
        {"headers": {"Auto-Submitted": "auto-replied"}},
        {"sender": "mailer-daemon@example.org"},
        {"headers": {"List-Unsubscribe": "<mailto:leave@example.org>"}},
    ],
)
async def test_automatic_mail_gets_no_draft_even_on_request(account, client, fields):
    message = await account.receive_message(build_message(text=QUESTION, **fields))

    response = await generate_reply(client, message.thread_id)

    assert response.json()["code"] == "draft_not_answerable"
    assert await get_thread_draft(client, message.thread_id) is None


async def test_mail_older_than_48_hours_gets_no_background_draft(account, client, clock):
    received_at = clock.get_now() - timedelta(hours=49)

    message = await account.receive_message(build_message(text=QUESTION), received_at=received_at)

    assert await get_thread_draft(client, message.thread_id) is None


async def test_mail_that_needs_no_reply_gets_no_background_draft(account, client):
    message = await account.receive_message(build_message(text="The parcel has arrived."))

    assert await get_thread_draft(client, message.thread_id) is None


async def test_disabling_drafting_stops_queued_and_later_drafts(
    account, client, emulators, jobs, queued_draft
):
    await update_agent(client, "drafting", enabled=False)

    await jobs.run_due()
    await account.receive_message(build_message(subject="Annex", text=QUESTION))

    rows = (await client.get("/messages")).json()["items"]
    assert [(row["draft"], row["priorityScore"] is None) for row in rows] == [(None, False)] * 2
    assert (list_ai_inputs(emulators, "draft"), await get_used_draft_count(client)) == ([], 0)


async def test_disabling_drafting_during_the_ai_call_drops_the_answer(
    client, during_ai_call, jobs, queued_draft
):
    during_ai_call(lambda: update_agent(client, "drafting", enabled=False))

    await jobs.run_due()

    assert await get_thread_draft(client, queued_draft["threadId"]) is None


async def test_text_typed_during_the_ai_call_is_kept(client, during_ai_call, jobs, queued_draft):
    during_ai_call(lambda: save_draft(client, queued_draft, body="Tuesday suits me"))

    await jobs.run_due()

    assert (await get_thread_draft(client, queued_draft["threadId"]))["body"] == "Tuesday suits me"


async def test_repeated_job_makes_one_ai_call(emulators, jobs, queued_draft):
    [draft_id] = [request.record_id for request in jobs.requests if request.job == GENERATE_DRAFT]

    await asyncio.gather(*(jobs.run_job(GENERATE_DRAFT, draft_id) for _ in range(3)))

    assert len(list_ai_inputs(emulators, "draft")) == 1


async def test_draft_whose_worker_was_killed_is_written_and_counted_once(
    client, clock, during_ai_call, jobs, queued_draft
):
    async def kill_worker():
        raise WorkerKilled

    during_ai_call(kill_worker)
    with pytest.raises(WorkerKilled):
        await jobs.run_due()

    clock.advance(minutes=3)
    await jobs.run_periodic("requeue_stalled_drafts")

    draft = await get_thread_draft(client, queued_draft["threadId"])
    assert (draft["status"], await get_used_draft_count(client)) == ("proposed", 1)


@pytest.mark.parametrize("kind", ["server_error", "timeout", "truncated", "invalid_answer"])
async def test_failed_ai_call_makes_the_draft_unavailable(
    client, emulators, jobs, kind, queued_draft
):
    emulators.add_failure(Failure(operation="ai.draft", kind=kind))

    await jobs.run_due()

    assert (await get_thread_draft(client, queued_draft["threadId"]))["status"] == "unavailable"


async def test_unavailable_draft_can_be_retried(client, emulators, jobs, queued_draft):
    emulators.add_failure(Failure(operation="ai.draft", kind="server_error", count=1))
    await jobs.run_due()

    response = await generate_reply(client, queued_draft["threadId"])

    assert response.json()["status"] == "proposed"


async def test_rate_limited_draft_is_written_after_the_delay(client, emulators, jobs, queued_draft):
    emulators.add_failure(Failure(operation="ai.draft", kind="rate_limit", count=1))

    await jobs.run_for(seconds=5)

    assert (await get_thread_draft(client, queued_draft["threadId"]))["status"] == "proposed"


@for_each_provider
async def test_repeated_syncs_keep_one_edited_draft(account, client, draft, emulators, jobs):
    await save_draft(client, draft, body="Tuesday suits me")
    autosave = build_thread_message("Tues", sender="mia@example.com", to="lee@example.org")
    account.mailbox.add_message(autosave, folder=Folder.DRAFTS)

    await asyncio.gather(*(jobs.run_job(SYNC_MAILBOX, account.account.id) for _ in range(2)))
    for _ in range(8):
        await account.sync()

    thread = (await client.get(f"/threads/{draft['threadId']}")).json()
    assert [draft["body"] for draft in (await client.get("/drafts")).json()] == ["Tuesday suits me"]
    assert (len(thread["messages"]), len(list_ai_inputs(emulators, "draft"))) == (1, 1)


@pytest.mark.parametrize("text", ["Could you send the annex too?", "The annex is on page 4."])
async def test_newer_mail_replaces_an_unedited_draft(account, client, draft, text):
    message = await account.receive_message(build_thread_message(text))

    actual = await get_thread_draft(client, draft["threadId"])
    assert (actual["status"], actual["sourceMessageId"]) == ("proposed", str(message.id))


async def test_newer_mail_keeps_an_edited_draft(account, client, draft):
    await save_draft(client, draft, body="Tuesday suits me")

    await account.receive_message(build_thread_message("Could you send the annex too?"))

    assert (await get_thread_draft(client, draft["threadId"]))["body"] == "Tuesday suits me"


async def test_late_edit_of_a_replaced_draft_is_kept(account, client, draft):
    await account.receive_message(build_thread_message("Could you send the annex too?"))

    await save_draft(client, draft, body="Typed offline")

    assert (await get_thread_draft(client, draft["threadId"]))["body"] == "Typed offline"


@for_each_provider
async def test_reply_from_another_client_withdraws_the_draft(account, client, draft):
    reply = build_thread_message("Done.", sender="mia@example.com", to="lee@example.org")

    await account.receive_message(reply, folder=Folder.SENT)

    assert await get_thread_draft(client, draft["threadId"]) is None
