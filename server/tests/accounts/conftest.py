from functools import partial

import pytest

from dayfold.accounts.connections import open_mailbox
from dayfold.integrations.providers import Provider
from tests.support.teams import assign_team_policies


@pytest.fixture
def begin_authorization(client):
    def post_authorization(provider, **fields):
        body = {"provider": provider, "returnUrl": "dayfold://oauth", **fields}
        return client.post("/accounts/authorizations", json=body)

    return post_authorization


@pytest.fixture
def obtain_code(begin_authorization, grant_consent, anonymous_client):
    """Return a function that plays the browser's part and gives the app's one-time code."""

    async def complete_consent(provider, address="mia@example.com", decision="allow", **fields):
        response = await begin_authorization(provider, **fields)
        consent = await grant_consent(response.json()["authorizationUrl"], address, decision)
        callback = await anonymous_client.get(consent.redirect_uri, params=consent.parameters)
        return callback.headers["Location"].removeprefix("dayfold://oauth?code=")

    return complete_consent


@pytest.fixture
def reconnect(client, obtain_code):
    async def reconnect_account(account):
        code = await obtain_code(account.provider, account.address, accountId=str(account.id))
        return await client.post("/accounts", json={"code": code})

    return reconnect_account


@pytest.fixture
def list_account_field(client):
    async def list_values(field_name):
        return [item[field_name] for item in (await client.get("/accounts")).json()["items"]]

    return list_values


@pytest.fixture
def call_provider(runtime):
    """Return a function that makes a mail request in its own context, as a job does."""

    async def fetch_address(account):
        async with runtime.open_context() as context, open_mailbox(context, account) as mailbox:
            return (await mailbox.fetch_profile()).address

    return fetch_address


@pytest.fixture
def disallow_gmail(context, user):
    return partial(assign_team_policies, context, user, providers=[Provider.OUTLOOK])
