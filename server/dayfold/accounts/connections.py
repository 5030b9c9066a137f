"""Opens provider clients for an account. Commit before entering either context manager.

A `ProviderAuthorizationError` that leaves the block commits the account's new status.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime, timedelta

import structlog

from dayfold.accounts.access import lock_account
from dayfold.accounts.grants import StoredTokenSource, find_grant
from dayfold.accounts.models import AccountStatus, MailAccount
from dayfold.accounts.quota import RedisQuotaCounter
from dayfold.changes import Topic
from dayfold.context import Context
from dayfold.integrations.calendar import CalendarClient
from dayfold.integrations.mailbox import MailboxClient
from dayfold.integrations.provider_errors import (
    AccessDeniedError,
    MailboxUnavailableError,
    MissingScopesError,
    ProviderAuthorizationError,
    ProviderError,
    TokenRejectedError,
    TransientProviderError,
)
from dayfold.integrations.quota import Workload

# The responses that depend on whether an account is writable.
ACCOUNT_TOPICS = (Topic.ACCOUNTS, Topic.INBOX, Topic.THREAD, Topic.DAY)
REFUSAL_ERRORS = (AccessDeniedError, TokenRejectedError)
MAX_REFUSAL_PERIOD = timedelta(minutes=15)

logger = structlog.get_logger()


@asynccontextmanager
async def open_mailbox(
    context: Context, account: MailAccount, workload: Workload = Workload.INTERACTIVE
) -> AsyncIterator[MailboxClient]:
    gateway = context.integrations.providers[account.provider]
    quota_counter = RedisQuotaCounter(context.runtime, account.id)
    async with open_token_source(context, account) as token_source:
        yield gateway.create_mailbox_client(
            token_source, quota_counter, workload, account.sync_cursor
        )


@asynccontextmanager
async def open_calendar(context: Context, account: MailAccount) -> AsyncIterator[CalendarClient]:
    gateway = context.integrations.providers[account.provider]
    async with open_token_source(context, account) as token_source:
        yield gateway.create_calendar_client(token_source)


@asynccontextmanager
async def open_token_source(
    context: Context, account: MailAccount
) -> AsyncIterator[StoredTokenSource]:
    account_id = account.id
    token_source = StoredTokenSource(context.runtime, account)
    try:
        yield token_source
    except ProviderAuthorizationError as error:
        locked_account = await lock_account(context, account_id)
        grant = await find_grant(context, account_id)
        was_reconnected = grant is not None and token_source.grant_id not in (None, grant.id)
        if locked_account is not None and not was_reconnected:
            _mark_account_unusable(context, locked_account, error)
        await context.commit()
        if was_reconnected:
            raise TransientProviderError(f"Account {account_id} was reconnected") from error
        raise


def record_sync_failure(
    context: Context, account: MailAccount, error: ProviderError, last_success_at: datetime | None
) -> None:
    """Ask the user to reconnect once the provider has refused access for `MAX_REFUSAL_PERIOD`."""
    # Reconnecting renews the consent, which starts a new period.
    refused_since = max(account.ai_consent_at, last_success_at or account.ai_consent_at)
    if isinstance(error, REFUSAL_ERRORS) and context.get_now() - refused_since > MAX_REFUSAL_PERIOD:
        _mark_account_unusable(context, account, error)


def _mark_account_unusable(context: Context, account: MailAccount, error: ProviderError) -> None:
    if isinstance(error, (MailboxUnavailableError, *REFUSAL_ERRORS)):
        account.status = AccountStatus.ERROR
    elif isinstance(error, MissingScopesError):
        account.status = AccountStatus.REVOKED
    else:
        account.status = AccountStatus.EXPIRED
    logger.warning("account_unusable", account_id=str(account.id), reason=str(error))
    publish_account_change(context, account)


def publish_account_change(context: Context, account: MailAccount) -> None:
    for topic in ACCOUNT_TOPICS:
        context.publish_change(account.user_id, topic)
