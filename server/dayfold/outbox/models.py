from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dayfold.database import Base, Record, define_foreign_key


class OutboxKind(StrEnum):
    SEND_DRAFT = "send_draft"
    DELETE_DRAFT = "delete_draft"
    UPDATE_MESSAGE = "update_message"
    APPLY_PROPOSAL = "apply_proposal"


class OutboxEntry(Record):
    """An unfinished provider write. The row is deleted when it is done, abandoned or undone."""

    __tablename__ = "outbox_entries"
    __table_args__ = (UniqueConstraint("kind", "subject_id"),)

    account_id: Mapped[UUID] = define_foreign_key("mail_accounts.id")
    kind: Mapped[OutboxKind]
    # The ID of the draft, message or proposal, depending on `kind`.
    subject_id: Mapped[UUID]
    send_at: Mapped[datetime] = mapped_column(index=True)
    # Increases when the entry is added again, so that a run that began earlier is repeated.
    revision: Mapped[int] = mapped_column(default=0)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # The latest claim. It stays set between attempts: a claimed entry cannot be undone.
    lease_id: Mapped[UUID | None]
    lease_expires_at: Mapped[datetime | None]


class IdempotencyRecord(Base):
    """Marks a queued action of the app as applied."""

    __tablename__ = "idempotency_records"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    key: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(index=True)
