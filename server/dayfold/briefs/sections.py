"""The Waiting and Next sections and the free time, as they stand now."""

from datetime import date, timedelta

from dayfold.briefs.schemas import (
    NextCommitmentItem,
    NextEventItem,
    NextItem,
    WaitingAction,
    WaitingItem,
)
from dayfold.calendars.schemas import EventResponse
from dayfold.calendars.time_ranges import get_duration, subtract_ranges
from dayfold.calendars.views import list_day_events
from dayfold.context import Context
from dayfold.integrations.calendar import TimeRange
from dayfold.local_time import get_day_start
from dayfold.memory.follow_ups import list_follow_ups
from dayfold.memory.models import CommitmentDirection, MemoryItem, MemoryKind
from dayfold.memory.queries import select_open_items
from dayfold.memory.schemas import MemoryItemResponse
from dayfold.scheduling.work_schedule import get_work_schedule
from dayfold.users.models import User

MAX_WAITING_COUNT = 50
MAX_UPCOMING_COMMITMENT_COUNT = 10
MAX_TOMORROW_EVENT_COUNT = 3
MIN_FREE_DURATION = timedelta(minutes=30)


async def list_waiting_items(context: Context, user: User) -> list[WaitingItem]:
    """List overdue commitments, the most recently due first, then unanswered questions."""
    follow_up_ids = {follow_up.id for follow_up in await list_follow_ups(context, user)}
    items = await context.session.scalars(
        select_open_items(user.id, MemoryKind.COMMITMENT, MemoryKind.QUESTION)
        .where((MemoryItem.due_at < context.get_now()) | MemoryItem.id.in_(follow_up_ids))
        .order_by(MemoryItem.due_at.desc().nulls_last(), MemoryItem.source_at.desc())
        .limit(MAX_WAITING_COUNT)
    )
    return [
        WaitingItem(
            **dict(MemoryItemResponse.model_validate(item)),
            action=WaitingAction.FOLLOW_UP if item.id in follow_up_ids else WaitingAction.COMPLETE,
        )
        for item in items
    ]


async def list_remaining_events(context: Context, user: User, day: date) -> list[EventResponse]:
    now = context.get_now()
    return [event for event in await list_day_events(context, user, day) if event.end > now]


async def list_next_items(
    context: Context, user: User, day: date, remaining_events: list[EventResponse]
) -> list[NextItem]:
    """List today's events, tomorrow's first once no timed one remains, then promises due soon."""
    tomorrow = day + timedelta(days=1)
    events = remaining_events
    if all(event.is_all_day for event in remaining_events):
        tomorrow_events = await list_day_events(context, user, tomorrow)
        new_events = [event for event in tomorrow_events if event not in remaining_events]
        events = remaining_events + new_events[:MAX_TOMORROW_EVENT_COUNT]
    commitments = await context.session.scalars(
        select_open_items(user.id, MemoryKind.COMMITMENT)
        .where(
            MemoryItem.direction == CommitmentDirection.OWED_BY_USER,
            MemoryItem.due_at >= context.get_now(),
            MemoryItem.due_at < get_day_start(tomorrow + timedelta(days=1), user.zone),
        )
        .order_by(MemoryItem.due_at, MemoryItem.content)
        .limit(MAX_UPCOMING_COMMITMENT_COUNT)
    )
    items: list[NextItem] = [NextEventItem(kind="event", event=event) for event in events]
    for commitment in commitments:
        response = MemoryItemResponse.model_validate(commitment)
        items.append(NextCommitmentItem(kind="commitment", commitment=response))
    return items


def find_free_time(
    context: Context, user: User, day: date, remaining_events: list[EventResponse]
) -> TimeRange | None:
    """Return the longest free range in what remains of the working hours of `day`."""
    working_hours = get_work_schedule(user).get_working_hours(day)
    if working_hours is None:
        return None
    elapsed = TimeRange(working_hours.start, context.get_now())
    busy = [TimeRange(event.start, event.end) for event in remaining_events if event.is_busy]
    free_ranges = subtract_ranges(working_hours, [elapsed, *busy])
    long_ranges = [period for period in free_ranges if get_duration(period) >= MIN_FREE_DURATION]
    return max(long_ranges, key=get_duration, default=None)
