from dayfold.accounts.grants import reencrypt_grants
from dayfold.jobs import Queue
from dayfold.tasks import PeriodicTask, Task

TASKS: list[Task | PeriodicTask] = [
    PeriodicTask(
        "reencrypt_grants",
        reencrypt_grants,
        interval_seconds=24 * 60 * 60,
        queue=Queue.IMPORT,
        timeout_seconds=30 * 60,
    ),
]
