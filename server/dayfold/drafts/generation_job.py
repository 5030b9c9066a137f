"""The job that writes a queued draft, and the sweep that recovers it."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import or_, select

from dayfold.accounts.access import get_account
from dayfold.accounts.models import MailAccount
from dayfold.billing.errors import DraftLimitError
from dayfold.context import Context
from dayfold.drafts.errors import PrivateSenderError
from dayfold.drafts.generation import is_drafting_allowed
from dayfold.drafts.jobs import GENERATE_BACKLOG_DRAFT
from dayfold.drafts.models import Draft, DraftStatus, StyleProfile
from dayfold.drafts.store import (
    lock_draft,
    set_draft_status,
)
from dayfold.drafts.style.profile import build_missing_profile
from dayfold.drafts.usage import RESERVATION_LIFETIME
from dayfold.drafts.writer import Trigger, write_draft
from dayfold.integrations.ai.errors import AiError, AiRateLimitError
from dayfold.users.service import lock_user

RATE_LIMIT_RETRY_PERIOD = timedelta(minutes=10)
STYLE_TIMEOUT = timedelta(seconds=30)
STYLE_POLL_SECONDS = 1


async def generate_queued_draft(context: Context, draft_id: UUID, trigger: Trigger) -> None:
    user_id = await context.session.scalar(select(Draft.user_id).where(Draft.id == draft_id))
    if user_id is None:
        return
    await build_missing_profile(context, user_id)
    user = await lock_user(context, user_id)
    draft = await lock_draft(context, draft_id)
    if draft is None or draft.status is not DraftStatus.GENERATING:
        return
    if draft.is_generation_running(context.get_now()):
        return
    account = await get_account(context, user_id, draft.account_id)
    if not await is_drafting_allowed(context, account, draft.kind):
        set_draft_status(context, draft, DraftStatus.WITHDRAWN)
        return
    if await _should_wait_for_style(context, account, draft):
        context.enqueue_job(GENERATE_BACKLOG_DRAFT, draft.id, STYLE_POLL_SECONDS)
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


async def _should_wait_for_style(context: Context, account: MailAccount, draft: Draft) -> bool:
    """Return whether another worker is importing the samples or building the first profile."""
    profile = await context.session.get(StyleProfile, draft.user_id, populate_existing=True)
    if (profile and profile.summary) or context.get_now() - draft.created_at >= STYLE_TIMEOUT:
        return False
    is_importing = account.import_completed_at is None and account.sync_lease_id is not None
    return is_importing or (profile is not None and profile.refresh_due_at is not None)


def _retry_later(context: Context, draft: Draft, delay_seconds: float) -> None:
    is_recent = context.get_now() - draft.created_at < RATE_LIMIT_RETRY_PERIOD
    if is_recent and draft.status is DraftStatus.UNAVAILABLE:
        set_draft_status(context, draft, DraftStatus.GENERATING)
        context.enqueue_job(GENERATE_BACKLOG_DRAFT, draft.id, delay_seconds)
