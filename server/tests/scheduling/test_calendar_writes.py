import pytest

from dev.emulators.faults import Failure, Faults
from tests.support.scheduling import (
    LEE,
    accept_proposal,
    add_event,
    find_best_time,
    get_day,
    list_provider_events,
    list_scheduling_minutes,
)
from tests.support.slot_queries import THURSDAY, WEDNESDAY, build_instant

LOST_RESPONSE = {"operation": "calendar.write", "kind": "timeout_after_commit", "count": 1}
OUTAGE = {"operation": "calendar.write", "kind": "server_error"}


def list_invitations(account):
    return [(sent.kind, sent.recipients) for sent in account.mailbox.calendar.invitations]


async def propose_move_to_thursday(client, account):
    provider_event = add_event(account, "14:00", "15:00", attendees=[LEE])
    await account.sync()
    [event] = (await get_day(client))["events"]
    proposal = await find_best_time(client, type="move", eventId=event["id"], date="2027-01-14")
    return provider_event, proposal


async def test_booking_creates_the_event_and_invites_its_attendees(client, any_account, jobs):
    proposal = await find_best_time(client, attendees=[LEE.address])

    await accept_proposal(client, proposal, title=" Renewal\nkick-off ")
    await jobs.run_for(seconds=5)

    assert list_provider_events(any_account) == ["Renewal kick-off Wed 09:00-10:00"]
    assert list_invitations(any_account) == [("created", ["lee@example.org"])]


async def test_booked_block_replaces_its_proposal_and_stays_a_focus_event(
    client, any_account, jobs
):
    await accept_proposal(client, await find_best_time(client, type="protect", title="Budget"))
    await jobs.run_for(seconds=5)

    await any_account.sync()

    day = await get_day(client)
    assert [(event["title"], event["kind"]) for event in day["events"]] == [("Budget", "focus")]
    assert day["proposals"] == []


async def test_lost_response_books_one_event(client, context, any_account, emulators, jobs):
    emulators.add_failure(Failure(**LOST_RESPONSE))

    await accept_proposal(client, await find_best_time(client, attendees=[LEE.address]))
    await jobs.run_for(minutes=1)

    assert list_provider_events(any_account) == ["Meeting Wed 09:00-10:00"]
    assert await list_scheduling_minutes(context) == [6]


async def test_slot_taken_on_another_account_books_nothing_and_offers_the_next(
    client, gmail, outlook, jobs
):
    proposal = await find_best_time(client)
    add_event(outlook, "09:30", "11:00")

    await accept_proposal(client, proposal)
    await jobs.run_for(seconds=5)

    [next_proposal] = (await get_day(client))["proposals"]
    assert list_provider_events(gmail) == []
    assert next_proposal["takenStart"] == "2027-01-13T09:00:00Z"
    assert next_proposal["newStart"] == "2027-01-13T11:15:00Z"


async def test_slot_taken_after_accept_is_reported_on_home(client, gmail, jobs):
    await accept_proposal(client, await find_best_time(client))
    add_event(gmail, "09:30", "11:00")

    await jobs.run_for(seconds=5)

    [replacement] = (await client.get("/messages/summary")).json()["failedProposals"]
    assert replacement["takenStart"] == "2027-01-13T09:00:00Z"


async def test_revoked_second_account_does_not_prevent_a_booking(client, gmail, outlook, jobs):
    outlook.mailbox.revoke_tokens()

    await accept_proposal(client, await find_best_time(client))
    await jobs.run_for(seconds=5)

    assert list_provider_events(gmail) == ["Meeting Wed 09:00-10:00"]


async def test_provider_outage_shows_the_proposal_as_failed(
    client, context, gmail, emulators, jobs
):
    emulators.add_failure(Failure(**OUTAGE))

    await accept_proposal(client, await find_best_time(client))
    await jobs.run_for(minutes=15)

    [proposal] = (await get_day(client))["proposals"]
    assert (proposal["status"], proposal["failureReason"]) == ("failed", "calendar_unavailable")
    assert await list_scheduling_minutes(context) == []


async def test_failed_proposal_can_be_retried(client, gmail, emulators, jobs):
    proposal = await find_best_time(client)
    emulators.add_failure(Failure(operation="calendar.write", kind="rejected"))
    await accept_proposal(client, proposal)
    await jobs.run_for(seconds=5)
    emulators.set_faults(Faults())

    await accept_proposal(client, proposal)
    await jobs.run_for(seconds=5)

    assert list_provider_events(gmail) == ["Meeting Wed 09:00-10:00"]


@pytest.fixture
async def unconfirmed_proposal(client, gmail, emulators, jobs):
    """A proposal that is shown as failed although its event was written."""
    proposal = await find_best_time(client)
    emulators.add_failure(Failure(**LOST_RESPONSE))
    await accept_proposal(client, proposal)
    await jobs.run_for(seconds=5)
    emulators.add_failure(Failure(operation="calendar", kind="server_error"))
    await jobs.run_for(minutes=15)
    emulators.set_faults(Faults())
    return proposal


async def test_retry_of_a_write_that_had_succeeded_books_nothing_more(
    client, gmail, jobs, unconfirmed_proposal
):
    await accept_proposal(client, unconfirmed_proposal)
    await jobs.run_for(seconds=5)

    assert (await get_day(client))["proposals"] == []
    assert list_provider_events(gmail) == ["Meeting Wed 09:00-10:00"]


async def test_sync_that_finds_the_event_clears_the_failure(client, gmail, unconfirmed_proposal):
    await gmail.sync()

    assert (await get_day(client))["proposals"] == []


async def test_write_delayed_past_the_start_books_nothing(client, clock, gmail, jobs):
    await accept_proposal(client, await find_best_time(client))

    clock.set_now(build_instant("09:30", WEDNESDAY))
    await jobs.run_due()

    [proposal] = (await get_day(client))["proposals"]
    assert proposal["failureReason"] == "start_passed"
    assert list_provider_events(gmail) == []


async def test_move_changes_the_event_and_notifies_its_attendees(client, any_account, jobs):
    _, proposal = await propose_move_to_thursday(client, any_account)

    await accept_proposal(client, proposal)
    await jobs.run_for(seconds=5)

    assert list_provider_events(any_account) == ["Planning Thu 09:00-10:00"]
    assert list_invitations(any_account) == [("updated", ["lee@example.org"])]


async def test_moved_event_appears_on_its_new_day_without_a_sync(client, any_account, jobs):
    _, proposal = await propose_move_to_thursday(client, any_account)

    await accept_proposal(client, proposal)
    await jobs.run_for(seconds=5)

    [event] = (await get_day(client, THURSDAY))["events"]
    assert event["id"] == proposal["eventId"]


async def test_move_with_a_lost_response_notifies_once(
    client, context, any_account, emulators, jobs
):
    _, proposal = await propose_move_to_thursday(client, any_account)
    emulators.add_failure(Failure(**LOST_RESPONSE))

    await accept_proposal(client, proposal)
    await jobs.run_for(minutes=1)

    assert list_invitations(any_account) == [("updated", ["lee@example.org"])]
    assert await list_scheduling_minutes(context) == [6]


async def test_event_changed_in_another_client_is_not_moved(client, any_account, jobs):
    event, proposal = await propose_move_to_thursday(client, any_account)
    any_account.mailbox.calendar.update_event(event.id, end=build_instant("16:00", WEDNESDAY))

    await accept_proposal(client, proposal)
    await jobs.run_for(seconds=5)

    [failed_proposal] = (await get_day(client))["proposals"]
    assert failed_proposal["failureReason"] == "event_changed"
    assert list_provider_events(any_account) == ["Planning Wed 14:00-16:00"]


async def test_move_of_a_deleted_event_creates_nothing(client, gmail, jobs):
    event, proposal = await propose_move_to_thursday(client, gmail)
    gmail.mailbox.calendar.delete_event(event.id)

    await accept_proposal(client, proposal)
    await jobs.run_for(seconds=5)

    [failed_proposal] = (await get_day(client))["proposals"]
    assert failed_proposal["failureReason"] == "event_changed"
    assert list_provider_events(gmail) == []
