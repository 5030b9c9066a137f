from dataclasses import replace

import pytest

from dayfold.integrations.google.mime import build_mime, has_body_text
from dayfold.integrations.mailbox import (
    MailAddress,
    OutgoingAttachment,
    OutgoingMessage,
    ReplyTarget,
)
from tests.support.messages import parse_message

MESSAGE = OutgoingMessage(
    sender=MailAddress("Mia Berg", "sales@example.com"),
    to=[MailAddress("Lee", "lee@example.org")],
    cc=[],
    subject="Demo",
    body="Tuesday suits me.",
)


def test_from_is_the_given_alias():
    assert parse_message(build_mime(MESSAGE))["From"] == "Mia Berg <sales@example.com>"


@pytest.mark.parametrize(
    "text", ["Hi\r\nBcc: x@example.net", "=?utf-8?q?Hi=0D=0ABcc:_x@example.net?="]
)
def test_header_text_cannot_add_a_header(text):
    message = replace(
        MESSAGE,
        subject=text,
        to=[MailAddress(text, "lee@example.org")],
        reply_target=ReplyTarget("m1", "t1", text, [text]),
        attachments=[OutgoingAttachment(text, f"text/plain{text}", b"")],
    )

    assert b"\nBcc" not in build_mime(message)


@pytest.mark.parametrize(
    "name", ['Lee" <x@example.net>, "', "Röth, x@example.net", "Lee, x@example.net, " * 80]
)
def test_display_name_cannot_add_a_recipient(name):
    mime = build_mime(replace(MESSAGE, to=[MailAddress(name, "lee@example.org")]))

    assert [item.addr_spec for item in parse_message(mime)["To"].addresses] == ["lee@example.org"]


def test_references_end_with_the_unencoded_parent_id():
    parent_id = f"<{'A' * 90}@prod.outlook.com>"
    target = ReplyTarget("m1", "t1", parent_id, references=["<root@example.org>"])

    mime = build_mime(replace(MESSAGE, reply_target=target))

    assert f"\r\nReferences: <root@example.org>\r\n {parent_id}\r\n".encode() in mime


def test_internationalized_address_is_written_as_utf8():
    mime = build_mime(replace(MESSAGE, to=[MailAddress("", "jörg@bücher.example")]))

    assert "To: jörg@bücher.example\r\n".encode() in mime


def test_body_comparison_ignores_line_wrapping():
    mime = build_mime(replace(MESSAGE, body="Tuesday\nsuits me."))

    assert has_body_text(mime, "Tuesday suits me.")
