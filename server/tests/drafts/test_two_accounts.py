import pytest

from dayfold.integrations.providers import Provider
from tests.support.drafts import QUESTION
from tests.support.home import list_items
from tests.support.messages import build_message


@pytest.fixture
def tier():
    return "worklife"


@pytest.fixture
async def work_account(account, connect_mailbox):
    return await connect_mailbox(Provider.OUTLOOK, "mia@work.example")


async def list_suggested_actions(client):
    return sorted(row["suggestedAction"] for row in await list_items(client))


async def test_message_to_both_accounts_is_drafted_once(account, work_account, client):
    raw = build_message(to="mia@example.com, mia@work.example", text=QUESTION)

    await account.receive_message(raw)
    await work_account.receive_message(raw)

    assert await list_suggested_actions(client) == ["approve_draft", "archive"]


@pytest.mark.parametrize("text", [QUESTION, "Can we meet tomorrow at 10:00?"])
async def test_users_own_message_from_the_other_account_is_not_answered(work_account, client, text):
    raw = build_message(
        sender="mia@example.com", to="lee@example.org", cc="mia@work.example", text=text
    )

    await work_account.receive_message(raw)

    assert await list_suggested_actions(client) == ["archive"]


async def test_contact_form_that_sends_from_the_users_address_is_answered(work_account, client):
    raw = build_message(
        sender="mia@example.com",
        to="mia@work.example",
        text=QUESTION,
        headers={"Reply-To": "lee@example.org"},
    )

    await work_account.receive_message(raw)

    assert await list_suggested_actions(client) == ["approve_draft"]
