"""What differs between the three authorization servers."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Literal
from uuid import NAMESPACE_DNS, UUID, uuid5

from dayfold.integrations.providers import Provider
from dev.emulators.errors import Json

MICROSOFT_ISSUER = "https://login.microsoftonline.com/{tenantid}/v2.0"
MICROSOFT_PERSONAL_TENANT_ID = "9188040d-6c67-4c5b-b112-36a304b66dad"
MICROSOFT_PERSONAL_DOMAINS = frozenset({"hotmail.com", "live.com", "outlook.com"})

VendorName = Literal["google", "microsoft", "apple"]


@dataclass(frozen=True)
class Vendor:
    """Each path starts with the host of the real URL."""

    name: VendorName
    issuer: str
    authorization_path: str
    token_path: str
    keys_path: str
    build_claims: Callable[[str], Json]
    revocation_path: str | None = None
    provider: Provider | None = None
    mail_scope: str | None = None

    def is_mail_scope(self, scope: str) -> bool:
        return get_scope_name(scope) == self.mail_scope


def get_scope_name(scope: str) -> str:
    """Return `scope` in lower case, without its resource prefix."""
    return scope.rpartition("/")[2].lower()


def _derive_id(name: str) -> UUID:
    return uuid5(NAMESPACE_DNS, name)


def derive_display_name(address: str) -> str:
    return address.partition("@")[0].replace(".", " ").title()


def build_google_claims(address: str) -> Json:
    domain = address.partition("@")[2]
    return {
        "sub": str(_derive_id(address).int)[:21],
        "email": address,
        "email_verified": True,
        "name": derive_display_name(address),
        **({} if domain == "gmail.com" else {"hd": domain}),
    }


def build_microsoft_claims(address: str) -> Json:
    """`xms_edov` is absent, as it is by default, so `email` is unverified."""
    domain = address.partition("@")[2]
    is_personal = domain in MICROSOFT_PERSONAL_DOMAINS
    tenant_id = MICROSOFT_PERSONAL_TENANT_ID if is_personal else str(_derive_id(domain))
    return {
        "iss": MICROSOFT_ISSUER.format(tenantid=tenant_id),
        "sub": _derive_id(f"microsoft {address}").hex,
        "tid": tenant_id,
        "oid": str(_derive_id(address)),
        "email": address,
        "preferred_username": address,
        "name": derive_display_name(address),
    }


def _build_apple_claims(address: str) -> Json:
    return {
        "sub": f"001234.{_derive_id(address).hex}.0001",
        "email": address,
        "email_verified": "true",
    }


GOOGLE = Vendor(
    name="google",
    issuer="https://accounts.google.com",
    authorization_path="/accounts.google.com/o/oauth2/v2/auth",
    token_path="/oauth2.googleapis.com/token",
    keys_path="/www.googleapis.com/oauth2/v3/certs",
    revocation_path="/oauth2.googleapis.com/revoke",
    build_claims=build_google_claims,
    provider=Provider.GMAIL,
    mail_scope="gmail.modify",
)
MICROSOFT = Vendor(
    name="microsoft",
    issuer=MICROSOFT_ISSUER,
    authorization_path="/login.microsoftonline.com/common/oauth2/v2.0/authorize",
    token_path="/login.microsoftonline.com/common/oauth2/v2.0/token",
    keys_path="/login.microsoftonline.com/common/discovery/v2.0/keys",
    build_claims=build_microsoft_claims,
    provider=Provider.OUTLOOK,
    mail_scope="mail.readwrite",
)
APPLE = Vendor(
    name="apple",
    issuer="https://appleid.apple.com",
    authorization_path="/appleid.apple.com/auth/authorize",
    token_path="/appleid.apple.com/auth/token",
    keys_path="/appleid.apple.com/auth/keys",
    revocation_path="/appleid.apple.com/auth/revoke",
    build_claims=_build_apple_claims,
)
VENDORS = (GOOGLE, MICROSOFT, APPLE)
