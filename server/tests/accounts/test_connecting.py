import httpx2
import pytest

from dayfold.accounts.access import list_own_addresses
from dayfold.accounts.grants import find_grant
from dayfold.accounts.jobs import START_SYNC
from dayfold.encryption import decrypt_text
from dayfold.integrations.providers import Provider
from dayfold.jobs import JobRequest
from dev.emulators.faults import Failure
from tests.support.api import get_error


async def test_redeemed_code_connects_the_mailbox(client, obtain_code, provider):
    code = await obtain_code(provider)

    account = (await client.post("/accounts", json={"code": code})).json()

    assert account == {
        "id": account["id"],
        "provider": provider,
        "address": "mia@example.com",
        "aliases": [],
        "label": "Work",
        "colorIndex": 0,
        "status": "connected",
        "pauseReason": None,
        "isWritable": True,
        "lastSyncAt": None,
        "importProgress": {"importedCount": 0, "totalCount": 0},
    }


async def test_authorization_url_uses_pkce(begin_authorization, provider):
    response = await begin_authorization(provider)

    assert httpx2.URL(response.json()["authorizationUrl"]).params["code_challenge_method"] == "S256"


async def test_connecting_starts_the_sync(connect_mailbox, jobs):
    gmail = await connect_mailbox(Provider.GMAIL, "mia@example.com")

    assert jobs.requests == [JobRequest(START_SYNC, gmail.account.id)]


async def test_connecting_records_consent_to_the_ai_service(connect_mailbox, clock):
    gmail = await connect_mailbox(Provider.GMAIL, "mia@example.com")

    assert gmail.account.ai_consent_at == clock.get_now()
    assert gmail.account.ai_consent_service == "Local AI emulator"


async def test_tokens_are_stored_encrypted(connect_mailbox, context, settings):
    gmail = await connect_mailbox(Provider.GMAIL, "mia@example.com")

    grant = await find_grant(context, gmail.account.id)

    for ciphertext in (grant.encrypted_access_token, grant.encrypted_refresh_token):
        assert decrypt_text(settings, ciphertext) not in ciphertext


async def test_callback_alone_attaches_nothing(obtain_code, list_account_field):
    await obtain_code(Provider.GMAIL)

    assert await list_account_field("address") == []


async def test_another_user_cannot_redeem_the_code(obtain_code, sign_in):
    code = await obtain_code(Provider.GMAIL)
    other_client = await sign_in("lee@example.org")

    response = await other_client.post("/accounts", json={"code": code})

    assert get_error(response) == (422, "authorization_expired")


async def test_code_works_once(client, obtain_code):
    code = await obtain_code(Provider.GMAIL)
    await client.post("/accounts", json={"code": code})

    response = await client.post("/accounts", json={"code": code})

    assert get_error(response) == (422, "authorization_expired")


@pytest.mark.parametrize(
    ("decision", "error_code"),
    [
        ("deny", "consent_denied"),
        ("partial", "missing_scopes"),
        ("admin_approval", "admin_approval_required"),
    ],
)
async def test_each_refusal_has_its_own_error(client, obtain_code, provider, decision, error_code):
    code = await obtain_code(provider, decision=decision)

    response = await client.post("/accounts", json={"code": code})

    assert get_error(response) == (422, error_code)


async def test_account_without_a_mailbox_is_refused(client, obtain_code, emulators, provider):
    emulators.create_mailbox(provider, "mia@example.com").has_mail_service = False
    code = await obtain_code(provider)

    response = await client.post("/accounts", json={"code": code})

    assert get_error(response) == (422, "mailbox_unavailable")


async def test_provider_outage_is_reported_as_temporary(client, obtain_code, emulators):
    code = await obtain_code(Provider.GMAIL)
    emulators.add_failure(Failure(operation="token", kind="server_error"))

    response = await client.post("/accounts", json={"code": code})

    assert get_error(response) == (503, "provider_unavailable")


@pytest.mark.parametrize(("name", "expected_name"), [("", "Ana Silva"), ("Mia", "Mia")])
async def test_provider_name_fills_only_an_empty_user_name(
    client, user, connect_mailbox, provider, name, expected_name
):
    user.name = name

    await connect_mailbox(provider, "ana.silva@example.com")

    assert (await client.get("/me")).json()["name"] == expected_name


@pytest.mark.parametrize(
    ("provider", "aliases"), [(Provider.GMAIL, ["sales@example.com"]), (Provider.OUTLOOK, [])]
)
async def test_only_gmail_aliases_can_send(connect_mailbox, emulators, provider, aliases):
    emulators.create_mailbox(provider, "mia@example.com").aliases.append("sales@example.com")

    connection = await connect_mailbox(provider, "mia@example.com")

    assert connection.account.aliases == aliases


async def test_own_addresses_include_aliases(connect_mailbox, emulators, context, user, provider):
    emulators.create_mailbox(provider, "work@example.com").aliases.append("Sales@Example.com")
    await connect_mailbox(provider, "work@example.com")

    addresses = await list_own_addresses(context, user.id)

    assert addresses == {"mia@example.com", "work@example.com", "sales@example.com"}


@pytest.mark.parametrize(
    ("provider", "expected_prompt"), [(Provider.GMAIL, "consent"), (Provider.OUTLOOK, None)]
)
async def test_reconnection_names_the_mailbox_instead_of_asking_for_an_account(
    begin_authorization, connect_mailbox, provider, expected_prompt
):
    connection = await connect_mailbox(provider, "mia@example.com")

    response = await begin_authorization(provider, accountId=str(connection.account.id))

    query = httpx2.URL(response.json()["authorizationUrl"]).params
    assert (query["login_hint"], query.get("prompt")) == ("mia@example.com", expected_prompt)
