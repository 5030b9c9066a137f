from functools import partial

from dayfold.analysis.batches import analyze_batch
from dayfold.analysis.jobs import ANALYZE_NEW_MAIL
from dayfold.analysis.service import enqueue_due_analysis
from dayfold.tasks import PeriodicTask, Task
from dayfold.triage.jobs import ANALYZE_BACKLOG

TASKS: list[Task | PeriodicTask] = [
    Task(ANALYZE_NEW_MAIL, partial(analyze_batch, is_backlog=False)),
    Task(ANALYZE_BACKLOG, partial(analyze_batch, is_backlog=True)),
    PeriodicTask("enqueue_due_analysis", enqueue_due_analysis, interval_seconds=15),
]
