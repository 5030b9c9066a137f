"""Loading, locking and inserting drafts, and announcing their changes."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.exc import IntegrityError

from dayfold.changes import Topic
from dayfold.context import Context
from dayfold.drafts.errors import DraftNotFoundError
from dayfold.drafts.models import ACTIVE_STATUSES, Draft, DraftKind, DraftStatus


async def get_draft(context: Context, user_id: UUID, draft_id: UUID) -> Draft:
    return _require_owner(await context.session.get(Draft, draft_id), user_id, draft_id)


async def lock_own_draft(context: Context, user_id: UUID, draft_id: UUID) -> Draft:
    return _require_owner(await lock_draft(context, draft_id), user_id, draft_id)


async def lock_draft(context: Context, draft_id: UUID) -> Draft | None:
    """Reload the draft and lock its row until the next commit."""
    await context.session.flush()
    return await context.session.get(
        Draft, draft_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def lock_active_draft(context: Context, thread_id: UUID) -> Draft | None:
    return await context.session.scalar(
        select(Draft)
        .where(Draft.thread_id == thread_id, Draft.status.in_(ACTIVE_STATUSES))
        .order_by(Draft.sequence_number.desc())
        .limit(1)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


async def has_active_draft(context: Context, thread_id: UUID) -> bool:
    condition = exists().where(Draft.thread_id == thread_id, Draft.status.in_(ACTIVE_STATUSES))
    return bool(await context.session.scalar(select(condition)))


async def list_source_drafts(context: Context, message_id: UUID, kind: DraftKind) -> list[Draft]:
    """List the drafts of `kind` for `message_id` that the server did not withdraw."""
    drafts = await context.session.scalars(
        select(Draft).where(
            Draft.source_message_id == message_id,
            Draft.kind == kind,
            Draft.status != DraftStatus.WITHDRAWN,
        )
    )
    return list(drafts)


async def insert_draft(context: Context, draft: Draft) -> bool:
    """Return False if a concurrent transaction took the ID or gave the thread an AI draft."""
    try:
        async with context.session.begin_nested():
            context.session.add(draft)
    except IntegrityError:
        return False
    _publish_draft_change(context, draft)
    return True


def set_draft_status(context: Context, draft: Draft, status: DraftStatus) -> None:
    """Set `status`, void any running AI call and clear the previous status's reason."""
    draft.status = status
    draft.generation_id = None
    draft.generation_expires_at = None
    draft.hold_reason = None
    draft.failure_reason = None
    _publish_draft_change(context, draft)


def _publish_draft_change(context: Context, draft: Draft) -> None:
    context.publish_change(draft.user_id, Topic.DRAFTS)
    if draft.thread_id is not None:
        context.publish_change(draft.user_id, Topic.INBOX)
        context.publish_change(draft.user_id, Topic.THREAD, draft.thread_id)


def _require_owner(draft: Draft | None, user_id: UUID, draft_id: UUID) -> Draft:
    if draft is None or draft.user_id != user_id:
        raise DraftNotFoundError(f"Draft {draft_id} does not exist")
    return draft
