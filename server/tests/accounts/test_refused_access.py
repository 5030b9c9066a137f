"""A provider that refuses requests although it still refreshes the account's tokens."""

import pytest

from dayfold.integrations.providers import Provider
from dayfold.sync.jobs import SYNC_BACKLOG
from dev.emulators import provider_api
from dev.emulators.oauth.grants import Grant
from tests.support.home import list_items
from tests.support.messages import build_message


@pytest.fixture
async def outlook(connect_mailbox, jobs):
    connected_mailbox = await connect_mailbox(Provider.OUTLOOK, "mia@example.com")
    await jobs.run_due()
    return connected_mailbox


def deny_access(monkeypatch):
    monkeypatch.setattr(Grant, "has_scope", lambda *_: False)


def reject_access_tokens(monkeypatch):
    monkeypatch.setattr(provider_api, "decode_grant", lambda *_: None)


@pytest.mark.parametrize(
    ("refuse_requests", "task_name", "elapsed_minutes", "expected_status"),
    [
        (deny_access, "poll_mailboxes", 15, "connected"),
        (deny_access, "poll_mailboxes", 16, "error"),
        (deny_access, "poll_calendars", 16, "error"),
        (reject_access_tokens, "poll_mailboxes", 16, "error"),
    ],
)
async def test_refusal_sets_the_error_status_after_fifteen_minutes(
    outlook,
    clock,
    jobs,
    monkeypatch,
    list_account_field,
    refuse_requests,
    task_name,
    elapsed_minutes,
    expected_status,
):
    refuse_requests(monkeypatch)
    clock.advance(minutes=elapsed_minutes)

    await jobs.run_periodic(task_name)

    assert await list_account_field("status") == [expected_status]


async def test_refusal_during_a_backlog_loses_no_message(outlook, client, clock, jobs, monkeypatch):
    for index in range(11):
        raw = build_message(subject=f"Issue {index}", headers={"Precedence": "bulk"})
        outlook.mailbox.add_message(raw)
    await client.post("/sync")
    await jobs.run_due(excluding=[SYNC_BACKLOG])
    deny_access(monkeypatch)
    await jobs.run_due()

    monkeypatch.undo()
    clock.advance(minutes=1)
    await jobs.run_periodic("poll_mailboxes")

    assert len(await list_items(client)) == 11
