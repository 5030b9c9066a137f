import pytest
from sqlalchemy import event

from dayfold.integrations.providers import Provider
from dev.emulators.faults import Failure
from dev.user_flows import purchase_tier
from tests.support.home import (
    URGENT_QUESTION,
    approve_row,
    list_items,
    list_subjects,
    receive_ranked_message,
)
from tests.support.messages import build_message


async def test_each_section_is_ordered_by_band_and_then_by_time(client, gmail):
    await receive_ranked_message(gmail, "Older high", score=90, age_hours=72)
    await receive_ranked_message(gmail, "Low", score=10, age_hours=1)
    await receive_ranked_message(gmail, "Earlier high", score=99, age_hours=5)
    await receive_ranked_message(gmail, "Later high", score=70, age_hours=4)
    await receive_ranked_message(gmail, "Normal", score=50, age_hours=2)

    actual = await list_subjects(client)

    assert actual == ["Later high", "Earlier high", "Normal", "Low", "Older high"]


@pytest.mark.parametrize(("age_hours", "expected"), [(48, False), (48.01, True)])
async def test_thread_is_older_after_48_hours(client, gmail, age_hours, expected):
    await receive_ranked_message(gmail, "Demo", age_hours=age_hours)

    assert [row["isOlder"] for row in await list_items(client)] == [expected]


async def test_thread_has_its_highest_priority_and_its_latest_message(client, gmail):
    first = await receive_ranked_message(gmail, "Demo", score=100, age_hours=2)
    reply = build_message(subject="Re: Demo", text="Thanks.", in_reply_to=first.internet_message_id)
    await gmail.receive_message(reply)

    [row] = await list_items(client)

    assert (row["priority"], row["snippet"], len(row["messageIds"])) == ("high", "Thanks.", 2)


async def test_thread_that_turns_older_between_pages_is_listed_once(client, gmail, clock):
    await receive_ranked_message(gmail, "High", score=90, age_hours=47)
    await receive_ranked_message(gmail, "Low", score=10, age_hours=47)
    await receive_ranked_message(gmail, "Older high", score=90, age_hours=72)
    first_page = (await client.get("/messages", params={"limit": 1})).json()

    clock.advance(hours=2)

    assert await list_subjects(client, cursor=first_page["nextCursor"]) == ["Low", "Older high"]


async def test_malformed_cursor_is_refused(client):
    response = await client.get("/messages", params={"cursor": "größe"})

    assert response.json()["code"] == "invalid_cursor"


async def test_account_filter_hides_the_other_account(client, gmail, connect_mailbox):
    await purchase_tier(client, "starter")
    outlook = await connect_mailbox(Provider.OUTLOOK, "mia@work.example")
    await receive_ranked_message(gmail, "Personal")
    await receive_ranked_message(outlook, "Work")

    assert await list_subjects(client, accountId=str(outlook.account.id)) == ["Work"]


async def test_another_users_account_filter_is_not_found(sign_in, gmail):
    other_client = await sign_in("noah@example.com")

    response = await other_client.get("/messages", params={"accountId": str(gmail.account.id)})

    assert response.status_code == 404


async def test_row_is_not_ranked_after_an_ai_failure(client, gmail, emulators):
    emulators.add_failure(Failure(operation="ai", kind="server_error"))

    await gmail.receive_message(build_message())

    [row] = await list_items(client)
    assert (row["rankingStatus"], row["priority"]) == ("not_ranked", "normal")


async def test_row_has_no_ranking_while_triage_is_off(client, gmail):
    await gmail.receive_message(build_message())

    await client.patch("/agents", json={"triage": {"enabled": False}})

    assert [row["rankingStatus"] for row in await list_items(client)] == ["off"]


async def test_row_holds_everything_that_approves_its_draft(client, gmail, jobs):
    await gmail.receive_message(build_message(text=URGENT_QUESTION))
    [row] = await list_items(client)

    await approve_row(client, row)
    await jobs.run_for(seconds=5)

    assert (row["suggestedAction"], len(gmail.mailbox.deliveries)) == ("approve_draft", 1)


async def test_archived_thread_whose_reply_failed_leads_home(client, gmail, emulators, jobs):
    await gmail.receive_message(build_message(subject="Order", text=URGENT_QUESTION))
    [row] = await list_items(client)
    await receive_ranked_message(gmail, "High", score=90)
    await client.post("/messages/archive", json={"messageIds": row["messageIds"]})
    emulators.add_failure(Failure(operation="mail.send", kind="rejected"))

    await approve_row(client, row)
    await jobs.run_for(seconds=5)

    actual = [(row["subject"], row["suggestedAction"]) for row in await list_items(client)]
    assert actual == [("Order", "resolve_send"), ("High", "archive")]


async def test_summary_counts_each_kind_of_thread(client, gmail):
    await gmail.receive_message(build_message(text=URGENT_QUESTION))
    await receive_ranked_message(gmail, "Older high", score=90, age_hours=72)
    await receive_ranked_message(gmail, "Offer", score=10, age_hours=1)
    await receive_ranked_message(gmail, "Receipt", score=10, age_hours=72)
    snoozed = await receive_ranked_message(gmail, "Snoozed", score=90)
    await client.put(f"/threads/{snoozed.thread_id}/snooze", json={"until": "2027-01-13T08:00:00Z"})

    response = await client.get("/messages/summary")

    assert response.json() == {
        "needsYouCount": 1,
        "olderHighPriorityCount": 1,
        "lowPriorityCount": 2,
        "latestLowPriorityAt": "2027-01-12T07:00:00Z",
        "snoozedCount": 1,
        "conflictProposals": [],
        "failedProposals": [],
    }


async def count_statements(engine, client, path):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(engine.sync_engine, "before_cursor_execute", record_statement)
    (await client.get(path)).raise_for_status()
    event.remove(engine.sync_engine, "before_cursor_execute", record_statement)
    return len(statements)


@pytest.mark.parametrize("path", ["/messages", "/threads/offline", "/review"])
async def test_statement_count_does_not_depend_on_the_thread_count(client, gmail, engine, path):
    await gmail.receive_message(build_message(text=URGENT_QUESTION))
    expected = await count_statements(engine, client, path)

    for name in ("kim", "noah"):
        await gmail.receive_message(
            build_message(sender=f"{name}@example.org", subject=name, text=URGENT_QUESTION)
        )

    assert await count_statements(engine, client, path) == expected
