import pytest

from dev.emulators.calendar import Attendee
from tests.support.api import get_error
from tests.support.scheduling import KIM, add_event, get_day


@pytest.fixture
async def colleague_event(client, gmail, outlook):
    attendees = [Attendee(address=f"colleague{index}@example.org") for index in range(6)]
    add_event(outlook, "14:00", "15:00", organizer=KIM, attendees=attendees)
    await gmail.sync()
    [event] = (await get_day(client))["events"]
    return event


async def test_reschedule_drafts_a_request_from_the_invited_account(client, colleague_event):
    response = await client.post(f"/events/{colleague_event['id']}/reschedule-request")

    draft = response.json()
    assert draft["fromAddress"] == "mia@northwind.example"
    assert draft["to"] == [{"name": "Kim Lund", "address": "kim@example.org"}]
    assert draft["body"] == (
        "Hi Kim Lund,\n\n"
        "Could we move “Planning” on Wednesday 13 January, 14:00–15:00 (London time)?\n\n"
        "Would one of these times work (London time)?\n"
        "1. Wednesday 13 January, 09:00–10:00\n"
        "2. Thursday 14 January, 09:00–10:00\n"
        "3. Friday 15 January, 09:00–10:00\n\n"
        "Thanks,\nMia Berg"
    )


async def test_sync_and_reschedule_write_to_no_calendar(client, emulators, gmail, colleague_event):
    await client.post(f"/events/{colleague_event['id']}/reschedule-request")
    await gmail.sync()

    assert "calendar.write" not in {request.operation for request in emulators.provider_requests}
    assert gmail.mailbox.deliveries == []


async def test_event_with_another_organizer_cannot_be_moved(client, colleague_event):
    request = {"type": "move", "eventId": colleague_event["id"]}

    response = await client.post("/proposals", json=request)

    assert colleague_event["rescheduleMode"] == "ask_organizer"
    assert get_error(response) == (409, "event_not_movable")
