"""Full-text search of a user's stored mail and correspondents."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select

from dayfold.accounts.models import MailAccount
from dayfold.context import Context
from dayfold.mail.addresses import Participant
from dayfold.mail.cursors import Cursor
from dayfold.mail.import_period import get_import_start
from dayfold.mail.lookup import find_latest_message_ids
from dayfold.mail.models import Contact, Message
from dayfold.search.highlights import highlight_excerpt, highlight_matches
from dayfold.search.query import SearchQuery
from dayfold.search.schemas import SearchResponse, SearchResult
from dayfold.users.models import User

PAGE_SIZE = 30
MAX_PERSON_COUNT = 8


async def search_mail(
    context: Context, user: User, query: SearchQuery, cursor: Cursor | None
) -> SearchResponse:
    """Return a page of matches, newest first, with at most one message of each thread."""
    messages = await _find_messages(context, user.id, query, cursor) if query.phrases else []
    latest_matches: dict[UUID, Message] = {}
    for message in messages[:PAGE_SIZE]:
        latest_matches.setdefault(message.thread_id, message)
    next_cursor = None
    if len(messages) > PAGE_SIZE:
        last = messages[PAGE_SIZE - 1]
        next_cursor = Cursor(time=last.received_at, id=last.id).encode()
    has_people = query.phrases and cursor is None
    return SearchResponse(
        items=[_build_result(message, query) for message in latest_matches.values()],
        next_cursor=next_cursor,
        people=await find_people(context, user.id, query) if has_people else [],
        searchable_since=await _get_searchable_start(context, user),
    )


async def find_people(context: Context, user_id: UUID, query: SearchQuery) -> list[Participant]:
    """Return matching correspondents, first those whom the user writes to most."""
    statement = (
        select(Contact.address, func.max(Contact.name).label("name"))
        .where(Contact.user_id == user_id)
        .group_by(Contact.address)
        .order_by(
            func.sum(Contact.sent_count).desc(),
            func.max(Contact.latest_message_at).desc(),
            Contact.address,
        )
        .limit(MAX_PERSON_COUNT)
    )
    if query.phrases:
        statement = statement.where(query.build_condition(Contact.search_vector))
    return [Participant.model_validate(row) for row in await context.session.execute(statement)]


async def _find_messages(
    context: Context, user_id: UUID, query: SearchQuery, cursor: Cursor | None
) -> list[Message]:
    condition = query.build_condition(Message.search_vector)
    message_ids = await find_latest_message_ids(
        context, user_id, condition, limit=PAGE_SIZE + 1, cursor=cursor
    )
    messages = await context.session.scalars(
        select(Message)
        .where(Message.id.in_(message_ids))
        .order_by(Message.received_at.desc(), Message.id.desc())
    )
    return list(messages)


async def _get_searchable_start(context: Context, user: User) -> datetime | None:
    connected_at = await context.session.scalar(
        select(func.min(MailAccount.created_at)).where(MailAccount.user_id == user.id)
    )
    return await get_import_start(context, user.id, connected_at) if connected_at else None


def _build_result(message: Message, query: SearchQuery) -> SearchResult:
    return SearchResult(
        id=message.id,
        thread_id=message.thread_id,
        account_id=message.account_id,
        correspondent=message.correspondent,
        subject=message.subject,
        received_at=message.received_at,
        is_outgoing=message.is_outgoing,
        state=message.state,
        has_attachments=message.has_attachments,
        correspondent_segments=highlight_matches(message.correspondent.display_name, query),
        subject_segments=highlight_matches(message.subject, query),
        excerpt_segments=highlight_excerpt(message.text, query),
    )
