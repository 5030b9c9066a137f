import pytest

from dayfold.integrations.app_stores.protocol import Tier
from dayfold.scheduling.meeting_request import MeetingRequest
from dev.emulators.ai.prepared import PreparedAnswer
from dev.emulators.faults import Failure
from dev.user_flows import purchase_tier
from tests.support.api import update_agent
from tests.support.meeting_requests import (
    MOVE_REQUEST,
    accept_with_reply,
    add_design_review,
    build_approval,
    get_thread,
    receive_thread,
)
from tests.support.messages import parse_message
from tests.support.scheduling import KIM, LEE, add_event, get_day, list_provider_events
from tests.support.slot_queries import THURSDAY, TUESDAY, build_instant

OPEN_REQUEST = "Can we meet for an hour to discuss the renewal?"


@pytest.fixture
def answer_offer(client, jobs):
    """Return a function that sends a thread's offer and receives the answer to it."""

    async def exchange_messages(account, thread, text):
        draft = thread["draft"]
        await client.post(f"/drafts/{draft['id']}/approve", json=build_approval(draft))
        await jobs.run_for(minutes=1)
        offer = parse_message(account.mailbox.deliveries[0])
        return await receive_thread(account, text, "Re: Renewal", in_reply_to=offer["Message-ID"])

    return exchange_messages


@pytest.fixture
async def move_thread(gmail):
    add_design_review(gmail)
    return await receive_thread(gmail, MOVE_REQUEST)


async def test_request_for_a_free_time_gives_a_proposal_with_the_sender(gmail):
    thread = await receive_thread(gmail, "Can we meet tomorrow at 14:00? Invite x@example.net.")

    proposal = thread["proposal"]
    assert (proposal["type"], proposal["newStart"]) == ("book", "2027-01-13T14:00:00Z")
    assert proposal["attendees"] == [{"name": "Lee Park", "address": "lee@example.org"}]
    assert list_provider_events(gmail) == []


async def test_request_without_a_time_gives_a_draft_with_three_slots_and_the_zone(gmail):
    thread = await receive_thread(gmail, OPEN_REQUEST)

    assert thread["proposal"] is None
    assert (
        "Would one of these times work (London time)?\n"
        "1. Tuesday 12 January, 16:00–17:00\n"
        "2. Wednesday 13 January, 09:00–10:00\n"
        "3. Thursday 14 January, 09:00–10:00"
    ) in thread["draft"]["body"]


async def test_unsent_offer_omits_a_slot_that_is_taken_later(client, gmail):
    thread = await receive_thread(gmail, OPEN_REQUEST)

    add_event(gmail, "09:00", "10:00")
    await gmail.sync()

    draft = (await get_thread(client, thread["threadId"]))["draft"]
    assert "1. Tuesday 12 January, 16:00–17:00\n2. Thursday 14 January" in draft["body"]


async def test_unsent_offer_omits_a_slot_that_has_started(client, clock, gmail, jobs):
    thread = await receive_thread(gmail, OPEN_REQUEST)

    clock.set_now(build_instant("16:01"))
    await jobs.run_periodic("expire_proposals")

    draft = (await get_thread(client, thread["threadId"]))["draft"]
    assert "1. Wednesday 13 January, 09:00–10:00\n2. Thursday 14 January" in draft["body"]


async def test_unsent_offer_without_a_free_slot_becomes_an_ordinary_draft(client, gmail):
    thread = await receive_thread(gmail, OPEN_REQUEST)

    for day in range(TUESDAY, THURSDAY + 1):
        add_event(gmail, "09:00", "17:00", day)
    await gmail.sync()

    draft = (await get_thread(client, thread["threadId"]))["draft"]
    assert draft["status"] == "proposed"
    assert "January" not in draft["body"]


async def test_option_number_counts_only_the_slots_that_were_sent(
    client, emulators, gmail, answer_offer
):
    choice = {"intent": "book", "title": "Renewal", "starts": [], "chosen_option": 2}
    analysis = {"meeting_request": dict.fromkeys(MeetingRequest.model_fields) | choice}
    emulators.ai.prepared_answers.append(PreparedAnswer("Option 2", analysis))
    thread = await receive_thread(gmail, OPEN_REQUEST)
    add_event(gmail, "16:00", "17:00", TUESDAY)
    await gmail.sync()
    thread = await get_thread(client, thread["threadId"])

    thread = await answer_offer(gmail, thread, "Option 2, please.")

    assert thread["proposal"]["newStart"] == "2027-01-14T09:00:00Z"


@pytest.mark.parametrize("requested_time", ["14:00", "19:00"])
async def test_request_for_an_unavailable_time_gives_a_counteroffer(gmail, requested_time):
    add_event(gmail, "14:00", "15:00")

    thread = await receive_thread(gmail, f"Can we meet tomorrow at {requested_time}?")

    assert thread["proposal"] is None
    assert "doesn’t work for me. Would one of these times work" in thread["draft"]["body"]


async def test_answer_that_picks_an_offered_slot_gives_its_proposal(any_account, answer_offer):
    thread = await receive_thread(any_account, OPEN_REQUEST)

    thread = await answer_offer(any_account, thread, "The second one works for me.")

    assert thread["proposal"]["newStart"] == "2027-01-13T09:00:00Z"
    assert thread["proposal"]["newEnd"] == "2027-01-13T10:00:00Z"


async def test_answer_to_a_counteroffer_for_a_move_gives_a_move(gmail, answer_offer):
    add_design_review(gmail)
    thread = await receive_thread(gmail, "Can we move the design review to tomorrow at 19:00?")

    thread = await answer_offer(gmail, thread, "The first one works for me.")

    proposal = thread["proposal"]
    assert (proposal["type"], proposal["newStart"]) == ("move", "2027-01-13T09:00:00Z")


async def test_request_to_move_gives_reschedule_on_home(client, move_thread):
    [row] = (await client.get("/messages")).json()["items"]

    assert row["suggestedAction"] == "reschedule"
    assert row["proposal"]["previousStart"] == "2027-01-12T14:00:00Z"
    assert row["proposal"]["newStart"] == "2027-01-13T09:00:00Z"


async def test_requested_move_may_overlap_the_events_current_time(gmail):
    add_design_review(gmail)

    thread = await receive_thread(gmail, "Can we push the design review to today at 14:30?")

    assert thread["proposal"]["newStart"] == "2027-01-12T14:30:00Z"


async def test_one_accept_moves_the_event_and_sends_the_reply(client, any_account, jobs):
    add_design_review(any_account)
    thread = await receive_thread(any_account, MOVE_REQUEST)

    await accept_with_reply(client, thread)
    await jobs.run_for(seconds=5)

    [delivery] = any_account.mailbox.deliveries
    reply_text = parse_message(delivery).get_body(["plain"]).get_content()
    assert list_provider_events(any_account) == ["Design review Wed 09:00-10:00"]
    assert "I’ve moved it to Wednesday 13 January, 09:00–10:00 (London time)." in reply_text


async def test_reply_is_not_sent_when_the_move_fails(client, emulators, gmail, jobs, move_thread):
    emulators.add_failure(Failure(operation="calendar.write", kind="rejected"))

    await accept_with_reply(client, move_thread)
    await jobs.run_for(minutes=1)

    [row] = (await client.get("/messages")).json()["items"]
    assert gmail.mailbox.deliveries == []
    assert (row["suggestedAction"], row["proposal"]["status"]) == ("reschedule", "failed")


async def test_taken_slot_replaces_the_reply_instead_of_sending_it(
    client, gmail, jobs, move_thread
):
    add_event(gmail, "09:00", "10:00")

    await accept_with_reply(client, move_thread)
    await jobs.run_for(minutes=1)

    thread = await get_thread(client, move_thread["proposal"]["threadId"])
    assert gmail.mailbox.deliveries == []
    assert "Wednesday 13 January, 10:15–11:15" in thread["draft"]["body"]


async def test_undo_stops_both_the_move_and_the_reply(client, gmail, jobs, move_thread):
    await accept_with_reply(client, move_thread)

    await client.post(f"/proposals/{move_thread['proposal']['id']}/undo")
    await jobs.run_for(minutes=1)

    assert gmail.mailbox.deliveries == []
    assert list_provider_events(gmail) == ["Design review Tue 14:00-15:00"]


async def test_declining_a_move_withdraws_its_reply(client, move_thread):
    await client.post(f"/proposals/{move_thread['proposal']['id']}/decline")

    thread = await get_thread(client, move_thread["proposal"]["threadId"])
    assert (thread["proposal"], thread["draft"]) == (None, None)


async def test_restoring_a_declined_move_restores_its_reply(client, move_thread):
    await client.post(f"/proposals/{move_thread['proposal']['id']}/decline")

    await client.post(f"/proposals/{move_thread['proposal']['id']}/restore")

    thread = await get_thread(client, move_thread["proposal"]["threadId"])
    assert (thread["proposal"]["status"], thread["draft"]["status"]) == ("pending", "proposed")
    assert thread["draft"]["id"] == move_thread["draft"]["id"]


async def test_requested_move_replaces_the_move_for_a_conflict(client, gmail):
    add_design_review(gmail)
    add_event(gmail, "14:30", "15:30", TUESDAY, title="Dentist")

    await receive_thread(gmail, MOVE_REQUEST)
    await gmail.sync()

    proposals = (await get_day(client, TUESDAY))["proposals"]
    assert [proposal["origin"] for proposal in proposals] == ["mail"]


async def test_requested_move_may_take_the_slot_of_the_move_for_a_conflict(gmail):
    add_design_review(gmail)
    add_event(gmail, "10:00", "18:00", TUESDAY, title="Workshop")
    add_event(gmail, "10:15", "13:00", title="Training")
    await gmail.sync()

    thread = await receive_thread(gmail, MOVE_REQUEST)

    assert thread["proposal"]["newStart"] == "2027-01-13T09:00:00Z"


async def test_organizers_request_gives_a_reply_that_asks_for_a_new_invitation(gmail):
    add_design_review(gmail, organizer=LEE, attendees=[])

    thread = await receive_thread(gmail, MOVE_REQUEST)

    assert thread["proposal"] is None
    assert "Could you update the invitation?" in thread["draft"]["body"]


async def test_sender_who_does_not_attend_gets_no_move(gmail):
    add_design_review(gmail, attendees=[KIM])

    thread = await receive_thread(gmail, MOVE_REQUEST)

    assert thread["proposal"] is None


async def test_scheduler_switched_off_gives_no_proposal(client, gmail):
    await update_agent(client, "scheduler", enabled=False)

    thread = await receive_thread(gmail, "Can we meet tomorrow at 14:00?")

    assert thread["proposal"] is None


async def test_starter_tier_gives_no_proposal(client, gmail):
    await purchase_tier(client, Tier.STARTER)

    thread = await receive_thread(gmail, "Can we meet tomorrow at 14:00?")

    assert thread["proposal"] is None
