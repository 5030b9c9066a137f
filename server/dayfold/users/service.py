from uuid import UUID

from sqlalchemy import select

from dayfold.context import Context
from dayfold.errors import NotFoundError
from dayfold.users.models import User


async def create_user(
    context: Context, email: str, *, name: str = "", timezone: str = "UTC"
) -> User:
    user = User(email=email, name=name, timezone=timezone, created_at=context.get_now())
    context.session.add(user)
    await context.session.flush()
    return user


async def find_user_by_email(context: Context, email: str) -> User | None:
    return await context.session.scalar(select(User).where(User.email == email))


async def get_user(context: Context, user_id: UUID) -> User:
    user = await context.session.get(User, user_id)
    if user is None:
        raise NotFoundError(f"User {user_id} does not exist")
    return user


async def lock_user(context: Context, user_id: UUID) -> User:
    """Reload the user and lock the row until the next commit, to serialize limit checks."""
    await context.session.flush()
    user = await context.session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None:
        raise NotFoundError(f"User {user_id} does not exist")
    return user
