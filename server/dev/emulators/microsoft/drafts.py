"""Graph's drafts and sending."""

from typing import Annotated

from fastapi import APIRouter, Request, Response

from dev.emulators.errors import Json
from dev.emulators.headers import (
    list_addresses,
    parse_headers,
)
from dev.emulators.mailbox import Mailbox
from dev.emulators.microsoft.api import (
    GRAPH_API,
    GRAPH_PREFIX,
    MAIL_SCOPE,
    create_graph_error,
)
from dev.emulators.microsoft.draft_mime import DraftContent, build_empty_draft, set_draft_content
from dev.emulators.microsoft.message_resources import (
    build_message_resource,
    require_draft,
    require_message,
)
from dev.emulators.state import EmulatorState

router = APIRouter(prefix=f"{GRAPH_PREFIX}/messages")

DraftMailbox = Annotated[Mailbox, GRAPH_API.require_mailbox("mail.create_draft", MAIL_SCOPE)]


@router.post("", status_code=201)
async def create_draft(content: DraftContent, request: Request, mailbox: DraftMailbox) -> Json:
    draft = mailbox.add_draft(build_empty_draft(mailbox.address, parent=None), thread_id=None)
    set_draft_content(draft, content)
    return build_message_resource(request, draft)


@router.post("/{graph_id}/createReply", status_code=201)
async def create_reply(graph_id: str, request: Request, mailbox: DraftMailbox) -> Json:
    parent = require_message(mailbox, graph_id)
    draft = mailbox.add_draft(build_empty_draft(mailbox.address, parent), parent.thread_id)
    return build_message_resource(request, draft)


@router.post("/{graph_id}/send")
async def send_draft(
    graph_id: str,
    mailbox: Annotated[Mailbox, GRAPH_API.require_mailbox("mail.send", "Mail.Send")],
    emulators: EmulatorState,
) -> Response:
    draft = require_draft(mailbox, graph_id)
    if not list_addresses(parse_headers(draft.raw), "To", "Cc"):
        raise create_graph_error(400, "ErrorInvalidRecipients")
    mailbox.send_draft(
        draft,
        sent_id=draft.id,
        raw=draft.raw,
        delay_seconds=emulators.get_faults(mailbox.address).sent_items_delay_seconds,
    )
    return Response(status_code=202)
