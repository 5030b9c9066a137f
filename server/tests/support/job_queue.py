from datetime import timedelta

from dayfold.task_registry import TASKS
from dayfold.tasks import PeriodicTask, Task

MAX_JOB_COUNT = 5000

JOB_HANDLERS = {task.job.name: task.handler for task in TASKS if isinstance(task, Task)}
PERIODIC_HANDLERS = {task.name: task.handler for task in TASKS if isinstance(task, PeriodicTask)}


class ManualJobQueue:
    """Holds published jobs until a test runs them."""

    def __init__(self, clock):
        self.runtime = None
        self._clock = clock
        self._scheduled = []

    @property
    def requests(self):
        return [request for _, request in self._scheduled]

    async def enqueue(self, requests):
        now = self._clock.get_now()
        for request in requests:
            self._scheduled.append((now + timedelta(seconds=request.delay_seconds), request))

    def clear(self):
        """Lose every queued job, as a flushed broker would."""
        self._scheduled.clear()

    async def run_job(self, job, record_id):
        async with self.runtime.open_context() as context:
            await JOB_HANDLERS[job.name](context, record_id)

    async def run_due(self, excluding=()):
        """Run due jobs, and the due jobs that they enqueue, except those in `excluding`."""
        for _ in range(MAX_JOB_COUNT):
            request = self._pop_due_request(excluding)
            if request is None:
                return
            await self.run_job(request.job, request.record_id)
        raise AssertionError(f"Jobs were still due after {MAX_JOB_COUNT} runs")

    async def run_for(self, **duration):
        """Advance the clock by `duration`, running each job at its due time."""
        end_time = self._clock.get_now() + timedelta(**duration)
        await self.run_due()
        while self._clock.get_now() < end_time:
            self._clock.set_now(min([end_time, *(due_at for due_at, _ in self._scheduled)]))
            await self.run_due()

    async def run_periodic(self, name):
        """Run the periodic task `name`, then the jobs that are due."""
        async with self.runtime.open_context() as context:
            await PERIODIC_HANDLERS[name](context)
        await self.run_due()

    def _pop_due_request(self, excluded_jobs):
        for index, (due_at, request) in enumerate(self._scheduled):
            if due_at <= self._clock.get_now() and request.job not in excluded_jobs:
                del self._scheduled[index]
                return request
        return None


class WorkerKilled(BaseException):
    """Ends a job without running its error handling, as SIGKILL does."""
