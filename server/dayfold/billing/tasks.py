from dayfold.billing.jobs import REFRESH_SUBSCRIPTION
from dayfold.billing.service import enqueue_due_refreshes, refresh_subscription
from dayfold.tasks import PeriodicTask, Task

TASKS: list[Task | PeriodicTask] = [
    Task(REFRESH_SUBSCRIPTION, refresh_subscription),
    PeriodicTask("billing.enqueue_due_refreshes", enqueue_due_refreshes, interval_seconds=60),
]
