from datetime import datetime
from uuid import UUID

from pydantic import Field

from dayfold.mail.addresses import Participant
from dayfold.mail.models import MessageState
from dayfold.schemas import ApiModel, Page


class TextSegment(ApiModel):
    text: str
    is_match: bool


class SearchResult(ApiModel):
    id: UUID
    thread_id: UUID
    account_id: UUID
    correspondent: Participant = Field(description="The sender, or a sent message's recipient")
    subject: str
    received_at: datetime
    is_outgoing: bool
    state: MessageState
    has_attachments: bool
    correspondent_segments: list[TextSegment]
    subject_segments: list[TextSegment]
    excerpt_segments: list[TextSegment]


class SearchResponse(Page[SearchResult]):
    people: list[Participant] = Field(description="Empty after the first page")
    searchable_since: datetime | None = Field(
        description="How far back the copy of the inboxes reaches; null without an account"
    )
