from functools import cache
from importlib.resources import files
from zoneinfo import available_timezones

from dayfold.users.errors import InvalidTimeZoneError


@cache
def index_time_zones_by_lowercase_name() -> dict[str, str]:
    return {name.lower(): name for name in available_timezones() - {"localtime", "Factory"}}


def normalize_time_zone(name: str) -> str:
    """Return the IANA spelling of `name`, or raise `InvalidTimeZoneError`."""
    time_zone = index_time_zones_by_lowercase_name().get(name.strip().lower().replace(" ", "_"))
    if time_zone is None:
        raise InvalidTimeZoneError(f"timezone must be an IANA time zone name, got {name!r}")
    return time_zone


@cache
def list_selectable_time_zones() -> list[str]:
    """Return UTC and the zones of IANA's `zone.tab`, which omits obsolete aliases."""
    lines = files("tzdata.zoneinfo").joinpath("zone.tab").read_text(encoding="utf-8").splitlines()
    names = [line.split("\t")[2] for line in lines if not line.startswith("#")]
    return sorted([*names, "UTC"])
