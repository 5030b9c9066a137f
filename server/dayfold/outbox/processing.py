"""Runs outbox entries, and decides whether a failed one is retried or abandoned."""

from collections.abc import Mapping
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import select, update

from dayfold.accounts.access import is_account_writable
from dayfold.accounts.models import MailAccount
from dayfold.context import Context
from dayfold.integrations.provider_errors import (
    ProviderAuthorizationError,
    ProviderError,
    TransientProviderError,
)
from dayfold.outbox.handlers import AbandonReason, OutboxHandler, RetryLaterError
from dayfold.outbox.leases import Lease, claim_entry, finish_entry, is_claimable, reschedule_entry
from dayfold.outbox.models import OutboxEntry, OutboxKind
from dayfold.outbox.service import enqueue_entry

RETRY_DELAYS_SECONDS = (2, 5, 15, 30, 60, 120, 300)
MAX_ATTEMPT_COUNT = len(RETRY_DELAYS_SECONDS) + 1
# A daily sending limit lasts for hours, during which the user could neither undo nor retry.
MAX_RETRY_AFTER_SECONDS = 20 * 60
# How long a due entry may wait for its job before the sweep assumes that the job was lost.
RECOVERY_DELAY = timedelta(seconds=20)

logger = structlog.get_logger()


async def process_entry(
    handlers: Mapping[OutboxKind, OutboxHandler], context: Context, entry_id: UUID
) -> None:
    lease = await claim_entry(context, entry_id)
    if lease is None:
        return
    handler = handlers[lease.kind]

    account = await context.session.get_one(MailAccount, lease.account_id)
    if not await is_account_writable(context, account):
        await _abandon_entry(context, handler, lease, AbandonReason.ACCOUNT_UNAVAILABLE)
    elif lease.attempt_count > MAX_ATTEMPT_COUNT:
        # The last attempt ended without recording its outcome: it timed out or was killed.
        await _abandon_entry(context, handler, lease, AbandonReason.ATTEMPTS_EXHAUSTED)
    else:
        await _attempt_entry(context, handler, lease)


async def _attempt_entry(context: Context, handler: OutboxHandler, lease: Lease) -> None:
    try:
        await handler.perform(context, lease.subject_id)
    except Exception as error:
        await context.rollback()
        await _handle_failure(context, handler, lease, error)
    else:
        await finish_entry(context, lease)


async def _handle_failure(
    context: Context, handler: OutboxHandler, lease: Lease, error: Exception
) -> None:
    match error:
        case RetryLaterError():
            await reschedule_entry(
                context, lease, error.delay_seconds, attempt_count=lease.attempt_count - 1
            )
        case TransientProviderError():
            await _retry_with_backoff(context, handler, lease, error.retry_after_seconds or 0)
        case ProviderAuthorizationError():
            await _abandon_entry(context, handler, lease, AbandonReason.ACCOUNT_UNAVAILABLE)
        case ProviderError():
            await _abandon_entry(context, handler, lease, AbandonReason.PROVIDER_REJECTED)
        case _:
            logger.error("outbox_attempt_failed", entry_id=str(lease.entry_id), exc_info=error)
            await _retry_with_backoff(context, handler, lease, min_delay_seconds=0)


async def _retry_with_backoff(
    context: Context, handler: OutboxHandler, lease: Lease, min_delay_seconds: float
) -> None:
    if lease.attempt_count >= MAX_ATTEMPT_COUNT or min_delay_seconds > MAX_RETRY_AFTER_SECONDS:
        await _abandon_entry(context, handler, lease, AbandonReason.ATTEMPTS_EXHAUSTED)
        return
    delay_seconds = max(RETRY_DELAYS_SECONDS[lease.attempt_count - 1], min_delay_seconds)
    await reschedule_entry(context, lease, delay_seconds, attempt_count=lease.attempt_count)


async def _abandon_entry(
    context: Context, handler: OutboxHandler, lease: Lease, reason: AbandonReason
) -> None:
    logger.warning("outbox_entry_abandoned", kind=lease.kind.value, reason=reason.value)
    if handler.abandon is not None:
        await handler.abandon(context, lease.subject_id, reason)
    await finish_entry(context, lease)


async def recover_entries(context: Context) -> None:
    """Enqueue entries whose job or worker was lost.

    Moving `send_at` to now limits a waiting entry to one extra job per `RECOVERY_DELAY`.
    """
    now = context.get_now()
    # A request locks several entries in another order, so waiting for one could deadlock.
    overdue_ids = (
        select(OutboxEntry.id)
        .where(is_claimable(now), OutboxEntry.send_at <= now - RECOVERY_DELAY)
        .with_for_update(skip_locked=True)
    )
    overdue_entries = await context.session.execute(
        update(OutboxEntry)
        .where(OutboxEntry.id.in_(overdue_ids))
        .values(send_at=now)
        .returning(OutboxEntry.kind, OutboxEntry.id)
    )
    for kind, entry_id in overdue_entries:
        enqueue_entry(context, kind, entry_id)
