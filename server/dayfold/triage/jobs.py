from dayfold.jobs import Job, Queue

# Takes an account ID.
ANALYZE_BACKLOG = Job("analyze_backlog", queue=Queue.IMPORT)
