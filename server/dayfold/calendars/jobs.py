from dayfold.jobs import Job

SYNC_CALENDAR = Job("calendars.sync_calendar")
