"""Keeps an account's aliases current, because they decide the From address of a reply."""

from uuid import UUID

import structlog

from dayfold.accounts.access import is_account_writable, list_connected_account_ids, lock_account
from dayfold.accounts.connections import open_mailbox
from dayfold.accounts.jobs import REFRESH_ALIASES
from dayfold.accounts.models import MailAccount
from dayfold.context import Context
from dayfold.integrations.provider_errors import ProviderError

logger = structlog.get_logger()


async def enqueue_alias_refreshes(context: Context) -> None:
    for account_id in await list_connected_account_ids(context):
        context.enqueue_job(REFRESH_ALIASES, account_id)


async def refresh_aliases(context: Context, account_id: UUID) -> None:
    account = await context.session.get(MailAccount, account_id)
    if account is None or not await is_account_writable(context, account):
        return
    await context.commit()
    try:
        async with open_mailbox(context, account) as mailbox:
            profile = await mailbox.fetch_profile()
    except ProviderError as error:
        logger.warning("alias_refresh_failed", account_id=str(account_id), reason=str(error))
        return
    if account := await lock_account(context, account_id):
        account.aliases = profile.aliases
        account.receive_only_aliases = profile.receive_only_aliases
