from dayfold.billing.jobs import REFRESH_SUBSCRIPTION
from dayfold.billing.service import enqueue_subscription_refreshes, refresh_subscription
from dayfold.tasks import PeriodicTask, Task

TASKS: list[Task | PeriodicTask] = [
    Task(REFRESH_SUBSCRIPTION, refresh_subscription),
    PeriodicTask(
        "enqueue_subscription_refreshes", enqueue_subscription_refreshes, interval_seconds=60
    ),
]
