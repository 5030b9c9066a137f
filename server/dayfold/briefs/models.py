import datetime as dt
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from dayfold.database import Record, define_foreign_key


class Brief(Record):
    """The stored part of a brief. Waiting and Next are evaluated on read."""

    __tablename__ = "briefs"
    __table_args__ = (
        UniqueConstraint("user_id", "date"),
        Index(
            "ix_briefs_summary_due_at",
            "summary_due_at",
            postgresql_where=text("summary_due_at IS NOT NULL"),
        ),
    )

    user_id: Mapped[UUID] = define_foreign_key("users.id")
    date: Mapped[dt.date]
    generated_at: Mapped[dt.datetime]
    # The number of Waiting items at generation.
    waiting_count: Mapped[int] = mapped_column(default=0)
    summary: Mapped[str | None]
    # When to ask the AI for the missing summary next.
    summary_due_at: Mapped[dt.datetime | None]


class BriefMatter(Record):
    """A thread that was listed under Matters at generation."""

    __tablename__ = "brief_matters"

    brief_id: Mapped[UUID] = define_foreign_key("briefs.id")
    thread_id: Mapped[UUID] = define_foreign_key("threads.id")
    sort_index: Mapped[int]
    # Worded by the AI. Without it, the thread's subject is the title.
    title: Mapped[str | None]
