"""Gmail's drafts and sending."""

from base64 import urlsafe_b64decode
from typing import Annotated, Literal

from fastapi import APIRouter, Body, Header, Query, Request

from dayfold.schemas import ApiModel
from dev.emulators.errors import Json
from dev.emulators.google.api import (
    GMAIL_PREFIX,
    GMAIL_SCOPE,
    GOOGLE_API,
    create_google_error,
    create_not_found_error,
)
from dev.emulators.google.message_resources import (
    MessageFormat,
    build_message_reference,
    build_message_resource,
)
from dev.emulators.google.messages import get_fetch_units
from dev.emulators.headers import (
    list_addresses,
    parse_headers,
    parse_threading_headers,
    replace_header,
)
from dev.emulators.ids import generate_id
from dev.emulators.mailbox import Folder, Mailbox, StoredMessage
from dev.emulators.state import EmulatorState

DRAFT_ID_PREFIX = "r-"

router = APIRouter(prefix=f"{GMAIL_PREFIX}/drafts")
upload_router = APIRouter(prefix="/gmail.googleapis.com/upload/gmail/v1/users/me/drafts")


class DraftMessage(ApiModel):
    raw: str
    thread_id: str | None = None


def _require_draft(mailbox: Mailbox, draft_id: str) -> StoredMessage:
    draft = mailbox.messages.get(draft_id.removeprefix(DRAFT_ID_PREFIX))
    if draft is None or draft.folder is not Folder.DRAFTS or draft.id == draft_id:
        raise create_not_found_error()
    return draft


def _is_reply_to_thread(raw: bytes, thread: list[StoredMessage]) -> bool:
    """Gmail honors `threadId` only with a matching subject and a reference into the thread."""
    reply = parse_threading_headers(raw)
    return any(
        parent.base_subject == reply.base_subject and parent.message_id in (None, *reply.references)
        for parent in (parse_threading_headers(message.raw) for message in reversed(thread))
    )


def _rewrite_sent_headers(mailbox: Mailbox, raw: bytes) -> bytes:
    """Gmail replaces the Message-ID, and a From address that is not verified."""
    if not set(list_addresses(parse_headers(raw), "From")) & {mailbox.address, *mailbox.aliases}:
        raw = replace_header(raw, "From", mailbox.address)
    return replace_header(raw, "Message-ID", f"<{generate_id()}@mail.gmail.com>")


@router.post("")
async def create_draft(
    message: Annotated[DraftMessage, Body(embed=True)],
    mailbox: Annotated[
        Mailbox, GOOGLE_API.require_mailbox("mail.create_draft", GMAIL_SCOPE, units=10)
    ],
) -> Json:
    # Gmail accepts base64url without padding, and the decoder ignores excess padding.
    raw = urlsafe_b64decode(f"{message.raw}==")
    thread = mailbox.list_thread_messages(message.thread_id or "")
    if message.thread_id and not thread:
        raise create_not_found_error()
    draft = mailbox.add_draft(raw, message.thread_id if _is_reply_to_thread(raw, thread) else None)
    return {"id": DRAFT_ID_PREFIX + draft.id, "message": build_message_reference(draft)}


@upload_router.post("")
async def upload_draft(
    request: Request,
    _upload_type: Annotated[Literal["media"], Query(alias="uploadType")],
    _content_type: Annotated[str, Header(alias="Content-Type", pattern="^message/")],
    mailbox: Annotated[
        Mailbox, GOOGLE_API.require_mailbox("mail.create_draft", GMAIL_SCOPE, units=10)
    ],
) -> Json:
    draft = mailbox.add_draft(await request.body(), None)
    return {"id": DRAFT_ID_PREFIX + draft.id, "message": build_message_reference(draft)}


@router.post("/send")
async def send_draft(
    draft_id: Annotated[str, Body(embed=True, alias="id")],
    mailbox: Annotated[Mailbox, GOOGLE_API.require_mailbox("mail.send", GMAIL_SCOPE, units=100)],
    emulators: EmulatorState,
) -> Json:
    if draft_id.removeprefix(DRAFT_ID_PREFIX) in mailbox.sent_ids_by_draft_id:
        raise create_google_error(400, "invalidArgument", "Message not a draft")
    draft = _require_draft(mailbox, draft_id)
    if not list_addresses(parse_headers(draft.raw), "To", "Cc", "Bcc"):
        raise create_google_error(400, "invalidArgument", "Recipient address required")
    sent = mailbox.send_draft(
        draft,
        sent_id=generate_id(),
        raw=_rewrite_sent_headers(mailbox, draft.raw),
        delay_seconds=emulators.get_faults(mailbox.address).sent_items_delay_seconds,
    )
    return build_message_reference(sent)


@router.get("/{draft_id}")
async def get_draft(
    draft_id: str,
    message_format: Annotated[MessageFormat, Query(alias="format")],
    mailbox: Annotated[
        Mailbox, GOOGLE_API.require_mailbox("mail.get_draft", GMAIL_SCOPE, units=get_fetch_units)
    ],
    emulators: EmulatorState,
) -> Json:
    sent_id = mailbox.sent_ids_by_draft_id.get(draft_id.removeprefix(DRAFT_ID_PREFIX))
    sent_draft_response = emulators.get_faults(mailbox.address).sent_draft_response
    if sent_id and sent_draft_response == "not_a_draft":
        raise create_google_error(400, "invalidArgument", "Message not a draft")
    if sent_id in mailbox.messages and sent_draft_response == "sent_message":
        message = mailbox.messages[sent_id]
    else:
        message = _require_draft(mailbox, draft_id)
    return {"id": draft_id, "message": build_message_resource(message, message_format)}


@router.delete("/{draft_id}", status_code=204)
async def delete_draft(
    draft_id: str,
    mailbox: Annotated[Mailbox, GOOGLE_API.require_mailbox("mail.modify", GMAIL_SCOPE, units=10)],
) -> None:
    mailbox.delete_message(_require_draft(mailbox, draft_id).id)
