from fastapi import APIRouter

from dayfold.agents import service
from dayfold.agents.schemas import AgentsResponse, UpdateAgentsRequest
from dayfold.auth.dependencies import CurrentUser
from dayfold.changes import Topic
from dayfold.dependencies import RequestContext

router = APIRouter(tags=[Topic.AGENTS])


@router.get("/agents")
async def list_agents(user: CurrentUser, context: RequestContext) -> AgentsResponse:
    return await service.list_agents(context, user.id)


@router.patch("/agents")
async def update_agents(
    request: UpdateAgentsRequest, user: CurrentUser, context: RequestContext
) -> AgentsResponse:
    await service.update_agents(context, user.id, request)
    return await service.list_agents(context, user.id)
