"""Graph's `iCalUId` is a hex-encoded global object ID (MS-OXOCAL 2.2.1.27), not the iCal UID."""

import re

GLOBAL_OBJECT_ID_PATTERN = re.compile(
    r"(?P<class_id>040000008200E00074C5B7101A82E008)"
    r"(?P<occurrence_date>[0-9A-F]{8})"
    r"(?P<metadata>[0-9A-F]{40})"
    r"(?P<data>(?:[0-9A-F]{2})+)",
    re.IGNORECASE,
)
SERIES_OCCURRENCE_DATE = "00000000"
EXTERNAL_UID_PREFIX = b"vCal-Uid\x01\x00\x00\x00"


def decode_ical_uid(global_object_id: str) -> str:
    """Return the UID that other calendars hold for the same meeting."""
    match = GLOBAL_OBJECT_ID_PATTERN.fullmatch(global_object_id)
    if match is None:
        return global_object_id
    data = bytes.fromhex(match["data"])
    if data.startswith(EXTERNAL_UID_PREFIX):
        external_uid, _, _ = data.removeprefix(EXTERNAL_UID_PREFIX).partition(b"\x00")
        return external_uid.decode(errors="replace")
    return f"{match['class_id']}{SERIES_OCCURRENCE_DATE}{match['metadata']}{match['data']}"
