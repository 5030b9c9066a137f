"""Drafts that are written in the background."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import or_, select

from dayfold.accounts.access import get_account, is_account_writable
from dayfold.billing.errors import DraftLimitError
from dayfold.context import Context
from dayfold.drafts.composition import build_reply_draft
from dayfold.drafts.editing import withdraw_draft
from dayfold.drafts.errors import PrivateSenderError
from dayfold.drafts.jobs import GENERATE_BACKLOG_DRAFT, GENERATE_DRAFT
from dayfold.drafts.models import Draft, DraftKind, DraftStatus
from dayfold.drafts.reply_defaults import find_reply_source
from dayfold.drafts.store import (
    has_active_draft,
    insert_draft,
    list_source_drafts,
    lock_draft,
    set_draft_status,
)
from dayfold.drafts.style.profile import build_missing_profile
from dayfold.drafts.usage import RESERVATION_LIFETIME, is_exhausted, load_usage
from dayfold.drafts.writer import Trigger, is_agent_enabled, write_draft
from dayfold.integrations.ai.errors import AiError, AiRateLimitError
from dayfold.mail.classification import is_answerable
from dayfold.mail.models import AnalysisStatus, Message, MessageState, Priority
from dayfold.mail.threads import list_thread_messages
from dayfold.triage.private_senders import load_private_sender_filter
from dayfold.users.models import User
from dayfold.users.service import lock_user

MAX_MESSAGE_AGE = timedelta(hours=48)
RATE_LIMIT_RETRY_PERIOD = timedelta(minutes=10)


async def request_background_draft(
    context: Context, user: User, message: Message, scheduling_note: str | None = None
) -> Draft | None:
    """Queue a reply in the thread of the analysed `message`, if the rules call for one."""
    messages = await list_thread_messages(context, message.thread_id)
    source = find_reply_source(messages)
    if source is None or not is_answerable(source) or source.state is not MessageState.NEW:
        return None
    if source.received_at < context.get_now() - MAX_MESSAGE_AGE:
        return None
    if scheduling_note is None and not _is_reply_due(messages, source, message):
        return None
    if not await _is_within_tier(context, user, messages):
        return None
    earlier_drafts = await list_source_drafts(context, source.id, DraftKind.REPLY)
    if any(scheduling_note in (None, each.scheduling_note) for each in earlier_drafts):
        return None
    await withdraw_draft(context, source.thread_id)
    return await queue_draft(context, user, source, DraftKind.REPLY, scheduling_note)


async def queue_draft(
    context: Context,
    user: User,
    source: Message,
    kind: DraftKind,
    scheduling_note: str | None = None,
) -> Draft | None:
    account = await get_account(context, user.id, source.account_id)
    private_filter = await load_private_sender_filter(context, user.id)
    if (
        private_filter.is_private_message(source)
        or not await is_agent_enabled(context, user.id, kind)
        or not await is_account_writable(context, account)
        or await has_active_draft(context, source.thread_id)
    ):
        return None

    draft = await build_reply_draft(context, user, source, kind)
    draft.status = DraftStatus.GENERATING
    draft.is_background = True
    draft.scheduling_note = scheduling_note
    if not draft.to or not await insert_draft(context, draft):
        return None
    is_backlog = kind is DraftKind.FOLLOW_UP or account.import_completed_at is None
    context.enqueue_job(GENERATE_BACKLOG_DRAFT if is_backlog else GENERATE_DRAFT, draft.id)
    return draft


async def generate_queued_draft(context: Context, draft_id: UUID, trigger: Trigger) -> None:
    user_id = await context.session.scalar(select(Draft.user_id).where(Draft.id == draft_id))
    if user_id is None:
        return
    await build_missing_profile(context, user_id)
    user = await lock_user(context, user_id)
    draft = await lock_draft(context, draft_id)
    if draft is None or draft.status is not DraftStatus.GENERATING:
        return
    if draft.is_being_written(context.get_now()):
        return
    if user.deleted_at is not None or not await is_agent_enabled(context, user_id, draft.kind):
        set_draft_status(context, draft, DraftStatus.WITHDRAWN)
        return

    try:
        await write_draft(context, user, draft, trigger)
    except (DraftLimitError, PrivateSenderError):
        set_draft_status(context, draft, DraftStatus.WITHDRAWN)
    except AiError as error:
        if isinstance(error, AiRateLimitError):
            _retry_later(context, draft, error.retry_after_seconds)


async def requeue_stalled_drafts(context: Context) -> None:
    now = context.get_now()
    draft_ids = await context.session.scalars(
        select(Draft.id).where(
            Draft.status == DraftStatus.GENERATING,
            Draft.created_at <= now - RESERVATION_LIFETIME,
            or_(Draft.generation_expires_at.is_(None), Draft.generation_expires_at <= now),
        )
    )
    for draft_id in draft_ids:
        context.enqueue_job(GENERATE_BACKLOG_DRAFT, draft_id)


def _is_reply_due(messages: Sequence[Message], source: Message, analysed: Message) -> bool:
    if source.id != analysed.id and source.analysis_status is AnalysisStatus.PENDING:
        return False
    return any(each.needs_reply and each.state is MessageState.NEW for each in messages)


async def _is_within_tier(context: Context, user: User, messages: Sequence[Message]) -> bool:
    """A limited allowance is spent in the background only on high-priority mail."""
    usage = await load_usage(context, user)
    is_high_priority = any(
        each.priority is Priority.HIGH and each.state is MessageState.NEW for each in messages
    )
    return usage.limit is None or (is_high_priority and not is_exhausted(usage))


def _retry_later(context: Context, draft: Draft, delay_seconds: float) -> None:
    is_recent = context.get_now() - draft.created_at < RATE_LIMIT_RETRY_PERIOD
    if is_recent and draft.status is DraftStatus.UNAVAILABLE:
        set_draft_status(context, draft, DraftStatus.GENERATING)
        context.enqueue_job(GENERATE_BACKLOG_DRAFT, draft.id, delay_seconds)
