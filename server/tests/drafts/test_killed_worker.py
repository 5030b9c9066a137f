import pytest

from dayfold.integrations.google.mailbox import GmailClient
from dayfold.integrations.microsoft.mailbox import GraphMailboxClient
from dayfold.integrations.providers import Provider
from tests.support.drafts import approve_draft, list_deliveries, reload_draft
from tests.support.job_queue import WorkerKilled

CLIENT_CLASSES = {Provider.GMAIL: GmailClient, Provider.OUTLOOK: GraphMailboxClient}


def kill_worker_at(monkeypatch, client_class, method_name, position):
    method = getattr(client_class, method_name)

    async def call_and_kill(*args, **kwargs):
        monkeypatch.setattr(client_class, method_name, method)
        if position == "after":
            await method(*args, **kwargs)
        raise WorkerKilled

    monkeypatch.setattr(client_class, method_name, call_and_kill)


@pytest.mark.parametrize(
    ("provider", "position", "method_name", "expected"),
    [
        (Provider.GMAIL, "before", "list_thread_message_ids", ("sent", 1)),
        (Provider.GMAIL, "before", "create_draft", ("sent", 1)),
        (Provider.GMAIL, "after", "create_draft", ("sent", 1)),
        (Provider.GMAIL, "before", "send_draft", ("sent", 1)),
        (Provider.GMAIL, "after", "send_draft", ("sent", 1)),
        (Provider.OUTLOOK, "before", "list_thread_message_ids", ("sent", 1)),
        (Provider.OUTLOOK, "before", "create_draft", ("sent", 1)),
        (Provider.OUTLOOK, "after", "create_draft", ("sent", 1)),
        # Graph cannot tell an unsent draft from one that is queued for sending.
        (Provider.OUTLOOK, "before", "send_draft", ("unknown", 0)),
        (Provider.OUTLOOK, "after", "send_draft", ("sent", 1)),
    ],
)
async def test_killed_worker_neither_duplicates_nor_loses_a_send(
    account, client, clock, draft, jobs, monkeypatch, provider, position, method_name, expected
):
    await approve_draft(client, draft)
    kill_worker_at(monkeypatch, CLIENT_CLASSES[provider], method_name, position)
    with pytest.raises(WorkerKilled):
        await jobs.run_for(seconds=5)

    clock.advance(minutes=2)
    await jobs.run_periodic("recover_outbox_entries")
    await jobs.run_for(minutes=15)

    status = (await reload_draft(client, draft))["status"]
    assert (status, len(list_deliveries(account))) == expected


@pytest.mark.parametrize("method_name", ["list_thread_message_ids", "create_draft"])
async def test_worker_that_resumes_after_its_lease_expired_changes_nothing(
    account, client, clock, draft, jobs, monkeypatch, method_name
):
    async def call_after_another_worker(mailbox, *args):
        monkeypatch.undo()
        clock.advance(minutes=2)
        await jobs.run_periodic("recover_outbox_entries")
        return await getattr(mailbox, method_name)(*args)

    await approve_draft(client, draft)
    monkeypatch.setattr(GmailClient, method_name, call_after_another_worker)

    await jobs.run_for(seconds=5)

    status = (await reload_draft(client, draft))["status"]
    assert (status, len(list_deliveries(account))) == ("sent", 1)
