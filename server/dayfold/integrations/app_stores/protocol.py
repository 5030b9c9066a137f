from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID


class Tier(StrEnum):
    NONE = "none"
    STARTER = "starter"
    WORKLIFE = "worklife"


class BillingPeriod(StrEnum):
    MONTH = "month"
    YEAR = "year"


class SubscriptionStatus(StrEnum):
    ACTIVE = "active"
    TRIAL = "trial"
    PAST_DUE = "past_due"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


@dataclass(frozen=True)
class Plan:
    tier: Tier
    period: BillingPeriod


PLANS = [Plan(tier, period) for tier in (Tier.STARTER, Tier.WORKLIFE) for period in BillingPeriod]


@dataclass(frozen=True)
class Purchase:
    """The current state of a subscription, as its store reports it."""

    # Stable across renewals.
    id: str
    plan: Plan
    status: SubscriptionStatus
    # None when the purchase grants no access, as after a refund.
    access_expires_at: datetime | None
    account_token: UUID | None
    replaced_purchase_id: str | None = None
    needs_acknowledgement: bool = False


class StoreError(Exception):
    pass


class StoreVerificationError(StoreError):
    """A receipt or notification is malformed, forged, unknown or for another app."""


class PurchasePendingError(StoreError):
    """The store has not collected the first payment."""


class StoreUnavailableError(StoreError):
    """The store's API gave no usable answer; a retry may succeed."""


class ReceiptVerifier(Protocol):
    async def verify_receipt(self, receipt: str) -> Purchase:
        """Return the current state of the purchase that the app's `receipt` names."""

    async def fetch_purchase(self, purchase_id: str) -> Purchase: ...

    async def verify_notification(self, body: bytes, authorization: str | None) -> str | None:
        """Authenticate a store notification and return its purchase ID, if it has one."""

    async def acknowledge_purchase(self, purchase: Purchase) -> None:
        """Tell the store that the entitlement has been stored."""
