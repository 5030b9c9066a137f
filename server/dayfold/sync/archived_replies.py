"""The search for archived mail in the threads in which the user wrote or has a held reply.

Sync covers the inbox and sent mail. It misses an answer that a filter moved, or that the user
archived before it was synced, and the user's question would then get a follow-up.
"""

from datetime import datetime
from uuid import UUID

import structlog
from sqlalchemy import select

from dayfold.accounts.access import is_account_writable, list_connected_account_ids, lock_account
from dayfold.accounts.connections import open_mailbox
from dayfold.accounts.models import MailAccount
from dayfold.context import Context
from dayfold.drafts.models import Draft, DraftStatus
from dayfold.integrations.provider_errors import ProviderError
from dayfold.integrations.quota import Workload
from dayfold.mail.import_period import get_import_start
from dayfold.mail.jobs import QUEUE_ARCHIVED_REPLIES
from dayfold.mail.models import Message, Thread
from dayfold.sync.downloads import find_stored_ids, queue_downloads
from dayfold.sync.jobs import SYNC_BACKLOG

logger = structlog.get_logger()


async def poll_archives(context: Context) -> None:
    for account_id in await list_connected_account_ids(context):
        context.enqueue_job(QUEUE_ARCHIVED_REPLIES, account_id, is_low_priority=True)


async def queue_archived_replies(context: Context, account_id: UUID) -> None:
    account = await context.session.get(MailAccount, account_id)
    if account is None or not await is_account_writable(context, account):
        return
    since = await get_import_start(context, account.user_id, context.get_now())
    thread_ids = await _find_sent_thread_ids(context, account, since)
    thread_ids |= await _find_held_thread_ids(context, account)
    if not thread_ids:
        return
    await context.commit()

    try:
        async with open_mailbox(context, account, Workload.SYNC) as mailbox:
            archived_ids = await mailbox.list_archived_ids(thread_ids, since)
    except ProviderError as error:
        logger.warning("archive_poll_failed", account_id=str(account_id), reason=str(error))
        return

    stored_ids = await find_stored_ids(context, account_id, archived_ids)
    new_ids = [message_id for message_id in archived_ids if message_id not in stored_ids]
    if new_ids and await lock_account(context, account_id):
        await queue_downloads(context, account_id, new_ids[::-1], is_import=True)
        context.enqueue_job(SYNC_BACKLOG, account_id)


async def _find_sent_thread_ids(
    context: Context, account: MailAccount, since: datetime
) -> set[str]:
    thread_ids = await context.session.scalars(
        select(Thread.provider_thread_id)
        .join(Message, Message.thread_id == Thread.id)
        .where(
            Message.user_id == account.user_id,
            Message.account_id == account.id,
            Message.is_outgoing,
            Message.received_at >= since,
        )
    )
    return set(thread_ids)


async def _find_held_thread_ids(context: Context, account: MailAccount) -> set[str]:
    thread_ids = await context.session.scalars(
        select(Thread.provider_thread_id)
        .join(Draft, Draft.thread_id == Thread.id)
        .where(Draft.account_id == account.id, Draft.status == DraftStatus.HELD)
    )
    return set(thread_ids)
