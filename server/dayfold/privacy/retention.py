"""Deletion of Dayfold's copies of records that are older than the retention period."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, select, update
from sqlalchemy.orm import InstrumentedAttribute

from dayfold.briefs.models import Brief
from dayfold.calendars.models import CalendarEvent
from dayfold.changes import Topic
from dayfold.context import Context
from dayfold.drafts.models import IN_FLIGHT_STATUSES, Draft, StyleProfile, StyleSample
from dayfold.mail.models import Message
from dayfold.mail.threads import refresh_threads
from dayfold.memory.models import MemoryItem
from dayfold.privacy.jobs import PURGE_USER_RECORDS
from dayfold.scheduling.models import Proposal
from dayfold.teams.policies import get_retention_cutoff
from dayfold.users.models import User

MESSAGE_BATCH_SIZE = 500
DAILY_MARKER_LIFETIME = timedelta(days=2)
PURGED_TOPICS = (Topic.DRAFTS, Topic.DAY, Topic.BRIEF, Topic.MEMORY, Topic.STYLE)


@dataclass(frozen=True, eq=False)
class RetentionRule:
    """A record's age counts from `age_column`. Records that match an exemption are kept."""

    user_id_column: InstrumentedAttribute[UUID]
    age_column: InstrumentedAttribute[datetime]
    exemptions: tuple[ColumnElement[bool], ...] = ()

    def match_expired(self, user_id: UUID, cutoff: datetime) -> ColumnElement[bool]:
        return and_(
            self.user_id_column == user_id,
            self.age_column < cutoff,
            *(~exemption for exemption in self.exemptions),
        )


MESSAGE_RULE = RetentionRule(Message.user_id, Message.received_at)
DRAFT_RULE = RetentionRule(Draft.user_id, Draft.updated_at, (Draft.status.in_(IN_FLIGHT_STATUSES),))
EVENT_RULE = RetentionRule(CalendarEvent.user_id, CalendarEvent.end)
PROPOSAL_RULE = RetentionRule(Proposal.user_id, Proposal.new_end)
BRIEF_RULE = RetentionRule(Brief.user_id, Brief.generated_at)
MEMORY_RULE = RetentionRule(MemoryItem.user_id, MemoryItem.source_at)
STYLE_SAMPLE_RULE = RetentionRule(StyleSample.user_id, StyleSample.written_at)


async def enqueue_daily_purges(context: Context) -> None:
    """Enqueue one purge per user and UTC date, however often the scheduler calls or restarts."""
    marker_key = f"{context.settings.redis_key_prefix}purge:{context.get_now().date()}"
    if await context.redis.set(marker_key, 1, nx=True, ex=DAILY_MARKER_LIFETIME):
        for user_id in await context.session.scalars(select(User.id)):
            context.enqueue_job(PURGE_USER_RECORDS, user_id)


async def purge_expired_records(context: Context, user_id: UUID) -> None:
    if user := await context.session.get(User, user_id):
        await purge_records(context, user_id, await get_retention_cutoff(context, user))


async def purge_records(context: Context, user_id: UUID, cutoff: datetime) -> None:
    """Delete the user's content from before `cutoff`, in several transactions."""
    for rule in (DRAFT_RULE, PROPOSAL_RULE, EVENT_RULE, BRIEF_RULE, MEMORY_RULE, STYLE_SAMPLE_RULE):
        await context.session.execute(
            delete(rule.age_column.class_).where(rule.match_expired(user_id, cutoff))
        )
    await _clear_style_summary_without_samples(context, user_id)
    for topic in PURGED_TOPICS:
        context.publish_change(user_id, topic)
    await context.commit()

    while thread_ids := await _delete_message_batch(context, user_id, cutoff):
        await refresh_threads(context, thread_ids)
        await context.commit()


async def _delete_message_batch(context: Context, user_id: UUID, cutoff: datetime) -> set[UUID]:
    """Return the IDs of the threads that lost a message."""
    batch_ids = (
        select(Message.id)
        .where(MESSAGE_RULE.match_expired(user_id, cutoff))
        .order_by(Message.received_at)
        .limit(MESSAGE_BATCH_SIZE)
    )
    thread_ids = await context.session.scalars(
        delete(Message).where(Message.id.in_(batch_ids)).returning(Message.thread_id)
    )
    return set(thread_ids)


async def _clear_style_summary_without_samples(context: Context, user_id: UUID) -> None:
    has_samples = select(StyleSample.id).where(StyleSample.user_id == user_id).exists()
    await context.session.execute(
        update(StyleProfile)
        .where(StyleProfile.user_id == user_id, ~has_samples)
        .values(summary=None, sample_count=0, new_sample_count=0)
    )
