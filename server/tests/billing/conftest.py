import httpx2
import pytest

from dayfold.integrations.app_stores.apple import AppleReceiptVerifier
from dayfold.integrations.app_stores.google import GoogleReceiptVerifier
from tests.support.store_stubs import (
    APPLE_ROOT,
    APPLE_SETTINGS,
    GOOGLE_SETTINGS,
    AppleStoreStub,
    PlayStoreStub,
)


def create_stub_client(store):
    return httpx2.AsyncClient(transport=httpx2.MockTransport(store.handle_request))


@pytest.fixture
def apple_store(runtime, clock, user):
    store = AppleStoreStub(user.id)
    runtime.integrations.receipt_verifiers["apple"] = AppleReceiptVerifier(
        APPLE_SETTINGS, create_stub_client(store), clock.get_now, APPLE_ROOT.fingerprint
    )
    return store


@pytest.fixture
def play_store(runtime, clock, user):
    store = PlayStoreStub(user.id)
    runtime.integrations.receipt_verifiers["google"] = GoogleReceiptVerifier(
        GOOGLE_SETTINGS, create_stub_client(store), clock.get_now
    )
    return store


@pytest.fixture
def submit_receipt(client):
    async def post_receipt(store, receipt, client=client):
        body = {"store": store, "receipt": receipt}
        return await client.post("/subscription/receipts", json=body)

    return post_receipt


@pytest.fixture
def get_tier_and_status(client):
    async def get_subscription_state(client=client):
        subscription = (await client.get("/subscription")).json()
        return subscription["tier"], subscription["status"]

    return get_subscription_state
