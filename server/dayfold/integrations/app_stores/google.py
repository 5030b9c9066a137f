import re
from collections.abc import Callable
from datetime import datetime, timedelta

import httpx2
import jwt

from dayfold.integrations.app_stores.google_payloads import (
    AccessToken,
    DeveloperNotification,
    LineItem,
    PushBody,
    SubscriptionPurchase,
)
from dayfold.integrations.app_stores.payloads import send_store_request
from dayfold.integrations.app_stores.protocol import (
    PLANS,
    Purchase,
    PurchasePendingError,
    StoreUnavailableError,
    StoreVerificationError,
    SubscriptionStatus,
)
from dayfold.integrations.app_stores.settings import GoogleStoreSettings
from dayfold.integrations.identity.google import GOOGLE_ISSUERS, GOOGLE_JWKS_URL, GOOGLE_TOKEN_URL
from dayfold.integrations.identity.id_tokens import IdTokenVerifier
from dayfold.integrations.identity.protocol import InvalidIdTokenError
from dayfold.integrations.provider_errors import TransientProviderError

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"
API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
ASSERTION_LIFETIME = timedelta(minutes=5)
TOKEN_EXPIRY_MARGIN = timedelta(minutes=1)
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]*", re.ASCII)

PLANS_BY_PRODUCT = {(plan.tier.value, plan.period.value): plan for plan in PLANS}
STATUSES_BY_STATE = {
    "ACTIVE": SubscriptionStatus.ACTIVE,
    "CANCELED": SubscriptionStatus.CANCELLED,
    "IN_GRACE_PERIOD": SubscriptionStatus.PAST_DUE,
    "ON_HOLD": SubscriptionStatus.PAST_DUE,
    "PAUSED": SubscriptionStatus.EXPIRED,
    "EXPIRED": SubscriptionStatus.EXPIRED,
}
STATES_WITH_ACCESS = {"ACTIVE", "CANCELED", "IN_GRACE_PERIOD"}


class GoogleReceiptVerifier:
    def __init__(
        self,
        settings: GoogleStoreSettings,
        http_client: httpx2.AsyncClient,
        get_now: Callable[[], datetime],
    ) -> None:
        self._settings = settings
        self._private_key = jwt.Key.load(settings.private_key.get_secret_value(), "RS256")
        self._http_client = http_client
        self._get_now = get_now
        self._id_token_verifier = IdTokenVerifier(
            GOOGLE_JWKS_URL, settings.notification_audience, http_client, get_now
        )
        self._access_token = ""
        self._access_token_expires_at: datetime | None = None

    async def verify_receipt(self, receipt: str) -> Purchase:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(receipt):
            raise StoreVerificationError("receipt is not a Play purchase token")
        return await self.fetch_purchase(receipt)

    async def fetch_purchase(self, purchase_id: str) -> Purchase:
        content = await self._call_api("GET", f"subscriptionsv2/tokens/{purchase_id}")
        return _build_purchase(purchase_id, SubscriptionPurchase.parse_json(content))

    async def verify_notification(self, body: bytes, authorization: str | None) -> str | None:
        await self._verify_push_token((authorization or "").removeprefix("Bearer "))
        notification = DeveloperNotification.parse_json(PushBody.parse_json(body).message.data)
        change = notification.subscription_notification or notification.voided_purchase_notification
        return change.purchase_token if change else None

    async def acknowledge_purchase(self, purchase: Purchase) -> None:
        if purchase.needs_acknowledgement:
            path = f"subscriptions/{purchase.plan.tier}/tokens/{purchase.id}:acknowledge"
            await self._call_api("POST", path)

    async def _verify_push_token(self, token: str) -> None:
        try:
            claims = await self._id_token_verifier.verify_token(token)
        except InvalidIdTokenError as error:
            raise StoreVerificationError(str(error)) from error
        except TransientProviderError as error:
            raise StoreUnavailableError(str(error)) from error
        is_expected_sender = claims.email == self._settings.service_account_email
        if not (claims.iss in GOOGLE_ISSUERS and claims.email_verified and is_expected_sender):
            raise StoreVerificationError("The push token does not name service_account_email")

    async def _call_api(self, method: str, path: str) -> bytes:
        request = self._http_client.build_request(
            method,
            f"{API_URL}/applications/{self._settings.package_name}/purchases/{path}",
            headers={"Authorization": f"Bearer {await self._get_access_token()}"},
        )
        return await send_store_request(self._http_client, request)

    async def _get_access_token(self) -> str:
        now = self._get_now()
        if self._access_token_expires_at is None or self._access_token_expires_at <= now:
            token = await self._fetch_access_token(now)
            lifetime = timedelta(seconds=token.expires_in) - TOKEN_EXPIRY_MARGIN
            self._access_token = token.access_token
            self._access_token_expires_at = now + lifetime
        return self._access_token

    async def _fetch_access_token(self, now: datetime) -> AccessToken:
        claims = {
            "iss": self._settings.service_account_email,
            "scope": API_SCOPE,
            "aud": GOOGLE_TOKEN_URL,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        form = {
            "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "assertion": jwt.encode(claims, self._private_key),
        }
        request = self._http_client.build_request("POST", GOOGLE_TOKEN_URL, data=form)
        try:
            return AccessToken.parse_json(await send_store_request(self._http_client, request))
        except StoreVerificationError as error:
            # Rejected credentials say nothing about the purchase, so the app must keep it.
            raise StoreUnavailableError(f"The service account was rejected: {error}") from error


def _build_purchase(purchase_token: str, subscription: SubscriptionPurchase) -> Purchase:
    state = subscription.subscription_state.removeprefix("SUBSCRIPTION_STATE_")
    item = _find_owned_item(subscription.line_items)
    if state not in STATUSES_BY_STATE or item is None:
        raise PurchasePendingError(f"The subscription has no paid item in state {state}")
    product = (item.product_id, item.offer_details.base_plan_id)
    if product not in PLANS_BY_PRODUCT:
        raise StoreVerificationError(f"Unknown productId and basePlanId {product}")
    is_trial = state == "ACTIVE" and item.offer_phase.free_trial is not None
    return Purchase(
        id=purchase_token,
        plan=PLANS_BY_PRODUCT[product],
        status=SubscriptionStatus.TRIAL if is_trial else STATUSES_BY_STATE[state],
        access_expires_at=item.expiry_time if state in STATES_WITH_ACCESS else None,
        account_token=subscription.account_token,
        replaced_purchase_id=subscription.linked_purchase_token,
        needs_acknowledgement=(
            state in STATES_WITH_ACCESS
            and subscription.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
        ),
    )


def _find_owned_item(items: list[LineItem]) -> LineItem | None:
    """Return the paid item that expires last; a deferred plan change lists both plans."""
    items_by_expiry = {
        item.expiry_time: item
        for item in items
        if item.expiry_time and item.latest_successful_order_id
    }
    return items_by_expiry[max(items_by_expiry)] if items_by_expiry else None
