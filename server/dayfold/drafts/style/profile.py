"""Builds and reads the style profile."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from dayfold.changes import Topic
from dayfold.context import Context
from dayfold.drafts.jobs import REFRESH_STYLE_PROFILE
from dayfold.drafts.models import StyleProfile, StyleSample
from dayfold.drafts.style.profile_task import STYLE_TASK, StyleInput
from dayfold.drafts.style.summary import format_summary, shorten_sample
from dayfold.integrations.ai.errors import AiError
from dayfold.mail.models import Message
from dayfold.triage.private_senders import load_private_sender_filter

MIN_SAMPLE_COUNT = 5
NEW_SAMPLES_PER_REFRESH = 10
MAX_DRAFT_SAMPLE_COUNT = 3
MAX_PROMPT_SAMPLE_LENGTH = 500
REFRESH_RETRY_DELAY = timedelta(minutes=15)

logger = structlog.get_logger()


@dataclass(frozen=True)
class DraftStyle:
    summary: str | None
    samples: list[str]


async def load_usable_style(
    context: Context, user_id: UUID
) -> tuple[StyleProfile | None, list[StyleSample]]:
    """Return the profile, if it applies, and the samples that involve no private sender."""
    samples, private_ids = await _partition_samples(context, user_id)
    profile = await context.session.get(StyleProfile, user_id, populate_existing=True)
    if profile is None or len(samples) < MIN_SAMPLE_COUNT:
        return None, samples
    if private_ids.isdisjoint(profile.sample_ids):
        return profile, samples
    # The summary may quote a greeting or sign-off from mail that has become private.
    if profile.refresh_due_at is None:
        await request_profile_refresh(context, user_id)
    return None, samples


async def load_draft_style(
    context: Context, user_id: UUID, recipient_addresses: Collection[str]
) -> DraftStyle:
    """Return the profile, and the latest samples that went to all of `recipient_addresses`."""
    profile, samples = await load_usable_style(context, user_id)
    shared_texts = [
        shorten_sample(sample.text, MAX_PROMPT_SAMPLE_LENGTH)
        for sample in samples
        if recipient_addresses and set(recipient_addresses) <= set(sample.recipient_addresses)
    ]
    return DraftStyle(profile.summary if profile else None, shared_texts[:MAX_DRAFT_SAMPLE_COUNT])


async def record_new_samples(context: Context, user_id: UUID, added_count: int) -> None:
    """Request the first profile at `MIN_SAMPLE_COUNT` samples, and later ones less often."""
    profile = await _increment_new_sample_count(context, user_id, added_count)
    required_count = NEW_SAMPLES_PER_REFRESH if profile.summary else MIN_SAMPLE_COUNT
    if profile.new_sample_count >= required_count:
        await request_profile_refresh(context, user_id)
    context.publish_change(user_id, Topic.STYLE)


async def request_profile_refresh(context: Context, user_id: UUID) -> None:
    profile = await _increment_new_sample_count(context, user_id, 0)
    profile.refresh_due_at = context.get_now()
    context.enqueue_job(REFRESH_STYLE_PROFILE, user_id)
    context.publish_change(user_id, Topic.STYLE)


async def build_missing_profile(context: Context, user_id: UUID) -> None:
    """Run a due first refresh now, so that the first drafts do not overtake it."""
    profile = await context.session.get(StyleProfile, user_id)
    if profile is not None and profile.summary is None:
        await refresh_profile(context, user_id)


async def refresh_profile(context: Context, user_id: UUID) -> None:
    # Postponing the due time claims this refresh, and schedules its retry if it fails.
    retry_at = context.get_now() + REFRESH_RETRY_DELAY
    profile = await context.session.scalar(
        update(StyleProfile)
        .where(StyleProfile.user_id == user_id, StyleProfile.refresh_due_at <= context.get_now())
        .values(refresh_due_at=retry_at)
        .returning(StyleProfile)
    )
    if profile is None:
        return
    samples, _ = await _partition_samples(context, user_id)
    texts = [sample.text for sample in samples]
    await context.commit()

    try:
        summary = await _summarize_style(context, texts)
    except AiError as error:
        logger.warning("style_refresh_failed", user_id=str(user_id), reason=str(error))
        return

    await context.session.refresh(profile, with_for_update=True)
    profile.summary = summary
    profile.sample_count = len(texts)
    profile.sample_ids = [sample.id for sample in samples]
    profile.new_sample_count = 0 if summary else len(texts)
    profile.updated_at = context.get_now()
    if profile.refresh_due_at == retry_at:
        profile.refresh_due_at = None
    context.publish_change(user_id, Topic.STYLE)


async def requeue_style_refreshes(context: Context) -> None:
    user_ids = await context.session.scalars(
        select(StyleProfile.user_id).where(StyleProfile.refresh_due_at <= context.get_now())
    )
    for user_id in user_ids:
        context.enqueue_job(REFRESH_STYLE_PROFILE, user_id)


async def _partition_samples(
    context: Context, user_id: UUID
) -> tuple[list[StyleSample], set[UUID]]:
    """Return the samples that involve no private sender, newest first, and the others' IDs."""
    private_filter = await load_private_sender_filter(context, user_id)
    rows = await context.session.execute(
        select(StyleSample, Message)
        .outerjoin(Message, Message.id == StyleSample.message_id)
        .where(StyleSample.user_id == user_id)
        .order_by(StyleSample.written_at.desc(), StyleSample.id)
    )
    samples, private_ids = [], set()
    for sample, message in rows:
        is_private_message = message and private_filter.is_private_message(message)
        if is_private_message or private_filter.is_private_text(sample.text):
            private_ids.add(sample.id)
        else:
            samples.append(sample)
    return samples, private_ids


async def _summarize_style(context: Context, texts: list[str]) -> str | None:
    if len(texts) < MIN_SAMPLE_COUNT:
        return None
    samples = [shorten_sample(text, MAX_PROMPT_SAMPLE_LENGTH) for text in texts]
    answer = await context.integrations.ai.complete(STYLE_TASK, StyleInput(samples=samples))
    return format_summary(answer, texts)


async def _increment_new_sample_count(
    context: Context, user_id: UUID, added_count: int
) -> StyleProfile:
    profiles = await context.session.scalars(
        insert(StyleProfile)
        .values(user_id=user_id, new_sample_count=added_count)
        .on_conflict_do_update(
            index_elements=[StyleProfile.user_id],
            set_={"new_sample_count": StyleProfile.new_sample_count + added_count},
        )
        .returning(StyleProfile)
        .execution_options(populate_existing=True)
    )
    return profiles.one()
