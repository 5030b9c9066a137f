import asyncio
import json
import socket

import pytest
import uvicorn
from websockets.asyncio.client import connect

from dayfold.changes import get_change_channel


@pytest.fixture
async def websocket(app):
    listener = socket.create_server(("127.0.0.1", 0))
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    serving = asyncio.create_task(server.serve([listener]))
    async with connect(f"ws://127.0.0.1:{listener.getsockname()[1]}/events") as connection:
        yield connection
    server.should_exit = True
    await serving


@pytest.fixture
async def subscribed_websocket(websocket, client, user, redis, settings):
    token = client.headers["Authorization"].removeprefix("Bearer ")
    await websocket.send(json.dumps({"token": token}))
    channel = get_change_channel(settings.redis_key_prefix, user.id)
    async with asyncio.timeout(10):
        while not await redis.pubsub_channels(channel):
            pass
    return websocket


async def test_committed_change_reaches_the_device(subscribed_websocket, context, user):
    context.publish_change(user.id, "day")

    await context.commit()

    assert json.loads(await subscribed_websocket.recv()) == {"topic": "day", "id": None}


async def test_change_of_another_user_is_not_forwarded(
    subscribed_websocket, context, user, sign_in
):
    other_client = await sign_in("lee@example.org")

    await other_client.patch("/me", json={"name": "Lee"})
    context.publish_change(user.id, "style")
    await context.commit()

    assert json.loads(await subscribed_websocket.recv())["topic"] == "style"


async def test_invalid_token_closes_the_connection_with_4401(websocket):
    await websocket.send(json.dumps({"token": "forged"}))

    await websocket.wait_closed()

    assert websocket.close_code == 4401
