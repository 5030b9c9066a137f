from fastapi import APIRouter, Depends

from dayfold.auth.dependencies import CurrentUser, get_current_user
from dayfold.changes import Topic
from dayfold.dependencies import RequestContext
from dayfold.profile import service
from dayfold.profile.schemas import (
    HolidayRegionResponse,
    TimeZoneResponse,
    UpdateUserRequest,
    UserResponse,
)
from dayfold.users.holiday_regions import index_holiday_regions

router = APIRouter(dependencies=[Depends(get_current_user)])


@router.get("/me", tags=[Topic.ME])
async def get_me(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.patch("/me", tags=[Topic.ME])
async def update_me(
    request: UpdateUserRequest, user: CurrentUser, context: RequestContext
) -> UserResponse:
    await service.update_user(context, user, request)
    return UserResponse.model_validate(user)


# Synchronous, so that the first call imports the holiday calendars outside the event loop.
@router.get("/holiday-regions", tags=["reference"])
def list_holiday_regions() -> list[HolidayRegionResponse]:
    regions = index_holiday_regions().values()
    return [HolidayRegionResponse.model_validate(region) for region in regions]


@router.get("/time-zones", tags=["reference"])
async def list_time_zones(context: RequestContext) -> list[TimeZoneResponse]:
    return service.list_time_zones(context)
