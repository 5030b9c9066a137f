from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Query

from dayfold.auth.dependencies import CurrentUser
from dayfold.changes import Topic
from dayfold.dependencies import RequestContext
from dayfold.inbox import details, home, lists, review, summary
from dayfold.inbox.rows import InboxScope, load_scope
from dayfold.inbox.schemas import InboxSummary, ReviewCard, ThreadResponse, ThreadRow
from dayfold.mail.addresses import MAX_ADDRESS_LENGTH, normalize_address
from dayfold.mail.cursors import CursorParameter
from dayfold.schemas import Page

MAX_PAGE_SIZE = 200

router = APIRouter()


async def _load_request_scope(user: CurrentUser, context: RequestContext) -> InboxScope:
    return await load_scope(context, user)


RequestScope = Annotated[InboxScope, Depends(_load_request_scope)]
AccountFilter = Annotated[UUID | None, Query(alias="accountId")]


@router.get("/messages", tags=[Topic.INBOX])
async def list_messages(
    scope: RequestScope,
    context: RequestContext,
    account_id: AccountFilter = None,
    cursor: CursorParameter = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = home.DEFAULT_PAGE_SIZE,
) -> Page[ThreadRow]:
    """List Home: unsent replies, then recent and older threads by priority band and time."""
    position = home.HomeCursor.decode(cursor) if cursor else None
    return await home.list_home(context, scope, account_id=account_id, cursor=position, limit=limit)


@router.get("/messages/summary", tags=[Topic.INBOX])
async def get_inbox_summary(
    scope: RequestScope, context: RequestContext, account_id: AccountFilter = None
) -> InboxSummary:
    return await summary.get_summary(context, scope, account_id)


@router.get("/review", tags=[Topic.INBOX])
async def list_review_cards(scope: RequestScope, context: RequestContext) -> Page[ReviewCard]:
    return Page(items=await review.list_review_cards(context, scope), next_cursor=None)


@router.get("/threads/snoozed", tags=[Topic.INBOX])
async def list_snoozed_threads(scope: RequestScope, context: RequestContext) -> Page[ThreadRow]:
    return Page(items=await lists.list_snoozed_threads(context, scope), next_cursor=None)


@router.get("/threads/offline", tags=["offline"])
async def list_offline_threads(
    scope: RequestScope, context: RequestContext
) -> Page[ThreadResponse]:
    """Return the threads of Home's first page, for the app's offline cache."""
    return Page(items=await details.list_offline_threads(context, scope), next_cursor=None)


@router.get("/threads/{thread_id}", tags=[Topic.THREAD])
async def get_thread(
    thread_id: UUID, scope: RequestScope, context: RequestContext
) -> ThreadResponse:
    return await details.get_thread_details(context, scope, thread_id)


@router.get("/people/{address}/threads", tags=[Topic.INBOX])
async def list_person_threads(
    address: Annotated[str, Path(max_length=MAX_ADDRESS_LENGTH)],
    scope: RequestScope,
    context: RequestContext,
) -> Page[ThreadRow]:
    rows = await lists.list_person_threads(context, scope, normalize_address(address))
    return Page(items=rows, next_cursor=None)
