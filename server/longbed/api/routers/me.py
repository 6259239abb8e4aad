from fastapi import APIRouter

from longbed.api.dependencies import Context, CurrentUser, Session
from longbed.domains.auth.codes import consume_code
from longbed.domains.auth.schemas import VerifyCodeRequest
from longbed.domains.users.identifiers import parse_identifier
from longbed.domains.users.schemas import UpdateUserRequest, UserResponse
from longbed.domains.users.service import link_identifier, rename_user

router = APIRouter(tags=["me"])


@router.get("/me")
async def get_me(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.patch("/me")
async def update_me(body: UpdateUserRequest, user: CurrentUser) -> UserResponse:
    rename_user(user, display_name=body.display_name)
    return UserResponse.model_validate(user)


@router.post("/me/identifiers")
async def add_identifier(
    body: VerifyCodeRequest, session: Session, context: Context, user: CurrentUser
) -> UserResponse:
    """Link a phone number or email address with a code from POST /auth/request."""
    identifier = parse_identifier(body.identifier)
    await consume_code(session, context.settings, identifier=identifier, code=body.code)
    await link_identifier(session, user=user, identifier=identifier)
    return UserResponse.model_validate(user)
