"""Verifier for the receipts of the app's fake store. Only the dev entry point registers it."""

from collections.abc import Callable
from datetime import datetime, timedelta
from uuid import UUID

from dayfold.integrations.app_stores.protocol import (
    PLANS,
    BillingPeriod,
    Purchase,
    StoreVerificationError,
    SubscriptionStatus,
)

PLANS_BY_RECEIPT_PREFIX = {f"fake:{plan.tier}:{plan.period}": plan for plan in PLANS}
PERIOD_DURATIONS = {
    BillingPeriod.MONTH: timedelta(days=30),
    BillingPeriod.YEAR: timedelta(days=365),
}


class FakeReceiptVerifier:
    """Accepts `fake:<tier>:<period>:<accountToken>` and grants one period, without renewal."""

    def __init__(self, get_now: Callable[[], datetime]) -> None:
        self._get_now = get_now

    async def verify_receipt(self, receipt: str) -> Purchase:
        prefix, _, account_token_text = receipt.rpartition(":")
        try:
            plan = PLANS_BY_RECEIPT_PREFIX[prefix]
            account_token = UUID(account_token_text)
        except (KeyError, ValueError) as error:
            raise StoreVerificationError(
                "receipt must have the form fake:<tier>:<period>:<accountToken>"
            ) from error
        return Purchase(
            # One ID for each account, so that another plan replaces the current one.
            id=str(account_token),
            plan=plan,
            status=SubscriptionStatus.ACTIVE,
            access_expires_at=self._get_now() + PERIOD_DURATIONS[plan.period],
            account_token=account_token,
        )

    async def fetch_purchase(self, purchase_id: str) -> Purchase:
        raise StoreVerificationError("The fake store keeps no purchases")

    async def verify_notification(self, body: bytes, authorization: str | None) -> str | None:
        raise StoreVerificationError("The fake store sends no notifications")

    async def acknowledge_purchase(self, purchase: Purchase) -> None:
        """Do nothing: the fake store needs no acknowledgement."""
