from dayfold.mail.provider_updates import push_message_state, revert_message_state
from dayfold.mail.snooze import wake_due_threads
from dayfold.outbox.handlers import OutboxHandler
from dayfold.outbox.models import OutboxKind
from dayfold.tasks import PeriodicTask, Task

OUTBOX_HANDLERS = [
    OutboxHandler(OutboxKind.UPDATE_MESSAGE, push_message_state, revert_message_state)
]

TASKS: list[Task | PeriodicTask] = [
    PeriodicTask("wake_due_threads", wake_due_threads, interval_seconds=30)
]
