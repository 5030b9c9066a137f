from uuid import UUID

from sqlalchemy import select

from dayfold.billing.limits import LIMITS_BY_TIER, find_entitling_subscription
from dayfold.billing.models import Subscription
from dayfold.billing.schemas import SubscriptionResponse, TierLimitsResponse
from dayfold.context import Context
from dayfold.integrations.app_stores.protocol import SubscriptionStatus, Tier

RENEWING_STATUSES = (SubscriptionStatus.ACTIVE, SubscriptionStatus.TRIAL)


async def get_subscription(context: Context, user_id: UUID) -> SubscriptionResponse:
    subscription = await find_entitling_subscription(context, user_id)
    if subscription is None:
        return await _get_free_subscription(context, user_id)
    is_renewing = subscription.status in RENEWING_STATUSES
    return SubscriptionResponse(
        tier=subscription.tier,
        period=subscription.period,
        status=subscription.status,
        store=subscription.store,
        renews_at=subscription.access_expires_at if is_renewing else None,
        access_expires_at=subscription.access_expires_at,
        account_token=user_id,
        limits=TierLimitsResponse.model_validate(LIMITS_BY_TIER[subscription.tier]),
    )


async def _get_free_subscription(context: Context, user_id: UUID) -> SubscriptionResponse:
    lapsed = await context.session.scalar(
        select(Subscription)
        .where(Subscription.user_id == user_id, ~Subscription.is_replaced)
        .order_by(Subscription.verified_at.desc())
        .limit(1)
    )
    return SubscriptionResponse(
        tier=Tier.NONE,
        period=lapsed.period if lapsed else None,
        status=_get_lapsed_status(lapsed) if lapsed else None,
        store=lapsed.store if lapsed else None,
        renews_at=None,
        access_expires_at=None,
        account_token=user_id,
        limits=TierLimitsResponse.model_validate(LIMITS_BY_TIER[Tier.NONE]),
    )


def _get_lapsed_status(subscription: Subscription) -> SubscriptionStatus:
    """Access can end before the next refresh updates the stored status."""
    if subscription.status is SubscriptionStatus.PAST_DUE:
        return SubscriptionStatus.PAST_DUE
    return SubscriptionStatus.EXPIRED
