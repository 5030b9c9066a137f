"""Runs each test against both providers' real clients and their emulators."""

from datetime import timedelta

import pytest

from dayfold.accounts.connections import open_calendar, open_mailbox


@pytest.fixture
async def connection(provider, connect_mailbox):
    return await connect_mailbox(provider, "mia@example.com")


@pytest.fixture
def mailbox(connection):
    return connection.mailbox


@pytest.fixture
def calendar(mailbox):
    return mailbox.calendar


@pytest.fixture
async def mail_client(context, connection):
    async with open_mailbox(context, connection.account) as client:
        yield client


@pytest.fixture
async def calendar_client(context, connection):
    async with open_calendar(context, connection.account) as client:
        yield client


@pytest.fixture
def since(clock):
    return clock.get_now() - timedelta(days=30)
