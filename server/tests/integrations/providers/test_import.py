from datetime import timedelta

import pytest

from dev.emulators.mailbox import Folder
from tests.support.messages import build_message


@pytest.fixture
def add_messages(mailbox, clock):
    """Return a function that adds messages and returns their IDs, newest first."""

    def add_spaced_messages(count, folder=Folder.INBOX, interval=timedelta(minutes=1)):
        raw = build_message()
        times = [clock.get_now() - index * interval for index in range(count)]
        return [mailbox.add_message(raw, folder, received_at).id for received_at in times]

    return add_spaced_messages


async def list_pages(mail_client, cursor):
    pages = []
    while cursor is not None:
        page = await mail_client.list_import_page(cursor)
        pages.append(page.message_ids)
        cursor = page.next_cursor
    return pages


def flatten_pages(pages):
    return [message_id for page in pages for message_id in page]


async def test_import_lists_15_inbox_messages_then_sent_mail_then_the_rest(
    mail_client, add_messages, since
):
    inbox_ids = add_messages(45)
    sent_ids = add_messages(3, Folder.SENT)
    start = await mail_client.start_sync(since)

    pages = await list_pages(mail_client, start.import_cursor)

    assert pages == [inbox_ids[:15], sent_ids, inbox_ids[15:40], inbox_ids[40:]]


async def test_import_excludes_inbox_mail_before_since(mail_client, add_messages, since):
    inbox_ids = add_messages(3, interval=timedelta(days=20))
    start = await mail_client.start_sync(since)

    pages = await list_pages(mail_client, start.import_cursor)

    assert flatten_pages(pages) == inbox_ids[:2]


async def test_import_takes_the_latest_50_sent_messages_of_any_age(
    mail_client, add_messages, since
):
    sent_ids = add_messages(52, Folder.SENT, interval=timedelta(days=2))
    start = await mail_client.start_sync(since)

    pages = await list_pages(mail_client, start.import_cursor)

    assert flatten_pages(pages) == sent_ids[:50]


async def test_total_counts_only_what_the_import_lists(mail_client, add_messages, since):
    add_messages(501)
    add_messages(51, Folder.SENT)
    add_messages(2, Folder.ARCHIVE)

    start = await mail_client.start_sync(since)

    assert start.import_total_count == 551


async def test_messages_with_equal_timestamps_are_each_listed_once(
    mail_client, add_messages, since
):
    inbox_ids = add_messages(40, interval=timedelta(0))
    start = await mail_client.start_sync(since)

    pages = await list_pages(mail_client, start.import_cursor)

    assert sorted(flatten_pages(pages)) == sorted(inbox_ids)


async def test_archiving_during_the_import_skips_no_message(
    mail_client, mailbox, add_messages, since
):
    inbox_ids = add_messages(17)
    start = await mail_client.start_sync(since)
    first_page = await mail_client.list_import_page(start.import_cursor)
    mailbox.move_message(inbox_ids[0], Folder.ARCHIVE)

    pages = await list_pages(mail_client, first_page.next_cursor)

    assert flatten_pages(pages) == inbox_ids[15:]
