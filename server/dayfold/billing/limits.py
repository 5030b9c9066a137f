"""What each tier includes."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select

from dayfold.billing.errors import SchedulingLimitError, TeamLimitError
from dayfold.billing.models import Subscription
from dayfold.context import Context
from dayfold.integrations.app_stores.protocol import Tier


@dataclass(frozen=True)
class TierLimits:
    max_account_count: int
    # None means unlimited.
    monthly_draft_count: int | None
    has_scheduling: bool = False
    has_teams: bool = False


LIMITS_BY_TIER = {
    Tier.NONE: TierLimits(max_account_count=1, monthly_draft_count=20),
    Tier.STARTER: TierLimits(max_account_count=2, monthly_draft_count=None),
    Tier.WORKLIFE: TierLimits(
        max_account_count=2, monthly_draft_count=None, has_scheduling=True, has_teams=True
    ),
}

ENTITLING_SUBSCRIPTION_QUERY = (
    select(Subscription)
    .where(
        Subscription.user_id == bindparam("user_id"),
        Subscription.access_expires_at > bindparam("now"),
    )
    .order_by((Subscription.tier == Tier.WORKLIFE).desc(), Subscription.access_expires_at.desc())
    .limit(1)
)


async def find_entitling_subscription(context: Context, user_id: UUID) -> Subscription | None:
    """Return the subscription with the highest tier among those that grant access now."""
    parameters = {"user_id": user_id, "now": context.get_now()}
    return await context.session.scalar(ENTITLING_SUBSCRIPTION_QUERY, parameters)


async def get_limits(context: Context, user_id: UUID) -> TierLimits:
    subscription = await find_entitling_subscription(context, user_id)
    return LIMITS_BY_TIER[subscription.tier if subscription else Tier.NONE]


async def require_scheduling(context: Context, user_id: UUID) -> None:
    if not (await get_limits(context, user_id)).has_scheduling:
        raise SchedulingLimitError(f"Scheduling requires the {Tier.WORKLIFE} tier")


async def require_teams(context: Context, user_id: UUID) -> None:
    if not (await get_limits(context, user_id)).has_teams:
        raise TeamLimitError(f"Teams require the {Tier.WORKLIFE} tier")
