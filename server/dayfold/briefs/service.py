from collections import defaultdict
from datetime import date, datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import delete, exists, select, tuple_

from dayfold.accounts.models import MailAccount
from dayfold.briefs.jobs import GENERATE_BRIEF, SUMMARIZE_BRIEF
from dayfold.briefs.matters import RECENT_MAIL_AGE, select_matter_thread_ids
from dayfold.briefs.models import Brief, BriefMatter
from dayfold.briefs.sections import list_waiting_items
from dayfold.briefs.summaries import summarize_brief
from dayfold.changes import Topic
from dayfold.context import Context
from dayfold.errors import NotFoundError
from dayfold.insights.models import ActionType
from dayfold.insights.service import record_time_saved
from dayfold.local_time import convert_local_time_to_utc, get_local_date
from dayfold.mail.models import AnalysisStatus, Message
from dayfold.rate_limits import RateLimit, enforce_rate_limit
from dayfold.users.models import User
from dayfold.users.service import lock_user

REGENERATION_RATE_LIMIT = RateLimit("brief_generation", max_count=20, window_seconds=3600)


def get_scheduled_time(day: date, brief_hour: int, zone: ZoneInfo) -> datetime:
    return convert_local_time_to_utc(datetime.combine(day, time(brief_hour)), zone)


async def get_or_create_due_brief(context: Context, user: User) -> Brief | None:
    """Return today's brief. Create it if its hour has come and the recent mail is ranked."""
    if brief := await _find_current_brief(context, user):
        return brief
    if not _is_due(context.get_now(), user.brief_hour, user.zone):
        return None
    if not await _is_recent_mail_ranked(context, user.id):
        return None

    await lock_user(context, user.id)
    brief = await _find_current_brief(context, user)
    if brief is None:
        brief = await _generate_brief(context, user)
        context.enqueue_job(SUMMARIZE_BRIEF, brief.id)
    return brief


async def generate_due_brief(context: Context, user_id: UUID) -> None:
    user = await context.session.get(User, user_id)
    if user is not None and user.deleted_at is None:
        await get_or_create_due_brief(context, user)


async def regenerate_brief(context: Context, user: User) -> Brief:
    """Create today's brief now, or replace its content. Its ID stays the same."""
    await enforce_rate_limit(context, REGENERATION_RATE_LIMIT, str(user.id))
    await lock_user(context, user.id)
    brief = await _generate_brief(context, user)
    await summarize_brief(context, brief.id, is_background=False)
    return brief


async def record_brief_opened(context: Context, user_id: UUID, brief_id: UUID) -> None:
    brief = await context.session.get(Brief, brief_id)
    if brief is None or brief.user_id != user_id:
        raise NotFoundError(f"Brief {brief_id} does not exist")
    await record_time_saved(context, user_id, ActionType.BRIEF, [brief_id])


async def enqueue_due_briefs(context: Context) -> None:
    """Enqueue a job for each user whose hour has passed without a brief, and summary retries."""
    now = context.get_now()
    # Zones are evaluated here, because PostgreSQL's zone database may lack a user's zone.
    due_schedules = defaultdict(list)
    schedules = await context.session.execute(select(User.timezone, User.brief_hour).distinct())
    for timezone, brief_hour in schedules:
        zone = ZoneInfo(timezone)
        if _is_due(now, brief_hour, zone):
            due_schedules[get_local_date(now, zone)].append((timezone, brief_hour))

    for day, day_schedules in due_schedules.items():
        due_user_ids = select(User.id).where(
            tuple_(User.timezone, User.brief_hour).in_(day_schedules),
            exists().where(
                MailAccount.user_id == User.id, MailAccount.import_completed_at.is_not(None)
            ),
            ~exists().where(Brief.user_id == User.id, Brief.date == day),
        )
        for user_id in await context.session.scalars(due_user_ids):
            context.enqueue_job(GENERATE_BRIEF, user_id)

    due_brief_ids = select(Brief.id).where(Brief.summary_due_at <= now)
    for brief_id in await context.session.scalars(due_brief_ids):
        context.enqueue_job(SUMMARIZE_BRIEF, brief_id)


def _is_due(now: datetime, brief_hour: int, zone: ZoneInfo) -> bool:
    return get_scheduled_time(get_local_date(now, zone), brief_hour, zone) <= now


async def _find_current_brief(context: Context, user: User) -> Brief | None:
    today = get_local_date(context.get_now(), user.zone)
    return await context.session.scalar(
        select(Brief).where(Brief.user_id == user.id, Brief.date == today)
    )


async def _is_recent_mail_ranked(context: Context, user_id: UUID) -> bool:
    has_imported_account = exists().where(
        MailAccount.user_id == user_id, MailAccount.import_completed_at.is_not(None)
    )
    has_pending_message = exists().where(
        Message.user_id == user_id,
        Message.received_at >= context.get_now() - RECENT_MAIL_AGE,
        Message.analysis_status == AnalysisStatus.PENDING,
        # A message whose analysis crashes repeatedly must not block the brief.
        Message.analysis_attempt_count <= 1,
    )
    return bool(await context.session.scalar(select(has_imported_account & ~has_pending_message)))


async def _generate_brief(context: Context, user: User) -> Brief:
    """Select the content of today's brief. The caller holds the user's lock."""
    now = context.get_now()
    brief = await _find_current_brief(context, user)
    if brief is None:
        brief = Brief(user_id=user.id, date=get_local_date(now, user.zone))
    brief.waiting_count = len(await list_waiting_items(context, user))
    brief.generated_at = now
    brief.summary = None
    brief.summary_due_at = now
    context.session.add(brief)
    await context.session.flush()

    await context.session.execute(delete(BriefMatter).where(BriefMatter.brief_id == brief.id))
    for index, thread_id in enumerate(await select_matter_thread_ids(context, user.id)):
        context.session.add(BriefMatter(brief_id=brief.id, thread_id=thread_id, sort_index=index))
    context.publish_change(user.id, Topic.BRIEF)
    return brief
