from dayfold.integrations.microsoft.ical_uid import decode_ical_uid

CLASS_ID = "040000008200E00074C5B7101A82E008"
METADATA = "0" * 32 + "10000000"


def test_external_meeting_has_its_original_uid():
    data = b"vCal-Uid\x01\x00\x00\x00abc123@google.com\x00".hex().upper()

    assert decode_ical_uid(f"{CLASS_ID}00000000{METADATA}{data}") == "abc123@google.com"


def test_occurrence_has_the_uid_of_its_series():
    occurrence_id = f"{CLASS_ID}07EB0706{METADATA}ABCD"

    assert decode_ical_uid(occurrence_id) == f"{CLASS_ID}00000000{METADATA}ABCD"
