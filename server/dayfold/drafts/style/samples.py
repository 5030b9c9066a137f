"""Collects writing samples from sent mail, and lets the user add and remove them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, func, select

from dayfold.context import Context
from dayfold.drafts.errors import StyleSampleLimitError, StyleSampleNotFoundError
from dayfold.drafts.models import StyleSample
from dayfold.drafts.style.profile import (
    MIN_SAMPLE_COUNT,
    load_usable_style,
    record_new_samples,
    request_profile_refresh,
)
from dayfold.drafts.style.schemas import (
    MAX_SAMPLE_LENGTH,
    StyleProfileResponse,
    StyleSampleResponse,
)
from dayfold.drafts.style.summary import shorten_sample
from dayfold.mail.models import Message, MessageCategory
from dayfold.mail.parsing.quotes import is_forward_subject

MAX_SAMPLE_COUNT = 50


async def load_style_profile(context: Context, user_id: UUID) -> StyleProfileResponse:
    profile, samples = await load_usable_style(context, user_id)
    return StyleProfileResponse(
        summary=profile.summary if profile else None,
        updated_at=profile.updated_at if profile else None,
        sample_count=len(samples),
        min_sample_count=MIN_SAMPLE_COUNT,
        max_sample_count=MAX_SAMPLE_COUNT,
        samples=[StyleSampleResponse.model_validate(sample) for sample in samples],
    )


async def collect_samples(context: Context, user_id: UUID, messages: Sequence[Message]) -> None:
    samples = [
        StyleSample(
            user_id=user_id,
            message_id=message.id,
            text=shorten_sample(message.text.strip(), MAX_SAMPLE_LENGTH),
            recipient_addresses=[recipient.address for recipient in [*message.to, *message.cc]],
            written_at=message.received_at,
        )
        for message in messages
        if _is_own_writing(message)
    ]
    if samples:
        context.session.add_all(samples)
        await _delete_oldest_samples(context, user_id)
        await record_new_samples(context, user_id, len(samples))


async def add_sample(context: Context, user_id: UUID, text: str) -> StyleSample:
    pasted_count = await context.session.scalar(
        select(func.count()).where(StyleSample.user_id == user_id, StyleSample.message_id.is_(None))
    )
    if (pasted_count or 0) >= MAX_SAMPLE_COUNT:
        raise StyleSampleLimitError(f"A profile can have at most {MAX_SAMPLE_COUNT} samples")
    sample = StyleSample(
        user_id=user_id, text=text, recipient_addresses=[], written_at=context.get_now()
    )
    context.session.add(sample)
    await _delete_oldest_samples(context, user_id)
    await request_profile_refresh(context, user_id)
    return sample


async def remove_sample(context: Context, user_id: UUID, sample_id: UUID) -> None:
    sample = await context.session.get(StyleSample, sample_id)
    if sample is None or sample.user_id != user_id:
        raise StyleSampleNotFoundError(f"Style sample {sample_id} does not exist")
    await context.session.delete(sample)
    await request_profile_refresh(context, user_id)


def _is_own_writing(message: Message) -> bool:
    # The text of a forward includes the forwarded message.
    return (
        message.is_outgoing
        and message.category is MessageCategory.PERSONAL
        and bool(message.text.strip())
        and not is_forward_subject(message.subject)
    )


async def _delete_oldest_samples(context: Context, user_id: UUID) -> None:
    """Keep `MAX_SAMPLE_COUNT` samples. Pasted samples take precedence over sent mail."""
    excess_ids = (
        select(StyleSample.id)
        .where(StyleSample.user_id == user_id)
        .order_by(StyleSample.message_id.is_not(None), StyleSample.written_at.desc())
        .offset(MAX_SAMPLE_COUNT)
    )
    await context.session.execute(delete(StyleSample).where(StyleSample.id.in_(excess_ids)))
