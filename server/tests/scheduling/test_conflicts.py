import asyncio

from dayfold.calendars.jobs import SYNC_CALENDAR
from tests.support.api import update_agent
from tests.support.scheduling import KIM, LEE, add_event, get_day, list_starts


def add_conflict(work_account, personal_account, **meeting_fields):
    add_event(work_account, "14:00", "15:00", title="Review", attendees=[LEE], **meeting_fields)
    return add_event(personal_account, "14:30", "15:30", title="Dentist")


async def test_conflict_between_calendars_proposes_moving_the_meeting(client, gmail, outlook):
    add_conflict(outlook, gmail)

    await gmail.sync()

    [proposal] = (await get_day(client))["proposals"]
    assert (proposal["type"], proposal["title"]) == ("move", "Review")
    assert proposal["conflictingEventTitle"] == "Dentist"
    assert proposal["newStart"] == "2027-01-13T16:00:00Z"


async def test_concurrent_syncs_propose_one_move(client, gmail, jobs):
    add_conflict(gmail, gmail)

    await asyncio.gather(*(jobs.run_job(SYNC_CALENDAR, gmail.account.id) for _ in range(2)))

    assert list_starts((await get_day(client))["proposals"]) == ["2027-01-13T16:00:00Z"]


async def test_focus_block_moves_instead_of_a_meeting(client, gmail):
    add_event(gmail, "14:00", "15:00", attendees=[LEE])
    add_event(gmail, "14:00", "16:00", title="Focus time")

    await gmail.sync()

    [proposal] = (await get_day(client))["proposals"]
    assert proposal["title"] == "Focus time"


async def test_meeting_with_another_organizer_gets_no_move_proposal(client, gmail):
    add_conflict(gmail, gmail, organizer=KIM)

    await gmail.sync()

    assert (await get_day(client))["proposals"] == []


async def test_declined_move_does_not_come_back(client, gmail):
    add_conflict(gmail, gmail)
    await gmail.sync()
    [proposal] = (await get_day(client))["proposals"]

    await client.post(f"/proposals/{proposal['id']}/decline")
    await gmail.sync()

    assert (await get_day(client))["proposals"] == []


async def test_disconnecting_the_other_calendar_withdraws_the_move(client, gmail, outlook, jobs):
    add_conflict(outlook, gmail)
    await gmail.sync()

    await client.delete(f"/accounts/{gmail.account.id}")
    await jobs.run_due()

    assert (await get_day(client))["proposals"] == []


async def test_resolved_conflict_withdraws_its_move(client, gmail):
    appointment = add_conflict(gmail, gmail)
    await gmail.sync()

    gmail.mailbox.calendar.delete_event(appointment.id)
    await gmail.sync()

    assert (await get_day(client))["proposals"] == []


async def test_move_whose_slot_is_taken_gets_another_slot(client, gmail):
    add_conflict(gmail, gmail)
    await gmail.sync()

    add_event(gmail, "16:00", "17:00", title="School run")
    await gmail.sync()

    assert list_starts((await get_day(client))["proposals"]) == ["2027-01-13T09:00:00Z"]


async def test_scheduler_switched_off_after_a_sync_was_queued_proposes_no_move(client, gmail, jobs):
    add_conflict(gmail, gmail)
    await client.post("/sync")

    await update_agent(client, "scheduler", enabled=False)
    await jobs.run_due()

    day = await get_day(client)
    assert (len(day["events"]), day["proposals"]) == (2, [])
