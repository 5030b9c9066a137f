from collections.abc import Callable
from datetime import datetime, timedelta

import httpx2
import jwt

from dayfold.integrations.app_stores.apple_payloads import (
    AppleStatus,
    LastTransaction,
    Notification,
    NotificationBody,
    RenewalInfo,
    StatusResponse,
    Transaction,
)
from dayfold.integrations.app_stores.apple_signatures import APPLE_ROOT_CA_G3_SHA256, verify_jws
from dayfold.integrations.app_stores.payloads import send_store_request
from dayfold.integrations.app_stores.protocol import (
    PLANS,
    Purchase,
    StoreVerificationError,
    SubscriptionStatus,
)
from dayfold.integrations.app_stores.settings import AppleStoreSettings

API_URLS = {
    "Production": "https://api.storekit.apple.com",
    "Sandbox": "https://api.storekit-sandbox.apple.com",
}
API_TOKEN_LIFETIME = timedelta(minutes=5)
PLANS_BY_PRODUCT_ID = {f"app.dayfold.{plan.tier}.{plan.period}": plan for plan in PLANS}


class AppleReceiptVerifier:
    def __init__(
        self,
        settings: AppleStoreSettings,
        http_client: httpx2.AsyncClient,
        get_now: Callable[[], datetime],
        root_fingerprint: str = APPLE_ROOT_CA_G3_SHA256,
    ) -> None:
        self._settings = settings
        self._private_key = jwt.Key.load(settings.private_key.get_secret_value(), "ES256")
        self._http_client = http_client
        self._get_now = get_now
        self._root_fingerprint = root_fingerprint

    async def verify_receipt(self, receipt: str) -> Purchase:
        # A signed transaction stays valid after a refund or upgrade, so only its ID is used.
        return await self.fetch_purchase(self._decode_transaction(receipt).purchase_id)

    async def fetch_purchase(self, purchase_id: str) -> Purchase:
        environment, transaction_id = purchase_id.split(":")
        request = self._http_client.build_request(
            "GET",
            f"{API_URLS[environment]}/inApps/v1/subscriptions/{transaction_id}",
            headers={"Authorization": f"Bearer {self._sign_api_token()}"},
        )
        response = StatusResponse.parse_json(await send_store_request(self._http_client, request))
        for group in response.data:
            for last_transaction in group.last_transactions:
                if last_transaction.original_transaction_id == transaction_id:
                    return self._build_purchase(last_transaction)
        raise StoreVerificationError(f"Transaction {transaction_id} has no subscription status")

    async def verify_notification(self, body: bytes, authorization: str | None) -> str | None:
        signed_payload = NotificationBody.parse_json(body).signed_payload
        notification = Notification.parse_json(verify_jws(signed_payload, self._root_fingerprint))
        if notification.data.signed_transaction_info is None:
            return None
        return self._decode_transaction(notification.data.signed_transaction_info).purchase_id

    async def acknowledge_purchase(self, purchase: Purchase) -> None:
        """Do nothing: StoreKit transactions are finished on the device."""

    def _decode_transaction(self, jws: str) -> Transaction:
        transaction = Transaction.parse_json(verify_jws(jws, self._root_fingerprint))
        if transaction.bundle_id != self._settings.bundle_id:
            raise StoreVerificationError(f"Unexpected bundleId {transaction.bundle_id}")
        if transaction.product_id not in PLANS_BY_PRODUCT_ID:
            raise StoreVerificationError(f"Unknown productId {transaction.product_id}")
        return transaction

    def _build_purchase(self, last_transaction: LastTransaction) -> Purchase:
        transaction = self._decode_transaction(last_transaction.signed_transaction_info)
        renewal = RenewalInfo.parse_json(
            verify_jws(last_transaction.signed_renewal_info, self._root_fingerprint)
        )
        status, access_expires_at = _map_status(last_transaction.status, transaction, renewal)
        return Purchase(
            id=transaction.purchase_id,
            plan=PLANS_BY_PRODUCT_ID[transaction.product_id],
            status=status,
            access_expires_at=access_expires_at,
            account_token=transaction.app_account_token,
        )

    def _sign_api_token(self) -> str:
        now = self._get_now()
        claims = {
            "iss": self._settings.issuer_id,
            "aud": "appstoreconnect-v1",
            "bid": self._settings.bundle_id,
            "iat": now,
            "exp": now + API_TOKEN_LIFETIME,
        }
        return jwt.encode(claims, self._private_key, headers={"kid": self._settings.key_id})


def _map_status(
    status: AppleStatus, transaction: Transaction, renewal: RenewalInfo
) -> tuple[SubscriptionStatus, datetime | None]:
    """Return the subscription status and the time at which access ends."""
    if transaction.revocation_date or status in (AppleStatus.EXPIRED, AppleStatus.REVOKED):
        return SubscriptionStatus.EXPIRED, None
    if status is AppleStatus.BILLING_RETRY:
        return SubscriptionStatus.PAST_DUE, None
    if status is AppleStatus.GRACE_PERIOD:
        return SubscriptionStatus.PAST_DUE, renewal.grace_period_expires_date
    if not renewal.auto_renew_status:
        return SubscriptionStatus.CANCELLED, transaction.expires_date
    if transaction.offer_discount_type == "FREE_TRIAL":
        return SubscriptionStatus.TRIAL, transaction.expires_date
    return SubscriptionStatus.ACTIVE, transaction.expires_date
