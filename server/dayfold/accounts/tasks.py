from dayfold.accounts.aliases import enqueue_alias_refreshes, refresh_aliases
from dayfold.accounts.jobs import REFRESH_ALIASES
from dayfold.tasks import PeriodicTask, Task

TASKS: list[Task | PeriodicTask] = [
    Task(REFRESH_ALIASES, refresh_aliases),
    PeriodicTask("enqueue_alias_refreshes", enqueue_alias_refreshes, interval_seconds=3600),
]
