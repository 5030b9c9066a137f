"""Drafts that the user asks the AI to write, and waits for."""

from uuid import UUID

from dayfold.accounts.access import get_account, require_writable_account
from dayfold.context import Context
from dayfold.drafts.composition import build_reply_draft
from dayfold.drafts.editing import require_editable
from dayfold.drafts.errors import (
    DraftDiscardedError,
    DraftUnavailableError,
    InstructionRequiredError,
    NotAnswerableError,
    SendOutcomeUnknownError,
)
from dayfold.drafts.models import Draft, DraftKind, DraftStatus
from dayfold.drafts.reply_defaults import find_follow_up_source, find_reply_source
from dayfold.drafts.schemas import GenerateReplyRequest, InstructionPreset, RegenerateDraftRequest
from dayfold.drafts.store import insert_draft, lock_active_draft, lock_own_draft
from dayfold.drafts.writer import Trigger, write_draft
from dayfold.integrations.ai.errors import AiError
from dayfold.mail.classification import is_answerable
from dayfold.mail.models import Message
from dayfold.mail.threads import get_thread, list_thread_messages
from dayfold.memory.follow_ups import list_follow_ups
from dayfold.rate_limits import RateLimit, enforce_rate_limit
from dayfold.users.models import User
from dayfold.users.service import lock_user

GENERATION_RATE_LIMIT = RateLimit("draft_generation", max_count=120, window_seconds=600)
PRESET_INSTRUCTIONS = {
    InstructionPreset.SHORTER: "Make it shorter.",
    InstructionPreset.FRIENDLIER: "Make it friendlier.",
    InstructionPreset.DECLINE: "Decline politely, without inventing a reason.",
}


async def generate_reply(
    context: Context, user: User, thread_id: UUID, request: GenerateReplyRequest
) -> Draft:
    """Write a draft for the thread. A draft that has text or is being written is kept."""
    await get_thread(context, user.id, thread_id)
    await lock_user(context, user.id)
    draft = await lock_active_draft(context, thread_id)
    if draft is None:
        draft = await _create_reply_draft(context, user, thread_id, DraftKind(request.kind))
    elif draft.body.strip() or draft.is_generation_running(context.get_now()):
        return draft
    return await _write_for_user(context, user, draft, request.instruction or None)


async def regenerate_draft(
    context: Context, user: User, draft_id: UUID, request: RegenerateDraftRequest
) -> Draft:
    await lock_user(context, user.id)
    draft = await lock_own_draft(context, user.id, draft_id)
    require_editable(draft)
    if draft.status is DraftStatus.WITHDRAWN:
        raise DraftDiscardedError(f"Draft {draft_id} was withdrawn")
    if draft.status is DraftStatus.UNKNOWN:
        raise SendOutcomeUnknownError(f"Draft {draft_id} may have been delivered")

    preset_instruction = PRESET_INSTRUCTIONS[request.preset] if request.preset else ""
    instruction = f"{preset_instruction} {request.instruction or ''}".strip()
    if draft.kind is DraftKind.NEW and not instruction:
        raise InstructionRequiredError("instruction is required for a draft of kind new")
    return await _write_for_user(context, user, draft, instruction or None)


async def _create_reply_draft(
    context: Context, user: User, thread_id: UUID, kind: DraftKind
) -> Draft:
    source = await _find_source(context, user, thread_id, kind)
    if source is None or not (source.is_outgoing or is_answerable(source)):
        raise NotAnswerableError(f"Thread {thread_id} has no message that can be answered")
    draft = await build_reply_draft(
        context, user, source, DraftKind.FOLLOW_UP if source.is_outgoing else kind
    )
    if not draft.to:
        raise NotAnswerableError(f"Thread {thread_id} has no recipient besides the user")
    draft.status = DraftStatus.GENERATING
    if not await insert_draft(context, draft):
        raise DraftUnavailableError(f"Thread {thread_id} changed during the request")
    return draft


async def _find_source(
    context: Context, user: User, thread_id: UUID, kind: DraftKind
) -> Message | None:
    messages = await list_thread_messages(context, thread_id)
    if kind is DraftKind.FOLLOW_UP:
        for follow_up in await list_follow_ups(context, user):
            if follow_up.thread_id == thread_id:
                return find_follow_up_source(messages, follow_up.person)
    return find_reply_source(messages)


async def _write_for_user(
    context: Context, user: User, draft: Draft, instruction: str | None
) -> Draft:
    await require_writable_account(context, await get_account(context, user.id, draft.account_id))
    await enforce_rate_limit(context, GENERATION_RATE_LIMIT, str(user.id))
    try:
        await write_draft(context, user, draft, Trigger.USER, instruction)
    except AiError as error:
        await context.commit()
        raise DraftUnavailableError(str(error)) from error
    return draft
