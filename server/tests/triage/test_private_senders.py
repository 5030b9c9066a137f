"""Each test reads the AI emulator's recorded requests, whichever task made them."""

import pytest

from dayfold.analysis.jobs import ANALYZE_NEW_MAIL
from dev.emulators.ai.prepared import PreparedAnswer
from tests.support.ai_requests import join_ai_requests
from tests.support.api import create_sender_rule
from tests.support.conversations import LEE, Conversation, list_rankings

DOCTOR = "Ada Quill <ada@clinic.example>"
SECRET = "biopsy"


@pytest.fixture
def add_private_rule(client, emulators):
    async def add_rule_and_clear_requests():
        rule = await create_sender_rule(client, "@Clinic.example", "private")
        emulators.ai.requests.clear()
        return rule

    return add_rule_and_clear_requests


def list_task_names(emulators):
    return sorted({request.task_name for request in emulators.ai.requests})


@pytest.mark.parametrize("headers", [{}, {"Precedence": "bulk"}])
async def test_mail_from_a_private_sender_causes_no_request(
    gmail, emulators, add_private_rule, headers
):
    await add_private_rule()

    await Conversation(gmail, "Results", DOCTOR).receive_message("Can you call?", headers=headers)

    assert list_task_names(emulators) == []


async def test_mail_to_a_private_address_is_neither_analyzed_nor_a_style_sample(
    gmail, emulators, add_private_rule
):
    await add_private_rule()
    for index in range(5):
        Conversation(gmail, f"Visit {index}", DOCTOR).add_sent_message(
            f"About my {SECRET} results."
        )
        Conversation(gmail, f"Note {index}").add_sent_message(f"Report {index} is ready to read.")

    await gmail.sync()

    assert list_task_names(emulators) == ["analysis", "style_profile"]
    assert SECRET not in join_ai_requests(emulators)


async def test_rule_stops_analysis_that_is_already_queued(
    gmail, client, jobs, emulators, add_private_rule
):
    await gmail.sync()
    Conversation(gmail, "Results", DOCTOR).add_received_message(f"Can we discuss the {SECRET}?")
    await client.post("/sync")
    await jobs.run_due(excluding=[ANALYZE_NEW_MAIL])

    await add_private_rule()
    await jobs.run_due()

    assert await list_rankings(client) == [("not_ranked", "normal")]
    assert list_task_names(emulators) == []


async def test_private_message_is_not_earlier_thread_context(gmail, emulators, add_private_rule):
    conversation = Conversation(gmail)
    await conversation.receive_message(f"The {SECRET} is clear.", sender=DOCTOR)
    await add_private_rule()

    await conversation.receive_message("Could you review the contract?")

    assert list_task_names(emulators) == ["analysis", "draft"]
    assert SECRET not in join_ai_requests(emulators)


async def test_private_message_is_not_later_thread_context(gmail, emulators, add_private_rule):
    await add_private_rule()
    conversation = Conversation(gmail)
    conversation.add_received_message("The report is ready.")
    conversation.add_received_message(f"The {SECRET} is clear.", sender=DOCTOR)

    await gmail.sync()

    assert list_task_names(emulators) == ["analysis"]
    assert SECRET not in join_ai_requests(emulators)


async def test_forward_of_private_mail_causes_no_request(gmail, emulators, add_private_rule):
    await add_private_rule()
    forward = f"Thoughts?\n\n--- Forwarded message ---\nFrom: {DOCTOR}\n\nThe {SECRET} is clear."

    await Conversation(gmail, "Fwd: Results").send_message(forward)
    await Conversation(gmail, "Fwd: Letter").receive_message(forward)

    assert list_task_names(emulators) == []


async def test_memory_from_before_the_rule_is_not_sent(gmail, emulators, add_private_rule):
    text = f"I prefer {SECRET} calls. I'll send the {SECRET} invoice by Friday."
    await Conversation(gmail, "Results").receive_message(text, cc=DOCTOR)
    await add_private_rule()

    await Conversation(gmail, "Contract").receive_message("Could you review the contract?")

    assert list_task_names(emulators) == ["analysis", "draft"]
    assert SECRET not in join_ai_requests(emulators)


async def test_memory_that_had_a_private_message_as_context_is_not_sent(
    gmail, emulators, add_private_rule
):
    prepared = PreparedAnswer("Noted", analysis={"facts": [f"Knows about the {SECRET}"]})
    emulators.ai.prepared_answers.append(prepared)
    conversation = Conversation(gmail, "Results", DOCTOR)
    await conversation.receive_message(f"The {SECRET} is clear.")
    await conversation.receive_message("Noted, thanks.", sender=LEE)
    await add_private_rule()

    await Conversation(gmail, "Contract").receive_message("Could you review the contract?")

    assert list_task_names(emulators) == ["analysis", "draft"]
    assert SECRET not in join_ai_requests(emulators)


async def test_style_profile_from_before_the_rule_is_not_sent(gmail, emulators, add_private_rule):
    for index in range(6):
        text = f"Dear Ada,\n\nVisit {index} went well.\n\nYours in {SECRET},\nMia"
        Conversation(gmail, f"Visit {index}", DOCTOR).add_sent_message(text)
    for index in range(5):
        Conversation(gmail, f"Note {index}").add_sent_message(f"Report {index} is ready to read.")
    await gmail.sync()
    await add_private_rule()

    await Conversation(gmail, "Contract").receive_message("Could you review the contract?")

    assert "draft" in list_task_names(emulators)
    assert SECRET not in join_ai_requests(emulators)


async def test_brief_lists_a_private_thread_without_sending_it(
    gmail, client, emulators, add_private_rule
):
    text = f"Urgent: I'll send the {SECRET} report on 11 January."
    await Conversation(gmail, f"Your {SECRET}", DOCTOR).receive_message(text)
    await add_private_rule()

    brief = (await client.post("/brief")).json()

    assert [matter["title"] for matter in brief["matters"]] == ["Your biopsy"]
    assert list_task_names(emulators) == ["brief_summary"]
    assert SECRET not in join_ai_requests(emulators)


async def test_removing_the_rule_ranks_the_skipped_mail(gmail, client, jobs, add_private_rule):
    rule = await add_private_rule()
    await Conversation(gmail, "Results", DOCTOR).receive_message("Urgent: please call.")

    await client.delete(f"/sender-rules/{rule['id']}")
    await jobs.run_due()

    assert await list_rankings(client) == [("ranked", "high")]


async def test_mail_with_a_private_bcc_causes_no_request(gmail, emulators, add_private_rule):
    await add_private_rule()

    await Conversation(gmail).send_message(f"About my {SECRET}.", headers={"Bcc": DOCTOR})

    assert list_task_names(emulators) == []
