from dayfold.jobs import Job

SYNC_CALENDAR = Job("sync_calendar")
POLL_CALENDAR = Job("poll_calendar")
