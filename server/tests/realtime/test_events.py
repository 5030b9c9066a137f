import json

import pytest
from websockets.asyncio.client import connect


@pytest.fixture
async def websocket(api_address):
    async with connect(f"ws://{api_address}/events") as connection:
        yield connection


@pytest.fixture
async def subscribed_websocket(websocket, client):
    token = client.headers["Authorization"].removeprefix("Bearer ")
    await websocket.send(json.dumps({"token": token}))
    assert json.loads(await websocket.recv()) == {"ready": True}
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


async def test_binary_frame_closes_the_connection_normally(websocket):
    await websocket.send(b"\x00")

    await websocket.wait_closed()

    assert websocket.close_code == 1000
