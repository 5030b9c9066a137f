from uuid import UUID

from fastapi import APIRouter, status

from dayfold.auth.dependencies import CurrentUser
from dayfold.changes import Topic
from dayfold.dependencies import RequestContext
from dayfold.triage import rules, service
from dayfold.triage.schemas import CreateSenderRuleRequest, SenderRuleResponse

router = APIRouter(prefix="/sender-rules", tags=[Topic.SENDER_RULES])


@router.get("")
async def list_sender_rules(user: CurrentUser, context: RequestContext) -> list[SenderRuleResponse]:
    sender_rules = await rules.list_sender_rules(context, user.id)
    return [SenderRuleResponse.model_validate(rule) for rule in sender_rules]


@router.post("", status_code=status.HTTP_201_CREATED, tags=[Topic.INBOX, Topic.THREAD])
async def create_sender_rule(
    request: CreateSenderRuleRequest, user: CurrentUser, context: RequestContext
) -> SenderRuleResponse:
    rule = await service.create_sender_rule(context, user.id, request.pattern, request.kind)
    return SenderRuleResponse.model_validate(rule)


@router.delete(
    "/{rule_id}", status_code=status.HTTP_204_NO_CONTENT, tags=[Topic.INBOX, Topic.THREAD]
)
async def delete_sender_rule(rule_id: UUID, user: CurrentUser, context: RequestContext) -> None:
    await service.delete_sender_rule(context, user.id, rule_id)
