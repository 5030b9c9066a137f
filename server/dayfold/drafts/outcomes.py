"""The transitions that end an approval. Each takes a draft that no one else can change."""

from dayfold.context import Context
from dayfold.drafts.models import Draft, DraftStatus, HoldReason, SendFailureReason
from dayfold.drafts.store import set_draft_status
from dayfold.insights.models import ActionType
from dayfold.insights.service import record_time_saved
from dayfold.mail.jobs import QUEUE_ARCHIVED_REPLIES, SYNC_MAILBOX
from dayfold.mail.threads import mark_messages_actioned, unmark_messages_actioned


async def mark_draft_sent(context: Context, draft: Draft) -> None:
    set_draft_status(context, draft, DraftStatus.SENT)
    draft.sent_at = context.get_now()
    # A hand-written message saved the user no time.
    if draft.model_version is not None:
        await record_time_saved(context, draft.user_id, ActionType.DRAFT, [draft.id])


async def hold_draft(context: Context, draft: Draft, reason: HoldReason) -> None:
    await revert_approval(context, draft, DraftStatus.HELD)
    draft.hold_reason = reason
    # The user reviews the thread next, so it must be current.
    context.enqueue_job(SYNC_MAILBOX, draft.account_id)
    context.enqueue_job(QUEUE_ARCHIVED_REPLIES, draft.account_id)


async def fail_draft(context: Context, draft: Draft, reason: SendFailureReason) -> None:
    await revert_approval(context, draft, DraftStatus.FAILED)
    draft.failure_reason = reason


async def revert_approval(context: Context, draft: Draft, status: DraftStatus) -> None:
    """Return the draft to the user in `status`, and its thread to Home."""
    set_draft_status(context, draft, status)
    draft.send_at = None
    if draft.thread_id is not None and draft.last_seen_message_id is not None:
        await unmark_messages_actioned(context, draft.thread_id, draft.last_seen_message_id)


async def mark_thread_answered(context: Context, draft: Draft) -> None:
    if draft.thread_id is not None and draft.last_seen_message_id is not None:
        await mark_messages_actioned(context, draft.thread_id, draft.last_seen_message_id)
