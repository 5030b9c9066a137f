"""Pages a folder by time.

Graph's own links page by offset, which skips a message whenever the user archives one that the
import has passed.
"""

from datetime import datetime, timedelta

from pydantic import BaseModel

from dayfold.integrations.import_cursor import ImportQuery
from dayfold.integrations.microsoft.mail_wire import MESSAGE_FIELDS, Message
from dayfold.integrations.microsoft.messages import build_folder_messages_path
from dayfold.integrations.microsoft.odata import Page, format_timestamp
from dayfold.integrations.provider_api import ParameterValue, ProviderApi

# Graph returns whole seconds but compares exact times.
TIMESTAMP_PRECISION = timedelta(seconds=1)


class PageToken(BaseModel):
    """The oldest timestamp listed so far, and how many listed messages have it."""

    oldest_received_at: datetime | None = None
    skip_count: int = 0


async def run_import_query(api: ProviderApi, query: ImportQuery) -> tuple[list[str], str | None]:
    token = PageToken.model_validate_json(query.page_token) if query.page_token else PageToken()
    path = build_folder_messages_path(query.location)
    page = await api.fetch(Page[Message], "GET", path, params=_build_parameters(query, token))
    while not page.value and page.next_link is not None:
        page = await api.fetch(Page[Message], "GET", page.next_link)

    for message in page.value:
        if message.received_date_time != token.oldest_received_at:
            token = PageToken(oldest_received_at=message.received_date_time)
        token.skip_count += 1
    next_page_token = None if page.next_link is None else token.model_dump_json()
    return [message.id for message in page.value], next_page_token


def _build_parameters(query: ImportQuery, token: PageToken) -> dict[str, ParameterValue]:
    parameters: dict[str, ParameterValue] = {
        "$select": MESSAGE_FIELDS,
        "$orderby": "receivedDateTime desc",
        "$top": query.page_size,
        "$skip": token.skip_count,
    }
    conditions = []
    if query.since is not None:
        conditions.append(f"receivedDateTime ge {format_timestamp(query.since)}")
    if token.oldest_received_at is not None:
        upper_bound = token.oldest_received_at + TIMESTAMP_PRECISION
        conditions.append(f"receivedDateTime lt {format_timestamp(upper_bound)}")
    if conditions:
        parameters["$filter"] = " and ".join(conditions)
    return parameters
