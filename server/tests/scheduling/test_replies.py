import pytest

from tests.support.api import get_error
from tests.support.drafts import approve_draft, list_delivered_texts, reload_draft, save_draft
from tests.support.meeting_requests import (
    MOVE_REQUEST,
    accept_with_reply,
    add_design_review,
    receive_thread,
)
from tests.support.scheduling import accept_proposal


@pytest.fixture
async def thread(gmail):
    add_design_review(gmail)
    return await receive_thread(gmail, MOVE_REQUEST)


@pytest.fixture
async def cross_account_thread(gmail, outlook):
    add_design_review(outlook)
    return await receive_thread(gmail, MOVE_REQUEST)


async def test_reply_of_a_pending_move_cannot_be_approved_alone(client, thread):
    response = await approve_draft(client, thread["draft"])

    assert get_error(response) == (409, "proposal_not_applied")


async def test_reply_of_an_unfinished_move_cannot_be_approved_alone(client, thread):
    await accept_proposal(client, thread["proposal"])

    response = await approve_draft(client, thread["draft"])

    assert response.json()["code"] == "proposal_not_applied"


async def test_reply_of_a_finished_move_can_be_approved_alone(client, jobs, thread):
    await accept_proposal(client, thread["proposal"])
    await jobs.run_for(seconds=5)

    response = await approve_draft(client, thread["draft"])

    assert response.json()["status"] == "approved"


async def test_edited_reply_of_a_declined_move_can_be_approved_alone(client, thread):
    await save_draft(client, thread["draft"], body="Sorry, no.")
    await client.post(f"/proposals/{thread['proposal']['id']}/decline")

    response = await approve_draft(client, thread["draft"], body="Sorry, no.")

    assert response.json()["status"] == "approved"


@pytest.mark.parametrize("elapsed_seconds", [0, 5])
async def test_reply_is_sent_after_another_device_accepted_without_it(
    client, gmail, jobs, thread, elapsed_seconds
):
    await accept_proposal(client, thread["proposal"])
    await jobs.run_for(seconds=elapsed_seconds)
    thread["draft"]["body"] = "Moved."

    await accept_with_reply(client, thread)
    await jobs.run_for(seconds=5)

    assert list_delivered_texts(gmail) == ["Moved."]


async def test_disconnecting_the_calendar_returns_the_reserved_reply(
    client, outlook, cross_account_thread
):
    cross_account_thread["draft"]["body"] = "Moved."
    await accept_with_reply(client, cross_account_thread)

    await client.delete(f"/accounts/{outlook.account.id}")

    draft = await reload_draft(client, cross_account_thread["draft"])
    assert (draft["status"], draft["body"]) == ("edited", "Moved.")


async def test_disconnecting_the_calendar_withdraws_the_unedited_reply(
    client, outlook, cross_account_thread
):
    await client.delete(f"/accounts/{outlook.account.id}")

    assert (await reload_draft(client, cross_account_thread["draft"]))["status"] == "withdrawn"
