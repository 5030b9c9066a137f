"""Lookup of a user's latest messages that match a GIN-indexed condition."""

from uuid import UUID

from sqlalchemy import ColumnElement, select, tuple_

from dayfold.context import Context
from dayfold.mail.cursors import Cursor
from dayfold.mail.models import Message

RECENT_MESSAGE_COUNT = 1_000


async def find_latest_message_ids(
    context: Context,
    user_id: UUID,
    condition: ColumnElement[bool],
    *,
    limit: int,
    cursor: Cursor | None = None,
) -> list[UUID]:
    """Return the IDs of the matching messages after `cursor`, newest first.

    Frequent matches are cheapest to find in date order, and rare ones through the GIN index. The
    planner cannot tell which a prefix is, so this tries the first and then forces the second.
    """
    scope = select(Message.id, Message.received_at).where(Message.user_id == user_id)
    if cursor is not None:
        scope = scope.where(tuple_(Message.received_at, Message.id) < (cursor.time, cursor.id))

    recent = (
        scope.add_columns(condition.label("is_match"))
        .order_by(Message.received_at.desc(), Message.id.desc())
        .limit(RECENT_MESSAGE_COUNT)
        .subquery()
    )
    recent_ids = await context.session.scalars(
        select(recent.c.id)
        .where(recent.c.is_match)
        .order_by(recent.c.received_at.desc(), recent.c.id.desc())
        .limit(limit)
    )
    if len(message_ids := list(recent_ids)) == limit:
        return message_ids

    matches = scope.where(condition).cte().prefix_with("MATERIALIZED")
    all_ids = await context.session.scalars(
        select(matches.c.id)
        .order_by(matches.c.received_at.desc(), matches.c.id.desc())
        .limit(limit)
    )
    return list(all_ids)
