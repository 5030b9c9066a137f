import pytest

from dayfold.integrations.app_stores.protocol import Tier
from dayfold.integrations.providers import Provider
from dev.user_flows import purchase_tier
from tests.support.api import update_agent


@pytest.fixture
async def worklife_subscription(client):
    """The scheduling tier, with Focus Protector off so that it adds no proposals."""
    await purchase_tier(client, Tier.WORKLIFE)
    await update_agent(client, "focusProtector", enabled=False)


@pytest.fixture
async def gmail(connect_mailbox, worklife_subscription):
    return await connect_mailbox(Provider.GMAIL, "mia@example.com")


@pytest.fixture
async def outlook(connect_mailbox, worklife_subscription):
    return await connect_mailbox(Provider.OUTLOOK, "mia@northwind.example")


@pytest.fixture(params=list(Provider))
async def any_account(request, connect_mailbox, worklife_subscription):
    return await connect_mailbox(request.param, "mia@example.com")
