import pytest
from hypothesis import given, settings, strategies

from dayfold.mail.parsing.message import parse_message
from tests.support.messages import build_message


def nest_parts(depth, innermost):
    opening = b"Content-Type: multipart/mixed; boundary=b%d\n\n--b%d\n"
    return b"".join(opening % (level, level) for level in range(depth)) + innermost


@pytest.mark.parametrize(
    ("charset", "content", "expected"),
    [
        ("x-gbk", "你好".encode("gbk"), "你好"),
        ("iso-8859-8-i", "שלום".encode("iso-8859-8"), "שלום"),
        ("cp932", "こんにちは①".encode("cp932"), "こんにちは①"),
        ("iso-2022-kr", "안녕".encode("iso-2022-kr"), "안녕"),
        ("utf-7", "Grüße".encode("utf-7"), "Grüße"),
        ("unknown-8bit", "Grüße".encode(), "Grüße"),
        ("us-ascii", "Grüße".encode("latin-1"), "Grüße"),
    ],
)
def test_body_is_decoded_despite_an_unusual_or_wrong_charset(charset, content, expected):
    raw = f"Content-Type: text/plain; charset={charset}\n\n".encode() + content

    assert parse_message(raw).body.text == expected


@pytest.mark.parametrize(
    ("header", "expected"),
    [
        ("Grüße".encode(), "Grüße"),
        (b"=?utf-8?Q?Gr=C3?=\n =?utf-8?Q?=BC=C3=9Fe?=", "Grüße"),
        (b"=?utf-8?Q?Hello=0D=0ABcc:_x@example.net?=", "Hello Bcc: x@example.net"),
        (b"Hel\x00lo", "Hello"),
    ],
)
def test_subject_is_one_line_of_decoded_text(header, expected):
    assert parse_message(b"Subject: " + header + b"\n\n").headers.subject == expected


def test_sender_name_keeps_an_unquoted_comma():
    sender = parse_message(b"From: McKay, Priya <priya@example.org>\n\n").headers.sender

    assert (sender.name, sender.address) == ("McKay, Priya", "priya@example.org")


def test_blank_plain_text_part_is_replaced_by_the_html_text():
    message = parse_message(build_message(text=" ", html="<p>Hello <b>Mia</b></p>"))

    assert message.body.text == "Hello Mia"


def test_flowed_lines_are_joined():
    raw = b"Content-Type: text/plain; format=flowed\r\n\r\nOne long \r\nline.\r\nNext."

    assert parse_message(raw).body.text == "One long line.\nNext."


def test_nested_attachment_is_listed():
    raw = nest_parts(3, b"Content-Type: application/pdf; name*=utf-8''Gr%C3%BC.pdf\n\n12345")

    [attachment] = parse_message(raw).body.attachments

    assert (attachment.filename, attachment.size_bytes) == ("Grü.pdf", 5)


def test_message_above_the_depth_limit_keeps_its_headers_and_gets_a_notice():
    message = parse_message(b"Subject: Deep\n" + nest_parts(5000, b"\nHello"))

    assert (message.headers.subject, message.body.notice) == ("Deep", "too_complex")


def test_message_above_the_part_limit_gets_a_notice():
    raw = nest_parts(1, b"\nHello\n--b0\n" * 600)

    assert parse_message(raw).body.notice == "too_complex"


def test_message_above_the_size_limit_gets_a_notice():
    assert parse_message(b"Subject: Video\n\n", is_truncated=True).body.notice == "too_large"


def test_long_text_is_truncated_with_a_notice():
    body = parse_message(b"\n" + b"x" * 300_000).body

    assert (len(body.text), body.notice) == (200_000, "truncated")


@settings(max_examples=50, derandomize=True, deadline=None, database=None)
@given(header=strategies.binary(), body=strategies.binary())
def test_arbitrary_bytes_give_storable_text(header, body):
    message = parse_message(b"Content-Type: text/html\nSubject: " + header + b"\n\n" + body)

    assert b"\x00" not in f"{message.headers.subject}{message.body.text}".encode()


def test_unparsable_message_keeps_its_headers_and_gets_a_notice():
    message = parse_message(build_message(subject="Deep", html="<div>" * 2000 + "Hello"))

    assert (message.headers.subject, message.body.notice) == ("Deep", "unparsable")


def test_embedded_message_is_readable_in_the_body():
    raw = nest_parts(1, "Content-Type: message/rfc822\n\nSubject: Größe\n\nGrüße".encode())

    assert parse_message(raw).body.text == "Subject: Größe\n\nGrüße"
