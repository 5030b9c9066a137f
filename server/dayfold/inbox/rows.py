"""Composition of list rows from threads, drafts and proposals."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import load_only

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
from dayfold.mail.models import AnalysisStatus, Message, Priority, Thread
from dayfold.scheduling.models import ProposalType
from dayfold.scheduling.schemas import ProposalResponse
from dayfold.scheduling.views import load_pending_proposals
from dayfold.users.models import User

RECENT_PERIOD = timedelta(hours=48)


@dataclass(frozen=True)
class InboxScope:
    """What every row of one response depends on."""

    user: User
    accounts: dict[UUID, MailAccount]
    writable_account_ids: set[UUID]
    is_triage_enabled: bool
    # A thread with an earlier `home_at` is below the "Older" divider.
    recent_since: datetime

    def is_older(self, thread: Thread) -> bool:
        return thread.home_at is not None and thread.home_at < self.recent_since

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
    connected_ids = {each.id for each in accounts if each.status is AccountStatus.CONNECTED}
    return InboxScope(
        user=user,
        accounts={account.id: account for account in accounts},
        writable_account_ids=connected_ids - paused_ids.keys(),
        is_triage_enabled=(await get_agent(context, user.id, TriageConfig)).enabled,
        recent_since=context.get_now() - RECENT_PERIOD,
    )


def select_row_sources() -> Select[Thread, Message]:
    """Select threads with the message that each one's row describes."""
    return (
        select(Thread, Message)
        .join(Message, Message.id == Thread.display_message_id)
        .options(
            load_only(
                *(Message.provider_message_id, Message.received_at, Message.state),
                *(Message.is_outgoing, Message.sender_name, Message.sender_address, Message.to),
                *(Message.subject, Message.snippet, Message.attachments),
            )
        )
    )


async def load_rows(
    context: Context, scope: InboxScope, query: Select[Thread, Message]
) -> list[ThreadRow]:
    """Return the user's rows of `query`, which extends `select_row_sources()`."""
    sources = await context.session.execute(query.where(Thread.user_id == scope.user.id))
    return await build_rows(context, scope, sources.all())


async def build_rows(
    context: Context, scope: InboxScope, sources: Sequence[tuple[Thread, Message]]
) -> list[ThreadRow]:
    thread_ids = [thread.id for thread, _ in sources]
    drafts = await load_active_drafts(context, scope.user, thread_ids)
    proposals = await load_pending_proposals(context, scope.user.id, thread_ids)
    return [
        _build_row(scope, thread, message, drafts.get(thread.id), proposals.get(thread.id))
        for thread, message in sources
    ]


def _build_row(
    scope: InboxScope,
    thread: Thread,
    message: Message,
    draft: DraftResponse | None,
    proposal: ProposalResponse | None,
) -> ThreadRow:
    action = _choose_action(draft, proposal)
    is_unsent = action is SuggestedAction.RESOLVE_SEND
    return ThreadRow(
        id=message.id,
        account_id=thread.account_id,
        thread_id=thread.id,
        provider_message_id=message.provider_message_id,
        sender_address=message.sender_address,
        to=[recipient.address for recipient in message.to],
        correspondent=message.correspondent,
        subject=message.subject,
        snippet=message.snippet,
        received_at=message.received_at,
        state=message.state,
        is_outgoing=message.is_outgoing,
        has_attachments=message.has_attachments,
        priority=thread.priority,
        priority_score=thread.priority_score,
        reason=thread.reason,
        ranking_status=_get_ranking_status(scope, thread, message),
        is_older=scope.is_older(thread) and not is_unsent,
        is_read=thread.is_read,
        is_read_only=thread.account_id not in scope.writable_account_ids,
        is_on_home=thread.home_at is not None or is_unsent,
        snoozed_until=thread.snoozed_until,
        woken_at=thread.woken_at,
        message_count=thread.message_count,
        message_ids=thread.archivable_message_ids,
        latest_message_id=thread.latest_message_id,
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


def _get_ranking_status(scope: InboxScope, thread: Thread, message: Message) -> RankingStatus:
    if not scope.is_triage_enabled:
        return RankingStatus.OFF
    # A sender rule sets the priority without a score.
    if thread.priority_score is not None or thread.priority is not Priority.NORMAL:
        return RankingStatus.RANKED
    if message.is_outgoing:
        return RankingStatus.OFF
    if thread.analysis_status is AnalysisStatus.PENDING:
        return RankingStatus.PENDING
    return RankingStatus.NOT_RANKED
