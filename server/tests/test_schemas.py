import pytest
from pydantic import TypeAdapter, ValidationError

from dayfold.schemas import ClockTime, EmailAddress


@pytest.mark.parametrize(
    "text", ["Mia@example.com\r\n", "\u200bmia@example.com", "\u202amia@example.com\u202c "]
)
def test_pasted_email_address_is_cleaned(text):
    assert TypeAdapter(EmailAddress).validate_python(text) == "mia@example.com"


def test_clock_time_refuses_a_number():
    with pytest.raises(ValidationError, match="HH:mm"):
        TypeAdapter(ClockTime).validate_python(900)
