from dayfold.calendars.jobs import SYNC_CALENDAR
from dayfold.calendars.sync import enqueue_calendar_syncs
from dayfold.outbox.handlers import OutboxHandler
from dayfold.outbox.models import OutboxKind
from dayfold.scheduling.calendar_writes import abandon_proposal, apply_proposal
from dayfold.scheduling.jobs import REFRESH_PROPOSALS
from dayfold.scheduling.refresh import (
    delete_old_proposals,
    expire_proposals,
    refresh_calendar,
    refresh_proposals,
)
from dayfold.tasks import PeriodicTask, Task

OUTBOX_HANDLER = OutboxHandler(OutboxKind.APPLY_PROPOSAL, apply_proposal, abandon_proposal)

TASKS: list[Task | PeriodicTask] = [
    Task(SYNC_CALENDAR, refresh_calendar),
    Task(REFRESH_PROPOSALS, refresh_proposals),
    PeriodicTask("poll_calendars", enqueue_calendar_syncs, interval_seconds=60),
    PeriodicTask("expire_proposals", expire_proposals, interval_seconds=30),
    PeriodicTask("delete_old_proposals", delete_old_proposals, interval_seconds=3600),
]
