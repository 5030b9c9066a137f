"""Graph's user, mail folders and messages."""

from collections.abc import Iterator
from itertools import islice
from typing import Annotated

from fastapi import APIRouter, Body, Request, Response

from dayfold.schemas import ApiModel
from dev.emulators.errors import Json
from dev.emulators.mailbox import Mailbox, StoredMessage
from dev.emulators.microsoft.api import (
    GRAPH_API,
    GRAPH_PREFIX,
    MAIL_SCOPE,
    build_page,
    get_page_bounds,
    select_fields,
)
from dev.emulators.microsoft.draft_mime import DraftContent, set_draft_content
from dev.emulators.microsoft.message_resources import (
    build_message_resource,
    format_folder_id,
    iterate_folder,
    iterate_matches,
    require_draft,
    require_folder,
    require_message,
)
from dev.emulators.oauth.vendors import build_microsoft_claims

router = APIRouter(prefix=GRAPH_PREFIX)

ListMailbox = Annotated[Mailbox, GRAPH_API.require_mailbox("mail.list", MAIL_SCOPE)]
GetMailbox = Annotated[Mailbox, GRAPH_API.require_mailbox("mail.get", MAIL_SCOPE)]
ModifyMailbox = Annotated[Mailbox, GRAPH_API.require_mailbox("mail.modify", MAIL_SCOPE)]


class ReadState(ApiModel):
    is_read: bool


@router.get("")
async def get_user(
    request: Request, mailbox: Annotated[Mailbox, GRAPH_API.require_mailbox("user", "User.Read")]
) -> Json:
    claims = build_microsoft_claims(mailbox.address)
    aliases = [f"smtp:{alias}" for alias in mailbox.aliases]
    user = {
        "id": claims["oid"],
        "displayName": claims["name"],
        "mail": mailbox.address,
        "userPrincipalName": mailbox.address,
        "proxyAddresses": [f"SMTP:{mailbox.address}", *aliases],
    }
    return select_fields(request, user)


@router.get(
    "/mailFolders/{folder_name}",
    dependencies=[GRAPH_API.require_mailbox("mail.profile", MAIL_SCOPE)],
)
async def get_folder(folder_name: str) -> Json:
    return {"id": format_folder_id(require_folder(folder_name))}


@router.get("/mailFolders/{folder_name}/messages")
async def list_folder_messages(folder_name: str, request: Request, mailbox: ListMailbox) -> Json:
    folder = require_folder(folder_name)
    return _build_message_page(request, iterate_folder(request, mailbox, folder))


@router.get("/messages")
async def list_messages(request: Request, mailbox: ListMailbox) -> Json:
    return _build_message_page(request, iterate_matches(request, mailbox))


def _build_message_page(request: Request, matches: Iterator[StoredMessage]) -> Json:
    start_index, end_index = get_page_bounds(request)
    messages = list(islice(matches, end_index + 1))
    resources = [build_message_resource(request, item) for item in messages[start_index:end_index]]
    return build_page(request, resources, has_more=len(messages) > end_index)


@router.get("/messages/{graph_id}")
async def get_message(graph_id: str, request: Request, mailbox: GetMailbox) -> Json:
    return build_message_resource(request, require_message(mailbox, graph_id))


@router.get("/messages/{graph_id}/$value")
async def get_message_mime(graph_id: str, mailbox: GetMailbox) -> Response:
    return Response(require_message(mailbox, graph_id).raw, media_type="text/plain")


@router.patch("/messages/{graph_id}")
async def update_message(
    graph_id: str, changes: DraftContent | ReadState, request: Request, mailbox: ModifyMailbox
) -> Json:
    message = require_message(mailbox, graph_id)
    if isinstance(changes, ReadState):
        mailbox.mark_read(message.id, changes.is_read)
    else:
        set_draft_content(require_draft(mailbox, graph_id), changes)
    return build_message_resource(request, message)


@router.post("/messages/{graph_id}/move", status_code=201)
async def move_message(
    graph_id: str,
    destination_id: Annotated[str, Body(embed=True, alias="destinationId")],
    request: Request,
    mailbox: ModifyMailbox,
) -> Json:
    message = require_message(mailbox, graph_id)
    mailbox.move_message(message.id, require_folder(destination_id))
    return build_message_resource(request, message)


@router.delete("/messages/{graph_id}", status_code=204)
async def delete_message(graph_id: str, mailbox: ModifyMailbox) -> None:
    mailbox.delete_message(require_message(mailbox, graph_id).id)
