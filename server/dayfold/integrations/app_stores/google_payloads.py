"""The fields of Google Play's payloads that Dayfold reads."""

from typing import Any
from uuid import UUID

from pydantic import AwareDatetime, Base64Bytes, Field

from dayfold.integrations.app_stores.payloads import StorePayload


class AccessToken(StorePayload):
    access_token: str = Field(alias="access_token")
    expires_in: int = Field(alias="expires_in")


class AccountIdentifiers(StorePayload):
    obfuscated_external_account_id: UUID | None = None


class OutOfAppPurchaseContext(StorePayload):
    expired_external_account_identifiers: AccountIdentifiers = AccountIdentifiers()


class OfferDetails(StorePayload):
    base_plan_id: str


class OfferPhase(StorePayload):
    free_trial: dict[str, Any] | None = None


class LineItem(StorePayload):
    product_id: str
    offer_details: OfferDetails
    offer_phase: OfferPhase = OfferPhase()
    expiry_time: AwareDatetime | None = None
    latest_successful_order_id: str | None = None


class SubscriptionPurchase(StorePayload):
    subscription_state: str
    acknowledgement_state: str
    line_items: list[LineItem]
    linked_purchase_token: str | None = None
    external_account_identifiers: AccountIdentifiers | None = None
    out_of_app_purchase_context: OutOfAppPurchaseContext = OutOfAppPurchaseContext()

    @property
    def account_token(self) -> UUID | None:
        identifiers = (
            self.external_account_identifiers
            or self.out_of_app_purchase_context.expired_external_account_identifiers
        )
        return identifiers.obfuscated_external_account_id


class PushMessage(StorePayload):
    data: Base64Bytes


class PushBody(StorePayload):
    message: PushMessage


class PurchaseNotification(StorePayload):
    purchase_token: str


class DeveloperNotification(StorePayload):
    subscription_notification: PurchaseNotification | None = None
    voided_purchase_notification: PurchaseNotification | None = None
