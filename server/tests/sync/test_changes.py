import pytest

from dayfold.drafts.models import Draft
from dayfold.insights.models import TimeSavedEntry
from dayfold.mail.models import Message, Thread
from dayfold.outbox.jobs import PROCESS_MESSAGE_UPDATE
from dev.emulators.mailbox import Folder
from tests.support.home import URGENT_QUESTION, list_items, list_subjects
from tests.support.messages import build_message


async def test_poll_stores_new_mail(synced, jobs, client):
    synced.mailbox.add_message(build_message(subject="Demo"))

    await jobs.run_periodic("poll_mailboxes")

    assert await list_subjects(client) == ["Demo"]


async def test_message_archived_elsewhere_leaves_home(synced, client):
    message = await synced.receive_message(build_message())

    synced.mailbox.move_message(message.provider_message_id, Folder.ARCHIVE)
    await synced.sync()

    assert await list_subjects(client) == []


async def test_message_read_elsewhere_is_read(synced, client):
    message = await synced.receive_message(build_message())

    synced.mailbox.mark_read(message.provider_message_id)
    await synced.sync()

    assert [row["isRead"] for row in await list_items(client)] == [True]


async def test_message_deleted_elsewhere_is_deleted_with_its_thread(synced, count_rows):
    message = await synced.receive_message(build_message())

    synced.mailbox.move_message(message.provider_message_id, Folder.TRASH)
    await synced.sync()

    assert (await count_rows(Message), await count_rows(Thread)) == (0, 0)


@pytest.mark.parametrize(
    ("recipient", "expected"), [("lee@example.org", []), ("kim@example.org", ["Demo"])]
)
async def test_mail_sent_elsewhere_answers_a_thread_only_if_it_goes_to_the_sender(
    synced, client, recipient, expected
):
    message = await synced.receive_message(build_message(subject="Demo"))
    reply = build_message(
        sender="mia@example.com",
        to=recipient,
        subject="Re: Demo",
        in_reply_to=message.internet_message_id,
    )

    await synced.receive_message(reply, folder=Folder.SENT)

    assert await list_subjects(client) == expected


async def test_message_moved_to_the_archive_and_back_is_listed_drafted_and_credited_once(
    synced, client, count_rows
):
    message = await synced.receive_message(build_message(text=URGENT_QUESTION))

    for folder in (Folder.ARCHIVE, Folder.INBOX):
        synced.mailbox.move_message(message.provider_message_id, folder)
        await synced.sync()

    assert [row["id"] for row in await list_items(client)] == [str(message.id)]
    assert (await count_rows(Draft), await count_rows(TimeSavedEntry)) == (1, 1)


async def test_provider_draft_is_not_stored(synced, count_rows):
    synced.mailbox.add_draft(build_message(), thread_id=None)

    await synced.sync()

    assert await count_rows(Message) == 0


async def test_sync_does_not_undo_an_archive_that_is_still_in_the_outbox(synced, client, jobs):
    message = await synced.receive_message(build_message())
    await client.post("/messages/archive", json={"messageIds": [str(message.id)]})
    synced.mailbox.expire_cursors()

    await client.post("/sync")
    await jobs.run_due(excluding=[PROCESS_MESSAGE_UPDATE])

    assert await list_subjects(client) == []


async def test_expired_cursor_stores_and_credits_only_the_new_messages(
    synced, add_newsletters, count_rows
):
    add_newsletters(20)
    await synced.sync()
    add_newsletters(3)

    synced.mailbox.expire_cursors()
    await synced.sync()

    assert (await count_rows(Message), await count_rows(TimeSavedEntry)) == (23, 23)


async def test_expired_cursor_is_replaced(synced):
    expired_cursor = synced.account.sync_cursor
    synced.mailbox.expire_cursors()

    await synced.sync()

    assert synced.account.sync_cursor not in (None, expired_cursor)


async def test_expired_cursor_reconciles_deletions_and_archives(synced, client, count_rows):
    deleted = await synced.receive_message(build_message(subject="Deleted"))
    archived = await synced.receive_message(build_message(subject="Archived"))
    await synced.receive_message(build_message(subject="Kept"))
    synced.mailbox.delete_message(deleted.provider_message_id)
    synced.mailbox.move_message(archived.provider_message_id, Folder.ARCHIVE)

    synced.mailbox.expire_cursors()
    await synced.sync()

    assert (await list_subjects(client), await count_rows(Message)) == (["Kept"], 2)
