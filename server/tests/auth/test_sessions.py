from datetime import timedelta

import jwt
from sqlalchemy import func, select

from dayfold.auth.models import UserSession
from dayfold.tokens import sign_token


def read_claims(client):
    token = client.headers["Authorization"].removeprefix("Bearer ")
    return jwt.decode(token, options={"verify_signature": False})


async def test_sign_out_revokes_only_the_current_session(client, sign_in, user):
    other_device = await sign_in(user.email)

    await client.post("/auth/sign-out")

    assert (await client.get("/me")).status_code == 401
    assert (await other_device.get("/me")).status_code == 200


async def test_session_expires_after_180_days(client, clock):
    clock.advance(days=180)

    response = await client.get("/me")

    assert response.status_code == 401


async def test_token_signed_with_another_key_is_refused(client):
    key = jwt.Key.load("another-signing-key-0123456789abc", "HS256")
    token = jwt.encode(read_claims(client), key)

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401


async def test_token_for_another_purpose_is_not_a_session(client, context):
    token = sign_token(context, "export", read_claims(client)["sub"], timedelta(minutes=1))

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401


async def test_cleanup_deletes_only_expired_sessions(client, sign_in, user, clock, jobs, context):
    clock.advance(days=180)
    await sign_in(user.email)

    await jobs.run_periodic("delete_expired_sessions")

    assert await context.session.scalar(select(func.count(UserSession.id))) == 1
