"""Builds the sample events in an emulated calendar."""

from datetime import UTC, date, datetime, time, timedelta
from typing import get_args

from dayfold.users.holiday_regions import get_holiday_name
from dev.emulators.calendar import Attendee, Calendar, Event, create_instance
from dev.sample_data.definitions import (
    EventDetails,
    SampleAllDayEvent,
    SampleCalendar,
    SampleSeries,
    Weekday,
    load_people,
)
from dev.sample_data.timeline import HOLIDAY_REGION, ZONE, Timeline, combine_local_time

SERIES_DAY_OFFSETS = range(-21, 43)
WEEKDAYS = get_args(Weekday)


def populate_calendar(calendar: Calendar, samples: SampleCalendar, timeline: Timeline) -> None:
    for event in samples.events:
        calendar.add_event(_build_event(event, timeline.resolve_day(event.day)))
    for all_day_event in samples.all_day_events:
        calendar.add_event(_build_all_day_event(all_day_event, timeline))
    for series in samples.series:
        for instance in _build_instances(series, timeline.today):
            calendar.add_event(instance)
    for person in load_people().values():
        if person.shares_availability:
            calendar.attendee_busy_periods[person.address] = []


def _build_event(details: EventDetails, day: date) -> Event:
    return Event(
        title=details.title,
        start=combine_local_time(day, details.start),
        end=combine_local_time(day, details.end),
        time_zone=ZONE.key,
        location=details.location,
        meeting_url=details.meeting_url,
        organizer=_build_attendee(details.organizer) if details.organizer else None,
        attendees=[_build_attendee(key) for key in details.attendees],
    )


def _build_all_day_event(sample: SampleAllDayEvent, timeline: Timeline) -> Event:
    start = datetime.combine(timeline.resolve_day(sample.day), time.min, UTC)
    end = start + timedelta(days=1)
    return Event(title=sample.title, start=start, end=end, is_all_day=True, is_free=sample.is_free)


def _build_instances(series: SampleSeries, today: date) -> list[Event]:
    """Build the instances around `today`. They keep their local time and skip public holidays."""
    master_event = _build_event(series, today)
    days = [today + timedelta(days=offset) for offset in SERIES_DAY_OFFSETS]
    return [
        create_instance(master_event, combine_local_time(day, series.start) - master_event.start)
        for day in days
        if WEEKDAYS[day.weekday()] in series.weekdays and not get_holiday_name(HOLIDAY_REGION, day)
    ]


def _build_attendee(person_key: str) -> Attendee:
    person = load_people()[person_key]
    return Attendee(address=person.address, name=person.name, response="accepted")
