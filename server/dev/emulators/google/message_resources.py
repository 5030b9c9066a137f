"""Converts stored messages and their changes to Gmail resources."""

from base64 import urlsafe_b64encode
from typing import Literal

from dev.emulators.errors import Json
from dev.emulators.google.api import omit_empty_fields
from dev.emulators.headers import decode_header_value, parse_headers
from dev.emulators.mailbox import Folder, MessageChange, StoredMessage

MessageFormat = Literal["minimal", "metadata", "raw"]

FOLDER_LABELS = {
    Folder.INBOX: "INBOX",
    Folder.TRASH: "TRASH",
    Folder.SPAM: "SPAM",
    Folder.DRAFTS: "DRAFT",
}


def list_labels(message: StoredMessage) -> list[str]:
    labels = [
        None if message.is_read else "UNREAD",
        "SENT" if message.is_sent else None,
        FOLDER_LABELS.get(message.folder),
    ]
    return [label for label in labels if label]


def build_message_reference(message: StoredMessage) -> Json:
    return omit_empty_fields(
        {"id": message.id, "threadId": message.thread_id, "labelIds": list_labels(message)}
    )


def build_message_resource(message: StoredMessage, message_format: MessageFormat) -> Json:
    resource = {
        **build_message_reference(message),
        "internalDate": str(int(message.received_at.timestamp() * 1000)),
        "sizeEstimate": len(message.raw),
    }
    if message_format == "raw":
        resource["raw"] = urlsafe_b64encode(message.raw).decode()
    elif message_format == "metadata":
        headers = [
            {"name": name, "value": decode_header_value(value)}
            for name, value in parse_headers(message.raw).items()
        ]
        resource["payload"] = {"headers": headers}
    return resource


def build_history_record(change: MessageChange) -> Json:
    message = change.message
    entry = {"message": build_message_reference(message)}
    record: Json = {
        "id": str(change.sequence),
        "messages": [{"id": message.id, "threadId": message.thread_id}],
    }
    if change.is_deleted:
        return record | {"messagesDeleted": [entry]}
    if change.previous is None:
        return record | {"messagesAdded": [entry]}

    labels, previous_labels = set(list_labels(message)), set(list_labels(change.previous))
    if added_labels := labels - previous_labels:
        record["labelsAdded"] = [{**entry, "labelIds": sorted(added_labels)}]
    if removed_labels := previous_labels - labels:
        record["labelsRemoved"] = [{**entry, "labelIds": sorted(removed_labels)}]
    return record
