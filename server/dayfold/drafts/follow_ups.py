"""Prepares a draft for each due follow-up, so that Review can show it."""

from uuid import UUID

from sqlalchemy import select

from dayfold.accounts.models import MailAccount
from dayfold.billing.limits import get_limits
from dayfold.context import Context
from dayfold.drafts.editing import withdraw_matching_drafts
from dayfold.drafts.generation import queue_draft
from dayfold.drafts.jobs import PREPARE_FOLLOW_UPS
from dayfold.drafts.models import Draft, DraftKind
from dayfold.drafts.reply_defaults import find_follow_up_source
from dayfold.drafts.store import list_source_drafts
from dayfold.mail.classification import is_answerable
from dayfold.mail.threads import list_thread_messages
from dayfold.memory.follow_ups import list_follow_ups
from dayfold.memory.schemas import FollowUpResponse
from dayfold.users.models import User


async def request_follow_up_drafts(context: Context) -> None:
    user_ids = await context.session.scalars(select(MailAccount.user_id).distinct())
    for user_id in user_ids:
        context.enqueue_job(PREPARE_FOLLOW_UPS, user_id)


async def prepare_follow_ups(context: Context, user_id: UUID) -> None:
    user = await context.session.get(User, user_id)
    if user is None:
        return
    follow_ups = await list_follow_ups(context, user)
    await withdraw_matching_drafts(
        context,
        (Draft.user_id == user_id)
        & (Draft.kind == DraftKind.FOLLOW_UP)
        & Draft.is_background
        & Draft.thread_id.not_in([follow_up.thread_id for follow_up in follow_ups]),
    )
    # A limited allowance is spent in the background only on high-priority mail.
    if (await get_limits(context, user_id)).monthly_draft_count is None:
        for follow_up in follow_ups:
            await _queue_follow_up(context, user, follow_up)


async def _queue_follow_up(context: Context, user: User, follow_up: FollowUpResponse) -> None:
    messages = await list_thread_messages(context, follow_up.thread_id)
    source = find_follow_up_source(messages, follow_up.person)
    if source is None or not (source.is_outgoing or is_answerable(source)):
        return
    if not await list_source_drafts(context, source.id, DraftKind.FOLLOW_UP):
        await queue_draft(context, user, source, DraftKind.FOLLOW_UP)
