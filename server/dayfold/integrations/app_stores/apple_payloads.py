"""The fields of the App Store's payloads that Dayfold reads."""

from enum import IntEnum
from typing import Literal
from uuid import UUID

from pydantic import AwareDatetime

from dayfold.integrations.app_stores.payloads import StorePayload


class AppleStatus(IntEnum):
    ACTIVE = 1
    EXPIRED = 2
    BILLING_RETRY = 3
    GRACE_PERIOD = 4
    REVOKED = 5


class Transaction(StorePayload):
    bundle_id: str
    environment: Literal["Production", "Sandbox"]
    original_transaction_id: str
    product_id: str
    expires_date: AwareDatetime
    app_account_token: UUID | None = None
    revocation_date: AwareDatetime | None = None
    offer_discount_type: str | None = None

    @property
    def purchase_id(self) -> str:
        # Each environment has its own API host and its own transaction IDs.
        return f"{self.environment}:{self.original_transaction_id}"


class RenewalInfo(StorePayload):
    auto_renew_status: bool
    grace_period_expires_date: AwareDatetime | None = None


class LastTransaction(StorePayload):
    original_transaction_id: str
    status: AppleStatus
    signed_transaction_info: str
    signed_renewal_info: str


class SubscriptionGroup(StorePayload):
    last_transactions: list[LastTransaction]


class StatusResponse(StorePayload):
    data: list[SubscriptionGroup]


class NotificationBody(StorePayload):
    signed_payload: str


class NotificationData(StorePayload):
    signed_transaction_info: str | None = None


class Notification(StorePayload):
    data: NotificationData = NotificationData()
