"""The order and page sizes of a first import, which are the same for every provider."""

from collections.abc import Awaitable, Callable
from datetime import datetime

from pydantic import BaseModel, TypeAdapter

from dayfold.integrations.mailbox import ImportPage, MessageLocation

# Enough for ten rows on Home, although some messages share a thread.
FIRST_PAGE_SIZE = 15
PAGE_SIZE = 25
SENT_MESSAGE_COUNT = 50


class ImportQuery(BaseModel):
    """One page of a folder, newest first."""

    location: MessageLocation
    page_size: int
    since: datetime | None = None
    page_token: str | None = None


# Returns the page's message IDs and the next page's token.
QueryRunner = Callable[[ImportQuery], Awaitable[tuple[list[str], str | None]]]

SENT_QUERY = ImportQuery(location=MessageLocation.SENT, page_size=SENT_MESSAGE_COUNT)
cursor_adapter = TypeAdapter(list[ImportQuery])


def create_import_cursor(since: datetime) -> str:
    """Sent mail follows the first inbox page, because drafts need it for the style profile."""
    inbox_query = ImportQuery(
        location=MessageLocation.INBOX, page_size=FIRST_PAGE_SIZE, since=since
    )
    return cursor_adapter.dump_json([inbox_query, SENT_QUERY]).decode()


async def read_import_page(import_cursor: str, run_query: QueryRunner) -> ImportPage:
    query, *pending_queries = cursor_adapter.validate_json(import_cursor)
    message_ids, next_page_token = await run_query(query)
    if query.location is MessageLocation.INBOX and next_page_token is not None:
        pending_queries.append(
            query.model_copy(update={"page_size": PAGE_SIZE, "page_token": next_page_token})
        )
    next_cursor = cursor_adapter.dump_json(pending_queries).decode() if pending_queries else None
    return ImportPage(message_ids, next_cursor)
