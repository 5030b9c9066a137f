"""Sign-in with Apple, Google and Microsoft."""

from datetime import timedelta

import structlog
from pydantic import BaseModel, TypeAdapter, ValidationError
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from dayfold.auth.errors import (
    IdentityProviderNotConfiguredError,
    IdentityProviderUnavailableError,
    SignInDeniedError,
    SignInFailedError,
)
from dayfold.auth.models import SocialIdentity
from dayfold.auth.oauth_flows import OAuthFlow, begin_flow, get_redirect_uri, redeem_flow
from dayfold.auth.one_time_records import generate_token, store_record
from dayfold.auth.schemas import SocialAuthorizationResponse
from dayfold.context import Context
from dayfold.encryption import decrypt_text, encrypt_text
from dayfold.integrations.identity.protocol import (
    IdentityProvider,
    IdentityProviderName,
    InvalidIdTokenError,
    SignInRequest,
    VerifiedIdentity,
)
from dayfold.integrations.provider_errors import ProviderError, TransientProviderError
from dayfold.schemas import EmailAddress
from dayfold.users.models import User

DENIAL_ERRORS = {"access_denied", "user_cancelled_authorize"}
LINK_TOKEN_LIFETIME = timedelta(minutes=30)
EMAIL_ADAPTER: TypeAdapter[str] = TypeAdapter(EmailAddress)

logger = structlog.get_logger()


class ProviderIdentity(BaseModel):
    provider: IdentityProviderName
    claims: VerifiedIdentity

    @property
    def email(self) -> str | None:
        try:
            return EMAIL_ADAPTER.validate_python(self.claims.email)
        except ValidationError:
            return None


async def begin_authorization(
    context: Context, provider_name: IdentityProviderName, return_url: str
) -> SocialAuthorizationResponse:
    provider = _get_provider(context, provider_name)
    secret = generate_token()
    flow = await begin_flow(
        context, provider=provider_name, return_url=return_url, owner=_build_owner(secret)
    )
    url = provider.build_authorization_url(_build_sign_in_request(context, flow))
    return SocialAuthorizationResponse(authorization_url=url, flow_secret=secret)


async def redeem_authorization(context: Context, code: str, flow_secret: str) -> ProviderIdentity:
    result = await redeem_flow(context, code=code, owner=_build_owner(flow_secret))
    provider_name = IdentityProviderName(result.flow.provider)
    if result.code is None:
        error_type = SignInDeniedError if result.error in DENIAL_ERRORS else SignInFailedError
        raise error_type(f"{provider_name} returned error {result.error!r}")

    provider = _get_provider(context, provider_name)
    request = _build_sign_in_request(context, result.flow)
    try:
        claims = await provider.fetch_identity(request, result.code, result.user)
    except TransientProviderError as error:
        logger.warning("identity_provider_unavailable", provider=provider_name, reason=str(error))
        raise IdentityProviderUnavailableError(f"{provider_name} is unavailable") from error
    except (ProviderError, InvalidIdTokenError) as error:
        logger.warning("social_sign_in_failed", provider=provider_name, reason=str(error))
        raise SignInFailedError(f"{provider_name} returned no valid ID token") from error
    return ProviderIdentity(provider=provider_name, claims=claims)


async def find_linked_user(context: Context, identity: ProviderIdentity) -> User | None:
    return await context.session.scalar(
        select(User)
        .join(SocialIdentity)
        .where(
            SocialIdentity.provider == identity.provider,
            SocialIdentity.subject == identity.claims.subject,
            User.deleted_at.is_(None),
        )
    )


async def create_link_token(context: Context, identity: ProviderIdentity) -> str:
    """Return a token that links `identity` to the address that the client verifies next."""
    link_token = generate_token()
    await store_record(context, link_token, identity, LINK_TOKEN_LIFETIME)
    return link_token


async def link_identity(context: Context, user: User, identity: ProviderIdentity) -> None:
    refresh_token = identity.claims.refresh_token
    ciphertext = encrypt_text(context.settings, refresh_token) if refresh_token else None
    await context.session.execute(
        insert(SocialIdentity)
        .values(
            user_id=user.id,
            provider=identity.provider,
            subject=identity.claims.subject,
            encrypted_refresh_token=ciphertext,
        )
        .on_conflict_do_update(
            index_elements=[SocialIdentity.provider, SocialIdentity.subject],
            set_={
                "user_id": user.id,
                "encrypted_refresh_token": func.coalesce(
                    ciphertext, SocialIdentity.encrypted_refresh_token
                ),
            },
        )
    )


async def revoke_identity(context: Context, identity: SocialIdentity) -> None:
    provider = context.integrations.identity_providers.get(identity.provider)
    if provider and identity.encrypted_refresh_token:
        await provider.revoke_token(
            decrypt_text(context.settings, identity.encrypted_refresh_token)
        )


def _get_provider(context: Context, name: IdentityProviderName) -> IdentityProvider:
    if name not in context.integrations.identity_providers:
        raise IdentityProviderNotConfiguredError(f"Identity provider {name} is not configured")
    return context.integrations.identity_providers[name]


def _build_owner(flow_secret: str) -> str:
    # The prefix keeps a client from passing a user ID, which owns mailbox flows, as its secret.
    return f"sign-in:{flow_secret}"


def _build_sign_in_request(context: Context, flow: OAuthFlow) -> SignInRequest:
    return SignInRequest(
        redirect_uri=get_redirect_uri(context.settings),
        state=flow.state,
        nonce=flow.nonce,
        code_verifier=flow.code_verifier,
    )
