"""Records the estimated time that each action saves."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from dayfold.changes import Topic
from dayfold.context import Context
from dayfold.insights.models import ActionType, TimeSavedEntry

MINUTES_PER_ACTION = {
    ActionType.TRIAGE: 0.5,
    ActionType.DRAFT: 4.0,
    ActionType.SCHEDULE: 6.0,
    ActionType.BRIEF: 5.0,
}


async def record_time_saved(
    context: Context, user_id: UUID, action_type: ActionType, source_ids: Iterable[UUID]
) -> None:
    """Credit each of `source_ids` that has not been credited for `action_type` before."""
    rows = [
        {
            "user_id": user_id,
            "action_type": action_type,
            "source_id": source_id,
            "minutes": MINUTES_PER_ACTION[action_type],
            "occurred_at": context.get_now(),
        }
        for source_id in source_ids
    ]
    if rows:
        await context.session.execute(insert(TimeSavedEntry).on_conflict_do_nothing(), rows)
        context.publish_change(user_id, Topic.INSIGHTS)
