"""The OAuth 2.0 authorization code grant with PKCE."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from http import HTTPStatus
from typing import Protocol

import httpx2
from authlib.integrations.base_client import OAuthError
from authlib.integrations.httpx_client import AsyncOAuth2Client
from pydantic import BaseModel, ConfigDict, Field

from dayfold.integrations.provider_errors import (
    AdminApprovalRequiredError,
    ConsentDeniedError,
    ProviderAuthorizationError,
    ProviderConfigurationError,
    ProviderError,
    ProviderResponseError,
    TransientProviderError,
)
from dayfold.integrations.transient_failures import (
    raise_for_transient_status,
    translate_transport_errors,
)

TOKEN_TIMEOUT_SECONDS = 10
INVALID_GRANT_ERRORS = {
    "admin_policy_enforced",
    "consent_required",
    "interaction_required",
    "invalid_grant",
}
INVALID_CLIENT_ERRORS = {"invalid_client", "unauthorized_client"}
ADMIN_APPROVAL_CODES = ("admin_policy_enforced", "AADSTS65001", "AADSTS90094", "AADSTS90095")


@dataclass(frozen=True)
class OAuthConfig:
    client_id: str
    client_secret: str = field(repr=False)
    authorization_url: str
    token_url: str
    scopes: Sequence[str]
    prompts: Sequence[str] = ()
    authorization_parameters: Mapping[str, str] = field(default_factory=dict)
    revocation_url: str | None = None


class OAuthTokens(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True)

    access_token: str = Field(repr=False)
    expires_in: int
    refresh_token: str | None = Field(default=None, repr=False)
    id_token: str | None = Field(default=None, repr=False)
    scope: str | None = None


class TokenSource(Protocol):
    """The access tokens of one account. Methods may be called concurrently."""

    async def get_access_token(self) -> str: ...

    async def replace_access_token(self, rejected_token: str) -> str:
        """Return another token after the provider answered 401 to `rejected_token`."""


class OAuthClient:
    def __init__(self, config: OAuthConfig, transport: httpx2.AsyncBaseTransport) -> None:
        self._config = config
        self._transport = transport

    def create_authorization_url(
        self,
        *,
        redirect_uri: str,
        state: str,
        code_verifier: str | None,
        login_hint: str | None = None,
        nonce: str | None = None,
    ) -> str:
        prompts = self._config.prompts
        if login_hint is not None:
            # Microsoft does not support `login_hint` together with `select_account`.
            prompts = [prompt for prompt in prompts if prompt != "select_account"]
        url, _ = self._create_session().create_authorization_url(
            self._config.authorization_url,
            state,
            code_verifier,
            redirect_uri=redirect_uri,
            scope=" ".join(self._config.scopes),
            prompt=" ".join(prompts) or None,
            login_hint=login_hint,
            nonce=nonce,
            **self._config.authorization_parameters,
        )
        return url

    async def exchange_code(
        self, *, code: str, redirect_uri: str, code_verifier: str | None
    ) -> OAuthTokens:
        grant = {"code": code, "redirect_uri": redirect_uri, "code_verifier": code_verifier}
        return await self._fetch_tokens("authorization_code", grant)

    async def refresh_tokens(self, refresh_token: str) -> OAuthTokens:
        """The result has a `refresh_token` only if the provider rotated it."""
        return await self._fetch_tokens("refresh_token", {"refresh_token": refresh_token})

    async def revoke_tokens(self, refresh_token: str) -> None:
        """Does nothing if the token is already invalid or the provider has no revocation."""
        if self._config.revocation_url is None:
            return
        with translate_transport_errors():
            response = await self._create_session().revoke_token(
                self._config.revocation_url, refresh_token, token_type_hint="refresh_token"
            )
        if response.is_error and response.status_code != HTTPStatus.BAD_REQUEST:
            raise ProviderError(f"Token revocation failed with HTTP {response.status_code}")

    async def _fetch_tokens(self, grant_type: str, grant: Mapping[str, str | None]) -> OAuthTokens:
        session = self._create_session(grant)
        try:
            with translate_transport_errors():
                tokens = await session.fetch_token(self._config.token_url, grant_type=grant_type)
            return OAuthTokens.model_validate(tokens)
        except OAuthError as error:
            raise _create_token_error(str(error.error)) from None
        except ProviderResponseError as error:
            # The API request that needed the token was never sent, so its outcome is not in doubt.
            raise TransientProviderError(str(error), error.retry_after_seconds) from error
        except ValueError:
            raise TransientProviderError("The token response is malformed") from None

    def _create_session(self, grant: Mapping[str, str | None] | None = None) -> AsyncOAuth2Client:
        # Authlib's client retains the last token, so one is never shared between calls. It stays
        # open because closing it would close the shared transport.
        return AsyncOAuth2Client(
            self._config.client_id,
            self._config.client_secret,
            token_endpoint_auth_method="client_secret_post",
            revocation_endpoint_auth_method="client_secret_post",
            code_challenge_method="S256",
            access_token_params=grant,
            transport=self._transport,
            timeout=TOKEN_TIMEOUT_SECONDS,
            event_hooks={"response": [raise_for_transient_status]},
        )


def _create_token_error(error_code: str) -> ProviderError:
    message = f"The token endpoint returned error={error_code}"
    if error_code in INVALID_GRANT_ERRORS:
        return ProviderAuthorizationError(message)
    if error_code in INVALID_CLIENT_ERRORS:
        return ProviderConfigurationError(message)
    return TransientProviderError(message)


def create_consent_error(error_code: str | None, description: str | None) -> ProviderError:
    """Classify the `error` and `error_description` parameters of an authorization response."""
    if any(code in f"{error_code} {description}" for code in ADMIN_APPROVAL_CODES):
        return AdminApprovalRequiredError("The OAuth client needs an administrator's approval")
    if error_code in ("access_denied", "consent_required"):
        return ConsentDeniedError("The user denied consent")
    return TransientProviderError("The authorization response has no code")
