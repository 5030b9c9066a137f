from uuid import UUID

from fastapi import APIRouter, status

from dayfold.auth.dependencies import CurrentUser, limit_user_rate
from dayfold.changes import Topic
from dayfold.dependencies import RequestContext
from dayfold.drafts.style import samples
from dayfold.drafts.style.schemas import (
    AddStyleSampleRequest,
    StyleProfileResponse,
    StyleSampleResponse,
)
from dayfold.rate_limits import RateLimit

# Each change rebuilds the profile with an AI call.
STYLE_CHANGE_RATE_LIMIT = RateLimit("style_changes", max_count=120, window_seconds=3600)

router = APIRouter(tags=[Topic.STYLE])


@router.get("/style")
async def get_style_profile(user: CurrentUser, context: RequestContext) -> StyleProfileResponse:
    return await samples.load_style_profile(context, user.id)


@router.post(
    "/style/samples",
    status_code=status.HTTP_201_CREATED,
    dependencies=[limit_user_rate(STYLE_CHANGE_RATE_LIMIT)],
)
async def add_style_sample(
    request: AddStyleSampleRequest, user: CurrentUser, context: RequestContext
) -> StyleSampleResponse:
    sample = await samples.add_sample(context, user.id, request.text)
    return StyleSampleResponse.model_validate(sample)


@router.delete(
    "/style/samples/{sample_id}",
    status_code=status.HTTP_204_NO_CONTENT,
    dependencies=[limit_user_rate(STYLE_CHANGE_RATE_LIMIT)],
)
async def remove_style_sample(sample_id: UUID, user: CurrentUser, context: RequestContext) -> None:
    await samples.remove_sample(context, user.id, sample_id)
