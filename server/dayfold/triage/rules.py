"""Lookup of the sender rule that applies to an address."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select

from dayfold.context import Context
from dayfold.mail.addresses import normalize_gmail_address
from dayfold.triage.models import SenderRule, SenderRuleKind
from dayfold.triage.patterns import list_matching_patterns

PRIORITY_KINDS = (SenderRuleKind.HIGH, SenderRuleKind.LOW)


class SenderRuleIndex:
    def __init__(self, rules: Iterable[SenderRule]) -> None:
        self._rules_by_pattern = {
            normalize_gmail_address(pattern): rule
            for rule in rules
            for pattern in (rule.pattern, rule.ascii_pattern)
        }

    @property
    def is_empty(self) -> bool:
        return not self._rules_by_pattern

    def find_rule(self, address: str) -> SenderRule | None:
        """Return the most specific rule that matches `address`."""
        for pattern in list_matching_patterns(address):
            if pattern in self._rules_by_pattern:
                return self._rules_by_pattern[pattern]
        return None


async def list_sender_rules(
    context: Context, user_id: UUID, kinds: Iterable[SenderRuleKind] = SenderRuleKind
) -> list[SenderRule]:
    rules = await context.session.scalars(
        select(SenderRule)
        .where(SenderRule.user_id == user_id, SenderRule.kind.in_(list(kinds)))
        .order_by(SenderRule.pattern, SenderRule.kind)
    )
    return list(rules)


async def load_priority_rules(context: Context, user_id: UUID) -> SenderRuleIndex:
    return SenderRuleIndex(await list_sender_rules(context, user_id, PRIORITY_KINDS))
