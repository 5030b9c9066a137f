from dayfold.jobs import Job, Queue

SYNC_MAILBOX = Job("sync_mailbox", queue=Queue.DEFAULT, timeout_seconds=120)
