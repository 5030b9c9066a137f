"""The background tasks of all domains."""

from dayfold.accounts import tasks as accounts_tasks
from dayfold.analysis import tasks as analysis_tasks
from dayfold.auth import tasks as auth_tasks
from dayfold.billing import tasks as billing_tasks
from dayfold.briefs import tasks as briefs_tasks
from dayfold.drafts import tasks as drafts_tasks
from dayfold.mail import tasks as mail_tasks
from dayfold.outbox.tasks import define_outbox_tasks
from dayfold.privacy import tasks as privacy_tasks
from dayfold.scheduling import tasks as scheduling_tasks
from dayfold.sync import tasks as sync_tasks
from dayfold.tasks import PeriodicTask, Task

OUTBOX_HANDLERS = [
    *mail_tasks.OUTBOX_HANDLERS,
    *drafts_tasks.OUTBOX_HANDLERS,
    *scheduling_tasks.OUTBOX_HANDLERS,
]

TASKS: list[Task | PeriodicTask] = [
    *define_outbox_tasks(OUTBOX_HANDLERS),
    *auth_tasks.TASKS,
    *billing_tasks.TASKS,
    *accounts_tasks.TASKS,
    *mail_tasks.TASKS,
    *drafts_tasks.TASKS,
    *scheduling_tasks.TASKS,
    *analysis_tasks.TASKS,
    *briefs_tasks.TASKS,
    *sync_tasks.TASKS,
    *privacy_tasks.TASKS,
]
