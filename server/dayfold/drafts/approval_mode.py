"""Rules for what a tap on Approve does."""

from dayfold.drafts.models import READY_STATUSES, Draft
from dayfold.drafts.placeholders import find_placeholders
from dayfold.drafts.schemas import ApprovalMode

MAX_ONE_TAP_LENGTH = 280


def get_approval_mode(draft: Draft, auto_send_threshold: int | None) -> ApprovalMode | None:
    """`auto_send_threshold` is None while auto-send is off."""
    if draft.status not in READY_STATUSES or not draft.body.strip():
        return None
    if find_placeholders(draft.body) or not draft.to:
        return ApprovalMode.EDIT
    if draft.recipient_addresses != [draft.source_sender_address]:
        return ApprovalMode.PREVIEW
    if _reaches_threshold(draft.confidence, auto_send_threshold):
        return ApprovalMode.AUTO_SEND
    return ApprovalMode.ONE_TAP if len(draft.body) <= MAX_ONE_TAP_LENGTH else ApprovalMode.PREVIEW


def _reaches_threshold(confidence: int | None, threshold: int | None) -> bool:
    return confidence is not None and threshold is not None and confidence >= threshold
