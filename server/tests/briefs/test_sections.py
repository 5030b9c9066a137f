from dev.emulators.ai.prepared import PreparedAnswer
from dev.emulators.calendar import Event
from tests.support.api import get_json
from tests.support.conversations import Conversation
from tests.support.scheduling import add_event
from tests.support.slot_queries import FRIDAY, TUESDAY, build_instant


async def generate_brief(client):
    return (await client.post("/brief")).raise_for_status().json()


async def test_matters_lists_important_threads_with_their_link_and_action(gmail, client, emulators):
    emulators.ai.prepared_answers.append(PreparedAnswer("sign", brief_title="Sign the renewal"))
    conversation = Conversation(gmail, "Renewal")
    await conversation.receive_message("Could you sign today?")
    await Conversation(gmail, "Report").receive_message("The report is ready.")

    [matter] = (await generate_brief(client))["matters"]

    assert (matter["title"], matter["action"]) == ("Sign the renewal", "approve_draft")
    assert matter["threadId"] == conversation.thread_id


async def test_matter_archived_since_generation_is_done_and_last(gmail, client):
    await Conversation(gmail, "Older").receive_message("This is urgent.")
    message = await Conversation(gmail, "Newer").receive_message("This is urgent.")
    await generate_brief(client)

    await client.post("/messages/archive", json={"messageIds": [str(message.id)]})

    matters = (await get_json(client, "/brief"))["matters"]
    actual = [(matter["title"], matter["isDone"]) for matter in matters]
    assert actual == [("Older", False), ("Newer", True)]


async def test_important_mail_since_generation_is_added_and_outdates_the_summary(gmail, client):
    generated_brief = await generate_brief(client)

    await Conversation(gmail).receive_message("This is urgent.")

    brief = await get_json(client, "/brief")
    assert [matter["title"] for matter in brief["matters"]] == ["Pricing"]
    assert (generated_brief["isOutdated"], brief["isOutdated"]) == (False, True)


async def test_waiting_lists_overdue_commitments_and_unanswered_questions(gmail, client, clock):
    await Conversation(gmail, "Prices").send_message("I'll send the price list on Friday.")
    await Conversation(gmail, "Budget").receive_message("I'll send the budget tomorrow.")
    await Conversation(gmail, "Venue").send_message("Is the venue free?")
    await Conversation(gmail, "Slides").send_message("I'll send the slides next week.")

    clock.advance(days=4)

    waiting = (await get_json(client, "/brief"))["waiting"]
    assert [(item["content"], item["action"]) for item in waiting] == [
        ("Send the price list", "complete"),
        ("Send the budget", "follow_up"),
        ("Venue", "follow_up"),
    ]


async def test_waiting_includes_a_commitment_that_became_overdue_after_generation(
    gmail, client, clock
):
    await Conversation(gmail).send_message("I'll send the slides today by 10:00.")
    generated_brief = await generate_brief(client)

    clock.advance(hours=3)

    brief = await get_json(client, "/brief")
    assert (len(generated_brief["waiting"]), len(brief["waiting"])) == (0, 1)


async def test_completed_commitment_leaves_waiting(gmail, client, clock):
    await Conversation(gmail).send_message("I'll send the slides today.")
    clock.advance(days=1)
    [item] = (await generate_brief(client))["waiting"]

    await client.patch(f"/memory/{item['id']}", json={"status": "done"})

    assert (await get_json(client, "/brief"))["waiting"] == []


async def test_next_lists_remaining_events_then_promises_due_soon(gmail, client):
    add_event(gmail, "06:00", "07:00", TUESDAY, title="Gym")
    add_event(gmail, "10:00", "11:00", TUESDAY, title="Planning")
    await Conversation(gmail).send_message("I'll send the slides tomorrow.")

    first_item, second_item = (await generate_brief(client))["next"]

    assert first_item["event"]["title"] == "Planning"
    assert second_item["commitment"]["content"] == "Send the slides"


async def test_next_shows_tomorrow_when_no_event_remains_today(gmail, client):
    add_event(gmail, "10:00", "11:00", TUESDAY + 1)
    await gmail.sync()

    [item] = (await generate_brief(client))["next"]

    assert item["event"]["start"] == "2027-01-13T10:00:00Z"


async def test_next_adds_tomorrow_when_only_an_all_day_event_remains(gmail, client):
    start, end = build_instant("00:00", TUESDAY), build_instant("00:00", FRIDAY)
    gmail.mailbox.calendar.add_event(Event(title="Lee away", start=start, end=end, is_all_day=True))
    add_event(gmail, "10:00", "11:00", TUESDAY + 1, title="Planning")
    await gmail.sync()

    items = (await generate_brief(client))["next"]

    assert [item["event"]["title"] for item in items] == ["Lee away", "Planning"]


async def test_free_time_is_the_longest_gap_in_working_hours(gmail, client):
    add_event(gmail, "10:00", "11:00", TUESDAY, title="Planning")
    add_event(gmail, "13:00", "16:00", TUESDAY, title="Workshop")
    await gmail.sync()

    free_time = (await generate_brief(client))["freeTime"]

    assert free_time == {"start": "2027-01-12T11:00:00Z", "end": "2027-01-12T13:00:00Z"}
