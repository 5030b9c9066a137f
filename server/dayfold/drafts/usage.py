"""The monthly allowance of AI drafts."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, func, or_, select, update

from dayfold.billing.errors import DraftLimitError
from dayfold.billing.limits import get_limits
from dayfold.context import Context
from dayfold.drafts.models import DraftGeneration
from dayfold.drafts.schemas import DraftUsageResponse
from dayfold.local_time import get_day_start, get_local_date
from dayfold.users.models import User
from dayfold.users.service import lock_user

# Longer than the timeout of a generation job.
RESERVATION_LIFETIME = timedelta(minutes=3)


async def load_usage(context: Context, user: User) -> DraftUsageResponse:
    now = context.get_now()
    month_start, month_end = _get_month_bounds(now, user)
    used_count = await context.session.scalar(
        select(func.count()).where(
            DraftGeneration.user_id == user.id,
            DraftGeneration.created_at >= month_start,
            or_(DraftGeneration.expires_at.is_(None), DraftGeneration.expires_at > now),
        )
    )
    limits = await get_limits(context, user.id)
    return DraftUsageResponse(
        used_count=used_count or 0, limit=limits.monthly_draft_count, resets_at=month_end
    )


def is_exhausted(usage: DraftUsageResponse) -> bool:
    return usage.limit is not None and usage.used_count >= usage.limit


async def reserve_generation(context: Context, user: User) -> DraftGeneration:
    """Count one draft before its AI call, so that concurrent calls cannot exceed the limit."""
    await lock_user(context, user.id)
    usage = await load_usage(context, user)
    if is_exhausted(usage):
        raise DraftLimitError(f"The tier allows {usage.limit} AI drafts per month")
    now = context.get_now()
    generation = DraftGeneration(
        user_id=user.id, created_at=now, expires_at=now + RESERVATION_LIFETIME
    )
    context.session.add(generation)
    await context.session.flush()
    return generation


async def confirm_generation(context: Context, generation_id: UUID) -> None:
    await context.session.execute(
        update(DraftGeneration).where(DraftGeneration.id == generation_id).values(expires_at=None)
    )


async def release_generation(context: Context, generation_id: UUID) -> None:
    await context.session.execute(
        delete(DraftGeneration).where(DraftGeneration.id == generation_id)
    )


def _get_month_bounds(now: datetime, user: User) -> tuple[datetime, datetime]:
    first_day = get_local_date(now, user.zone).replace(day=1)
    next_first_day = (first_day + timedelta(days=31)).replace(day=1)
    return get_day_start(first_day, user.zone), get_day_start(next_first_day, user.zone)
