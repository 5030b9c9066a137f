"""One analysis job: a single round of concurrent AI calls, so that it frees its worker soon."""

import asyncio
from collections.abc import Sequence
from uuid import UUID

from dayfold.analysis.analyzer import Analyzer
from dayfold.analysis.claims import claim_due_messages, skip_analysis
from dayfold.analysis.jobs import get_analysis_job
from dayfold.analysis.preferences import AnalysisPreferences, load_preferences
from dayfold.context import Context
from dayfold.mail.models import Message, MessageCategory
from dayfold.mail.threads import refresh_threads

PERSONAL_BATCH_SIZE = 10
BULK_BATCH_SIZE = 20


async def analyze_batch(context: Context, account_id: UUID, *, is_backlog: bool) -> None:
    """Analyze the newest due messages of `account_id`, and enqueue a job for the next ones."""
    in_queue = (Message.account_id == account_id) & (Message.is_analysis_backlog == is_backlog)
    is_personal = Message.category == MessageCategory.PERSONAL
    personal = await claim_due_messages(context, in_queue & is_personal, PERSONAL_BATCH_SIZE)
    bulk = await claim_due_messages(context, in_queue & ~is_personal, BULK_BATCH_SIZE)
    if not personal and not bulk:
        return
    is_full_batch = len(personal) == PERSONAL_BATCH_SIZE or len(bulk) == BULK_BATCH_SIZE

    preferences = await load_preferences(context, (personal or bulk)[0].user_id)
    personal = await _skip_unneeded_messages(context, preferences, personal)
    bulk = await _skip_unneeded_messages(context, preferences, bulk)
    await context.commit()

    analyzer = Analyzer(context.runtime, preferences, is_backlog)
    # With return_exceptions, an unexpected error in one call does not discard the others.
    outcomes = await asyncio.gather(
        *(analyzer.analyze_message(message) for message in personal),
        *(analyzer.rank_bulk_messages(group) for group in _group_bulk_messages(bulk)),
        return_exceptions=True,
    )
    if errors := [outcome for outcome in outcomes if isinstance(outcome, Exception)]:
        raise ExceptionGroup(f"Analysis failed for account {account_id}", errors)
    # After a rate limit or an outage, the periodic sweep resumes the queue.
    if is_full_batch and analyzer.is_service_available:
        context.enqueue_job(get_analysis_job(is_backlog), account_id)


async def _skip_unneeded_messages(
    context: Context, preferences: AnalysisPreferences, messages: Sequence[Message]
) -> list[Message]:
    """Finish the messages that need no analysis, and return the others."""
    skipped = [message for message in messages if not preferences.needs_analysis(message)]
    for message in skipped:
        skip_analysis(message)
    await refresh_threads(context, [message.thread_id for message in skipped])
    return [message for message in messages if message not in skipped]


def _group_bulk_messages(messages: list[Message]) -> list[list[Message]]:
    """Halve the group size with each retry, which isolates a message that makes its call fail."""
    retry_count = max((message.analysis_attempt_count - 1 for message in messages), default=0)
    group_size = max(BULK_BATCH_SIZE // 2**retry_count, 1)
    return [messages[index : index + group_size] for index in range(0, len(messages), group_size)]
