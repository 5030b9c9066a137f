from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from dayfold.database import PydanticJson, Record, define_foreign_key
from dayfold.integrations.calendar import TimeRange
from dayfold.mail.addresses import Participant


class ProposalType(StrEnum):
    BOOK = "book"
    MOVE = "move"
    PROTECT = "protect"


class ProposalStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    EXPIRED = "expired"
    FAILED = "failed"


class ProposalOrigin(StrEnum):
    """`search` is an alternative in Find a time, and `offer` is a slot named in a draft."""

    SEARCH = "search"
    OFFER = "offer"
    MAIL = "mail"
    CONFLICT = "conflict"
    FOCUS_GOAL = "focus_goal"
    COMMITMENT = "commitment"


class ProposalFailureReason(StrEnum):
    SLOT_TAKEN = "slot_taken"
    EVENT_CHANGED = "event_changed"
    START_PASSED = "start_passed"
    CALENDAR_UNAVAILABLE = "calendar_unavailable"


class Rationale(StrEnum):
    LONGEST_FREE_STRETCH = "longest_free_stretch"
    FILLS_GAP = "fills_gap"
    FOLLOWS_MEETING = "follows_meeting"
    PRECEDES_MEETING = "precedes_meeting"
    LIGHTEST_DAY = "lightest_day"
    KEEPS_MORNING_FREE = "keeps_morning_free"
    KEEPS_AFTERNOON_FREE = "keeps_afternoon_free"
    REQUESTED_TIME = "requested_time"
    NEXT_FREE_TIME = "next_free_time"
    BEFORE_DUE_DATE = "before_due_date"
    CALENDARS_FREE = "calendars_free"


class Proposal(Record):
    __tablename__ = "proposals"
    __table_args__ = (
        Index(None, "user_id", "new_start"),
        Index("ix_proposals_listed", "user_id", postgresql_where=text("is_listed")),
        Index(None, "status", "new_start"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    account_id: Mapped[UUID] = define_foreign_key("mail_accounts.id")
    type: Mapped[ProposalType]
    origin: Mapped[ProposalOrigin]
    status: Mapped[ProposalStatus]
    # Whether Day shows it: it awaits a decision, is being written, or failed undismissed.
    is_listed: Mapped[bool]
    title: Mapped[str]
    attendees: Mapped[list[Participant]] = mapped_column(PydanticJson(list[Participant]))
    new_start: Mapped[datetime]
    new_end: Mapped[datetime]
    rationale: Mapped[Rationale]
    are_attendees_free: Mapped[bool]
    created_at: Mapped[datetime]

    # The event to move, with its times when the proposal was made.
    event_id: Mapped[UUID | None] = define_foreign_key("calendar_events.id", ondelete="SET NULL")
    previous_start: Mapped[datetime | None]
    previous_end: Mapped[datetime | None]
    conflicting_event_title: Mapped[str | None]

    thread_id: Mapped[UUID | None] = define_foreign_key("threads.id", ondelete="SET NULL")
    message_id: Mapped[UUID | None] = define_foreign_key("messages.id", ondelete="SET NULL")
    commitment_id: Mapped[UUID | None] = define_foreign_key("memory_items.id", ondelete="SET NULL")
    due_at: Mapped[datetime | None]
    # The start of the taken slot that this proposal replaces.
    taken_start: Mapped[datetime | None]

    reply_draft_id: Mapped[UUID | None] = define_foreign_key("drafts.id", ondelete="SET NULL")
    apply_at: Mapped[datetime | None]
    applied_at: Mapped[datetime | None]
    failure_reason: Mapped[ProposalFailureReason | None]

    @property
    def period(self) -> TimeRange:
        return TimeRange(self.new_start, self.new_end)

    @property
    def is_being_applied(self) -> bool:
        return self.status == ProposalStatus.ACCEPTED and self.applied_at is None

    @property
    def can_accept(self) -> bool:
        if self.status == ProposalStatus.FAILED:
            return self.failure_reason == ProposalFailureReason.CALENDAR_UNAVAILABLE
        return self.status == ProposalStatus.PENDING
