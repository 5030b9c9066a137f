from datetime import datetime

import pytest

from dayfold.integrations.providers import Provider
from dayfold.text import collapse_whitespace
from dev.emulators.mailbox import Mailbox
from dev.sample_data.answers import load_prepared_answers
from dev.sample_data.definitions import load_threads
from dev.sample_data.mailboxes import populate_mailbox
from dev.sample_data.timeline import ZONE
from tests.support.messages import parse_message


def create_sample_mailbox(provider, clock):
    mailbox = Mailbox(provider, "mia.berg@example.com", clock)
    populate_mailbox(mailbox)
    return mailbox


def test_sample_mail_is_addressed_to_the_owner_of_the_mailbox(clock):
    mailbox = create_sample_mailbox(Provider.GMAIL, clock)

    newest_message = parse_message(next(mailbox.iterate_messages()).raw)

    assert newest_message["To"] == "Mia Berg <mia.berg@example.com>"
    assert newest_message.get_body().get_content().startswith("Hi Mia, legal agreed")


@pytest.mark.parametrize("provider", list(Provider))
@pytest.mark.parametrize("now", ["2027-01-12T00:01Z", "2027-01-12T13:00Z"])
def test_no_sample_message_is_dated_in_the_future(clock, provider, now):
    clock.set_now(datetime.fromisoformat(now))

    mailbox = create_sample_mailbox(provider, clock)

    assert next(mailbox.iterate_messages()).received_at < clock.get_now()


def test_series_keeps_its_local_time_across_a_daylight_saving_change(clock):
    clock.set_now(datetime.fromisoformat("2027-03-25T08:00Z"))

    events = create_sample_mailbox(Provider.GMAIL, clock).calendar.events.values()

    starts = [event.start.astimezone(ZONE) for event in events if event.title == "Stand-up"]
    assert {f"{start:%H:%M}" for start in starts} == {"09:00"}


def test_each_prepared_answer_matches_exactly_one_message():
    threads = [*load_threads("work"), *load_threads("personal")]
    texts = [collapse_whitespace(message.text) for thread in threads for message in thread.messages]

    phrases = [answer.phrase for answer in load_prepared_answers()]

    assert [phrase for phrase in phrases if sum(phrase in text for text in texts) != 1] == []
