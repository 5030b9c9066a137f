from dayfold.accounts.jobs import START_SYNC
from dayfold.mail.jobs import QUEUE_ARCHIVED_REPLIES, SYNC_MAILBOX
from dayfold.sync import archived_replies, requests, service
from dayfold.sync.jobs import SYNC_BACKLOG
from dayfold.tasks import PeriodicTask, Task

TASKS: list[Task | PeriodicTask] = [
    Task(START_SYNC, requests.start_sync),
    Task(SYNC_MAILBOX, service.sync_mailbox),
    Task(SYNC_BACKLOG, service.sync_backlog),
    Task(QUEUE_ARCHIVED_REPLIES, archived_replies.queue_archived_replies),
    PeriodicTask("poll_mailboxes", requests.poll_mailboxes, interval_seconds=60),
    PeriodicTask("poll_archives", archived_replies.poll_archives, interval_seconds=3600),
]
