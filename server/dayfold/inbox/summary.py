"""The counts in Home's header."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, func, select

from dayfold.accounts.models import MailAccount
from dayfold.context import Context
from dayfold.inbox.rows import InboxScope
from dayfold.inbox.schemas import InboxSummary
from dayfold.mail.models import Priority, Thread
from dayfold.scheduling.models import Proposal, ProposalOrigin, ProposalStatus
from dayfold.scheduling.views import list_visible_proposals

# Keeps the cost of a count independent of the size of the mailbox.
MAX_COUNT = 1_000


async def get_summary(context: Context, scope: InboxScope, account_id: UUID | None) -> InboxSummary:
    """`account_id` filters the counts of Home's rows. The others cover every account."""
    account_ids = scope.list_account_ids(account_id)
    writable_account_ids = scope.writable_account_ids.intersection(account_ids)
    is_listed = Thread.account_id.in_(account_ids)
    is_high, is_low = Thread.priority == Priority.HIGH, Thread.priority == Priority.LOW
    result = await context.session.execute(
        select(
            _count_rows(
                is_listed,
                Thread.priority.in_([Priority.HIGH, Priority.NORMAL]),
                Thread.home_at >= scope.recent_since,
                is_high | Thread.needs_reply,
            ).label("needs_you_count"),
            _count_rows(is_listed, is_high, Thread.home_at < scope.recent_since).label(
                "older_high_priority_count"
            ),
            _count_rows(
                Thread.account_id.in_(writable_account_ids), is_low, Thread.home_at.is_not(None)
            ).label("low_priority_count"),
            _select_latest_time(writable_account_ids, is_low).label("latest_low_priority_at"),
            _count_rows(Thread.user_id == scope.user.id, Thread.snoozed_until.is_not(None)).label(
                "snoozed_count"
            ),
        )
    )
    proposals = await list_visible_proposals(
        context, scope.user.id, Proposal.account_id.in_(writable_account_ids)
    )
    return InboxSummary(
        **result.mappings().one(),
        conflict_proposals=[
            proposal
            for proposal in proposals
            if proposal.origin is ProposalOrigin.CONFLICT and proposal.can_accept
        ],
        failed_proposals=[
            proposal
            for proposal in proposals
            if proposal.status is ProposalStatus.FAILED
            or (proposal.status is ProposalStatus.PENDING and proposal.taken_start)
        ],
    )


def _count_rows(*conditions: ColumnElement[bool]) -> ScalarSelect[int]:
    rows = select(1).where(*conditions).limit(MAX_COUNT).subquery()
    return select(func.count()).select_from(rows).scalar_subquery()


def _select_latest_time(
    account_ids: set[UUID], condition: ColumnElement[bool]
) -> ScalarSelect[datetime | None]:
    # One maximum per account, because only that is a single index lookup.
    account_maximum = select(func.max(Thread.home_at)).where(
        Thread.account_id == MailAccount.id, condition
    )
    return (
        select(func.max(account_maximum.scalar_subquery()))
        .where(MailAccount.id.in_(account_ids))
        .scalar_subquery()
    )
