import pytest

from dayfold.integrations.ai.client import AiClient
from dayfold.integrations.providers import Provider
from dev.user_flows import purchase_tier
from tests.support.drafts import QUESTION, get_thread_draft
from tests.support.messages import build_message


@pytest.fixture
def provider():
    return Provider.GMAIL


@pytest.fixture
def tier():
    return "starter"


@pytest.fixture
async def account(client, connect_mailbox, jobs, provider, tier):
    if tier != "none":
        await purchase_tier(client, tier)
    connected_account = await connect_mailbox(provider, "mia@example.com")
    await jobs.run_due()
    return connected_account


@pytest.fixture
async def draft(account, client, clock):
    """The background draft for a question from Lee."""
    message = await account.receive_message(
        build_message(
            sender="Lee Park <lee@example.org>",
            subject="Contract",
            text=QUESTION,
            message_id="<question@example.org>",
        )
    )
    clock.advance(minutes=1)
    return await get_thread_draft(client, message.thread_id)


@pytest.fixture
def during_ai_call(monkeypatch):
    """Return a function that runs `action` once, while the next AI call is in progress."""

    def schedule_action(action):
        complete = AiClient.complete

        async def complete_after_action(*args, **kwargs):
            monkeypatch.setattr(AiClient, "complete", complete)
            await action()
            return await complete(*args, **kwargs)

        monkeypatch.setattr(AiClient, "complete", complete_after_action)

    return schedule_action
