import pytest

from tests.support.store_stubs import convert_to_milliseconds

REFRESH_TASK_NAME = "enqueue_subscription_refreshes"


@pytest.fixture
async def receipt(submit_receipt, apple_store):
    """A submitted Work-Life Balance receipt that expires on 12 February 2027."""
    signed_transaction = apple_store.sign_transaction()
    await submit_receipt("apple", signed_transaction)
    return signed_transaction


async def test_user_without_a_purchase_has_the_free_limits(client):
    response = await client.get("/subscription")

    assert response.json()["limits"] == {
        "maxAccountCount": 1,
        "monthlyDraftCount": 20,
        "hasScheduling": False,
        "hasTeams": False,
    }


async def test_another_user_cannot_claim_a_purchase(submit_receipt, apple_store, sign_in):
    other_client = await sign_in("lee@example.org")

    response = await submit_receipt("apple", apple_store.sign_transaction(), other_client)

    assert response.json()["code"] == "purchase_owned_by_another_user"


async def test_purchase_is_restored_after_account_deletion(
    receipt, submit_receipt, client, sign_in
):
    await client.delete("/account")
    new_client = await sign_in("mia@example.com")

    response = await submit_receipt("apple", receipt, new_client)

    assert response.json()["tier"] == "worklife"


async def test_restored_purchase_is_bound_to_its_new_user(receipt, submit_receipt, client, sign_in):
    await client.delete("/account")
    await submit_receipt("apple", receipt, await sign_in("mia@example.com"))

    response = await submit_receipt("apple", receipt, await sign_in("lee@example.org"))

    assert response.json()["code"] == "purchase_owned_by_another_user"


async def test_highest_tier_of_several_purchases_applies(receipt, submit_receipt, play_store):
    play_store.add_purchase("starter-token")

    response = await submit_receipt("google", "starter-token")

    assert response.json()["tier"] == "worklife"


async def test_access_ends_at_expiry_without_a_notification(receipt, get_tier_and_status, clock):
    clock.advance(days=31)

    assert await get_tier_and_status() == ("none", "expired")


async def test_refresh_follows_a_renewal(receipt, apple_store, client, clock, jobs):
    apple_store.transaction["expiresDate"] = convert_to_milliseconds(2027, 3, 12)
    clock.advance(days=31)

    await jobs.run_periodic(REFRESH_TASK_NAME)

    assert (await client.get("/subscription")).json()["renewsAt"] == "2027-03-12T00:00:00Z"


async def test_refresh_finds_a_refund_within_a_day(
    receipt, get_tier_and_status, apple_store, clock, jobs
):
    apple_store.status = 5
    clock.advance(days=1)

    await jobs.run_periodic(REFRESH_TASK_NAME)

    assert await get_tier_and_status() == ("none", "expired")


async def test_failed_refresh_keeps_access(receipt, get_tier_and_status, apple_store, clock, jobs):
    apple_store.response_status_code = 503
    clock.advance(days=1)

    await jobs.run_periodic(REFRESH_TASK_NAME)

    assert await get_tier_and_status() == ("worklife", "active")


async def test_refreshes_of_an_unknown_purchase_stop_at_its_expiry(
    receipt, apple_store, clock, jobs
):
    apple_store.response_status_code = 404
    apple_store.requests.clear()

    for elapsed_days in [1, 1, 30, 1]:
        clock.advance(days=elapsed_days)
        await jobs.run_periodic(REFRESH_TASK_NAME)

    assert len(apple_store.requests) == 2


async def test_fake_store_replaces_the_current_plan(submit_receipt, user):
    await submit_receipt("fake", f"fake:worklife:year:{user.id}")

    response = await submit_receipt("fake", f"fake:starter:month:{user.id}")

    assert (response.json()["tier"], response.json()["period"]) == ("starter", "month")
