from uuid import UUID

from fastapi import APIRouter, status

from dayfold.auth.dependencies import CurrentUser
from dayfold.briefs import service, views
from dayfold.briefs.schemas import BriefResponse
from dayfold.changes import Topic
from dayfold.dependencies import RequestContext

router = APIRouter(prefix="/brief")


@router.get("", tags=[Topic.BRIEF, Topic.INBOX, Topic.MEMORY, Topic.DAY])
async def get_brief(user: CurrentUser, context: RequestContext) -> BriefResponse:
    brief = await service.get_or_create_due_brief(context, user)
    if brief is None:
        return views.build_pending_response(context, user)
    return await views.build_brief_response(context, user, brief)


@router.post("", tags=[Topic.BRIEF])
async def generate_brief(user: CurrentUser, context: RequestContext) -> BriefResponse:
    """Create today's brief before its hour, or update it."""
    brief = await service.regenerate_brief(context, user)
    return await views.build_brief_response(context, user, brief)


@router.post("/{brief_id}/opened", status_code=status.HTTP_204_NO_CONTENT, tags=[Topic.INSIGHTS])
async def record_brief_opened(brief_id: UUID, user: CurrentUser, context: RequestContext) -> None:
    """Credit the time saved, once per brief. Call it when the brief is on screen."""
    await service.record_brief_opened(context, user.id, brief_id)
