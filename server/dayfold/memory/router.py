from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, status

from dayfold.auth.dependencies import CurrentUser
from dayfold.changes import Topic
from dayfold.dependencies import RequestContext
from dayfold.mail.addresses import MAX_ADDRESS_LENGTH, normalize_address
from dayfold.memory import service, views
from dayfold.memory.schemas import (
    CommitmentSummaryResponse,
    MemoryItemResponse,
    PersonResponse,
    UpdateMemoryItemRequest,
)

router = APIRouter(tags=[Topic.MEMORY])


@router.get("/people/{address}", tags=[Topic.SENDER_RULES])
async def get_person(
    # Not EmailAddress: mail also arrives from addresses that strict validation rejects.
    address: Annotated[str, Path(max_length=MAX_ADDRESS_LENGTH)],
    user: CurrentUser,
    context: RequestContext,
) -> PersonResponse:
    return await views.get_person(context, user, normalize_address(address))


@router.get("/commitments")
async def list_open_commitments(
    user: CurrentUser, context: RequestContext
) -> list[MemoryItemResponse]:
    return await views.list_open_commitments(context, user.id)


@router.get("/commitments/summary")
async def get_commitment_summary(
    user: CurrentUser, context: RequestContext
) -> CommitmentSummaryResponse:
    return await views.get_commitment_summary(context, user.id)


@router.patch("/memory/{item_id}", tags=[Topic.INBOX, Topic.THREAD])
async def update_memory_item(
    item_id: UUID, request: UpdateMemoryItemRequest, user: CurrentUser, context: RequestContext
) -> MemoryItemResponse:
    item = await service.update_memory_item(context, user.id, item_id, request)
    return MemoryItemResponse.model_validate(item)


@router.delete(
    "/memory/{item_id}", status_code=status.HTTP_204_NO_CONTENT, tags=[Topic.INBOX, Topic.THREAD]
)
async def delete_memory_item(item_id: UUID, user: CurrentUser, context: RequestContext) -> None:
    await service.delete_memory_item(context, user.id, item_id)
