"""Codes and tokens. Each is a signed grant, so none has to be stored."""

from datetime import datetime, timedelta
from typing import Literal

import jwt
from pydantic import BaseModel

from dev.emulators.ids import generate_id
from dev.emulators.oauth.vendors import VendorName, get_scope_name
from dev.emulators.state import Emulators

TOKEN_KEY = jwt.Key.load("emulator-only-secret-that-protects-nothing", "HS256")

TokenKind = Literal["code", "access_token", "refresh_token"]

TOKEN_LIFETIMES: dict[TokenKind, timedelta] = {
    "code": timedelta(minutes=5),
    "access_token": timedelta(hours=1),
    # Idle expiry is not emulated, because a jump of the control clock would trigger it.
    "refresh_token": timedelta(days=36_500),
}


class Grant(BaseModel):
    vendor: VendorName
    address: str
    client_id: str
    scopes: list[str]
    is_offline: bool = False
    redirect_uri: str | None = None
    code_challenge: str | None = None
    nonce: str | None = None

    def has_scope(self, name: str) -> bool:
        return name.lower() in map(get_scope_name, self.scopes)


class TokenPayload(BaseModel):
    id: str
    kind: TokenKind
    grant: Grant
    expires_at: datetime
    version: int


def encode_grant(emulators: Emulators, grant: Grant, kind: TokenKind) -> str:
    payload = TokenPayload(
        id=generate_id(),
        kind=kind,
        grant=grant,
        expires_at=emulators.clock.get_now() + TOKEN_LIFETIMES[kind],
        version=_get_token_version(emulators, grant.address, kind),
    )
    return jwt.encode(payload.model_dump(mode="json", exclude_none=True), TOKEN_KEY)


def decode_grant(emulators: Emulators, token: str, kind: TokenKind) -> Grant | None:
    """Return None if `token` is malformed, expired, revoked or not of `kind`."""
    try:
        payload = TokenPayload.model_validate(jwt.decode(token, TOKEN_KEY))
    except jwt.InvalidTokenError:
        return None
    is_valid = (
        payload.kind == kind
        and payload.expires_at > emulators.clock.get_now()
        and payload.version == _get_token_version(emulators, payload.grant.address, kind)
    )
    return payload.grant if is_valid else None


def _get_token_version(emulators: Emulators, address: str, kind: TokenKind) -> int:
    mailbox = emulators.mailboxes.get(address)
    if mailbox is None:
        return 0
    return mailbox.access_token_version if kind == "access_token" else mailbox.refresh_token_version
