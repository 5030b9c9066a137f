from abc import ABC, abstractmethod
from collections.abc import Callable
from datetime import datetime

import httpx2

from dayfold.integrations.identity.id_tokens import IdTokenClaims, IdTokenVerifier
from dayfold.integrations.identity.protocol import InvalidIdTokenError, SignInRequest
from dayfold.integrations.oauth import OAuthClient, OAuthConfig, OAuthTokens


class OpenIdProvider(ABC):
    """The OpenID Connect code flow. Subclasses say how their claims identify a user."""

    jwks_url: str
    supports_pkce = True

    def __init__(
        self, client_id: str, transport: httpx2.AsyncBaseTransport, get_now: Callable[[], datetime]
    ) -> None:
        self._transport = transport
        self._id_token_verifier = IdTokenVerifier(
            self.jwks_url, client_id, httpx2.AsyncClient(transport=transport), get_now
        )

    def build_authorization_url(self, request: SignInRequest) -> str:
        return self._create_oauth_client().create_authorization_url(
            redirect_uri=request.redirect_uri,
            state=request.state,
            code_verifier=request.code_verifier if self.supports_pkce else None,
            nonce=request.nonce,
        )

    async def revoke_token(self, refresh_token: str) -> None:
        await self._create_oauth_client().revoke_tokens(refresh_token)

    async def _exchange_code(
        self, request: SignInRequest, code: str
    ) -> tuple[IdTokenClaims, OAuthTokens]:
        tokens = await self._create_oauth_client().exchange_code(
            code=code,
            redirect_uri=request.redirect_uri,
            code_verifier=request.code_verifier if self.supports_pkce else None,
        )
        claims = await self._id_token_verifier.verify_token(tokens.id_token or "")
        if not self._has_expected_issuer(claims):
            raise InvalidIdTokenError(f"Unexpected iss {claims.iss}")
        if claims.nonce != request.nonce:
            raise InvalidIdTokenError("nonce does not match the authorization request")
        return claims, tokens

    def _create_oauth_client(self) -> OAuthClient:
        return OAuthClient(self._build_oauth_config(), self._transport)

    @abstractmethod
    def _build_oauth_config(self) -> OAuthConfig: ...

    @abstractmethod
    def _has_expected_issuer(self, claims: IdTokenClaims) -> bool: ...
