"""The emulators as a long-running server, with SMTP, persistence and the control API."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import httpx2
from fastapi import APIRouter, FastAPI

from dev.emulators.app import define_emulator_app
from dev.emulators.control import events, mailboxes, stack_state, users
from dev.emulators.control.stack_controller import StackController
from dev.emulators.persistence import MailboxStore, load_signing_key
from dev.emulators.smtp import start_smtp_server
from dev.emulators.state import Emulators
from dev.http_server import allow_preview_origins
from dev.sample_data.answers import load_prepared_answers
from dev.sample_data.mailboxes import populate_mailbox
from dev.stack import LOOPBACK_HOST, load_stack


def _is_unexpected_log_record(record: logging.LogRecord) -> bool:
    """A response is dropped on purpose by raising `ReadTimeout`."""
    return not (record.exc_info and isinstance(record.exc_info[1], httpx2.ReadTimeout))


def create_server_application() -> FastAPI:
    logging.getLogger("uvicorn.error").addFilter(_is_unexpected_log_record)
    stack = load_stack()
    stack.state_directory.mkdir(parents=True, exist_ok=True)
    controller = StackController(stack)
    store = MailboxStore(stack.state_directory, controller.clock)
    signing_key = load_signing_key(stack.state_directory)
    emulators = Emulators(controller.clock, signing_key, populate_mailbox)
    emulators.mailboxes = store.mailboxes
    emulators.ai.prepared_answers = load_prepared_answers()

    @asynccontextmanager
    async def run_background_services(app: FastAPI) -> AsyncIterator[None]:
        await controller.api_latency_ms.set_value(0)
        smtp_server = await start_smtp_server(emulators, LOOPBACK_HOST, stack.smtp_port)
        save_task = asyncio.create_task(store.save_changes_periodically())
        yield
        save_task.cancel()
        smtp_server.close()
        store.save_all_mailboxes()

    control_router = APIRouter(prefix="/control", lifespan=run_background_services)
    for module in (stack_state, users, mailboxes, events):
        control_router.include_router(module.router)

    app = define_emulator_app()
    app.state.emulators = emulators
    app.state.controller = controller
    app.include_router(control_router)
    allow_preview_origins(app, stack)
    return app
