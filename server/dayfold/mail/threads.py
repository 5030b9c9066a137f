"""Thread lookups, and the columns that a thread derives from its messages."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, any_, case, exists, func, select, update
from sqlalchemy.orm import aliased

from dayfold.changes import Topic
from dayfold.context import Context
from dayfold.database import match_ids
from dayfold.mail.errors import ThreadNotFoundError
from dayfold.mail.models import (
    AnalysisStatus,
    Message,
    MessageCategory,
    MessageState,
    Priority,
    Thread,
)

PRIORITY_ORDER = (Priority.HIGH, Priority.NORMAL, Priority.LOW)
# Above this, one notification covers all threads.
MAX_NOTIFIED_THREAD_COUNT = 100


class MessageSummary(NamedTuple):
    """The columns of `Message` that a thread depends on."""

    id: UUID
    thread_id: UUID
    received_at: datetime
    subject: str
    is_outgoing: bool
    is_read: bool
    state: MessageState
    needs_reply: bool
    priority: Priority
    priority_score: int | None
    reason: str | None
    analysis_status: AnalysisStatus


async def get_thread(context: Context, user_id: UUID, thread_id: UUID) -> Thread:
    thread = await context.session.scalar(
        select(Thread).where(Thread.id == thread_id, Thread.user_id == user_id)
    )
    if thread is None:
        raise ThreadNotFoundError(f"Thread {thread_id} does not exist")
    return thread


async def list_thread_messages(context: Context, thread_id: UUID) -> list[Message]:
    """Return the messages of `thread_id`, oldest first."""
    messages = await context.session.scalars(
        select(Message)
        .where(Message.thread_id == thread_id)
        .order_by(Message.received_at, Message.id)
    )
    return list(messages)


async def refresh_threads(context: Context, thread_ids: Iterable[UUID]) -> None:
    """Recompute and publish the derived columns. Call it after any change to a message.

    A thread without messages is deleted.
    """
    unique_ids = set(thread_ids)
    if not unique_ids:
        return
    # The lock makes a concurrent refresh read the messages after this transaction commits.
    threads = await context.session.scalars(
        select(Thread)
        .where(match_ids(Thread.id, unique_ids))
        .order_by(Thread.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    summaries = await _load_message_summaries(context, unique_ids)
    is_bulk_change = len(unique_ids) > MAX_NOTIFIED_THREAD_COUNT
    for thread in threads:
        if thread.id in summaries:
            _derive_columns(thread, summaries[thread.id])
        else:
            await context.session.delete(thread)
        context.publish_change(thread.user_id, Topic.INBOX)
        context.publish_change(thread.user_id, Topic.THREAD, None if is_bulk_change else thread.id)
    await context.session.flush()


async def mark_messages_actioned(
    context: Context, thread_id: UUID, last_seen_message_id: UUID
) -> None:
    """Mark the `new` messages up to `last_seen_message_id` as answered."""
    await context.session.execute(
        update(Message)
        .where(_match_seen(thread_id, last_seen_message_id), Message.state == MessageState.NEW)
        .values(state=MessageState.ACTIONED)
    )
    await clear_snoozes(context, Thread.id == thread_id)
    await refresh_threads(context, [thread_id])


async def unmark_messages_actioned(
    context: Context, thread_id: UUID, last_seen_message_id: UUID
) -> None:
    """Revert `mark_messages_actioned`, except for messages that a sent message answers."""
    await context.session.execute(
        update(Message)
        .where(
            _match_seen(thread_id, last_seen_message_id),
            Message.state == MessageState.ACTIONED,
            ~Message.is_outgoing,
            ~match_answered(),
        )
        .values(state=MessageState.NEW)
    )
    # A running snooze is not restored, because it would hide the unsent reply.
    has_woken = Thread.cleared_snooze_end <= context.get_now()
    await restore_snoozes(context, (Thread.id == thread_id) & has_woken)
    await refresh_threads(context, [thread_id])


async def clear_snoozes(context: Context, condition: ColumnElement[bool]) -> None:
    """Clear the current and past snoozes of the matching threads. Refresh them afterwards."""
    snooze_end = func.coalesce(Thread.snoozed_until, Thread.woken_at)
    await context.session.execute(
        update(Thread)
        .where(condition, snooze_end.is_not(None) | Thread.cleared_snooze_end.is_not(None))
        .values(snoozed_until=None, woken_at=None, cleared_snooze_end=snooze_end)
    )


async def restore_snoozes(context: Context, condition: ColumnElement[bool]) -> None:
    """Revert the latest `clear_snoozes` of the matching threads. Refresh them afterwards."""
    snooze_end, now = Thread.cleared_snooze_end, context.get_now()
    await context.session.execute(
        update(Thread)
        .where(condition, snooze_end.is_not(None), Thread.snoozed_until.is_(None))
        .values(
            snoozed_until=case((snooze_end > now, snooze_end)),
            woken_at=case((snooze_end <= now, snooze_end)),
            cleared_snooze_end=None,
        )
    )


def match_answered() -> ColumnElement[bool]:
    """Build the condition that the user replied to a `Message`. A forward is not a reply."""
    reply = aliased(Message)
    recipient = any_(reply.participant_addresses)
    reply_to_address = Message.reply_to[0]["address"].astext
    return exists().where(
        reply.thread_id == Message.thread_id,
        reply.is_outgoing,
        reply.category == MessageCategory.PERSONAL,
        reply.received_at > Message.received_at,
        (Message.sender_address == recipient) | (reply_to_address == recipient),
    )


def _match_seen(thread_id: UUID, last_seen_message_id: UUID) -> ColumnElement[bool]:
    seen = aliased(Message)
    seen_at = select(seen.received_at).where(seen.id == last_seen_message_id).scalar_subquery()
    return (Message.thread_id == thread_id) & (Message.received_at <= seen_at)


async def _load_message_summaries(
    context: Context, thread_ids: set[UUID]
) -> dict[UUID, list[MessageSummary]]:
    rows = await context.session.execute(
        select(*(getattr(Message, field) for field in MessageSummary._fields))
        .where(match_ids(Message.thread_id, thread_ids))
        .order_by(Message.received_at, Message.id)
    )
    summaries = defaultdict(list)
    for row in rows:
        summaries[row.thread_id].append(MessageSummary(*row))
    return summaries


def _derive_columns(thread: Thread, messages: Sequence[MessageSummary]) -> None:
    latest = messages[-1]
    incoming = [message for message in messages if not message.is_outgoing]
    new = [message for message in incoming if message.state == MessageState.NEW]
    inbox_ids = [message.id for message in incoming if message.state != MessageState.ARCHIVED]

    thread.subject = messages[0].subject
    thread.home_at = _get_home_time(thread, new)
    thread.display_message_id = (new or messages)[-1].id
    thread.latest_message_id = latest.id
    thread.archivable_message_ids = list(dict.fromkeys([*inbox_ids, latest.id]))
    thread.message_count = len(messages)
    thread.is_read = all(message.is_read for message in incoming)
    thread.needs_reply = any(message.needs_reply for message in new)

    ranked = min(
        reversed(new),
        key=lambda message: PRIORITY_ORDER.index(message.priority),
        default=(incoming or messages)[-1],
    )
    thread.priority = ranked.priority
    thread.priority_score = ranked.priority_score
    thread.reason = ranked.reason
    thread.analysis_status = ranked.analysis_status


def _get_home_time(thread: Thread, new_messages: Sequence[MessageSummary]) -> datetime | None:
    if thread.snoozed_until is not None:
        return None
    times = [message.received_at for message in new_messages]
    if thread.woken_at is not None:
        times.append(thread.woken_at)
    return max(times, default=None)
