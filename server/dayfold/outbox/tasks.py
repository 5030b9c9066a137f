from collections.abc import Iterable
from functools import partial

from dayfold.jobs import Queue
from dayfold.outbox.handlers import OutboxHandler
from dayfold.outbox.idempotency import delete_expired_idempotency_keys
from dayfold.outbox.jobs import PROCESS_ENTRY, PROCESS_MESSAGE_UPDATE
from dayfold.outbox.processing import process_entry, recover_entries
from dayfold.tasks import PeriodicTask, Task


def define_outbox_tasks(handlers: Iterable[OutboxHandler]) -> list[Task | PeriodicTask]:
    process_with_handlers = partial(process_entry, {handler.kind: handler for handler in handlers})
    return [
        Task(PROCESS_ENTRY, process_with_handlers),
        Task(PROCESS_MESSAGE_UPDATE, process_with_handlers),
        PeriodicTask(
            "recover_outbox_entries", recover_entries, interval_seconds=10, queue=Queue.OUTBOX
        ),
        PeriodicTask(
            "delete_expired_idempotency_keys",
            delete_expired_idempotency_keys,
            interval_seconds=3600,
        ),
    ]
