from fastapi import APIRouter, status

from dayfold.accounts.jobs import SYNC_RATE_LIMIT
from dayfold.auth.dependencies import CurrentUser, limit_user_rate
from dayfold.changes import Topic
from dayfold.dependencies import RequestContext
from dayfold.sync import requests

router = APIRouter(tags=[Topic.INBOX, Topic.ACCOUNTS])


@router.post(
    "/sync", status_code=status.HTTP_204_NO_CONTENT, dependencies=[limit_user_rate(SYNC_RATE_LIMIT)]
)
async def request_sync(user: CurrentUser, context: RequestContext) -> None:
    """Start a sync of mail and calendars. Its results arrive as change notifications."""
    await requests.request_sync(context, user)
