import pytest

from dayfold.logs import format_exception_without_message

MAIL_TEXT = "The offer is confidential"


def test_logged_exception_omits_its_message():
    with pytest.raises(ValueError, match=MAIL_TEXT) as raised:
        int(MAIL_TEXT)

    logged_text = format_exception_without_message((raised.type, raised.value, raised.tb))

    assert logged_text.endswith("\nValueError")
