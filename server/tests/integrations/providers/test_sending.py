from dataclasses import replace

import pytest

from dayfold.integrations.mailbox import (
    MailAddress,
    OutgoingAttachment,
    OutgoingMessage,
    ReplyTarget,
)
from dayfold.integrations.provider_errors import AmbiguousSendError, TransientProviderError
from dayfold.integrations.providers import Provider
from dev.emulators.faults import Failure, Faults
from dev.emulators.mailbox import Folder
from tests.support.messages import build_message, parse_message

MESSAGE = OutgoingMessage(
    sender=MailAddress("Mia Berg", "mia@example.com"),
    to=[MailAddress("Jörg Roth", "joerg@example.org")],
    cc=[MailAddress("", "kim@example.org")],
    subject="Re: Demo",
    body="Hallo Jörg,\n\n<b>Dienstag</b> passt.",
)


@pytest.fixture
def parent(mailbox):
    return mailbox.add_message(build_message(subject="Demo", message_id="<1@example.org>"))


@pytest.fixture
async def draft(mail_client, parent):
    target = ReplyTarget(parent.id, parent.thread_id, "<1@example.org>", references=[])
    return await mail_client.create_draft(replace(MESSAGE, reply_target=target))


@pytest.fixture
def inspect_send(mail_client, draft, clock):
    return lambda: mail_client.inspect_send(draft, body=MESSAGE.body, attempted_at=clock.get_now())


def list_folders(mailbox, thread_id):
    return [message.folder for message in mailbox.threads[thread_id]]


async def test_reply_has_exactly_the_given_text_and_recipients(mail_client, mailbox, draft):
    await mail_client.send_draft(draft.id)

    [delivery] = map(parse_message, mailbox.deliveries)
    assert (delivery["To"], delivery["Cc"]) == ("Jörg Roth <joerg@example.org>", "kim@example.org")
    assert delivery.get_content().splitlines() == ["Hallo Jörg,", "", "<b>Dienstag</b> passt."]


async def test_reply_joins_the_parents_thread(mail_client, mailbox, parent, draft):
    await mail_client.send_draft(draft.id)

    assert parse_message(mailbox.deliveries[0])["In-Reply-To"] == "<1@example.org>"
    assert list_folders(mailbox, parent.thread_id) == [Folder.INBOX, Folder.SENT]


@pytest.mark.parametrize(
    ("provider", "byte_count"),
    [(Provider.GMAIL, 100), (Provider.OUTLOOK, 100), (Provider.OUTLOOK, 3 * 1024 * 1024 + 1)],
)
async def test_new_message_delivers_its_attachment(mail_client, mailbox, byte_count):
    attachment = OutgoingAttachment("Angebot.pdf", "application/pdf", b"\xff" * byte_count)
    new_draft = await mail_client.create_draft(replace(MESSAGE, attachments=[attachment]))

    await mail_client.send_draft(new_draft.id)

    [part] = parse_message(mailbox.deliveries[0]).iter_attachments()
    assert (part.get_filename(), part.get_content()) == ("Angebot.pdf", attachment.content)


@pytest.mark.parametrize(
    ("kind", "delivery_count"),
    [("timeout", 0), ("server_error", 0), ("precondition_failed", 0), ("timeout_after_commit", 1)],
)
async def test_unanswered_send_is_ambiguous_and_not_retried(
    mail_client, mailbox, emulators, draft, kind, delivery_count
):
    emulators.add_failure(Failure(operation="mail.send", kind=kind, count=1))

    with pytest.raises(AmbiguousSendError):
        await mail_client.send_draft(draft.id)

    assert len(mailbox.deliveries) == delivery_count


async def test_throttled_send_is_retryable(mail_client, emulators, draft):
    emulators.add_failure(Failure(operation="mail.send", kind="rate_limit"))

    with pytest.raises(TransientProviderError):
        await mail_client.send_draft(draft.id)


async def test_refresh_timeout_before_a_send_is_retryable(mail_client, mailbox, emulators, draft):
    mailbox.expire_access_tokens()
    emulators.add_failure(Failure(operation="token", kind="timeout"))

    with pytest.raises(TransientProviderError):
        await mail_client.send_draft(draft.id)


@pytest.mark.parametrize(
    ("provider", "faults"),
    [
        (Provider.GMAIL, Faults(sent_draft_response="not_found")),
        (Provider.GMAIL, Faults(sent_draft_response="not_a_draft")),
        (Provider.GMAIL, Faults(sent_draft_response="sent_message")),
        (Provider.OUTLOOK, Faults()),
    ],
)
async def test_inspection_finds_a_delivered_draft(
    mail_client, emulators, draft, inspect_send, faults
):
    emulators.set_faults(faults)
    await mail_client.send_draft(draft.id)

    assert await inspect_send() == "sent"


@pytest.mark.parametrize(
    ("provider", "outcome"), [(Provider.GMAIL, "not_sent"), (Provider.OUTLOOK, "unknown")]
)
async def test_intact_draft_proves_no_delivery_only_on_gmail(inspect_send, outcome):
    assert await inspect_send() == outcome


async def test_another_reply_is_not_mistaken_for_a_deleted_draft(
    mail_client, mailbox, draft, inspect_send
):
    await mail_client.delete_draft(draft.id)
    other_reply = build_message(subject="Re: Demo", text="No.", in_reply_to="<1@example.org>")
    mailbox.add_message(other_reply, Folder.SENT)

    assert await inspect_send() == "unknown"


async def test_deleting_removes_an_unsent_draft(mail_client, mailbox, draft):
    await mail_client.delete_draft(draft.id)

    assert list_folders(mailbox, draft.thread_id) == [Folder.INBOX]


async def test_deleting_a_sent_draft_keeps_the_sent_message(mail_client, mailbox, draft):
    await mail_client.send_draft(draft.id)

    await mail_client.delete_draft(draft.id)

    assert list_folders(mailbox, draft.thread_id) == [Folder.INBOX, Folder.SENT]
