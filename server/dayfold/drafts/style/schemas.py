from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from dayfold.schemas import ApiModel, RequestModel

MIN_SAMPLE_LENGTH = 20
MAX_SAMPLE_LENGTH = 2_000


class StyleSampleResponse(ApiModel):
    """`messageId` is null for a sample that the user pasted."""

    id: UUID
    message_id: UUID | None
    text: str
    recipient_addresses: list[str]
    written_at: datetime


class StyleProfileResponse(ApiModel):
    """`summary` is null below `minSampleCount` samples, and until the profile is built."""

    summary: str | None
    updated_at: datetime | None
    sample_count: int
    min_sample_count: int
    max_sample_count: int
    samples: list[StyleSampleResponse]


class AddStyleSampleRequest(RequestModel):
    text: Annotated[
        str,
        StringConstraints(
            strip_whitespace=True, min_length=MIN_SAMPLE_LENGTH, max_length=MAX_SAMPLE_LENGTH
        ),
    ]
