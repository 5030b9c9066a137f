"""Home's ranked list.

Home is a sequence of sections: unsent replies, the three recent priority bands, and the three older
ones. For each account a band is one range of `ix_threads_home`, so a page reads a bounded number of
index entries however much mail there is.
"""

from dataclasses import replace
from typing import Any
from uuid import UUID

from pydantic import AwareDatetime, Field
from pydantic_core import to_jsonable_python
from sqlalchemy import (
    DateTime,
    Integer,
    Select,
    Subquery,
    Text,
    Uuid,
    any_,
    bindparam,
    column,
    func,
    literal,
    null,
    select,
    true,
    tuple_,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

from dayfold.context import Context
from dayfold.drafts.models import UNSENT_STATUSES, Draft
from dayfold.inbox.rows import ROW_QUERY, InboxScope, RowQuery, RowSource, build_rows
from dayfold.inbox.schemas import ThreadRow
from dayfold.mail.cursors import Cursor
from dayfold.mail.models import Message, Thread
from dayfold.mail.threads import PRIORITY_ORDER
from dayfold.schemas import Page

DEFAULT_PAGE_SIZE = 50
UNSENT_SECTION_INDEX = -1
SECTIONS = [(is_older, priority) for is_older in (False, True) for priority in PRIORITY_ORDER]


class HomeCursor(Cursor):
    section_index: int = Field(ge=0, lt=len(SECTIONS))
    # Fixed by the first page, so that a thread that turns 48 hours old is not listed twice.
    recent_since: AwareDatetime


def _select_unsent_thread_ids() -> Select[UUID | None]:
    return select(Draft.thread_id).where(
        Draft.user_id == bindparam("user_id"),
        Draft.status.in_(UNSENT_STATUSES),
        Draft.thread_id.is_not(None),
    )


def _select_unsent_entries() -> RowQuery:
    return select(Thread.id, null(), literal(UNSENT_SECTION_INDEX)).where(
        Thread.id.in_(_select_unsent_thread_ids()),
        Thread.account_id == any_(bindparam("account_ids", type_=ARRAY(Uuid))),
        Thread.snoozed_until.is_(None),
    )


def _select_ranked_entries() -> RowQuery:
    ranges = (
        func.jsonb_to_recordset(bindparam("ranges", type_=JSONB))
        .table_valued(
            column("section_index", Integer),
            column("account_id", Uuid),
            column("priority", Text),
            column("start_time", DateTime(timezone=True)),
            column("end_time", DateTime(timezone=True)),
            column("end_id", Uuid),
        )
        .render_derived(with_types=True)
    )
    range_heads = (
        select(Thread.id, Thread.home_at)
        .where(
            Thread.account_id == ranges.c.account_id,
            Thread.priority == ranges.c.priority,
            Thread.home_at >= ranges.c.start_time,
            tuple_(Thread.home_at, Thread.id) < tuple_(ranges.c.end_time, ranges.c.end_id),
            Thread.id.not_in(_select_unsent_thread_ids()),
        )
        .order_by(Thread.home_at.desc(), Thread.id.desc())
        .limit(bindparam("limit"))
        .lateral()
    )
    return (
        select(range_heads.c.id, range_heads.c.home_at, ranges.c.section_index)
        .select_from(ranges.join(range_heads, true()))
        .order_by(ranges.c.section_index, range_heads.c.home_at.desc(), range_heads.c.id.desc())
        .limit(bindparam("limit"))
    )


def _select_page(entries: Subquery) -> RowQuery:
    sort_time = func.coalesce(entries.c.home_at, Message.received_at)
    return (
        ROW_QUERY.add_columns(entries.c.section_index)
        .join(entries, entries.c.id == Thread.id)
        .order_by(entries.c.section_index, sort_time.desc(), entries.c.id.desc())
    )


# Built once, because building them costs more than running them.
FIRST_PAGE_QUERY = _select_page(
    _select_ranked_entries().union_all(_select_unsent_entries()).subquery()
)
LATER_PAGE_QUERY = _select_page(_select_ranked_entries().subquery())


async def list_home(
    context: Context,
    scope: InboxScope,
    *,
    account_id: UUID | None = None,
    cursor: HomeCursor | None = None,
    limit: int = DEFAULT_PAGE_SIZE,
) -> Page[ThreadRow]:
    """Return `limit` rows. The first page also begins with every unsent reply."""
    account_ids = scope.list_account_ids(account_id)
    if cursor is not None:
        scope = replace(scope, recent_since=cursor.recent_since)
    parameters = {
        "user_id": scope.user.id,
        "account_ids": account_ids,
        "ranges": to_jsonable_python(_list_ranges(scope, account_ids, cursor)),
        "limit": limit + 1,
    }
    query = LATER_PAGE_QUERY if cursor else FIRST_PAGE_QUERY
    sources = list(await context.session.execute(query, parameters))
    next_cursor = None
    if sum(source.section_index != UNSENT_SECTION_INDEX for source in sources) > limit:
        sources.pop()
        next_cursor = _encode_cursor(scope, sources[-1])
    return Page(items=await build_rows(context, scope, sources), next_cursor=next_cursor)


def _list_ranges(
    scope: InboxScope, account_ids: list[UUID], cursor: HomeCursor | None
) -> list[dict[str, Any]]:
    sections = [
        {
            "section_index": index,
            "priority": priority,
            "start_time": "-infinity" if is_older else scope.recent_since,
            "end_time": scope.recent_since if is_older else "infinity",
            "end_id": UUID(int=0),
        }
        for index, (is_older, priority) in enumerate(SECTIONS)
    ]
    if cursor is not None:
        sections = sections[cursor.section_index :]
        sections[0].update(end_time=cursor.time, end_id=cursor.id)
    return [
        {**section, "account_id": account_id} for section in sections for account_id in account_ids
    ]


def _encode_cursor(scope: InboxScope, last: RowSource) -> str:
    return HomeCursor(
        time=last.home_at,
        id=last.thread_id,
        section_index=last.section_index,
        recent_since=scope.recent_since,
    ).encode()
