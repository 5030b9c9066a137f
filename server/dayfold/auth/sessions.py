"""Session tokens: each is a JWT that names a revocable `UserSession` row."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select

from dayfold.auth.models import UserSession
from dayfold.context import Context
from dayfold.errors import UnauthorizedError
from dayfold.tokens import sign_token, verify_token
from dayfold.users.models import User

SESSION_LIFETIME = timedelta(days=180)
TOKEN_PURPOSE = "session"
SESSION_USER_QUERY = (
    select(User)
    .join(UserSession)
    .where(UserSession.id == bindparam("session_id"), User.deleted_at.is_(None))
)


async def create_session_token(context: Context, user_id: UUID) -> str:
    now = context.get_now()
    user_session = UserSession(user_id=user_id, created_at=now, expires_at=now + SESSION_LIFETIME)
    context.session.add(user_session)
    await context.session.flush()
    return sign_token(context, TOKEN_PURPOSE, str(user_session.id), SESSION_LIFETIME)


def read_session_id(context: Context, token: str) -> UUID:
    return UUID(verify_token(context, TOKEN_PURPOSE, token))


async def authenticate_token(context: Context, token: str) -> User:
    return await authenticate_session(context, read_session_id(context, token))


async def authenticate_session(context: Context, session_id: UUID) -> User:
    user = await context.session.scalar(SESSION_USER_QUERY, {"session_id": session_id})
    if user is None:
        raise UnauthorizedError("The session was revoked")
    return user


async def revoke_session(context: Context, token: str) -> None:
    session_id = read_session_id(context, token)
    await context.session.execute(delete(UserSession).where(UserSession.id == session_id))


async def delete_expired_sessions(context: Context) -> None:
    await context.session.execute(
        delete(UserSession).where(UserSession.expires_at <= context.get_now())
    )
