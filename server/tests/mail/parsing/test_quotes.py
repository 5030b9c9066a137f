import pytest

from dayfold.mail.parsing.message import parse_message
from tests.support.messages import build_message

GMAIL_HISTORY = "On Mon, 11 Jan 2027, Mia <mia@example.com> wrote:\n> Does Tuesday suit you?"
OUTLOOK_HISTORY = "-----Original Message-----\nFrom: Mia\nSubject: Demo\n\nDoes Tuesday suit you?"


@pytest.mark.parametrize("history", [GMAIL_HISTORY, OUTLOOK_HISTORY])
def test_reply_is_split_from_its_history(history):
    body = parse_message(build_message(subject="Re: Demo", text=f"Yes.\n\n{history}")).body

    assert (body.text, body.quoted_text) == ("Yes.", history)


def test_text_below_the_quotation_is_kept():
    body = parse_message(build_message(subject="Re: Demo", text=f"{GMAIL_HISTORY}\n\nYes.")).body

    assert body.text == "Yes."


def test_html_reply_is_split_at_its_blockquote():
    html = "<p>Yes.</p><p>On Monday, Mia wrote:</p><blockquote>Tuesday?</blockquote><p>Lee</p>"

    body = parse_message(build_message(subject="Re: Demo", html=html)).body

    assert body.text == "Yes.\n\nLee"


@pytest.mark.parametrize("subject", ["Fwd: Demo", "FW: Demo", "[Sales] WG: Demo"])
def test_forward_stays_whole(subject):
    body = parse_message(build_message(subject=subject, text=f"FYI\n\n{OUTLOOK_HISTORY}")).body

    assert body.text == f"FYI\n\n{OUTLOOK_HISTORY}"


def test_itinerary_is_not_taken_for_quoted_headers():
    body = parse_message(build_message(text="Your train:\nFrom: London\nTo: Leeds")).body

    assert body.text == "Your train:\nFrom: London\nTo: Leeds"
