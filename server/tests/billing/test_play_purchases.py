import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from tests.support.store_stubs import build_line_item, build_play_notification

NOTIFICATION_PATH = "/subscription/notifications/google"


@pytest.mark.parametrize(
    ("state", "expected"),
    [
        ("ACTIVE", ("starter", "active")),
        ("CANCELED", ("starter", "cancelled")),
        ("IN_GRACE_PERIOD", ("starter", "past_due")),
        ("ON_HOLD", ("none", "past_due")),
        ("PAUSED", ("none", "expired")),
        ("EXPIRED", ("none", "expired")),
        ("PENDING", ("none", None)),
    ],
)
async def test_subscription_state_decides_tier_and_status(
    submit_receipt, get_tier_and_status, play_store, state, expected
):
    play_store.add_purchase("token-1", state)

    await submit_receipt("google", "token-1")

    assert await get_tier_and_status() == expected


async def test_free_trial_phase_is_a_trial(submit_receipt, play_store):
    play_store.add_purchase("token-1", items=[build_line_item(offerPhase={"freeTrial": {}})])

    response = await submit_receipt("google", "token-1")

    assert response.json()["status"] == "trial"


async def test_pending_payment_is_reported(submit_receipt, play_store):
    play_store.add_purchase("token-1", "PENDING")

    response = await submit_receipt("google", "token-1")

    assert response.json()["code"] == "payment_pending"


async def test_purchase_is_acknowledged_once(submit_receipt, play_store):
    play_store.add_purchase("token-1")

    await submit_receipt("google", "token-1")
    await submit_receipt("google", "token-1")

    assert play_store.acknowledged_paths == ["subscriptions/starter/tokens/token-1:acknowledge"]


@pytest.mark.parametrize("receipt", ["token-2", "x/../token-1", "token-1?x", ".."])
async def test_unknown_or_malformed_token_is_refused(submit_receipt, play_store, receipt):
    play_store.add_purchase("token-1")

    response = await submit_receipt("google", receipt)

    assert response.json()["code"] == "invalid_receipt"


async def test_rejected_service_account_is_reported_as_retryable(submit_receipt, play_store):
    play_store.add_purchase("token-1")
    play_store.token_status_code = 400

    response = await submit_receipt("google", "token-1")

    assert response.json()["code"] == "store_unavailable"


async def test_replaced_purchase_no_longer_grants_its_tier(submit_receipt, play_store):
    play_store.add_purchase("token-1", items=[build_line_item(productId="worklife")])
    play_store.add_purchase("token-2", linkedPurchaseToken="token-1")
    await submit_receipt("google", "token-1")
    await submit_receipt("google", "token-2")

    response = await submit_receipt("google", "token-1")

    assert response.json()["tier"] == "starter"


async def test_deferred_downgrade_keeps_the_paid_tier(submit_receipt, play_store):
    items = [build_line_item(productId="worklife"), build_line_item(latestSuccessfulOrderId=None)]
    play_store.add_purchase("token-1", items=items)

    response = await submit_receipt("google", "token-1")

    assert response.json()["tier"] == "worklife"


async def test_notification_applies_a_cancellation(
    submit_receipt, get_tier_and_status, play_store, anonymous_client
):
    play_store.add_purchase("token-1")
    await submit_receipt("google", "token-1")
    play_store.add_purchase("token-1", "CANCELED")

    await anonymous_client.post(NOTIFICATION_PATH, **build_play_notification("token-1"))

    assert await get_tier_and_status() == ("starter", "cancelled")


@pytest.mark.parametrize(
    "overrides",
    [
        {"email": "other@dayfold.example"},
        {"email_verified": False},
        {"aud": "https://other.example"},
        {"iss": "https://issuer.example"},
        {"key": rsa.generate_private_key(public_exponent=65537, key_size=2048)},
    ],
)
async def test_notification_with_an_invalid_push_token_is_refused(
    play_store, anonymous_client, overrides
):
    play_store.add_purchase("token-1")

    response = await anonymous_client.post(
        NOTIFICATION_PATH, **build_play_notification("token-1", **overrides)
    )

    assert response.status_code == 422
