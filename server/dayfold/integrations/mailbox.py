"""The provider-neutral mailbox interface. Every ID in it is the provider's."""

from collections.abc import Container, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum
from typing import Protocol

MAX_MESSAGE_BYTES = 36 * 1024 * 1024


@dataclass(frozen=True)
class MailboxProfile:
    """Addresses are lower-case. `aliases` holds the others that mail can be sent from."""

    provider_user_id: str
    address: str
    name: str
    aliases: list[str]
    receive_only_aliases: list[str]


class MessageLocation(StrEnum):
    INBOX = "inbox"
    SENT = "sent"
    ARCHIVE = "archive"
    # Also covers trash, spam and provider drafts, none of which Dayfold stores.
    DELETED = "deleted"


@dataclass(frozen=True)
class ProviderMessageState:
    """A field is None when the provider reported nothing about it."""

    message_id: str
    location: MessageLocation | None = None
    is_read: bool | None = None


@dataclass(frozen=True)
class ProviderMessage:
    """Above `MAX_MESSAGE_BYTES`, `is_truncated` is true and `mime` holds only the headers."""

    id: str
    thread_id: str
    received_at: datetime
    location: MessageLocation
    # On Gmail, a sent message can have the location INBOX.
    is_sent: bool
    is_read: bool
    mime: bytes = field(repr=False)
    is_truncated: bool


@dataclass(frozen=True)
class SyncStart:
    sync_cursor: str
    import_cursor: str
    import_total_count: int


@dataclass(frozen=True)
class ImportPage:
    """`next_cursor` is None on the last page. Any page may be empty."""

    message_ids: list[str]
    next_cursor: str | None


@dataclass(frozen=True)
class ChangePage:
    """One entry per message. Store `next_cursor` in the transaction that applies `changes`."""

    changes: list[ProviderMessageState]
    next_cursor: str
    has_more: bool


@dataclass(frozen=True)
class MailAddress:
    name: str
    address: str


@dataclass(frozen=True)
class ReplyTarget:
    """The answered message. `internet_message_id` and `references` are its header values."""

    message_id: str
    thread_id: str
    internet_message_id: str | None
    references: Sequence[str]


@dataclass(frozen=True)
class OutgoingAttachment:
    filename: str
    content_type: str
    content: bytes = field(repr=False)


@dataclass(frozen=True)
class OutgoingMessage:
    """Sent as plain text with exactly this body and these recipients."""

    sender: MailAddress
    to: Sequence[MailAddress]
    cc: Sequence[MailAddress]
    subject: str
    body: str
    reply_target: ReplyTarget | None = None
    attachments: Sequence[OutgoingAttachment] = ()


@dataclass(frozen=True)
class ProviderDraft:
    id: str
    thread_id: str


class SendOutcome(StrEnum):
    SENT = "sent"
    # The draft is intact. Several minutes after the attempt, the same draft may be sent again.
    NOT_SENT = "not_sent"
    # Possibly in transit. Inspect again later and never send again.
    UNKNOWN = "unknown"


class MailboxClient(Protocol):
    """Methods may be called concurrently; the client bounds its own requests."""

    async def fetch_profile(self) -> MailboxProfile: ...

    async def start_sync(self, since: datetime) -> SyncStart:
        """Return a cursor for changes from now on, and one for importing what is there already."""

    async def list_import_page(self, import_cursor: str) -> ImportPage:
        """List inbox messages received after `since`, newest first, and the latest sent ones."""

    async def list_changes(self, sync_cursor: str) -> ChangePage:
        """An unknown ID in INBOX or SENT is a new message. Raises `SyncCursorExpiredError`."""

    async def list_inbox_states(self, since: datetime) -> list[ProviderMessageState]:
        """List the whole inbox after `since`, to reconcile stored mail after a cursor expired."""

    async def list_archived_ids(self, thread_ids: Container[str], since: datetime) -> list[str]:
        """List the messages of `thread_ids` in ARCHIVE that were received after `since`."""

    async def fetch_message_state(self, message_id: str) -> ProviderMessageState:
        """`location` is always set, and is DELETED for a message that no longer exists."""

    async def fetch_message(self, message_id: str) -> ProviderMessage | None:
        """Return None if the message's location is DELETED."""

    async def list_thread_message_ids(self, thread_id: str) -> list[str]:
        """List the thread's messages, oldest first, without drafts and deleted ones."""

    async def update_message(
        self, message_id: str, *, is_archived: bool | None = None, is_read: bool | None = None
    ) -> None:
        """Set the states that are not None. Idempotent; a deleted message stays deleted."""

    async def create_draft(self, message: OutgoingMessage) -> ProviderDraft: ...

    async def send_draft(self, draft_id: str) -> None:
        """Send once. After any error but `AmbiguousSendError`, this call sent nothing."""

    async def delete_draft(self, draft_id: str) -> None:
        """Does nothing if the draft was deleted or sent."""

    async def inspect_send(
        self, draft: ProviderDraft, *, body: str, attempted_at: datetime
    ) -> SendOutcome:
        """Determine what became of `draft`, whose first send attempt began at `attempted_at`."""
