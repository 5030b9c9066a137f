"""Incremental sync. Graph tracks changes per folder, so the cursor holds one link for each."""

from dataclasses import dataclass
from datetime import datetime
from urllib.parse import quote, urlencode

from pydantic import BaseModel

from dayfold.integrations.mailbox import ChangePage, MessageLocation, ProviderMessageState
from dayfold.integrations.microsoft.mail_wire import DeltaEntry
from dayfold.integrations.microsoft.messages import MessageReader, build_folder_messages_path
from dayfold.integrations.microsoft.odata import Page, build_prefer_header, format_timestamp
from dayfold.integrations.provider_api import ProviderApi
from dayfold.integrations.provider_errors import ProviderResponseError

BASELINE_PAGE_SIZE = 500
CHANGE_PAGE_SIZE = 50


class DeltaCursor(BaseModel):
    links: dict[MessageLocation, str]
    # Kept here so that later jobs do not look the folders up again.
    folder_locations: dict[str, MessageLocation]


@dataclass(frozen=True)
class DeltaPage:
    entries: list[DeltaEntry]
    link: str
    has_more: bool


def read_folder_locations(sync_cursor: str) -> dict[str, MessageLocation]:
    return DeltaCursor.model_validate_json(sync_cursor).folder_locations


async def _fetch_delta_page(api: ProviderApi, link: str, page_size: int) -> DeltaPage:
    headers = build_prefer_header(f"odata.maxpagesize={page_size}")
    page = await api.fetch(Page[DeltaEntry], "GET", link, headers=headers)
    next_link = page.next_link or page.delta_link
    if next_link is None:
        raise ProviderResponseError("The delta page has neither nextLink nor deltaLink")
    entries = [entry for entry in page.value if not entry.is_draft]
    return DeltaPage(entries, next_link, has_more=page.next_link is not None)


async def fetch_baseline(
    api: ProviderApi, location: MessageLocation, since: datetime
) -> tuple[str, int]:
    """Return a folder's delta link and message count. Graph issues the link after a full pass."""
    parameters = {
        "$select": "isRead,isDraft",
        "$filter": f"receivedDateTime ge {format_timestamp(since)}",
    }
    query = urlencode(parameters, safe="$", quote_via=quote)
    link = f"{build_folder_messages_path(location)}/delta?{query}"
    message_ids: set[str] = set()
    while True:
        page = await _fetch_delta_page(api, link, BASELINE_PAGE_SIZE)
        message_ids.update(entry.id for entry in page.entries if entry.removed is None)
        link = page.link
        if not page.has_more:
            return link, len(message_ids)


async def list_changes(api: ProviderApi, reader: MessageReader, sync_cursor: str) -> ChangePage:
    cursor = DeltaCursor.model_validate_json(sync_cursor)
    pages = {
        location: await _fetch_delta_page(api, link, CHANGE_PAGE_SIZE)
        for location, link in cursor.links.items()
    }
    changes = await _merge_entries(reader, pages)
    cursor.links = {location: page.link for location, page in pages.items()}
    has_more = any(page.has_more for page in pages.values())
    return ChangePage(changes, cursor.model_dump_json(), has_more)


async def _merge_entries(
    reader: MessageReader, pages: dict[MessageLocation, DeltaPage]
) -> list[ProviderMessageState]:
    states: dict[str, ProviderMessageState] = {}
    removed_ids = set()
    for location, page in pages.items():
        for entry in page.entries:
            if entry.removed is not None:
                removed_ids.add(entry.id)
            if entry.id not in states or entry.is_read is not None:
                states[entry.id] = ProviderMessageState(entry.id, location, entry.is_read)
    # Graph also reports a moved message as removed, so only the message tells what happened.
    return [
        await reader.fetch_state(message_id) if message_id in removed_ids else state
        for message_id, state in states.items()
    ]
