from uuid import UUID

from fastapi import APIRouter, status

from dayfold.auth.dependencies import CurrentUser, limit_user_rate
from dayfold.changes import Topic
from dayfold.dependencies import RequestContext
from dayfold.drafts import approval, editing, on_demand, recipients, store, usage, views
from dayfold.drafts.jobs import PREPARE_FOLLOW_UPS
from dayfold.drafts.schemas import (
    DraftResponse,
    DraftUsageResponse,
    GenerateReplyRequest,
    ParsedRecipientsResponse,
    ParseRecipientsRequest,
    RegenerateDraftRequest,
    SaveDraftRequest,
)
from dayfold.drafts.style.router import router as style_router
from dayfold.rate_limits import RateLimit

FOLLOW_UP_RATE_LIMIT = RateLimit("follow_up_drafts", max_count=10, window_seconds=60)

router = APIRouter()
router.include_router(style_router)


@router.get("/drafts", tags=[Topic.DRAFTS])
async def list_saved_drafts(user: CurrentUser, context: RequestContext) -> list[DraftResponse]:
    return await views.list_saved_drafts(context, user)


@router.get("/drafts/usage", tags=[Topic.DRAFTS, Topic.SUBSCRIPTION])
async def get_draft_usage(user: CurrentUser, context: RequestContext) -> DraftUsageResponse:
    return await usage.load_usage(context, user)


@router.get("/drafts/{draft_id}", tags=[Topic.DRAFTS])
async def get_draft(draft_id: UUID, user: CurrentUser, context: RequestContext) -> DraftResponse:
    draft = await store.get_draft(context, user.id, draft_id)
    return await views.get_draft_response(context, user, draft)


@router.put("/drafts/{draft_id}", tags=[Topic.DRAFTS])
async def save_draft(
    draft_id: UUID, request: SaveDraftRequest, user: CurrentUser, context: RequestContext
) -> DraftResponse:
    draft = await editing.save_draft(context, user, draft_id, request)
    return await views.get_draft_response(context, user, draft)


@router.delete(
    "/drafts/{draft_id}",
    status_code=status.HTTP_204_NO_CONTENT,
    tags=[Topic.DRAFTS, Topic.INBOX, Topic.THREAD],
)
async def discard_draft(draft_id: UUID, user: CurrentUser, context: RequestContext) -> None:
    await editing.discard_draft(context, user, draft_id)


@router.post("/threads/{thread_id}/draft", tags=[Topic.DRAFTS, Topic.INBOX, Topic.THREAD])
async def generate_reply(
    thread_id: UUID, request: GenerateReplyRequest, user: CurrentUser, context: RequestContext
) -> DraftResponse:
    draft = await on_demand.generate_reply(context, user, thread_id, request)
    return await views.get_draft_response(context, user, draft)


@router.post(
    "/follow-ups/drafts",
    status_code=status.HTTP_204_NO_CONTENT,
    tags=[Topic.DRAFTS],
    dependencies=[limit_user_rate(FOLLOW_UP_RATE_LIMIT)],
)
async def request_follow_up_drafts(user: CurrentUser, context: RequestContext) -> None:
    """Draft the follow-ups that became due since the periodic job last ran."""
    context.enqueue_job(PREPARE_FOLLOW_UPS, user.id)


@router.post("/drafts/{draft_id}/regenerate", tags=[Topic.DRAFTS, Topic.INBOX, Topic.THREAD])
async def regenerate_draft(
    draft_id: UUID, request: RegenerateDraftRequest, user: CurrentUser, context: RequestContext
) -> DraftResponse:
    draft = await on_demand.regenerate_draft(context, user, draft_id, request)
    return await views.get_draft_response(context, user, draft)


@router.post("/drafts/{draft_id}/undo", tags=[Topic.DRAFTS, Topic.INBOX, Topic.THREAD])
async def undo_send(draft_id: UUID, user: CurrentUser, context: RequestContext) -> DraftResponse:
    draft = await approval.undo_send(context, user, draft_id)
    return await views.get_draft_response(context, user, draft)


@router.post("/recipients/parse", tags=["recipients"])
async def parse_recipients(
    request: ParseRecipientsRequest, _user: CurrentUser
) -> ParsedRecipientsResponse:
    return recipients.parse_recipients(request.text)
