"""The steps that run under a lease. Each downloads and stores one bounded batch."""

from dayfold.accounts.models import MailAccount
from dayfold.analysis.service import request_analysis
from dayfold.changes import Topic
from dayfold.context import Context
from dayfold.drafts.reconciliation import handle_new_messages
from dayfold.integrations.import_cursor import FIRST_PAGE_SIZE
from dayfold.integrations.mailbox import MailboxClient
from dayfold.mail.jobs import QUEUE_ARCHIVED_REPLIES
from dayfold.mail.threads import refresh_threads
from dayfold.sync.changes import pull_changes, queue_import_page
from dayfold.sync.downloads import (
    DownloadBatch,
    fetch_batch,
    find_stored_ids,
    list_due_downloads,
    record_batch_outcome,
)
from dayfold.sync.leases import Lease, lock_leased_account
from dayfold.sync.models import PendingDownload
from dayfold.sync.states import apply_states
from dayfold.sync.storage import store_messages
from dayfold.teams.policies import get_retention_cutoff
from dayfold.users.service import get_user

NEW_MAIL_BATCH_SIZE = 10
BACKLOG_BATCH_SIZE = 25


async def sync_new_mail(context: Context, lease: Lease, mailbox: MailboxClient) -> None:
    await pull_changes(context, lease, mailbox)
    account = await context.session.get_one(MailAccount, lease.account_id)
    # The user waits for the import's first page. The rest keeps to the import's share of the quota.
    is_first_page = account.last_sync_at is None
    if is_first_page:
        await _continue_import(context, lease, mailbox)
    batch_size = FIRST_PAGE_SIZE if is_first_page else NEW_MAIL_BATCH_SIZE
    downloads = await list_due_downloads(
        context, account.id, batch_size, include_import=is_first_page
    )
    await _process_batch(context, lease, mailbox, downloads, is_backlog=False)


async def sync_backlog_batch(context: Context, lease: Lease, mailbox: MailboxClient) -> None:
    await _continue_import(context, lease, mailbox)
    downloads = await list_due_downloads(context, lease.account_id, BACKLOG_BATCH_SIZE)
    await _process_batch(context, lease, mailbox, downloads, is_backlog=True)


async def has_backlog(context: Context, account: MailAccount) -> bool:
    if account.import_cursor is not None:
        return True
    return bool(await list_due_downloads(context, account.id, limit=1))


async def _continue_import(context: Context, lease: Lease, mailbox: MailboxClient) -> None:
    """Queue the next page of the import, once the earlier downloads are done."""
    account = await context.session.get_one(MailAccount, lease.account_id)
    due_downloads = await list_due_downloads(context, account.id, limit=1)
    await context.commit()
    if account.import_cursor is not None and not due_downloads:
        await queue_import_page(context, lease, mailbox, account.import_cursor)


async def _process_batch(
    context: Context,
    lease: Lease,
    mailbox: MailboxClient,
    downloads: list[PendingDownload],
    *,
    is_backlog: bool,
) -> None:
    """Fetch and store `downloads`. What arrived before a provider error is kept."""
    message_ids = [download.provider_message_id for download in downloads]
    stored_ids = await find_stored_ids(context, lease.account_id, message_ids)
    await context.commit()

    batch = await fetch_batch(mailbox, downloads, stored_ids)

    account = await lock_leased_account(context, lease)
    await apply_states(context, account.id, batch.states)
    await _store_retained_messages(context, account, batch, is_backlog=is_backlog)
    await record_batch_outcome(context, batch)
    await _record_progress(context, account, batch)
    await context.commit()
    if batch.errors:
        raise next(iter(batch.errors.values()))


async def _store_retained_messages(
    context: Context, account: MailAccount, batch: DownloadBatch, *, is_backlog: bool
) -> None:
    cutoff = await get_retention_cutoff(context, await get_user(context, account.user_id))
    retained = [message for message in batch.messages if message.source.received_at >= cutoff]
    if not retained:
        return
    messages = await store_messages(context, account, retained)
    await request_analysis(context, messages, is_backlog=is_backlog)
    await refresh_threads(context, [message.thread_id for message in messages])
    await handle_new_messages(context, messages)


async def _record_progress(context: Context, account: MailAccount, batch: DownloadBatch) -> None:
    account.imported_count += sum(download.is_import for download in batch.completed)
    # The provider's total is an estimate.
    account.import_total_count = max(account.import_total_count, account.imported_count)
    context.publish_change(account.user_id, Topic.ACCOUNTS)
    if batch.errors:
        return
    account.last_sync_at = context.get_now()
    if await has_backlog(context, account):
        return
    account.import_total_count = account.imported_count
    if account.import_completed_at is None:
        account.import_completed_at = context.get_now()
        context.enqueue_job(QUEUE_ARCHIVED_REPLIES, account.id)
