"""Outlook refuses to move an occurrence onto or past the day of an adjacent one in its series."""

from zoneinfo import ZoneInfo

from sqlalchemy import select

from dayfold.accounts.models import MailAccount
from dayfold.calendars.local_ranges import convert_dates_to_range
from dayfold.calendars.models import CalendarEvent
from dayfold.calendars.sync_window import get_sync_window
from dayfold.context import Context
from dayfold.integrations.calendar import TimeRange
from dayfold.integrations.providers import Provider
from dayfold.local_time import get_local_date


async def list_forbidden_periods(
    context: Context, event: CalendarEvent, zone: ZoneInfo
) -> list[TimeRange]:
    """List the parts of the sync window into which the provider would not move `event`."""
    other_starts = await context.session.scalars(
        select(CalendarEvent.start)
        .join(MailAccount)
        .where(
            MailAccount.id == event.account_id,
            MailAccount.provider == Provider.OUTLOOK,
            CalendarEvent.calendar_id == event.calendar_id,
            CalendarEvent.ical_uid == event.ical_uid,
            CalendarEvent.is_organizer,
            CalendarEvent.id != event.id,
        )
    )
    window = get_sync_window(context.get_now(), zone)
    periods = []
    for other_start in other_starts:
        other_date = get_local_date(other_start, zone)
        other_day = convert_dates_to_range(other_date, other_date, zone)
        if other_start < event.start:
            periods.append(TimeRange(window.start, other_day.end))
        else:
            periods.append(TimeRange(other_day.start, window.end))
    return periods
