from collections.abc import AsyncIterator
from enum import Enum
from typing import Annotated
from uuid import UUID

from aiofiles.tempfile import TemporaryFile
from aiofiles.threadpool.binary import AsyncBufferedIOBase
from fastapi import APIRouter, Depends, Query, Response, status
from fastapi.responses import HTMLResponse, StreamingResponse

from dayfold.auth.dependencies import BearerToken, CurrentUser, get_current_user
from dayfold.auth.templating import render_page
from dayfold.changes import Topic
from dayfold.dependencies import RequestContext
from dayfold.errors import UnauthorizedError
from dayfold.privacy import deletion, disconnection, export, previews
from dayfold.privacy.schemas import (
    ExportLinkResponse,
    InvitationEffectResponse,
    PrivacyDetailsResponse,
    PurgePreviewResponse,
)
from dayfold.teams.models import DEFAULT_RETENTION_DAYS
from dayfold.teams.schemas import RetentionDays

PRIVACY_TAG = "privacy"
DISCONNECTION_TAGS: list[str | Enum] = [
    Topic.ACCOUNTS,
    Topic.INBOX,
    Topic.THREAD,
    Topic.DRAFTS,
    Topic.DAY,
    Topic.MEMORY,
    Topic.BRIEF,
]

router = APIRouter()


async def _open_temporary_file() -> AsyncIterator[AsyncBufferedIOBase]:
    """Yield a file that outlives the transaction, so a slow download holds no connection."""
    async with TemporaryFile("w+b") as file:
        yield file


@router.get("/privacy", tags=[PRIVACY_TAG])
async def get_privacy_details(context: RequestContext) -> PrivacyDetailsResponse:
    return PrivacyDetailsResponse(
        ai_service_name=context.integrations.ai.service_name,
        ai_region=context.integrations.ai.region,
        default_retention_days=DEFAULT_RETENTION_DAYS,
        terms_url=context.settings.terms_url,
        privacy_policy_url=context.settings.privacy_policy_url,
    )


@router.get("/privacy/retention-preview", tags=[PRIVACY_TAG])
async def get_retention_preview(
    retention_days: Annotated[RetentionDays, Query(alias="retentionDays")],
    user: CurrentUser,
    context: RequestContext,
) -> PurgePreviewResponse:
    """Counts the caller's records only: team totals would show an admin a member's activity."""
    return await previews.preview_purge(context, user.id, retention_days)


@router.get("/invitations/{invitation_id}/effect", tags=[Topic.TEAM])
async def get_invitation_effect(
    invitation_id: UUID, user: CurrentUser, context: RequestContext
) -> InvitationEffectResponse:
    return await previews.preview_invitation(context, user, invitation_id)


@router.post("/exports", tags=[PRIVACY_TAG], dependencies=[Depends(get_current_user)])
async def create_export_link(token: BearerToken, context: RequestContext) -> ExportLinkResponse:
    return export.create_link(context, token)


@router.get(export.DOWNLOAD_PATH, include_in_schema=False)
async def download_export(
    token: str,
    file: Annotated[AsyncBufferedIOBase, Depends(_open_temporary_file)],
    context: RequestContext,
) -> Response:
    try:
        await export.write_export(context, token, file)
    except UnauthorizedError:
        return HTMLResponse(await render_page("expired_link"), status.HTTP_401_UNAUTHORIZED)
    headers = {
        "Content-Disposition": f'attachment; filename="dayfold-{context.get_now().date()}.json"',
        "Content-Length": str(await file.tell()),
        "Content-Type": "application/json",
    }
    return StreamingResponse(export.read_chunks(file), headers=headers)


@router.delete(
    "/accounts/{account_id}", status_code=status.HTTP_204_NO_CONTENT, tags=DISCONNECTION_TAGS
)
async def disconnect_account(account_id: UUID, user: CurrentUser, context: RequestContext) -> None:
    await disconnection.disconnect_account(context, user.id, account_id)


@router.delete("/account", status_code=status.HTTP_204_NO_CONTENT, tags=[PRIVACY_TAG])
async def delete_account(user: CurrentUser, context: RequestContext) -> None:
    await deletion.delete_account(context, user)
