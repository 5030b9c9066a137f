from functools import partial

from dayfold.drafts.follow_ups import prepare_follow_ups, request_follow_up_drafts
from dayfold.drafts.generation_job import generate_queued_draft, requeue_stalled_drafts
from dayfold.drafts.jobs import (
    GENERATE_BACKLOG_DRAFT,
    GENERATE_DRAFT,
    PREPARE_FOLLOW_UPS,
    REFRESH_STYLE_PROFILE,
)
from dayfold.drafts.sending import abandon_send, delete_provider_draft, send_draft
from dayfold.drafts.style.profile import refresh_profile, requeue_style_refreshes
from dayfold.drafts.writer import Trigger
from dayfold.outbox.handlers import OutboxHandler
from dayfold.outbox.models import OutboxKind
from dayfold.tasks import PeriodicTask, Task

OUTBOX_HANDLERS = [
    OutboxHandler(OutboxKind.SEND_DRAFT, send_draft, abandon_send),
    OutboxHandler(OutboxKind.DELETE_DRAFT, delete_provider_draft),
]

TASKS: list[Task | PeriodicTask] = [
    Task(GENERATE_DRAFT, partial(generate_queued_draft, trigger=Trigger.NEW_MAIL)),
    Task(GENERATE_BACKLOG_DRAFT, partial(generate_queued_draft, trigger=Trigger.BACKLOG)),
    Task(PREPARE_FOLLOW_UPS, prepare_follow_ups),
    Task(REFRESH_STYLE_PROFILE, refresh_profile),
    PeriodicTask("requeue_stalled_drafts", requeue_stalled_drafts, interval_seconds=60),
    PeriodicTask("requeue_style_refreshes", requeue_style_refreshes, interval_seconds=300),
    PeriodicTask("request_follow_up_drafts", request_follow_up_drafts, interval_seconds=900),
]
