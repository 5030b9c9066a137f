from datetime import datetime
from uuid import UUID

from pydantic import Field

from dayfold.integrations.app_stores.protocol import BillingPeriod, SubscriptionStatus, Tier
from dayfold.schemas import ApiModel, RequestModel


class TierLimitsResponse(ApiModel):
    max_account_count: int
    monthly_draft_count: int | None
    has_scheduling: bool
    has_teams: bool


class SubscriptionResponse(ApiModel):
    """`tier` is the tier in force. The other fields describe the current or latest purchase."""

    tier: Tier
    period: BillingPeriod | None
    status: SubscriptionStatus | None
    store: str | None
    renews_at: datetime | None
    access_expires_at: datetime | None
    account_token: UUID
    limits: TierLimitsResponse


class ReceiptRequest(RequestModel):
    """`receipt` is StoreKit's JWS for store "apple" and the purchase token for "google"."""

    store: str = Field(max_length=20)
    receipt: str = Field(min_length=1, max_length=20_000)
