"""The Celery application that runs jobs and schedules with a runtime from an entry point."""

import asyncio
import time
from collections.abc import Awaitable, Callable
from functools import cached_property
from uuid import UUID

import structlog
from celery import Celery

from dayfold.broker import create_celery_app
from dayfold.context import Context, Runtime
from dayfold.settings import Settings
from dayfold.task_registry import TASKS
from dayfold.tasks import PeriodicTask, Task

Handler = Callable[[Context], Awaitable[object]]

logger = structlog.get_logger()


class TaskRunner:
    """Runs async handlers on one event loop and one runtime, both created after the fork."""

    def __init__(self, build_runtime: Callable[[], Runtime]) -> None:
        self._build_runtime = build_runtime
        self._loop_runner = asyncio.Runner()

    @cached_property
    def _runtime(self) -> Runtime:
        return self._build_runtime()

    def run_handler(self, name: str, handler: Handler, timeout_seconds: float) -> None:
        self._loop_runner.run(self._run_in_context(name, handler, timeout_seconds))

    async def _run_in_context(self, name: str, handler: Handler, timeout_seconds: float) -> None:
        structlog.contextvars.bind_contextvars(task=name)
        start_time = time.perf_counter()
        try:
            # Celery's own time limit would leave the coroutine to resume inside the next task.
            async with asyncio.timeout(timeout_seconds), self._runtime.open_context() as context:
                await handler(context)
        except Exception:
            logger.exception("task_failed")
        else:
            duration_ms = round((time.perf_counter() - start_time) * 1000, 1)
            logger.info("task_finished", duration_ms=duration_ms)


def _register_job(celery_app: Celery, runner: TaskRunner, task: Task) -> None:
    @celery_app.task(name=task.job.name, shared=False)
    def run_job(record_id: str) -> None:
        runner.run_handler(
            task.job.name,
            lambda context: task.handler(context, UUID(record_id)),
            task.job.timeout_seconds,
        )


def _register_periodic_task(celery_app: Celery, runner: TaskRunner, task: PeriodicTask) -> None:
    @celery_app.task(name=task.name, shared=False)
    def run_periodic_task() -> None:
        runner.run_handler(task.name, task.handler, task.timeout_seconds)

    celery_app.conf.beat_schedule[task.name] = {
        "task": task.name,
        "schedule": task.interval_seconds,
        # The next run replaces one that waited a whole interval in the queue.
        "options": {"queue": task.queue.value, "expires": task.interval_seconds},
    }


def create_worker_application(settings: Settings, build_runtime: Callable[[], Runtime]) -> Celery:
    celery_app = create_celery_app(settings)
    runner = TaskRunner(build_runtime)
    for task in TASKS:
        if isinstance(task, Task):
            _register_job(celery_app, runner, task)
        else:
            _register_periodic_task(celery_app, runner, task)
    return celery_app
