"""The threads in which the user has waited long enough to send a follow-up."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, ColumnExpressionArgument, Exists, Select, case, exists, select
from sqlalchemy.orm import aliased

from dayfold.agents.configs import FollowUpConfig
from dayfold.agents.service import get_agent
from dayfold.context import Context
from dayfold.mail.models import Message, MessageCategory, Thread
from dayfold.memory.models import CommitmentDirection, MemoryItem, MemoryKind
from dayfold.memory.queries import select_open_items
from dayfold.memory.schemas import FollowUpKind, FollowUpResponse
from dayfold.users.models import User

# How long an unanswered question is offered for a follow-up.
QUESTION_LIFETIME = timedelta(days=30)
MAX_FOLLOW_UP_COUNT = 20


async def list_follow_ups(context: Context, user: User) -> list[FollowUpResponse]:
    """List at most one follow-up per thread that is not snoozed, the most recent first."""
    agent = await get_agent(context, user.id, FollowUpConfig)
    if not agent.enabled:
        return []
    now = context.get_now()
    cutoff = now - timedelta(days=agent.config.days_before_follow_up)
    # The subquery sorts first, so that threads are examined only until the limit is reached.
    candidate = aliased(MemoryItem, _select_candidates(user.id, now, cutoff).subquery())
    rows = await context.session.execute(
        select(candidate, Thread)
        .join(Thread, Thread.id == candidate.thread_id)
        .where(Thread.snoozed_until.is_(None), _match_still_waiting(candidate, cutoff))
        .order_by(candidate.source_at.desc(), candidate.id)
        .limit(MAX_FOLLOW_UP_COUNT)
    )
    follow_ups: dict[UUID, FollowUpResponse] = {}
    for item, thread in rows:
        if thread.id not in follow_ups or item.kind == MemoryKind.COMMITMENT:
            follow_ups[thread.id] = _build_follow_up(item, thread)
    return list(follow_ups.values())


def _select_candidates(user_id: UUID, now: datetime, cutoff: datetime) -> Select[MemoryItem]:
    is_overdue_commitment = (
        (MemoryItem.kind == MemoryKind.COMMITMENT)
        & (MemoryItem.direction == CommitmentDirection.OWED_TO_USER)
        & (MemoryItem.due_at < now)
    )
    is_old_question = (
        (MemoryItem.kind == MemoryKind.QUESTION)
        # Always true for a question; it lets ix_memory_items_open serve the source_at range.
        & MemoryItem.due_at.is_(None)
        & MemoryItem.source_at.between(cutoff - QUESTION_LIFETIME, cutoff)
    )
    return (
        select_open_items(user_id, MemoryKind.COMMITMENT, MemoryKind.QUESTION)
        .where(is_overdue_commitment | is_old_question)
        .order_by(MemoryItem.source_at.desc(), MemoryItem.id)
    )


def _match_still_waiting(item: type[MemoryItem], cutoff: datetime) -> ColumnElement[bool]:
    is_recent = Message.received_at > cutoff
    has_recent_follow_up = _match_thread_message(
        item, Message.is_outgoing, Message.received_at > item.due_at, is_recent
    )
    has_answer = _match_thread_message(
        item, ~Message.is_outgoing, Message.received_at > item.source_at
    )
    return case(
        (item.kind == MemoryKind.COMMITMENT, ~has_recent_follow_up),
        else_=~has_answer & ~_match_thread_message(item, is_recent),
    )


def _match_thread_message(
    item: type[MemoryItem], *conditions: ColumnExpressionArgument[bool]
) -> Exists:
    """Build the condition that the thread of `item` has such a message, written by a person."""
    return exists().where(
        Message.thread_id == item.thread_id,
        Message.category == MessageCategory.PERSONAL,
        *conditions,
    )


def _build_follow_up(item: MemoryItem, thread: Thread) -> FollowUpResponse:
    is_question = item.kind == MemoryKind.QUESTION
    return FollowUpResponse(
        id=item.id,
        kind=FollowUpKind.UNANSWERED_QUESTION if is_question else FollowUpKind.OVERDUE_COMMITMENT,
        thread_id=thread.id,
        account_id=thread.account_id,
        thread_subject=thread.subject,
        person=item.person,
        content=item.content,
        since=item.due_at or item.source_at,
    )
