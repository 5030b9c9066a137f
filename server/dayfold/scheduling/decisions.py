"""Accept and Decline, and the Undo of each."""

from datetime import timedelta
from uuid import UUID

from dayfold.accounts.access import get_account, require_writable_account
from dayfold.context import Context
from dayfold.drafts.approval import UNDO_DELAY_SECONDS
from dayfold.outbox.idempotency import claim_idempotency_key
from dayfold.outbox.models import OutboxKind
from dayfold.outbox.service import add_entry, cancel_entry
from dayfold.scheduling.errors import (
    ProposalAlreadyAcceptedError,
    ProposalExpiredError,
    ProposalUndoTooLateError,
)
from dayfold.scheduling.failures import fail_proposal, find_failure_reason
from dayfold.scheduling.models import Proposal, ProposalOrigin, ProposalStatus, ProposalType
from dayfold.scheduling.proposals import (
    close_proposal,
    lock_proposal,
    publish_proposal_change,
)
from dayfold.scheduling.replies import approve_reply, cancel_reply, restore_reply
from dayfold.scheduling.schemas import (
    AcceptProposalRequest,
    AcceptProposalResponse,
    ProposalResponse,
)
from dayfold.scheduling.search import withdraw_alternatives
from dayfold.users.models import User


async def accept_proposal(
    context: Context,
    user: User,
    proposal_id: UUID,
    request: AcceptProposalRequest,
    idempotency_key: str | None,
) -> AcceptProposalResponse:
    """Reserve the slot and schedule the calendar write, or offer the next slot if it is taken."""
    proposal = await lock_proposal(context, user.id, proposal_id)
    if not await claim_idempotency_key(context, user.id, idempotency_key):
        return _build_accept_response(proposal)
    if proposal.status == ProposalStatus.ACCEPTED:
        # Day accepts a proposal without its reply, which another screen or device may still offer.
        if request.reply and proposal.reply_draft_id is None:
            await approve_reply(context, user, proposal, request.reply)
        return _build_accept_response(proposal)
    if not proposal.can_accept or proposal.new_start <= context.get_now():
        raise ProposalExpiredError(f"Proposal {proposal_id} can no longer be accepted")
    await require_writable_account(
        context, await get_account(context, user.id, proposal.account_id)
    )

    if request.title and proposal.type != ProposalType.MOVE:
        proposal.title = request.title
    if proposal.origin == ProposalOrigin.SEARCH and not proposal.is_listed:
        proposal.is_listed = True
        await withdraw_alternatives(context, proposal)
    # On a retry the slot may hold the proposal's own event, which only the worker recognizes.
    is_retry = proposal.status == ProposalStatus.FAILED
    if not is_retry and (reason := await find_failure_reason(context, user, proposal)):
        next_proposal = await fail_proposal(context, user, proposal, reason)
        return _build_accept_response(proposal, next_proposal)

    if request.reply:
        await approve_reply(context, user, proposal, request.reply)
    await _schedule_write(context, proposal)
    return _build_accept_response(proposal)


async def undo_accept(context: Context, user_id: UUID, proposal_id: UUID) -> Proposal:
    proposal = await lock_proposal(context, user_id, proposal_id)
    if proposal.status != ProposalStatus.ACCEPTED:
        return proposal
    if not await cancel_entry(context, OutboxKind.APPLY_PROPOSAL, proposal.id):
        raise ProposalUndoTooLateError(f"The calendar write of proposal {proposal_id} has started")
    proposal.status = ProposalStatus.PENDING
    proposal.apply_at = None
    await cancel_reply(context, proposal)
    publish_proposal_change(context, proposal)
    return proposal


async def decline_proposal(context: Context, user_id: UUID, proposal_id: UUID) -> Proposal:
    """Decline a pending proposal or dismiss a failed one."""
    proposal = await lock_proposal(context, user_id, proposal_id)
    if proposal.status == ProposalStatus.ACCEPTED:
        raise ProposalAlreadyAcceptedError(f"Proposal {proposal_id} is already accepted")
    if proposal.status in (ProposalStatus.PENDING, ProposalStatus.FAILED):
        await close_proposal(context, proposal, ProposalStatus.DECLINED)
    return proposal


async def restore_proposal(context: Context, user: User, proposal_id: UUID) -> Proposal:
    """Undo Decline. The reply that was withdrawn with the proposal returns too."""
    proposal = await lock_proposal(context, user.id, proposal_id)
    if proposal.status == ProposalStatus.DECLINED:
        proposal.status = (
            ProposalStatus.FAILED if proposal.failure_reason else ProposalStatus.PENDING
        )
        proposal.is_listed = True
        publish_proposal_change(context, proposal)
        await restore_reply(context, user, proposal)
    return proposal


async def _schedule_write(context: Context, proposal: Proposal) -> None:
    proposal.status = ProposalStatus.ACCEPTED
    proposal.failure_reason = None
    proposal.apply_at = context.get_now() + timedelta(seconds=UNDO_DELAY_SECONDS)
    await add_entry(
        context,
        account_id=proposal.account_id,
        kind=OutboxKind.APPLY_PROPOSAL,
        subject_id=proposal.id,
        delay_seconds=UNDO_DELAY_SECONDS,
    )
    publish_proposal_change(context, proposal)


def _build_accept_response(
    proposal: Proposal, next_proposal: Proposal | None = None
) -> AcceptProposalResponse:
    return AcceptProposalResponse(
        **dict(ProposalResponse.model_validate(proposal)),
        next_proposal=ProposalResponse.model_validate(next_proposal) if next_proposal else None,
    )
