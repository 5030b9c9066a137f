import datetime as dt
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from dayfold.calendars.schemas import EventResponse
from dayfold.mail.addresses import Participant
from dayfold.mail.models import Priority
from dayfold.memory.schemas import MemoryItemResponse
from dayfold.scheduling.schemas import TimeRangeResponse
from dayfold.schemas import ApiModel


class BriefStatus(StrEnum):
    # The brief hour has not come.
    SCHEDULED = "scheduled"
    # The brief hour has passed, but recent mail is still being imported or ranked.
    PREPARING = "preparing"
    READY = "ready"


class MatterAction(StrEnum):
    RESCHEDULE = "reschedule"
    BOOK = "book"
    APPROVE_DRAFT = "approve_draft"
    OPEN = "open"


class MatterItem(ApiModel):
    thread_id: UUID
    title: str
    subject: str
    sender: Participant
    priority: Priority
    reason: str | None
    action: MatterAction
    is_done: bool = Field(description="Answered, archived or snoozed since generation")


class WaitingAction(StrEnum):
    COMPLETE = "complete"
    FOLLOW_UP = "follow_up"


class WaitingItem(MemoryItemResponse):
    """An overdue commitment or an unanswered question."""

    action: WaitingAction


class NextEventItem(ApiModel):
    kind: Literal["event"]
    event: EventResponse


class NextCommitmentItem(ApiModel):
    kind: Literal["commitment"]
    commitment: MemoryItemResponse


NextItem = Annotated[NextEventItem | NextCommitmentItem, Field(discriminator="kind")]


class BriefResponse(ApiModel):
    """Unless `status` is ready, `id` and `generatedAt` are null and the sections are empty."""

    status: BriefStatus
    id: UUID | None
    date: dt.date
    scheduled_at: dt.datetime
    generated_at: dt.datetime | None
    summary: str | None
    is_outdated: bool = Field(description="Matters or Waiting changed since generation")
    free_time: TimeRangeResponse | None = Field(description="Today's longest remaining free range")
    matters: list[MatterItem]
    waiting: list[WaitingItem]
    next: list[NextItem]
