import jwt
import pytest

from tests.support.api import get_error
from tests.support.signing_keys import LEAF_OID, Signer, create_apple_chain
from tests.support.store_stubs import (
    APPLE_INTERMEDIATE,
    APPLE_LEAF,
    APPLE_ROOT,
    convert_to_milliseconds,
)

NOTIFICATION_PATH = "/subscription/notifications/apple"
_, _, FORGED_LEAF = create_apple_chain()


async def test_verified_receipt_grants_its_plan(submit_receipt, apple_store, user):
    response = await submit_receipt("apple", apple_store.sign_transaction())

    assert response.json() == {
        "tier": "worklife",
        "period": "month",
        "status": "active",
        "store": "apple",
        "renewsAt": "2027-02-12T00:00:00Z",
        "accessExpiresAt": "2027-02-12T00:00:00Z",
        "accountToken": str(user.id),
        "limits": {
            "maxAccountCount": 2,
            "monthlyDraftCount": None,
            "hasScheduling": True,
            "hasTeams": True,
        },
    }


@pytest.mark.parametrize(
    ("environment", "expected_url"),
    [
        ("Production", "https://api.storekit.apple.com/inApps/v1/subscriptions/2000001"),
        ("Sandbox", "https://api.storekit-sandbox.apple.com/inApps/v1/subscriptions/2000001"),
    ],
)
async def test_status_is_read_from_the_environment_of_the_receipt(
    submit_receipt, apple_store, environment, expected_url
):
    apple_store.transaction["environment"] = environment

    await submit_receipt("apple", apple_store.sign_transaction())

    assert [str(request.url) for request in apple_store.requests] == [expected_url]


@pytest.mark.parametrize(
    ("status", "transaction_fields", "renewal_fields", "expected"),
    [
        (1, {"offerDiscountType": "FREE_TRIAL"}, {}, ("worklife", "trial")),
        (1, {}, {"autoRenewStatus": 0}, ("worklife", "cancelled")),
        (1, {"productId": "app.dayfold.starter.year"}, {}, ("starter", "active")),
        (2, {}, {}, ("none", "expired")),
        (3, {}, {}, ("none", "past_due")),
        (
            4,
            {"expiresDate": convert_to_milliseconds(2027, 1, 10)},
            {"gracePeriodExpiresDate": convert_to_milliseconds(2027, 1, 26)},
            ("worklife", "past_due"),
        ),
        (5, {"revocationDate": convert_to_milliseconds(2027, 1, 12)}, {}, ("none", "expired")),
    ],
)
async def test_current_store_state_overrides_the_receipt(
    submit_receipt,
    get_tier_and_status,
    apple_store,
    status,
    transaction_fields,
    renewal_fields,
    expected,
):
    receipt = apple_store.sign_transaction()
    apple_store.status = status
    apple_store.transaction.update(transaction_fields)
    apple_store.renewal.update(renewal_fields)

    await submit_receipt("apple", receipt)

    assert await get_tier_and_status() == expected


@pytest.mark.parametrize(
    ("signer", "chain"),
    [
        pytest.param(FORGED_LEAF, None, id="another root"),
        pytest.param(FORGED_LEAF, FORGED_LEAF.chain[:2] + APPLE_ROOT.chain, id="appended root"),
        pytest.param(FORGED_LEAF, FORGED_LEAF.chain[:1] + APPLE_INTERMEDIATE.chain, id="own leaf"),
        pytest.param(FORGED_LEAF, APPLE_LEAF.chain, id="another key"),
        pytest.param(APPLE_LEAF, APPLE_LEAF.chain[:2], id="short chain"),
        pytest.param(APPLE_LEAF, [1, None, "x"], id="malformed chain"),
        pytest.param(Signer("Developer", APPLE_INTERMEDIATE), None, id="leaf without OID"),
        pytest.param(
            Signer("Leaf", Signer("Other", APPLE_ROOT), LEAF_OID), None, id="issuer without OID"
        ),
    ],
)
async def test_forged_receipt_is_refused(submit_receipt, apple_store, signer, chain):
    response = await submit_receipt("apple", signer.sign_payload(apple_store.transaction, chain))

    assert response.json()["code"] == "invalid_receipt"


async def test_unsigned_receipt_is_refused(submit_receipt, apple_store):
    receipt = jwt.encode(apple_store.transaction, None, "none", headers={"x5c": APPLE_LEAF.chain})

    response = await submit_receipt("apple", receipt)

    assert response.json()["code"] == "invalid_receipt"


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "app.other"},
        {"environment": "Xcode"},
        {"productId": "app.dayfold.none.month"},
        {"signedDate": convert_to_milliseconds(2031, 1, 1)},
    ],
)
async def test_receipt_with_an_invalid_field_is_refused(submit_receipt, apple_store, fields):
    apple_store.transaction.update(fields)

    response = await submit_receipt("apple", apple_store.sign_transaction())

    assert response.json()["code"] == "invalid_receipt"


async def test_store_outage_is_reported_as_retryable(submit_receipt, apple_store):
    apple_store.response_status_code = 500

    response = await submit_receipt("apple", apple_store.sign_transaction())

    assert get_error(response) == (503, "store_unavailable")


async def test_refund_notification_ends_access(
    submit_receipt, get_tier_and_status, apple_store, anonymous_client
):
    await submit_receipt("apple", apple_store.sign_transaction())
    apple_store.status = 5

    await anonymous_client.post(NOTIFICATION_PATH, json=apple_store.build_notification())

    assert await get_tier_and_status() == ("none", "expired")


async def test_notification_grants_a_purchase_that_the_app_did_not_submit(
    get_tier_and_status, apple_store, anonymous_client
):
    await anonymous_client.post(NOTIFICATION_PATH, json=apple_store.build_notification())

    assert await get_tier_and_status() == ("worklife", "active")


async def test_forged_notification_is_refused(apple_store, anonymous_client):
    body = apple_store.build_notification(FORGED_LEAF)

    response = await anonymous_client.post(NOTIFICATION_PATH, json=body)

    assert response.status_code == 422
