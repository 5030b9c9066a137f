from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import insert

from dayfold.mail.models import Message
from dayfold.users.service import create_user
from tests.support.generated_rows import insert_row_in_every_table, read_all_rows
from tests.support.teams import create_team

PURGE_TASK_NAME = "enqueue_daily_purges"


@pytest.fixture
def insert_aged_rows(context, user, clock):
    async def insert_rows(age_days, user=user, **overrides):
        timestamp = clock.get_now() - timedelta(days=age_days)
        return await insert_row_in_every_table(context, user, timestamp, **overrides)

    return insert_rows


async def list_row_ids(context, table_name):
    return [row.id for row in (await read_all_rows(context))[table_name]]


async def test_purge_empties_only_the_content_tables(insert_aged_rows, jobs, context):
    await insert_aged_rows(366)

    await jobs.run_periodic(PURGE_TASK_NAME)

    assert sorted(name for name, rows in (await read_all_rows(context)).items() if not rows) == [
        "brief_matters",
        "briefs",
        "calendar_events",
        "contacts",
        "drafts",
        "memory_items",
        "messages",
        "proposals",
        "style_samples",
        "threads",
    ]


async def test_records_are_kept_for_365_days_without_a_team(insert_aged_rows, jobs, context):
    await insert_aged_rows(365)
    expected_rows = await read_all_rows(context)

    await jobs.run_periodic(PURGE_TASK_NAME)

    assert await read_all_rows(context) == expected_rows


async def test_team_retention_applies_only_to_its_members(insert_aged_rows, client, jobs, context):
    await create_team(client, retentionDays=30)
    await insert_aged_rows(31)
    other_row_ids = await insert_aged_rows(31, await create_user(context, "lee@example.org"))

    await jobs.run_periodic(PURGE_TASK_NAME)

    assert await list_row_ids(context, "messages") == [other_row_ids["messages"]]


async def test_draft_age_counts_from_its_last_edit(insert_aged_rows, jobs, context, clock):
    row_ids = await insert_aged_rows(
        366, drafts={"status": "edited", "updated_at": clock.get_now()}
    )

    await jobs.run_periodic(PURGE_TASK_NAME)

    assert await list_row_ids(context, "drafts") == [row_ids["drafts"]]


async def test_draft_that_is_being_sent_is_kept(insert_aged_rows, jobs, context):
    row_ids = await insert_aged_rows(366, drafts={"status": "sending"})

    await jobs.run_periodic(PURGE_TASK_NAME)

    assert await list_row_ids(context, "drafts") == [row_ids["drafts"]]


async def test_style_summary_is_cleared_with_its_last_sample(insert_aged_rows, jobs, context):
    await insert_aged_rows(366, style_profiles={"summary": "Signs off with Cheers"})

    await jobs.run_periodic(PURGE_TASK_NAME)

    assert [row.summary for row in (await read_all_rows(context))["style_profiles"]] == [None]


async def test_purge_continues_after_a_full_batch(insert_aged_rows, jobs, context, monkeypatch):
    monkeypatch.setattr("dayfold.privacy.retention.MESSAGE_BATCH_SIZE", 1)
    await insert_aged_rows(366)
    (message,) = (await read_all_rows(context))["messages"]
    copy = message._asdict() | {"id": uuid4(), "provider_message_id": "second"}
    await context.session.execute(insert(Message).values(copy))
    await context.commit()

    await jobs.run_periodic(PURGE_TASK_NAME)

    assert await list_row_ids(context, "messages") == []


@pytest.mark.parametrize(("elapsed_hours", "expected_message_count"), [(1, 1), (24, 0)])
async def test_purge_runs_once_a_day(
    insert_aged_rows, jobs, context, clock, elapsed_hours, expected_message_count
):
    await jobs.run_periodic(PURGE_TASK_NAME)
    await insert_aged_rows(366)
    clock.advance(hours=elapsed_hours)

    await jobs.run_periodic(PURGE_TASK_NAME)

    assert len(await list_row_ids(context, "messages")) == expected_message_count
