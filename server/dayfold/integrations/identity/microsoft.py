from collections.abc import Callable
from datetime import datetime

import httpx2

from dayfold.integrations.identity.id_tokens import IdTokenClaims
from dayfold.integrations.identity.openid import OpenIdProvider
from dayfold.integrations.identity.protocol import (
    InvalidIdTokenError,
    SignInRequest,
    VerifiedIdentity,
)
from dayfold.integrations.identity.settings import MicrosoftIdentitySettings
from dayfold.integrations.oauth import OAuthConfig

AUTHORITY_URL = "https://login.microsoftonline.com"


class MicrosoftIdentityProvider(OpenIdProvider):
    jwks_url = f"{AUTHORITY_URL}/common/discovery/v2.0/keys"

    def __init__(
        self,
        settings: MicrosoftIdentitySettings,
        transport: httpx2.AsyncBaseTransport,
        get_now: Callable[[], datetime],
    ) -> None:
        super().__init__(settings.client_id, transport, get_now)
        self._settings = settings

    async def fetch_identity(
        self, request: SignInRequest, code: str, user_json: str | None
    ) -> VerifiedIdentity:
        claims, _ = await self._exchange_code(request, code)
        if claims.oid is None:
            raise InvalidIdTokenError("The ID token has no oid claim")
        return VerifiedIdentity(
            subject=f"{claims.tid}:{claims.oid}",
            email=claims.email,
            # A tenant's administrator can set `email` to any address.
            is_email_trusted=claims.xms_edov,
            name=claims.name,
        )

    def _build_oauth_config(self) -> OAuthConfig:
        return OAuthConfig(
            client_id=self._settings.client_id,
            client_secret=self._settings.client_secret.get_secret_value(),
            authorization_url=self._settings.authorization_url,
            token_url=f"{AUTHORITY_URL}/common/oauth2/v2.0/token",
            scopes=["openid", "email", "profile"],
            prompts=["select_account"],
        )

    def _has_expected_issuer(self, claims: IdTokenClaims) -> bool:
        return claims.iss == f"{AUTHORITY_URL}/{claims.tid}/v2.0"
