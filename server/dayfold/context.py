"""The resources of a process (`Runtime`) and of one request or job (`Context`)."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

import structlog
from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError
from redis.asyncio import Redis
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from dayfold.changes import Change, Topic, get_change_channel
from dayfold.clock import Clock
from dayfold.integrations.registry import Integrations
from dayfold.jobs import Job, JobQueue, JobRequest
from dayfold.settings import Settings

logger = structlog.get_logger()


@dataclass(frozen=True)
class Runtime:
    settings: Settings
    clock: Clock
    engine: AsyncEngine
    redis: Redis
    job_queue: JobQueue
    integrations: Integrations

    @asynccontextmanager
    async def open_context(self) -> AsyncIterator["Context"]:
        """Yield a context that commits on normal exit and rolls back on an exception."""
        async with AsyncSession(self.engine, expire_on_commit=False) as session:
            context = Context(self, session)
            yield context
            await context.commit()

    async def close(self) -> None:
        await self.engine.dispose()
        await self.redis.aclose()


class Context:
    """A database session, with the jobs and change notifications that wait for its commit."""

    def __init__(self, runtime: Runtime, session: AsyncSession) -> None:
        self.runtime = runtime
        self.session = session
        self.settings = runtime.settings
        self.redis = runtime.redis
        self.integrations = runtime.integrations
        self._job_requests: list[JobRequest] = []
        self._changes: set[tuple[UUID, Change]] = set()

    def get_now(self) -> datetime:
        return self.runtime.clock.get_now()

    def enqueue_job(
        self, job: Job, record_id: UUID, delay_seconds: float = 0, *, is_low_priority: bool = False
    ) -> None:
        self._job_requests.append(JobRequest(job, record_id, delay_seconds, is_low_priority))

    def publish_change(self, user_id: UUID, topic: Topic, record_id: UUID | None = None) -> None:
        self._changes.add((user_id, Change(topic=topic, id=record_id)))

    async def commit(self) -> None:
        """Commit the transaction, then publish its jobs and change notifications."""
        await self.session.commit()
        try:
            await self._publish_pending()
        except (RedisError, BrokerError):
            # The data is committed: sweeps recover the jobs, and devices refetch on reconnect.
            logger.exception("publish_failed")
        self._discard_pending()

    async def rollback(self) -> None:
        await self.session.rollback()
        self._discard_pending()

    async def _publish_pending(self) -> None:
        if self._job_requests:
            unique_requests = list(dict.fromkeys(self._job_requests))
            await self.runtime.job_queue.enqueue(unique_requests)
        if self._changes:
            pipeline = self.redis.pipeline(transaction=False)
            for user_id, change in self._changes:
                channel = get_change_channel(self.settings.redis_key_prefix, user_id)
                pipeline.publish(channel, change.model_dump_json())
            await pipeline.execute()

    def _discard_pending(self) -> None:
        self._job_requests.clear()
        self._changes.clear()
