from dayfold.accounts.jobs import START_SYNC
from dayfold.mail.jobs import SYNC_MAILBOX
from dayfold.sync import requests, service
from dayfold.sync.jobs import SYNC_BACKLOG
from dayfold.tasks import PeriodicTask, Task

TASKS: list[Task | PeriodicTask] = [
    Task(START_SYNC, requests.start_sync),
    Task(SYNC_MAILBOX, service.sync_mailbox),
    Task(SYNC_BACKLOG, service.sync_backlog),
    PeriodicTask("poll_mailboxes", requests.poll_mailboxes, interval_seconds=60),
]
