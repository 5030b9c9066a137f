from datetime import timedelta

import pytest
from sqlalchemy import func, select

from tests.support.messages import build_message


@pytest.fixture
def mailbox(emulators, provider):
    """An emulated mailbox that is not connected yet."""
    return emulators.create_mailbox(provider, "mia@example.com")


@pytest.fixture
async def synced_mailbox(connect_mailbox, mailbox):
    """`mailbox`, connected and past its empty first import."""
    connected = await connect_mailbox(mailbox.provider, mailbox.address)
    await connected.sync()
    return connected


@pytest.fixture
def add_newsletters(mailbox, clock):
    """Return a function that adds "Edition 1" to "Edition <count>", a minute apart."""

    def add_numbered_messages(count):
        for number in range(1, count + 1):
            raw = build_message(subject=f"Edition {number}", headers={"Precedence": "bulk"})
            mailbox.add_message(
                raw, received_at=clock.get_now() - timedelta(minutes=count - number)
            )

    return add_numbered_messages


@pytest.fixture
def count_rows(context):
    return lambda model: context.session.scalar(select(func.count()).select_from(model))
