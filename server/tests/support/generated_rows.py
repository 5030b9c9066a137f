"""Rows generated from the database metadata, so that a new table is tested without a change."""

from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import Enum, insert, select
from sqlalchemy.dialects.postgresql import JSONB, TSVECTOR

from dayfold.database import PydanticJson
from dayfold.encryption import encrypt_text
from dayfold.mail.threads import refresh_threads
from dayfold.metadata import metadata


async def insert_row_in_every_table(context, user, timestamp=None, **overrides_by_table):
    """Return the new rows' IDs by table name. The row in `teams` is a team that invited `user`."""
    row_ids = {"users": user.id}
    for table in metadata.sorted_tables:
        if table.name == "users":
            continue
        values = {
            column.name: generate_value(context, user, column, row_ids, timestamp)
            for column in table.columns
            if needs_value(column)
        }
        statement = insert(table).values(values | overrides_by_table.get(table.name, {}))
        row = (await context.session.execute(statement.returning(table))).mappings().one()
        row_ids[table.name] = row.get("id")
    await refresh_threads(context, [row_ids["threads"]])
    await context.commit()
    return row_ids


def needs_value(column):
    is_required = not column.nullable and column.default is None and column.server_default is None
    return is_required or column.foreign_keys or column.name.startswith("encrypted_")


def generate_value(context, user, column, row_ids, timestamp):
    if column.foreign_keys:
        (foreign_key,) = column.foreign_keys
        return row_ids[foreign_key.column.table.name]
    if column.name == "email" or column.name.endswith("address"):
        return user.email
    if column.name.startswith("encrypted_"):
        return encrypt_text(context.settings, "stored-secret")
    return generate_value_of_type(column.type, timestamp or context.get_now())


def generate_value_of_type(column_type, timestamp):
    match column_type:
        case Enum():
            return column_type.enums[0]
        case PydanticJson():
            return []
        case JSONB():
            return {}
        case TSVECTOR():
            return ""
    values = {UUID: uuid4(), str: uuid4().hex, datetime: timestamp, date: timestamp.date()}
    return values.get(column_type.python_type) or column_type.python_type()


async def read_all_rows(context):
    return {
        name: (await context.session.execute(select(table).order_by(*table.primary_key))).all()
        for name, table in metadata.tables.items()
    }
