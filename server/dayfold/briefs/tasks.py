from dayfold.briefs.jobs import GENERATE_BRIEF, SUMMARIZE_BRIEF
from dayfold.briefs.service import enqueue_due_briefs, generate_due_brief
from dayfold.briefs.summaries import summarize_brief
from dayfold.tasks import PeriodicTask, Task

TASKS: list[Task | PeriodicTask] = [
    Task(GENERATE_BRIEF, generate_due_brief),
    Task(SUMMARIZE_BRIEF, summarize_brief),
    PeriodicTask("enqueue_due_briefs", enqueue_due_briefs, interval_seconds=60),
]
