from collections.abc import Callable
from datetime import datetime

import httpx2

from dayfold.integrations.identity.id_tokens import IdTokenClaims
from dayfold.integrations.identity.openid import OpenIdProvider
from dayfold.integrations.identity.protocol import SignInRequest, VerifiedIdentity
from dayfold.integrations.identity.settings import GoogleIdentitySettings
from dayfold.integrations.oauth import OAuthConfig

GOOGLE_ISSUERS = ("https://accounts.google.com", "accounts.google.com")
GOOGLE_JWKS_URL = "https://www.googleapis.com/oauth2/v3/certs"
GOOGLE_TOKEN_URL = "https://oauth2.googleapis.com/token"


class GoogleIdentityProvider(OpenIdProvider):
    jwks_url = GOOGLE_JWKS_URL

    def __init__(
        self,
        settings: GoogleIdentitySettings,
        transport: httpx2.AsyncBaseTransport,
        get_now: Callable[[], datetime],
    ) -> None:
        super().__init__(settings.client_id, transport, get_now)
        self._settings = settings

    async def fetch_identity(
        self, request: SignInRequest, code: str, user_json: str | None
    ) -> VerifiedIdentity:
        claims, _ = await self._exchange_code(request, code)
        # Any other address was verified once and may have changed owner since.
        is_hosted_by_google = bool(claims.hd) or (claims.email or "").endswith("@gmail.com")
        return VerifiedIdentity(
            subject=claims.sub,
            email=claims.email,
            is_email_trusted=claims.email_verified and is_hosted_by_google,
            name=claims.name,
        )

    def _build_oauth_config(self) -> OAuthConfig:
        return OAuthConfig(
            client_id=self._settings.client_id,
            client_secret=self._settings.client_secret.get_secret_value(),
            authorization_url=self._settings.authorization_url,
            token_url=GOOGLE_TOKEN_URL,
            scopes=["openid", "email", "profile"],
            prompts=["select_account"],
        )

    def _has_expected_issuer(self, claims: IdTokenClaims) -> bool:
        return claims.iss in GOOGLE_ISSUERS
