"""Control routes that change and inspect calendars."""

from fastapi import APIRouter, HTTPException
from pydantic import AwareDatetime, Field

from dayfold.schemas import ApiModel
from dev.emulators.calendar import Event, Invitation, Response
from dev.emulators.control.mailboxes import AddressedMailbox
from dev.emulators.mailbox import Mailbox

router = APIRouter(prefix="/mailboxes/{address}")


class NewSeries(ApiModel):
    event: Event
    interval_days: int = Field(ge=1)
    count: int = Field(ge=1, le=1000)


class EventChanges(ApiModel):
    title: str | None = None
    start: AwareDatetime | None = None
    end: AwareDatetime | None = None
    is_cancelled: bool | None = None
    response: Response | None = None


class BusyPeriod(ApiModel):
    start: AwareDatetime
    end: AwareDatetime


def _require_event(mailbox: Mailbox, event_id: str) -> Event:
    if event_id not in mailbox.calendar.events:
        raise HTTPException(404, f"{mailbox.address} has no event with id={event_id}")
    return mailbox.calendar.events[event_id]


@router.get("/events")
async def list_events(mailbox: AddressedMailbox) -> list[Event]:
    return sorted(mailbox.calendar.events.values(), key=lambda event: event.start)


@router.post("/events")
async def add_event(event: Event, mailbox: AddressedMailbox) -> Event:
    return mailbox.calendar.add_event(event)


@router.post("/event-series")
async def add_series(body: NewSeries, mailbox: AddressedMailbox) -> list[Event]:
    return mailbox.calendar.add_series(body.event, body.interval_days, body.count)


@router.patch("/events/{event_id}")
async def update_event(event_id: str, changes: EventChanges, mailbox: AddressedMailbox) -> Event:
    event = _require_event(mailbox, event_id)
    return mailbox.calendar.update_event(event.id, **changes.model_dump(exclude_none=True))


@router.delete("/events/{event_id}", status_code=204)
async def delete_event(event_id: str, mailbox: AddressedMailbox) -> None:
    mailbox.calendar.delete_event(_require_event(mailbox, event_id).id)


@router.get("/invitations")
async def list_invitations(mailbox: AddressedMailbox) -> list[Invitation]:
    """List the invitations and updates that the calendar sent to attendees, oldest first."""
    return mailbox.calendar.invitations


@router.put("/attendees/{attendee_address}/busy-periods", status_code=204)
async def set_busy_periods(
    attendee_address: str, periods: list[BusyPeriod], mailbox: AddressedMailbox
) -> None:
    """Share an attendee's availability with the mailbox. Unshared availability is an error."""
    busy_periods = [(period.start, period.end) for period in periods]
    mailbox.calendar.attendee_busy_periods[attendee_address.lower()] = busy_periods
