from base64 import urlsafe_b64encode

import httpx2
import pytest

from dev.emulators.faults import Failure, Faults
from tests.support.messages import build_message, parse_message


async def create_draft(gmail_client, raw, thread_id=None):
    message = {"raw": urlsafe_b64encode(raw).decode(), "threadId": thread_id}
    response = await gmail_client.post("/drafts", json={"message": message})
    return response.json()


@pytest.mark.parametrize(
    ("subject", "in_reply_to", "expected_thread_count"),
    [
        ("Re: Budget", "<1@example.org>", 1),
        ("Re: Lunch", "<1@example.org>", 2),
        ("Re: Budget", None, 2),
    ],
)
async def test_thread_id_of_a_draft_needs_a_matching_subject_and_a_reference(
    gmail_client, gmail_mailbox, subject, in_reply_to, expected_thread_count
):
    raw = build_message(subject="Budget", message_id="<1@example.org>")
    parent = gmail_mailbox.add_message(raw)
    reply = build_message(subject=subject, in_reply_to=in_reply_to)

    await create_draft(gmail_client, reply, parent.thread_id)

    assert len(gmail_mailbox.threads) == expected_thread_count


async def test_sending_replaces_the_message_id(gmail_client, gmail_mailbox):
    draft = await create_draft(gmail_client, build_message(message_id="<1@example.org>"))

    await gmail_client.post("/drafts/send", json={"id": draft["id"]})

    assert parse_message(gmail_mailbox.deliveries[0])["Message-ID"].endswith("@mail.gmail.com>")


@pytest.mark.parametrize(
    ("kind", "expected_delivery_count"), [("timeout", 0), ("timeout_after_commit", 1)]
)
async def test_send_timeout_delivers_only_after_the_commit(
    gmail_client, gmail_mailbox, emulators, kind, expected_delivery_count
):
    draft = await create_draft(gmail_client, build_message())
    emulators.add_failure(Failure(operation="mail.send", kind=kind))

    with pytest.raises(httpx2.ReadTimeout):
        await gmail_client.post("/drafts/send", json={"id": draft["id"]})

    assert len(gmail_mailbox.deliveries) == expected_delivery_count


async def test_quota_allows_100_raw_messages_per_minute(gmail_client, gmail_mailbox, emulators):
    path = f"/messages/{gmail_mailbox.add_message(build_message()).id}?format=raw"
    emulators.set_faults(Faults(enforce_quotas=True))

    status_codes = [(await gmail_client.get(path)).status_code for _ in range(101)]

    assert status_codes == [200] * 100 + [403]
