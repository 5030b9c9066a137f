from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from dayfold.database import Record, define_foreign_key
from dayfold.mail.addresses import Participant


class MemoryKind(StrEnum):
    PERSON = "person"
    THREAD = "thread"
    COMMITMENT = "commitment"
    # A question in sent mail that awaits an answer.
    QUESTION = "question"


class MemoryStatus(StrEnum):
    OPEN = "open"
    DONE = "done"


class CommitmentDirection(StrEnum):
    OWED_BY_USER = "owed_by_user"
    OWED_TO_USER = "owed_to_user"


class MemoryItem(Record):
    __tablename__ = "memory_items"
    __table_args__ = (
        Index("ix_memory_items_person", "user_id", "person_address", "kind", "source_at"),
        Index(
            "ix_memory_items_open",
            *("user_id", "kind", "due_at", "source_at"),
            postgresql_where=text("completed_at IS NULL AND NOT is_deleted"),
        ),
        Index(
            "ix_memory_items_awaited",
            *("user_id", "source_at"),
            postgresql_where=text(
                "completed_at IS NULL AND NOT is_deleted AND kind IN ('commitment', 'question')"
            ),
        ),
    )

    user_id: Mapped[UUID] = define_foreign_key("users.id")
    kind: Mapped[MemoryKind]
    content: Mapped[str]
    # The sender of an incoming source message, or the first recipient of an outgoing one.
    person_name: Mapped[str]
    person_address: Mapped[str]
    direction: Mapped[CommitmentDirection | None]
    due_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]

    thread_id: Mapped[UUID] = define_foreign_key("threads.id")
    source_message_id: Mapped[UUID] = define_foreign_key("messages.id")
    source_subject: Mapped[str]
    source_at: Mapped[datetime]

    # Digests of the extracted content's keywords, which identify duplicates.
    fingerprint: Mapped[list[str]] = mapped_column(default=list)
    # Extraction never overwrites an edited item.
    is_edited: Mapped[bool] = mapped_column(default=False)
    # A deleted item loses its content and keeps its fingerprint, to prevent re-extraction.
    is_deleted: Mapped[bool] = mapped_column(default=False)

    @property
    def person(self) -> Participant:
        return Participant(name=self.person_name, address=self.person_address)

    @property
    def subject(self) -> str:
        return self.source_subject if self.kind == MemoryKind.THREAD else self.person.display_name

    @property
    def status(self) -> MemoryStatus:
        return MemoryStatus.OPEN if self.completed_at is None else MemoryStatus.DONE
