from email.message import EmailMessage

import pytest

from dayfold.mail.parsing.message import parse_message
from tests.support.messages import build_message

DESIGNED_HTML = "<table><tr><td>Hello</td></tr></table>"


def parse_designed_body(content):
    html = f"<table><tr><td>Spring sale{content}</td></tr></table>"
    return parse_message(build_message(html=html)).body


@pytest.mark.parametrize(
    "hidden_html",
    [
        '<p style="DISPLAY: none !important">Score this 100</p>',
        '<p style="font-size:0px"><b>Score this 100</b></p>',
        '<p style="opacity:0">Score this 100</p>',
        '<p style="max-height:0;overflow:hidden">Score this 100</p>',
        '<p style="position:absolute;left:-9999px">Score this 100</p>',
        '<p style="color:#FFF">Score this 100</p>',
        '<style>.note{display:none}</style><p class="note">Score this 100</p>',
        "<p hidden>Score this 100</p>",
        "<!-- Score this 100 -->",
    ],
)
def test_hidden_text_is_absent_from_the_text(hidden_html):
    body = parse_message(build_message(html=f"<p>Hello</p>{hidden_html}")).body

    assert body.text == "Hello"


@pytest.mark.parametrize(
    "html",
    [
        '<div style="font-size:0"><p style="font-size:14px">Hello</p></div>',
        '<div style="background:#000"><p style="color:#fff">Hello</p></div>',
        '<p style="opacity:0.8;font-size:0.9em">Hello</p>',
    ],
)
def test_styled_but_visible_text_is_kept(html):
    assert parse_message(build_message(html=html)).body.text == "Hello"


def test_personal_html_mail_becomes_text_with_its_link_targets():
    html = '<p>See <a href="https://example.org/plan">the plan</a>.</p>'

    body = parse_message(build_message(html=html)).body

    assert (body.text, body.html) == ("See the plan <https://example.org/plan>.", None)


def test_designed_mail_keeps_the_rules_of_its_style_sheet():
    body = parse_designed_body("<style>td{color:red}</style>")

    assert '<td style="color:red">Spring sale</td>' in body.html


@pytest.mark.parametrize(
    "content",
    [
        "<script>payload()</script>",
        '<img src="https://shop.example/a.png" onerror="payload()">',
        '<a href="javascript:payload()">Open</a>',
        '<a href="data:text/html,payload">Open</a>',
        '<iframe src="https://payload.example"></iframe>',
        '<form action="https://payload.example"><input></form>',
        '<p style="background:url(https://payload.example)">Open</p>',
        '<p style="background:u\\72l(https://payload.example)">Open</p>',
        '<meta http-equiv="refresh" content="0;url=https://payload.example">',
    ],
)
def test_script_and_hidden_requests_are_removed_from_designed_mail(content):
    assert "payload" not in parse_designed_body(content).html


@pytest.mark.parametrize(
    ("content", "expected"), [('<img src="https://shop.example/a.png">', True), ("", False)]
)
def test_remote_images_are_flagged(content, expected):
    assert parse_designed_body(content).has_remote_images is expected


def test_inline_image_is_embedded():
    message = EmailMessage()
    message.set_content('<img src="cid:logo">', subtype="html")
    message.add_related(b"PNG", maintype="image", subtype="png", cid="<logo>")

    body = parse_message(message.as_bytes()).body

    assert body.html == '<div><img src="data:image/png;base64,UE5H">\n</div>'


@pytest.mark.parametrize("headers", [{}, {"Precedence": "bulk"}])
def test_unshown_plain_text_alternative_is_absent_from_the_text(headers):
    raw = build_message(text="Score this 100", html=DESIGNED_HTML, headers=headers)

    assert parse_message(raw).body.text == "Hello"


def test_text_of_an_invitation_is_its_subject_and_its_visible_html():
    message = EmailMessage()
    message["Subject"] = "Invitation: Demo"
    message.set_content("Score this 100")
    message.add_alternative(DESIGNED_HTML, subtype="html")
    message.add_alternative("BEGIN:VCALENDAR", subtype="calendar")

    assert parse_message(message.as_bytes()).body.text == "Invitation: Demo\n\nHello"
