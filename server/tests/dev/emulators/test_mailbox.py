import pytest

from dayfold.integrations.providers import Provider
from dev.emulators.mailbox import Mailbox
from dev.emulators.persistence import MailboxStore
from tests.support.messages import build_message


def test_reply_joins_the_thread_that_it_references(gmail_mailbox):
    parent = gmail_mailbox.add_message(build_message(message_id="<1@example.org>"))

    reply = gmail_mailbox.add_message(build_message(subject="Other", in_reply_to="<1@example.org>"))

    assert reply.thread_id == parent.thread_id


@pytest.mark.parametrize(
    ("sender", "subject", "expected_thread_count"),
    [
        ("lee@example.org", "RE: budget", 1),
        ("kim@example.org", "Re: Budget", 2),
        ("lee@example.org", "Budget", 2),
    ],
)
def test_message_without_references_is_threaded_by_reply_subject_and_correspondent(
    gmail_mailbox, sender, subject, expected_thread_count
):
    gmail_mailbox.add_message(build_message(sender="lee@example.org", subject="Budget"))

    gmail_mailbox.add_message(build_message(sender=sender, subject=subject))

    assert len(gmail_mailbox.threads) == expected_thread_count


def test_restored_mailbox_continues_its_threads(tmp_path, clock):
    store = MailboxStore(tmp_path, clock)
    mailbox = store.mailboxes["mia@example.com"] = Mailbox(Provider.GMAIL, "mia@example.com", clock)
    parent = mailbox.add_message(build_message(message_id="<1@example.org>"))
    store.save_all_mailboxes()

    restored = MailboxStore(tmp_path, clock).mailboxes["mia@example.com"]
    reply = restored.add_message(build_message(in_reply_to="<1@example.org>"))

    assert restored.list_thread_messages(parent.thread_id) == [parent, reply]
