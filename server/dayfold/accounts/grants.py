"""Storage and refresh of provider tokens."""

import asyncio
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete, select

from dayfold.accounts.models import MailAccount, OAuthGrant
from dayfold.context import Context, Runtime
from dayfold.encryption import decrypt_text, encrypt_text
from dayfold.integrations.oauth import OAuthTokens
from dayfold.integrations.provider_errors import (
    ProviderAuthorizationError,
    ProviderConfigurationError,
    ProviderError,
)

REFRESH_MARGIN = timedelta(minutes=2)

logger = structlog.get_logger()


async def find_grant(context: Context, account_id: UUID) -> OAuthGrant | None:
    return await context.session.scalar(
        select(OAuthGrant).where(OAuthGrant.account_id == account_id)
    )


async def replace_grant(
    context: Context, account_id: UUID, tokens: OAuthTokens, scopes: list[str]
) -> None:
    await context.session.execute(delete(OAuthGrant).where(OAuthGrant.account_id == account_id))
    grant = OAuthGrant(account_id=account_id, scopes=scopes)
    _store_tokens(context, grant, tokens)
    context.session.add(grant)


def _store_tokens(context: Context, grant: OAuthGrant, tokens: OAuthTokens) -> None:
    grant.encrypted_access_token = encrypt_text(context.settings, tokens.access_token)
    grant.access_token_expires_at = context.get_now() + timedelta(seconds=tokens.expires_in)
    if tokens.refresh_token is not None:
        grant.encrypted_refresh_token = encrypt_text(context.settings, tokens.refresh_token)


class StoredTokenSource:
    """Reads and refreshes an account's grant, in transactions separate from the caller's.

    Two processes may refresh at once. Both providers keep earlier tokens valid, so either result
    can be stored, and no database lock is held during the request.
    """

    def __init__(self, runtime: Runtime, account: MailAccount) -> None:
        self._runtime = runtime
        self._account_id = account.id
        self._provider = account.provider
        self._lock = asyncio.Lock()
        self._grant: OAuthGrant | None = None
        self._refresh_error: ProviderError | None = None

    @property
    def grant_id(self) -> UUID | None:
        return None if self._grant is None else self._grant.id

    async def get_access_token(self) -> str:
        return await self._obtain_access_token(rejected_token=None)

    async def replace_access_token(self, rejected_token: str) -> str:
        return await self._obtain_access_token(rejected_token)

    async def _obtain_access_token(self, rejected_token: str | None) -> str:
        async with self._lock:
            if self._grant is None or not self._is_usable(self._grant, rejected_token):
                self._grant = await self._load_grant()
            if not self._is_usable(self._grant, rejected_token):
                tokens = await self._refresh_tokens(self._grant)
                self._grant = await self._save_tokens(self._grant.id, tokens)
            return self._decrypt_access_token(self._grant)

    def _is_usable(self, grant: OAuthGrant, rejected_token: str | None) -> bool:
        is_current = self._runtime.clock.get_now() < grant.access_token_expires_at - REFRESH_MARGIN
        return is_current and self._decrypt_access_token(grant) != rejected_token

    def _decrypt_access_token(self, grant: OAuthGrant) -> str:
        return decrypt_text(self._runtime.settings, grant.encrypted_access_token)

    async def _load_grant(self) -> OAuthGrant:
        async with self._runtime.open_context() as context:
            grant = await find_grant(context, self._account_id)
        if grant is None:
            raise ProviderAuthorizationError(f"Account {self._account_id} has no grant")
        return grant

    async def _refresh_tokens(self, grant: OAuthGrant) -> OAuthTokens:
        # Without this, every request queued behind the lock would repeat a failed refresh.
        if self._refresh_error is not None:
            raise self._refresh_error
        oauth = self._runtime.integrations.providers[self._provider].oauth
        refresh_token = decrypt_text(self._runtime.settings, grant.encrypted_refresh_token)
        try:
            return await oauth.refresh_tokens(refresh_token)
        except ProviderError as error:
            if isinstance(error, ProviderConfigurationError):
                logger.critical("oauth_client_rejected", provider=self._provider)
            self._refresh_error = error
            raise

    async def _save_tokens(self, grant_id: UUID, tokens: OAuthTokens) -> OAuthGrant:
        async with self._runtime.open_context() as context:
            grant = await context.session.get(OAuthGrant, grant_id, with_for_update=True)
            if grant is not None:
                _store_tokens(context, grant, tokens)
        # A missing row means that the user reconnected or disconnected during the refresh.
        return grant or await self._load_grant()
