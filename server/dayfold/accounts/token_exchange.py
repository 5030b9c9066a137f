"""Turns the provider's authorization response into tokens and a verified mailbox."""

from dataclasses import dataclass
from uuid import UUID

import structlog

from dayfold.accounts.errors import (
    AccountAdminApprovalError,
    AccountAuthorizationFailedError,
    AccountConsentDeniedError,
    AccountMailboxMissingError,
    AccountScopesMissingError,
    ProviderUnavailableError,
)
from dayfold.accounts.quota import RedisQuotaCounter
from dayfold.auth.oauth_flows import OAuthResult, get_redirect_uri
from dayfold.context import Context
from dayfold.errors import DayfoldError
from dayfold.integrations.mailbox import MailboxProfile
from dayfold.integrations.oauth import OAuthTokens, create_consent_error
from dayfold.integrations.provider_errors import (
    AdminApprovalRequiredError,
    ConsentDeniedError,
    MailboxUnavailableError,
    MissingScopesError,
    ProviderError,
    TransientProviderError,
)
from dayfold.integrations.providers import Provider
from dayfold.integrations.quota import Workload

API_ERRORS_BY_PROVIDER_ERROR: dict[type[ProviderError], type[DayfoldError]] = {
    ConsentDeniedError: AccountConsentDeniedError,
    AdminApprovalRequiredError: AccountAdminApprovalError,
    MissingScopesError: AccountScopesMissingError,
    MailboxUnavailableError: AccountMailboxMissingError,
    TransientProviderError: ProviderUnavailableError,
}

logger = structlog.get_logger()


@dataclass(frozen=True)
class MailboxConsent:
    provider: Provider
    tokens: OAuthTokens
    scopes: list[str]
    profile: MailboxProfile


@dataclass(frozen=True)
class InitialTokenSource:
    """Supplies the first access token, before an account exists to store it."""

    tokens: OAuthTokens

    async def get_access_token(self) -> str:
        return self.tokens.access_token

    async def replace_access_token(self, rejected_token: str) -> str:
        # Graph answers 401 to a valid token of a guest or a user without an Exchange license.
        raise MailboxUnavailableError("The mail API rejected a newly issued access token")


async def exchange_authorization_code(
    context: Context, user_id: UUID, result: OAuthResult
) -> MailboxConsent:
    if result.flow.provider not in list(Provider):
        raise AccountAuthorizationFailedError("code does not belong to a mailbox authorization")
    try:
        return await _fetch_consent(context, user_id, result)
    except ProviderError as error:
        logger.warning("connect_failed", provider=result.flow.provider, reason=str(error))
        raise _create_api_error(error) from error


async def _fetch_consent(context: Context, user_id: UUID, result: OAuthResult) -> MailboxConsent:
    if result.code is None:
        raise create_consent_error(result.error, result.error_description)
    provider = Provider(result.flow.provider)
    gateway = context.integrations.providers[provider]
    tokens = await gateway.oauth.exchange_code(
        code=result.code,
        redirect_uri=get_redirect_uri(context.settings),
        code_verifier=result.flow.code_verifier,
    )
    scopes = gateway.validate_scopes(tokens)
    if tokens.refresh_token is None:
        raise MissingScopesError("The grant has no offline access")

    mailbox = gateway.create_mailbox_client(
        InitialTokenSource(tokens),
        RedisQuotaCounter(context.runtime, user_id),
        Workload.INTERACTIVE,
    )
    return MailboxConsent(provider, tokens, scopes, await mailbox.fetch_profile())


def _create_api_error(error: ProviderError) -> DayfoldError:
    for provider_error_class, api_error_class in API_ERRORS_BY_PROVIDER_ERROR.items():
        if isinstance(error, provider_error_class):
            return api_error_class(str(error))
    return AccountAuthorizationFailedError(str(error))
