from dayfold.jobs import Job, Queue

SYNC_BACKLOG = Job("sync_backlog", queue=Queue.IMPORT)
