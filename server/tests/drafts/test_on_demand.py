import asyncio

from dev.emulators.faults import Failure
from tests.support.ai_requests import list_ai_inputs
from tests.support.api import get_error
from tests.support.drafts import (
    approve_draft,
    generate_reply,
    get_thread_draft,
    list_delivered_texts,
    regenerate_draft,
    reload_draft,
    save_draft,
)
from tests.support.messages import build_message


async def test_double_tap_on_draft_a_reply_makes_one_ai_call(account, client, emulators):
    message = await account.receive_message(build_message(text="The parcel has arrived."))

    await asyncio.gather(*(generate_reply(client, message.thread_id) for _ in range(2)))

    assert len(list_ai_inputs(emulators, "draft")) == 1


async def test_asking_for_a_draft_returns_the_edited_one(client, draft):
    await save_draft(client, draft, body="Tuesday suits me")

    response = await generate_reply(client, draft["threadId"])

    assert response.json()["body"] == "Tuesday suits me"


async def test_regenerate_applies_a_preset(client, draft):
    response = await regenerate_draft(client, draft, preset="decline")

    assert "I have to say no" in response.json()["body"]


async def test_instruction_revises_the_current_text(client, draft, emulators):
    await save_draft(client, draft, body="Tuesday suits me")

    await regenerate_draft(client, draft, instruction=" More formal ")

    actual = list_ai_inputs(emulators, "draft")[-1]
    assert (actual["current_text"], actual["user_instruction"]) == (
        "Tuesday suits me",
        "More formal",
    )


async def test_failed_regeneration_keeps_the_text(client, draft, emulators):
    await save_draft(client, draft, body="Tuesday suits me")
    emulators.add_failure(Failure(operation="ai", kind="server_error"))

    response = await regenerate_draft(client, draft)

    assert get_error(response) == (503, "draft_unavailable")
    assert (await reload_draft(client, draft))["body"] == "Tuesday suits me"


async def test_text_typed_during_regeneration_is_kept(client, draft, during_ai_call):
    during_ai_call(lambda: save_draft(client, draft, body="Tuesday suits me"))

    response = await regenerate_draft(client, draft, preset="shorter")

    assert response.json()["body"] == "Tuesday suits me"


async def test_approval_during_regeneration_sends_the_text_that_was_shown(
    account, client, draft, during_ai_call, jobs
):
    during_ai_call(lambda: approve_draft(client, draft))

    await regenerate_draft(client, draft, preset="decline")
    await jobs.run_for(seconds=5)

    assert list_delivered_texts(account) == [draft["body"]]


async def test_draft_discarded_during_regeneration_stays_discarded(client, draft, during_ai_call):
    during_ai_call(lambda: client.delete(f"/drafts/{draft['id']}"))

    await regenerate_draft(client, draft)

    assert await get_thread_draft(client, draft["threadId"]) is None
