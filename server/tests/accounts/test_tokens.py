import asyncio
from contextlib import suppress

import pytest

from dayfold.accounts.connections import open_mailbox
from dayfold.accounts.grants import StoredTokenSource, find_grant
from dayfold.encryption import decrypt_text
from dayfold.integrations.provider_errors import ProviderAuthorizationError, TransientProviderError
from dayfold.integrations.providers import Provider
from dev.emulators.faults import Failure


@pytest.fixture
async def connection(connect_mailbox, emulators, provider):
    connected_mailbox = await connect_mailbox(provider, "mia@example.com")
    emulators.provider_requests.clear()
    return connected_mailbox


def count_refreshes(emulators):
    return sum(request.operation == "token" for request in emulators.provider_requests)


async def read_refresh_token(runtime, account):
    async with runtime.open_context() as context:
        grant = await find_grant(context, account.id)
    return decrypt_text(runtime.settings, grant.encrypted_refresh_token)


async def test_refreshed_token_serves_later_jobs(connection, call_provider, emulators, clock):
    clock.advance(hours=2)

    await call_provider(connection.account)
    await call_provider(connection.account)

    assert count_refreshes(emulators) == 1


async def test_rejected_access_token_is_replaced(connection, call_provider):
    connection.mailbox.expire_access_tokens()

    assert await call_provider(connection.account) == "mia@example.com"


async def test_concurrent_requests_share_one_refresh(connection, runtime, emulators, clock):
    clock.advance(hours=2)
    token_source = StoredTokenSource(runtime, connection.account)

    await asyncio.gather(*(token_source.get_access_token() for _ in range(5)))

    assert count_refreshes(emulators) == 1


async def test_grant_stays_valid_after_concurrent_jobs_refresh_it(connection, call_provider, clock):
    clock.advance(hours=2)

    await asyncio.gather(*(call_provider(connection.account) for _ in range(3)))
    clock.advance(hours=2)

    assert await call_provider(connection.account) == "mia@example.com"


@pytest.mark.parametrize(
    ("provider", "is_rotated"), [(Provider.GMAIL, False), (Provider.OUTLOOK, True)]
)
async def test_refresh_token_changes_only_when_rotated(
    connection, call_provider, runtime, clock, is_rotated
):
    first_token = await read_refresh_token(runtime, connection.account)
    clock.advance(hours=2)

    await call_provider(connection.account)

    assert (await read_refresh_token(runtime, connection.account) != first_token) is is_rotated


async def test_invalid_grant_expires_the_account(connection, call_provider, list_account_field):
    connection.mailbox.revoke_tokens()

    with pytest.raises(ProviderAuthorizationError):
        await call_provider(connection.account)

    assert await list_account_field("status") == ["expired"]


@pytest.mark.parametrize("kind", ["server_error", "rate_limit", "timeout", "invalid_client"])
async def test_other_refresh_failures_keep_the_account_connected(
    connection, call_provider, emulators, list_account_field, kind
):
    connection.mailbox.expire_access_tokens()
    emulators.add_failure(Failure(operation="token", kind=kind))

    with pytest.raises(TransientProviderError):
        await call_provider(connection.account)

    assert await list_account_field("status") == ["connected"]


async def test_lost_mailbox_sets_the_error_status(connection, call_provider, list_account_field):
    connection.mailbox.has_mail_service = False

    with pytest.raises(ProviderAuthorizationError):
        await call_provider(connection.account)

    assert await list_account_field("status") == ["error"]


async def test_reconnecting_at_the_limit_restores_the_same_account(
    connection, call_provider, reconnect
):
    connection.mailbox.revoke_tokens()
    with suppress(ProviderAuthorizationError):
        await call_provider(connection.account)

    account = (await reconnect(connection.account)).json()

    assert (account["id"], account["status"]) == (str(connection.account.id), "connected")
    assert await call_provider(connection.account) == "mia@example.com"


async def test_failure_of_a_replaced_grant_does_not_expire_the_account(
    connection, context, reconnect, list_account_field
):
    async def fail_after_reconnection():
        async with open_mailbox(context, connection.account) as mailbox:
            await mailbox.fetch_profile()
            await reconnect(connection.account)
            raise ProviderAuthorizationError("invalid_grant")

    with pytest.raises(TransientProviderError):
        await fail_after_reconnection()

    assert await list_account_field("status") == ["connected"]
