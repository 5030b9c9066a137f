"""Review: one card per pending decision, most important first."""

from uuid import UUID

from sqlalchemy import func, select

from dayfold.context import Context
from dayfold.database import match_ids
from dayfold.drafts.models import (
    IN_FLIGHT_STATUSES,
    READY_STATUSES,
    UNSENT_STATUSES,
    Draft,
    DraftKind,
)
from dayfold.inbox.rows import ROW_QUERY, InboxScope, load_rows
from dayfold.inbox.schemas import ReviewCard, ReviewCardKind, ThreadRow
from dayfold.mail.models import Message, Priority, Thread
from dayfold.memory.follow_ups import list_follow_ups
from dayfold.memory.schemas import FollowUpResponse
from dayfold.scheduling.models import ProposalType
from dayfold.scheduling.schemas import ProposalResponse
from dayfold.scheduling.views import list_pending_proposals

MAX_CARD_COUNT = 50
MAX_REQUEST_TEXT_LENGTH = 2_000

# A lower rank comes first.
MAIL_RANKS = {Priority.HIGH: 0, Priority.NORMAL: 2, Priority.LOW: 5}
MEETING_RANK = 1
FOLLOW_UP_RANK = 3
FOCUS_BLOCK_RANK = 4


async def list_review_cards(context: Context, scope: InboxScope) -> list[ReviewCard]:
    proposals = await list_pending_proposals(context, scope.user.id)
    follow_ups = {
        follow_up.thread_id: follow_up for follow_up in await list_follow_ups(context, scope.user)
    }
    rows = await _load_candidate_rows(context, scope, proposals, list(follow_ups))
    texts = await _load_request_texts(context, rows)

    cards = [_build_thread_card(row, texts[row.id], follow_ups.get(row.thread_id)) for row in rows]
    cards += [
        _build_proposal_card(proposal) for proposal in proposals if proposal.thread_id is None
    ]
    decidable = [card for card in cards if card and card.account_id in scope.writable_account_ids]
    return sorted(decidable, key=_get_rank)[:MAX_CARD_COUNT]


async def _load_candidate_rows(
    context: Context,
    scope: InboxScope,
    proposals: list[ProposalResponse],
    follow_up_thread_ids: list[UUID],
) -> list[ThreadRow]:
    draft_thread_ids = await context.session.scalars(
        select(Thread.id)
        .join(Draft, Draft.thread_id == Thread.id)
        .where(
            Draft.user_id == scope.user.id,
            Draft.status.in_(READY_STATUSES),
            Draft.account_id.in_(scope.writable_account_ids),
            Thread.home_at.is_not(None),
        )
        .order_by(Thread.priority != Priority.HIGH, Thread.home_at.desc())
        .limit(MAX_CARD_COUNT)
    )
    home_thread_ids = [
        *draft_thread_ids,
        *(proposal.thread_id for proposal in proposals if proposal.thread_id),
    ]
    is_on_home = match_ids(Thread.id, home_thread_ids) & Thread.home_at.is_not(None)
    query = ROW_QUERY.where(is_on_home | match_ids(Thread.id, follow_up_thread_ids))
    return await load_rows(context, scope, query.order_by(Message.received_at.desc()))


async def _load_request_texts(context: Context, rows: list[ThreadRow]) -> dict[UUID, str]:
    texts = await context.session.execute(
        select(Message.id, func.left(Message.text, MAX_REQUEST_TEXT_LENGTH)).where(
            match_ids(Message.id, [row.id for row in rows])
        )
    )
    return dict(texts.all())


def _build_thread_card(
    row: ThreadRow, request_text: str, follow_up: FollowUpResponse | None
) -> ReviewCard | None:
    kind = _choose_kind(row, follow_up)
    if kind is None:
        return None
    return ReviewCard(
        id=row.thread_id,
        kind=kind,
        account_id=row.account_id,
        thread=row,
        request_text=request_text,
        proposal=row.proposal,
        follow_up=follow_up if kind is ReviewCardKind.FOLLOW_UP else None,
    )


def _choose_kind(row: ThreadRow, follow_up: FollowUpResponse | None) -> ReviewCardKind | None:
    """Return None if nothing in the thread waits for the user's approval."""
    if row.draft and row.draft.status in (*IN_FLIGHT_STATUSES, *UNSENT_STATUSES):
        return None
    if row.proposal:
        return ReviewCardKind.PROPOSAL
    if follow_up and not (row.draft and row.draft.kind is DraftKind.REPLY):
        return ReviewCardKind.FOLLOW_UP
    return ReviewCardKind.DRAFT if row.approval_mode else None


def _build_proposal_card(proposal: ProposalResponse) -> ReviewCard:
    return ReviewCard(
        id=proposal.id,
        kind=ReviewCardKind.PROPOSAL,
        account_id=proposal.account_id,
        thread=None,
        request_text="",
        proposal=proposal,
        follow_up=None,
    )


def _get_rank(card: ReviewCard) -> int:
    if card.kind is ReviewCardKind.FOLLOW_UP:
        return FOLLOW_UP_RANK
    if card.thread is not None:
        return MAIL_RANKS[card.thread.priority]
    is_focus_block = card.proposal is not None and card.proposal.type is ProposalType.PROTECT
    return FOCUS_BLOCK_RANK if is_focus_block else MEETING_RANK
