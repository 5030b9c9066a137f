"""Other mail apps keep a forward, and the answers to it, in the original's thread."""

import pytest

from dev.emulators.mailbox import Folder
from tests.support.ai_requests import list_ai_inputs
from tests.support.api import get_json
from tests.support.drafts import (
    QUESTION,
    approve_draft,
    build_thread_message,
    list_addresses,
    list_deliveries,
    regenerate_draft,
)
from tests.support.messages import build_message


@pytest.fixture
async def forward(account, draft):
    """The user's forward of Lee's unanswered question to Kim."""
    raw = build_message(
        sender="mia@example.com",
        to="kim@example.org",
        subject="Fwd: Contract",
        text="We could go down to 40.",
        in_reply_to="<question@example.org>",
    )
    return await account.receive_message(raw, folder=Folder.SENT)


def list_drafted_texts(emulators):
    return [entry["text"] for entry in list_ai_inputs(emulators, "draft")[-1]["thread"]]


async def test_prepared_reply_can_be_sent_after_a_forward(account, client, draft, forward, jobs):
    await approve_draft(client, draft, lastSeenMessageId=str(forward.id))

    await jobs.run_for(seconds=5)

    assert [delivery["To"] for delivery in list_deliveries(account)] == [
        "Lee Park <lee@example.org>"
    ]


async def test_reply_after_a_forward_goes_to_the_unanswered_sender(client, forward):
    thread = await get_json(client, f"/threads/{forward.thread_id}")

    recipients = thread["replyDefaults"]["replyOptions"]["reply"]
    assert list_addresses(recipients["to"]) == ["lee@example.org"]


async def test_request_for_the_reply_omits_the_forward(client, draft, emulators, forward):
    await regenerate_draft(client, draft, preset="shorter")

    assert list_ai_inputs(emulators, "draft")[-1]["user_instruction"] == "Make it shorter."
    assert list_drafted_texts(emulators) == [QUESTION]


async def test_request_for_a_later_reply_omits_the_answer_to_the_forward(
    account, emulators, forward
):
    await account.receive_message(build_thread_message("Ask for 60.", sender="kim@example.org"))

    await account.receive_message(build_thread_message("Could you name a price?"))

    assert list_drafted_texts(emulators) == [QUESTION, "Could you name a price?"]


async def test_request_for_a_reply_to_a_newcomer_keeps_the_earlier_mail(account, draft, emulators):
    raw = build_thread_message("Could you call?", sender="jan@example.org", cc="lee@example.org")

    await account.receive_message(raw)

    assert list_drafted_texts(emulators) == [QUESTION, "Could you call?"]
