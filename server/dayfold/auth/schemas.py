import unicodedata
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from dayfold.auth.sign_in_codes import CODE_LENGTH
from dayfold.integrations.identity.protocol import IdentityProviderName
from dayfold.schemas import ApiModel, EmailAddress, RequestModel


def _normalize_code(text: str) -> str:
    """Keep the digits of `text`, which may be pasted or typed on a non-Latin keypad."""
    code = "".join(
        str(unicodedata.decimal(character)) for character in text if character.isdecimal()
    )
    if len(code) != CODE_LENGTH:
        raise ValueError(f"code must have {CODE_LENGTH} digits, got {len(code)}")
    return code


OpaqueToken = Annotated[str, Field(min_length=1, max_length=100)]
DeviceTimeZone = Annotated[str, Field(max_length=100)]


class RequestCodeRequest(RequestModel):
    email: EmailAddress


class RequestCodeResponse(ApiModel):
    lifetime_minutes: int


class VerifyCodeRequest(RequestModel):
    email: EmailAddress
    code: Annotated[str, Field(max_length=40), AfterValidator(_normalize_code)]
    timezone: DeviceTimeZone = "UTC"
    link_token: OpaqueToken | None = None


class SessionResponse(ApiModel):
    token: str
    user_id: UUID
    is_new_user: bool


class SocialAuthorizationRequest(RequestModel):
    provider: IdentityProviderName
    return_url: str = Field(max_length=500)


class SocialAuthorizationResponse(ApiModel):
    """The app keeps `flowSecret` and sends it with the `code` that arrives at its return URL."""

    authorization_url: str
    flow_secret: str


class SocialSignInRequest(RequestModel):
    code: OpaqueToken
    flow_secret: OpaqueToken
    timezone: DeviceTimeZone = "UTC"


class EmailVerificationResponse(ApiModel):
    """The user must sign in with an emailed code once, passing `linkToken`. `email` is a hint."""

    link_token: str
    email: str | None


class SocialSignInResponse(ApiModel):
    """Exactly one field is set."""

    session: SessionResponse | None
    email_verification: EmailVerificationResponse | None
