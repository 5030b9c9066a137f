from datetime import date

from pydantic import Field

from dayfold.insights.models import ActionType
from dayfold.schemas import ApiModel


class ActionTotal(ApiModel):
    action_type: ActionType
    action_count: int
    minutes: float
    minutes_per_action: float


class WeekTotal(ApiModel):
    week_start: date
    minutes: float
    breakdown: list[ActionTotal]


class InsightsResponse(ApiModel):
    weeks: list[WeekTotal] = Field(description="Oldest first; the last is the current week.")
    current_week_minutes: float


class TeamTimeSavedResponse(ApiModel):
    current_week_minutes: float
