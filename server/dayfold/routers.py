"""The routers of all domains."""

from fastapi import APIRouter
from sqlalchemy import select

from dayfold.accounts.router import router as accounts_router
from dayfold.agents.router import router as agents_router
from dayfold.auth.oauth_router import router as oauth_router
from dayfold.auth.router import router as auth_router
from dayfold.billing.router import router as billing_router
from dayfold.briefs.router import router as briefs_router
from dayfold.dependencies import RequestContext
from dayfold.drafts.router import router as drafts_router
from dayfold.inbox.router import router as inbox_router
from dayfold.insights.router import router as insights_router
from dayfold.mail.router import router as mail_router
from dayfold.memory.router import router as memory_router
from dayfold.privacy.router import router as privacy_router
from dayfold.profile.router import router as profile_router
from dayfold.realtime.router import router as realtime_router
from dayfold.scheduling.router import router as scheduling_router
from dayfold.schemas import ApiModel
from dayfold.search.router import router as search_router
from dayfold.sync.router import router as sync_router
from dayfold.teams.router import router as teams_router
from dayfold.triage.router import router as triage_router

health_router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: str


@health_router.head("/health", include_in_schema=False)
@health_router.get("/health")
async def get_health(context: RequestContext) -> HealthResponse:
    """Succeeds when PostgreSQL and Redis answer."""
    await context.session.execute(select(1))
    await context.redis.ping()
    return HealthResponse(status="ok")


ROUTERS = [
    health_router,
    auth_router,
    oauth_router,
    profile_router,
    realtime_router,
    billing_router,
    teams_router,
    accounts_router,
    agents_router,
    insights_router,
    mail_router,
    triage_router,
    memory_router,
    drafts_router,
    scheduling_router,
    briefs_router,
    sync_router,
    inbox_router,
    search_router,
    privacy_router,
]
