"""Converts stored messages and folders to Graph resources and IDs."""

import re
from collections.abc import Iterator
from datetime import datetime
from itertools import takewhile

from fastapi import Request

from dev.emulators.errors import Json
from dev.emulators.mailbox import Folder, Mailbox, StoredMessage, build_sort_key
from dev.emulators.microsoft.api import (
    create_graph_error,
    create_not_found_error,
    format_timestamp,
    get_preferences,
    select_fields,
)

FOLDERS_BY_NAME = {
    "inbox": Folder.INBOX,
    "sentitems": Folder.SENT,
    "archive": Folder.ARCHIVE,
    "deleteditems": Folder.TRASH,
    "junkemail": Folder.SPAM,
    "drafts": Folder.DRAFTS,
}
FILTER_CONDITION_PATTERN = re.compile(r"(receivedDateTime (?:ge|lt)|conversationId eq) '?([^']+)'?")


def format_folder_id(folder: Folder) -> str:
    return f"AQMk-{folder}"


def require_folder(name_or_id: str) -> Folder:
    for name, folder in FOLDERS_BY_NAME.items():
        if name_or_id.lower() == name or name_or_id == format_folder_id(folder):
            return folder
    raise create_not_found_error()


def _format_mutable_id(message: StoredMessage) -> str:
    return f"{message.id}-{message.folder}"


def format_message_id(request: Request, message: StoredMessage) -> str:
    """Without the immutable ID preference, a message's ID changes with its folder."""
    is_immutable = 'IdType="ImmutableId"' in get_preferences(request)
    return message.id if is_immutable else _format_mutable_id(message)


def require_message(mailbox: Mailbox, graph_id: str) -> StoredMessage:
    message = mailbox.messages.get(graph_id.partition("-")[0])
    if message is None or graph_id not in (message.id, _format_mutable_id(message)):
        raise create_not_found_error()
    return message


def require_draft(mailbox: Mailbox, graph_id: str) -> StoredMessage:
    message = require_message(mailbox, graph_id)
    if message.folder is not Folder.DRAFTS:
        raise create_graph_error(400, "ErrorInvalidOperation")
    return message


def build_message_resource(request: Request, message: StoredMessage) -> Json:
    resource = {
        "id": format_message_id(request, message),
        "conversationId": message.thread_id,
        "parentFolderId": format_folder_id(message.folder),
        "receivedDateTime": format_timestamp(message.received_at),
        "isRead": message.is_read,
        "isDraft": message.folder is Folder.DRAFTS,
    }
    return select_fields(request, resource)


def _parse_filter(request: Request) -> dict[str, str]:
    """Map each `<property> <operator>` of the request's `$filter` to its operand."""
    operands = {}
    for condition in filter(None, request.query_params.get("$filter", "").split(" and ")):
        match = FILTER_CONDITION_PATTERN.fullmatch(condition)
        if match is None:
            raise create_graph_error(400, "ErrorInvalidUrlQueryFilter")
        operands[match[1]] = match[2]
    return operands


def iterate_folder(
    request: Request, mailbox: Mailbox, folder: Folder, before_key: str | None = None
) -> Iterator[StoredMessage]:
    messages = iterate_matches(request, mailbox, before_key)
    return (message for message in messages if message.folder is folder)


def iterate_matches(
    request: Request, mailbox: Mailbox, before_key: str | None = None
) -> Iterator[StoredMessage]:
    """Yield the messages of all folders that match the request's `$filter`, newest first."""
    operands = _parse_filter(request)
    if end := operands.get("receivedDateTime lt"):
        before_key = build_sort_key(datetime.fromisoformat(end), sequence=0)
    messages = mailbox.iterate_messages(before_key)
    if start := operands.get("receivedDateTime ge"):
        start_time = datetime.fromisoformat(start)
        messages = takewhile(lambda message: message.received_at >= start_time, messages)
    if thread_id := operands.get("conversationId eq"):
        messages = reversed(mailbox.list_thread_messages(thread_id))
    return messages
