from dayfold.jobs import Job

SYNC_CALENDAR = Job("sync_calendar")
