from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from dayfold.database import Base, PydanticJson, Record, define_foreign_key
from dayfold.drafts.reply_options import ReplyOptions
from dayfold.integrations.mailbox import ProviderDraft
from dayfold.mail.addresses import Participant
from dayfold.mail.models import Attachment


class DraftKind(StrEnum):
    REPLY = "reply"
    FOLLOW_UP = "follow_up"
    FORWARD = "forward"
    NEW = "new"


class DraftStatus(StrEnum):
    GENERATING = "generating"
    UNAVAILABLE = "unavailable"
    PROPOSED = "proposed"
    EDITED = "edited"
    APPROVED = "approved"
    SENDING = "sending"
    HELD = "held"
    FAILED = "failed"
    UNKNOWN = "unknown"
    SENT = "sent"
    DISCARDED = "discarded"
    WITHDRAWN = "withdrawn"


class DraftTone(StrEnum):
    PERSONAL = "personal"
    GENERIC = "generic"


class HoldReason(StrEnum):
    THREAD_CHANGED = "thread_changed"
    APPROVAL_EXPIRED = "approval_expired"


class SendFailureReason(StrEnum):
    ACCOUNT_UNAVAILABLE = "account_unavailable"
    PROVIDER_UNAVAILABLE = "provider_unavailable"
    PROVIDER_REJECTED = "provider_rejected"
    MESSAGE_TOO_LARGE = "message_too_large"
    ORIGINAL_MISSING = "original_missing"


# Drafts that hold no text of the user's, so the server may replace or withdraw them.
UNEDITED_STATUSES = (DraftStatus.GENERATING, DraftStatus.UNAVAILABLE, DraftStatus.PROPOSED)
READY_STATUSES = (DraftStatus.PROPOSED, DraftStatus.EDITED)
IN_FLIGHT_STATUSES = (DraftStatus.APPROVED, DraftStatus.SENDING)
SUBMITTED_STATUSES = (*IN_FLIGHT_STATUSES, DraftStatus.SENT)
UNSENT_STATUSES = (DraftStatus.HELD, DraftStatus.FAILED, DraftStatus.UNKNOWN)
ACTIVE_STATUSES = (*UNEDITED_STATUSES, DraftStatus.EDITED, *IN_FLIGHT_STATUSES, *UNSENT_STATUSES)
THREAD_KINDS = (DraftKind.REPLY, DraftKind.FOLLOW_UP)


class Draft(Record):
    __tablename__ = "drafts"
    __table_args__ = (
        Index(
            "uq_drafts_generating_thread_id",
            "thread_id",
            unique=True,
            postgresql_where=text("status = 'generating'"),
        ),
        Index("ix_drafts_status_user_id", "status", "user_id"),
    )

    user_id: Mapped[UUID] = define_foreign_key("users.id")
    account_id: Mapped[UUID] = define_foreign_key("mail_accounts.id")
    # Only replies and follow-ups have a thread. SET NULL keeps typed text when mail is deleted.
    thread_id: Mapped[UUID | None] = define_foreign_key("threads.id", ondelete="SET NULL")
    source_message_id: Mapped[UUID | None] = define_foreign_key("messages.id", ondelete="SET NULL")
    source_sender_address: Mapped[str | None]
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    kind: Mapped[DraftKind]
    status: Mapped[DraftStatus]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]

    from_address: Mapped[str]
    to: Mapped[list[Participant]] = mapped_column(PydanticJson(list[Participant]))
    cc: Mapped[list[Participant]] = mapped_column(PydanticJson(list[Participant]))
    reply_options: Mapped[ReplyOptions | None] = mapped_column(PydanticJson(ReplyOptions))
    subject: Mapped[str]
    body: Mapped[str] = mapped_column(default="")
    # The original of a forward, which is sent below `body`.
    forwarded_text: Mapped[str | None]
    attachments: Mapped[list[Attachment]] = mapped_column(
        PydanticJson(list[Attachment]), default=list
    )

    # Identifies the AI call that may write `body`. An edit clears it, which voids that call.
    generation_id: Mapped[UUID | None]
    generation_expires_at: Mapped[datetime | None]
    is_background: Mapped[bool] = mapped_column(default=False)
    scheduling_note: Mapped[str | None]
    model_version: Mapped[str | None]
    confidence: Mapped[int | None]
    tone: Mapped[DraftTone | None]

    approved_at: Mapped[datetime | None]
    # Null in an approved draft that waits for a calendar write.
    send_at: Mapped[datetime | None]
    is_auto_send: Mapped[bool] = mapped_column(default=False)
    status_before_approval: Mapped[DraftStatus] = mapped_column(default=DraftStatus.EDITED)
    last_seen_message_id: Mapped[UUID | None]
    is_hold_overridden: Mapped[bool] = mapped_column(default=False)
    hold_reason: Mapped[HoldReason | None]
    failure_reason: Mapped[SendFailureReason | None]
    provider_draft: Mapped[ProviderDraft | None] = mapped_column(PydanticJson(ProviderDraft))
    first_send_attempt_at: Mapped[datetime | None]
    last_send_attempt_at: Mapped[datetime | None]
    sent_at: Mapped[datetime | None]

    @property
    def recipient_addresses(self) -> list[str]:
        return [recipient.address for recipient in [*self.to, *self.cc]]

    @property
    def outgoing_text(self) -> str:
        return "\n\n".join(part for part in (self.body, self.forwarded_text) if part)

    @property
    def can_undo(self) -> bool:
        is_scheduled = self.status is DraftStatus.APPROVED and self.send_at is not None
        return is_scheduled and not self.is_auto_send

    def is_generation_running(self, now: datetime) -> bool:
        return self.generation_expires_at is not None and self.generation_expires_at > now


class DraftGeneration(Record):
    """One use of the monthly allowance. It outlives its draft and account."""

    __tablename__ = "draft_generations"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    created_at: Mapped[datetime]
    # Set while the AI call runs, so that the reservation of a killed process lapses.
    expires_at: Mapped[datetime | None]


class StyleProfile(Base):
    __tablename__ = "style_profiles"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    summary: Mapped[str | None]
    sample_count: Mapped[int] = mapped_column(default=0)
    sample_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    new_sample_count: Mapped[int] = mapped_column(default=0)
    refresh_due_at: Mapped[datetime | None] = mapped_column(index=True)
    updated_at: Mapped[datetime | None]


class StyleSample(Record):
    __tablename__ = "style_samples"

    user_id: Mapped[UUID] = define_foreign_key("users.id")
    # Null for a sample that the user pasted.
    message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), unique=True
    )
    text: Mapped[str]
    recipient_addresses: Mapped[list[str]]
    written_at: Mapped[datetime]
