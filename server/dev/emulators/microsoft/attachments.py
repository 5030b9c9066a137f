"""Graph's attachments of drafts: inline below 3 MB, otherwise through an upload session."""

from typing import Annotated
from urllib.parse import urlencode

from fastapi import APIRouter, Body, Query, Request, Response
from fastapi.responses import JSONResponse
from pydantic import Base64Bytes

from dev.emulators.errors import Json
from dev.emulators.ids import generate_id
from dev.emulators.microsoft.api import GRAPH_PREFIX, create_graph_error
from dev.emulators.microsoft.draft_mime import Attachment, attach_file
from dev.emulators.microsoft.drafts import DraftMailbox
from dev.emulators.microsoft.message_resources import require_draft
from dev.emulators.state import EmulatorState

MAX_INLINE_BYTES = 3 * 1024 * 1024
MAX_CHUNK_BYTES = 4 * 1024 * 1024
UPLOAD_PATH = "/outlook.office.com/api/v2.0/AttachmentSessions"

router = APIRouter()


class FileAttachment(Attachment):
    content_bytes: Base64Bytes


class AttachmentItem(Attachment):
    size: int


class UploadSession(AttachmentItem):
    address: str
    draft_id: str


@router.post(GRAPH_PREFIX + "/messages/{graph_id}/attachments", status_code=201)
async def add_attachment(graph_id: str, body: FileAttachment, mailbox: DraftMailbox) -> Json:
    if len(body.content_bytes) > MAX_INLINE_BYTES:
        raise create_graph_error(413, "RequestEntityTooLarge")
    attach_file(require_draft(mailbox, graph_id), body, body.content_bytes)
    return {"id": generate_id(), "name": body.name}


@router.post(GRAPH_PREFIX + "/messages/{graph_id}/attachments/createUploadSession", status_code=201)
async def create_upload_session(
    graph_id: str,
    item: Annotated[AttachmentItem, Body(embed=True, alias="AttachmentItem")],
    mailbox: DraftMailbox,
) -> Json:
    draft = require_draft(mailbox, graph_id)
    session = UploadSession(**item.model_dump(), address=mailbox.address, draft_id=draft.id)
    query = urlencode(session.model_dump(by_alias=True))
    return {
        "uploadUrl": f"https:/{UPLOAD_PATH}/{generate_id()}?{query}",
        "nextExpectedRanges": ["0-"],
    }


@router.put(UPLOAD_PATH + "/{session_id}")
async def upload_chunk(
    session_id: str,
    session: Annotated[UploadSession, Query()],
    request: Request,
    emulators: EmulatorState,
) -> Response:
    # The upload URL is pre-authenticated and rejects a Graph token.
    if "Authorization" in request.headers:
        raise create_graph_error(401, "InvalidAudience")
    chunk = await request.body()
    if len(chunk) > MAX_CHUNK_BYTES:
        raise create_graph_error(413, "RequestEntityTooLarge")
    content = emulators.partial_uploads.pop(session_id, b"") + chunk
    if len(content) < session.size:
        emulators.partial_uploads[session_id] = content
        return JSONResponse({"nextExpectedRanges": [str(len(content))]})
    draft = require_draft(emulators.get_mailbox(session.address), session.draft_id)
    attach_file(draft, session, content)
    return Response(status_code=201)
