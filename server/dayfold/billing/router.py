from fastapi import APIRouter, Request

from dayfold.auth.dependencies import CurrentUser
from dayfold.billing import service, views
from dayfold.billing.schemas import ReceiptRequest, SubscriptionResponse
from dayfold.changes import Topic
from dayfold.dependencies import RequestContext

router = APIRouter(prefix="/subscription", tags=[Topic.SUBSCRIPTION])


@router.get("")
async def get_subscription(user: CurrentUser, context: RequestContext) -> SubscriptionResponse:
    return await views.get_subscription(context, user.id)


@router.post("/receipts")
async def submit_receipt(
    request: ReceiptRequest, user: CurrentUser, context: RequestContext
) -> SubscriptionResponse:
    await service.submit_receipt(context, user.id, request.store, request.receipt)
    return await views.get_subscription(context, user.id)


@router.post("/notifications/{store}", include_in_schema=False)
async def receive_store_notification(store: str, request: Request, context: RequestContext) -> None:
    authorization = request.headers.get("Authorization")
    await service.handle_notification(context, store, await request.body(), authorization)
