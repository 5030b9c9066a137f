"""Runs the AI call of one draft and stores its answer."""

from enum import Enum, auto
from uuid import UUID

import structlog

from dayfold.agents.configs import DraftingConfig, FollowUpConfig
from dayfold.agents.service import get_agent
from dayfold.context import Context
from dayfold.drafts.drafting_input import build_draft_input
from dayfold.drafts.drafting_task import DRAFTING_TASK, DraftAnswer, DraftInput
from dayfold.drafts.models import UNEDITED_STATUSES, Draft, DraftKind, DraftStatus, DraftTone
from dayfold.drafts.store import lock_draft, set_draft_status
from dayfold.drafts.usage import confirm_generation, release_generation, reserve_generation
from dayfold.integrations.ai.errors import AiError
from dayfold.text import normalize_line, remove_unstorable_characters
from dayfold.users.models import User

logger = structlog.get_logger()


class Trigger(Enum):
    USER = auto()
    NEW_MAIL = auto()
    BACKLOG = auto()


async def write_draft(
    context: Context, user: User, draft: Draft, trigger: Trigger, instruction: str | None = None
) -> None:
    """Write the body of the locked `draft`, unless it changes during the AI call.

    Commits before the call. After an `AiError` the caller must commit the cleanup.
    """
    config = (await get_agent(context, user.id, DraftingConfig)).config
    draft_input = await build_draft_input(context, user, draft, config, instruction)
    generation = await reserve_generation(context, user)
    draft.generation_id = generation.id
    draft.generation_expires_at = generation.expires_at
    await context.commit()

    try:
        answer = await context.integrations.ai.complete(
            DRAFTING_TASK, draft_input, is_background=trigger is Trigger.BACKLOG
        )
    except AiError as error:
        logger.warning("draft_generation_failed", draft_id=str(draft.id), reason=str(error))
        await _cancel_generation(context, draft, generation.id, DraftStatus.UNAVAILABLE)
        raise

    is_allowed = trigger is Trigger.USER or await is_agent_enabled(context, user.id, draft.kind)
    if is_allowed and await _lock_if_unchanged(context, draft, generation.id):
        _store_answer(context, draft, draft_input, answer, config.signature)
        await confirm_generation(context, generation.id)
    else:
        await _cancel_generation(context, draft, generation.id, DraftStatus.WITHDRAWN)


async def is_agent_enabled(context: Context, user_id: UUID, kind: DraftKind) -> bool:
    """Return whether the user's agents allow background drafts of `kind`."""
    if not (await get_agent(context, user_id, DraftingConfig)).enabled:
        return False
    return kind is DraftKind.REPLY or (await get_agent(context, user_id, FollowUpConfig)).enabled


async def _lock_if_unchanged(context: Context, draft: Draft, generation_id: UUID) -> bool:
    current = await lock_draft(context, draft.id)
    return current is not None and current.generation_id == generation_id


async def _cancel_generation(
    context: Context, draft: Draft, generation_id: UUID, empty_draft_status: DraftStatus
) -> None:
    await release_generation(context, generation_id)
    if await _lock_if_unchanged(context, draft, generation_id):
        is_empty = draft.status is DraftStatus.GENERATING
        set_draft_status(context, draft, empty_draft_status if is_empty else draft.status)


def _store_answer(
    context: Context, draft: Draft, draft_input: DraftInput, answer: DraftAnswer, signature: str
) -> None:
    draft.body = f"{remove_unstorable_characters(answer.body)}\n{signature}".strip()
    if draft.kind is DraftKind.NEW and not draft.subject:
        draft.subject = normalize_line(answer.subject or "")
    draft.confidence = answer.confidence
    draft.tone = DraftTone.PERSONAL if draft_input.style else DraftTone.GENERIC
    draft.model_version = f"{context.integrations.ai.model}/v{DRAFTING_TASK.version}"
    draft.updated_at = context.get_now()
    # A revision of the user's own text still holds their words, so it is never withdrawn.
    is_edited = draft.status not in UNEDITED_STATUSES and draft_input.current_text is not None
    set_draft_status(context, draft, DraftStatus.EDITED if is_edited else DraftStatus.PROPOSED)
