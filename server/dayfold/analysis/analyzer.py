"""One AI call and the transaction that stores its result. Several calls run concurrently."""

import asyncio
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager

import structlog

from dayfold.analysis.bulk_task import BULK_RANKING_TASK
from dayfold.analysis.claims import (
    dequeue_analyzed_messages,
    lock_unfinished_messages,
    schedule_retry,
)
from dayfold.analysis.inputs import (
    build_analysis_input,
    build_bulk_input,
    list_known_items,
    list_later_messages,
)
from dayfold.analysis.message_task import ANALYSIS_TASK, AnalysisAnswer, AnalysisInput
from dayfold.analysis.preferences import AnalysisPreferences
from dayfold.analysis.results import Ranking, request_reply, store_memory, store_rankings
from dayfold.context import Context, Runtime
from dayfold.integrations.ai.errors import (
    AiError,
    AiInvalidAnswerError,
    AiRateLimitError,
    AiUnavailableError,
)
from dayfold.mail.models import Message
from dayfold.mail.threads import refresh_threads
from dayfold.memory.counterparts import find_counterpart
from dayfold.memory.extraction import MemorySource
from dayfold.memory.models import MemoryItem, MemoryKind
from dayfold.triage.priorities import lock_triage

logger = structlog.get_logger()


class Analyzer:
    def __init__(
        self, runtime: Runtime, preferences: AnalysisPreferences, is_backlog: bool
    ) -> None:
        self.is_service_available = True
        self._runtime = runtime
        self._ai = runtime.integrations.ai
        self._preferences = preferences
        self._is_backlog = is_backlog
        self._database_lock = asyncio.Lock()
        # A separate lock, because scheduling calls the provider and must not delay rankings.
        self._reply_lock = asyncio.Lock()

    async def analyze_message(self, message: Message) -> None:
        """`message` stays queued until its reply is requested, so a crash loses no draft."""
        try:
            answer = await self._analyze_and_store(message)
        except AiError as error:
            await self._record_failure([message], error)
            return
        async with self._reply_lock, self._runtime.open_context() as context:
            await request_reply(context, message.id, answer.meeting_request)
            await context.commit()
            await dequeue_analyzed_messages(context, [message.id])

    async def rank_bulk_messages(self, messages: Sequence[Message]) -> None:
        bulk_input = build_bulk_input(messages, self._preferences.priorities)
        try:
            answer = await self._ai.complete(BULK_RANKING_TASK, bulk_input, self._is_backlog)
        except AiError as error:
            await self._record_failure(messages, error)
            return

        rankings = {
            messages[ranking.index].id: Ranking(ranking.score, ranking.reason)
            for ranking in answer.rankings
            if 0 <= ranking.index < len(messages)
        }
        async with self._open_context() as context:
            await store_rankings(context, self._preferences.user.id, rankings)
            await dequeue_analyzed_messages(context, rankings)
        if omitted := [message for message in messages if message.id not in rankings]:
            await self._record_failure(omitted, AiInvalidAnswerError("AI answer omits messages"))

    async def _analyze_and_store(self, message: Message) -> AnalysisAnswer:
        preferences = self._preferences
        while True:
            async with self._open_context() as context:
                await lock_triage(context, message.user_id)
                known = await list_known_items(context, preferences, message, MemoryKind.COMMITMENT)
                analysis_input = await build_analysis_input(context, preferences, message, known)
            answer = await self._ai.complete(ANALYSIS_TASK, analysis_input, self._is_backlog)
            if preferences.is_from_user(message):
                answer.needs_reply, answer.meeting_request = False, None
            async with self._open_context() as context:
                if not await self._is_outdated(context, message, analysis_input, answer):
                    await self._store_answer(context, message, known, answer)
                    return answer

    async def _is_outdated(
        self, context: Context, message: Message, sent_input: AnalysisInput, answer: AnalysisAnswer
    ) -> bool:
        """Return whether mail that arrived during the AI call may fulfill a promise in `answer`."""
        if all(commitment.is_fulfilled for commitment in answer.commitments):
            return False
        # Mail stored after this check waits for the lock, so its own analysis knows the promise.
        await lock_triage(context, message.user_id)
        later_messages = await list_later_messages(context, self._preferences, message)
        return later_messages != sent_input.later_messages

    async def _store_answer(
        self, context: Context, message: Message, known: list[MemoryItem], answer: AnalysisAnswer
    ) -> None:
        ranking = Ranking(answer.score, answer.reason, answer.needs_reply)
        if not await store_rankings(context, message.user_id, {message.id: ranking}):
            return
        fulfilled_ids = [
            item.id for index, item in enumerate(known) if index in answer.fulfilled_commitments
        ]
        if contact := find_counterpart(message, self._preferences.own_addresses):
            await store_memory(context, MemorySource(message, contact), answer, fulfilled_ids)

    async def _record_failure(self, messages: Sequence[Message], error: AiError) -> None:
        logger.warning("analysis_failed", message_count=len(messages), reason=str(error))
        if isinstance(error, AiRateLimitError | AiUnavailableError):
            self.is_service_available = False
        async with self._open_context() as context:
            failed = await lock_unfinished_messages(context, [message.id for message in messages])
            schedule_retry(context, failed, error)
            await refresh_threads(context, [message.thread_id for message in failed])

    @asynccontextmanager
    async def _open_context(self) -> AsyncIterator[Context]:
        """Open one transaction at a time, so that concurrent calls share a single connection."""
        async with self._database_lock, self._runtime.open_context() as context:
            yield context
