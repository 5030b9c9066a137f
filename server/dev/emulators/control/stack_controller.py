"""The control API's access to the other processes of its stack."""

from datetime import datetime
from typing import Annotated

import httpx2
from fastapi import Depends, Request

from dayfold.broker import create_celery_app
from dayfold.task_registry import TASKS
from dayfold.tasks import PeriodicTask
from dev.settings import load_dev_settings
from dev.shared_values import API_LATENCY_KEY, OffsetClock, SharedNumber
from dev.stack import Stack

REQUEST_TIMEOUT_SECONDS = 30


class StackController:
    def __init__(self, stack: Stack) -> None:
        self.clock = OffsetClock(stack.redis_url)
        self.api_latency_ms = SharedNumber(stack.redis_url, API_LATENCY_KEY)
        self._api_origin = stack.api_origin
        self._celery_app = create_celery_app(load_dev_settings(stack))
        self._transport = httpx2.AsyncHTTPTransport()

    def create_http_client(self, token: str | None = None) -> httpx2.AsyncClient:
        """Return a client for the API. It shares a connection pool, so it needs no closing."""
        return httpx2.AsyncClient(
            base_url=self._api_origin,
            headers={"Authorization": f"Bearer {token}"} if token else {},
            timeout=REQUEST_TIMEOUT_SECONDS,
            transport=self._transport,
        )

    async def set_clock(self, now: datetime | None) -> None:
        await self.clock.set_now(now)
        # Beat follows the system time, so work that just became due would wait a whole interval.
        for task in TASKS:
            if isinstance(task, PeriodicTask):
                self._celery_app.send_task(task.name, queue=task.queue.value)


async def _get_controller(request: Request) -> StackController:
    controller: StackController = request.app.state.controller
    return controller


Controller = Annotated[StackController, Depends(_get_controller)]
