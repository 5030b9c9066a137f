"""The WebSocket that forwards a user's change notifications to one device."""

import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import BaseModel, ValidationError

from dayfold.auth.sessions import authenticate_token
from dayfold.changes import get_change_channel
from dayfold.context import Runtime
from dayfold.dependencies import AppRuntime
from dayfold.errors import UnauthorizedError

AUTHENTICATION_TIMEOUT_SECONDS = 10
SESSION_CHECK_INTERVAL_SECONDS = 60
UNAUTHORIZED_CLOSE_CODE = 4401

router = APIRouter()


class AuthenticationFrame(BaseModel):
    """The client's first frame. A token in the URL would reach proxy logs."""

    token: str


@router.websocket("/events")
async def stream_changes(websocket: WebSocket, runtime: AppRuntime) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
                frame = AuthenticationFrame.model_validate_json(await _receive_text(websocket))
            await _serve_connection(websocket, runtime, frame.token)
        except UnauthorizedError:
            await websocket.close(UNAUTHORIZED_CLOSE_CODE)
        except (TimeoutError, ValidationError):
            await websocket.close()


async def _serve_connection(websocket: WebSocket, runtime: Runtime, token: str) -> None:
    """Forward changes until the client disconnects or its session ends."""
    user_id = await _authenticate_user_id(runtime, token)
    try:
        async with asyncio.TaskGroup() as task_group:
            task_group.create_task(_forward_changes(websocket, runtime, user_id))
            task_group.create_task(_raise_on_disconnect(websocket))
            task_group.create_task(_raise_on_session_end(runtime, token))
    except ExceptionGroup as errors:
        raise errors.exceptions[0] from None


async def _authenticate_user_id(runtime: Runtime, token: str) -> UUID:
    async with runtime.open_context() as context:
        user = await authenticate_token(context, token)
        return user.id


async def _forward_changes(websocket: WebSocket, runtime: Runtime, user_id: UUID) -> None:
    """Send a `ready` frame, on which the app fetches what it missed, and then each change."""
    async with runtime.redis.pubsub() as subscription:
        await subscription.subscribe(get_change_channel(runtime.settings.redis_key_prefix, user_id))
        async for message in subscription.listen():
            if message["type"] == "subscribe":
                await websocket.send_json({"ready": True})
            else:
                await websocket.send_text(message["data"])


async def _receive_text(websocket: WebSocket) -> str:
    """Return an empty string for a binary frame, on which Starlette's method raises KeyError."""
    try:
        return await websocket.receive_text()
    except KeyError:
        return ""


async def _raise_on_disconnect(websocket: WebSocket) -> None:
    while True:
        await _receive_text(websocket)


async def _raise_on_session_end(runtime: Runtime, token: str) -> None:
    while True:
        await asyncio.sleep(SESSION_CHECK_INTERVAL_SECONDS)
        await _authenticate_user_id(runtime, token)
