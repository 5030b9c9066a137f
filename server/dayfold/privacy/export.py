"""A user's records as one JSON document, with a list of rows for each table."""

from collections.abc import AsyncIterator
from datetime import timedelta
from uuid import UUID

from aiofiles.threadpool.binary import AsyncBufferedIOBase
from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Select, Table, Text, cast, func, select

from dayfold.auth.sessions import authenticate_session, read_session_id
from dayfold.context import Context
from dayfold.database import Base
from dayfold.privacy.schemas import ExportLinkResponse
from dayfold.privacy.stored_secrets import ENCRYPTED_COLUMN_PREFIX
from dayfold.rate_limits import RateLimit, enforce_rate_limit
from dayfold.tokens import sign_token, verify_token
from dayfold.users.models import User

DOWNLOAD_PATH = "/exports/download"
TOKEN_PURPOSE = "export"
LINK_LIFETIME = timedelta(minutes=5)
DOWNLOAD_RATE_LIMIT = RateLimit("export_downloads", max_count=20, window_seconds=3600)
ROW_BATCH_SIZE = 100
CHUNK_SIZE_BYTES = 256 * 1024
# Credentials, and a search index that repeats exported text.
OMITTED_COLUMN_NAMES = {"code_hash", "import_cursor", "purchase_id", "search_vector", "sync_cursor"}


def create_link(context: Context, session_token: str) -> ExportLinkResponse:
    """Return a download link, which also stops working when its session ends."""
    session_id = read_session_id(context, session_token)
    token = sign_token(context, TOKEN_PURPOSE, str(session_id), LINK_LIFETIME)
    return ExportLinkResponse(
        url=f"{context.settings.public_url}{DOWNLOAD_PATH}?token={token}",
        expires_at=context.get_now() + LINK_LIFETIME,
    )


async def write_export(context: Context, link_token: str, file: AsyncBufferedIOBase) -> None:
    session_id = UUID(verify_token(context, TOKEN_PURPOSE, link_token))
    user = await authenticate_session(context, session_id)
    await enforce_rate_limit(context, DOWNLOAD_RATE_LIMIT, str(user.id))

    await file.write(b'{"exportedAt":' + to_json(context.get_now()))
    for name, table in sorted(Base.metadata.tables.items()):
        await file.write(b",\n" + to_json(to_camel(name)) + b":[")
        await _write_rows(context, _select_json_rows(table, user), file)
        await file.write(b"]")
    await file.write(b"}\n")


async def read_chunks(file: AsyncBufferedIOBase) -> AsyncIterator[bytes]:
    await file.seek(0)
    while chunk := await file.read(CHUNK_SIZE_BYTES):
        yield chunk


async def _write_rows(context: Context, query: Select[str], file: AsyncBufferedIOBase) -> None:
    result = await context.session.stream_scalars(query.execution_options(yield_per=ROW_BATCH_SIZE))
    separator = b"\n"
    async for rows in result.partitions():
        await file.write(separator + ",\n".join(rows).encode())
        separator = b",\n"


def _select_json_rows(table: Table, user: User) -> Select[str]:
    columns = [
        column.label(to_camel(name))
        for name, column in table.columns.items()
        if name not in OMITTED_COLUMN_NAMES and not name.startswith(ENCRYPTED_COLUMN_PREFIX)
    ]
    rows = select(*columns).where(_match_owner(table, user)).subquery()
    return select(cast(func.to_json(rows.table_valued()), Text))


def _match_owner(table: Table, user: User) -> ColumnElement[bool]:
    if table.name == "users":
        return table.c.id == user.id
    if table.name == "teams":
        return table.c.id == user.team_id
    if "user_id" in table.c:
        return table.c.user_id == user.id
    if "email" in table.c:
        return table.c.email == user.email
    return _match_parent_owner(table, user)


def _match_parent_owner(table: Table, user: User) -> ColumnElement[bool]:
    for foreign_key in table.foreign_keys:
        if not foreign_key.parent.nullable:
            parent_id = foreign_key.column
            owned_ids = select(parent_id).where(_match_owner(parent_id.table, user))
            return foreign_key.parent.in_(owned_ids)
    raise LookupError(f"Table {table.name} has no column that identifies its owner")
