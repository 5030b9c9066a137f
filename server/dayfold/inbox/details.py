"""Threads with their messages, as the Thread screen shows them."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import undefer

from dayfold.accounts.access import list_own_addresses
from dayfold.context import Context
from dayfold.database import match_ids
from dayfold.drafts.reply_defaults import build_reply_defaults
from dayfold.inbox.home import list_home
from dayfold.inbox.rows import ROW_QUERY, InboxScope, load_rows
from dayfold.inbox.schemas import ThreadResponse, ThreadRow
from dayfold.mail.errors import ThreadNotFoundError
from dayfold.mail.models import Message, Thread
from dayfold.mail.schemas import MessageResponse
from dayfold.memory.views import load_thread_memories

# Bounds what a phone stores. A designed message beyond it is read offline as text.
MAX_OFFLINE_HTML_LENGTH = 400_000


async def get_thread_details(
    context: Context, scope: InboxScope, thread_id: UUID
) -> ThreadResponse:
    rows = await load_rows(context, scope, ROW_QUERY.where(Thread.id == thread_id))
    threads = await _add_details(context, scope, rows)
    if not threads:
        raise ThreadNotFoundError(f"Thread {thread_id} does not exist")
    return threads[0]


async def list_offline_threads(context: Context, scope: InboxScope) -> list[ThreadResponse]:
    first_page = await list_home(context, scope)
    threads = await _add_details(context, scope, first_page.items)
    remaining_length = MAX_OFFLINE_HTML_LENGTH
    for message in (message for thread in threads for message in thread.messages):
        html_length = len(message.html or "")
        if html_length > remaining_length:
            message.html = None
        else:
            remaining_length -= html_length
    return threads


async def _add_details(
    context: Context, scope: InboxScope, rows: Sequence[ThreadRow]
) -> list[ThreadResponse]:
    messages = await _load_messages(context, [row.thread_id for row in rows])
    memories = await load_thread_memories(context, scope.user, messages)
    own_addresses = await list_own_addresses(context, scope.user.id)
    return [
        ThreadResponse(
            **vars(row),
            messages=[
                MessageResponse.model_validate(message) for message in messages[row.thread_id]
            ],
            memory=memories[row.thread_id],
            reply_defaults=build_reply_defaults(
                scope.accounts[row.account_id], messages[row.thread_id], own_addresses
            ),
        )
        for row in rows
        if row.thread_id in messages
    ]


async def _load_messages(context: Context, thread_ids: list[UUID]) -> dict[UUID, list[Message]]:
    messages = await context.session.scalars(
        select(Message)
        .where(match_ids(Message.thread_id, thread_ids))
        .order_by(Message.received_at, Message.id)
        .options(undefer(Message.html))
    )
    messages_by_thread_id = defaultdict(list)
    for message in messages:
        messages_by_thread_id[message.thread_id].append(message)
    return messages_by_thread_id
