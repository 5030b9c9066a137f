from datetime import UTC, datetime

import pytest

from dayfold.integrations.mailbox import MessageLocation, ProviderMessage
from dev.emulators.mailbox import Folder
from tests.support.messages import build_message, parse_message


async def test_fetched_message_has_its_mime_and_state(mail_client, mailbox):
    received_at = datetime(2027, 1, 11, 9, 30, tzinfo=UTC)
    stored = mailbox.add_message(build_message(text="Grüße"), received_at=received_at)

    message = await mail_client.fetch_message(stored.id)

    assert message == ProviderMessage(
        id=stored.id,
        thread_id=stored.thread_id,
        received_at=received_at,
        location=MessageLocation.INBOX,
        is_sent=False,
        is_read=False,
        mime=stored.raw,
        is_truncated=False,
    )


async def test_oversized_message_has_only_its_headers(mail_client, mailbox, monkeypatch):
    monkeypatch.setattr("dayfold.integrations.google.gmail_api.MAX_RAW_RESPONSE_BYTES", 2000)
    monkeypatch.setattr("dayfold.integrations.microsoft.messages.MAX_MESSAGE_BYTES", 2000)
    stored = mailbox.add_message(build_message(subject="Scans", text="page\n" * 1000))

    message = await mail_client.fetch_message(stored.id)

    mime = parse_message(message.mime)
    assert (message.is_truncated, mime["Subject"], mime.get_payload()) == (True, "Scans", "")


@pytest.mark.parametrize("folder", [Folder.DRAFTS, Folder.TRASH])
async def test_message_outside_the_synced_folders_is_none(mail_client, mailbox, folder):
    stored = mailbox.add_message(build_message(), folder)

    assert await mail_client.fetch_message(stored.id) is None


async def test_missing_message_is_none(mail_client):
    assert await mail_client.fetch_message("missing") is None


async def test_thread_ids_are_chronological_and_exclude_drafts(mail_client, mailbox, clock):
    question = mailbox.add_message(build_message(subject="Demo", message_id="<1@example.org>"))
    reply_mime = build_message(subject="Re: Demo", in_reply_to="<1@example.org>")
    clock.advance(minutes=1)
    reply = mailbox.add_message(reply_mime, Folder.SENT)
    clock.advance(minutes=1)
    answer = mailbox.add_message(reply_mime)
    mailbox.add_draft(reply_mime, question.thread_id)

    message_ids = await mail_client.list_thread_message_ids(question.thread_id)

    assert message_ids == [question.id, reply.id, answer.id]


@pytest.mark.parametrize(
    ("folder", "is_archived", "expected_folder"),
    [
        (Folder.INBOX, True, Folder.ARCHIVE),
        (Folder.ARCHIVE, False, Folder.INBOX),
        (Folder.TRASH, True, Folder.TRASH),
        (Folder.TRASH, False, Folder.TRASH),
    ],
)
async def test_archive_state_moves_only_undeleted_messages(
    mail_client, mailbox, folder, is_archived, expected_folder
):
    stored = mailbox.add_message(build_message(), folder)

    await mail_client.update_message(stored.id, is_archived=is_archived)

    assert stored.folder is expected_folder


async def test_marking_read_leaves_an_archived_message_archived(mail_client, mailbox):
    stored = mailbox.add_message(build_message(), Folder.ARCHIVE)

    await mail_client.update_message(stored.id, is_read=True)

    assert (stored.is_read, stored.folder) == (True, Folder.ARCHIVE)
