"""What a retention period or a team's policies would do, before they apply."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from dayfold.accounts.access import list_accounts
from dayfold.agents.configs import DraftingConfig
from dayfold.agents.service import get_agent
from dayfold.context import Context
from dayfold.memory.models import MemoryItem
from dayfold.privacy import retention
from dayfold.privacy.schemas import InvitationEffectResponse, PurgePreviewResponse
from dayfold.teams.invitations import get_received_invitation
from dayfold.users.models import User


async def preview_invitation(
    context: Context, user: User, invitation_id: UUID
) -> InvitationEffectResponse:
    policies = (await get_received_invitation(context, user, invitation_id)).team.policies
    accounts = await list_accounts(context, user.id)
    drafting = await get_agent(context, user.id, DraftingConfig)
    return InvitationEffectResponse(
        purge=await preview_purge(context, user.id, policies.retention_days),
        paused_account_addresses=[
            account.address for account in accounts if account.provider not in policies.providers
        ],
        disables_auto_send=drafting.config.auto_send and not policies.auto_send_allowed,
    )


async def preview_purge(
    context: Context, user_id: UUID, retention_days: int
) -> PurgePreviewResponse:
    cutoff = context.get_now() - timedelta(days=retention_days)

    async def count_expired(rule: retention.RetentionRule, *conditions: ColumnElement[bool]) -> int:
        query = select(func.count()).where(rule.match_expired(user_id, cutoff), *conditions)
        return (await context.session.execute(query)).scalar_one()

    return PurgePreviewResponse(
        cutoff=cutoff,
        message_count=await count_expired(retention.MESSAGE_RULE),
        draft_count=await count_expired(retention.DRAFT_RULE),
        event_count=await count_expired(retention.EVENT_RULE),
        brief_count=await count_expired(retention.BRIEF_RULE),
        memory_item_count=await count_expired(retention.MEMORY_RULE, ~MemoryItem.is_deleted),
        style_sample_count=await count_expired(retention.STYLE_SAMPLE_RULE),
    )
