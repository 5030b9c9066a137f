from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dayfold.database import Record


class ActionType(StrEnum):
    TRIAGE = "triage"
    DRAFT = "draft"
    SCHEDULE = "schedule"
    BRIEF = "brief"


class TimeSavedEntry(Record):
    __tablename__ = "time_saved_entries"
    __table_args__ = (
        UniqueConstraint("action_type", "source_id"),
        Index(None, "user_id", "occurred_at", postgresql_include=["action_type", "minutes"]),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    action_type: Mapped[ActionType]
    # The message, draft, proposal or brief. No foreign key: an entry outlives its source.
    source_id: Mapped[UUID]
    minutes: Mapped[float]
    occurred_at: Mapped[datetime]
