from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from dayfold.drafts.schemas import ApprovalMode, DraftResponse, ReplyDefaults
from dayfold.mail.addresses import Participant
from dayfold.mail.models import MessageState, Priority
from dayfold.mail.schemas import MessageResponse
from dayfold.memory.schemas import FollowUpResponse, ThreadMemoryResponse
from dayfold.scheduling.schemas import ProposalResponse
from dayfold.schemas import ApiModel


class RankingStatus(StrEnum):
    RANKED = "ranked"
    PENDING = "pending"
    NOT_RANKED = "not_ranked"
    # Triage is off, or the thread holds only the user's own mail.
    OFF = "off"


class SuggestedAction(StrEnum):
    # The draft is held, failed or of unknown outcome.
    RESOLVE_SEND = "resolve_send"
    RESCHEDULE = "reschedule"
    BOOK = "book"
    APPROVE_DRAFT = "approve_draft"
    ARCHIVE = "archive"


class ThreadRow(ApiModel):
    """A thread in a list. The message fields describe its latest `new` message, or its latest."""

    id: UUID
    account_id: UUID
    thread_id: UUID
    provider_message_id: str
    sender_address: str = Field(validation_alias="from", serialization_alias="from")
    to: list[str]
    correspondent: Participant = Field(description="The sender, or a sent message's recipient")
    subject: str
    snippet: str
    received_at: datetime
    state: MessageState
    is_outgoing: bool
    has_attachments: bool

    priority: Priority
    priority_score: int | None
    reason: str | None
    ranking_status: RankingStatus
    needs_you: bool = Field(description="Counted in the summary's `needsYouCount`")
    is_older: bool
    is_read: bool
    is_read_only: bool
    is_on_home: bool
    snoozed_until: datetime | None
    woken_at: datetime | None = Field(description="When the thread returned from a snooze")
    message_count: int
    message_ids: list[UUID] = Field(description="The IDs that Archive and its Undo name")
    latest_message_id: UUID = Field(description="The `lastSeenMessageId` of Approve and Snooze")

    suggested_action: SuggestedAction
    approval_mode: ApprovalMode | None
    draft: DraftResponse | None
    proposal: ProposalResponse | None = Field(description="If set, `draft` goes with its accept")


class ThreadResponse(ThreadRow):
    messages: list[MessageResponse] = Field(description="Oldest first")
    memory: ThreadMemoryResponse
    reply_defaults: ReplyDefaults | None


class InboxSummary(ApiModel):
    """Thread counts stop at 1,000."""

    needs_you_count: int = Field(description="Above the divider: high priority or awaiting a reply")
    older_high_priority_count: int
    low_priority_count: int = Field(description="Without read-only accounts")
    latest_low_priority_at: datetime | None
    snoozed_count: int
    conflict_proposals: list[ProposalResponse] = Field(
        description="Moves that resolve overlapping events, which have no row"
    )
    failed_proposals: list[ProposalResponse] = Field(
        description="Proposals that could not be applied, and replacements for taken slots"
    )


class ReviewCardKind(StrEnum):
    DRAFT = "draft"
    PROPOSAL = "proposal"
    FOLLOW_UP = "follow_up"


class ReviewCard(ApiModel):
    id: UUID = Field(description="The thread's ID, or that of a proposal without a thread")
    kind: ReviewCardKind
    account_id: UUID
    thread: ThreadRow | None = Field(description="Holds the draft")
    request_text: str = Field(description="The text of the message that `thread` describes")
    proposal: ProposalResponse | None
    follow_up: FollowUpResponse | None
