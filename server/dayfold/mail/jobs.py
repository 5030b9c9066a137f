from dayfold.jobs import Job

SYNC_MAILBOX = Job("sync_mailbox")
