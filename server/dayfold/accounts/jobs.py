from dayfold.jobs import Job

START_SYNC = Job("start_sync")
