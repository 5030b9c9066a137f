from dayfold.briefs.matters import list_matters, load_stored_matters
from dayfold.briefs.models import Brief
from dayfold.briefs.schemas import BriefResponse, BriefStatus
from dayfold.briefs.sections import (
    find_free_time,
    list_next_items,
    list_remaining_events,
    list_waiting_items,
)
from dayfold.briefs.service import get_scheduled_time
from dayfold.context import Context
from dayfold.local_time import get_local_date
from dayfold.scheduling.schemas import TimeRangeResponse
from dayfold.users.models import User


async def build_brief_response(context: Context, user: User, brief: Brief) -> BriefResponse:
    stored_matters = await load_stored_matters(context, brief)
    matters = await list_matters(context, user, stored_matters)
    open_thread_ids = {matter.thread_id for matter in matters if not matter.is_done}
    waiting = await list_waiting_items(context, user)
    events = await list_remaining_events(context, user, brief.date)
    free_time = find_free_time(context, user, brief.date, events)
    return BriefResponse(
        status=BriefStatus.READY,
        id=brief.id,
        date=brief.date,
        scheduled_at=get_scheduled_time(brief.date, user.brief_hour, user.zone),
        generated_at=brief.generated_at,
        summary=brief.summary,
        is_outdated=open_thread_ids != set(stored_matters) or len(waiting) != brief.waiting_count,
        free_time=TimeRangeResponse.model_validate(free_time) if free_time else None,
        matters=matters,
        waiting=waiting,
        next=await list_next_items(context, user, brief.date, events),
    )


def build_pending_response(context: Context, user: User) -> BriefResponse:
    now = context.get_now()
    today = get_local_date(now, user.zone)
    scheduled_at = get_scheduled_time(today, user.brief_hour, user.zone)
    return BriefResponse(
        status=BriefStatus.SCHEDULED if now < scheduled_at else BriefStatus.PREPARING,
        id=None,
        date=today,
        scheduled_at=scheduled_at,
        generated_at=None,
        summary=None,
        is_outdated=False,
        free_time=None,
        matters=[],
        waiting=[],
        next=[],
    )
