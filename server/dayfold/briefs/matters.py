"""The Matters section: the threads that need the user most."""

from collections.abc import Mapping
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select, true

from dayfold.accounts.models import MailAccount
from dayfold.briefs.models import Brief, BriefMatter
from dayfold.briefs.schemas import MatterAction, MatterItem
from dayfold.context import Context
from dayfold.drafts.schemas import DraftResponse
from dayfold.drafts.views import load_active_drafts
from dayfold.mail.models import Message, Priority, Thread
from dayfold.scheduling.models import ProposalType
from dayfold.scheduling.schemas import ProposalResponse
from dayfold.scheduling.views import load_pending_proposals
from dayfold.users.models import User

MAX_MATTER_COUNT = 5
RECENT_MAIL_AGE = timedelta(hours=48)


async def select_matter_thread_ids(context: Context, user_id: UUID) -> list[UUID]:
    """Select the high-priority threads on Home, then recent normal ones that need a reply."""
    high_ids = await _list_newest_thread_ids(context, user_id, Thread.priority == Priority.HIGH)
    normal_ids = await _list_newest_thread_ids(
        context,
        user_id,
        (Thread.priority == Priority.NORMAL)
        & Thread.needs_reply
        & (Thread.home_at >= context.get_now() - RECENT_MAIL_AGE),
    )
    return [*high_ids, *normal_ids][:MAX_MATTER_COUNT]


async def load_stored_matters(context: Context, brief: Brief) -> dict[UUID, BriefMatter]:
    """Map each thread ID that was selected at generation to its row, in display order."""
    matters = await context.session.scalars(
        select(BriefMatter).where(BriefMatter.brief_id == brief.id).order_by(BriefMatter.sort_index)
    )
    return {matter.thread_id: matter for matter in matters}


async def list_matters(
    context: Context, user: User, stored_matters: Mapping[UUID, BriefMatter]
) -> list[MatterItem]:
    """List `stored_matters` and the threads that have come to matter since; done ones go last."""
    current_ids = await select_matter_thread_ids(context, user.id)
    thread_ids = list(dict.fromkeys([*stored_matters, *current_ids]))
    titles = {thread_id: matter.title for thread_id, matter in stored_matters.items()}
    drafts = await load_active_drafts(context, user, thread_ids)
    proposals = await load_pending_proposals(context, user.id, thread_ids)
    rows = await context.session.execute(
        select(Thread, Message)
        .join(Message, Message.id == Thread.display_message_id)
        .where(Thread.id.in_(thread_ids))
    )
    items = [
        MatterItem(
            thread_id=thread.id,
            title=titles.get(thread.id) or thread.subject,
            subject=thread.subject,
            sender=message.correspondent,
            priority=thread.priority,
            reason=thread.reason,
            action=_get_action(drafts.get(thread.id), proposals.get(thread.id)),
            is_done=thread.home_at is None,
        )
        for thread, message in rows
    ]
    return sorted(items, key=lambda item: (item.is_done, thread_ids.index(item.thread_id)))


async def _list_newest_thread_ids(
    context: Context, user_id: UUID, condition: ColumnElement[bool]
) -> list[UUID]:
    # ix_threads_home is ordered per account, so a lateral join avoids sorting every thread.
    newest = (
        select(Thread.id, Thread.home_at)
        .where(Thread.account_id == MailAccount.id, Thread.home_at.is_not(None), condition)
        .order_by(Thread.home_at.desc(), Thread.id.desc())
        .limit(MAX_MATTER_COUNT)
        .lateral()
    )
    thread_ids = await context.session.scalars(
        select(newest.c.id)
        .join_from(MailAccount, newest, true())
        .where(MailAccount.user_id == user_id)
        .order_by(newest.c.home_at.desc(), newest.c.id.desc())
        .limit(MAX_MATTER_COUNT)
    )
    return list(thread_ids)


def _get_action(draft: DraftResponse | None, proposal: ProposalResponse | None) -> MatterAction:
    if proposal is not None:
        return MatterAction.RESCHEDULE if proposal.type == ProposalType.MOVE else MatterAction.BOOK
    if draft is not None and draft.approval_mode is not None:
        return MatterAction.APPROVE_DRAFT
    return MatterAction.OPEN
