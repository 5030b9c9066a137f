from typing import Annotated
from urllib.parse import quote
from uuid import UUID

from fastapi import APIRouter, Path, Query, Response, status

from dayfold.auth.dependencies import CurrentUser, limit_user_rate
from dayfold.changes import Topic
from dayfold.dependencies import RequestContext
from dayfold.mail import actions, attachments, snooze
from dayfold.mail.schemas import (
    ArchiveLowPriorityRequest,
    ArchiveLowPriorityResponse,
    AttachmentLinkResponse,
    MessageIdsRequest,
    ReadStateRequest,
    SnoozeRequest,
)
from dayfold.outbox.idempotency import IdempotencyKey, claim_idempotency_key
from dayfold.outbox.service import PROVIDER_WRITE_RATE_LIMIT

# A browser downloads every other type, so a sender's HTML or SVG never runs on the API's origin.
VIEWABLE_CONTENT_TYPES = ("application/pdf", "image/png", "image/jpeg", "image/gif", "image/webp")
LIMIT_WRITES = limit_user_rate(PROVIDER_WRITE_RATE_LIMIT)

router = APIRouter()


@router.post(
    "/messages/archive",
    status_code=status.HTTP_204_NO_CONTENT,
    tags=[Topic.INBOX],
    dependencies=[LIMIT_WRITES],
)
async def archive_messages(
    request: MessageIdsRequest,
    user: CurrentUser,
    context: RequestContext,
    idempotency_key: IdempotencyKey = None,
) -> None:
    if await claim_idempotency_key(context, user.id, idempotency_key):
        await actions.archive_messages(context, user, request.message_ids)


@router.post(
    "/messages/unarchive",
    status_code=status.HTTP_204_NO_CONTENT,
    tags=[Topic.INBOX],
    dependencies=[LIMIT_WRITES],
)
async def unarchive_messages(
    request: MessageIdsRequest,
    user: CurrentUser,
    context: RequestContext,
    idempotency_key: IdempotencyKey = None,
) -> None:
    if await claim_idempotency_key(context, user.id, idempotency_key):
        await actions.unarchive_messages(context, user, request.message_ids)


@router.post("/messages/archive-low-priority", tags=[Topic.INBOX], dependencies=[LIMIT_WRITES])
async def archive_low_priority(
    request: ArchiveLowPriorityRequest, user: CurrentUser, context: RequestContext
) -> ArchiveLowPriorityResponse:
    return await actions.archive_low_priority(
        context, user, request.received_until, request.account_id
    )


@router.post(
    "/messages/read-state",
    status_code=status.HTTP_204_NO_CONTENT,
    tags=[Topic.INBOX],
    dependencies=[LIMIT_WRITES],
)
async def set_read_state(
    request: ReadStateRequest, user: CurrentUser, context: RequestContext
) -> None:
    await actions.set_read_state(context, user, request.message_ids, is_read=request.is_read)


@router.put(
    "/threads/{thread_id}/snooze", status_code=status.HTTP_204_NO_CONTENT, tags=[Topic.INBOX]
)
async def snooze_thread(
    thread_id: UUID,
    request: SnoozeRequest,
    user: CurrentUser,
    context: RequestContext,
    idempotency_key: IdempotencyKey = None,
) -> None:
    if await claim_idempotency_key(context, user.id, idempotency_key):
        await snooze.snooze_thread(
            context, user.id, thread_id, request.until, request.last_seen_message_id
        )


@router.delete(
    "/threads/{thread_id}/snooze", status_code=status.HTTP_204_NO_CONTENT, tags=[Topic.INBOX]
)
async def unsnooze_thread(thread_id: UUID, user: CurrentUser, context: RequestContext) -> None:
    await snooze.unsnooze_thread(context, user.id, thread_id)


@router.post("/messages/{message_id}/attachments/{index}/link", tags=["attachments"])
async def create_attachment_link(
    message_id: UUID, index: Annotated[int, Path(ge=0)], user: CurrentUser, context: RequestContext
) -> AttachmentLinkResponse:
    return await attachments.create_link(context, user.id, message_id, index)


@router.get("/attachments", include_in_schema=False)
async def download_attachment(
    token: Annotated[str, Query(max_length=1000)], context: RequestContext
) -> Response:
    attachment = await attachments.fetch_linked_attachment(context, token)
    is_viewable = attachment.content_type in VIEWABLE_CONTENT_TYPES
    disposition = "inline" if is_viewable else "attachment"
    filename = quote(attachment.filename, safe="")
    return Response(
        attachment.content,
        media_type=attachment.content_type if is_viewable else "application/octet-stream",
        headers={
            "Content-Disposition": f"{disposition}; filename*=UTF-8''{filename}",
            "X-Content-Type-Options": "nosniff",
        },
    )
