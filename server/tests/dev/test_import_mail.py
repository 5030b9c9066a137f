from datetime import UTC, datetime

from dev.import_mail import resolve_path, shift_dates
from tests.support.messages import build_message, parse_message


def test_shifting_moves_the_newest_date_to_now_and_keeps_intervals():
    messages = [
        build_message(headers={"Date": "Wed, 03 Oct 2001 12:00:00 -0700"}),
        build_message(headers={"Date": "Mon, 01 Oct 2001 11:00:00 -0700"}),
    ]

    shifted = shift_dates(messages, now=datetime(2027, 1, 12, 8, 0, tzinfo=UTC))

    assert [parse_message(raw)["Date"] for _, raw in shifted] == [
        "Sun, 10 Jan 2027 07:00:00 +0000",
        "Tue, 12 Jan 2027 08:00:00 +0000",
    ]


def test_relative_path_starts_at_the_directory_in_which_npm_was_run(monkeypatch):
    monkeypatch.setenv("INIT_CWD", "/home/mia")

    assert str(resolve_path("mail/inbox.mbox")) == "/home/mia/mail/inbox.mbox"
