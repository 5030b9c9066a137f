"""Storage of verified purchases and their binding to users."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from dayfold.billing.models import Subscription
from dayfold.changes import Topic
from dayfold.context import Context
from dayfold.integrations.app_stores.protocol import Purchase, SubscriptionStatus
from dayfold.users.jobs import REFRESH_PROPOSALS
from dayfold.users.models import User

REFRESH_INTERVAL = timedelta(days=1)
TIER_DEPENDENT_TOPICS = (
    Topic.SUBSCRIPTION,
    Topic.ACCOUNTS,
    Topic.AGENTS,
    Topic.INBOX,
    Topic.DRAFTS,
    Topic.DAY,
)


async def find_owner_id(context: Context, store: str, purchase: Purchase) -> UUID | None:
    """Return the buyer or, if the buyer's account was deleted, the user who restored it."""
    user_ids = select(User.id).where(User.deleted_at.is_(None))
    buyer_id = await context.session.scalar(user_ids.where(User.id == purchase.account_token))
    return buyer_id or await context.session.scalar(
        user_ids.join(Subscription).where(
            Subscription.store == store,
            Subscription.purchase_id.in_([purchase.id, purchase.replaced_purchase_id]),
        )
    )


async def store_purchase(
    context: Context, user_id: UUID, store: str, purchase: Purchase, verified_at: datetime
) -> None:
    """Store `purchase`, unless the row holds an answer that was requested after `verified_at`."""
    values = {
        "user_id": user_id,
        "tier": purchase.plan.tier,
        "period": purchase.plan.period,
        "status": purchase.status,
        "access_expires_at": purchase.access_expires_at,
        "refresh_due_at": _calculate_refresh_time(purchase, verified_at),
        "verified_at": verified_at,
    }
    await context.session.execute(
        insert(Subscription)
        .values(store=store, purchase_id=purchase.id, **values)
        .on_conflict_do_update(
            index_elements=[Subscription.store, Subscription.purchase_id],
            set_=values,
            where=(Subscription.verified_at <= verified_at) & ~Subscription.is_replaced,
        )
    )
    if purchase.replaced_purchase_id:
        await _mark_replaced(context, store, purchase.replaced_purchase_id)
    context.enqueue_job(REFRESH_PROPOSALS, user_id)
    for topic in TIER_DEPENDENT_TOPICS:
        context.publish_change(user_id, topic)


async def _mark_replaced(context: Context, store: str, purchase_id: str) -> None:
    await context.session.execute(
        update(Subscription)
        .where(Subscription.store == store, Subscription.purchase_id == purchase_id)
        .values(
            is_replaced=True,
            status=SubscriptionStatus.EXPIRED,
            access_expires_at=None,
            refresh_due_at=None,
        )
    )


def _calculate_refresh_time(purchase: Purchase, verified_at: datetime) -> datetime | None:
    if purchase.status is SubscriptionStatus.EXPIRED:
        return None
    next_refresh_at = verified_at + REFRESH_INTERVAL
    if purchase.access_expires_at and purchase.access_expires_at > verified_at:
        return min(next_refresh_at, purchase.access_expires_at)
    return next_refresh_at
