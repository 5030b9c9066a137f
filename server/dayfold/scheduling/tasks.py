from functools import partial

from dayfold.calendars.jobs import POLL_CALENDAR, SYNC_CALENDAR
from dayfold.calendars.sync import poll_calendars
from dayfold.outbox.handlers import OutboxHandler
from dayfold.outbox.models import OutboxKind
from dayfold.scheduling.calendar_writes import abandon_proposal, apply_proposal
from dayfold.scheduling.refresh import (
    delete_old_proposals,
    enqueue_proposal_refreshes,
    expire_proposals,
    refresh_calendar,
    refresh_proposals,
)
from dayfold.tasks import PeriodicTask, Task
from dayfold.users.jobs import REFRESH_PROPOSALS

OUTBOX_HANDLERS = [OutboxHandler(OutboxKind.APPLY_PROPOSAL, apply_proposal, abandon_proposal)]

TASKS: list[Task | PeriodicTask] = [
    Task(SYNC_CALENDAR, partial(refresh_calendar, is_poll=False)),
    Task(POLL_CALENDAR, partial(refresh_calendar, is_poll=True)),
    Task(REFRESH_PROPOSALS, refresh_proposals),
    PeriodicTask("poll_calendars", poll_calendars, interval_seconds=60),
    PeriodicTask("enqueue_proposal_refreshes", enqueue_proposal_refreshes, interval_seconds=600),
    PeriodicTask("expire_proposals", expire_proposals, interval_seconds=30),
    PeriodicTask("delete_old_proposals", delete_old_proposals, interval_seconds=3600),
]
