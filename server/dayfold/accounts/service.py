from uuid import UUID

from sqlalchemy import exists, select, update

from dayfold.accounts.access import get_account
from dayfold.accounts.connections import publish_account_change
from dayfold.accounts.grants import find_grant
from dayfold.accounts.jobs import START_SYNC
from dayfold.accounts.models import MailAccount
from dayfold.changes import Topic
from dayfold.context import Context
from dayfold.encryption import decrypt_text
from dayfold.users.models import User


async def rename_account(context: Context, user_id: UUID, account_id: UUID, label: str) -> None:
    account = await get_account(context, user_id, account_id)
    account.label = label
    context.publish_change(user_id, Topic.ACCOUNTS)


async def activate_account(context: Context, user_id: UUID, account_id: UUID) -> None:
    """Keep this account active when the tier allows fewer accounts than the user has."""
    account = await get_account(context, user_id, account_id)
    await context.session.execute(
        update(MailAccount)
        .where(MailAccount.user_id == user_id)
        .values(is_preferred=MailAccount.id == account_id)
    )
    context.enqueue_job(START_SYNC, account_id)
    publish_account_change(context, account)


async def revoke_tokens(context: Context, account: MailAccount) -> None:
    """Commit, then revoke the account's grant at the provider. Raises `ProviderError`."""
    grant = await find_grant(context, account.id)
    # Google revokes every grant of the mailbox at once, including another user's.
    if grant is None or await _is_mailbox_shared(context, account):
        return
    await context.commit()
    refresh_token = decrypt_text(context.settings, grant.encrypted_refresh_token)
    await context.integrations.providers[account.provider].oauth.revoke_tokens(refresh_token)


async def _is_mailbox_shared(context: Context, account: MailAccount) -> bool:
    has_other_user = exists().where(
        MailAccount.provider == account.provider,
        MailAccount.provider_user_id == account.provider_user_id,
        MailAccount.id != account.id,
        MailAccount.user_id == User.id,
        User.deleted_at.is_(None),
    )
    return bool(await context.session.scalar(select(has_other_user)))
