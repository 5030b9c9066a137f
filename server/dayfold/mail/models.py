from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, SmallInteger, UniqueConstraint, Uuid, sql
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from dayfold.database import PydanticJson, Record, define_foreign_key
from dayfold.mail.addresses import Participant, choose_correspondent
from dayfold.schemas import ApiModel


class Priority(StrEnum):
    HIGH = "high"
    NORMAL = "normal"
    LOW = "low"


class MessageState(StrEnum):
    NEW = "new"
    ACTIONED = "actioned"
    ARCHIVED = "archived"


class MessageCategory(StrEnum):
    PERSONAL = "personal"
    BULK = "bulk"
    AUTO_REPLY = "auto_reply"
    BOUNCE = "bounce"


class AnalysisStatus(StrEnum):
    PENDING = "pending"
    DONE = "done"
    FAILED = "failed"
    SKIPPED = "skipped"


class MessageNotice(StrEnum):
    """Why the stored content of a message is absent or incomplete."""

    UNPARSABLE = "unparsable"
    TOO_LARGE = "too_large"
    TOO_COMPLEX = "too_complex"
    TRUNCATED = "truncated"


class Attachment(ApiModel):
    """Metadata only. The content is fetched from the provider by `index`.

    `filename` is null for an unnamed file. An inline one is already shown by the message's HTML.
    """

    index: int
    filename: str | None
    content_type: str
    size_bytes: int
    is_inline: bool


def has_listed_attachment(attachments: list[Attachment]) -> bool:
    return any(not attachment.is_inline for attachment in attachments)


class Thread(Record):
    """A conversation. `threads.refresh_threads` derives the columns from `home_at` on."""

    __tablename__ = "threads"
    __table_args__ = (
        UniqueConstraint("account_id", "provider_thread_id"),
        Index(
            "ix_threads_home",
            *("account_id", "priority", "home_at", "id"),
            postgresql_where=sql.text("home_at IS NOT NULL"),
        ),
        Index(
            "ix_threads_snoozed",
            *("user_id", "snoozed_until"),
            postgresql_where=sql.text("snoozed_until IS NOT NULL"),
        ),
    )

    user_id: Mapped[UUID] = define_foreign_key("users.id")
    account_id: Mapped[UUID] = define_foreign_key("mail_accounts.id")
    provider_thread_id: Mapped[str]
    subject: Mapped[str] = mapped_column(default="")
    snoozed_until: Mapped[datetime | None]
    # When the last snooze ended. It keeps the thread on Home until it is answered or archived.
    woken_at: Mapped[datetime | None]
    # The end of the snooze that the latest archive or reply cleared, for its Undo.
    cleared_snooze_end: Mapped[datetime | None]

    # The sort key on Home; None while the thread is not on Home.
    home_at: Mapped[datetime | None]
    # The message that a list row shows: the latest `new` one, otherwise the latest.
    display_message_id: Mapped[UUID | None]
    latest_message_id: Mapped[UUID | None]
    # The messages that Archive names: those in the provider's inbox, and the latest.
    archivable_message_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    message_count: Mapped[int] = mapped_column(default=0)
    is_read: Mapped[bool] = mapped_column(default=True)
    needs_reply: Mapped[bool] = mapped_column(default=False)
    # The ranking of the `new` message with the highest priority.
    priority: Mapped[Priority] = mapped_column(default=Priority.NORMAL)
    priority_score: Mapped[int | None] = mapped_column(SmallInteger)
    reason: Mapped[str | None]
    analysis_status: Mapped[AnalysisStatus] = mapped_column(default=AnalysisStatus.PENDING)


class Message(Record):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("account_id", "provider_message_id"),
        Index(None, "user_id", "received_at", "id"),
        Index(None, "user_id", "sender_address"),
        Index(
            "ix_messages_outgoing",
            *("user_id", "received_at"),
            postgresql_where=sql.text("is_outgoing"),
        ),
        Index(
            "ix_messages_analysis_due_at",
            "analysis_due_at",
            postgresql_where=sql.text("analysis_due_at IS NOT NULL"),
        ),
        Index(None, "user_id", "participant_addresses", postgresql_using="gin"),
        Index(None, "user_id", "search_vector", postgresql_using="gin"),
    )

    user_id: Mapped[UUID] = define_foreign_key("users.id")
    account_id: Mapped[UUID] = define_foreign_key("mail_accounts.id")
    thread_id: Mapped[UUID] = define_foreign_key("threads.id")
    provider_message_id: Mapped[str]
    received_at: Mapped[datetime]
    is_outgoing: Mapped[bool] = mapped_column(default=False)

    sender_name: Mapped[str] = mapped_column(default="")
    # Empty when the message has no valid From header.
    sender_address: Mapped[str]
    to: Mapped[list[Participant]] = mapped_column(PydanticJson(list[Participant]), default=list)
    cc: Mapped[list[Participant]] = mapped_column(PydanticJson(list[Participant]), default=list)
    reply_to: Mapped[list[Participant]] = mapped_column(
        PydanticJson(list[Participant]), default=list
    )
    # The addresses in From, To, Cc and Bcc.
    participant_addresses: Mapped[list[str]] = mapped_column(default=list)
    # The Message-ID and References headers; each ID includes its angle brackets.
    internet_message_id: Mapped[str | None]
    reference_ids: Mapped[list[str]] = mapped_column(default=list)

    subject: Mapped[str] = mapped_column(default="")
    snippet: Mapped[str] = mapped_column(default="")
    # The visible text without quoted history, which is in `quoted_text`.
    text: Mapped[str] = mapped_column(default="")
    quoted_text: Mapped[str] = mapped_column(default="")
    # Sanitized, and only for designed mail. Load it with `undefer(Message.html)`.
    html: Mapped[str | None] = mapped_column(deferred=True, deferred_raiseload=True)
    has_remote_images: Mapped[bool] = mapped_column(default=False)
    attachments: Mapped[list[Attachment]] = mapped_column(
        PydanticJson(list[Attachment]), default=list
    )
    category: Mapped[MessageCategory] = mapped_column(default=MessageCategory.PERSONAL)
    notice: Mapped[MessageNotice | None]
    search_vector: Mapped[str | None] = mapped_column(
        TSVECTOR, deferred=True, deferred_raiseload=True
    )

    # An outgoing message is always `actioned`.
    state: Mapped[MessageState] = mapped_column(default=MessageState.NEW)
    is_read: Mapped[bool] = mapped_column(default=False)
    # Set while a local change has not reached the provider, so that sync does not undo it.
    is_archive_pending: Mapped[bool] = mapped_column(default=False)
    is_read_pending: Mapped[bool] = mapped_column(default=False)

    priority: Mapped[Priority] = mapped_column(default=Priority.NORMAL)
    # None while the message is not ranked.
    priority_score: Mapped[int | None] = mapped_column(SmallInteger)
    reason: Mapped[str | None]
    needs_reply: Mapped[bool] = mapped_column(default=False)
    analysis_status: Mapped[AnalysisStatus] = mapped_column(default=AnalysisStatus.PENDING)
    analysis_attempt_count: Mapped[int] = mapped_column(default=0)
    analysis_due_at: Mapped[datetime | None]
    is_analysis_backlog: Mapped[bool] = mapped_column(default=False)

    @property
    def sender(self) -> Participant:
        return Participant(name=self.sender_name, address=self.sender_address)

    @property
    def reply_addresses(self) -> list[str]:
        return [participant.address for participant in self.reply_to or [self.sender]]

    @property
    def correspondent(self) -> Participant:
        return choose_correspondent(self.sender, self.to, self.is_outgoing)

    @property
    def has_attachments(self) -> bool:
        return has_listed_attachment(self.attachments)


class Contact(Record):
    """A correspondent of one account. It is deleted with its latest message."""

    __tablename__ = "contacts"
    __table_args__ = (
        UniqueConstraint("account_id", "address"),
        Index(None, "user_id", "search_vector", postgresql_using="gin"),
    )

    user_id: Mapped[UUID] = define_foreign_key("users.id")
    account_id: Mapped[UUID] = define_foreign_key("mail_accounts.id")
    latest_message_id: Mapped[UUID] = define_foreign_key("messages.id")
    latest_message_at: Mapped[datetime]
    address: Mapped[str]
    name: Mapped[str]
    # How many messages the user sent to this address.
    sent_count: Mapped[int]
    search_vector: Mapped[str] = mapped_column(TSVECTOR, deferred=True, deferred_raiseload=True)
