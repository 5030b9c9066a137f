import pytest

from dayfold.integrations.providers import Provider
from dev.emulators.faults import Failure
from dev.emulators.mailbox import Folder
from tests.support.home import list_subjects, receive_ranked_message
from tests.support.messages import build_message


@pytest.fixture
async def message(gmail):
    return await gmail.receive_message(build_message(subject="Demo"))


def post_action(client, action, message, headers=None, **fields):
    body = {"messageIds": [str(message.id)], **fields}
    return client.post(f"/messages/{action}", json=body, headers=headers)


async def test_archived_thread_leaves_home(client, message):
    await post_action(client, "archive", message)

    assert await list_subjects(client) == []


@pytest.mark.parametrize("provider", list(Provider))
async def test_archive_and_read_state_reach_the_provider(client, connect_mailbox, jobs, provider):
    connected = await connect_mailbox(provider, "mia@example.com")
    message = await connected.receive_message(build_message())

    await post_action(client, "read-state", message, isRead=True)
    await post_action(client, "archive", message)
    await jobs.run_due()

    actual = connected.mailbox.messages[message.provider_message_id]
    assert (actual.folder, actual.is_read) == ("archive", True)


async def test_archive_does_not_hide_a_reply_that_it_does_not_name(client, gmail, message):
    reply = build_message(subject="Re: Demo", in_reply_to=message.internet_message_id)
    await gmail.receive_message(reply)

    await post_action(client, "archive", message)

    assert await list_subjects(client) == ["Re: Demo"]


async def test_undo_restores_the_thread_on_home_and_at_the_provider(client, gmail, message, jobs):
    await post_action(client, "archive", message)
    await jobs.run_due()

    await post_action(client, "unarchive", message)
    await gmail.sync()

    assert await list_subjects(client) == ["Demo"]
    assert gmail.mailbox.messages[message.provider_message_id].folder == "inbox"


async def test_archive_replayed_after_its_undo_has_no_effect(client, message):
    await post_action(client, "archive", message, {"Idempotency-Key": "action-1"})
    await post_action(client, "unarchive", message)

    await post_action(client, "archive", message, {"Idempotency-Key": "action-1"})

    assert await list_subjects(client) == ["Demo"]


async def test_archive_that_the_provider_rejects_is_reverted(client, message, emulators, jobs):
    emulators.add_failure(Failure(operation="mail.modify", kind="rejected"))

    await post_action(client, "archive", message)
    await jobs.run_due()

    assert await list_subjects(client) == ["Demo"]


async def test_reading_does_not_undo_an_archive_made_elsewhere(client, gmail, message, jobs):
    gmail.mailbox.move_message(message.provider_message_id, Folder.ARCHIVE)

    await post_action(client, "read-state", message, isRead=True)
    await jobs.run_due()

    assert gmail.mailbox.messages[message.provider_message_id].folder == "archive"


async def test_expired_account_refuses_an_archive(client, gmail, message):
    gmail.mailbox.revoke_tokens()
    await gmail.sync()

    response = await post_action(client, "archive", message)

    assert response.json()["code"] == "account_expired"


async def archive_low_priority(client, summary):
    body = {"receivedUntil": summary.json()["latestLowPriorityAt"]}
    return (await client.post("/messages/archive-low-priority", json=body)).json()


async def test_archive_low_priority_leaves_other_bands_and_later_mail(client, gmail):
    await receive_ranked_message(gmail, "Normal", score=30, age_hours=2)
    await receive_ranked_message(gmail, "Seen", score=29, age_hours=1)
    summary = await client.get("/messages/summary")
    await receive_ranked_message(gmail, "Unseen", score=29)

    await archive_low_priority(client, summary)

    assert await list_subjects(client) == ["Normal", "Unseen"]


async def test_archive_low_priority_is_undone_in_one_request(client, gmail):
    await receive_ranked_message(gmail, "Offer", score=10)
    await receive_ranked_message(gmail, "Receipt", score=10, age_hours=72)
    archived = await archive_low_priority(client, await client.get("/messages/summary"))

    await client.post("/messages/unarchive", json={"messageIds": archived["messageIds"]})

    assert (archived["threadCount"], await list_subjects(client)) == (2, ["Offer", "Receipt"])
