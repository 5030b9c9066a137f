import pytest
from sqlalchemy import select

from dayfold.drafts.jobs import GENERATE_DRAFT
from dayfold.drafts.models import StyleProfile
from dayfold.drafts.style.profile_task import StyleAnswer
from dayfold.drafts.style.summary import format_summary, shorten_sample
from dev.emulators.faults import Failure
from dev.emulators.mailbox import Folder
from tests.support.ai_requests import list_ai_inputs
from tests.support.api import create_sender_rule
from tests.support.drafts import (
    QUESTION,
    add_sent_messages,
    for_each_provider,
    regenerate_draft,
)
from tests.support.messages import build_message

SAMPLE = "Hey Lee,\n\nThat works, we’re all set.\n\nCheers,\nMia"


async def get_style(client):
    return (await client.get("/style")).json()


async def test_five_sent_messages_build_the_profile(account, client):
    await add_sent_messages(account, [SAMPLE] * 5)

    assert (await get_style(client))["summary"] == (
        "Casual and friendly. About 10 words, in short paragraphs. Uses contractions. "
        "Opens with “Hey …”. Closes with “Cheers”. Signs as “Mia”."
    )


@pytest.mark.parametrize(("sample_count", "expected_tone"), [(4, "generic"), (5, "personal")])
async def test_tone_is_generic_below_five_samples(
    account, client, draft, sample_count, expected_tone
):
    await add_sent_messages(account, [SAMPLE] * sample_count)

    response = await regenerate_draft(client, draft)

    assert response.json()["tone"] == expected_tone


@pytest.mark.parametrize(("new_count", "expected_call_count"), [(9, 1), (10, 2)])
async def test_profile_is_refreshed_after_ten_new_messages(
    account, emulators, new_count, expected_call_count
):
    await add_sent_messages(account, [SAMPLE] * 5)

    await add_sent_messages(account, [SAMPLE] * new_count)

    assert len(list_ai_inputs(emulators, "style_profile")) == expected_call_count


@for_each_provider
async def test_drafts_of_the_first_import_use_the_profile(
    client, connect_mailbox, emulators, jobs, provider
):
    mailbox = emulators.create_mailbox(provider, "mia@example.com")
    mailbox.add_message(build_message(subject="Contract", text=QUESTION))
    for _ in range(5):
        raw = build_message(sender="mia@example.com", to="kim@example.org", text=SAMPLE)
        mailbox.add_message(raw, folder=Folder.SENT)

    await connect_mailbox(provider, "mia@example.com")
    await jobs.run_for(seconds=10)

    [row] = (await client.get("/messages")).json()["items"]
    assert row["draft"]["tone"] == "personal"


async def test_draft_waits_while_another_worker_builds_the_first_profile(
    account, client, during_ai_call, jobs
):
    account.mailbox.add_message(build_message(text=QUESTION))
    await client.post("/sync")
    await jobs.run_due(excluding=[GENERATE_DRAFT])
    for _ in range(5):
        await client.post("/style/samples", json={"text": SAMPLE})
    during_ai_call(jobs.run_due)

    await jobs.run_due(excluding=[GENERATE_DRAFT])
    await jobs.run_for(seconds=1)

    [row] = (await client.get("/messages")).json()["items"]
    assert row["draft"]["tone"] == "personal"


async def test_failed_refresh_is_retried(account, client, clock, emulators, jobs):
    emulators.add_failure(Failure(operation="ai.style_profile", kind="server_error", count=1))
    await add_sent_messages(account, [SAMPLE] * 5)
    clock.advance(minutes=15)

    await jobs.run_periodic("requeue_style_refreshes")

    assert (await get_style(client))["updatedAt"] == "2027-01-12T08:15:00Z"


async def test_50_samples_are_kept_including_pasted_ones(account, client, clock):
    await client.post("/style/samples", json={"text": "This is how I like to write."})
    clock.advance(minutes=1)

    await add_sent_messages(account, [SAMPLE] * 50)

    style = await get_style(client)
    assert (style["sampleCount"], style["samples"][-1]["messageId"]) == (50, None)


async def test_sample_has_no_quoted_text(account, client):
    quotation = "On Mon, 11 Jan 2027 at 09:00, Lee <lee@example.org> wrote:\n> Is Friday fine?"

    await add_sent_messages(account, [f"Friday is fine.\n\n{quotation}"])

    assert (await get_style(client))["samples"][0]["text"] == "Friday is fine."


@pytest.mark.parametrize("subject", ["Fwd: Offer", "WG: Angebot"])
async def test_forward_is_not_a_sample(account, client, subject):
    raw = build_message(sender="mia@example.com", to="lee@example.org", subject=subject)

    await account.receive_message(raw, folder=Folder.SENT)

    assert (await get_style(client))["samples"] == []


async def test_mail_to_a_private_address_is_not_sent_to_the_ai(account, client, emulators):
    await add_sent_messages(account, ["CANARY-7"], to="doctor@clinic.example")
    await create_sender_rule(client, "clinic.example", "private")

    await add_sent_messages(account, [SAMPLE] * 5)

    assert list_ai_inputs(emulators, "style_profile") == [{"samples": [SAMPLE] * 5}]


async def test_pasted_fifth_sample_builds_the_profile(account, client, jobs):
    await add_sent_messages(account, [SAMPLE] * 4)

    await client.post("/style/samples", json={"text": SAMPLE})
    await jobs.run_due()

    assert (await get_style(client))["summary"].startswith("Casual and friendly.")


async def test_removing_the_fifth_sample_removes_the_profile(account, client):
    await add_sent_messages(account, [SAMPLE] * 5)

    await client.delete(f"/style/samples/{(await get_style(client))['samples'][0]['id']}")
    await account.sync()

    style = await get_style(client)
    assert (style["sampleCount"], style["summary"]) == (4, None)


def test_summary_drops_phrases_that_could_hold_facts():
    answer = StyleAnswer(
        formality="formal",
        manner="direct",
        layout="lists",
        habits=[],
        greeting="Dear NAME, the merger with Acme is confirmed",
        sign_off="Call 555 0100",
        signed_name="mia@example.com",
    )

    assert format_summary(answer, ["Noted."]) == "Formal and direct. About 5 words, in lists."


def test_long_sample_keeps_its_opening_and_closing():
    assert shorten_sample("Hi Lee, this runs on and on. Mia", max_length=12) == "Hi Lee,… Mia"


async def test_disconnecting_an_account_deletes_the_profile_built_from_it(
    account, client, context, jobs
):
    await add_sent_messages(account, [SAMPLE] * 5)

    await client.delete(f"/accounts/{account.account.id}")
    await jobs.run_due()

    assert await context.session.scalar(select(StyleProfile.summary)) is None
