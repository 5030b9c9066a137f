"""Saving, discarding and withdrawing drafts."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, select

from dayfold.accounts.access import get_account
from dayfold.context import Context
from dayfold.drafts.composition import build_draft_from_origin
from dayfold.drafts.errors import DraftAlreadySentError, DraftDiscardedError
from dayfold.drafts.models import (
    SUBMITTED_STATUSES,
    THREAD_KINDS,
    UNEDITED_STATUSES,
    Draft,
    DraftKind,
    DraftStatus,
)
from dayfold.drafts.reply_defaults import exclude_addresses
from dayfold.drafts.schemas import AccountOrigin, RecipientInput, SaveDraftRequest
from dayfold.drafts.store import has_active_draft, insert_draft, lock_own_draft, set_draft_status
from dayfold.mail.addresses import Participant
from dayfold.outbox.models import OutboxKind
from dayfold.outbox.service import add_entry
from dayfold.text import collapse_whitespace
from dayfold.users.models import User


class DraftContent(NamedTuple):
    """The fields that a user can edit."""

    account_id: UUID
    to: list[Participant]
    cc: list[Participant]
    subject: str
    body: str


async def save_draft(
    context: Context, user: User, draft_id: UUID, request: SaveDraftRequest
) -> Draft:
    """Create or update the draft and return it locked. Saving the same content does nothing."""
    if request.origin is not None and await context.session.get(Draft, draft_id) is None:
        new_draft = await build_draft_from_origin(context, user, request.origin)
        new_draft.id = draft_id
        await insert_draft(context, new_draft)

    draft = await lock_own_draft(context, user.id, draft_id)
    content = _build_content(draft, request)
    if content != DraftContent(draft.account_id, draft.to, draft.cc, draft.subject, draft.body):
        require_editable(draft)
        await _apply_edit(context, draft, content)
    return draft


async def discard_draft(context: Context, user: User, draft_id: UUID) -> None:
    draft = await lock_own_draft(context, user.id, draft_id)
    if draft.status is DraftStatus.DISCARDED:
        return
    require_editable(draft)
    set_draft_status(context, draft, DraftStatus.DISCARDED)
    if draft.provider_draft is not None:
        await add_entry(
            context, account_id=draft.account_id, kind=OutboxKind.DELETE_DRAFT, subject_id=draft.id
        )


async def withdraw_draft(context: Context, thread_id: UUID) -> None:
    """Withdraw the draft of `thread_id`, unless the user edited or approved it."""
    await withdraw_matching_drafts(context, Draft.thread_id == thread_id)


async def withdraw_matching_drafts(context: Context, condition: ColumnElement[bool]) -> None:
    # Approval locks the draft and then its thread, and sync does the reverse. Skipping a draft
    # that is being edited or approved avoids that deadlock.
    drafts = await context.session.scalars(
        select(Draft)
        .where(condition, Draft.status.in_(UNEDITED_STATUSES))
        .with_for_update(key_share=True, skip_locked=True)
        .execution_options(populate_existing=True)
    )
    for draft in drafts:
        set_draft_status(context, draft, DraftStatus.WITHDRAWN)


async def restore_withdrawn_draft(context: Context, condition: ColumnElement[bool]) -> None:
    """Propose the latest withdrawn draft that has text, unless its thread has another draft."""
    draft = await context.session.scalar(
        select(Draft)
        .where(condition, Draft.status == DraftStatus.WITHDRAWN, Draft.body != "")
        .order_by(Draft.sequence_number.desc())
        .limit(1)
        .with_for_update(key_share=True)
    )
    if draft and draft.thread_id and not await has_active_draft(context, draft.thread_id):
        set_draft_status(context, draft, DraftStatus.PROPOSED)


def require_editable(draft: Draft) -> None:
    if draft.status is DraftStatus.DISCARDED:
        raise DraftDiscardedError(f"Draft {draft.id} was discarded")
    if draft.status in SUBMITTED_STATUSES:
        raise DraftAlreadySentError(f"Draft {draft.id} cannot change in status {draft.status}")


async def _apply_edit(context: Context, draft: Draft, content: DraftContent) -> None:
    if content.account_id != draft.account_id:
        account = await get_account(context, draft.user_id, content.account_id)
        draft.from_address = account.address
    draft.account_id, draft.to, draft.cc, draft.subject, draft.body = content
    draft.updated_at = context.get_now()
    draft.confidence = None
    # An edit does not remove the warning that the message may have been delivered.
    is_unknown = draft.status is DraftStatus.UNKNOWN
    set_draft_status(context, draft, DraftStatus.UNKNOWN if is_unknown else DraftStatus.EDITED)
    if draft.thread_id is not None:
        await withdraw_draft(context, draft.thread_id)


def _build_content(draft: Draft, request: SaveDraftRequest) -> DraftContent:
    account_id, subject = draft.account_id, draft.subject
    if draft.kind is DraftKind.NEW and isinstance(request.origin, AccountOrigin):
        account_id = request.origin.account_id
    # Gmail threads a reply only if it keeps the subject.
    if draft.kind not in THREAD_KINDS and request.subject is not None:
        subject = collapse_whitespace(request.subject)
    to = exclude_addresses(_build_participants(draft, request.to), [])
    cc = exclude_addresses(
        _build_participants(draft, request.cc), [recipient.address for recipient in to]
    )
    return DraftContent(account_id, to, cc, subject, request.body)


def _build_participants(draft: Draft, recipients: Sequence[RecipientInput]) -> list[Participant]:
    stored_names = {recipient.address: recipient.name for recipient in [*draft.to, *draft.cc]}
    return [
        Participant(
            name=stored_names.get(recipient.address, collapse_whitespace(recipient.name)),
            address=recipient.address,
        )
        for recipient in recipients
    ]
