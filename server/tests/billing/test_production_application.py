"""The application with the integrations that the production entry point builds."""

from uuid import uuid4

import httpx2
import pytest

from dayfold.integrations.app_stores.settings import AppStoreSettings
from dayfold.runtime import build_integrations
from tests.support.store_stubs import APPLE_SETTINGS, GOOGLE_SETTINGS, AppleStoreStub


@pytest.fixture
def confirming_store():
    """Confirms every purchase, so that only the verification of the receipt can refuse one."""
    return AppleStoreStub(account_token=uuid4())


@pytest.fixture
def integrations(settings, clock, redis, confirming_store):
    settings.app_stores = AppStoreSettings(apple=APPLE_SETTINGS, google=GOOGLE_SETTINGS)
    transport = httpx2.MockTransport(confirming_store.handle_request)
    return build_integrations(settings, clock, transport, redis)


@pytest.mark.parametrize("store", ["fake", "apple", "google"])
async def test_fake_receipt_is_refused(submit_receipt, user, store):
    response = await submit_receipt(store, f"fake:worklife:year:{user.id}")

    assert response.json()["code"] == "invalid_receipt"


async def test_receipt_that_does_not_chain_to_apples_root_is_refused(
    submit_receipt, confirming_store
):
    response = await submit_receipt("apple", confirming_store.sign_transaction())

    assert response.json()["code"] == "invalid_receipt"


@pytest.mark.parametrize("code", ["000000", "123456"])
async def test_sample_address_has_no_fixed_code(anonymous_client, code):
    body = {"email": "alex@northwind.example", "code": code}

    response = await anonymous_client.post("/auth/verify", json=body)

    assert response.json()["code"] == "expired_code"


async def test_sign_in_codes_cannot_be_read_over_http(anonymous_client):
    await anonymous_client.post("/auth/code", json={"email": "mia@example.com"})

    response = await anonymous_client.get("/control/sign-in-code?email=mia@example.com")

    assert response.status_code == 404
