from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

import pytest

from dayfold.calendars.models import Attendee, CalendarEvent
from dayfold.mail.models import Message
from dayfold.scheduling.meeting_request import MeetingRequest
from dayfold.scheduling.request_constraints import (
    get_request_zone,
    list_requested_starts,
    list_requested_windows,
    match_event,
)
from tests.support.slot_queries import FRIDAY, THURSDAY, WEDNESDAY, build_instant, build_period

LONDON = ZoneInfo("Europe/London")
TODAY = date(2027, 1, 12)


def build_request(**fields):
    defaults = dict.fromkeys(MeetingRequest.model_fields)
    return MeetingRequest(**defaults | {"intent": "book", "title": "", "starts": []} | fields)


def build_event(title, day):
    lee = Attendee(
        name="", address="lee@example.org", response="accepted", is_organizer=False, is_self=False
    )
    return CalendarEvent(title=title, start=build_instant("10:00", day), attendees=[lee])


def test_start_is_read_in_the_zone_that_the_sender_states():
    request = build_request(starts=["2027-01-13T09:00"], time_zone="america/new york")

    starts = list_requested_starts(request, [], TODAY, get_request_zone(request, LONDON))

    assert starts == [datetime(2027, 1, 13, 14, tzinfo=UTC)]


def test_unknown_zone_is_not_replaced_with_the_users():
    assert get_request_zone(build_request(time_zone="Pacific Time"), LONDON) is None


@pytest.mark.parametrize(("option", "expected"), [(2, [build_instant("11:00")]), (3, []), (-1, [])])
def test_chosen_option_selects_an_offered_start(option, expected):
    offered_starts = [build_instant("09:00"), build_instant("11:00")]
    request = build_request(chosen_option=option)

    assert list_requested_starts(request, offered_starts, TODAY, LONDON) == expected


def test_time_of_day_applies_to_each_requested_date():
    request = build_request(last_date="2027-01-14", latest_time="12:00")

    assert list_requested_windows(request, date(2027, 1, 13), LONDON) == [
        build_period("00:00", "12:00", WEDNESDAY),
        build_period("00:00", "12:00", THURSDAY),
    ]


@pytest.mark.parametrize(
    ("fields", "expected_day"),
    [
        ({"title": "the DESIGN review"}, THURSDAY),
        ({"title": "Design review", "original_date": "2027-01-15"}, FRIDAY),
        ({"title": "Our meeting", "original_date": "2027-01-13"}, WEDNESDAY),
        ({"title": "Our meeting"}, None),
    ],
)
def test_move_is_matched_to_an_event_by_title_and_date(fields, expected_day):
    events = [
        build_event("Budget review", WEDNESDAY),
        build_event("Design review", THURSDAY),
        build_event("Design review", FRIDAY),
    ]
    message = Message(sender_address="lee@example.org", subject="Change of plan")

    event = match_event(events, message, build_request(**fields), LONDON)

    assert (event and event.start.day) == expected_day
