from uuid import uuid4

import pytest

from dayfold.integrations.providers import Provider
from tests.support.ai_requests import list_ai_inputs
from tests.support.api import get_saved_minutes
from tests.support.drafts import (
    add_sent_messages,
    approve_draft,
    for_each_provider,
    get_thread_draft,
    get_used_draft_count,
    list_delivered_texts,
    list_deliveries,
    regenerate_draft,
    reload_draft,
    save_draft,
)
from tests.support.messages import build_message


@pytest.fixture
def unsaved_draft():
    return {"id": str(uuid4()), "body": "See you there.", "to": ["kim@example.org"], "cc": []}


@pytest.fixture
def new_origin(account):
    return {"kind": "new", "accountId": str(account.account.id)}


@pytest.fixture
async def message(account):
    raw = build_message(
        sender="Lee Park <lee@example.org>",
        to="mia@example.com",
        subject="Tickets",
        text="They have arrived.",
        attachments={"ticket.pdf": b"%PDF-1"},
    )
    return await account.receive_message(raw)


def build_origin(kind, message):
    return {"kind": kind, "sourceMessageId": str(message.id)}


async def list_saved_bodies(client):
    return [draft["body"] for draft in (await client.get("/drafts")).json()]


@for_each_provider
async def test_queued_hand_written_reply_is_created_and_sent_once(
    account, client, jobs, message, unsaved_draft
):
    defaults = (await client.get(f"/threads/{message.thread_id}")).json()["replyDefaults"]
    fields = {"origin": build_origin("reply", message), **defaults["replyOptions"]["reply"]}

    for _ in range(2):
        await approve_draft(client, unsaved_draft, key="queued-action", **fields)
        await jobs.run_for(seconds=5)

    [delivery] = list_deliveries(account)
    assert (delivery["To"], delivery["Subject"]) == ("Lee Park <lee@example.org>", "Re: Tickets")


async def test_hand_written_message_uses_no_allowance(client, jobs, new_origin, unsaved_draft):
    await approve_draft(client, unsaved_draft, origin=new_origin)
    await jobs.run_for(seconds=5)

    assert await get_used_draft_count(client) == 0


async def test_hand_written_message_earns_no_time(client, jobs, new_origin, unsaved_draft):
    await approve_draft(client, unsaved_draft, origin=new_origin)
    await jobs.run_for(seconds=5)

    assert await get_saved_minutes(client, "draft") == 0


async def test_hand_written_reply_replaces_the_ai_draft(client, draft, unsaved_draft):
    origin = {"kind": "reply", "sourceMessageId": draft["sourceMessageId"]}

    await save_draft(client, unsaved_draft, origin=origin)

    assert (await get_thread_draft(client, draft["threadId"]))["body"] == "See you there."


async def test_replies_typed_on_two_devices_are_both_kept(client, draft, unsaved_draft):
    await save_draft(client, draft, body="From the tablet")

    origin = {"kind": "reply", "sourceMessageId": draft["sourceMessageId"]}
    await save_draft(client, unsaved_draft, origin=origin)

    assert await list_saved_bodies(client) == ["See you there.", "From the tablet"]


async def test_saving_twice_keeps_one_draft(client, new_origin, unsaved_draft):
    await save_draft(client, unsaved_draft, origin=new_origin)

    await save_draft(client, unsaved_draft, origin=new_origin, body="See you at six.")

    assert await list_saved_bodies(client) == ["See you at six."]


async def test_edited_reply_outlives_its_deleted_thread(account, client, draft):
    await save_draft(client, draft, body="Tuesday suits me")

    account.mailbox.delete_message(next(iter(account.mailbox.messages)))
    await account.sync()

    assert await list_saved_bodies(client) == ["Tuesday suits me"]


async def test_changing_from_sends_through_the_other_account(
    client, connect_mailbox, jobs, new_origin, unsaved_draft
):
    outlook = await connect_mailbox(Provider.OUTLOOK, "mia@work.example")
    await save_draft(client, unsaved_draft, origin=new_origin)

    origin = {"kind": "new", "accountId": str(outlook.account.id)}
    await approve_draft(client, unsaved_draft, origin=origin)
    await jobs.run_for(seconds=5)

    assert list_delivered_texts(outlook) == ["See you there."]


@for_each_provider
async def test_line_breaks_in_header_values_add_no_header(
    account, client, jobs, new_origin, unsaved_draft
):
    to = [{"name": "Kim\r\nBcc: x@example.net", "address": "kim@example.org"}]

    await approve_draft(
        client, unsaved_draft, origin=new_origin, to=to, subject="Hi\x00\r\nBcc: x@example.net"
    )
    await jobs.run_for(seconds=5)

    [delivery] = list_deliveries(account)
    assert (delivery["Subject"], delivery["Bcc"]) == ("Hi Bcc: x@example.net", None)
    assert [address.addr_spec for address in delivery["To"].addresses] == ["kim@example.org"]


@for_each_provider
async def test_forward_carries_the_originals_attachments(
    account, client, jobs, message, unsaved_draft
):
    await approve_draft(client, unsaved_draft, origin=build_origin("forward", message), body="")

    await jobs.run_for(seconds=5)

    [attachment] = list_deliveries(account)[0].iter_attachments()
    assert (attachment.get_filename(), attachment.get_content()) == ("ticket.pdf", b"%PDF-1")


async def test_forward_has_the_original_below_the_note(
    account, client, jobs, message, unsaved_draft
):
    await approve_draft(client, unsaved_draft, origin=build_origin("forward", message))

    await jobs.run_for(seconds=5)

    assert list_delivered_texts(account)[0].splitlines() == [
        "See you there.",
        "",
        "---------- Forwarded message ----------",
        "From: Lee Park <lee@example.org>",
        "Date: Tue, 12 Jan 2027 08:00:00 +0000",
        "Subject: Tickets",
        "To: <mia@example.com>",
        "",
        "They have arrived.",
    ]


async def test_forward_of_designed_mail_keeps_its_link_targets(account, client, unsaved_draft):
    html = '<table><tr><td><a href="https://rail.example/t/7">Your ticket</a></td></tr></table>'
    message = await account.receive_message(build_message(html=html))

    response = await save_draft(client, unsaved_draft, origin=build_origin("forward", message))

    assert response.json()["forwardedText"].endswith("Your ticket <https://rail.example/t/7>")


async def test_forward_fails_rather_than_omit_deleted_attachments(
    account, client, jobs, message, unsaved_draft
):
    await approve_draft(client, unsaved_draft, origin=build_origin("forward", message))
    account.mailbox.delete_message(message.provider_message_id)

    await jobs.run_for(seconds=5)

    assert (await reload_draft(client, unsaved_draft))["failureReason"] == "original_missing"


async def test_write_it_for_me_fills_in_the_body_and_subject(client, new_origin, unsaved_draft):
    await save_draft(client, unsaved_draft, origin=new_origin, body="")

    draft = (await regenerate_draft(client, unsaved_draft, instruction="Ask for the slides")).json()

    assert draft["subject"] == "The slides"
    assert draft["body"] == "Hi Kim,\n\nCould you send me the slides?\n\nBest,\nMia"


async def test_write_it_for_me_without_recipients_includes_no_samples(
    account, client, emulators, new_origin, unsaved_draft
):
    await add_sent_messages(account, ["The price is 40 euros."])
    await save_draft(client, unsaved_draft, origin=new_origin, to=[])

    await regenerate_draft(client, unsaved_draft, instruction="Ask for the slides")

    assert list_ai_inputs(emulators, "draft")[-1]["samples"] == []
