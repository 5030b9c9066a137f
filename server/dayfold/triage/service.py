from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from dayfold.agents.configs import TriageConfig
from dayfold.agents.service import get_agent
from dayfold.changes import Topic
from dayfold.context import Context
from dayfold.mail.addresses import normalize_gmail_address
from dayfold.mail.models import AnalysisStatus, Message, MessageState, Thread
from dayfold.mail.threads import refresh_threads
from dayfold.triage.errors import SenderRuleLimitError, SenderRuleNotFoundError
from dayfold.triage.jobs import ANALYZE_BACKLOG
from dayfold.triage.models import SenderRule, SenderRuleKind
from dayfold.triage.patterns import parse_pattern
from dayfold.triage.priorities import lock_triage, refresh_priorities
from dayfold.triage.private_senders import PrivateSenderFilter, load_private_sender_filter
from dayfold.triage.rules import PRIORITY_KINDS, list_sender_rules
from dayfold.users.jobs import QUEUE_UNRANKED_MESSAGES

MAX_RULE_COUNT = 500
FINISHED_STATUSES = (AnalysisStatus.DONE, AnalysisStatus.SKIPPED)


async def create_sender_rule(
    context: Context, user_id: UUID, pattern_text: str, kind: SenderRuleKind
) -> SenderRule:
    """Create a rule, or return the equal one. A priority rule replaces its opposite."""
    pattern = parse_pattern(pattern_text)
    await lock_triage(context, user_id)
    exclusive_kinds = PRIORITY_KINDS if kind in PRIORITY_KINDS else (kind,)
    rules = await list_sender_rules(context, user_id, exclusive_kinds)
    rules_by_pattern = {normalize_gmail_address(rule.pattern): rule for rule in rules}
    rule = rules_by_pattern.get(normalize_gmail_address(pattern.unicode_form))
    if rule is None:
        if len(rules) >= MAX_RULE_COUNT:
            raise SenderRuleLimitError(f"At most {MAX_RULE_COUNT} rules of kind {kind} are allowed")
        rule = SenderRule(
            user_id=user_id,
            pattern=pattern.unicode_form,
            ascii_pattern=pattern.ascii_form,
            created_at=context.get_now(),
        )
        context.session.add(rule)
    rule.kind = kind
    await context.session.flush()

    if kind in PRIORITY_KINDS:
        await refresh_priorities(context, rule)
    context.publish_change(user_id, Topic.SENDER_RULES)
    return rule


async def delete_sender_rule(context: Context, user_id: UUID, rule_id: UUID) -> None:
    await lock_triage(context, user_id)
    rule = await context.session.scalar(
        select(SenderRule).where(SenderRule.id == rule_id, SenderRule.user_id == user_id)
    )
    if rule is None:
        raise SenderRuleNotFoundError(f"Sender rule {rule_id} does not exist")
    await context.session.delete(rule)
    await context.session.flush()

    if rule.kind in PRIORITY_KINDS:
        await refresh_priorities(context, rule)
    else:
        await _request_skipped_analysis(context, rule)
    context.publish_change(user_id, Topic.SENDER_RULES)


async def request_missing_rankings(context: Context) -> None:
    """Recover the job that switching Triage on enqueues."""
    user_ids = await context.session.scalars(
        select(Thread.user_id)
        .where(
            Thread.home_at.is_not(None),
            Thread.priority_score.is_(None),
            Thread.analysis_status.in_(FINISHED_STATUSES),
        )
        .distinct()
    )
    for user_id in user_ids:
        context.enqueue_job(QUEUE_UNRANKED_MESSAGES, user_id, is_low_priority=True)


async def queue_unranked_messages(context: Context, user_id: UUID) -> None:
    """Queue the messages on Home that arrived while Triage was off."""
    if not (await get_agent(context, user_id, TriageConfig)).enabled:
        return
    await lock_triage(context, user_id)
    messages = await context.session.scalars(
        select(Message).where(
            Message.user_id == user_id,
            Message.state == MessageState.NEW,
            Message.priority_score.is_(None),
            Message.analysis_status.in_(FINISHED_STATUSES),
        )
    )
    private_filter = await load_private_sender_filter(context, user_id)
    await _queue_for_analysis(
        context, [message for message in messages if not private_filter.is_private_message(message)]
    )


async def _request_skipped_analysis(context: Context, deleted_rule: SenderRule) -> None:
    """Queue the messages on Home that the private rule `deleted_rule` kept unranked."""
    skipped_messages = await context.session.scalars(
        select(Message).where(
            Message.user_id == deleted_rule.user_id,
            Message.state == MessageState.NEW,
            Message.analysis_status == AnalysisStatus.SKIPPED,
        )
    )
    rule_filter = PrivateSenderFilter([deleted_rule])
    messages = [message for message in skipped_messages if rule_filter.is_private_message(message)]
    await _queue_for_analysis(context, messages)


async def _queue_for_analysis(context: Context, messages: Sequence[Message]) -> None:
    for message in messages:
        message.analysis_status = AnalysisStatus.PENDING
        message.analysis_attempt_count = 0
        message.analysis_due_at = context.get_now()
        message.is_analysis_backlog = True
        context.enqueue_job(ANALYZE_BACKLOG, message.account_id)
    await refresh_threads(context, [message.thread_id for message in messages])
