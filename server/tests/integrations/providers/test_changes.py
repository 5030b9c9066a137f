import pytest

from dayfold.accounts.connections import open_mailbox
from dayfold.integrations.mailbox import MessageLocation, ProviderMessageState
from dayfold.integrations.provider_errors import SyncCursorExpiredError
from dev.emulators.mailbox import Folder
from tests.support.messages import build_message


@pytest.fixture
def existing_id(mailbox):
    return mailbox.add_message(build_message()).id


@pytest.fixture
async def cursor(mail_client, since, existing_id):
    return (await mail_client.start_sync(since)).sync_cursor


def list_locations(page):
    return [(change.message_id, change.location) for change in page.changes]


async def test_mail_from_before_the_cursor_is_not_a_change(mail_client, cursor):
    page = await mail_client.list_changes(cursor)

    assert (page.changes, page.has_more) == ([], False)


@pytest.mark.parametrize(("folder", "location"), [(Folder.INBOX, "inbox"), (Folder.SENT, "sent")])
async def test_new_message_is_reported(mail_client, mailbox, cursor, folder, location):
    message = mailbox.add_message(build_message(), folder)

    page = await mail_client.list_changes(cursor)

    assert list_locations(page) == [(message.id, location)]


@pytest.mark.parametrize(
    ("folder", "location"),
    [(Folder.ARCHIVE, "archive"), (Folder.TRASH, "deleted"), (Folder.SPAM, "deleted")],
)
async def test_moved_message_has_its_new_location(
    mail_client, mailbox, cursor, existing_id, folder, location
):
    mailbox.move_message(existing_id, folder)

    page = await mail_client.list_changes(cursor)

    assert list_locations(page) == [(existing_id, location)]


async def test_purged_message_is_deleted(mail_client, mailbox, cursor, existing_id):
    mailbox.delete_message(existing_id)

    page = await mail_client.list_changes(cursor)

    assert list_locations(page) == [(existing_id, "deleted")]


async def test_read_state_is_reported(mail_client, mailbox, cursor, existing_id):
    mailbox.mark_read(existing_id)

    page = await mail_client.list_changes(cursor)

    assert [(change.message_id, change.is_read) for change in page.changes] == [(existing_id, True)]


async def test_message_keeps_its_id_when_archived_and_restored(
    mail_client, mailbox, cursor, existing_id
):
    mailbox.move_message(existing_id, Folder.ARCHIVE)
    mailbox.move_message(existing_id, Folder.INBOX)

    page = await mail_client.list_changes(cursor)

    assert list_locations(page) == [(existing_id, "inbox")]


async def test_provider_draft_is_skipped(mail_client, mailbox, cursor):
    mailbox.add_draft(build_message(), thread_id=None)

    page = await mail_client.list_changes(cursor)

    assert page.changes == []


async def test_each_cursor_resumes_after_its_own_page(mail_client, mailbox, cursor):
    raw = build_message()
    expected_ids = [mailbox.add_message(raw).id for _ in range(70)]

    first_page = await mail_client.list_changes(cursor)
    second_page = await mail_client.list_changes(first_page.next_cursor)

    changes = first_page.changes + second_page.changes
    assert [change.message_id for change in changes] == expected_ids
    assert (first_page.has_more, second_page.has_more) == (True, False)


async def test_expired_cursor_raises(mail_client, mailbox, cursor):
    mailbox.expire_cursors()

    with pytest.raises(SyncCursorExpiredError):
        await mail_client.list_changes(cursor)


async def test_new_message_takes_at_most_two_requests_besides_polling(
    context, connection, emulators, cursor
):
    connection.account.sync_cursor = cursor
    connection.mailbox.add_message(build_message())
    emulators.provider_requests.clear()

    async with open_mailbox(context, connection.account) as new_client:
        page = await new_client.list_changes(cursor)
        await new_client.fetch_message(page.changes[0].message_id)

    assert sum(request.operation != "mail.changes" for request in emulators.provider_requests) <= 2


async def test_inbox_states_cover_only_the_inbox(mail_client, mailbox, since, existing_id):
    read_message = mailbox.add_message(build_message(), is_read=True)
    mailbox.add_message(build_message(), Folder.ARCHIVE)

    states = await mail_client.list_inbox_states(since)

    assert set(states) == {
        ProviderMessageState(existing_id, MessageLocation.INBOX, is_read=False),
        ProviderMessageState(read_message.id, MessageLocation.INBOX, is_read=True),
    }
