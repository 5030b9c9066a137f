from uuid import UUID

import pytest

from dayfold.drafts.approval import cancel_reservation, release_draft, reserve_draft
from dayfold.drafts.schemas import ApproveDraftRequest
from tests.support.api import get_error, get_saved_minutes, update_agent
from tests.support.drafts import (
    approve_draft,
    count_home_rows,
    list_deliveries,
    reload_draft,
    save_draft,
)


async def undo_send(client, draft):
    return await client.post(f"/drafts/{draft['id']}/undo")


async def test_approval_removes_the_thread_from_home(client, draft):
    await approve_draft(client, draft)

    assert await count_home_rows(client) == 0


async def test_undo_within_five_seconds_stops_the_send(account, client, draft, jobs):
    await approve_draft(client, draft)
    await jobs.run_for(seconds=4)

    await undo_send(client, draft)
    await jobs.run_for(seconds=10)

    assert (list_deliveries(account), await get_saved_minutes(client, "draft")) == ([], 0)


async def test_undo_restores_the_draft_and_its_row(client, draft):
    await approve_draft(client, draft)

    response = await undo_send(client, draft)

    assert (response.json()["status"], await count_home_rows(client)) == ("proposed", 1)


async def test_undo_after_the_send_is_refused(client, draft, jobs):
    await approve_draft(client, draft)
    await jobs.run_for(seconds=5)

    response = await undo_send(client, draft)

    assert get_error(response) == (409, "undo_too_late")


async def test_replay_after_undo_sends_nothing(account, client, draft, jobs):
    await approve_draft(client, draft, key="queued-action")
    await undo_send(client, draft)

    await approve_draft(client, draft, key="queued-action")
    await jobs.run_for(seconds=10)

    assert list_deliveries(account) == []


async def test_approval_after_undo_has_its_own_five_seconds(account, client, draft, jobs):
    await approve_draft(client, draft, key="first")
    await jobs.run_for(seconds=4)
    await undo_send(client, draft)

    await approve_draft(client, draft, key="second")
    await jobs.run_for(seconds=4)

    assert (await reload_draft(client, draft))["status"] == "approved"


async def test_second_approval_with_other_text_is_refused(client, draft):
    await approve_draft(client, draft)

    response = await approve_draft(client, draft, body="Typed on the tablet")

    assert get_error(response) == (409, "draft_already_sent")


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"body": "It costs [[price]]."}, "draft_has_placeholder"),
        ({"body": " \n"}, "draft_empty"),
        ({"to": []}, "recipient_required"),
        ({"cc": ["kim@"]}, "invalid_recipient"),
        ({"cc": ["kim@example.org\r\nBcc: x@example.net"]}, "invalid_recipient"),
        ({"cc": [f"user{index}@example.org" for index in range(100)]}, "too_many_recipients"),
    ],
)
async def test_invalid_approval_names_its_cause(client, draft, fields, expected_code):
    response = await approve_draft(client, draft, **fields)

    assert get_error(response) == (422, expected_code)


async def test_discarded_draft_cannot_be_approved(client, draft):
    await client.delete(f"/drafts/{draft['id']}")

    response = await approve_draft(client, draft)

    assert response.json()["code"] == "draft_discarded"


async def test_expired_account_refuses_approval(account, client, draft):
    account.mailbox.revoke_tokens()
    await account.sync()

    response = await approve_draft(client, draft)

    assert response.json()["code"] == "account_expired"


@pytest.mark.parametrize(
    ("fields", "expected_mode"),
    [
        ({"body": "x" * 280}, "one_tap"),
        ({"body": "See [1] and [the appendix]."}, "one_tap"),
        ({"body": "x" * 281}, "preview"),
        ({"cc": ["kim@example.org"]}, "preview"),
        ({"to": ["kim@example.org"]}, "preview"),
        ({"body": "It costs [[price]]."}, "edit"),
        ({"body": ""}, None),
    ],
)
async def test_approval_mode_depends_on_what_the_row_shows(client, draft, fields, expected_mode):
    response = await save_draft(client, draft, **fields)

    assert response.json()["approvalMode"] == expected_mode


class TestAutoSend:
    @pytest.mark.parametrize(("threshold", "expected_mode"), [(92, "auto_send"), (93, "one_tap")])
    async def test_applies_from_the_threshold(self, client, draft, threshold, expected_mode):
        await update_agent(client, "drafting", autoSend=True, autoSendThreshold=threshold)

        assert (await reload_draft(client, draft))["approvalMode"] == expected_mode

    async def test_skips_the_undo_delay(self, account, client, draft, jobs):
        await update_agent(client, "drafting", autoSend=True)

        await approve_draft(client, draft)
        await jobs.run_due()

        assert len(list_deliveries(account)) == 1

    async def test_keeps_undo_for_edited_text(self, client, draft):
        await update_agent(client, "drafting", autoSend=True)

        response = await approve_draft(client, draft, body="My own words")

        assert response.json()["canUndo"] is True


class TestReservation:
    @pytest.fixture
    async def draft_id(self, context, draft, jobs, user):
        approval = ApproveDraftRequest(body=draft["body"], to=draft["to"], cc=[])
        await reserve_draft(context, user, UUID(draft["id"]), approval)
        await context.commit()
        await jobs.run_for(seconds=10)
        return UUID(draft["id"])

    async def test_sends_nothing_by_itself(self, account, draft_id):
        assert list_deliveries(account) == []

    async def test_sends_once_when_released_twice(self, account, context, draft_id, jobs):
        for _ in range(2):
            await release_draft(context, draft_id)
            await context.commit()
            await jobs.run_due()

        assert len(list_deliveries(account)) == 1

    async def test_restores_the_draft_when_cancelled(self, client, context, draft, draft_id):
        await cancel_reservation(context, draft_id)
        await context.commit()

        assert (await reload_draft(client, draft))["status"] == "proposed"
