"""Graph's per-folder message delta.

A token is `<sequence>` or, while the first round lists the folder, `<sequence>.<sort key>`.
"""

from itertools import islice
from typing import Annotated

from fastapi import APIRouter, Request

from dev.emulators.errors import Json
from dev.emulators.mailbox import Folder, Mailbox, MessageChange
from dev.emulators.microsoft.api import (
    GRAPH_API,
    GRAPH_PREFIX,
    MAIL_SCOPE,
    build_link,
    create_graph_error,
    get_page_size,
)
from dev.emulators.microsoft.message_resources import (
    build_message_resource,
    format_message_id,
    iterate_folder,
    require_folder,
)

router = APIRouter(prefix=GRAPH_PREFIX)


@router.get("/mailFolders/{folder_name}/messages/delta")
async def get_delta(
    folder_name: str,
    request: Request,
    mailbox: Annotated[Mailbox, GRAPH_API.require_mailbox("mail.changes", MAIL_SCOPE)],
) -> Json:
    folder = require_folder(folder_name)
    parameters = request.query_params
    token = parameters.get("$skiptoken") or parameters.get("$deltatoken") or f"{mailbox.sequence}."
    sequence, separator, before_key = token.partition(".")
    if not mailbox.is_cursor_valid(int(sequence)):
        raise create_graph_error(410, "SyncStateNotFound")
    if separator:
        return _build_first_round_page(request, mailbox, folder, int(sequence), before_key)
    return _build_change_page(request, mailbox, folder, int(sequence))


def _build_first_round_page(
    request: Request, mailbox: Mailbox, folder: Folder, sequence: int, before_key: str
) -> Json:
    page_size = get_page_size(request)
    messages = list(islice(iterate_folder(request, mailbox, folder, before_key), page_size))
    entries = [build_message_resource(request, message) for message in messages]
    if len(messages) == page_size:
        token = f"{sequence}.{messages[-1].sort_key}"
        return _build_delta_page(request, entries, token, has_more=True)
    return _build_delta_page(request, entries, str(sequence), has_more=False)


def _build_change_page(request: Request, mailbox: Mailbox, folder: Folder, sequence: int) -> Json:
    """A page can be empty, repeat a message or hold one outside the filter, as Graph's can."""
    changes = mailbox.list_changes(sequence, get_page_size(request))
    entries = [entry for change in changes if (entry := _build_entry(request, change, folder))]
    last_sequence = changes[-1].sequence if changes else mailbox.sequence
    has_more = last_sequence < mailbox.sequence
    return _build_delta_page(request, entries, str(last_sequence), has_more)


def _build_entry(request: Request, change: MessageChange, folder: Folder) -> Json | None:
    message, previous = change.message, change.previous
    is_in_folder = message.folder is folder and not change.is_deleted
    if previous is None or previous.folder is not folder:
        return build_message_resource(request, message) if is_in_folder else None
    if is_in_folder:
        return {"id": format_message_id(request, message), "isRead": message.is_read}
    # Graph gives the same reason for a moved message.
    return {"id": format_message_id(request, previous), "@removed": {"reason": "deleted"}}


def _build_delta_page(request: Request, entries: list[Json], token: str, has_more: bool) -> Json:
    if has_more:
        return {"value": entries, "@odata.nextLink": build_link(request, {"$skiptoken": token})}
    return {"value": entries, "@odata.deltaLink": build_link(request, {"$deltatoken": token})}
