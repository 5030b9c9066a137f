"""Archive and read state. Each change is committed together with its outbox entry."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, case, select, update

from dayfold.accounts.access import get_account, list_writable_accounts, require_writable_account
from dayfold.context import Context
from dayfold.mail.errors import MessageNotFoundError
from dayfold.mail.models import Message, MessageState, Priority, Thread
from dayfold.mail.schemas import MAX_MESSAGE_ID_COUNT, ArchiveLowPriorityResponse
from dayfold.mail.threads import clear_snoozes, match_answered, refresh_threads, restore_snoozes
from dayfold.outbox.models import OutboxKind
from dayfold.outbox.service import add_entries
from dayfold.users.models import User


async def archive_messages(context: Context, user: User, message_ids: Sequence[UUID]) -> None:
    thread_ids = await _authorize_change(context, user, message_ids)
    await _update_messages(
        context,
        Message.id.in_(message_ids) & (Message.state != MessageState.ARCHIVED),
        state=MessageState.ARCHIVED,
        is_archive_pending=True,
    )
    is_fully_named = Thread.archivable_message_ids.contained_by(list(message_ids))
    await clear_snoozes(context, Thread.id.in_(thread_ids) & is_fully_named)
    await refresh_threads(context, thread_ids)


async def unarchive_messages(context: Context, user: User, message_ids: Sequence[UUID]) -> None:
    thread_ids = await _authorize_change(context, user, message_ids)
    await _update_messages(
        context,
        Message.id.in_(message_ids) & (Message.state == MessageState.ARCHIVED),
        state=case((match_answered(), MessageState.ACTIONED), else_=MessageState.NEW),
        is_archive_pending=True,
    )
    await restore_snoozes(context, Thread.id.in_(thread_ids))
    await refresh_threads(context, thread_ids)


async def set_read_state(
    context: Context, user: User, message_ids: Sequence[UUID], *, is_read: bool
) -> None:
    thread_ids = await _authorize_change(context, user, message_ids)
    await _update_messages(
        context,
        Message.id.in_(message_ids) & (Message.is_read != is_read),
        is_read=is_read,
        is_read_pending=True,
    )
    await refresh_threads(context, thread_ids)


async def archive_low_priority(
    context: Context, user: User, received_until: datetime, account_id: UUID | None
) -> ArchiveLowPriorityResponse:
    """Archive Home's low-priority threads, except those of read-only accounts."""
    accounts = await list_writable_accounts(context, user)
    account_ids = [account.id for account in accounts if account_id in (None, account.id)]
    id_lists = await context.session.scalars(
        select(Thread.archivable_message_ids)
        .where(
            Thread.account_id.in_(account_ids),
            Thread.priority == Priority.LOW,
            Thread.home_at <= received_until,
        )
        .order_by(Thread.home_at.desc())
        .limit(MAX_MESSAGE_ID_COUNT)
    )
    archived = ArchiveLowPriorityResponse(thread_count=0, message_ids=[])
    for message_ids in id_lists:
        if len(archived.message_ids) + len(message_ids) <= MAX_MESSAGE_ID_COUNT:
            archived.thread_count += 1
            archived.message_ids += message_ids
    if archived.message_ids:
        await archive_messages(context, user, archived.message_ids)
    return archived


async def _authorize_change(context: Context, user: User, message_ids: Sequence[UUID]) -> set[UUID]:
    """Return the thread IDs of `message_ids`, ignoring messages that were deleted meanwhile."""
    result = await context.session.execute(
        select(Message.user_id, Message.account_id, Message.thread_id).where(
            Message.id.in_(message_ids)
        )
    )
    rows = result.all()
    if {row.user_id for row in rows} != {user.id}:
        raise MessageNotFoundError("messageIds must name existing messages")
    for account_id in {row.account_id for row in rows}:
        await require_writable_account(context, await get_account(context, user.id, account_id))
    return {row.thread_id for row in rows}


async def _update_messages(
    context: Context, condition: ColumnElement[bool], **values: object
) -> None:
    result = await context.session.execute(
        update(Message)
        .where(condition, ~Message.is_outgoing)
        .values(**values)
        .returning(Message.id, Message.account_id)
    )
    rows = result.all()
    for account_id in {row.account_id for row in rows}:
        message_ids = [row.id for row in rows if row.account_id == account_id]
        await add_entries(
            context, account_id=account_id, kind=OutboxKind.UPDATE_MESSAGE, subject_ids=message_ids
        )
