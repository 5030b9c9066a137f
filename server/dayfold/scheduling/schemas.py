import datetime as dt
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field

from dayfold.calendars.schemas import EventResponse
from dayfold.drafts.schemas import ApproveDraftRequest, expand_bare_address
from dayfold.mail.addresses import MAX_NAME_LENGTH, Participant
from dayfold.scheduling.models import (
    ProposalFailureReason,
    ProposalOrigin,
    ProposalStatus,
    ProposalType,
    Rationale,
)
from dayfold.schemas import ApiModel, EmailAddress, Page, RequestModel
from dayfold.text import collapse_whitespace

MAX_TITLE_LENGTH = 200
MAX_ATTENDEE_COUNT = 20


class Invitee(RequestModel):
    name: str = Field(default="", max_length=MAX_NAME_LENGTH)
    address: EmailAddress


InviteeOrAddress = Annotated[
    Invitee, BeforeValidator(expand_bare_address, json_schema_input_type=Invitee | EmailAddress)
]
Title = Annotated[str, Field(max_length=MAX_TITLE_LENGTH), AfterValidator(collapse_whitespace)]


class FindTimesRequest(RequestModel):
    type: ProposalType
    date: dt.date | None = Field(default=None, description="Omit to search the coming week")
    duration_minutes: int | None = Field(
        default=None, description="Defaults to the agent's setting; a move keeps its length"
    )
    title: Title = ""
    attendees: list[InviteeOrAddress] = Field(default=[], max_length=MAX_ATTENDEE_COUNT)
    account_id: UUID | None = Field(default=None, description="Defaults to the first account")
    event_id: UUID | None = Field(default=None, description="Required for a move")


class ProposalReply(ApproveDraftRequest):
    draft_id: UUID


class AcceptProposalRequest(RequestModel):
    title: Title = Field(default="", description="Renames a new event, without a new search")
    reply: ProposalReply | None = None


class ProposalResponse(ApiModel):
    id: UUID
    type: ProposalType
    origin: ProposalOrigin
    status: ProposalStatus
    can_accept: bool
    account_id: UUID
    title: str
    attendees: list[Participant]
    new_start: dt.datetime
    new_end: dt.datetime
    rationale: Rationale
    are_attendees_free: bool = Field(description="False also when availability is unknown")
    event_id: UUID | None
    previous_start: dt.datetime | None
    previous_end: dt.datetime | None
    conflicting_event_title: str | None
    thread_id: UUID | None
    due_at: dt.datetime | None
    taken_start: dt.datetime | None = Field(description="The taken slot that this one replaces")
    apply_at: dt.datetime | None = Field(description="Undo is possible until this time")
    failure_reason: ProposalFailureReason | None


class AcceptProposalResponse(ProposalResponse):
    next_proposal: ProposalResponse | None = Field(description="Set if the slot was taken")


class NoSlotReason(StrEnum):
    HOLIDAY = "holiday"
    NON_WORKING_DAY = "non_working_day"
    LONGER_THAN_WORKING_HOURS = "longer_than_working_hours"
    TOO_LATE = "too_late"
    ALL_DAY_EVENT = "all_day_event"
    FULLY_BOOKED = "fully_booked"
    ATTENDEES_BUSY = "attendees_busy"
    DUE_TOO_SOON = "due_too_soon"


class NoSlotResponse(ApiModel):
    date: dt.date
    reason: NoSlotReason
    name: str | None = Field(description="The name of the holiday or the all-day event")
    next_available_date: dt.date | None


class FindTimesResponse(Page[ProposalResponse]):
    """At most three proposals, best first. `noSlot` is set exactly when there is none."""

    no_slot: NoSlotResponse | None


class TimeRangeResponse(ApiModel):
    start: dt.datetime
    end: dt.datetime


class DayResponse(ApiModel):
    date: dt.date
    timezone: str
    start: dt.datetime
    end: dt.datetime
    working_hours: TimeRangeResponse | None = Field(description="Null on days off and holidays")
    holiday: str | None
    is_synced: bool = Field(description="False outside the dates for which calendars are copied")
    events: list[EventResponse]
    all_day_events: list[EventResponse]
    proposals: list[ProposalResponse] = Field(
        description="Pending, failed, and accepted but not yet on the calendar"
    )
    proposal_dates: list[dt.date] = Field(description="Every date that has such a proposal")
