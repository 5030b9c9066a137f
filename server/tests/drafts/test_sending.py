import asyncio

import pytest

from dev.emulators.faults import Failure, Faults
from tests.support.api import get_error, get_saved_minutes
from tests.support.drafts import (
    approve_draft,
    count_home_rows,
    for_each_provider,
    list_delivered_texts,
    list_deliveries,
    reload_draft,
    save_draft,
)


@for_each_provider
async def test_approved_text_is_delivered_unchanged(account, client, draft, jobs):
    await approve_draft(client, draft, body="Grüße, Lee!\n\n<b>1 & 2</b> [see p. 3]\n.\nFrom Mia")

    await jobs.run_for(seconds=5)

    assert list_delivered_texts(account) == ["Grüße, Lee!\n\n<b>1 & 2</b> [see p. 3]\n.\nFrom Mia"]


@for_each_provider
async def test_reply_has_threading_headers(account, client, draft, jobs):
    await approve_draft(client, draft)

    await jobs.run_for(seconds=5)

    [delivery] = list_deliveries(account)
    assert delivery["To"] == "Lee Park <lee@example.org>"
    assert delivery["Subject"] == "Re: Contract"
    assert delivery["In-Reply-To"] == "<question@example.org>"
    assert delivery["References"] == "<question@example.org>"


@for_each_provider
async def test_sent_reply_replaces_the_draft_in_its_thread(client, draft, jobs):
    await approve_draft(client, draft, body="Done.")

    await jobs.run_for(seconds=5)

    thread = (await client.get(f"/threads/{draft['threadId']}")).json()
    assert (thread["messages"][-1]["text"], thread["draft"]) == ("Done.", None)


async def test_concurrent_approvals_from_two_devices_deliver_once(
    account, client, draft, jobs, sign_in
):
    other_device = await sign_in("mia@example.com")

    responses = await asyncio.gather(
        approve_draft(client, draft, key="phone"), approve_draft(other_device, draft, key="tablet")
    )
    await jobs.run_for(seconds=10)

    assert [response.status_code for response in responses] == [200, 200]
    assert len(list_deliveries(account)) == 1


@for_each_provider
async def test_replays_after_a_dropped_response_deliver_and_credit_once(
    account, client, draft, emulators, jobs
):
    emulators.add_failure(Failure(operation="mail.send", kind="timeout_after_commit", count=1))

    for _ in range(6):
        await approve_draft(client, draft, key="queued-action")
        await jobs.run_for(seconds=5)

    assert len(list_deliveries(account)) == 1
    assert (await reload_draft(client, draft))["status"] == "sent"
    assert await get_saved_minutes(client, "draft") == 4


@for_each_provider
async def test_delayed_sent_folder_does_not_cause_a_second_send(
    account, client, draft, emulators, jobs
):
    failure = Failure(operation="mail.send", kind="timeout_after_commit", count=1)
    emulators.set_faults(Faults(sent_items_delay_seconds=300, failures=[failure]))
    await approve_draft(client, draft)

    await jobs.run_for(minutes=15)

    assert len(list_deliveries(account)) == 1
    assert (await reload_draft(client, draft))["status"] == "sent"


@pytest.mark.parametrize(
    ("operation", "kind"),
    [("mail.send", "rate_limit"), ("mail.create_draft", "timeout_after_commit")],
)
@for_each_provider
async def test_transient_failure_before_the_send_is_retried(
    account, client, draft, emulators, jobs, operation, kind
):
    emulators.add_failure(Failure(operation=operation, kind=kind, count=2))
    await approve_draft(client, draft, body="Done.")

    await jobs.run_for(seconds=30)

    assert list_delivered_texts(account) == ["Done."]


@pytest.mark.parametrize("response_kind", ["not_a_draft", "sent_message"])
async def test_each_gmail_response_for_a_consumed_draft_is_reconciled(
    client, draft, emulators, jobs, response_kind
):
    failure = Failure(operation="mail.send", kind="timeout_after_commit", count=1)
    emulators.set_faults(Faults(sent_draft_response=response_kind, failures=[failure]))
    await approve_draft(client, draft)

    await jobs.run_for(seconds=10)

    assert (await reload_draft(client, draft))["status"] == "sent"


async def test_sending_limit_of_several_hours_fails_the_send(client, draft, emulators, jobs):
    failure = Failure(operation="mail.send", kind="rate_limit", retry_after_seconds=8 * 3600)
    emulators.add_failure(failure)

    await approve_draft(client, draft)
    await jobs.run_for(seconds=5)

    assert (await reload_draft(client, draft))["failureReason"] == "provider_unavailable"


async def test_send_whose_job_was_lost_is_recovered(account, client, clock, draft, jobs):
    await approve_draft(client, draft, body="Done.")
    jobs.clear()
    clock.advance(seconds=30)

    await jobs.run_periodic("recover_outbox_entries")

    assert list_delivered_texts(account) == ["Done."]


class TestFailedSend:
    @pytest.fixture
    async def failed_draft(self, client, draft, emulators, jobs):
        emulators.add_failure(Failure(operation="mail.send", kind="rejected", count=1))
        await approve_draft(client, draft, body="First try")
        await jobs.run_for(seconds=5)
        return await reload_draft(client, draft)

    async def test_keeps_its_text_and_names_the_cause(self, failed_draft):
        actual = (failed_draft["status"], failed_draft["failureReason"], failed_draft["body"])

        assert actual == ("failed", "provider_rejected", "First try")

    async def test_earns_no_time(self, client, failed_draft):
        assert await get_saved_minutes(client, "draft") == 0

    @for_each_provider
    async def test_retry_delivers_only_the_new_text(self, account, client, failed_draft, jobs):
        await approve_draft(client, failed_draft, body="Second try")

        await jobs.run_for(seconds=5)

        assert list_delivered_texts(account) == ["Second try"]

    async def test_discard_leaves_the_unanswered_thread_on_home(self, client, failed_draft):
        await client.delete(f"/drafts/{failed_draft['id']}")

        assert await count_home_rows(client) == 1

    @for_each_provider
    async def test_discard_deletes_the_provider_draft(self, account, client, failed_draft, jobs):
        await client.delete(f"/drafts/{failed_draft['id']}")

        await jobs.run_due()

        assert [message.folder for message in account.mailbox.messages.values()] == ["inbox"]


class TestUnknownSend:
    @pytest.fixture
    async def unknown_draft(self, client, draft, emulators, jobs):
        emulators.add_failure(Failure(operation="mail.send", kind="timeout_after_commit", count=1))
        await approve_draft(client, draft, body="Done.")
        await jobs.run_for(seconds=5)
        emulators.add_failure(Failure(operation="mail", kind="server_error"))
        await jobs.run_for(minutes=15)
        emulators.set_faults(Faults())
        return await reload_draft(client, draft)

    async def test_keeps_its_text_and_has_no_approve_button(self, unknown_draft):
        actual = (unknown_draft["status"], unknown_draft["body"], unknown_draft["approvalMode"])

        assert actual == ("unknown", "Done.", None)

    async def test_refuses_a_plain_approval_even_after_an_edit(self, client, unknown_draft):
        await save_draft(client, unknown_draft, body="Done!")

        response = await approve_draft(client, unknown_draft, body="Done!")

        assert get_error(response) == (409, "send_outcome_unknown")

    async def test_accepts_send_anyway(self, client, unknown_draft):
        response = await approve_draft(client, unknown_draft, sendAnyway=True)

        assert response.json()["status"] == "approved"

    async def test_keeps_its_warning_when_send_anyway_is_undone(self, client, unknown_draft):
        await approve_draft(client, unknown_draft, sendAnyway=True)

        response = await client.post(f"/drafts/{unknown_draft['id']}/undo")

        assert response.json()["status"] == "unknown"

    async def test_becomes_sent_after_an_undone_send_anyway(self, account, client, unknown_draft):
        await approve_draft(client, unknown_draft, sendAnyway=True)
        await client.post(f"/drafts/{unknown_draft['id']}/undo")

        await account.sync()

        assert (await reload_draft(client, unknown_draft))["status"] == "sent"

    @for_each_provider
    async def test_becomes_sent_when_sync_finds_the_message(self, account, client, unknown_draft):
        await account.sync()

        assert (await reload_draft(client, unknown_draft))["status"] == "sent"
