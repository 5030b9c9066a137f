"""Account deletion: access ends in the request, and a job erases the records."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select

from dayfold.accounts.access import list_accounts
from dayfold.accounts.service import revoke_tokens
from dayfold.auth.identities import revoke_identity
from dayfold.auth.models import SignInCode, SocialIdentity, UserSession
from dayfold.changes import Topic
from dayfold.context import Context
from dayfold.errors import ConflictError
from dayfold.privacy.jobs import ERASE_USER
from dayfold.privacy.retention import purge_records
from dayfold.privacy.revocation import try_revocation
from dayfold.teams.membership import leave_team
from dayfold.teams.models import TeamInvitation
from dayfold.users.models import User
from dayfold.users.service import lock_user

REVOCATION_TIMEOUT = timedelta(days=1)


async def delete_account(context: Context, user: User) -> None:
    if user.team_id:
        await leave_team(context, user)
    if (await lock_user(context, user.id)).team_id:
        raise ConflictError(f"User {user.id} joined a team during the request")

    await context.session.execute(delete(UserSession).where(UserSession.user_id == user.id))
    await context.session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    await context.session.execute(delete(TeamInvitation).where(TeamInvitation.email == user.email))
    # Releasing the address lets it sign in to a new, empty account before the job has run.
    user.email = f"{user.id}@deleted.invalid"
    user.name = ""
    user.deleted_at = context.get_now()
    context.enqueue_job(ERASE_USER, user.id)
    # The user's other devices refetch, receive 401 and sign out.
    context.publish_change(user.id, Topic.ME)


async def erase_user(context: Context, user_id: UUID) -> None:
    """Erase the content at once, and the rest after revocation or `REVOCATION_TIMEOUT`."""
    deleted_at = await context.session.scalar(select(User.deleted_at).where(User.id == user_id))
    if deleted_at is None:
        return
    is_revoked = await _revoke_all_tokens(context, user_id)
    await purge_records(context, user_id, cutoff=datetime.max.replace(tzinfo=UTC))
    if is_revoked or context.get_now() >= deleted_at + REVOCATION_TIMEOUT:
        await context.session.execute(delete(User).where(User.id == user_id))


async def enqueue_pending_erasures(context: Context) -> None:
    user_ids = await context.session.scalars(select(User.id).where(User.deleted_at.is_not(None)))
    for user_id in user_ids:
        context.enqueue_job(ERASE_USER, user_id)


async def _revoke_all_tokens(context: Context, user_id: UUID) -> bool:
    accounts = await list_accounts(context, user_id)
    identities = await context.session.scalars(
        select(SocialIdentity).where(SocialIdentity.user_id == user_id)
    )
    await context.commit()
    results = [await try_revocation(revoke_identity(context, identity)) for identity in identities]
    results += [await try_revocation(revoke_tokens(context, account)) for account in accounts]
    return all(results)
