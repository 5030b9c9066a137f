import pytest

from dev.emulators.mailbox import Folder
from tests.support.drafts import approve_draft, generate_reply
from tests.support.home import list_items, list_subjects, receive_ranked_message
from tests.support.messages import build_message

TOMORROW = "2027-01-13T08:00:00Z"


@pytest.fixture
async def message(gmail):
    return await receive_ranked_message(gmail, "Demo", age_hours=72)


def snooze_thread(client, message, until=TOMORROW):
    body = {"until": until, "lastSeenMessageId": str(message.id)}
    return client.put(f"/threads/{message.thread_id}/snooze", json=body)


def receive_reply(gmail, message):
    reply = build_message(subject="Re: Demo", in_reply_to=message.internet_message_id)
    return gmail.receive_message(reply)


async def test_snoozed_thread_moves_from_home_to_the_snoozed_list(client, message):
    await snooze_thread(client, message)

    snoozed = await list_items(client, "/threads/snoozed")
    assert await list_subjects(client) == []
    assert [row["snoozedUntil"] for row in snoozed] == [TOMORROW]


async def test_woken_thread_returns_above_the_older_divider(client, message, clock, jobs):
    await snooze_thread(client, message)

    clock.advance(days=1)
    await jobs.run_periodic("wake_due_threads")

    assert [row["isOlder"] for row in await list_items(client)] == [False]


async def test_undone_snooze_returns_the_thread_to_its_position(client, message):
    await snooze_thread(client, message)

    await client.delete(f"/threads/{message.thread_id}/snooze")

    assert [row["isOlder"] for row in await list_items(client)] == [True]


async def test_archive_removes_a_woken_thread_from_home(client, message, clock, jobs):
    await snooze_thread(client, message)
    clock.advance(days=1)
    await jobs.run_periodic("wake_due_threads")

    await client.post("/messages/archive", json={"messageIds": [str(message.id)]})

    assert await list_subjects(client) == []


async def test_archive_made_elsewhere_removes_a_woken_thread(client, gmail, message, clock, jobs):
    await snooze_thread(client, message)
    clock.advance(days=1)
    await jobs.run_periodic("wake_due_threads")

    gmail.mailbox.move_message(message.provider_message_id, Folder.ARCHIVE)
    await gmail.sync()

    assert await list_subjects(client) == []


async def test_new_reply_ends_the_snooze(client, gmail, message):
    await snooze_thread(client, message)

    await receive_reply(gmail, message)

    assert await list_subjects(client) == ["Re: Demo"]


async def test_queued_snooze_does_not_hide_an_unseen_reply(client, gmail, message):
    await receive_reply(gmail, message)

    await snooze_thread(client, message)

    assert await list_subjects(client) == ["Re: Demo"]


async def test_snooze_beyond_a_year_is_refused(client, message):
    response = await snooze_thread(client, message, until="2029-01-01T00:00:00Z")

    assert response.json()["code"] == "invalid_snooze_time"


async def test_users_own_sent_copy_does_not_end_the_snooze(client, gmail, message):
    await snooze_thread(client, message)
    reply = build_message(
        sender="mia@example.com", subject="Re: Demo", in_reply_to=message.internet_message_id
    )

    await gmail.receive_message(reply, folder=Folder.SENT)

    assert await list_subjects(client, "/threads/snoozed") == ["Demo"]


async def archive_and_undo(client, message):
    for action in ("archive", "unarchive"):
        await client.post(f"/messages/{action}", json={"messageIds": [str(message.id)]})


@pytest.fixture
async def sent_message(gmail):
    raw = build_message(sender="mia@example.com", to="lee@example.org", subject="Offer")
    return await gmail.receive_message(raw, folder=Folder.SENT)


@pytest.fixture
async def woken_sent_message(client, sent_message, clock, jobs):
    await snooze_thread(client, sent_message)
    clock.advance(days=1)
    await jobs.run_periodic("wake_due_threads")
    return sent_message


async def test_undone_archive_returns_a_woken_thread_to_home(client, woken_sent_message):
    await archive_and_undo(client, woken_sent_message)

    assert await list_subjects(client) == ["Offer"]


async def test_undone_archive_resumes_a_snooze(client, sent_message):
    await snooze_thread(client, sent_message)

    await archive_and_undo(client, sent_message)

    snoozed = await list_items(client, "/threads/snoozed")
    assert [row["snoozedUntil"] for row in snoozed] == [TOMORROW]


async def test_undone_archive_ignores_a_snooze_that_was_cleared_earlier(client, woken_sent_message):
    await client.post("/messages/archive", json={"messageIds": [str(woken_sent_message.id)]})

    await archive_and_undo(client, woken_sent_message)

    assert await list_subjects(client) == []


async def test_undone_send_returns_a_woken_thread_to_home(client, woken_sent_message):
    draft = (await generate_reply(client, woken_sent_message.thread_id)).json()
    (await approve_draft(client, draft, body="Any news?")).raise_for_status()

    await client.post(f"/drafts/{draft['id']}/undo")

    assert await list_subjects(client) == ["Offer"]
