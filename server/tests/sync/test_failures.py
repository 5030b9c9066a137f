import asyncio
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import delete

from dayfold.billing.models import Subscription
from dayfold.integrations.providers import Provider
from dayfold.mail.jobs import SYNC_MAILBOX
from dayfold.mail.models import Message
from dayfold.sync import batches
from dayfold.sync.leases import acquire_lease
from dev.emulators.faults import Failure, Faults
from dev.user_flows import purchase_tier
from tests.support.home import list_items, list_subjects
from tests.support.messages import build_message

RATE_LIMIT = {"operation": "mail.get", "kind": "rate_limit", "count": 1, "retry_after_seconds": 30}


async def test_no_mail_is_requested_before_retry_after(synced_mailbox, emulators, jobs, count_rows):
    emulators.add_failure(Failure(**RATE_LIMIT))
    await synced_mailbox.receive_message(build_message())

    await jobs.run_for(seconds=29)
    await synced_mailbox.sync()

    assert await count_rows(Message) == 0


async def test_sync_resumes_at_retry_after(synced_mailbox, emulators, jobs, count_rows):
    emulators.add_failure(Failure(**RATE_LIMIT))
    await synced_mailbox.receive_message(build_message())

    await jobs.run_for(seconds=30)

    assert await count_rows(Message) == 1


async def test_message_that_the_provider_fails_to_return_is_fetched_later(
    synced_mailbox, emulators, jobs, client
):
    emulators.add_failure(Failure(operation="mail.get", kind="server_error", count=1))
    await synced_mailbox.receive_message(build_message(subject="Demo"))

    await jobs.run_for(seconds=15)

    assert await list_subjects(client) == ["Demo"]


async def test_over_limit_message_does_not_stop_the_sync(synced_mailbox, client):
    parts = b"Content-Type: multipart/mixed; boundary=b\n\n" + b"--b\n\nHello\n" * 600
    synced_mailbox.mailbox.add_message(b"Subject: Complex\n" + parts)

    await synced_mailbox.receive_message(build_message(subject="Simple"))

    assert sorted(await list_subjects(client)) == ["Complex", "Simple"]


async def test_revoked_token_expires_the_account(synced_mailbox):
    synced_mailbox.mailbox.revoke_tokens()

    await synced_mailbox.sync()

    assert synced_mailbox.account.status == "expired"


async def test_rows_of_an_expired_account_are_read_only(synced_mailbox, client):
    await synced_mailbox.receive_message(build_message())
    synced_mailbox.mailbox.revoke_tokens()

    await synced_mailbox.sync()

    assert [row["isReadOnly"] for row in await list_items(client)] == [True]


async def test_token_endpoint_outage_is_retried_without_expiry(
    synced_mailbox, emulators, jobs, client
):
    synced_mailbox.mailbox.expire_access_tokens()
    emulators.add_failure(Failure(operation="token", kind="server_error", count=1))
    await synced_mailbox.receive_message(build_message(subject="Demo"))

    await jobs.run_for(seconds=15)

    assert await list_subjects(client) == ["Demo"]


async def test_concurrent_jobs_store_a_message_once(synced_mailbox, jobs, count_rows):
    synced_mailbox.mailbox.add_message(build_message())

    await asyncio.gather(*(jobs.run_job(SYNC_MAILBOX, synced_mailbox.account.id) for _ in range(3)))

    assert await count_rows(Message) == 1


async def test_request_during_a_run_causes_another_run(synced_mailbox, jobs, emulators):
    emulators.set_faults(Faults(provider_latency_ms=50))

    await asyncio.gather(*(jobs.run_job(SYNC_MAILBOX, synced_mailbox.account.id) for _ in range(2)))

    assert [request.job for request in jobs.requests] == [SYNC_MAILBOX]


async def test_poll_takes_over_the_lease_of_a_killed_worker(
    synced_mailbox, context, clock, jobs, client
):
    acquire_lease(context, synced_mailbox.account)
    await synced_mailbox.receive_message(build_message(subject="Demo"))

    clock.advance(seconds=120)
    await jobs.run_periodic("poll_mailboxes")

    assert await list_subjects(client) == ["Demo"]


async def test_unexpected_error_does_not_block_the_next_sync(synced_mailbox, client, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(batches, "store_messages", AsyncMock(side_effect=ConnectionError))
        with pytest.raises(ConnectionError):
            await synced_mailbox.receive_message(build_message(subject="Demo"))

    await synced_mailbox.sync()

    assert await list_subjects(client) == ["Demo"]


async def test_paused_account_is_not_synced(connect_mailbox, client, context, jobs, count_rows):
    await purchase_tier(client, "starter")
    await connect_mailbox(Provider.GMAIL, "mia@example.com")
    outlook = await connect_mailbox(Provider.OUTLOOK, "mia@work.example")
    await context.session.execute(delete(Subscription))
    await context.commit()
    outlook.mailbox.add_message(build_message())

    await jobs.run_periodic("poll_mailboxes")

    assert await count_rows(Message) == 0


async def test_gmail_keeps_syncing_after_outlook_expires(connect_mailbox, client, jobs):
    await purchase_tier(client, "starter")
    outlook = await connect_mailbox(Provider.OUTLOOK, "mia@work.example")
    gmail = await connect_mailbox(Provider.GMAIL, "mia@example.com")
    outlook.mailbox.revoke_tokens()
    await outlook.sync()
    gmail.mailbox.add_message(build_message(subject="Demo"))

    await jobs.run_periodic("poll_mailboxes")

    assert await list_subjects(client) == ["Demo"]


class TestThrottledImportThatLosesItsJob:
    @pytest.fixture(autouse=True)
    async def finished_import(
        self, mailbox, add_newsletters, connect_mailbox, emulators, jobs, clock
    ):
        add_newsletters(30)
        emulators.set_faults(Faults(provider_latency_ms=1))
        emulators.add_failure(Failure(**RATE_LIMIT, skip_count=22))
        await connect_mailbox(mailbox.provider, mailbox.address)
        await jobs.run_due()
        jobs.clear()
        clock.advance(seconds=60)
        await jobs.run_periodic("poll_mailboxes")

    async def test_stores_every_message_once(self, count_rows):
        assert await count_rows(Message) == 30

    async def test_makes_at_most_five_concurrent_requests(self, emulators, mailbox):
        assert emulators.quota_meters[mailbox.address].peak_request_count <= 5

    async def test_keeps_the_account_connected(self, client):
        [account] = await list_items(client, "/accounts")

        assert account["status"] == "connected"
