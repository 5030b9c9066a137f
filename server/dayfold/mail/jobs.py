from dayfold.jobs import Job, Queue

SYNC_MAILBOX = Job("sync_mailbox")
QUEUE_ARCHIVED_REPLIES = Job("queue_archived_replies", queue=Queue.IMPORT)
