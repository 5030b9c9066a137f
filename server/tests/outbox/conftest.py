from uuid import uuid4

import pytest
from sqlalchemy import select

from dayfold.integrations.providers import Provider
from dayfold.outbox.handlers import OutboxHandler
from dayfold.outbox.models import OutboxEntry, OutboxKind
from dayfold.outbox.processing import process_entry
from dayfold.outbox.service import add_entry, cancel_entry

KIND = OutboxKind.SEND_DRAFT


class RecordingOutbox:
    """One outbox subject, with a handler that records its calls and raises `error` if set."""

    def __init__(self, runtime, account_id):
        self.runtime = runtime
        self.account_id = account_id
        self.subject_id = uuid4()
        self.error = None
        self.on_perform = None
        self.perform_count = 0
        self.abandon_reasons = []

    async def add_entry(self, delay_seconds=0):
        async with self.runtime.open_context() as context:
            await add_entry(
                context,
                account_id=self.account_id,
                kind=KIND,
                subject_id=self.subject_id,
                delay_seconds=delay_seconds,
            )

    async def cancel_entry(self):
        async with self.runtime.open_context() as context:
            return await cancel_entry(context, KIND, self.subject_id)

    async def process_entry(self):
        handlers = {KIND: OutboxHandler(KIND, self._perform, self._abandon)}
        async with self.runtime.open_context() as context:
            if entry_id := await context.session.scalar(select(OutboxEntry.id)):
                await process_entry(handlers, context, entry_id)

    async def _perform(self, context, subject_id):
        self.perform_count += 1
        if self.on_perform:
            await self.on_perform()
        if self.error:
            raise self.error

    async def _abandon(self, context, subject_id, reason):
        self.abandon_reasons.append(reason)


@pytest.fixture
async def outbox(runtime, connect_mailbox, jobs):
    gmail = await connect_mailbox(Provider.GMAIL, "mia@example.com")
    jobs.clear()
    return RecordingOutbox(runtime, gmail.account.id)
