"""Bindings of jobs and schedules to async service functions."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from uuid import UUID

from dayfold.context import Context
from dayfold.jobs import DEFAULT_TIMEOUT_SECONDS, Job, Queue


@dataclass(frozen=True)
class Task:
    job: Job
    handler: Callable[[Context, UUID], Awaitable[object]]


@dataclass(frozen=True)
class PeriodicTask:
    name: str
    handler: Callable[[Context], Awaitable[object]]
    interval_seconds: float
    queue: Queue = Queue.DEFAULT
    timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS
