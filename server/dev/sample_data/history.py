"""Time-saved history. No route can backdate an entry, so these rows are written directly."""

from collections.abc import Iterator
from datetime import date, timedelta
from uuid import UUID, uuid4

from sqlalchemy import exists, select

from dayfold.changes import Topic
from dayfold.context import Context
from dayfold.insights.models import ActionType, TimeSavedEntry
from dayfold.insights.service import MINUTES_PER_ACTION
from dayfold.local_time import get_day_start, get_local_date, get_week_start
from dayfold.users.models import User
from dev.sample_data.definitions import load_history
from dev.sample_data.timeline import ZONE


async def write_history(context: Context) -> None:
    weeks_by_email = load_history().weeks
    current_week_start = get_week_start(get_local_date(context.get_now(), ZONE))
    for user in await context.session.scalars(select(User).where(User.email.in_(weeks_by_email))):
        for weeks_ago, action_counts in enumerate(reversed(weeks_by_email[user.email])):
            week_start = current_week_start - timedelta(weeks=weeks_ago)
            context.session.add_all(_generate_entries(user.id, week_start, action_counts))
        context.publish_change(user.id, Topic.INSIGHTS)


async def has_history(context: Context, email: str) -> bool:
    """Return whether the user with `email` has an entry that predates their sign-up."""
    has_backdated_entry = exists().where(
        User.email == email,
        TimeSavedEntry.user_id == User.id,
        TimeSavedEntry.occurred_at < User.created_at,
    )
    return bool(await context.session.scalar(select(has_backdated_entry)))


def _generate_entries(
    user_id: UUID, week_start: date, action_counts: dict[ActionType, int]
) -> Iterator[TimeSavedEntry]:
    for action_type, action_count in action_counts.items():
        for _ in range(action_count):
            yield TimeSavedEntry(
                user_id=user_id,
                action_type=action_type,
                source_id=uuid4(),
                minutes=MINUTES_PER_ACTION[action_type],
                occurred_at=get_day_start(week_start, ZONE),
            )
