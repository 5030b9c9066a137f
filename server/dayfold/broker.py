"""The Celery configuration, and the job queue that publishes through it."""

import asyncio
from collections.abc import Sequence

from celery import Celery

from dayfold.jobs import JobRequest, Queue
from dayfold.settings import Settings

# The range of the Redis transport.
HIGHEST_PRIORITY = 0
LOWEST_PRIORITY = 9


def create_celery_app(settings: Settings) -> Celery:
    celery_app = Celery("dayfold", broker=settings.redis_url, set_as_current=False)
    celery_app.conf.update(
        broker_transport_options={"global_keyprefix": settings.redis_key_prefix},
        broker_connection_retry_on_startup=True,
        task_default_queue=Queue.DEFAULT.value,
        task_ignore_result=True,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
        worker_prefetch_multiplier=1,
        worker_redirect_stdouts=False,
    )
    return celery_app


class CeleryJobQueue:
    def __init__(self, settings: Settings) -> None:
        self._celery_app = create_celery_app(settings)

    async def enqueue(self, requests: Sequence[JobRequest]) -> None:
        await asyncio.to_thread(self._send_tasks, requests)

    def _send_tasks(self, requests: Sequence[JobRequest]) -> None:
        for request in requests:
            self._celery_app.send_task(
                request.job.name,
                args=[str(request.record_id)],
                queue=request.job.queue.value,
                countdown=request.delay_seconds or None,
                priority=LOWEST_PRIORITY if request.is_low_priority else HIGHEST_PRIORITY,
            )
