from uuid import UUID

from pydantic import Field

from dayfold.schemas import ApiModel, PastedText, RequestModel
from dayfold.triage.models import SenderRuleKind


class CreateSenderRuleRequest(RequestModel):
    pattern: PastedText = Field(max_length=600, description="An address or a domain, as typed")
    kind: SenderRuleKind


class SenderRuleResponse(ApiModel):
    id: UUID
    pattern: str
    kind: SenderRuleKind
