from typing import Annotated

from pydantic import AfterValidator, Field

from longbed.core.geo import Coordinate
from longbed.core.phone_numbers import normalize_phone_number
from longbed.core.schemas import ApiModel


class StopRequest(Coordinate):
    label: str = Field(min_length=1, max_length=200)
    place_id: str | None = Field(default=None, max_length=100)
    unit: str | None = Field(default=None, max_length=30)
    # 1 is the ground floor and 0 the basement.
    floor: int | None = Field(default=None, ge=0, le=150)
    has_elevator: bool = False
    contact_name: str | None = Field(default=None, max_length=80)
    contact_phone: Annotated[str, Field(max_length=40), AfterValidator(normalize_phone_number)] | None = None


class Stop(ApiModel):
    """A stored stop. The server derives `street` and `neighborhood` from the coordinate, without a house number."""

    lat: float
    lng: float
    label: str
    street: str
    neighborhood: str | None = None
    place_id: str | None = None
    unit: str | None = None
    floor: int | None = None
    has_elevator: bool = False
    contact_name: str | None = None
    contact_phone: str | None = None
