"""Keeps proposals consistent with the calendars, the agents' settings and the time."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete, select

from dayfold.accounts.access import is_account_writable
from dayfold.accounts.connections import record_sync_failure
from dayfold.accounts.models import AccountStatus, MailAccount
from dayfold.agents.configs import SchedulerConfig
from dayfold.agents.service import get_agent
from dayfold.calendars.sync import has_synced_calendars, sync_calendar
from dayfold.context import Context
from dayfold.integrations.provider_errors import ProviderError
from dayfold.scheduling.calendar_writes import complete_if_written
from dayfold.scheduling.conflicts import propose_conflict_moves
from dayfold.scheduling.failures import fail_proposal, find_failure_reason, propose_next_slot
from dayfold.scheduling.focus_protector import propose_focus_blocks
from dayfold.scheduling.models import (
    Proposal,
    ProposalFailureReason,
    ProposalOrigin,
    ProposalStatus,
)
from dayfold.scheduling.offers import revalidate_offers
from dayfold.scheduling.proposals import close_proposal, list_proposals, lock_proposal
from dayfold.users.jobs import REFRESH_PROPOSALS
from dayfold.users.models import User
from dayfold.users.service import get_user, lock_user

# A declined proposal must outlive the event or the week that it concerns.
PROPOSAL_LIFETIME = timedelta(days=30)
# Each refresh makes these proposals anew.
REPLANNED_ORIGINS = (ProposalOrigin.CONFLICT, ProposalOrigin.FOCUS_GOAL)

logger = structlog.get_logger()


async def refresh_calendar(context: Context, account_id: UUID, *, is_poll: bool) -> None:
    """Sync the calendars, then the proposals. A poll that finds no change leaves the proposals."""
    account = await context.session.get(MailAccount, account_id)
    if account is None or not await is_account_writable(context, account):
        return
    user = await get_user(context, account.user_id)
    try:
        has_changed = await sync_calendar(context, user, account)
    except ProviderError as error:
        # The next poll retries.
        logger.warning("calendar_sync_failed", account_id=str(account_id), reason=str(error))
        record_sync_failure(context, account, error, account.calendar_synced_at)
        return
    if has_changed or not is_poll:
        await refresh_proposals(context, user.id)


async def enqueue_proposal_refreshes(context: Context) -> None:
    """Plan again as time passes, and recover refreshes whose job was lost."""
    user_ids = await context.session.scalars(
        select(MailAccount.user_id).where(MailAccount.status == AccountStatus.CONNECTED).distinct()
    )
    for user_id in user_ids:
        context.enqueue_job(REFRESH_PROPOSALS, user_id, is_low_priority=True)


async def refresh_proposals(context: Context, user_id: UUID) -> None:
    user = await context.session.get(User, user_id)
    if user is None or not await has_synced_calendars(context, user):
        return
    for proposal in await list_proposals(context, user.id, Proposal.is_listed.expression):
        await _revalidate_proposal(context, user, proposal.id)
    await revalidate_offers(context, user)
    await propose_conflict_moves(context, user)
    await propose_focus_blocks(context, user)


async def expire_proposals(context: Context) -> None:
    """End every pending or retryable proposal whose start has passed."""
    has_started = Proposal.new_start <= context.get_now()
    is_retryable = (Proposal.status == ProposalStatus.FAILED) & (
        Proposal.failure_reason == ProposalFailureReason.CALENDAR_UNAVAILABLE
    )
    is_due = has_started & ((Proposal.status == ProposalStatus.PENDING) | is_retryable)
    user_ids = await context.session.scalars(select(Proposal.user_id).where(is_due).distinct())
    for user_id in user_ids:
        user = await lock_user(context, user_id)
        await revalidate_offers(context, user)
        for proposal in await list_proposals(context, user_id, is_due):
            if proposal.status == ProposalStatus.PENDING:
                await close_proposal(context, proposal, ProposalStatus.EXPIRED)
            else:
                await fail_proposal(context, user, proposal, ProposalFailureReason.START_PASSED)
        await context.commit()


async def delete_old_proposals(context: Context) -> None:
    cutoff = context.get_now() - PROPOSAL_LIFETIME
    await context.session.execute(delete(Proposal).where(Proposal.new_start < cutoff))


async def _revalidate_proposal(context: Context, user: User, proposal_id: UUID) -> None:
    proposal = await lock_proposal(context, user.id, proposal_id)
    if proposal.status == ProposalStatus.FAILED and proposal.can_accept:
        await complete_if_written(context, proposal)
    if proposal.status != ProposalStatus.PENDING:
        return
    reason = await find_failure_reason(context, user, proposal)
    if reason is None:
        return
    await close_proposal(context, proposal, ProposalStatus.EXPIRED)
    if reason != ProposalFailureReason.SLOT_TAKEN or proposal.origin in REPLANNED_ORIGINS:
        return
    if (await get_agent(context, user.id, SchedulerConfig)).enabled:
        await propose_next_slot(context, user, proposal)
