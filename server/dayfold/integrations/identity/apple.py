from collections.abc import Callable
from datetime import datetime, timedelta

import httpx2
import jwt
from pydantic import AliasPath, BaseModel, Field, ValidationError

from dayfold.integrations.identity.id_tokens import IdTokenClaims
from dayfold.integrations.identity.openid import OpenIdProvider
from dayfold.integrations.identity.protocol import SignInRequest, VerifiedIdentity
from dayfold.integrations.identity.settings import AppleIdentitySettings
from dayfold.integrations.oauth import OAuthConfig

ISSUER = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


class AppleUser(BaseModel):
    first_name: str = Field(default="", validation_alias=AliasPath("name", "firstName"))
    last_name: str = Field(default="", validation_alias=AliasPath("name", "lastName"))


class AppleIdentityProvider(OpenIdProvider):
    jwks_url = f"{ISSUER}/auth/keys"
    supports_pkce = False

    def __init__(
        self,
        settings: AppleIdentitySettings,
        transport: httpx2.AsyncBaseTransport,
        get_now: Callable[[], datetime],
    ) -> None:
        super().__init__(settings.client_id, transport, get_now)
        self._settings = settings
        self._private_key = jwt.Key.load(settings.private_key.get_secret_value(), "ES256")
        self._get_now = get_now

    def build_authorization_url(self, request: SignInRequest) -> str:
        # Apple requires the space between scopes to be percent-encoded.
        return super().build_authorization_url(request).replace("+", "%20")

    async def fetch_identity(
        self, request: SignInRequest, code: str, user_json: str | None
    ) -> VerifiedIdentity:
        claims, tokens = await self._exchange_code(request, code)
        return VerifiedIdentity(
            subject=claims.sub,
            email=claims.email,
            is_email_trusted=claims.email_verified,
            name=_parse_name(user_json) if user_json else None,
            refresh_token=tokens.refresh_token,
        )

    def _build_oauth_config(self) -> OAuthConfig:
        return OAuthConfig(
            client_id=self._settings.client_id,
            client_secret=self._sign_client_secret(),
            authorization_url=self._settings.authorization_url,
            token_url=f"{ISSUER}/auth/token",
            revocation_url=f"{ISSUER}/auth/revoke",
            scopes=["name", "email"],
            authorization_parameters={"response_mode": "form_post"},
        )

    def _has_expected_issuer(self, claims: IdTokenClaims) -> bool:
        return claims.iss == ISSUER

    def _sign_client_secret(self) -> str:
        now = self._get_now()
        claims = {
            "iss": self._settings.team_id,
            "sub": self._settings.client_id,
            "aud": ISSUER,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        return jwt.encode(claims, self._private_key, headers={"kid": self._settings.key_id})


def _parse_name(user_json: str) -> str | None:
    try:
        user = AppleUser.model_validate_json(user_json)
    except ValidationError:
        return None
    return f"{user.first_name} {user.last_name}"
