import re
from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, SQLColumnExpression, Uuid, any_, false, func, literal, or_, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.domains.drivers.models import DriverProfile
from longbed.domains.ops.schemas import Person, PersonMatch
from longbed.domains.users.models import User

PHONE_FRAGMENT_PATTERN = re.compile(r"[\d\s().+-]+")
MIN_PHONE_DIGIT_COUNT = 4
PLATE_SEPARATOR_PATTERN = "[ -]"
# pg_trgm takes a trigram from three letters or digits, or from the start of a word.
TRIGRAM_PATTERN = re.compile(r"[^\W_]{3}|[\W_][^\W_]")


def match_substring(column: SQLColumnExpression[str | None], text: str) -> ColumnElement[bool]:
    """Match `text` literally and in any case, with an ILIKE pattern that the trigram index of `column` serves.

    Text without a trigram would scan the table: one or two letters match only the start of a word, and
    punctuation alone matches nothing.
    """
    if TRIGRAM_PATTERN.search(text):
        return column.icontains(text, autoescape=True)
    if not text[0].isalnum():
        return false()
    return column.istartswith(text, autoescape=True) | column.icontains(f" {text}", autoescape=True)


def match_any_id(column: SQLColumnExpression[UUID | None], ids: Sequence[UUID]) -> ColumnElement[bool]:
    """Send `ids` as one array, so that one prepared statement serves any number of them."""
    return column == any_(literal(ids, ARRAY(Uuid)))


async def list_matching_user_ids(session: AsyncSession, text: str) -> Sequence[UUID]:
    """Return the users whose name, email, phone or plate contains `text`, however a phone or plate is punctuated."""
    conditions = [match_substring(User.display_name, text), match_substring(User.email, text)]
    digits = re.sub(r"\D", "", text)
    if PHONE_FRAGMENT_PATTERN.fullmatch(text) and len(digits) >= MIN_PHONE_DIGIT_COUNT:
        conditions.append(match_substring(User.phone, digits))
    bare_plate = func.regexp_replace(DriverProfile.plate, PLATE_SEPARATOR_PATTERN, "", "g")
    bare_text = re.sub(PLATE_SEPARATOR_PATTERN, "", text) or text
    statement = union(
        select(User.id).where(or_(*conditions)),
        select(DriverProfile.user_id).where(bare_plate.icontains(bare_text, autoescape=True)),
    )
    return (await session.scalars(statement)).all()


async def list_person_matches(session: AsyncSession, *, user_ids: Sequence[UUID], limit: int) -> list[PersonMatch]:
    if not user_ids:
        return []
    rows = await session.execute(
        select(User.id, User.display_name, User.email, User.phone, DriverProfile.plate)
        .outerjoin(DriverProfile, DriverProfile.user_id == User.id)
        .where(match_any_id(User.id, user_ids), User.deleted_at.is_(None))
        .order_by(DriverProfile.plate.is_(None), User.display_name, User.id)
        .limit(limit)
    )
    return [PersonMatch.model_validate(row) for row in rows]


async def load_people(session: AsyncSession, user_ids: Iterable[UUID | None]) -> dict[UUID | None, Person]:
    distinct_ids = [user_id for user_id in set(user_ids) if user_id is not None]
    if not distinct_ids:
        return {}
    users = await session.scalars(select(User).where(match_any_id(User.id, distinct_ids)))
    return {user.id: Person.model_validate(user) for user in users}
