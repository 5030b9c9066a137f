from fastapi import APIRouter

from dayfold.auth.dependencies import CurrentUser
from dayfold.dependencies import RequestContext
from dayfold.mail.addresses import Participant
from dayfold.mail.cursors import Cursor, CursorParameter
from dayfold.search import service
from dayfold.search.query import parse_query
from dayfold.search.schemas import SearchResponse

router = APIRouter(tags=["search"])


@router.get("/search")
async def search_mail(
    user: CurrentUser, context: RequestContext, q: str = "", cursor: CursorParameter = None
) -> SearchResponse:
    """Search names, addresses, subjects, file names and bodies. Any `q` is valid."""
    position = Cursor.decode(cursor) if cursor else None
    return await service.search_mail(context, user, parse_query(q), position)


@router.get("/recipients/suggestions")
async def suggest_recipients(
    user: CurrentUser, context: RequestContext, q: str = ""
) -> list[Participant]:
    """An empty `q` returns the most frequent recipients."""
    return await service.find_people(context, user.id, parse_query(q))
