"""Drafts as the API returns them."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, or_, select

from dayfold.agents.configs import DraftingConfig
from dayfold.agents.service import get_agent
from dayfold.context import Context
from dayfold.drafts.approval_mode import get_approval_mode
from dayfold.drafts.models import (
    ACTIVE_STATUSES,
    THREAD_KINDS,
    UNEDITED_STATUSES,
    Draft,
)
from dayfold.drafts.placeholders import find_placeholders
from dayfold.drafts.schemas import DraftFields, DraftResponse
from dayfold.users.models import User

MAX_SAVED_DRAFT_COUNT = 200
ACTIVE_DRAFTS_QUERY = (
    select(Draft)
    .where(
        Draft.user_id == bindparam("user_id"),
        Draft.status.in_(ACTIVE_STATUSES),
        Draft.thread_id == any_(bindparam("thread_ids", type_=ARRAY(Uuid))),
    )
    # Two devices can each type a reply offline. The newest is active, and the other is kept.
    .order_by(Draft.sequence_number)
)


async def load_auto_send_threshold(context: Context, user_id: UUID) -> int | None:
    """Return None while auto-send is off."""
    agent = await get_agent(context, user_id, DraftingConfig)
    return agent.config.auto_send_threshold if agent.enabled and agent.config.auto_send else None


async def _build_draft_responses(
    context: Context, user: User, drafts: Sequence[Draft]
) -> list[DraftResponse]:
    has_confidence = any(draft.confidence is not None for draft in drafts)
    threshold = await load_auto_send_threshold(context, user.id) if has_confidence else None
    return [
        DraftResponse(
            **vars(DraftFields.model_validate(draft)),
            placeholders=find_placeholders(draft.body),
            approval_mode=get_approval_mode(draft, threshold),
        )
        for draft in drafts
    ]


async def get_draft_response(context: Context, user: User, draft: Draft) -> DraftResponse:
    [response] = await _build_draft_responses(context, user, [draft])
    return response


async def load_active_drafts(
    context: Context, user: User, thread_ids: Collection[UUID]
) -> dict[UUID, DraftResponse]:
    """Return the active draft of each thread that has one, by thread ID."""
    parameters = {"user_id": user.id, "thread_ids": list(thread_ids)}
    drafts = await context.session.scalars(ACTIVE_DRAFTS_QUERY, parameters)
    responses = await _build_draft_responses(context, user, drafts.all())
    return {response.thread_id: response for response in responses if response.thread_id}


async def list_saved_drafts(context: Context, user: User) -> list[DraftResponse]:
    """List the unsent drafts that the user started, edited or approved, latest edit first."""
    drafts = await context.session.scalars(
        select(Draft)
        .where(
            Draft.user_id == user.id,
            Draft.status.in_(ACTIVE_STATUSES),
            or_(Draft.status.not_in(UNEDITED_STATUSES), Draft.kind.not_in(THREAD_KINDS)),
        )
        .order_by(Draft.updated_at.desc(), Draft.sequence_number.desc())
        .limit(MAX_SAVED_DRAFT_COUNT)
    )
    return await _build_draft_responses(context, user, drafts.all())
