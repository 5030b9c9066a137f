"""Development entry point of the API: `python -m dev.api`."""

import asyncio

from fastapi import FastAPI
from starlette.types import ASGIApp, Receive, Scope, Send

from dayfold.application import create_application
from dev.http_server import allow_preview_origins, run_http_server
from dev.runtime import build_dev_runtime, configure_dev_logging
from dev.settings import load_dev_settings
from dev.shared_values import API_LATENCY_KEY, SharedNumber
from dev.stack import load_stack


class LatencyMiddleware:
    def __init__(self, app: ASGIApp, latency_ms: SharedNumber) -> None:
        self._app = app
        self._latency_ms = latency_ms

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http" and (latency_ms := self._latency_ms.get_value()):
            await asyncio.sleep(latency_ms / 1000)
        await self._app(scope, receive, send)


def create_dev_application() -> FastAPI:
    stack = load_stack()
    configure_dev_logging(stack)
    app = create_application(build_dev_runtime(stack, load_dev_settings(stack)))
    app.add_middleware(LatencyMiddleware, latency_ms=SharedNumber(stack.redis_url, API_LATENCY_KEY))
    allow_preview_origins(app, stack)
    return app


def main() -> None:
    stack = load_stack()
    run_http_server(stack, "dev.api:create_dev_application", stack.api_port)


if __name__ == "__main__":
    main()
