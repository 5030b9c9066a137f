"""Composes the Day screen."""

from datetime import date
from zoneinfo import ZoneInfo

from dayfold.calendars.local_ranges import convert_dates_to_range
from dayfold.calendars.sync_window import get_sync_window
from dayfold.calendars.time_ranges import contains_range
from dayfold.calendars.views import list_day_events
from dayfold.context import Context
from dayfold.errors import InvalidRequestError
from dayfold.local_time import get_local_date
from dayfold.scheduling.schemas import DayResponse, ProposalResponse, TimeRangeResponse
from dayfold.scheduling.views import list_visible_proposals
from dayfold.scheduling.work_schedule import get_work_schedule
from dayfold.users.holiday_regions import get_holiday_name
from dayfold.users.models import User

MIN_DATE = date(1970, 1, 1)
MAX_DATE = date(2099, 12, 31)


async def get_day(context: Context, user: User, requested_date: date | None) -> DayResponse:
    now = context.get_now()
    day = requested_date or get_local_date(now, user.zone)
    if not MIN_DATE <= day <= MAX_DATE:
        raise InvalidRequestError(f"date must be between {MIN_DATE} and {MAX_DATE}, got {day}")

    bounds = convert_dates_to_range(day, day, user.zone)
    working_hours = get_work_schedule(user).get_working_hours(day)
    proposals = await list_visible_proposals(context, user.id)
    events = await list_day_events(context, user, day)
    return DayResponse(
        date=day,
        timezone=user.timezone,
        start=bounds.start,
        end=bounds.end,
        working_hours=TimeRangeResponse.model_validate(working_hours) if working_hours else None,
        holiday=get_holiday_name(user.holiday_region, day),
        is_synced=contains_range(get_sync_window(now, user.zone), bounds),
        events=[event for event in events if not event.is_all_day],
        all_day_events=[event for event in events if event.is_all_day],
        proposals=[proposal for proposal in proposals if day in _get_dates(proposal, user.zone)],
        proposal_dates=sorted(
            {other for proposal in proposals for other in _get_dates(proposal, user.zone)}
        ),
    )


def _get_dates(proposal: ProposalResponse, zone: ZoneInfo) -> set[date]:
    """Return the dates on which Day lists `proposal`."""
    starts = (proposal.new_start, proposal.previous_start, proposal.taken_start)
    return {get_local_date(start, zone) for start in starts if start}
