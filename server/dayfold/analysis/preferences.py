"""The user's settings that decide which messages are analyzed and what is stored."""

from dataclasses import dataclass
from uuid import UUID

from dayfold.accounts.access import list_own_addresses
from dayfold.agents.configs import DraftingConfig, FollowUpConfig, SchedulerConfig, TriageConfig
from dayfold.agents.service import get_agent
from dayfold.context import Context
from dayfold.mail.addresses import is_own_address
from dayfold.mail.models import Message, MessageCategory
from dayfold.triage.private_senders import PrivateSenderFilter, load_private_sender_filter
from dayfold.users.models import User
from dayfold.users.service import get_user


@dataclass(frozen=True)
class AnalysisPreferences:
    user: User
    own_addresses: set[str]
    priorities: str
    private_filter: PrivateSenderFilter
    is_triage_enabled: bool
    is_follow_up_enabled: bool
    # Drafting or Scheduler.
    is_reply_agent_enabled: bool

    def is_from_user(self, message: Message) -> bool:
        """Also true for the copy that one of the user's accounts receives from another."""
        addresses = message.reply_addresses
        return all(is_own_address(address, self.own_addresses) for address in addresses)

    def needs_analysis(self, message: Message) -> bool:
        if self.user.deleted_at is not None or self.private_filter.is_private_message(message):
            return False
        if message.category != MessageCategory.PERSONAL:
            return self.is_triage_enabled and not message.is_outgoing
        if message.is_outgoing:
            return self.is_follow_up_enabled
        return self.is_triage_enabled or self.is_follow_up_enabled or self.is_reply_agent_enabled


async def load_preferences(context: Context, user_id: UUID) -> AnalysisPreferences:
    triage = await get_agent(context, user_id, TriageConfig)
    follow_up = await get_agent(context, user_id, FollowUpConfig)
    drafting = await get_agent(context, user_id, DraftingConfig)
    scheduler = await get_agent(context, user_id, SchedulerConfig)
    return AnalysisPreferences(
        user=await get_user(context, user_id),
        own_addresses=await list_own_addresses(context, user_id),
        priorities=triage.config.priorities,
        private_filter=await load_private_sender_filter(context, user_id),
        is_triage_enabled=triage.enabled,
        is_follow_up_enabled=follow_up.enabled,
        is_reply_agent_enabled=drafting.enabled or scheduler.enabled,
    )
