"""Fills a new emulated mailbox with the sample mail and calendar of its provider."""

from dayfold.integrations.providers import Provider
from dev.emulators.mailbox import Mailbox
from dev.emulators.oauth.vendors import derive_display_name
from dev.sample_data.definitions import Person, load_calendar, load_threads
from dev.sample_data.events import populate_calendar
from dev.sample_data.messages import ThreadWriter
from dev.sample_data.timeline import Timeline

TEST_USER = Person(name="Alex Morgan", address="alex@northwind.example")
# The datasets differ, so that a user who connects both providers sees no thread twice.
DATASET_NAMES = {Provider.GMAIL: "work", Provider.OUTLOOK: "personal"}


def populate_mailbox(mailbox: Mailbox) -> None:
    dataset_name = DATASET_NAMES[mailbox.provider]
    timeline = Timeline(mailbox.clock.get_now())
    writer = ThreadWriter(mailbox, _get_owner(mailbox.address), timeline)
    for thread in load_threads(dataset_name):
        writer.add_thread(thread)
    populate_calendar(mailbox.calendar, load_calendar(dataset_name), timeline)


def _get_owner(address: str) -> Person:
    if address == TEST_USER.address:
        return TEST_USER
    return Person(name=derive_display_name(address), address=address)
