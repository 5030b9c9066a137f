"""Application of archive, read and deletion changes that were made at the provider."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select, update

from dayfold.context import Context
from dayfold.integrations.mailbox import MessageLocation, ProviderMessageState
from dayfold.mail.models import Message, MessageState, Thread
from dayfold.mail.threads import clear_snoozes, match_answered, refresh_threads
from dayfold.sync.downloads import queue_downloads

CHUNK_SIZE = 200
SYNCED_LOCATIONS = (MessageLocation.INBOX, MessageLocation.SENT)


async def apply_states(
    context: Context, account_id: UUID, states: Sequence[ProviderMessageState]
) -> None:
    """Update the stored messages and queue the unknown ones. `states` is ordered oldest first."""
    for start in range(0, len(states), CHUNK_SIZE):
        await _apply_chunk(context, account_id, states[start : start + CHUNK_SIZE])


async def mark_answered_messages(context: Context, thread_ids: Collection[UUID]) -> None:
    await context.session.execute(
        update(Message)
        .where(
            Message.thread_id.in_(thread_ids), Message.state == MessageState.NEW, match_answered()
        )
        .values(state=MessageState.ACTIONED)
    )


async def _apply_chunk(
    context: Context, account_id: UUID, states: Sequence[ProviderMessageState]
) -> None:
    unknown_states = {state.message_id: state for state in states}
    messages = await context.session.scalars(
        select(Message)
        .where(Message.account_id == account_id, Message.provider_message_id.in_(unknown_states))
        .order_by(Message.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    changes = [(message, unknown_states.pop(message.provider_message_id)) for message in messages]
    if changes:
        await _apply_changes(context, changes)
    new_ids = [
        state.message_id for state in unknown_states.values() if state.location in SYNCED_LOCATIONS
    ]
    await queue_downloads(context, account_id, new_ids, is_import=False)


async def _apply_changes(
    context: Context, changes: list[tuple[Message, ProviderMessageState]]
) -> None:
    thread_ids = {message.thread_id for message, _ in changes}
    archived_thread_ids = {
        message.thread_id
        for message, state in changes
        if _is_archived(message, state) and message.state is not MessageState.ARCHIVED
    }
    for message, state in changes:
        if state.location is MessageLocation.DELETED:
            await context.session.delete(message)
        elif not message.is_outgoing:
            _update_message(message, state)
    await mark_answered_messages(context, thread_ids)
    # A running snooze remains as a reminder. One that has ended must not keep the thread on Home.
    is_awake = Thread.snoozed_until.is_(None)
    await clear_snoozes(context, Thread.id.in_(archived_thread_ids) & is_awake)
    await refresh_threads(context, thread_ids)


def _update_message(message: Message, state: ProviderMessageState) -> None:
    if state.is_read is not None and not message.is_read_pending:
        message.is_read = state.is_read
    if message.is_archive_pending:
        return
    if state.location is MessageLocation.INBOX and message.state is MessageState.ARCHIVED:
        message.state = MessageState.NEW
    elif _is_archived(message, state):
        message.state = MessageState.ARCHIVED


def _is_archived(message: Message, state: ProviderMessageState) -> bool:
    # Mail to oneself is only in SENT once it is archived.
    is_only_in_sent = state.location is MessageLocation.SENT and not message.is_outgoing
    return state.location is MessageLocation.ARCHIVE or is_only_in_sent
