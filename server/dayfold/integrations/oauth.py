from dataclasses import dataclass, field
from typing import Protocol


@dataclass(frozen=True)
class OAuthTokens:
    access_token: str = field(repr=False)
    refresh_token: str = field(repr=False)
    expires_in_seconds: int
    scopes: list[str]


class OAuthClient(Protocol):
    def create_authorization_url(
        self, *, redirect_uri: str, state: str, code_verifier: str, login_hint: str | None
    ) -> str: ...

    async def exchange_code(
        self, *, code: str, redirect_uri: str, code_verifier: str
    ) -> OAuthTokens:
        """Raises `MissingScopesError` if the user deselected a required scope."""

    async def refresh_tokens(self, refresh_token: str) -> OAuthTokens:
        """The result holds the refresh token to store, whether or not it was rotated."""

    async def revoke_tokens(self, refresh_token: str) -> None:
        """Does nothing if the token is already invalid or the provider has no revocation."""


class TokenSource(Protocol):
    """The access tokens of one account. Methods may be called concurrently."""

    async def get_access_token(self) -> str: ...

    async def replace_access_token(self, rejected_token: str) -> str:
        """Return another token after the provider answered 401 to `rejected_token`."""
