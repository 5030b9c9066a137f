from datetime import datetime

from dayfold.schemas import ApiModel


class PrivacyDetailsResponse(ApiModel):
    ai_service_name: str
    ai_region: str
    default_retention_days: int
    terms_url: str
    privacy_policy_url: str


class PurgePreviewResponse(ApiModel):
    """How many records are older than `cutoff`. Only Dayfold's copies would be deleted."""

    cutoff: datetime
    message_count: int
    draft_count: int
    event_count: int
    brief_count: int
    memory_item_count: int
    style_sample_count: int


class InvitationEffectResponse(ApiModel):
    """What the team's policies would do to the invitee's data."""

    purge: PurgePreviewResponse
    paused_account_addresses: list[str]
    disables_auto_send: bool


class ExportLinkResponse(ApiModel):
    url: str
    expires_at: datetime
