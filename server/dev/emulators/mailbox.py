"""The provider-neutral mailbox that the Gmail and Graph emulators serve."""

import bisect
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass, replace
from datetime import UTC, datetime, timedelta
from email.utils import format_datetime
from enum import StrEnum

from dayfold.clock import Clock
from dayfold.integrations.providers import Provider
from dev.emulators.calendar import Calendar
from dev.emulators.headers import parse_threading_headers, replace_header
from dev.emulators.ids import generate_id
from dev.emulators.threads import ThreadIndex

# Gmail's history IDs increase but are not contiguous.
SEQUENCE_STEP = 7


class Folder(StrEnum):
    INBOX = "inbox"
    SENT = "sent"
    ARCHIVE = "archive"
    TRASH = "trash"
    SPAM = "spam"
    DRAFTS = "drafts"


def build_sort_key(received_at: datetime, sequence: int) -> str:
    """Return a key that orders messages by time and also serves as a page token."""
    return f"{received_at.astimezone(UTC):%Y%m%d%H%M%S%f}{sequence:012d}"


@dataclass(slots=True)
class StoredMessage:
    id: str
    thread_id: str
    raw: bytes
    folder: Folder
    received_at: datetime
    is_read: bool
    is_sent: bool
    sort_key: str = ""


@dataclass(frozen=True, slots=True)
class MessageChange:
    """Snapshots around one change. `previous` is None for an added message."""

    sequence: int
    message: StoredMessage
    previous: StoredMessage | None
    is_deleted: bool


class Mailbox:
    def __init__(self, provider: Provider, address: str, clock: Clock) -> None:
        self.provider = provider
        self.address = address
        self.aliases: list[str] = []
        self.is_personal_account = False
        self.has_mail_service = True
        self.has_calendar_service = True
        self.calendar = Calendar()
        self.messages: dict[str, StoredMessage] = {}
        self.threads: defaultdict[str, list[StoredMessage]] = defaultdict(list)
        self.deliveries: list[bytes] = []
        self.sent_ids_by_draft_id: dict[str, str] = {}
        # A token is valid while it carries the current version.
        self.refresh_token_version = 0
        self.access_token_version = 0
        self.sequence = 1000
        self._min_cursor_sequence = self.sequence
        self.clock = clock
        self._thread_index = ThreadIndex(address)
        self._sorted_messages: list[StoredMessage] = []
        self._changes: list[MessageChange] = []
        self._delayed_messages: list[tuple[datetime, StoredMessage]] = []

    def __getstate__(self) -> dict[str, object]:
        # The clock holds a Redis connection, so whoever unpickles a mailbox assigns it again.
        return {**vars(self), "clock": None}

    def add_message(
        self,
        raw: bytes,
        folder: Folder = Folder.INBOX,
        received_at: datetime | None = None,
        is_read: bool = False,
    ) -> StoredMessage:
        headers = parse_threading_headers(raw)
        is_sent = folder is Folder.SENT
        message = StoredMessage(
            id=generate_id(),
            thread_id=self._thread_index.find_thread_id(headers) or generate_id(),
            raw=raw,
            folder=folder,
            received_at=received_at or self.clock.get_now(),
            is_read=is_read or is_sent,
            is_sent=is_sent,
        )
        self._thread_index.add_message(headers, message.thread_id)
        self._insert_message(message)
        return message

    def add_draft(self, raw: bytes, thread_id: str | None) -> StoredMessage:
        draft = StoredMessage(
            id=generate_id(),
            thread_id=thread_id or generate_id(),
            raw=raw,
            folder=Folder.DRAFTS,
            received_at=self.clock.get_now(),
            is_read=True,
            is_sent=False,
        )
        self._insert_message(draft)
        return draft

    def send_draft(
        self, draft: StoredMessage, sent_id: str, raw: bytes, delay_seconds: float
    ) -> StoredMessage:
        """Deliver `raw` and consume `draft`. The sent copy appears after `delay_seconds`."""
        now = self.clock.get_now()
        raw = replace_header(raw, "Date", format_datetime(now))
        sent = replace(
            draft, id=sent_id, raw=raw, folder=Folder.SENT, received_at=now, is_sent=True
        )
        self.delete_message(draft.id)
        self.sent_ids_by_draft_id[draft.id] = sent_id
        self.deliveries.append(raw)
        self._thread_index.add_message(parse_threading_headers(raw), sent.thread_id)
        self._delayed_messages.append((now + timedelta(seconds=delay_seconds), sent))
        self.insert_due_messages()
        return sent

    def insert_due_messages(self) -> None:
        while self._delayed_messages and self._delayed_messages[0][0] <= self.clock.get_now():
            _, message = self._delayed_messages.pop(0)
            self._insert_message(message)

    def move_message(self, message_id: str, folder: Folder) -> None:
        message = self.messages[message_id]
        if message.folder is not folder:
            previous = replace(message)
            message.folder = folder
            self._record_change(message, previous)

    def mark_read(self, message_id: str, is_read: bool = True) -> None:
        message = self.messages[message_id]
        if message.is_read != is_read:
            previous = replace(message)
            message.is_read = is_read
            self._record_change(message, previous)

    def delete_message(self, message_id: str) -> None:
        message = self.messages.pop(message_id)
        del self._sorted_messages[self._find_sorted_index(message.sort_key)]
        self.threads[message.thread_id].remove(message)
        self._record_change(message, previous=message, is_deleted=True)

    def iterate_messages(self, before_key: str | None = None) -> Iterator[StoredMessage]:
        """Yield the messages whose `sort_key` is below `before_key`, newest first."""
        end = self._find_sorted_index(before_key) if before_key else len(self._sorted_messages)
        return (self._sorted_messages[index] for index in reversed(range(end)))

    def list_thread_messages(self, thread_id: str) -> list[StoredMessage]:
        return sorted(self.threads.get(thread_id, []), key=lambda message: message.sort_key)

    def list_changes(self, after_sequence: int, limit: int) -> list[MessageChange]:
        start = bisect.bisect(self._changes, after_sequence, key=lambda change: change.sequence)
        return self._changes[start : start + limit]

    def is_cursor_valid(self, sequence: int) -> bool:
        return self._min_cursor_sequence <= sequence <= self.sequence

    def expire_cursors(self) -> None:
        self.sequence += SEQUENCE_STEP
        self._min_cursor_sequence = self.sequence
        self._changes.clear()

    def expire_access_tokens(self) -> None:
        self.access_token_version += 1

    def revoke_tokens(self) -> None:
        self.refresh_token_version += 1
        self.expire_access_tokens()

    def _find_sorted_index(self, sort_key: str) -> int:
        return bisect.bisect_left(self._sorted_messages, sort_key, key=lambda item: item.sort_key)

    def _insert_message(self, message: StoredMessage) -> None:
        self._record_change(message, previous=None)
        message.sort_key = build_sort_key(message.received_at, self.sequence)
        self.messages[message.id] = message
        self.threads[message.thread_id].append(message)
        self._sorted_messages.insert(self._find_sorted_index(message.sort_key), message)

    def _record_change(
        self, message: StoredMessage, previous: StoredMessage | None, is_deleted: bool = False
    ) -> None:
        self.sequence += SEQUENCE_STEP
        self._changes.append(MessageChange(self.sequence, replace(message), previous, is_deleted))
