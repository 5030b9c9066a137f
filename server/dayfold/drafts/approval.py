"""Approval of a draft, and its Undo."""

from datetime import timedelta
from uuid import UUID

from dayfold.accounts.access import get_account, require_writable_account
from dayfold.context import Context
from dayfold.drafts.approval_mode import get_approval_mode
from dayfold.drafts.editing import save_draft, withdraw_draft
from dayfold.drafts.errors import (
    DraftDiscardedError,
    EmptyDraftError,
    PlaceholderError,
    SendOutcomeUnknownError,
    UndoTooLateError,
)
from dayfold.drafts.models import SUBMITTED_STATUSES, Draft, DraftStatus, HoldReason
from dayfold.drafts.outcomes import hold_draft, mark_thread_answered, revert_approval
from dayfold.drafts.placeholders import find_placeholders
from dayfold.drafts.recipients import validate_recipients
from dayfold.drafts.schemas import ApprovalMode, ApproveDraftRequest
from dayfold.drafts.store import get_draft, lock_draft, lock_own_draft, set_draft_status
from dayfold.drafts.views import load_auto_send_threshold
from dayfold.mail.models import Message
from dayfold.outbox.idempotency import claim_idempotency_key
from dayfold.outbox.models import OutboxKind
from dayfold.outbox.service import add_entry, cancel_entry
from dayfold.users.models import User

UNDO_DELAY_SECONDS = 5
STATUSES_RESTORED_BY_UNDO = (DraftStatus.PROPOSED, DraftStatus.UNKNOWN)


async def approve_draft(
    context: Context,
    user: User,
    draft_id: UUID,
    approval: ApproveDraftRequest,
    idempotency_key: str | None,
) -> Draft:
    if not await claim_idempotency_key(context, user.id, idempotency_key):
        return await get_draft(context, user.id, draft_id)
    draft = await save_draft(context, user, draft_id, approval)
    mode = get_approval_mode(draft, await load_auto_send_threshold(context, user.id))
    if await _record_approval(context, draft, approval):
        draft.is_auto_send = mode is ApprovalMode.AUTO_SEND
        await _schedule_send(context, draft, 0 if draft.is_auto_send else UNDO_DELAY_SECONDS)
    return draft


async def undo_send(context: Context, user: User, draft_id: UUID) -> Draft:
    draft = await lock_own_draft(context, user.id, draft_id)
    if draft.status not in SUBMITTED_STATUSES:
        return draft
    if not await cancel_entry(context, OutboxKind.SEND_DRAFT, draft.id):
        raise UndoTooLateError(f"Draft {draft_id} can no longer be stopped")
    await revert_approval(context, draft, draft.status_before_approval)
    return draft


async def reserve_draft(
    context: Context, user: User, draft_id: UUID, approval: ApproveDraftRequest
) -> Draft:
    """Approve a draft that is sent only after `release_draft`."""
    draft = await save_draft(context, user, draft_id, approval)
    await _record_approval(context, draft, approval)
    return draft


async def release_draft(context: Context, draft_id: UUID) -> None:
    if draft := await _lock_reserved_draft(context, draft_id):
        await _schedule_send(context, draft, delay_seconds=0)


async def cancel_reservation(context: Context, draft_id: UUID) -> None:
    if draft := await _lock_reserved_draft(context, draft_id):
        await revert_approval(context, draft, draft.status_before_approval)


async def _record_approval(context: Context, draft: Draft, approval: ApproveDraftRequest) -> bool:
    """Return False if the draft was approved before, or is held."""
    if draft.status in SUBMITTED_STATUSES:
        return False
    _validate_approval(draft, approval)
    account = await get_account(context, draft.user_id, draft.account_id)
    await require_writable_account(context, account)

    if draft.status is DraftStatus.WITHDRAWN and draft.thread_id and not approval.send_anyway:
        await withdraw_draft(context, draft.thread_id)
        await hold_draft(context, draft, HoldReason.THREAD_CHANGED)
        return False

    now = context.get_now()
    is_restorable = draft.status in STATUSES_RESTORED_BY_UNDO
    draft.status_before_approval = draft.status if is_restorable else DraftStatus.EDITED
    draft.approved_at = min(approval.approved_at or now, now)
    draft.last_seen_message_id = await _resolve_last_seen_message_id(context, draft, approval)
    draft.is_hold_overridden = approval.send_anyway
    draft.first_send_attempt_at = None
    set_draft_status(context, draft, DraftStatus.APPROVED)
    await mark_thread_answered(context, draft)
    return True


def _validate_approval(draft: Draft, approval: ApproveDraftRequest) -> None:
    if draft.status is DraftStatus.DISCARDED:
        raise DraftDiscardedError(f"Draft {draft.id} was discarded")
    if draft.status is DraftStatus.UNKNOWN and not approval.send_anyway:
        raise SendOutcomeUnknownError(f"Draft {draft.id} may be delivered; sendAnyway is required")
    if not draft.outgoing_text.strip():
        raise EmptyDraftError("body must not be blank")
    if find_placeholders(f"{draft.subject}\n{draft.body}"):
        raise PlaceholderError("subject and body must not contain a [[placeholder]]")
    validate_recipients(draft)


async def _resolve_last_seen_message_id(
    context: Context, draft: Draft, approval: ApproveDraftRequest
) -> UUID | None:
    """Fall back to the answered message unless the approval names one in the draft's thread."""
    if approval.last_seen_message_id is not None:
        message = await context.session.get(Message, approval.last_seen_message_id)
        if message is not None and message.thread_id == draft.thread_id:
            return message.id
    return draft.source_message_id


async def _schedule_send(context: Context, draft: Draft, delay_seconds: int) -> None:
    draft.send_at = context.get_now() + timedelta(seconds=delay_seconds)
    await add_entry(
        context,
        account_id=draft.account_id,
        kind=OutboxKind.SEND_DRAFT,
        subject_id=draft.id,
        delay_seconds=delay_seconds,
    )


async def _lock_reserved_draft(context: Context, draft_id: UUID) -> Draft | None:
    draft = await lock_draft(context, draft_id)
    if draft is None or draft.status is not DraftStatus.APPROVED or draft.send_at is not None:
        return None
    return draft
