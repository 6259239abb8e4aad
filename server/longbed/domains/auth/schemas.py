from typing import Literal
from uuid import UUID

from pydantic import Field

from longbed.core.schemas import ApiModel, RequestModel
from longbed.domains.users.identifiers import Channel
from longbed.domains.users.schemas import UserResponse


class CodeRequest(RequestModel):
    identifier: str = Field(min_length=1, max_length=254)


class CodeResponse(ApiModel):
    identifier: str
    channel: Channel
    resend_delay_s: int


class VerifyCodeRequest(CodeRequest):
    code: str = Field(pattern=r"^[0-9]{6}$")


class SessionResponse(ApiModel):
    token: str
    user: UserResponse


class SignOutRequest(RequestModel):
    device_token: str | None = Field(default=None, max_length=4096)


class SessionRevokedEvent(ApiModel):
    """Passed between server processes, which close the sockets of these sessions. Clients never receive it."""

    type: Literal["session.revoked"] = "session.revoked"
    auth_session_ids: list[UUID]
