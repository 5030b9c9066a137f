"""Gmail keeps mail to oneself as one message with both the SENT and the INBOX label."""

import pytest

from dev.emulators.mailbox import Folder
from tests.support.home import list_items, list_subjects
from tests.support.messages import build_message


async def receive_sent_message(gmail, to):
    raw = build_message(sender="mia@example.com", to=to, subject="Call the bank")
    message = gmail.mailbox.add_message(raw, Folder.SENT)
    gmail.mailbox.move_message(message.id, Folder.INBOX)
    await gmail.sync()
    return message


@pytest.mark.parametrize(
    ("to", "expected"),
    [
        ("mia@example.com", ["Call the bank"]),
        ("mia+todo@example.com", ["Call the bank"]),
        ("lee@example.org", []),
        ("lee@example.org, mia@example.com", []),
    ],
)
async def test_sent_message_in_the_inbox_is_on_home_only_if_it_went_to_nobody_else(
    gmail, client, to, expected
):
    await receive_sent_message(gmail, to)

    assert await list_subjects(client) == expected


async def test_mail_to_oneself_leaves_home_when_archived_elsewhere(gmail, client):
    message = await receive_sent_message(gmail, "mia@example.com")

    gmail.mailbox.move_message(message.id, Folder.SENT)
    await gmail.sync()

    assert await list_subjects(client) == []


async def test_undone_archive_of_mail_to_oneself_survives_a_sync(gmail, client):
    await receive_sent_message(gmail, "mia@example.com")
    [row] = await list_items(client)

    for action in ("archive", "unarchive"):
        await client.post(f"/messages/{action}", json={"messageIds": row["messageIds"]})
        await gmail.sync()

    assert await list_subjects(client) == ["Call the bank"]
