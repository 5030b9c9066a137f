from datetime import UTC, datetime

import pytest

from dayfold.integrations.app_stores.protocol import Tier
from dev.emulators.calendar import Event
from dev.emulators.faults import Failure
from dev.user_flows import purchase_tier
from tests.support.api import get_error, update_agent
from tests.support.scheduling import (
    LEE,
    accept_proposal,
    add_event,
    find_best_time,
    find_times,
    get_day,
    list_starts,
)
from tests.support.slot_queries import WEDNESDAY, build_instant


async def add_offsite_in_los_angeles(client, account, is_free=False):
    await client.patch("/me", json={"timezone": "America/Los_Angeles"})
    start, end = datetime(2027, 2, 10, tzinfo=UTC), datetime(2027, 2, 11, tzinfo=UTC)
    offsite = Event(title="Offsite", start=start, end=end, is_all_day=True, is_free=is_free)
    account.mailbox.calendar.add_event(offsite)
    await account.sync()


async def test_focus_block_avoids_a_meeting_and_stays_within_working_hours(client, any_account):
    add_event(any_account, "10:00", "11:00", attendees=[LEE])
    await any_account.sync()

    result = await find_times(client, type="protect", durationMinutes=60)

    assert [(item["newStart"], item["newEnd"]) for item in result["items"]] == [
        ("2027-01-13T11:15:00Z", "2027-01-13T12:15:00Z"),
        ("2027-01-13T13:15:00Z", "2027-01-13T14:15:00Z"),
        ("2027-01-13T15:15:00Z", "2027-01-13T16:15:00Z"),
    ]


async def test_bank_holiday_has_no_slot_and_names_the_next_day_with_one(client, gmail, clock):
    clock.set_now(datetime(2027, 3, 25, 9, tzinfo=UTC))
    await purchase_tier(client, Tier.WORKLIFE)
    await client.patch("/me", json={"holidayRegion": "GB-ENG"})

    result = await find_times(client, date="2027-03-26")

    assert result["items"] == []
    assert result["noSlot"] == {
        "date": "2027-03-26",
        "reason": "holiday",
        "name": "Good Friday",
        "nextAvailableDate": "2027-03-30",
    }


async def test_busy_all_day_event_blocks_its_whole_local_day(client, any_account):
    await add_offsite_in_los_angeles(client, any_account)

    result = await find_times(client, date="2027-02-10", durationMinutes=30)

    assert result["noSlot"] == {
        "date": "2027-02-10",
        "reason": "all_day_event",
        "name": "Offsite",
        "nextAvailableDate": "2027-02-11",
    }


async def test_busy_all_day_event_leaves_the_previous_afternoon_bookable(client, any_account):
    await add_offsite_in_los_angeles(client, any_account)

    result = await find_times(client, date="2027-02-09", durationMinutes=30)

    assert "2027-02-10T00:30:00Z" in list_starts(result["items"])


async def test_free_all_day_event_does_not_block_its_day(client, any_account):
    await add_offsite_in_los_angeles(client, any_account, is_free=True)

    proposal = await find_best_time(client, date="2027-02-10", durationMinutes=30)

    assert proposal["newStart"] == "2027-02-10T17:00:00Z"


async def test_busy_time_is_the_union_of_both_accounts(client, gmail, outlook):
    add_event(gmail, "09:00", "13:00")
    add_event(outlook, "14:30", "17:00")
    await gmail.sync()

    result = await find_times(client)

    assert list_starts(result["items"]) == ["2027-01-13T13:15:00Z"]


async def test_search_without_a_date_gives_one_slot_on_each_of_three_days(client, gmail):
    result = await find_times(client, date=None)

    assert [start[:10] for start in list_starts(result["items"])] == [
        "2027-01-12",
        "2027-01-13",
        "2027-01-14",
    ]


async def test_slot_avoids_the_busy_time_that_an_attendee_shares(client, any_account):
    busy_period = (build_instant("09:00", WEDNESDAY), build_instant("16:00", WEDNESDAY))
    any_account.mailbox.calendar.attendee_busy_periods[LEE.address] = [busy_period]

    result = await find_times(client, attendees=[" Lee@Example.org "])

    assert [(item["newStart"], item["areAttendeesFree"]) for item in result["items"]] == [
        ("2027-01-13T16:00:00Z", True)
    ]


async def test_attendee_with_unknown_availability_is_not_reported_as_free(client, any_account):
    proposal = await find_best_time(client, attendees=[{"name": "Lee", "address": LEE.address}])

    assert proposal["areAttendeesFree"] is False


async def test_search_succeeds_when_the_availability_request_fails(client, gmail, emulators):
    emulators.add_failure(Failure(operation="calendar.availability", kind="server_error"))

    proposal = await find_best_time(client, attendees=[LEE.address])

    assert proposal["newStart"] == "2027-01-13T09:00:00Z"


async def test_alternatives_do_not_appear_on_day(client, gmail):
    await find_times(client)

    assert (await get_day(client))["proposals"] == []


async def test_queued_accept_succeeds_after_a_new_search(client, clock, gmail):
    earlier_proposal = await find_best_time(client)
    clock.advance(seconds=10)
    await find_times(client, date="2027-01-14")

    response = await accept_proposal(client, earlier_proposal)

    assert response.json()["status"] == "accepted"


async def test_queued_accept_keeps_the_alternatives_of_a_new_search(client, clock, gmail):
    earlier_proposal = await find_best_time(client)
    clock.advance(seconds=10)
    later_proposal = await find_best_time(client, date="2027-01-14")
    (await accept_proposal(client, earlier_proposal)).raise_for_status()

    response = await accept_proposal(client, later_proposal)

    assert response.json()["status"] == "accepted"


async def test_scheduler_duration_is_the_default_meeting_length(client, gmail):
    await update_agent(client, "scheduler", durationMinutes=45)

    proposal = await find_best_time(client, durationMinutes=None)

    assert proposal["newEnd"] == "2027-01-13T09:45:00Z"


async def test_scheduler_buffer_separates_a_slot_from_events(client, gmail):
    add_event(gmail, "09:00", "12:00")
    add_event(gmail, "14:00", "17:00")
    await gmail.sync()
    await update_agent(client, "scheduler", bufferMinutes=30)

    assert list_starts((await find_times(client))["items"]) == ["2027-01-13T12:30:00Z"]


async def test_scheduler_notice_delays_the_first_slot(client, gmail):
    await update_agent(client, "scheduler", noticeHours=32)

    assert list_starts((await find_times(client))["items"]) == ["2027-01-13T16:00:00Z"]


@pytest.mark.parametrize(
    ("request_body", "expected_code"),
    [
        ({"type": "protect", "durationMinutes": 29}, "invalid_focus_duration"),
        ({"type": "protect", "durationMinutes": 241}, "invalid_focus_duration"),
        ({"type": "book", "durationMinutes": 0}, "invalid_meeting_duration"),
        ({"type": "book", "date": "2027-01-11"}, "date_in_past"),
        ({"type": "book", "date": "2027-04-13"}, "date_too_far_ahead"),
        ({"type": "book", "date": "2027-02-30"}, "invalid_request"),
        ({"type": "move"}, "invalid_request"),
    ],
)
async def test_invalid_search_is_refused_with_its_cause(
    client, worklife_subscription, request_body, expected_code
):
    response = await client.post("/proposals", json=request_body)

    assert get_error(response) == (422, expected_code)


async def test_search_without_an_account_asks_for_a_calendar(client, worklife_subscription):
    response = await client.post("/proposals", json={"type": "book"})

    assert get_error(response) == (409, "calendar_required")


async def test_search_needs_the_work_life_balance_tier(client):
    response = await client.post("/proposals", json={"type": "book"})

    assert get_error(response) == (403, "tier_limit_scheduling")
