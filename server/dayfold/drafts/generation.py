"""Decides which drafts are written in the background, and queues them."""

from collections.abc import Sequence
from datetime import timedelta

from dayfold.accounts.access import get_account, is_account_writable
from dayfold.accounts.models import MailAccount
from dayfold.context import Context
from dayfold.drafts.composition import build_reply_draft
from dayfold.drafts.editing import withdraw_draft
from dayfold.drafts.jobs import GENERATE_BACKLOG_DRAFT, GENERATE_DRAFT
from dayfold.drafts.models import Draft, DraftKind, DraftStatus
from dayfold.drafts.reply_defaults import find_reply_source
from dayfold.drafts.store import (
    has_active_draft,
    insert_draft,
    list_source_drafts,
)
from dayfold.drafts.usage import is_exhausted, load_usage
from dayfold.drafts.writer import is_agent_enabled
from dayfold.mail.classification import is_answerable
from dayfold.mail.copies import find_copy_id
from dayfold.mail.models import AnalysisStatus, Message, MessageState, Priority
from dayfold.mail.threads import list_thread_messages
from dayfold.triage.priorities import lock_triage
from dayfold.triage.private_senders import load_private_sender_filter
from dayfold.users.models import User

MAX_MESSAGE_AGE = timedelta(hours=48)


async def request_background_draft(
    context: Context, user: User, message: Message, scheduling_note: str | None = None
) -> Draft | None:
    """Queue a reply in the thread of the analyzed `message`, if the rules call for one."""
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
    if scheduling_note is None and await _is_drafted_in_other_account(context, source):
        return None
    earlier_drafts = await list_source_drafts(context, source.id, DraftKind.REPLY)
    # A message is drafted again only to state different times.
    if any(scheduling_note in (None, draft.scheduling_note) for draft in earlier_drafts):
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
        or not await is_drafting_allowed(context, account, kind)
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


async def is_drafting_allowed(context: Context, account: MailAccount, kind: DraftKind) -> bool:
    is_enabled = await is_agent_enabled(context, account.user_id, kind)
    return is_enabled and await is_account_writable(context, account)


def _is_reply_due(messages: Sequence[Message], source: Message, analyzed: Message) -> bool:
    if source.id != analyzed.id and source.analysis_status is AnalysisStatus.PENDING:
        return False
    return any(message.needs_reply and message.state is MessageState.NEW for message in messages)


async def _is_drafted_in_other_account(context: Context, source: Message) -> bool:
    copy_id = await find_copy_id(context, source)
    if copy_id is None:
        return False
    # Two workers can analyze the copies at the same time.
    await lock_triage(context, source.user_id)
    return bool(await list_source_drafts(context, copy_id, DraftKind.REPLY))


async def _is_within_tier(context: Context, user: User, messages: Sequence[Message]) -> bool:
    """A limited allowance is spent in the background only on high-priority mail."""
    usage = await load_usage(context, user)
    is_high_priority = any(
        message.priority is Priority.HIGH and message.state is MessageState.NEW
        for message in messages
    )
    return usage.limit is None or (is_high_priority and not is_exhausted(usage))
