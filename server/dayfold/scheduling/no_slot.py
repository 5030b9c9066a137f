"""Explains why a slot search found nothing."""

from dataclasses import replace
from datetime import date

from dayfold.calendars.time_ranges import contains_range, get_duration
from dayfold.scheduling.schemas import NoSlotReason
from dayfold.scheduling.slot_query import SlotQuery
from dayfold.scheduling.slots import find_earliest_slot
from dayfold.users.holiday_regions import get_holiday_name


def explain_missing_slot(query: SlotQuery, day: date) -> tuple[NoSlotReason, str | None]:
    """Return why `day` has no slot, and the name of the holiday or event that causes it."""
    if holiday_name := get_holiday_name(query.schedule.holiday_region, day):
        return NoSlotReason.HOLIDAY, holiday_name

    working_hours = query.schedule.get_working_hours(day)
    if working_hours is None:
        return NoSlotReason.NON_WORKING_DAY, None
    if get_duration(working_hours) < query.duration:
        return NoSlotReason.LONGER_THAN_WORKING_HOURS, None

    for busy_time in query.busy_times:
        if busy_time.is_all_day and contains_range(busy_time.period, working_hours):
            return NoSlotReason.ALL_DAY_EVENT, busy_time.title

    if find_earliest_slot(replace(query, attendee_busy_periods=())):
        return NoSlotReason.ATTENDEES_BUSY, None
    if find_earliest_slot(replace(query, attendee_busy_periods=(), busy_times=())):
        return NoSlotReason.FULLY_BOOKED, None
    return NoSlotReason.TOO_LATE, None
