"""Keyset pagination on (time, id), so that a page costs the same at any depth."""

from collections.abc import Callable
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field
from sqlalchemy import Select, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from longbed.core.errors import InvalidRequestError
from longbed.core.schemas import ApiModel, Page

DEFAULT_PAGE_SIZE = 25

PageSize = Annotated[int, Field(ge=1, le=100)]


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        time_text, id_text = cursor.split("_")
        return datetime.fromisoformat(time_text), UUID(id_text)
    except ValueError:
        raise InvalidRequestError("cursor is not a nextCursor value from this API") from None


def encode_cursor(time: datetime, row_id: UUID) -> str:
    return f"{time.isoformat().replace('+00:00', 'Z')}_{row_id}"


async def fetch_page[Row, Item: ApiModel](
    session: AsyncSession,
    statement: Select[Row],
    *,
    order_by: tuple[InstrumentedAttribute[datetime], InstrumentedAttribute[UUID]],
    cursor: str | None,
    limit: int,
    build_item: Callable[[Row], Item],
    is_ascending: bool = False,
) -> Page[Item]:
    """Return the rows of `statement` that follow `cursor`, newest first unless `is_ascending`."""
    time_column, id_column = order_by
    if cursor is not None:
        row_key = tuple_(time_column, id_column)
        cursor_key = tuple_(*map(literal, decode_cursor(cursor)))
        statement = statement.where(row_key > cursor_key if is_ascending else row_key < cursor_key)
    ordering = [column.asc() if is_ascending else column.desc() for column in order_by]
    rows = (await session.scalars(statement.order_by(*ordering).limit(limit + 1))).all()
    next_cursor = None
    if len(rows) > limit:
        last_row = rows[limit - 1]
        next_cursor = encode_cursor(getattr(last_row, time_column.key), getattr(last_row, id_column.key))
    return Page(items=[build_item(row) for row in rows[:limit]], next_cursor=next_cursor)
