"""Adds messages to the analysis queue and enqueues the jobs that work through it."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from dayfold.analysis.jobs import get_analysis_job
from dayfold.context import Context
from dayfold.integrations.import_cursor import FIRST_PAGE_SIZE
from dayfold.mail.models import Message, Priority
from dayfold.mail.threads import refresh_threads
from dayfold.triage.priorities import resolve_priority
from dayfold.triage.rules import load_priority_rules

# Incremental sync also delivers old mail, such as a mailbox moved in from another provider.
MAX_NEW_MAIL_AGE = timedelta(hours=48)


async def request_analysis(
    context: Context, messages: Sequence[Message], *, is_backlog: bool
) -> None:
    """Queue newly stored `messages` of one account, and apply the sender rules to them."""
    if not messages:
        return
    now = context.get_now()
    rules = await load_priority_rules(context, messages[0].user_id)
    first_page_ids = await _find_first_page_ids(context, messages) if is_backlog else set()
    for message in messages:
        is_old = is_backlog or message.received_at < now - MAX_NEW_MAIL_AGE
        message.is_analysis_backlog = is_old and message.id not in first_page_ids
        message.analysis_due_at = now
        context.enqueue_job(get_analysis_job(message.is_analysis_backlog), message.account_id)
        if not message.is_outgoing:
            message.priority = resolve_priority(rules, message.sender_address, score=None)
    await refresh_threads(
        context, [message.thread_id for message in messages if message.priority != Priority.NORMAL]
    )


async def enqueue_due_analysis(context: Context) -> None:
    """Enqueue jobs for retries that are due, and for messages whose job was lost."""
    queues = await context.session.execute(
        select(Message.account_id, Message.is_analysis_backlog)
        .where(Message.analysis_due_at <= context.get_now())
        .distinct()
    )
    for account_id, is_backlog in queues:
        context.enqueue_job(get_analysis_job(is_backlog), account_id)


async def _find_first_page_ids(context: Context, messages: Sequence[Message]) -> set[UUID]:
    """Return those of `messages` that fill an account's first rows, which the user waits for."""
    earlier_ids = await context.session.scalars(
        select(Message.id)
        .where(
            Message.account_id == messages[0].account_id,
            Message.id.not_in([message.id for message in messages]),
        )
        .limit(FIRST_PAGE_SIZE)
    )
    free_row_count = FIRST_PAGE_SIZE - len(earlier_ids.all())
    newest_first = sorted(messages, key=lambda message: message.received_at, reverse=True)
    return {message.id for message in newest_first[:free_row_count]}
