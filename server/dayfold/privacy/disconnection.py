"""Disconnecting a mail account, which deletes its data."""

from uuid import UUID

from sqlalchemy import delete

from dayfold.accounts.access import get_account
from dayfold.accounts.models import MailAccount
from dayfold.accounts.service import revoke_tokens
from dayfold.changes import Topic
from dayfold.context import Context
from dayfold.drafts.style.profile import request_profile_refresh
from dayfold.privacy.revocation import try_revocation
from dayfold.scheduling.proposals import close_account_proposals
from dayfold.users.jobs import REFRESH_PROPOSALS
from dayfold.users.service import lock_user


async def disconnect_account(context: Context, user_id: UUID, account_id: UUID) -> None:
    """Delete the account and its records, even if the provider cannot be reached."""
    account = await get_account(context, user_id, account_id)
    await try_revocation(revoke_tokens(context, account))

    await lock_user(context, user_id)
    await close_account_proposals(context, user_id, account_id)
    await context.session.execute(delete(MailAccount).where(MailAccount.id == account_id))
    await request_profile_refresh(context, user_id)
    context.enqueue_job(REFRESH_PROPOSALS, user_id)
    for topic in Topic:
        context.publish_change(user_id, topic)
