from dayfold.privacy.deletion import enqueue_pending_erasures, erase_user
from dayfold.privacy.jobs import ERASE_USER, PURGE_USER_RECORDS
from dayfold.privacy.retention import enqueue_daily_purges, purge_expired_records
from dayfold.tasks import PeriodicTask, Task
from dayfold.teams.invitations import delete_expired_invitations

SWEEP_INTERVAL_SECONDS = 15 * 60

TASKS: list[Task | PeriodicTask] = [
    Task(ERASE_USER, erase_user),
    Task(PURGE_USER_RECORDS, purge_expired_records),
    PeriodicTask("enqueue_pending_erasures", enqueue_pending_erasures, SWEEP_INTERVAL_SECONDS),
    PeriodicTask("enqueue_daily_purges", enqueue_daily_purges, SWEEP_INTERVAL_SECONDS),
    PeriodicTask("delete_expired_invitations", delete_expired_invitations, SWEEP_INTERVAL_SECONDS),
]
