from dataclasses import replace
from datetime import datetime
from unittest.mock import AsyncMock

import pytest

from dev.sample_data.answers import load_prepared_answers
from dev.sample_data.mailboxes import populate_mailbox
from dev.sample_data.seeder import Seeder


@pytest.fixture
def seeder(runtime, emulators, emulator_http_client, sign_in, jobs):
    emulators.populate_mailbox = populate_mailbox
    emulators.ai.prepared_answers = load_prepared_answers()
    return Seeder(runtime, emulator_http_client, sign_in, jobs.run_due)


def describe_card(card):
    name = card["thread"]["correspondent"]["name"] if card["thread"] else card["proposal"]["title"]
    if card["kind"] == "draft":
        return name, card["thread"]["approvalMode"]
    return name, card["proposal"]["type"] if card["proposal"] else card["kind"]


async def test_review_has_every_kind_of_decision_even_on_a_holiday_weekend(seeder, sign_in, clock):
    clock.set_now(datetime.fromisoformat("2027-03-28T21:30Z"))

    await seeder.seed_test_user()

    client = await sign_in("alex@northwind.example")
    cards = (await client.get("/review")).json()["items"]
    assert [describe_card(card) for card in cards] == [
        ("Priya Nair", "one_tap"),
        ("Jonas Weber", "move"),
        ("Sam Taylor", "one_tap"),
        ("Daniel Reyes", "preview"),
        ("Amara Okafor", "book"),
        ("Tom Whitfield", "edit"),
        ("Niall O’Connor", "move"),
        ("Elena Rossi", "one_tap"),
        ("Katrin Größer", "one_tap"),
        ("Oliver Grant", "follow_up"),
        ("Marta Silva", "follow_up"),
        ("Focus time", "protect"),
        ("Focus time", "protect"),
    ]


async def test_seeding_twice_writes_the_history_once(seeder, sign_in, emulators):
    emulators.populate_mailbox = None
    await seeder.seed_test_user()

    await seeder.seed_test_user()

    client = await sign_in("alex@northwind.example")
    weeks = (await client.get("/insights")).json()["weeks"]
    assert [week["minutes"] for week in weeks] == [72, 126, 156, 138, 186, 54, 204, 226]


async def test_interrupted_run_can_be_repeated(seeder, sign_in, emulators):
    emulators.populate_mailbox = None
    failing_seeder = replace(seeder, wait_for_jobs=AsyncMock(side_effect=TimeoutError))
    with pytest.raises(TimeoutError):
        await failing_seeder.seed_test_user()

    await seeder.seed_test_user()

    client = await sign_in("alex@northwind.example")
    accounts = (await client.get("/accounts")).json()["items"]
    assert sorted(account["label"] for account in accounts) == ["Personal", "Work"]
