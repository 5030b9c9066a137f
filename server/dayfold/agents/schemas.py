from typing import Generic, TypeVar

from pydantic import Field

from dayfold.agents.configs import (
    AgentConfig,
    DraftingConfig,
    FocusConfig,
    FollowUpConfig,
    SchedulerConfig,
    TriageConfig,
)
from dayfold.schemas import ApiModel, RequestModel

Config = TypeVar("Config", bound=AgentConfig)


class Agent(ApiModel, Generic[Config]):
    """An agent's effective state, after the tier and the team's policies."""

    enabled: bool
    is_locked: bool = Field(description="The user's tier does not include this agent.")
    config: Config


class AgentUpdate(RequestModel, Generic[Config]):
    enabled: bool | None = None
    # An omitted field keeps its stored value.
    config: Config | None = None


class AgentsResponse(ApiModel):
    triage: Agent[TriageConfig]
    drafting: Agent[DraftingConfig]
    scheduler: Agent[SchedulerConfig]
    follow_up: Agent[FollowUpConfig]
    focus_protector: Agent[FocusConfig]
    is_auto_send_allowed: bool


class UpdateAgentsRequest(RequestModel):
    triage: AgentUpdate[TriageConfig] | None = None
    drafting: AgentUpdate[DraftingConfig] | None = None
    scheduler: AgentUpdate[SchedulerConfig] | None = None
    follow_up: AgentUpdate[FollowUpConfig] | None = None
    focus_protector: AgentUpdate[FocusConfig] | None = None
