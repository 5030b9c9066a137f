from contextlib import suppress

from sqlalchemy import func, select

from dayfold.auth import identities
from dayfold.auth.errors import AuthorizationExpiredError
from dayfold.auth.identities import ProviderIdentity
from dayfold.auth.one_time_records import pop_record
from dayfold.auth.schemas import (
    EmailVerificationResponse,
    SessionResponse,
    SocialSignInRequest,
    SocialSignInResponse,
    VerifyCodeRequest,
)
from dayfold.auth.sessions import create_session_token
from dayfold.auth.sign_in_codes import consume_code
from dayfold.context import Context
from dayfold.text import normalize_line
from dayfold.users.errors import InvalidTimeZoneError
from dayfold.users.models import MAX_USER_NAME_LENGTH
from dayfold.users.service import create_user, find_user_by_email
from dayfold.users.time_zones import normalize_time_zone


async def sign_in_with_code(context: Context, request: VerifyCodeRequest) -> SessionResponse:
    await consume_code(context, request.email, request.code)
    identity = None
    if request.link_token:
        # The code alone signs the user in; an expired link token only leaves the identity unlinked.
        with suppress(AuthorizationExpiredError):
            identity = await pop_record(context, request.link_token, ProviderIdentity)
    return await _start_session(context, request.email, request.timezone, identity)


async def sign_in_with_provider(
    context: Context, request: SocialSignInRequest
) -> SocialSignInResponse:
    identity = await identities.redeem_authorization(context, request.code, request.flow_secret)
    email = await _find_verified_email(context, identity)
    if email is None:
        link_token = await identities.create_link_token(context, identity)
        verification = EmailVerificationResponse(link_token=link_token, email=identity.email)
        return SocialSignInResponse(session=None, email_verification=verification)
    session = await _start_session(context, email, request.timezone, identity)
    return SocialSignInResponse(session=session, email_verification=None)


async def _find_verified_email(context: Context, identity: ProviderIdentity) -> str | None:
    if linked_user := await identities.find_linked_user(context, identity):
        return linked_user.email
    return identity.email if identity.claims.is_email_trusted else None


async def _start_session(
    context: Context, email: str, timezone: str, identity: ProviderIdentity | None
) -> SessionResponse:
    # Two first sign-ins of one address must not both create the user.
    await context.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(email))))
    existing_user = await find_user_by_email(context, email)
    user = existing_user or await create_user(context, email, timezone=_choose_time_zone(timezone))
    if identity:
        await identities.link_identity(context, user, identity)
        user.name = user.name or normalize_line(identity.claims.name or "")[:MAX_USER_NAME_LENGTH]
    return SessionResponse(
        token=await create_session_token(context, user.id),
        user_id=user.id,
        is_new_user=existing_user is None,
    )


def _choose_time_zone(device_time_zone: str) -> str:
    """A device that reports an unknown zone can still sign in."""
    try:
        return normalize_time_zone(device_time_zone)
    except InvalidTimeZoneError:
        return "UTC"
