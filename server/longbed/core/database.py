import enum
from datetime import datetime
from typing import Annotated, Any
from uuid import UUID, uuid4

from pydantic import BaseModel
from sqlalchemy import URL, DateTime, Dialect, Enum, MetaData, Text, TypeDecorator, event, make_url
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column
from sqlalchemy.pool import ConnectionPoolEntry

from longbed.core.clock import get_current_time

CONNECT_TIMEOUT_S = 5
# psycopg tracks 100 by default. The API has more, so most would be forgotten before they were prepared.
MAX_PREPARED_STATEMENTS = 500

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]


def list_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


def create_enum_type(enum_class: type[enum.Enum]) -> Enum:
    """Store an enum as its values in a VARCHAR, so that adding a member needs no migration."""
    return Enum(enum_class, native_enum=False, length=40, values_callable=list_enum_values)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text(),
        datetime: DateTime(timezone=True),
        enum.StrEnum: create_enum_type(enum.StrEnum),
        dict[str, Any]: JSONB(),
    }


class PydanticJson[Model: BaseModel](TypeDecorator[Model]):
    """A JSONB column that holds one Pydantic model. Assign a new value to change it."""

    impl = JSONB(none_as_null=True)
    cache_ok = True

    def __init__(self, model_class: type[Model]) -> None:
        super().__init__()
        self.model_class = model_class

    def process_bind_param(self, value: Model | None, dialect: Dialect) -> dict[str, Any] | None:
        return None if value is None else value.model_dump(mode="json")

    def process_result_value(self, value: dict[str, Any] | None, dialect: Dialect) -> Model | None:
        return None if value is None else self.model_class.model_validate(value)


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def set_prepared_statement_limit(connection: DBAPIConnection, pool_entry: ConnectionPoolEntry) -> None:
    connection.driver_connection.prepared_max = MAX_PREPARED_STATEMENTS


def create_database_engine(database_url: str, *, pool_size: int) -> AsyncEngine:
    engine = create_async_engine(
        parse_database_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_use_lifo=True,
        hide_parameters=True,
        # Every query is short, so JIT compilation can only add to its time.
        connect_args={"connect_timeout": CONNECT_TIMEOUT_S, "options": "-c timezone=UTC -c jit=off"},
    )
    event.listen(engine.sync_engine, "connect", set_prepared_statement_limit)
    return engine
