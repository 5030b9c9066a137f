import pytest

from dayfold.accounts.connections import open_token_source
from dayfold.accounts.quota import RedisQuotaCounter
from dayfold.integrations.google.gateway import GoogleGateway
from dayfold.integrations.mailbox import MailAddress, OutgoingMessage
from dayfold.integrations.provider_errors import TransientProviderError
from dayfold.integrations.quota import Workload
from tests.support.messages import build_message


@pytest.fixture
async def create_client(context, gmail, emulator_transport):
    """Return a factory of clients that share a quota of 20 message bodies a minute."""
    settings = context.settings.google.model_copy(update={"gmail_quota_units_per_minute": 1200})
    gateway = GoogleGateway(settings, emulator_transport)
    counter = RedisQuotaCounter(context.runtime, gmail.account.id)
    async with open_token_source(context, gmail.account) as token_source:
        yield lambda workload: gateway.create_mailbox_client(token_source, counter, workload)


async def count_permitted_fetches(client, mailbox):
    message = mailbox.add_message(build_message())
    for fetch_count in range(30):
        try:
            await client.fetch_message(message.id)
        except TransientProviderError:
            return fetch_count
    raise AssertionError("The quota permitted 30 fetches")


async def test_import_stops_at_70_percent_of_the_quota(create_client, gmail):
    assert await count_permitted_fetches(create_client(Workload.IMPORT), gmail.mailbox) == 14


async def test_sync_continues_after_the_import_stopped(create_client, gmail):
    await count_permitted_fetches(create_client(Workload.IMPORT), gmail.mailbox)

    assert await count_permitted_fetches(create_client(Workload.SYNC), gmail.mailbox) == 3


async def test_send_succeeds_after_sync_spent_its_share(create_client, gmail):
    await count_permitted_fetches(create_client(Workload.SYNC), gmail.mailbox)
    client = create_client(Workload.INTERACTIVE)
    sender, recipient = MailAddress("", "mia@example.com"), MailAddress("", "lee@example.org")

    draft = await client.create_draft(OutgoingMessage(sender, [recipient], [], "Demo", "Yes."))
    await client.send_draft(draft.id)

    assert len(gmail.mailbox.deliveries) == 1
