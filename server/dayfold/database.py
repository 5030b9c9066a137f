"""The SQLAlchemy engine, the declarative base and shared column types."""

import enum
from collections.abc import Iterable
from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID, uuid4

from pydantic import TypeAdapter
from pydantic_core import from_json
from sqlalchemy import (
    ColumnElement,
    DateTime,
    Dialect,
    Enum,
    ForeignKey,
    MetaData,
    SQLColumnExpression,
    Text,
    TypeDecorator,
    Uuid,
    any_,
    literal,
    make_url,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, Mapped, MappedColumn, mapped_column

CONSTRAINT_NAMING_CONVENTION = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "pk": "pk_%(table_name)s",
}


def _list_enum_values(enum_class: type[enum.StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(naming_convention=CONSTRAINT_NAMING_CONVENTION)
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        dict[str, Any]: JSONB,
        enum.StrEnum: Enum(
            enum.StrEnum, native_enum=False, length=32, values_callable=_list_enum_values
        ),
    }


class Record(Base):
    """Base class of tables with a UUID primary key, which is assigned on flush."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)


def define_foreign_key(target: str, *, ondelete: str = "CASCADE") -> MappedColumn[Any]:
    return mapped_column(ForeignKey(target, ondelete=ondelete), index=True)


def match_ids(column: SQLColumnExpression[UUID | None], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Like `column.in_(ids)`, but with one parameter, so that the driver can cache the SQL."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))


class PydanticJson(TypeDecorator[Any]):
    """A JSONB column that holds `value_type`. Assign a new value; mutation is not tracked."""

    impl = JSONB(none_as_null=True)
    cache_ok = True

    def __init__(self, value_type: Any) -> None:
        super().__init__()
        self.value_type = value_type
        self._adapter: TypeAdapter[Any] = TypeAdapter(value_type)

    def process_bind_param(self, value: Any, dialect: Dialect) -> Any:
        if value is None:
            return None
        return self._adapter.dump_python(value, mode="json", by_alias=True)

    def process_result_value(self, value: Any, dialect: Dialect) -> Any:
        return None if value is None else self._adapter.validate_python(value)


def create_database_engine(database_url: str, *, pool_size: int = 5) -> AsyncEngine:
    return create_async_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=pool_size,
        pool_pre_ping=True,
        json_deserializer=from_json,
        # Bound parameters hold mail content, which must not reach logs through exception text.
        hide_parameters=True,
        connect_args={"options": "-c timezone=UTC"},
    )
