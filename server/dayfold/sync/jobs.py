from dayfold.jobs import Job, Queue

SYNC_BACKLOG = Job("sync_backlog", queue=Queue.IMPORT)
QUEUE_ARCHIVED_REPLIES = Job("queue_archived_replies", queue=Queue.IMPORT)
