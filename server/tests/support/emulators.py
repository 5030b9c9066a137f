"""The production integrations, connected to in-process emulators."""

from dataclasses import dataclass
from functools import partial

import httpx2
import pytest
from sqlalchemy import select

from dayfold.accounts.models import MailAccount
from dayfold.context import Context
from dayfold.integrations.providers import Provider
from dayfold.mail.jobs import SYNC_MAILBOX
from dayfold.mail.models import Message
from dayfold.runtime import build_integrations
from dev import user_flows
from dev.emulators.app import define_emulator_app
from dev.emulators.mailbox import Mailbox
from dev.emulators.oauth.keys import generate_signing_key
from dev.emulators.service_settings import build_service_settings
from dev.emulators.smtp import start_smtp_server
from dev.emulators.state import Emulators
from dev.emulators.transport import EmulatorTransport
from dev.runtime import add_fake_store

EMULATOR_ORIGIN = "http://emulators.example"


@dataclass
class ConnectedMailbox:
    account: MailAccount
    mailbox: Mailbox
    client: httpx2.AsyncClient
    context: Context

    async def sync(self):
        """Request a sync, run every job that follows from it, and reload `account`."""
        await self.context.commit()
        response = await self.client.post("/sync")
        response.raise_for_status()
        await self._run_jobs()

    async def receive_message(self, raw, **options):
        """Add `raw` to the mailbox, sync its mail, and return the stored `Message`."""
        await self.context.commit()
        # The first import runs before the message exists, so that it arrives as new mail.
        await self._run_jobs()
        provider_message = self.mailbox.add_message(raw, **options)
        self.context.enqueue_job(SYNC_MAILBOX, self.account.id)
        await self.context.commit()
        await self._run_jobs()
        query = select(Message).where(Message.provider_message_id == provider_message.id)
        return await self.context.session.scalar(query)

    async def _run_jobs(self):
        await self.context.runtime.job_queue.run_due()
        await self.context.session.refresh(self.account)


@pytest.fixture(scope="session")
def id_token_signing_key():
    return generate_signing_key()


@pytest.fixture
def emulators(clock, id_token_signing_key):
    return Emulators(clock, id_token_signing_key)


@pytest.fixture
async def service_settings(emulators):
    """The nested `Settings` fields of the emulated services, with SMTP on a free port."""
    smtp_server = await start_smtp_server(emulators, "127.0.0.1", port=0)
    _, smtp_port = smtp_server.sockets[0].getsockname()
    yield build_service_settings(EMULATOR_ORIGIN, smtp_port)
    smtp_server.close()


@pytest.fixture(scope="session")
def shared_emulator_app():
    return define_emulator_app()


@pytest.fixture
def emulator_transport(shared_emulator_app, emulators):
    shared_emulator_app.state.emulators = emulators
    return EmulatorTransport(httpx2.ASGITransport(shared_emulator_app), EMULATOR_ORIGIN)


@pytest.fixture
def emulator_http_client(emulator_transport):
    """A client that reaches the emulators by the real services' URLs."""
    return httpx2.AsyncClient(transport=emulator_transport)


@pytest.fixture
def integrations(settings, clock, emulator_transport, redis):
    return add_fake_store(build_integrations(settings, clock, emulator_transport, redis), clock)


@pytest.fixture
def grant_consent(emulator_http_client):
    return partial(user_flows.grant_consent, emulator_http_client)


@pytest.fixture
def connect_mailbox(client, context, emulators, emulator_http_client):
    """Return a function that connects a mailbox through the API and leaves its jobs queued."""

    async def create_connected_mailbox(provider, address, client=client):
        await context.commit()
        mailbox = emulators.create_mailbox(provider, address)
        account_id = await user_flows.connect_mailbox(
            client, emulator_http_client, provider, address
        )
        account = await context.session.get_one(MailAccount, account_id, populate_existing=True)
        return ConnectedMailbox(account, mailbox, client, context)

    return create_connected_mailbox


@pytest.fixture
async def gmail(connect_mailbox, user):
    return await connect_mailbox(Provider.GMAIL, user.email)


@pytest.fixture(params=list(Provider))
def provider(request):
    """Runs a test once for each provider."""
    return request.param
