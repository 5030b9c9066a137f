"""The thread lists other than Home."""

from sqlalchemy import select
from sqlalchemy.orm import aliased

from dayfold.context import Context
from dayfold.inbox.rows import ROW_QUERY, InboxScope, load_rows
from dayfold.inbox.schemas import ThreadRow
from dayfold.mail.lookup import find_latest_message_ids
from dayfold.mail.models import Message, Thread

MAX_SNOOZED_THREAD_COUNT = 200
MAX_PERSON_THREAD_COUNT = 10
MAX_PERSON_MESSAGE_COUNT = 50


async def list_snoozed_threads(context: Context, scope: InboxScope) -> list[ThreadRow]:
    query = (
        ROW_QUERY.where(Thread.snoozed_until.is_not(None))
        .order_by(Thread.snoozed_until, Thread.id)
        .limit(MAX_SNOOZED_THREAD_COUNT)
    )
    return await load_rows(context, scope, query)


async def list_person_threads(context: Context, scope: InboxScope, address: str) -> list[ThreadRow]:
    message_ids = await find_latest_message_ids(
        context,
        scope.user.id,
        Message.participant_addresses.contains([address]),
        limit=MAX_PERSON_MESSAGE_COUNT,
    )
    match = aliased(Message)
    query = (
        ROW_QUERY.where(Thread.id.in_(select(match.thread_id).where(match.id.in_(message_ids))))
        .order_by(Message.received_at.desc())
        .limit(MAX_PERSON_THREAD_COUNT)
    )
    return await load_rows(context, scope, query)
