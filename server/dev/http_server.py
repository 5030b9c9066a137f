"""HTTP set-up that the development API and the emulators share."""

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.stack import LOOPBACK_HOST, Stack

# Longer than the clients' five seconds, so that no request is sent on a closing connection.
KEEP_ALIVE_SECONDS = 75
SHUTDOWN_TIMEOUT_SECONDS = 2


def allow_preview_origins(app: FastAPI, stack: Stack) -> None:
    app.add_middleware(
        CORSMiddleware,
        allow_origins=stack.preview_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )


def run_http_server(stack: Stack, app_factory: str, port: int) -> None:
    uvicorn.run(
        app_factory,
        factory=True,
        host=LOOPBACK_HOST,
        port=port,
        log_level=stack.log_level.lower(),
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
