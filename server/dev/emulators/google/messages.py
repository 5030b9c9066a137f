"""Gmail's messages, threads and history."""

from itertools import islice, takewhile
from typing import Annotated, Literal

from fastapi import APIRouter, Query, Request
from pydantic import Field

from dayfold.schemas import ApiModel
from dev.emulators.errors import Json
from dev.emulators.google.api import (
    GMAIL_PREFIX,
    GMAIL_SCOPE,
    GOOGLE_API,
    create_not_found_error,
    omit_empty_fields,
)
from dev.emulators.google.message_resources import (
    MessageFormat,
    build_history_record,
    build_message_reference,
    build_message_resource,
    list_labels,
)
from dev.emulators.mailbox import Folder, Mailbox, StoredMessage

LABELS_BY_OPERAND = {"inbox": "INBOX", "sent": "SENT", "drafts": "DRAFT"}

router = APIRouter(prefix=GMAIL_PREFIX)


class PageQuery(ApiModel):
    max_results: int = Field(default=100, ge=1, le=500)
    page_token: str | None = None


class MessageQuery(PageQuery):
    label_ids: list[str] = Field(default_factory=list)
    q: str = Field(default="after:0", pattern=r"^after:\d+( -in:(inbox|sent|drafts))*$")


class HistoryQuery(PageQuery):
    start_history_id: int


class LabelChanges(ApiModel):
    add_label_ids: list[Literal["INBOX", "UNREAD"]] = Field(default_factory=list)
    remove_label_ids: list[Literal["INBOX", "UNREAD"]] = Field(default_factory=list)


def get_fetch_units(request: Request) -> int:
    return 60 if request.query_params.get("format") == "raw" else 20


def _require_message(mailbox: Mailbox, message_id: str) -> StoredMessage:
    if message_id not in mailbox.messages:
        raise create_not_found_error()
    return mailbox.messages[message_id]


@router.get("/messages")
async def list_messages(
    query: Annotated[MessageQuery, Query()],
    mailbox: Annotated[Mailbox, GOOGLE_API.require_mailbox("mail.list", GMAIL_SCOPE, units=5)],
) -> Json:
    timestamp, *operands = query.q.removeprefix("after:").split(" -in:")
    min_timestamp = int(timestamp)
    excluded_labels = {"SPAM", "TRASH", *(LABELS_BY_OPERAND[operand] for operand in operands)}
    required_labels = set(query.label_ids)
    recent_messages = takewhile(
        lambda message: message.received_at.timestamp() >= min_timestamp,
        mailbox.iterate_messages(query.page_token),
    )
    matches = (
        message
        for message in recent_messages
        if excluded_labels.isdisjoint(list_labels(message))
        and required_labels.issubset(list_labels(message))
    )
    messages = list(islice(matches, query.max_results + 1))
    page = messages[: query.max_results]
    return omit_empty_fields(
        {
            "messages": [{"id": message.id, "threadId": message.thread_id} for message in page],
            "nextPageToken": page[-1].sort_key if len(messages) > len(page) else None,
            "resultSizeEstimate": len(messages),
        }
    )


@router.get("/messages/{message_id}")
async def get_message(
    message_id: str,
    message_format: Annotated[MessageFormat, Query(alias="format")],
    mailbox: Annotated[
        Mailbox, GOOGLE_API.require_mailbox("mail.get", GMAIL_SCOPE, units=get_fetch_units)
    ],
) -> Json:
    return build_message_resource(_require_message(mailbox, message_id), message_format)


@router.post("/messages/{message_id}/modify")
async def modify_message(
    message_id: str,
    changes: LabelChanges,
    mailbox: Annotated[Mailbox, GOOGLE_API.require_mailbox("mail.modify", GMAIL_SCOPE, units=5)],
) -> Json:
    message = _require_message(mailbox, message_id)
    if "INBOX" in changes.add_label_ids:
        mailbox.move_message(message_id, Folder.INBOX)
    elif "INBOX" in changes.remove_label_ids and message.folder is Folder.INBOX:
        mailbox.move_message(message_id, Folder.SENT if message.is_sent else Folder.ARCHIVE)
    if "UNREAD" in changes.add_label_ids + changes.remove_label_ids:
        mailbox.mark_read(message_id, is_read="UNREAD" in changes.remove_label_ids)
    return build_message_reference(message)


@router.get("/threads/{thread_id}")
async def get_thread(
    thread_id: str,
    message_format: Annotated[Literal["minimal", "metadata"], Query(alias="format")],
    mailbox: Annotated[Mailbox, GOOGLE_API.require_mailbox("mail.list", GMAIL_SCOPE, units=40)],
) -> Json:
    messages = mailbox.list_thread_messages(thread_id)
    if not messages:
        raise create_not_found_error()
    resources = [build_message_resource(message, message_format) for message in messages]
    return {"id": thread_id, "messages": resources}


@router.get("/history")
async def list_history(
    query: Annotated[HistoryQuery, Query()],
    mailbox: Annotated[Mailbox, GOOGLE_API.require_mailbox("mail.changes", GMAIL_SCOPE, units=2)],
) -> Json:
    if not mailbox.is_cursor_valid(query.start_history_id):
        raise create_not_found_error()
    start_sequence = int(query.page_token or query.start_history_id)
    changes = mailbox.list_changes(start_sequence, query.max_results)
    has_more = bool(changes) and changes[-1].sequence < mailbox.sequence
    return omit_empty_fields(
        {
            "history": [build_history_record(change) for change in changes],
            "nextPageToken": str(changes[-1].sequence) if has_more else None,
            "historyId": str(mailbox.sequence),
        }
    )
