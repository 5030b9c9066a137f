from fastapi import APIRouter, Depends, Request, status

from dayfold.auth import identities, service, sessions, sign_in_codes
from dayfold.auth.dependencies import BearerToken, get_current_user
from dayfold.auth.schemas import (
    RequestCodeRequest,
    RequestCodeResponse,
    SessionResponse,
    SocialAuthorizationRequest,
    SocialAuthorizationResponse,
    SocialSignInRequest,
    SocialSignInResponse,
    VerifyCodeRequest,
)
from dayfold.auth.sign_in_codes import enforce_hourly_limit
from dayfold.dependencies import RequestContext
from dayfold.integrations.identity.protocol import IdentityProviderName

router = APIRouter(prefix="/auth", tags=["auth"])


def _get_client_ip(request: Request) -> str:
    return request.client.host if request.client else "unknown"


async def _limit_requests_per_ip(request: Request, context: RequestContext) -> None:
    limit = context.settings.sign_in_limits.requests_per_ip
    await enforce_hourly_limit(context, "sign_in_requests_per_ip", limit, _get_client_ip(request))


async def _limit_attempts_per_ip(request: Request, context: RequestContext) -> None:
    limit = context.settings.sign_in_limits.attempts_per_ip
    await enforce_hourly_limit(context, "sign_in_attempts_per_ip", limit, _get_client_ip(request))


@router.post("/code", dependencies=[Depends(_limit_requests_per_ip)])
async def request_sign_in_code(
    request: RequestCodeRequest, context: RequestContext
) -> RequestCodeResponse:
    await sign_in_codes.send_code(context, request.email)
    return RequestCodeResponse(lifetime_minutes=sign_in_codes.CODE_LIFETIME_MINUTES)


@router.post("/verify", dependencies=[Depends(_limit_attempts_per_ip)])
async def verify_sign_in_code(
    request: VerifyCodeRequest, context: RequestContext
) -> SessionResponse:
    return await service.sign_in_with_code(context, request)


@router.get("/providers")
async def list_identity_providers(context: RequestContext) -> list[IdentityProviderName]:
    return list(context.integrations.identity_providers)


@router.post("/social/authorizations", dependencies=[Depends(_limit_requests_per_ip)])
async def begin_social_sign_in(
    request: SocialAuthorizationRequest, context: RequestContext
) -> SocialAuthorizationResponse:
    return await identities.begin_authorization(context, request.provider, request.return_url)


@router.post("/social/verify", dependencies=[Depends(_limit_attempts_per_ip)])
async def complete_social_sign_in(
    request: SocialSignInRequest, context: RequestContext
) -> SocialSignInResponse:
    return await service.sign_in_with_provider(context, request)


@router.post(
    "/sign-out", status_code=status.HTTP_204_NO_CONTENT, dependencies=[Depends(get_current_user)]
)
async def sign_out(token: BearerToken, context: RequestContext) -> None:
    await sessions.revoke_session(context, token)
