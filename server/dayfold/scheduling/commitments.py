"""Block time: a focus block for something that the user promised."""

from dataclasses import replace
from datetime import timedelta
from uuid import UUID

from dayfold.agents.configs import FocusConfig
from dayfold.agents.service import get_agent
from dayfold.billing.limits import require_scheduling
from dayfold.context import Context
from dayfold.local_time import get_local_date
from dayfold.memory.models import CommitmentDirection, MemoryStatus
from dayfold.memory.service import get_memory_item
from dayfold.scheduling.availability import build_slot_query, get_default_account
from dayfold.scheduling.errors import CommitmentNotSchedulableError
from dayfold.scheduling.models import Proposal, ProposalOrigin, ProposalType, Rationale
from dayfold.scheduling.proposals import ProposalTemplate, create_proposal, withdraw_proposals
from dayfold.scheduling.schemas import MAX_TITLE_LENGTH, FindTimesResponse
from dayfold.scheduling.search import build_empty_response, build_response
from dayfold.scheduling.slots import find_best_slot
from dayfold.scheduling.windows import EXTENDED_HORIZON, get_search_window
from dayfold.users.jobs import REFRESH_PROPOSALS
from dayfold.users.models import User
from dayfold.users.service import lock_user


async def block_time(context: Context, user: User, commitment_id: UUID) -> FindTimesResponse:
    """Propose a block that ends before the due time or, if that has passed, the soonest one."""
    await require_scheduling(context, user.id)
    template = await _describe_block(context, user, commitment_id)
    await lock_user(context, user.id)
    await withdraw_proposals(context, user.id, Proposal.commitment_id == commitment_id)

    today = get_local_date(context.get_now(), user.zone)
    window = get_search_window(today, EXTENDED_HORIZON, user.zone)
    config = (await get_agent(context, user.id, FocusConfig)).config
    duration = timedelta(minutes=config.block_minutes)
    query = await build_slot_query(context, user, template, duration, [window])
    slot = find_best_slot(query)
    if slot is None:
        return await build_empty_response(context, user, template, query, today)
    if template.due_at:
        slot = replace(slot, rationale=Rationale.BEFORE_DUE_DATE)
    context.enqueue_job(REFRESH_PROPOSALS, user.id)
    return build_response([await create_proposal(context, template, slot)])


async def _describe_block(context: Context, user: User, commitment_id: UUID) -> ProposalTemplate:
    commitment = await get_memory_item(context, user.id, commitment_id)
    is_owed = commitment.direction == CommitmentDirection.OWED_BY_USER
    if not is_owed or commitment.status != MemoryStatus.OPEN:
        raise CommitmentNotSchedulableError(
            f"Memory item {commitment_id} is not an open commitment that the user owes"
        )
    is_due_later = commitment.due_at is not None and commitment.due_at > context.get_now()
    return ProposalTemplate(
        user_id=user.id,
        account_id=(await get_default_account(context, user)).id,
        type=ProposalType.PROTECT,
        origin=ProposalOrigin.COMMITMENT,
        title=f"Focus: {commitment.content}"[:MAX_TITLE_LENGTH],
        commitment_id=commitment.id,
        due_at=commitment.due_at if is_due_later else None,
    )
