"""Gmail's JSON formats. Gmail omits empty arrays."""

from base64 import urlsafe_b64decode
from datetime import UTC, datetime, timedelta

from dayfold.integrations.mailbox import MessageLocation, ProviderMessage, ProviderMessageState
from dayfold.integrations.provider_api import WireModel

INBOX_LABEL = "INBOX"
SENT_LABEL = "SENT"
DRAFT_LABEL = "DRAFT"
UNREAD_LABEL = "UNREAD"
EXCLUDED_LABELS = frozenset({DRAFT_LABEL, "CHAT", "SPAM", "TRASH"})
LOCATION_LABELS = EXCLUDED_LABELS | {INBOX_LABEL, SENT_LABEL}
EPOCH = datetime.fromtimestamp(0, UTC)


class UserInfo(WireModel):
    sub: str
    name: str = ""


class Profile(WireModel):
    email_address: str
    history_id: str


class SendAs(WireModel):
    send_as_email: str
    is_primary: bool = False
    # Absent for Workspace aliases, which need no verification.
    verification_status: str = "accepted"


class SendAsList(WireModel):
    send_as: tuple[SendAs, ...] = ()


class MessageReference(WireModel):
    id: str
    label_ids: frozenset[str] = frozenset()

    @property
    def location(self) -> MessageLocation:
        if self.label_ids & EXCLUDED_LABELS:
            return MessageLocation.DELETED
        if INBOX_LABEL in self.label_ids:
            return MessageLocation.INBOX
        return MessageLocation.SENT if SENT_LABEL in self.label_ids else MessageLocation.ARCHIVE

    @property
    def is_read(self) -> bool:
        return UNREAD_LABEL not in self.label_ids

    def convert_to_state(self) -> ProviderMessageState:
        return ProviderMessageState(self.id, self.location, self.is_read)


class ListedMessage(WireModel):
    id: str
    thread_id: str


class MessageList(WireModel):
    messages: tuple[ListedMessage, ...] = ()
    next_page_token: str | None = None


class Header(WireModel):
    name: str
    value: str = ""


class MessagePart(WireModel):
    headers: tuple[Header, ...] = ()


class Message(MessageReference):
    thread_id: str
    internal_date: int = 0
    raw: str = ""
    payload: MessagePart = MessagePart()

    @property
    def received_at(self) -> datetime:
        return EPOCH + timedelta(milliseconds=self.internal_date)

    def convert_to_message(self, *, is_truncated: bool) -> ProviderMessage:
        if is_truncated:
            lines = [f"{header.name}: {header.value}\r\n" for header in self.payload.headers]
            mime = "".join([*lines, "\r\n"]).encode()
        else:
            # Gmail may omit the padding; the decoder ignores any excess.
            mime = urlsafe_b64decode(f"{self.raw}==")
        return ProviderMessage(
            id=self.id,
            thread_id=self.thread_id,
            received_at=self.received_at,
            location=self.location,
            is_sent=SENT_LABEL in self.label_ids,
            is_read=self.is_read,
            mime=mime,
            is_truncated=is_truncated,
        )


class Thread(WireModel):
    messages: tuple[Message, ...] = ()


class Draft(WireModel):
    id: str
    message: Message


class HistoryEntry(WireModel):
    message: MessageReference
    label_ids: frozenset[str] = frozenset()


class HistoryRecord(WireModel):
    id: str
    messages_added: tuple[HistoryEntry, ...] = ()
    messages_deleted: tuple[HistoryEntry, ...] = ()
    labels_added: tuple[HistoryEntry, ...] = ()
    labels_removed: tuple[HistoryEntry, ...] = ()


class HistoryList(WireModel):
    history: tuple[HistoryRecord, ...] = ()
    history_id: str
    next_page_token: str | None = None
