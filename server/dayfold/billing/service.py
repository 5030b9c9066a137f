"""Receipts, store notifications and periodic refreshes.

Each of them only names a purchase. Its state is always read from the store, so repeated and
reordered notifications are harmless.
"""

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import update

from dayfold.billing.errors import (
    BillingUnavailableError,
    InvalidReceiptError,
    PaymentPendingError,
    PurchaseOwnershipError,
)
from dayfold.billing.jobs import REFRESH_SUBSCRIPTION
from dayfold.billing.models import Subscription
from dayfold.billing.purchases import find_owner_id, store_purchase
from dayfold.context import Context
from dayfold.integrations.app_stores.protocol import (
    Purchase,
    PurchasePendingError,
    ReceiptVerifier,
    StoreError,
    StoreUnavailableError,
    StoreVerificationError,
)
from dayfold.rate_limits import RateLimit, enforce_rate_limit

RECEIPT_RATE_LIMIT = RateLimit("receipts", max_count=60, window_seconds=3600)
REFRESH_RETRY_DELAY = timedelta(minutes=30)

logger = structlog.get_logger()


async def submit_receipt(context: Context, user_id: UUID, store: str, receipt: str) -> None:
    await enforce_rate_limit(context, RECEIPT_RATE_LIMIT, str(user_id))
    await context.commit()
    requested_at = context.get_now()
    with _translate_store_errors():
        purchase = await _get_verifier(context, store).verify_receipt(receipt)
        if await find_owner_id(context, store, purchase) not in (None, user_id):
            raise PurchaseOwnershipError("receipt names a purchase that is bound to another user")
        await _apply_purchase(context, user_id, store, purchase, requested_at)


async def handle_notification(
    context: Context, store: str, body: bytes, authorization: str | None
) -> None:
    verifier = _get_verifier(context, store)
    requested_at = context.get_now()
    # The store notifies again when a pending payment completes.
    with _translate_store_errors(), suppress(PurchasePendingError):
        purchase_id = await verifier.verify_notification(body, authorization)
        if purchase_id is None:
            return
        purchase = await verifier.fetch_purchase(purchase_id)
        if owner_id := await find_owner_id(context, store, purchase):
            await _apply_purchase(context, owner_id, store, purchase, requested_at)


async def enqueue_subscription_refreshes(context: Context) -> None:
    now = context.get_now()
    subscription_ids = await context.session.scalars(
        update(Subscription)
        .where(Subscription.refresh_due_at <= now)
        .values(refresh_due_at=now + REFRESH_RETRY_DELAY)
        .returning(Subscription.id)
    )
    for subscription_id in subscription_ids:
        context.enqueue_job(REFRESH_SUBSCRIPTION, subscription_id)


async def refresh_subscription(context: Context, subscription_id: UUID) -> None:
    subscription = await context.session.get(Subscription, subscription_id)
    if subscription is None:
        return
    await context.commit()
    store = subscription.store
    requested_at = context.get_now()
    try:
        purchase = await _get_verifier(context, store).fetch_purchase(subscription.purchase_id)
        if owner_id := await find_owner_id(context, store, purchase):
            await _apply_purchase(context, owner_id, store, purchase, requested_at)
    except StoreError as error:
        logger.warning("refresh_failed", subscription_id=str(subscription_id), reason=str(error))
        if isinstance(error, StoreVerificationError):
            _schedule_last_refresh(subscription, requested_at)


def _schedule_last_refresh(subscription: Subscription, now: datetime) -> None:
    """Ask about a purchase that the store does not know only once more, when its access ends."""
    expires_at = subscription.access_expires_at
    subscription.refresh_due_at = expires_at if expires_at and expires_at > now else None


async def _apply_purchase(
    context: Context, user_id: UUID, store: str, purchase: Purchase, requested_at: datetime
) -> None:
    await store_purchase(context, user_id, store, purchase, requested_at)
    await context.commit()
    await _get_verifier(context, store).acknowledge_purchase(purchase)


def _get_verifier(context: Context, store: str) -> ReceiptVerifier:
    if store not in context.integrations.receipt_verifiers:
        raise InvalidReceiptError(f"store must name a configured store, got {store!r}")
    return context.integrations.receipt_verifiers[store]


@contextmanager
def _translate_store_errors() -> Iterator[None]:
    try:
        yield
    except StoreVerificationError as error:
        raise InvalidReceiptError(str(error)) from error
    except PurchasePendingError as error:
        raise PaymentPendingError(str(error)) from error
    except StoreUnavailableError as error:
        logger.warning("store_unavailable", reason=str(error))
        raise BillingUnavailableError(str(error)) from error
