from uuid import UUID

from fastapi import APIRouter

from dayfold.accounts import authorization, service, views
from dayfold.accounts.jobs import SYNC_RATE_LIMIT
from dayfold.accounts.schemas import (
    AccountAuthorizationResponse,
    AccountResponse,
    BeginAccountAuthorizationRequest,
    ConnectAccountRequest,
    RenameAccountRequest,
)
from dayfold.auth.dependencies import CurrentUser, limit_user_rate
from dayfold.changes import Topic
from dayfold.dependencies import RequestContext
from dayfold.rate_limits import RateLimit
from dayfold.schemas import Page

# Each new connection imports and analyzes a mailbox.
AUTHORIZATION_RATE_LIMIT = RateLimit("account_authorizations", max_count=20, window_seconds=3600)

router = APIRouter(prefix="/accounts", tags=[Topic.ACCOUNTS])


@router.get("")
async def list_accounts(user: CurrentUser, context: RequestContext) -> Page[AccountResponse]:
    return Page(items=await views.list_account_responses(context, user), next_cursor=None)


@router.post("/authorizations", dependencies=[limit_user_rate(AUTHORIZATION_RATE_LIMIT)])
async def begin_account_authorization(
    request: BeginAccountAuthorizationRequest, user: CurrentUser, context: RequestContext
) -> AccountAuthorizationResponse:
    authorization_url = await authorization.begin_authorization(
        context, user, request.provider, request.return_url, request.account_id
    )
    return AccountAuthorizationResponse(authorization_url=authorization_url)


@router.post("", tags=[Topic.ME, Topic.INBOX, Topic.THREAD, Topic.DAY])
async def connect_account(
    request: ConnectAccountRequest, user: CurrentUser, context: RequestContext
) -> AccountResponse:
    account = await authorization.connect_account(context, user.id, request.code)
    return await views.get_account_response(context, user, account.id)


@router.patch("/{account_id}")
async def rename_account(
    account_id: UUID, request: RenameAccountRequest, user: CurrentUser, context: RequestContext
) -> AccountResponse:
    await service.rename_account(context, user.id, account_id, request.label)
    return await views.get_account_response(context, user, account_id)


@router.post(
    "/{account_id}/activate",
    tags=[Topic.INBOX, Topic.THREAD, Topic.DAY],
    dependencies=[limit_user_rate(SYNC_RATE_LIMIT)],
)
async def activate_account(
    account_id: UUID, user: CurrentUser, context: RequestContext
) -> AccountResponse:
    await service.activate_account(context, user.id, account_id)
    return await views.get_account_response(context, user, account_id)
