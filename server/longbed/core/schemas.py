from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, field_validator
from pydantic.alias_generators import to_camel

from longbed.core.validators import reject_nul, reject_unrealistic_year

# For query parameters. RequestModel checks its own fields.
QueryText = Annotated[str, AfterValidator(reject_nul)]
ClientTime = Annotated[AwareDatetime, AfterValidator(reject_unrealistic_year)]


class ApiModel(BaseModel):
    """Base of responses and events: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestModel(ApiModel):
    """Base of request bodies: trims text, and refuses values that PostgreSQL cannot store."""

    model_config = ConfigDict(
        str_strip_whitespace=True, allow_inf_nan=False, json_schema_serialization_defaults_required=False
    )

    @field_validator("*")
    @classmethod
    def validate_text(cls, value: object) -> object:
        return reject_nul(value) if isinstance(value, str) else value


class Page[Item](ApiModel):
    items: list[Item]
    next_cursor: str | None = None
