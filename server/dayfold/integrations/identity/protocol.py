from dataclasses import dataclass, field
from enum import StrEnum
from typing import Protocol


class IdentityProviderName(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"
    MICROSOFT = "microsoft"


@dataclass(frozen=True)
class SignInRequest:
    redirect_uri: str
    state: str
    nonce: str
    code_verifier: str


@dataclass(frozen=True)
class VerifiedIdentity:
    subject: str
    email: str | None
    # True only when the provider is authoritative for the address.
    is_email_trusted: bool
    name: str | None
    # Present only when the provider requires revocation on account deletion.
    refresh_token: str | None = field(default=None, repr=False)


class InvalidIdTokenError(Exception):
    """An ID token failed signature or claim validation."""


class IdentityProvider(Protocol):
    def build_authorization_url(self, request: SignInRequest) -> str: ...

    async def fetch_identity(
        self, request: SignInRequest, code: str, user_json: str | None
    ) -> VerifiedIdentity:
        """Exchange `code` and verify the ID token. `user_json` is the callback's `user` field."""

    async def revoke_token(self, refresh_token: str) -> None: ...
