from dayfold.jobs import Job, Queue

BULK_DELETE_TIMEOUT_SECONDS = 600

ERASE_USER = Job("privacy.erase_user", Queue.IMPORT, BULK_DELETE_TIMEOUT_SECONDS)
PURGE_USER_RECORDS = Job("privacy.purge_user_records", Queue.IMPORT, BULK_DELETE_TIMEOUT_SECONDS)
