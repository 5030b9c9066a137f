from datetime import datetime
from enum import StrEnum
from uuid import UUID

from dayfold.calendars.models import Attendee, EventKind
from dayfold.schemas import ApiModel


class RescheduleMode(StrEnum):
    MOVE = "move"
    ASK_ORGANIZER = "ask_organizer"


class EventResponse(ApiModel):
    id: UUID
    account_id: UUID
    provider_event_id: str
    title: str
    location: str
    start: datetime
    end: datetime
    is_all_day: bool
    is_busy: bool
    kind: EventKind
    attendees: list[Attendee]
    join_url: str | None
    reschedule_mode: RescheduleMode | None
