import asyncio

import pytest
from sqlalchemy import delete

from dayfold.accounts.access import require_writable_account
from dayfold.accounts.errors import AccountExpiredError, AccountPausedError
from dayfold.accounts.models import AccountStatus
from dayfold.billing.models import Subscription
from dayfold.integrations.providers import Provider
from dev.user_flows import purchase_tier
from tests.support.api import get_error


@pytest.fixture
async def outlook(client, connect_mailbox, gmail):
    """A second account, on a Starter subscription."""
    await purchase_tier(client, "starter")
    return await connect_mailbox(Provider.OUTLOOK, "mia@example.org")


@pytest.fixture
async def downgraded_outlook(outlook, context):
    await context.session.execute(delete(Subscription))
    await context.commit()
    return outlook


async def test_free_tier_refuses_a_second_account_before_consent(gmail, begin_authorization):
    response = await begin_authorization(Provider.OUTLOOK)

    assert get_error(response) == (403, "tier_limit_accounts")


async def test_concurrent_redemptions_cannot_exceed_the_limit(client, obtain_code):
    codes = [await obtain_code(Provider.GMAIL, f"mia{index}@example.com") for index in range(3)]

    responses = await asyncio.gather(
        *(client.post("/accounts", json={"code": code}) for code in codes)
    )

    assert sorted(response.status_code for response in responses) == [200, 403, 403]


async def test_reconnecting_with_another_mailbox_cannot_exceed_the_limit(
    client, gmail, obtain_code
):
    code = await obtain_code(Provider.GMAIL, "other@example.com", accountId=str(gmail.account.id))

    response = await client.post("/accounts", json={"code": code})

    assert response.json()["code"] == "tier_limit_accounts"


async def test_second_account_has_its_own_label_and_color(outlook, list_account_field):
    assert await list_account_field("label") == ["Work", "Outlook"]
    assert await list_account_field("colorIndex") == [0, 1]


async def test_downgrade_pauses_the_newer_account(downgraded_outlook, list_account_field):
    assert await list_account_field("pauseReason") == [None, "tier_limit"]


async def test_user_chooses_the_active_account(client, downgraded_outlook, list_account_field):
    await client.post(f"/accounts/{downgraded_outlook.account.id}/activate")

    assert await list_account_field("pauseReason") == ["tier_limit", None]


async def test_paused_account_is_not_writable(context, downgraded_outlook):
    with pytest.raises(AccountPausedError):
        await require_writable_account(context, downgraded_outlook.account)


async def test_expired_account_is_not_writable(context, gmail):
    gmail.account.status = AccountStatus.EXPIRED

    with pytest.raises(AccountExpiredError):
        await require_writable_account(context, gmail.account)


async def test_policy_pauses_a_disallowed_provider(gmail, disallow_gmail, list_account_field):
    await disallow_gmail()

    assert await list_account_field("pauseReason") == ["team_policy"]


async def test_account_paused_by_policy_does_not_count_towards_the_limit(
    gmail, disallow_gmail, connect_mailbox, list_account_field
):
    await disallow_gmail()

    await connect_mailbox(Provider.OUTLOOK, "mia@example.org")

    assert await list_account_field("isWritable") == [False, True]


async def test_policy_refuses_a_disallowed_provider(disallow_gmail, begin_authorization):
    await disallow_gmail()

    response = await begin_authorization(Provider.GMAIL)

    assert get_error(response) == (403, "policy_provider")


async def test_policy_set_during_consent_applies(client, obtain_code, disallow_gmail):
    code = await obtain_code(Provider.GMAIL)
    await disallow_gmail()

    response = await client.post("/accounts", json={"code": code})

    assert response.json()["code"] == "policy_provider"
