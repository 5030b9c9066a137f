from email.message import EmailMessage

import pytest

from dayfold.mail.addresses import parse_address_list
from dayfold.mail.classification import is_answerable
from dayfold.mail.models import Message, MessageCategory
from dayfold.mail.parsing.message import parse_message
from tests.support.messages import build_message

EXCHANGE_RULE_HEADERS = {
    "Auto-Submitted": "auto-generated",
    "X-MS-Exchange-Generated-Message-Source": "Mailbox Rules Agent",
}


@pytest.mark.parametrize(
    ("headers", "expected"),
    [
        ({}, "personal"),
        ({"Auto-Submitted": "no"}, "personal"),
        ({"From": "noreply@forms.example", "Reply-To": "kim@example.org"}, "personal"),
        ({"From": "no-reply@shop.example"}, "bulk"),
        ({"List-Unsubscribe": "<https://shop.example/stop>"}, "bulk"),
        ({"Auto-Submitted": "auto-generated"}, "bulk"),
        ({"Auto-Submitted": "Auto-Replied", "Precedence": "bulk"}, "auto_reply"),
        (EXCHANGE_RULE_HEADERS, "auto_reply"),
        (EXCHANGE_RULE_HEADERS | {"Subject": "FW: Offer"}, "bulk"),
        (EXCHANGE_RULE_HEADERS | {"Resent-From": "mia@work.example"}, "bulk"),
        ({"From": "MAILER-DAEMON@example.org", "Auto-Submitted": "auto-replied"}, "bounce"),
    ],
)
def test_headers_determine_the_category(headers, expected):
    message = parse_message(build_message(headers=headers))

    assert message.headers.category == expected


def test_read_receipt_is_an_auto_reply():
    raw = b"Content-Type: multipart/report; report-type=disposition-notification\r\n\r\n"

    assert parse_message(raw).headers.category == "auto_reply"


@pytest.mark.parametrize(
    ("method", "filename", "expected"),
    [("REQUEST", None, "bulk"), ("REQUEST", "demo.ics", "personal"), ("REPLY", None, "personal")],
)
def test_calendar_part_makes_only_an_invitation_bulk(method, filename, expected):
    message = EmailMessage()
    message.set_content("Can we meet tomorrow at 14:00?")
    message.add_alternative(
        "BEGIN:VCALENDAR", subtype="calendar", params={"method": method}, filename=filename
    )

    assert parse_message(message.as_bytes()).headers.category == expected


@pytest.mark.parametrize(
    ("sender_address", "reply_to", "expected"),
    [
        ("lee@example.org", "", True),
        ("noreply@shop.example", "help@shop.example", True),
        ("lee@example.org", "donotreply@example.org", False),
        ("", "", False),
    ],
)
def test_message_is_answerable_if_a_reply_reaches_a_person(sender_address, reply_to, expected):
    message = Message(
        sender_name="",
        sender_address=sender_address,
        reply_to=parse_address_list(reply_to),
        category=MessageCategory.PERSONAL,
    )

    assert is_answerable(message) is expected
