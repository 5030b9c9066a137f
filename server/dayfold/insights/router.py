from fastapi import APIRouter

from dayfold.auth.dependencies import CurrentUser
from dayfold.changes import Topic
from dayfold.dependencies import RequestContext
from dayfold.insights import totals
from dayfold.insights.schemas import InsightsResponse, TeamTimeSavedResponse

router = APIRouter()


@router.get("/insights", tags=[Topic.INSIGHTS])
async def get_insights(user: CurrentUser, context: RequestContext) -> InsightsResponse:
    return await totals.get_insights(context, user)


@router.get("/team/time-saved", tags=[Topic.TEAM])
async def get_team_time_saved(user: CurrentUser, context: RequestContext) -> TeamTimeSavedResponse:
    minutes = await totals.sum_team_minutes(context, user)
    return TeamTimeSavedResponse(current_week_minutes=minutes)
