import pytest

from dayfold.drafts.models import Draft
from dayfold.insights.models import TimeSavedEntry
from dayfold.mail.models import Message, Thread
from dayfold.outbox.jobs import PROCESS_MESSAGE_UPDATE
from dev.emulators.mailbox import Folder
from tests.support.home import URGENT_QUESTION, list_items, list_subjects
from tests.support.messages import build_message


def build_sent_reply(message, recipient):
    return build_message(
        sender="mia@example.com",
        to=recipient,
        subject=f"Re: {message.subject}",
        in_reply_to=message.internet_message_id,
    )


async def test_poll_stores_new_mail(synced_mailbox, jobs, client):
    synced_mailbox.mailbox.add_message(build_message(subject="Demo"))

    await jobs.run_periodic("poll_mailboxes")

    assert await list_subjects(client) == ["Demo"]


async def test_message_archived_elsewhere_leaves_home(synced_mailbox, client):
    message = await synced_mailbox.receive_message(build_message())

    synced_mailbox.mailbox.move_message(message.provider_message_id, Folder.ARCHIVE)
    await synced_mailbox.sync()

    assert await list_subjects(client) == []


async def test_message_read_elsewhere_is_read(synced_mailbox, client):
    message = await synced_mailbox.receive_message(build_message())

    synced_mailbox.mailbox.mark_read(message.provider_message_id)
    await synced_mailbox.sync()

    assert [row["isRead"] for row in await list_items(client)] == [True]


async def test_message_deleted_elsewhere_is_deleted_with_its_thread(synced_mailbox, count_rows):
    message = await synced_mailbox.receive_message(build_message())

    synced_mailbox.mailbox.move_message(message.provider_message_id, Folder.TRASH)
    await synced_mailbox.sync()

    assert (await count_rows(Message), await count_rows(Thread)) == (0, 0)


@pytest.mark.parametrize(
    ("recipient", "expected"), [("lee@example.org", []), ("kim@example.org", ["Demo"])]
)
async def test_mail_sent_elsewhere_answers_a_thread_only_if_it_goes_to_the_sender(
    synced_mailbox, client, recipient, expected
):
    message = await synced_mailbox.receive_message(build_message(subject="Demo"))

    await synced_mailbox.receive_message(build_sent_reply(message, recipient), folder=Folder.SENT)

    assert await list_subjects(client) == expected


@pytest.mark.parametrize(
    ("recipient", "expected"), [("jan@example.org", []), ("kim@example.org", ["Demo"])]
)
async def test_mail_with_reply_to_is_answered_only_by_mail_to_that_address(
    synced_mailbox, client, recipient, expected
):
    message = await synced_mailbox.receive_message(
        build_message(subject="Demo", headers={"Reply-To": "Jan <JAN@example.org>"})
    )

    await synced_mailbox.receive_message(build_sent_reply(message, recipient), folder=Folder.SENT)

    assert await list_subjects(client) == expected


async def test_message_moved_to_the_archive_and_back_is_listed_drafted_and_credited_once(
    synced_mailbox, client, count_rows
):
    message = await synced_mailbox.receive_message(build_message(text=URGENT_QUESTION))

    for folder in (Folder.ARCHIVE, Folder.INBOX):
        synced_mailbox.mailbox.move_message(message.provider_message_id, folder)
        await synced_mailbox.sync()

    assert [row["id"] for row in await list_items(client)] == [str(message.id)]
    assert (await count_rows(Draft), await count_rows(TimeSavedEntry)) == (1, 1)


async def test_provider_draft_is_not_stored(synced_mailbox, count_rows):
    synced_mailbox.mailbox.add_draft(build_message(), thread_id=None)

    await synced_mailbox.sync()

    assert await count_rows(Message) == 0


async def test_sync_does_not_undo_an_archive_that_is_still_in_the_outbox(
    synced_mailbox, client, jobs
):
    message = await synced_mailbox.receive_message(build_message())
    await client.post("/messages/archive", json={"messageIds": [str(message.id)]})
    synced_mailbox.mailbox.expire_cursors()

    await client.post("/sync")
    await jobs.run_due(excluding=[PROCESS_MESSAGE_UPDATE])

    assert await list_subjects(client) == []


async def test_expired_cursor_stores_and_credits_only_the_new_messages(
    synced_mailbox, add_newsletters, count_rows
):
    add_newsletters(20)
    await synced_mailbox.sync()
    add_newsletters(3)

    synced_mailbox.mailbox.expire_cursors()
    await synced_mailbox.sync()

    assert (await count_rows(Message), await count_rows(TimeSavedEntry)) == (23, 23)


async def test_expired_cursor_is_replaced(synced_mailbox):
    expired_cursor = synced_mailbox.account.sync_cursor
    synced_mailbox.mailbox.expire_cursors()

    await synced_mailbox.sync()

    assert synced_mailbox.account.sync_cursor not in (None, expired_cursor)


async def test_expired_cursor_reconciles_deletions_and_archives(synced_mailbox, client, count_rows):
    deleted = await synced_mailbox.receive_message(build_message(subject="Deleted"))
    archived = await synced_mailbox.receive_message(build_message(subject="Archived"))
    await synced_mailbox.receive_message(build_message(subject="Kept"))
    synced_mailbox.mailbox.delete_message(deleted.provider_message_id)
    synced_mailbox.mailbox.move_message(archived.provider_message_id, Folder.ARCHIVE)

    synced_mailbox.mailbox.expire_cursors()
    await synced_mailbox.sync()

    assert (await list_subjects(client), await count_rows(Message)) == (["Kept"], 2)
