import pytest

from dayfold.integrations.providers import Provider


@pytest.fixture
async def gmail(connect_mailbox):
    return await connect_mailbox(Provider.GMAIL, "mia@example.com")
