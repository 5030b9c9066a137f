"""Sends an approved draft exactly once.

Neither provider accepts an idempotency key. The provider draft's ID and the attempt time are
committed before the send call. A run that finds an attempt time inspects that provider draft
and never creates another. After each provider call the run checks that no other run has advanced
the send, so an outbox lease that expires early cannot cause a second delivery.
"""

from datetime import datetime, timedelta
from uuid import UUID

from dayfold.accounts.access import get_account
from dayfold.accounts.connections import open_mailbox
from dayfold.context import Context
from dayfold.drafts.holds import find_hold_reason
from dayfold.drafts.models import IN_FLIGHT_STATUSES, Draft, DraftStatus, SendFailureReason
from dayfold.drafts.outcomes import fail_draft, hold_draft, mark_draft_sent, revert_approval
from dayfold.drafts.outgoing_message import build_outgoing_message
from dayfold.drafts.store import lock_draft, set_draft_status
from dayfold.integrations.mailbox import MailboxClient, ProviderDraft, SendOutcome
from dayfold.integrations.provider_errors import (
    AmbiguousSendError,
    MessageTooLargeError,
    ProviderError,
    ProviderNotFoundError,
)
from dayfold.mail.jobs import SYNC_MAILBOX
from dayfold.outbox.handlers import AbandonReason, RetryLaterError

MIN_INSPECTION_DELAY_SECONDS = 5
MAX_INSPECTION_DELAY_SECONDS = 60
# Long enough for a send request that timed out to have finished at the provider.
RESEND_DELAY = timedelta(minutes=3)
RECONCILIATION_TIMEOUT = timedelta(minutes=10)

FAILURE_REASONS = {
    AbandonReason.ACCOUNT_UNAVAILABLE: SendFailureReason.ACCOUNT_UNAVAILABLE,
    AbandonReason.PROVIDER_REJECTED: SendFailureReason.PROVIDER_REJECTED,
    AbandonReason.ATTEMPTS_EXHAUSTED: SendFailureReason.PROVIDER_UNAVAILABLE,
}


async def send_draft(context: Context, draft_id: UUID) -> None:
    draft = await lock_draft(context, draft_id)
    if draft is None or draft.status not in IN_FLIGHT_STATUSES:
        return
    if draft.status is DraftStatus.APPROVED:
        set_draft_status(context, draft, DraftStatus.SENDING)
    account = await get_account(context, draft.user_id, draft.account_id)
    await context.commit()

    async with open_mailbox(context, account) as mailbox:
        if draft.provider_draft is None or draft.first_send_attempt_at is None:
            await _start_send(context, mailbox, draft)
        else:
            await _reconcile_send(
                context, mailbox, draft, draft.provider_draft, draft.first_send_attempt_at
            )


async def abandon_send(context: Context, draft_id: UUID, reason: AbandonReason) -> None:
    draft = await lock_draft(context, draft_id)
    if draft is None or draft.status not in IN_FLIGHT_STATUSES:
        return
    if draft.first_send_attempt_at is None:
        await fail_draft(context, draft, FAILURE_REASONS[reason])
    else:
        await revert_approval(context, draft, DraftStatus.UNKNOWN)


async def delete_provider_draft(context: Context, draft_id: UUID) -> None:
    """Remove the copy that an unsuccessful send left in the provider's Drafts folder."""
    draft = await context.session.get(Draft, draft_id)
    if draft is None or draft.provider_draft is None:
        return
    account = await get_account(context, draft.user_id, draft.account_id)
    await context.commit()
    async with open_mailbox(context, account) as mailbox:
        await mailbox.delete_draft(draft.provider_draft.id)


async def _start_send(context: Context, mailbox: MailboxClient, draft: Draft) -> None:
    # A provider draft from a refused attempt may hold text that the user has edited since.
    if draft.provider_draft is not None:
        await mailbox.delete_draft(draft.provider_draft.id)
    if await _hold_if_outdated(context, mailbox, draft):
        return

    try:
        provider_draft = await mailbox.create_draft(await build_outgoing_message(context, draft))
    except MessageTooLargeError:
        await _lock_unchanged_draft(context, draft)
        await fail_draft(context, draft, SendFailureReason.MESSAGE_TOO_LARGE)
    except ProviderNotFoundError:
        await _lock_unchanged_draft(context, draft)
        await fail_draft(context, draft, SendFailureReason.ORIGINAL_MISSING)
    else:
        await _attempt_send(context, mailbox, draft, provider_draft)


async def _attempt_send(
    context: Context, mailbox: MailboxClient, draft: Draft, provider_draft: ProviderDraft
) -> None:
    await _lock_unchanged_draft(context, draft)
    earlier_attempt_at = draft.first_send_attempt_at
    draft.provider_draft = provider_draft
    draft.last_send_attempt_at = context.get_now()
    draft.first_send_attempt_at = earlier_attempt_at or draft.last_send_attempt_at
    await context.commit()

    try:
        await mailbox.send_draft(provider_draft.id)
    except AmbiguousSendError as error:
        raise RetryLaterError(MIN_INSPECTION_DELAY_SECONDS) from error
    except ProviderError:
        # The provider refused this call, so it does not count as an attempt.
        await _lock_unchanged_draft(context, draft)
        draft.first_send_attempt_at = earlier_attempt_at
        await context.commit()
        raise
    await _complete_send(context, draft)


async def _reconcile_send(
    context: Context,
    mailbox: MailboxClient,
    draft: Draft,
    provider_draft: ProviderDraft,
    first_attempt_at: datetime,
) -> None:
    outcome = await mailbox.inspect_send(
        provider_draft, body=draft.outgoing_text, attempted_at=first_attempt_at
    )
    await _lock_unchanged_draft(context, draft)
    now = context.get_now()
    is_timed_out = now - first_attempt_at >= RECONCILIATION_TIMEOUT
    is_settled = now - (draft.last_send_attempt_at or first_attempt_at) >= RESEND_DELAY
    is_unsent = outcome is SendOutcome.NOT_SENT and is_settled

    if outcome is SendOutcome.SENT:
        await _complete_send(context, draft)
    elif is_unsent and is_timed_out:
        await fail_draft(context, draft, SendFailureReason.PROVIDER_UNAVAILABLE)
    elif is_unsent:
        await _resend_draft(context, mailbox, draft, provider_draft)
    elif is_timed_out and is_settled:
        await revert_approval(context, draft, DraftStatus.UNKNOWN)
    else:
        raise RetryLaterError(_get_inspection_delay_seconds(now - first_attempt_at))


async def _resend_draft(
    context: Context, mailbox: MailboxClient, draft: Draft, provider_draft: ProviderDraft
) -> None:
    await context.commit()
    if not await _hold_if_outdated(context, mailbox, draft):
        await _attempt_send(context, mailbox, draft, provider_draft)


async def _hold_if_outdated(context: Context, mailbox: MailboxClient, draft: Draft) -> bool:
    hold_reason = await find_hold_reason(context, mailbox, draft)
    if hold_reason is None:
        return False
    await _lock_unchanged_draft(context, draft)
    await hold_draft(context, draft, hold_reason)
    return True


async def _lock_unchanged_draft(context: Context, draft: Draft) -> None:
    """Reload and lock `draft`. End this run if another one changed the state of the send."""
    expected = (draft.status, draft.approved_at, draft.last_send_attempt_at)
    await lock_draft(context, draft.id)
    if (draft.status, draft.approved_at, draft.last_send_attempt_at) != expected:
        raise RetryLaterError(MIN_INSPECTION_DELAY_SECONDS)


async def _complete_send(context: Context, draft: Draft) -> None:
    await mark_draft_sent(context, draft)
    context.enqueue_job(SYNC_MAILBOX, draft.account_id)


def _get_inspection_delay_seconds(elapsed: timedelta) -> float:
    delay_seconds = max(elapsed.total_seconds(), MIN_INSPECTION_DELAY_SECONDS)
    return min(delay_seconds, MAX_INSPECTION_DELAY_SECONDS)
