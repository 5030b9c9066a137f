"""Which accounts a user has and may use. Pausing is derived on read, so it is never stale."""

from collections.abc import Sequence
from enum import StrEnum
from uuid import UUID

from sqlalchemy import bindparam, select

from dayfold.accounts.errors import AccountExpiredError, AccountPausedError
from dayfold.accounts.models import AccountStatus, MailAccount
from dayfold.billing.limits import get_limits
from dayfold.context import Context
from dayfold.errors import NotFoundError
from dayfold.teams.policies import get_policies
from dayfold.users.models import User
from dayfold.users.service import get_user

ACCOUNTS_QUERY = (
    select(MailAccount)
    .where(MailAccount.user_id == bindparam("user_id"))
    .order_by(MailAccount.created_at, MailAccount.color_index)
    .execution_options(populate_existing=True)
)


class PauseReason(StrEnum):
    TIER_LIMIT = "tier_limit"
    TEAM_POLICY = "team_policy"


async def list_accounts(context: Context, user_id: UUID) -> list[MailAccount]:
    return list(await context.session.scalars(ACCOUNTS_QUERY, {"user_id": user_id}))


async def list_connected_account_ids(context: Context) -> list[UUID]:
    """List the connected accounts of all users."""
    query = select(MailAccount.id).where(MailAccount.status == AccountStatus.CONNECTED)
    return list(await context.session.scalars(query))


async def get_account(context: Context, user_id: UUID, account_id: UUID) -> MailAccount:
    account = await context.session.get(MailAccount, account_id)
    if account is None or account.user_id != user_id:
        raise NotFoundError(f"Account {account_id} does not exist")
    return account


async def lock_account(context: Context, account_id: UUID) -> MailAccount | None:
    """Reload the account and lock its row until the next commit."""
    return await context.session.get(
        MailAccount, account_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def list_own_addresses(context: Context, user_id: UUID) -> set[str]:
    """Return the sign-in address and every account's address and aliases, in lower case."""
    user = await get_user(context, user_id)
    addresses = {user.email}
    for account in await list_accounts(context, user_id):
        addresses.update(account.receiving_addresses)
    return addresses


async def get_pause_reasons(
    context: Context, user: User, accounts: Sequence[MailAccount]
) -> dict[UUID, PauseReason]:
    """Map each paused account's ID to its reason. `accounts` must be all of the user's."""
    limits = await get_limits(context, user.id)
    policies = await get_policies(context, user)

    pause_reasons = {}
    active_count = 0
    for account in sorted(accounts, key=lambda account: not account.is_preferred):
        if account.provider not in policies.providers:
            pause_reasons[account.id] = PauseReason.TEAM_POLICY
        elif active_count >= limits.max_account_count:
            pause_reasons[account.id] = PauseReason.TIER_LIMIT
        else:
            active_count += 1
    return pause_reasons


async def list_writable_accounts(context: Context, user: User) -> list[MailAccount]:
    """List the connected, unpaused accounts: the only ones that sync, send and book."""
    if user.deleted_at is not None:
        return []
    accounts = await list_accounts(context, user.id)
    pause_reasons = await get_pause_reasons(context, user, accounts)
    return [
        account
        for account in accounts
        if account.status is AccountStatus.CONNECTED and account.id not in pause_reasons
    ]


async def is_account_writable(context: Context, account: MailAccount) -> bool:
    user = await get_user(context, account.user_id)
    return account.id in {writable.id for writable in await list_writable_accounts(context, user)}


async def require_writable_account(context: Context, account: MailAccount) -> None:
    if await is_account_writable(context, account):
        return
    if account.status is not AccountStatus.CONNECTED:
        raise AccountExpiredError(f"Account {account.id} has status {account.status}")
    raise AccountPausedError(f"Account {account.id} is paused")
