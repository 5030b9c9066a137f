from dayfold.jobs import Job, Queue
from dayfold.rate_limits import RateLimit

START_SYNC = Job("start_sync")
REFRESH_ALIASES = Job("refresh_aliases", Queue.IMPORT)

# Applies to every route that starts a sync.
SYNC_RATE_LIMIT = RateLimit("sync_requests", max_count=120, window_seconds=60)
