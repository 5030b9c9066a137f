"""Composition of list rows from threads, drafts and proposals."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, select

from dayfold.accounts.access import get_pause_reasons, list_accounts
from dayfold.accounts.models import AccountStatus, MailAccount
from dayfold.agents.configs import TriageConfig
from dayfold.agents.service import get_agent
from dayfold.context import Context
from dayfold.drafts.models import UNSENT_STATUSES
from dayfold.drafts.schemas import DraftResponse
from dayfold.drafts.views import load_active_drafts
from dayfold.errors import NotFoundError
from dayfold.inbox.schemas import RankingStatus, SuggestedAction, ThreadRow
from dayfold.mail.addresses import Participant, choose_correspondent
from dayfold.mail.models import AnalysisStatus, Message, Priority, Thread, has_listed_attachment
from dayfold.scheduling.models import ProposalType
from dayfold.scheduling.schemas import ProposalResponse
from dayfold.scheduling.views import load_pending_proposals
from dayfold.users.models import User

RECENT_PERIOD = timedelta(hours=48)

RowSource = Row[*tuple[Any, ...]]
RowQuery = Select[*tuple[Any, ...]]

# Threads with the message that each one's row describes. Columns load much faster than entities.
ROW_QUERY: RowQuery = select(
    *(Message.id, Message.thread_id, Message.account_id, Message.provider_message_id),
    *(Message.received_at, Message.state, Message.is_outgoing),
    *(Message.sender_name, Message.sender_address, Message.to),
    *(Message.subject, Message.snippet, Message.attachments),
    *(Thread.priority, Thread.priority_score, Thread.reason, Thread.analysis_status),
    *(Thread.home_at, Thread.snoozed_until, Thread.woken_at, Thread.is_read, Thread.needs_reply),
    *(Thread.message_count, Thread.archivable_message_ids, Thread.latest_message_id),
).join_from(Thread, Message, Message.id == Thread.display_message_id)


@dataclass(frozen=True)
class InboxScope:
    """What every row of one response depends on."""

    user: User
    accounts: dict[UUID, MailAccount]
    writable_account_ids: set[UUID]
    is_triage_enabled: bool
    # A thread with an earlier `home_at` is below the "Older" divider.
    recent_since: datetime

    def is_older(self, source: RowSource) -> bool:
        return source.home_at is not None and source.home_at < self.recent_since

    def list_account_ids(self, account_id: UUID | None) -> list[UUID]:
        """Apply the optional filter `account_id` to the user's accounts."""
        if account_id is None:
            return list(self.accounts)
        if account_id not in self.accounts:
            raise NotFoundError(f"Account {account_id} does not exist")
        return [account_id]


async def load_scope(context: Context, user: User) -> InboxScope:
    accounts = await list_accounts(context, user.id)
    paused_ids = await get_pause_reasons(context, user, accounts)
    connected_ids = {
        account.id for account in accounts if account.status is AccountStatus.CONNECTED
    }
    return InboxScope(
        user=user,
        accounts={account.id: account for account in accounts},
        writable_account_ids=connected_ids - paused_ids.keys(),
        is_triage_enabled=(await get_agent(context, user.id, TriageConfig)).enabled,
        recent_since=context.get_now() - RECENT_PERIOD,
    )


async def load_rows(context: Context, scope: InboxScope, query: RowQuery) -> list[ThreadRow]:
    """Return the user's rows of `query`, which extends `ROW_QUERY`."""
    sources = await context.session.execute(query.where(Thread.user_id == scope.user.id))
    return await build_rows(context, scope, sources.all())


async def build_rows(
    context: Context, scope: InboxScope, sources: Sequence[RowSource]
) -> list[ThreadRow]:
    thread_ids = [source.thread_id for source in sources]
    drafts = await load_active_drafts(context, scope.user, thread_ids)
    proposals = await load_pending_proposals(context, scope.user.id, thread_ids)
    return [
        _build_row(scope, source, drafts.get(source.thread_id), proposals.get(source.thread_id))
        for source in sources
    ]


def _build_row(
    scope: InboxScope,
    source: RowSource,
    draft: DraftResponse | None,
    proposal: ProposalResponse | None,
) -> ThreadRow:
    action = _choose_action(draft, proposal)
    is_unsent = action is SuggestedAction.RESOLVE_SEND
    sender = Participant(name=source.sender_name, address=source.sender_address)
    return ThreadRow(
        id=source.id,
        account_id=source.account_id,
        thread_id=source.thread_id,
        provider_message_id=source.provider_message_id,
        sender_address=source.sender_address,
        to=[recipient.address for recipient in source.to],
        correspondent=choose_correspondent(sender, source.to, source.is_outgoing),
        subject=source.subject,
        snippet=source.snippet,
        received_at=source.received_at,
        state=source.state,
        is_outgoing=source.is_outgoing,
        has_attachments=has_listed_attachment(source.attachments),
        priority=source.priority,
        priority_score=source.priority_score,
        reason=source.reason,
        ranking_status=_get_ranking_status(scope, source),
        needs_you=_needs_user(scope, source),
        is_older=scope.is_older(source) and not is_unsent,
        is_read=source.is_read,
        is_read_only=source.account_id not in scope.writable_account_ids,
        is_on_home=source.home_at is not None or is_unsent,
        snoozed_until=source.snoozed_until,
        woken_at=source.woken_at,
        message_count=source.message_count,
        message_ids=source.archivable_message_ids,
        latest_message_id=source.latest_message_id,
        suggested_action=action,
        approval_mode=draft.approval_mode if draft else None,
        draft=draft,
        proposal=proposal,
    )


def _choose_action(
    draft: DraftResponse | None, proposal: ProposalResponse | None
) -> SuggestedAction:
    if draft and draft.status in UNSENT_STATUSES:
        return SuggestedAction.RESOLVE_SEND
    if proposal and proposal.type is ProposalType.MOVE:
        return SuggestedAction.RESCHEDULE
    if proposal:
        return SuggestedAction.BOOK
    if draft and draft.approval_mode:
        return SuggestedAction.APPROVE_DRAFT
    return SuggestedAction.ARCHIVE


def _needs_user(scope: InboxScope, source: RowSource) -> bool:
    if source.home_at is None or scope.is_older(source) or source.priority is Priority.LOW:
        return False
    return source.priority is Priority.HIGH or bool(source.needs_reply)


def _get_ranking_status(scope: InboxScope, source: RowSource) -> RankingStatus:
    if not scope.is_triage_enabled:
        return RankingStatus.OFF
    # A sender rule sets the priority without a score.
    if source.priority_score is not None or source.priority is not Priority.NORMAL:
        return RankingStatus.RANKED
    if source.is_outgoing:
        return RankingStatus.OFF
    if source.analysis_status is AnalysisStatus.PENDING:
        return RankingStatus.PENDING
    return RankingStatus.NOT_RANKED
