from datetime import UTC, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, StringConstraints

from dayfold.mail.addresses import Participant
from dayfold.memory.models import CommitmentDirection, MemoryKind, MemoryStatus
from dayfold.schemas import ApiModel, RequestModel
from dayfold.triage.schemas import SenderRuleResponse

MAX_CONTENT_LENGTH = 500
MIN_DUE_AT = datetime(1990, 1, 1, tzinfo=UTC)
MAX_DUE_AT = datetime(2100, 1, 1, tzinfo=UTC)

Content = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_CONTENT_LENGTH)
]


class UpdateMemoryItemRequest(RequestModel):
    """An omitted field is unchanged. A null `dueAt` removes a commitment's due date."""

    content: Content | None = None
    due_at: Annotated[AwareDatetime, Field(ge=MIN_DUE_AT, le=MAX_DUE_AT)] | None = None
    status: MemoryStatus | None = None


class MemoryItemResponse(ApiModel):
    id: UUID
    kind: MemoryKind
    subject: str
    content: str
    person: Participant
    direction: CommitmentDirection | None
    due_at: datetime | None
    status: MemoryStatus
    thread_id: UUID
    source_message_id: UUID
    source_subject: str
    source_at: datetime


class ThreadMemoryResponse(ApiModel):
    person: Participant | None
    summary: MemoryItemResponse | None
    facts: list[MemoryItemResponse]
    commitments: list[MemoryItemResponse] = Field(description="Open ones first, then done ones")


class PersonResponse(ApiModel):
    name: str
    address: str
    priority_rule: SenderRuleResponse | None
    private_rule: SenderRuleResponse | None
    facts: list[MemoryItemResponse]
    commitments: list[MemoryItemResponse] = Field(description="Open ones first, then done ones")
    follow_up_ids: list[UUID] = Field(description="The memory items that are due a follow-up")


class CommitmentSummaryResponse(ApiModel):
    open_count: int
    overdue_count: int


class FollowUpKind(StrEnum):
    OVERDUE_COMMITMENT = "overdue_commitment"
    UNANSWERED_QUESTION = "unanswered_question"


class FollowUpResponse(ApiModel):
    id: UUID = Field(description="The memory item; marking it done dismisses the follow-up")
    kind: FollowUpKind
    thread_id: UUID
    account_id: UUID
    thread_subject: str
    person: Participant
    content: str
    since: datetime = Field(description="When the commitment was due or the question was sent")
