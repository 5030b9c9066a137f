from datetime import timedelta

import pytest

from dayfold.mail.models import Message
from dev.emulators.faults import Failure
from dev.emulators.mailbox import Folder
from tests.support.home import list_items
from tests.support.messages import build_message

QUESTION = build_message(
    sender="mia@example.com",
    to="lee@example.org",
    subject="Budget",
    text="Is the budget approved?",
    message_id="<question@example.com>",
)
ANSWER = build_message(subject="Re: Budget", text="It is.", in_reply_to="<question@example.com>")


@pytest.fixture
async def question(synced_mailbox, clock):
    """The user's question of four days ago, which is due a follow-up."""
    message = await synced_mailbox.receive_message(QUESTION, folder=Folder.SENT)
    clock.advance(days=4)
    return message


async def test_answer_archived_before_connecting_prevents_a_follow_up(
    mailbox, connect_mailbox, client, clock
):
    mailbox.add_message(QUESTION, Folder.SENT, clock.get_now() - timedelta(days=6))
    mailbox.add_message(ANSWER, Folder.ARCHIVE, clock.get_now() - timedelta(days=5))
    connected = await connect_mailbox(mailbox.provider, mailbox.address)

    await connected.sync()

    assert await list_items(client, "/review") == []


async def test_answer_that_skipped_the_inbox_ends_a_follow_up(question, mailbox, client, jobs):
    mailbox.add_message(ANSWER, Folder.ARCHIVE)

    await jobs.run_periodic("poll_archives")

    assert await list_items(client, "/review") == []


async def test_archived_mail_of_other_threads_is_not_stored(question, mailbox, count_rows, jobs):
    mailbox.add_message(build_message(subject="Newsletter"), Folder.ARCHIVE)

    await jobs.run_periodic("poll_archives")

    assert await count_rows(Message) == 1


async def test_stored_answer_is_not_downloaded_again(question, mailbox, emulators, jobs):
    mailbox.add_message(ANSWER, Folder.ARCHIVE)
    await jobs.run_periodic("poll_archives")
    emulators.provider_requests.clear()

    await jobs.run_periodic("poll_archives")

    assert [request.operation for request in emulators.provider_requests] == ["mail.list"]


async def test_next_poll_finds_an_answer_that_a_failed_poll_missed(
    question, mailbox, count_rows, emulators, jobs
):
    mailbox.add_message(ANSWER, Folder.ARCHIVE)
    emulators.add_failure(Failure(operation="mail.list", kind="rejected", count=1))
    await jobs.run_periodic("poll_archives")

    await jobs.run_periodic("poll_archives")

    assert await count_rows(Message) == 2


@pytest.mark.parametrize(
    ("headers", "expected"), [({}, True), ({"Reply-To": "lee@example.org"}, False)]
)
async def test_archived_mail_from_the_user_is_outgoing_unless_a_contact_form_sent_it(
    question, mailbox, client, jobs, headers, expected
):
    raw = build_message(
        sender="mia@example.com",
        subject="Re: Budget",
        in_reply_to="<question@example.com>",
        headers=headers,
    )
    mailbox.add_message(raw, Folder.ARCHIVE)

    await jobs.run_periodic("poll_archives")

    thread = (await client.get(f"/threads/{question.thread_id}")).json()
    assert thread["messages"][1]["isOutgoing"] is expected
