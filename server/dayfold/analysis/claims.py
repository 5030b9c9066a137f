"""The analysis queue. A message is in it while its `analysis_due_at` is set."""

from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select, update

from dayfold.context import Context
from dayfold.integrations.ai.errors import AiContentFilterError, AiError, AiRateLimitError
from dayfold.mail.models import AnalysisStatus, Message

# Longer than the job's timeout, so that only a dead worker's claim expires.
CLAIM_DURATION = timedelta(seconds=150)
FIRST_RETRY_DELAY = timedelta(seconds=30)
# With a delay that doubles each time, the last attempt is about 34 hours after the first.
MAX_ATTEMPT_COUNT = 13


async def claim_due_messages(
    context: Context, condition: ColumnElement[bool], max_count: int
) -> list[Message]:
    """Claim the newest due messages that match `condition`, so that other workers skip them."""
    now = context.get_now()
    due_messages = await context.session.scalars(
        select(Message)
        .where(condition, Message.analysis_due_at <= now)
        .order_by(Message.received_at.desc())
        .limit(max_count)
        .with_for_update(key_share=True, skip_locked=True)
    )
    messages = list(due_messages)
    for message in messages:
        message.analysis_attempt_count += 1
        message.analysis_due_at = _get_retry_time(message, now + CLAIM_DURATION)
    return messages


async def lock_unfinished_messages(context: Context, message_ids: Iterable[UUID]) -> list[Message]:
    """Lock those of `message_ids` that still exist and that no other worker has finished."""
    messages = await context.session.scalars(
        select(Message)
        .where(
            Message.id.in_(list(message_ids)),
            Message.analysis_status.in_([AnalysisStatus.PENDING, AnalysisStatus.FAILED]),
        )
        .order_by(Message.id)
        .with_for_update(key_share=True)
    )
    return list(messages)


def skip_analysis(message: Message) -> None:
    message.analysis_status = AnalysisStatus.SKIPPED
    message.analysis_due_at = None


async def dequeue_analyzed_messages(context: Context, message_ids: Iterable[UUID]) -> None:
    await context.session.execute(
        update(Message)
        .where(Message.id.in_(list(message_ids)), Message.analysis_status == AnalysisStatus.DONE)
        .values(analysis_due_at=None)
    )


def schedule_retry(context: Context, messages: Sequence[Message], error: AiError) -> None:
    now = context.get_now()
    for message in messages:
        message.analysis_status = AnalysisStatus.FAILED
        if isinstance(error, AiRateLimitError):
            message.analysis_attempt_count -= 1
            message.analysis_due_at = now + timedelta(seconds=error.retry_after_seconds)
        elif isinstance(error, AiContentFilterError) and len(messages) == 1:
            message.analysis_due_at = None
        else:
            message.analysis_due_at = _get_retry_time(message, now)


def _get_retry_time(message: Message, failed_at: datetime) -> datetime | None:
    if message.analysis_attempt_count >= MAX_ATTEMPT_COUNT:
        return None
    delay: timedelta = FIRST_RETRY_DELAY * 2 ** (message.analysis_attempt_count - 1)
    return failed_at + delay
