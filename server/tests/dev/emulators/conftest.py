import httpx2
import pytest

from dayfold.integrations.providers import Provider
from dev.emulators.oauth.grants import Grant, encode_grant


@pytest.fixture
def gmail_mailbox(emulators):
    return emulators.create_mailbox(Provider.GMAIL, "mia@example.com")


@pytest.fixture
def outlook_mailbox(emulators):
    return emulators.create_mailbox(Provider.OUTLOOK, "mia@example.net")


@pytest.fixture
def gmail_client(emulators, emulator_transport, gmail_mailbox):
    grant = Grant(
        vendor="google", address=gmail_mailbox.address, client_id="test", scopes=["gmail.modify"]
    )
    return httpx2.AsyncClient(
        base_url="https://gmail.googleapis.com/gmail/v1/users/me",
        headers={"Authorization": f"Bearer {encode_grant(emulators, grant, 'access_token')}"},
        transport=emulator_transport,
    )


@pytest.fixture
def graph_client(emulators, emulator_transport, outlook_mailbox):
    grant = Grant(
        vendor="microsoft",
        address=outlook_mailbox.address,
        client_id="test",
        scopes=["Mail.ReadWrite"],
    )
    return httpx2.AsyncClient(
        base_url="https://graph.microsoft.com/v1.0/me",
        headers={"Authorization": f"Bearer {encode_grant(emulators, grant, 'access_token')}"},
        transport=emulator_transport,
    )
