"""Delivery of a message's local archive and read state to its provider."""

from uuid import UUID

from sqlalchemy import update

from dayfold.accounts.access import get_account
from dayfold.accounts.connections import open_mailbox
from dayfold.context import Context
from dayfold.integrations.quota import Workload
from dayfold.mail.models import Message, MessageState
from dayfold.mail.threads import refresh_threads
from dayfold.outbox.handlers import AbandonReason


async def push_message_state(context: Context, message_id: UUID) -> None:
    message = await context.session.get(Message, message_id)
    if message is None:
        return
    is_archived, is_read = message.state is MessageState.ARCHIVED, message.is_read
    account = await get_account(context, message.user_id, message.account_id)
    await context.commit()
    async with open_mailbox(context, account, Workload.SYNC) as mailbox:
        await mailbox.update_message(
            message.provider_message_id,
            is_archived=is_archived if message.is_archive_pending else None,
            is_read=is_read if message.is_read_pending else None,
        )
    # A value that the user changed during the call stays pending for the entry's next run.
    await context.session.execute(
        update(Message)
        .where(Message.id == message_id)
        .values(
            is_archive_pending=Message.is_archive_pending
            & ((Message.state == MessageState.ARCHIVED) != is_archived),
            is_read_pending=Message.is_read_pending & (Message.is_read != is_read),
        )
    )


async def revert_message_state(context: Context, message_id: UUID, _reason: AbandonReason) -> None:
    """Return a message that could not be archived to Home, where the provider still has it."""
    message = await context.session.get(Message, message_id, populate_existing=True)
    if message is None:
        return
    if message.is_archive_pending and message.state is MessageState.ARCHIVED:
        message.state = MessageState.NEW
    message.is_archive_pending = False
    message.is_read_pending = False
    await refresh_threads(context, [message.thread_id])
