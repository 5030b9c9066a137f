from uuid import UUID

from sqlalchemy import bindparam, select

from dayfold.agents.configs import (
    AgentKey,
    DraftingConfig,
    FocusConfig,
    FollowUpConfig,
    SchedulerConfig,
    TriageConfig,
)
from dayfold.agents.errors import AutoSendForbiddenError
from dayfold.agents.models import AgentSetting
from dayfold.agents.schemas import Agent, AgentsResponse, AgentUpdate, Config, UpdateAgentsRequest
from dayfold.billing.limits import get_limits, require_scheduling
from dayfold.changes import Topic
from dayfold.context import Context
from dayfold.errors import InvalidRequestError
from dayfold.teams.policies import get_policies
from dayfold.users.jobs import QUEUE_UNRANKED_MESSAGES, REFRESH_PROPOSALS
from dayfold.users.service import get_user, lock_user

# The responses that depend on an agent's switch or settings.
AGENT_TOPICS = (Topic.AGENTS, Topic.INBOX, Topic.THREAD, Topic.BRIEF)
SETTING_QUERY = (
    select(AgentSetting)
    .where(AgentSetting.user_id == bindparam("user_id"), AgentSetting.agent_key == bindparam("key"))
    .execution_options(populate_existing=True)
)


async def get_agent(context: Context, user_id: UUID, config_type: type[Config]) -> Agent[Config]:
    setting = await _load_setting(context, user_id, config_type.key)
    config = config_type.model_validate(setting.config)
    if isinstance(config, DraftingConfig) and config.auto_send:
        config.auto_send = await _is_auto_send_allowed(context, user_id)

    is_locked = False
    if config_type.requires_scheduling:
        is_locked = not (await get_limits(context, user_id)).has_scheduling
    return Agent(enabled=setting.enabled and not is_locked, is_locked=is_locked, config=config)


async def list_agents(context: Context, user_id: UUID) -> AgentsResponse:
    return AgentsResponse(
        triage=await get_agent(context, user_id, TriageConfig),
        drafting=await get_agent(context, user_id, DraftingConfig),
        scheduler=await get_agent(context, user_id, SchedulerConfig),
        follow_up=await get_agent(context, user_id, FollowUpConfig),
        focus_protector=await get_agent(context, user_id, FocusConfig),
        is_auto_send_allowed=await _is_auto_send_allowed(context, user_id),
    )


async def update_agents(context: Context, user_id: UUID, request: UpdateAgentsRequest) -> None:
    await lock_user(context, user_id)
    await _update_agent(context, user_id, TriageConfig, request.triage)
    await _update_agent(context, user_id, DraftingConfig, request.drafting)
    await _update_agent(context, user_id, SchedulerConfig, request.scheduler)
    await _update_agent(context, user_id, FollowUpConfig, request.follow_up)
    await _update_agent(context, user_id, FocusConfig, request.focus_protector)
    if request.triage and request.triage.enabled:
        context.enqueue_job(QUEUE_UNRANKED_MESSAGES, user_id)
    if request.scheduler or request.focus_protector:
        context.enqueue_job(REFRESH_PROPOSALS, user_id)
    for topic in AGENT_TOPICS:
        context.publish_change(user_id, topic)


async def _update_agent(
    context: Context, user_id: UUID, config_type: type[Config], update: AgentUpdate[Config] | None
) -> None:
    if update is None:
        return
    if config_type.requires_scheduling:
        await require_scheduling(context, user_id)
    enables_auto_send = isinstance(update.config, DraftingConfig) and update.config.auto_send
    if enables_auto_send and not await _is_auto_send_allowed(context, user_id):
        raise AutoSendForbiddenError("The team's autoSendAllowed policy is false")

    setting = await _load_setting(context, user_id, config_type.key)
    if update.enabled is not None:
        setting.enabled = update.enabled
    if update.config is not None:
        setting.config = setting.config | update.config.model_dump(mode="json", exclude_unset=True)
    if isinstance(update.config, FocusConfig):
        _validate_focus_hours(FocusConfig.model_validate(setting.config))
    context.session.add(setting)


def _validate_focus_hours(config: FocusConfig) -> None:
    if config.focus_start >= config.focus_end:
        raise InvalidRequestError(
            f"focusStart must be before focusEnd, "
            f"got {config.focus_start:%H:%M} and {config.focus_end:%H:%M}"
        )


async def _load_setting(context: Context, user_id: UUID, key: AgentKey) -> AgentSetting:
    """Return the stored setting, or an unsaved one with the defaults."""
    setting = await context.session.scalar(SETTING_QUERY, {"user_id": user_id, "key": key})
    return setting or AgentSetting(user_id=user_id, agent_key=key, enabled=True, config={})


async def _is_auto_send_allowed(context: Context, user_id: UUID) -> bool:
    policies = await get_policies(context, await get_user(context, user_id))
    return policies.auto_send_allowed
