import pytest
from sqlalchemy import func, select, update

from dayfold.accounts.labels import choose_label
from dayfold.accounts.models import MailAccount, OAuthGrant
from dayfold.integrations.providers import Provider
from dayfold.mail.models import Message, Thread
from dev.emulators.faults import Failure
from tests.support.messages import build_message


@pytest.fixture
def account_path(gmail):
    return f"/accounts/{gmail.account.id}"


@pytest.mark.parametrize(
    ("address", "used_labels", "expected_label"),
    [
        ("mia@gmail.com", [], "Personal"),
        ("mia@hotmail.co.uk", [], "Personal"),
        ("mia@live.example.com", [], "Work"),
        ("mia@gmail.com", ["Personal"], "Gmail"),
        ("mia@gmail.com", ["Personal", "Gmail"], "mia"),
    ],
)
def test_default_label_describes_the_mailbox(address, used_labels, expected_label):
    assert choose_label(Provider.GMAIL, address, used_labels) == expected_label


async def test_renaming_normalizes_whitespace(client, account_path, list_account_field):
    await client.patch(account_path, json={"label": " Side\n project "})

    assert await list_account_field("label") == ["Side project"]


@pytest.mark.parametrize("label", ["  ", "x" * 25])
async def test_blank_or_long_label_is_refused(client, account_path, label):
    response = await client.patch(account_path, json={"label": label})

    assert response.status_code == 422


async def test_disconnecting_deletes_the_accounts_records(client, gmail, account_path, context):
    await gmail.receive_message(build_message())

    await client.delete(account_path)

    for model in (MailAccount, OAuthGrant, Thread, Message):
        assert await context.session.scalar(select(func.count(model.id))) == 0


async def test_disconnecting_revokes_the_google_grant(client, gmail, account_path):
    await client.delete(account_path)

    assert gmail.mailbox.refresh_token_version == 1


async def test_disconnecting_succeeds_when_revocation_fails(
    client, account_path, emulators, list_account_field
):
    emulators.add_failure(Failure(operation="revoke", kind="server_error"))

    await client.delete(account_path)

    assert await list_account_field("address") == []


async def test_disconnecting_succeeds_when_the_token_cannot_be_decrypted(
    client, account_path, context, list_account_field
):
    await context.session.execute(update(OAuthGrant).values(encrypted_refresh_token="unreadable"))
    await context.commit()

    await client.delete(account_path)

    assert await list_account_field("address") == []


async def test_disconnecting_keeps_another_users_grant_for_the_mailbox(
    client, account_path, connect_mailbox, sign_in, call_provider
):
    other_client = await sign_in("lee@example.org")
    other = await connect_mailbox(Provider.GMAIL, "mia@example.com", client=other_client)

    await client.delete(account_path)

    assert await call_provider(other.account) == "mia@example.com"
