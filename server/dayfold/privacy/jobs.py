from dayfold.jobs import Job, Queue

BULK_DELETE_TIMEOUT_SECONDS = 600

ERASE_USER = Job("erase_user", Queue.IMPORT, BULK_DELETE_TIMEOUT_SECONDS)
PURGE_USER_RECORDS = Job("purge_user_records", Queue.IMPORT, BULK_DELETE_TIMEOUT_SECONDS)
