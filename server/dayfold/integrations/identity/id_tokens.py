"""Verification of OpenID Connect ID tokens against a provider's published keys."""

from collections.abc import Callable
from datetime import UTC, datetime, timedelta

import httpx2
import jwt
from pydantic import AwareDatetime, BaseModel, ValidationError

from dayfold.integrations.identity.protocol import InvalidIdTokenError
from dayfold.integrations.provider_errors import TransientProviderError

KEY_SET_LIFETIME = timedelta(hours=1)
MIN_KEY_SET_REFETCH_INTERVAL = timedelta(minutes=1)


class IdTokenClaims(BaseModel):
    iss: str
    sub: str
    exp: AwareDatetime
    nonce: str | None = None
    name: str | None = None
    email: str | None = None
    # Apple may send "true" or "false" as a string, which Pydantic converts.
    email_verified: bool = False
    # Google Workspace domain.
    hd: str | None = None
    # Microsoft tenant ID, object ID and "email domain owner verified".
    tid: str | None = None
    oid: str | None = None
    xms_edov: bool = False


class IdTokenVerifier:
    def __init__(
        self,
        jwks_url: str,
        audience: str,
        http_client: httpx2.AsyncClient,
        get_now: Callable[[], datetime],
    ) -> None:
        self._jwks_url = jwks_url
        self._audience = audience
        self._http_client = http_client
        self._get_now = get_now
        self._keys_by_id: dict[str | None, jwt.PyJWK] = {}
        self._keys_fetched_at = datetime.min.replace(tzinfo=UTC)

    async def verify_token(self, token: str) -> IdTokenClaims:
        """Check the signature, `aud` and `exp`. The caller checks `iss` and `nonce`."""
        try:
            key = await self._get_key(jwt.get_unverified_header(token).get("kid"))
            payload = jwt.decode(
                token,
                key,
                algorithms=["RS256"],
                audience=self._audience,
                # PyJWT would compare these claims with the system time instead of `get_now`.
                options={"verify_exp": False, "verify_iat": False, "verify_nbf": False},
            )
            claims = IdTokenClaims.model_validate(payload)
        except (jwt.PyJWTError, ValidationError) as error:
            raise InvalidIdTokenError(f"ID token check raised {type(error).__name__}") from None
        if claims.exp <= self._get_now():
            raise InvalidIdTokenError(f"The ID token expired at {claims.exp}")
        return claims

    async def _get_key(self, key_id: str | None) -> jwt.PyJWK:
        max_age = KEY_SET_LIFETIME if key_id in self._keys_by_id else MIN_KEY_SET_REFETCH_INTERVAL
        if self._get_now() - self._keys_fetched_at >= max_age:
            await self._fetch_keys()
        if key_id not in self._keys_by_id:
            raise InvalidIdTokenError(f"{self._jwks_url} does not list the token's kid")
        return self._keys_by_id[key_id]

    async def _fetch_keys(self) -> None:
        try:
            response = await self._http_client.get(self._jwks_url)
            key_set = jwt.PyJWKSet.from_json(response.raise_for_status().text)
        except (httpx2.HTTPError, jwt.PyJWTError, ValueError) as error:
            raise TransientProviderError(
                f"Reading {self._jwks_url} raised {type(error).__name__}"
            ) from error
        self._keys_by_id = {key.key_id: key for key in key_set.keys}
        self._keys_fetched_at = self._get_now()
