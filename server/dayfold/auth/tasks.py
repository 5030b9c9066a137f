from dayfold.auth.sessions import delete_expired_sessions
from dayfold.auth.sign_in_codes import delete_expired_codes
from dayfold.tasks import PeriodicTask, Task

CLEANUP_INTERVAL_SECONDS = 3600

TASKS: list[Task | PeriodicTask] = [
    PeriodicTask("delete_expired_codes", delete_expired_codes, CLEANUP_INTERVAL_SECONDS),
    PeriodicTask("delete_expired_sessions", delete_expired_sessions, CLEANUP_INTERVAL_SECONDS),
]
