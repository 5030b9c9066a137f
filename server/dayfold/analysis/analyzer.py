"""One AI call and the transaction that stores its result. Several calls run concurrently."""

import asyncio
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager

import structlog

from dayfold.analysis.bulk_task import BULK_RANKING_TASK
from dayfold.analysis.claims import lock_unfinished_messages, schedule_retry
from dayfold.analysis.inputs import build_analysis_input, build_bulk_input, list_known_items
from dayfold.analysis.message_task import ANALYSIS_TASK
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
from dayfold.memory.models import MemoryKind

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
        preferences = self._preferences
        async with self._open_context() as context:
            known = await list_known_items(context, preferences, message, MemoryKind.COMMITMENT)
            analysis_input = await build_analysis_input(context, preferences, message, known)
        try:
            answer = await self._ai.complete(ANALYSIS_TASK, analysis_input, self._is_backlog)
        except AiError as error:
            await self._record_failure([message], error)
            return

        ranking = Ranking(answer.score, answer.reason, answer.needs_reply)
        fulfilled_ids = [
            item.id for index, item in enumerate(known) if index in answer.fulfilled_commitments
        ]
        contact = find_counterpart(message, preferences.own_addresses)
        async with self._open_context() as context:
            if not await store_rankings(context, message.user_id, {message.id: ranking}):
                return
            if contact is not None:
                await store_memory(context, MemorySource(message, contact), answer, fulfilled_ids)
        async with self._reply_lock, self._runtime.open_context() as context:
            await request_reply(context, message.id, answer.meeting_request)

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
        if omitted := [message for message in messages if message.id not in rankings]:
            await self._record_failure(omitted, AiInvalidAnswerError("AI answer omits messages"))

    async def _record_failure(self, messages: Sequence[Message], error: AiError) -> None:
        logger.warning("analysis_failed", message_count=len(messages), cause=str(error))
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
