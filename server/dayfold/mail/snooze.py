"""Snoozing, which is local to Dayfold: the provider's inbox does not change."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, select, update

from dayfold.context import Context
from dayfold.mail.errors import InvalidSnoozeTimeError
from dayfold.mail.models import Message, MessageState, Thread
from dayfold.mail.threads import get_thread, refresh_threads

MAX_SNOOZE_DURATION = timedelta(days=365)


async def snooze_thread(
    context: Context,
    user_id: UUID,
    thread_id: UUID,
    until: datetime,
    last_seen_message_id: UUID | None,
) -> None:
    """Hide the thread. A queued request that is out of date by its arrival changes nothing."""
    thread = await get_thread(context, user_id, thread_id)
    now = context.get_now()
    if until > now + MAX_SNOOZE_DURATION:
        raise InvalidSnoozeTimeError(
            f"until must be within {MAX_SNOOZE_DURATION.days} days, got {until.isoformat()}"
        )
    if until <= now or await _has_unseen_message(context, thread_id, last_seen_message_id):
        return
    thread.snoozed_until = until
    await refresh_threads(context, [thread_id])


async def unsnooze_thread(context: Context, user_id: UUID, thread_id: UUID) -> None:
    """Return the thread to the position that it had before the snooze."""
    thread = await get_thread(context, user_id, thread_id)
    thread.snoozed_until = None
    await refresh_threads(context, [thread_id])


async def wake_due_threads(context: Context) -> None:
    now = context.get_now()
    thread_ids = await context.session.scalars(
        update(Thread)
        .where(Thread.snoozed_until <= now)
        .values(snoozed_until=None, woken_at=now)
        .returning(Thread.id)
    )
    await refresh_threads(context, thread_ids)


async def _has_unseen_message(
    context: Context, thread_id: UUID, last_seen_message_id: UUID | None
) -> bool:
    seen_at = await context.session.scalar(
        select(Message.received_at).where(
            Message.id == last_seen_message_id, Message.thread_id == thread_id
        )
    )
    if seen_at is None:
        return False
    is_unseen = (Message.state == MessageState.NEW) & (Message.received_at > seen_at)
    return bool(
        await context.session.scalar(
            select(exists().where(Message.thread_id == thread_id, is_unseen))
        )
    )
