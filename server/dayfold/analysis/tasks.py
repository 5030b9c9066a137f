from functools import partial

from dayfold.analysis.batches import analyze_batch
from dayfold.analysis.jobs import ANALYZE_NEW_MAIL
from dayfold.analysis.service import enqueue_due_analysis
from dayfold.tasks import PeriodicTask, Task
from dayfold.triage.jobs import ANALYZE_BACKLOG
from dayfold.triage.service import queue_unranked_messages, request_missing_rankings
from dayfold.users.jobs import QUEUE_UNRANKED_MESSAGES

TASKS: list[Task | PeriodicTask] = [
    Task(ANALYZE_NEW_MAIL, partial(analyze_batch, is_backlog=False)),
    Task(ANALYZE_BACKLOG, partial(analyze_batch, is_backlog=True)),
    Task(QUEUE_UNRANKED_MESSAGES, queue_unranked_messages),
    PeriodicTask("enqueue_due_analysis", enqueue_due_analysis, interval_seconds=15),
    PeriodicTask("request_missing_rankings", request_missing_rankings, interval_seconds=900),
]
