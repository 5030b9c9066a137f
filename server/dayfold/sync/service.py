"""The sync jobs.

`sync_mailbox` reads the changes and stores the few newest messages. Whatever remains goes to
`sync_backlog` on the import queue, one batch per job, so that no backlog delays new mail.
"""

from collections.abc import Awaitable, Callable
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

import structlog

from dayfold.accounts.access import is_account_writable, lock_account
from dayfold.accounts.connections import open_mailbox, record_sync_failure
from dayfold.accounts.models import MailAccount
from dayfold.context import Context
from dayfold.integrations.mailbox import MailboxClient
from dayfold.integrations.provider_errors import ProviderError, TransientProviderError
from dayfold.integrations.quota import Workload
from dayfold.mail.jobs import SYNC_MAILBOX
from dayfold.sync.batches import has_backlog, sync_backlog_batch, sync_new_mail
from dayfold.sync.jobs import SYNC_BACKLOG
from dayfold.sync.leases import Lease, LeaseLostError, acquire_lease, release_lease

DEFAULT_RETRY_DELAY_SECONDS = 15

SyncStep = Callable[[Context, Lease, MailboxClient], Awaitable[None]]

logger = structlog.get_logger()


async def sync_mailbox(context: Context, account_id: UUID) -> None:
    account = await lock_account(context, account_id)
    if account is None:
        return
    account.is_sync_requested = False
    if not await is_account_writable(context, account):
        return
    if lease := acquire_lease(context, account):
        await _run_step(context, account, lease, Workload.SYNC, sync_new_mail)
    else:
        account.is_sync_requested = True


async def sync_backlog(context: Context, account_id: UUID) -> None:
    account = await lock_account(context, account_id)
    if account is None or not await is_account_writable(context, account):
        return
    if await has_backlog(context, account) and (lease := acquire_lease(context, account)):
        await _run_step(context, account, lease, Workload.IMPORT, sync_backlog_batch)


async def _run_step(
    context: Context, account: MailAccount, lease: Lease, workload: Workload, step: SyncStep
) -> None:
    """Run `step` under `lease`. After an unexpected error, the next poll resumes the sync."""
    await context.commit()
    with suppress(LeaseLostError):
        try:
            async with open_mailbox(context, account, workload) as mailbox:
                await step(context, lease, mailbox)
        except ProviderError as error:
            _handle_failure(context, await release_lease(context, lease), error)
        except Exception:
            await context.rollback()
            await release_lease(context, lease)
            await context.commit()
            raise
        else:
            await _enqueue_next_job(context, await release_lease(context, lease))


async def _enqueue_next_job(context: Context, account: MailAccount) -> None:
    if account.is_sync_requested:
        context.enqueue_job(SYNC_MAILBOX, account.id)
    elif await has_backlog(context, account):
        context.enqueue_job(SYNC_BACKLOG, account.id)


def _handle_failure(context: Context, account: MailAccount, error: ProviderError) -> None:
    logger.warning("sync_failed", account_id=str(account.id), reason=str(error))
    record_sync_failure(context, account, error, account.last_sync_at)
    if isinstance(error, TransientProviderError):
        delay_seconds = error.retry_after_seconds or DEFAULT_RETRY_DELAY_SECONDS
        account.sync_retry_at = context.get_now() + timedelta(seconds=delay_seconds)
        context.enqueue_job(SYNC_MAILBOX, account.id, delay_seconds)
