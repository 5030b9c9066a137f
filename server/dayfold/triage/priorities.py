"""The priority of a message: a sender rule overrides the band of the AI's score."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import func, or_, select, update

from dayfold.context import Context
from dayfold.database import match_ids
from dayfold.mail.addresses import GMAIL_DOMAINS
from dayfold.mail.models import Message, Priority
from dayfold.mail.threads import refresh_threads
from dayfold.triage.bands import get_priority
from dayfold.triage.models import SenderRule
from dayfold.triage.rules import SenderRuleIndex, load_priority_rules


def resolve_priority(rules: SenderRuleIndex, sender_address: str, score: int | None) -> Priority:
    rule = rules.find_rule(sender_address)
    return Priority(rule.kind) if rule else get_priority(score)


async def lock_triage(context: Context, user_id: UUID) -> None:
    """Serialize the rule changes and analysis results of `user_id` until the next commit."""
    lock_key = func.hashtextextended(f"triage:{user_id}", 0)
    await context.session.execute(select(func.pg_advisory_xact_lock(lock_key)))


async def refresh_priorities(context: Context, changed_rule: SenderRule) -> None:
    """Recompute the priority of the stored messages that `changed_rule` may match."""
    rules = await load_priority_rules(context, changed_rule.user_id)
    patterns = {changed_rule.pattern, changed_rule.ascii_pattern}
    domains = {pattern.rpartition("@")[2] for pattern in patterns}
    if domains.issubset(GMAIL_DOMAINS):
        domains.update(GMAIL_DOMAINS)
    # Empty for a domain rule. An address rule also covers a +tag, and other dots at Gmail.
    local_part = changed_rule.pattern.rpartition("@")[0].replace(".", "")
    rows = await context.session.execute(
        select(
            Message.id,
            Message.thread_id,
            Message.sender_address,
            Message.priority_score,
            Message.priority,
        ).where(
            Message.user_id == changed_rule.user_id,
            ~Message.is_outgoing,
            func.replace(Message.sender_address, ".", "").startswith(local_part, autoescape=True),
            or_(*(Message.sender_address.endswith(domain) for domain in domains)),
        )
    )
    ids_by_priority = defaultdict(list)
    thread_ids = set()
    for row in rows:
        priority = resolve_priority(rules, row.sender_address, row.priority_score)
        if priority != row.priority:
            ids_by_priority[priority].append(row.id)
            thread_ids.add(row.thread_id)
    for priority, message_ids in ids_by_priority.items():
        await context.session.execute(
            update(Message).where(match_ids(Message.id, message_ids)).values(priority=priority)
        )
    await refresh_threads(context, thread_ids)
