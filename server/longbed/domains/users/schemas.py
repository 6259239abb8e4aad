from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from longbed.core.schemas import ApiModel, RequestModel
from longbed.domains.users.models import Role


class UserResponse(ApiModel):
    id: UUID
    email: str | None
    phone: str | None
    display_name: str
    roles: list[Role]
    created_at: datetime


class UpdateUserRequest(RequestModel):
    display_name: str = Field(min_length=1, max_length=80)


class UserUpdatedEvent(ApiModel):
    """The user's roles, profile or driver state changed; the client fetches them again."""

    type: Literal["user.updated"] = "user.updated"
