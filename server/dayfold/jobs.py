"""Declarations of background jobs. `dayfold.tasks` binds them to their handlers."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol
from uuid import UUID

DEFAULT_TIMEOUT_SECONDS = 120


class Queue(StrEnum):
    """Each queue has its own worker, so that an import never delays a send."""

    OUTBOX = "outbox"
    DEFAULT = "default"
    IMPORT = "import"


@dataclass(frozen=True)
class Job:
    name: str
    queue: Queue = Queue.DEFAULT
    timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS


@dataclass(frozen=True)
class JobRequest:
    """A request to run `job`. Its only argument is an ID, so mail never enters the broker."""

    job: Job
    record_id: UUID
    delay_seconds: float = 0
    # For polls, which come for every account at once. Other jobs of the queue overtake them.
    is_low_priority: bool = False


class JobQueue(Protocol):
    async def enqueue(self, requests: Sequence[JobRequest]) -> None: ...
