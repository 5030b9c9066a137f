"""Runs migrations on `DATABASE_URL`, or on the `database_url` attribute that a caller sets."""

import asyncio
import os
from typing import Any, Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import Connection, TypeDecorator

from dayfold.database import create_database_engine
from dayfold.metadata import metadata


def render_item(kind: str, item: Any, autogen_context: AutogenContext) -> str | Literal[False]:
    """Render a custom type as its PostgreSQL type, so that migrations import no models."""
    if kind == "type" and isinstance(item, TypeDecorator):
        autogen_context.imports.add("from sqlalchemy.dialects import postgresql")
        return f"postgresql.{type(item.impl).__name__}()"
    return False


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    engine = create_database_engine(database_url)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(
    migrate_database(context.config.attributes.get("database_url") or os.environ["DATABASE_URL"])
)
