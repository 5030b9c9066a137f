"""Stores the AI's answers and passes them on to memory, scheduling and drafts."""

from collections.abc import Mapping
from datetime import datetime, time
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from dayfold.agents.configs import FollowUpConfig, TriageConfig
from dayfold.agents.service import get_agent
from dayfold.analysis.claims import lock_unfinished_messages
from dayfold.analysis.message_task import AnalysisAnswer, CommitmentAnswer
from dayfold.context import Context
from dayfold.drafts.generation import request_background_draft
from dayfold.insights.models import ActionType
from dayfold.insights.service import record_time_saved
from dayfold.local_time import convert_local_time_to_utc
from dayfold.mail.classification import is_answerable
from dayfold.mail.models import AnalysisStatus, Message, MessageState
from dayfold.mail.threads import refresh_threads
from dayfold.memory import extraction
from dayfold.memory.extraction import ExtractedCommitment, MemorySource
from dayfold.scheduling.meeting_request import MeetingRequest
from dayfold.scheduling.requests import handle_meeting_request
from dayfold.triage.priorities import lock_triage, resolve_priority
from dayfold.triage.rules import load_priority_rules
from dayfold.users.service import get_user

MAX_ITEM_COUNT_PER_MESSAGE = 3
END_OF_DAY = time(23, 59)


class Ranking(NamedTuple):
    score: int
    reason: str
    needs_reply: bool = False


async def store_rankings(
    context: Context, user_id: UUID, rankings: Mapping[UUID, Ranking]
) -> list[Message]:
    """Store `rankings`, and return the messages that had no result before."""
    await lock_triage(context, user_id)
    messages = await lock_unfinished_messages(context, rankings)
    for message in messages:
        message.analysis_status = AnalysisStatus.DONE
        message.needs_reply = rankings[message.id].needs_reply and is_answerable(message)

    if (await get_agent(context, user_id, TriageConfig)).enabled:
        rules = await load_priority_rules(context, user_id)
        incoming = [message for message in messages if not message.is_outgoing]
        for message in incoming:
            ranking = rankings[message.id]
            message.priority_score = ranking.score
            message.reason = ranking.reason
            message.priority = resolve_priority(rules, message.sender_address, ranking.score)
        message_ids = [message.id for message in incoming]
        await record_time_saved(context, user_id, ActionType.TRIAGE, message_ids)

    await refresh_threads(context, [message.thread_id for message in messages])
    return messages


async def store_memory(
    context: Context, source: MemorySource, answer: AnalysisAnswer, fulfilled_ids: list[UUID]
) -> None:
    user = await get_user(context, source.message.user_id)
    if answer.summary:
        await extraction.store_summary(context, source, answer.summary)
    for fact in filter(None, answer.facts[:MAX_ITEM_COUNT_PER_MESSAGE]):
        await extraction.store_fact(context, source, fact)
    if not (await get_agent(context, user.id, FollowUpConfig)).enabled:
        return

    await extraction.complete_commitments(context, source.message, fulfilled_ids)
    for commitment in answer.commitments[:MAX_ITEM_COUNT_PER_MESSAGE]:
        if commitment.text:
            due_at = _get_due_time(commitment, user.zone)
            extracted = ExtractedCommitment(commitment.text, due_at, commitment.is_fulfilled)
            await extraction.store_commitment(context, source, extracted)
    if source.message.is_outgoing and answer.open_question:
        await extraction.store_question(context, source, answer.open_question)


async def request_reply(
    context: Context, message_id: UUID, meeting_request: MeetingRequest | None
) -> None:
    """Offer the message to scheduling, then to drafts. Both answer only a thread's latest."""
    message = await context.session.get(Message, message_id)
    if message is None or message.state != MessageState.NEW:
        return
    user = await get_user(context, message.user_id)
    if meeting_request and await handle_meeting_request(context, user, message, meeting_request):
        return
    await request_background_draft(context, user, message)


def _get_due_time(commitment: CommitmentAnswer, zone: ZoneInfo) -> datetime | None:
    if commitment.due_date is None:
        return None
    local_time = datetime.combine(commitment.due_date, commitment.due_time or END_OF_DAY)
    return convert_local_time_to_utc(local_time, zone)
