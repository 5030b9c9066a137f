import asyncio
from datetime import UTC, datetime

import pytest

from dayfold.drafts.models import DraftGeneration
from dev.emulators.faults import Failure
from tests.support.api import get_error
from tests.support.drafts import (
    QUESTION,
    generate_reply,
    get_thread_draft,
    get_used_draft_count,
)
from tests.support.messages import build_message


@pytest.fixture
def tier():
    return "none"


@pytest.fixture
def use_drafts(context, user):
    async def add_generations(count):
        now = context.get_now()
        context.session.add_all(
            DraftGeneration(user_id=user.id, created_at=now) for _ in range(count)
        )
        await context.commit()

    return add_generations


async def receive_notice(account, subject="Parcel"):
    message = await account.receive_message(build_message(subject=subject, text="It has arrived."))
    return message.thread_id


async def test_21st_draft_of_a_month_is_refused(account, client, use_drafts):
    await use_drafts(20)

    response = await generate_reply(client, await receive_notice(account))

    assert get_error(response) == (403, "tier_limit_drafts")


async def test_concurrent_requests_cannot_exceed_the_limit(account, client, use_drafts):
    await use_drafts(19)
    thread_ids = [await receive_notice(account, f"Parcel {index}") for index in range(3)]

    responses = await asyncio.gather(
        *(generate_reply(client, thread_id) for thread_id in thread_ids)
    )

    assert sorted(response.status_code for response in responses) == [200, 403, 403]


async def test_failed_call_is_not_counted(account, client, emulators):
    emulators.add_failure(Failure(operation="ai.draft", kind="server_error"))

    await generate_reply(client, await receive_notice(account))

    assert await get_used_draft_count(client) == 0


async def test_disconnecting_the_account_does_not_reset_the_count(account, client, jobs):
    await generate_reply(client, await receive_notice(account))

    await client.delete(f"/accounts/{account.account.id}")
    await jobs.run_due()

    assert await get_used_draft_count(client) == 1


async def test_count_resets_at_the_month_boundary_in_the_users_zone(client, clock, use_drafts):
    await client.patch("/me", json={"timezone": "Asia/Tokyo"})
    await use_drafts(20)

    clock.set_now(datetime(2027, 1, 31, 15, tzinfo=UTC))

    assert (await client.get("/drafts/usage")).json() == {
        "usedCount": 0,
        "limit": 20,
        "resetsAt": "2027-02-28T15:00:00Z",
    }


@pytest.mark.parametrize(
    ("rule_kind", "used_count", "expected_has_draft"),
    [("high", 19, True), ("high", 20, False), ("low", 0, False)],
)
async def test_free_tier_drafts_only_high_priority_mail_within_the_limit(
    account, client, use_drafts, rule_kind, used_count, expected_has_draft
):
    await client.post("/sender-rules", json={"pattern": "lee@example.org", "kind": rule_kind})
    await use_drafts(used_count)

    message = await account.receive_message(build_message(text=QUESTION))

    assert (await get_thread_draft(client, message.thread_id) is not None) is expected_has_draft
