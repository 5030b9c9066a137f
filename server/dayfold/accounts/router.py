from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from dayfold.accounts import authorization, service, views
from dayfold.accounts.schemas import (
    AccountAuthorizationResponse,
    AccountResponse,
    BeginAccountAuthorizationRequest,
    ConnectAccountRequest,
    RenameAccountRequest,
)
from dayfold.auth.dependencies import CurrentUser
from dayfold.changes import Topic
from dayfold.dependencies import RequestContext
from dayfold.schemas import Page

router = APIRouter(prefix="/accounts", tags=[Topic.ACCOUNTS])


@router.get("")
async def list_accounts(user: CurrentUser, context: RequestContext) -> Page[AccountResponse]:
    return Page(items=await views.list_account_responses(context, user), next_cursor=None)


@router.post("/authorizations")
async def begin_account_authorization(
    body: BeginAccountAuthorizationRequest, user: CurrentUser, context: RequestContext
) -> AccountAuthorizationResponse:
    authorization_url = await authorization.begin_authorization(
        context, user, body.provider, body.return_url, body.account_id
    )
    return AccountAuthorizationResponse(authorization_url=authorization_url)


@router.post("", tags=[Topic.ME, Topic.INBOX, Topic.THREAD, Topic.DAY])
async def connect_account(
    body: ConnectAccountRequest, user: CurrentUser, context: RequestContext
) -> AccountResponse:
    account = await authorization.connect_account(context, user.id, body.code)
    return await views.get_account_response(context, user, account.id)


@router.patch("/{account_id}")
async def rename_account(
    account_id: UUID, body: RenameAccountRequest, user: CurrentUser, context: RequestContext
) -> AccountResponse:
    await service.rename_account(context, user.id, account_id, body.label)
    return await views.get_account_response(context, user, account_id)


@router.post("/{account_id}/activate", tags=[Topic.INBOX, Topic.THREAD, Topic.DAY])
async def activate_account(
    account_id: UUID, user: CurrentUser, context: RequestContext
) -> AccountResponse:
    await service.activate_account(context, user.id, account_id)
    return await views.get_account_response(context, user, account_id)


@router.delete(
    "/{account_id}",
    status_code=HTTPStatus.NO_CONTENT,
    tags=[Topic.INBOX, Topic.THREAD, Topic.DRAFTS, Topic.DAY, Topic.MEMORY, Topic.BRIEF],
)
async def disconnect_account(account_id: UUID, user: CurrentUser, context: RequestContext) -> None:
    await service.disconnect_account(context, user.id, account_id)
