"""Proposals as Day, Home, Thread and Review show them."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select

from dayfold.context import Context
from dayfold.database import match_ids
from dayfold.scheduling.models import Proposal, ProposalStatus
from dayfold.scheduling.schemas import ProposalResponse


async def list_visible_proposals(
    context: Context, user_id: UUID, *conditions: ColumnElement[bool]
) -> list[ProposalResponse]:
    """List the proposals that are pending, being applied or failed, by start."""
    proposals = await context.session.scalars(
        select(Proposal)
        .where(
            Proposal.user_id == user_id,
            Proposal.is_listed,
            or_(Proposal.status != ProposalStatus.PENDING, Proposal.new_start > context.get_now()),
            *conditions,
        )
        .order_by(Proposal.new_start, Proposal.id)
    )
    return [ProposalResponse.model_validate(proposal) for proposal in proposals]


async def list_pending_proposals(
    context: Context, user_id: UUID, *conditions: ColumnElement[bool]
) -> list[ProposalResponse]:
    """List the proposals that the user can accept, including failed ones that can be retried."""
    proposals = await list_visible_proposals(context, user_id, *conditions)
    return [proposal for proposal in proposals if proposal.can_accept]


async def load_pending_proposals(
    context: Context, user_id: UUID, thread_ids: Collection[UUID]
) -> dict[UUID, ProposalResponse]:
    """Map each of `thread_ids` that has an acceptable proposal to that proposal."""
    is_in_threads = match_ids(Proposal.thread_id, thread_ids)
    proposals = await list_pending_proposals(context, user_id, is_in_threads)
    return {proposal.thread_id: proposal for proposal in proposals if proposal.thread_id}
