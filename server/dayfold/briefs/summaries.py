"""Asks the AI for a brief's summary and the titles of its matters."""

import asyncio
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import select, update

from dayfold.briefs.matters import load_stored_matters
from dayfold.briefs.models import Brief
from dayfold.briefs.sections import find_free_time, list_remaining_events, list_waiting_items
from dayfold.briefs.summary_task import (
    BRIEF_SUMMARY_TASK,
    BriefSummaryAnswer,
    BriefSummaryInput,
    MatterInput,
)
from dayfold.calendars.models import EventKind
from dayfold.changes import Topic
from dayfold.context import Context
from dayfold.integrations.ai.errors import AiError
from dayfold.integrations.calendar import TimeRange
from dayfold.mail.models import Message, Thread
from dayfold.memory.models import CommitmentDirection
from dayfold.triage.private_senders import find_private_thread_ids, load_private_sender_filter
from dayfold.users.models import User
from dayfold.users.service import get_user

logger = structlog.get_logger()

# POST /brief waits for the answer, and the app abandons a request after 15 seconds.
TIMEOUT_SECONDS = 12
RETRY_INTERVAL = timedelta(minutes=5)
RETRY_PERIOD = timedelta(hours=2)


async def summarize_brief(context: Context, brief_id: UUID, *, is_background: bool = True) -> None:
    """Store the summary if it is due. After a failure the brief has none until a retry."""
    brief = await _claim_brief(context, brief_id)
    if brief is None:
        return
    thread_ids = list(await load_stored_matters(context, brief))
    messages = await _list_shareable_messages(context, brief.user_id, thread_ids)
    summary_input = await _build_input(context, brief, len(thread_ids), messages)
    await context.commit()

    ai = context.integrations.ai
    try:
        async with asyncio.timeout(TIMEOUT_SECONDS):
            answer = await ai.complete(BRIEF_SUMMARY_TASK, summary_input, is_background)
    except (AiError, TimeoutError) as error:
        logger.warning("brief_summary_failed", brief_id=str(brief_id), reason=repr(error))
        return
    await _store_answer(context, brief, answer, [message.thread_id for message in messages])


async def _claim_brief(context: Context, brief_id: UUID) -> Brief | None:
    now = context.get_now()
    brief = await context.session.scalar(
        select(Brief).where(Brief.id == brief_id, Brief.summary_due_at <= now).with_for_update()
    )
    if brief is not None:
        can_retry = now < brief.generated_at + RETRY_PERIOD
        brief.summary_due_at = now + RETRY_INTERVAL if can_retry else None
    return brief


async def _list_shareable_messages(
    context: Context, user_id: UUID, thread_ids: Sequence[UUID]
) -> list[Message]:
    private_filter = await load_private_sender_filter(context, user_id)
    private_ids = await find_private_thread_ids(context, private_filter, thread_ids)
    messages = await context.session.scalars(
        select(Message)
        .join(Thread, Thread.display_message_id == Message.id)
        .where(Thread.id.in_(set(thread_ids) - private_ids))
    )
    return list(messages)


async def _build_input(
    context: Context, brief: Brief, matter_count: int, messages: Sequence[Message]
) -> BriefSummaryInput:
    user = await get_user(context, brief.user_id)
    waiting = await list_waiting_items(context, user)
    own_count = sum(item.direction == CommitmentDirection.OWED_BY_USER for item in waiting)
    events = await list_remaining_events(context, user, brief.date)
    free_time = find_free_time(context, user, brief.date, events)
    return BriefSummaryInput(
        important_thread_count=matter_count,
        own_overdue_promise_count=own_count,
        overdue_from_others_count=len(waiting) - own_count,
        remaining_meeting_count=sum(event.kind == EventKind.MEETING for event in events),
        free_time=_format_range(free_time, user) if free_time else None,
        matters=[
            MatterInput(
                index=index,
                sender=message.sender.display_name,
                subject=message.subject,
                text=message.snippet,
            )
            for index, message in enumerate(messages)
        ],
    )


def _format_range(period: TimeRange, user: User) -> str:
    return f"{period.start.astimezone(user.zone):%H:%M} to {period.end.astimezone(user.zone):%H:%M}"


async def _store_answer(
    context: Context, brief: Brief, answer: BriefSummaryAnswer, thread_ids: Sequence[UUID]
) -> None:
    # The generated_at condition discards the answer if the brief was regenerated during the call.
    updated_id = await context.session.scalar(
        update(Brief)
        .where(Brief.id == brief.id, Brief.generated_at == brief.generated_at)
        .values(summary=answer.summary or None, summary_due_at=None)
        .returning(Brief.id)
    )
    if updated_id is None:
        return
    titles = {entry.index: entry.title for entry in answer.titles}
    matters = await load_stored_matters(context, brief)
    for index, thread_id in enumerate(thread_ids):
        if thread_id in matters:
            matters[thread_id].title = titles.get(index)
    context.publish_change(brief.user_id, Topic.BRIEF)
