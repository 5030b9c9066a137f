from datetime import datetime
from enum import StrEnum
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dayfold.database import PydanticJson, Record, define_foreign_key
from dayfold.integrations.calendar import AttendeeResponse, TimeRange
from dayfold.local_time import get_day_start
from dayfold.schemas import ApiModel


class EventKind(StrEnum):
    MEETING = "meeting"
    FOCUS = "focus"
    PERSONAL = "personal"


class Attendee(ApiModel):
    name: str
    address: str
    response: AttendeeResponse
    is_organizer: bool
    is_self: bool


class CalendarEvent(Record):
    """A copy of one event or occurrence. Cancelled and declined events are not stored."""

    __tablename__ = "calendar_events"
    __table_args__ = (
        UniqueConstraint("account_id", "calendar_id", "provider_event_id"),
        Index(None, "user_id", "end"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    account_id: Mapped[UUID] = define_foreign_key("mail_accounts.id")
    calendar_id: Mapped[str]
    provider_event_id: Mapped[str]
    ical_uid: Mapped[str]
    title: Mapped[str]
    location: Mapped[str]
    # An all-day event has no time zone: these hold the UTC midnights of its dates.
    start: Mapped[datetime]
    end: Mapped[datetime]
    is_all_day: Mapped[bool]
    kind: Mapped[EventKind]
    # Includes the organizer. Empty when nobody but the user takes part.
    attendees: Mapped[list[Attendee]] = mapped_column(PydanticJson(list[Attendee]))
    is_organizer: Mapped[bool]
    is_busy: Mapped[bool]
    join_url: Mapped[str | None]

    @property
    def other_attendees(self) -> list[Attendee]:
        return [attendee for attendee in self.attendees if not attendee.is_self]

    @property
    def other_organizer(self) -> Attendee | None:
        return next((attendee for attendee in self.other_attendees if attendee.is_organizer), None)

    def get_period(self, zone: ZoneInfo) -> TimeRange:
        """Return the instants that the event covers for a user in `zone`."""
        if self.is_all_day:
            return TimeRange(
                get_day_start(self.start.date(), zone), get_day_start(self.end.date(), zone)
            )
        return TimeRange(self.start, self.end)
