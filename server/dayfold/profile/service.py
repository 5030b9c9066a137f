from datetime import timedelta
from functools import cache
from zoneinfo import ZoneInfo

from dayfold.changes import Topic
from dayfold.context import Context
from dayfold.profile.schemas import TimeZoneResponse, UpdateUserRequest
from dayfold.text import collapse_whitespace
from dayfold.users.errors import InvalidWorkingHoursError
from dayfold.users.holiday_regions import normalize_holiday_region
from dayfold.users.jobs import REFRESH_PROPOSALS
from dayfold.users.models import User
from dayfold.users.service import lock_user
from dayfold.users.time_zones import index_country_names_by_time_zone, normalize_time_zone

PROFILE_TOPICS = (Topic.ME, Topic.DAY, Topic.BRIEF, Topic.INSIGHTS)


async def update_user(context: Context, user: User, request: UpdateUserRequest) -> None:
    await lock_user(context, user.id)
    if request.name is not None:
        user.name = collapse_whitespace(request.name)
    if request.theme is not None:
        user.theme = request.theme
    if request.brief_hour is not None:
        user.brief_hour = request.brief_hour
    if request.timezone is not None:
        user.timezone = normalize_time_zone(request.timezone)
    if "holiday_region" in request.model_fields_set:
        region_code = request.holiday_region
        user.holiday_region = normalize_holiday_region(region_code) if region_code else None
    _update_working_hours(user, request)

    context.enqueue_job(REFRESH_PROPOSALS, user.id)
    for topic in PROFILE_TOPICS:
        context.publish_change(user.id, topic)


def _update_working_hours(user: User, request: UpdateUserRequest) -> None:
    work_start = request.work_start or user.work_start
    work_end = request.work_end or user.work_end
    if work_start >= work_end:
        raise InvalidWorkingHoursError(
            f"workStart must be before workEnd, got {work_start:%H:%M} and {work_end:%H:%M}"
        )
    user.work_start = work_start
    user.work_end = work_end
    if request.working_days is not None:
        user.working_days = sorted(set(request.working_days))


def list_time_zones(context: Context) -> list[TimeZoneResponse]:
    now = context.get_now()
    time_zones = []
    for name, country_name in sorted(index_country_names_by_time_zone().items()):
        utc_offset = now.astimezone(_load_zone(name)).utcoffset() or timedelta()
        offset_minutes = utc_offset // timedelta(minutes=1)
        time_zones.append(
            TimeZoneResponse(
                name=name, country_name=country_name, utc_offset_minutes=offset_minutes
            )
        )
    return time_zones


@cache
def _load_zone(name: str) -> ZoneInfo:
    # ZoneInfo's own cache keeps only a few unreferenced zones, and reads the others from disk.
    return ZoneInfo(name)
