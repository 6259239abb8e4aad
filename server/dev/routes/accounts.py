from uuid import uuid4

from fastapi import APIRouter
from sqlalchemy import select

from dev.accounts import TEST_LOGINS, AccountTemplate, get_or_create_account
from dev.email import CODE_PATTERN, find_emailed_code
from longbed.api.dependencies import Context, Session
from longbed.core.errors import NotFoundError
from longbed.core.schemas import ApiModel, Page, RequestModel
from longbed.domains.auth.codes import hash_identifier
from longbed.domains.auth.models import SignInCode, SmsOutboxMessage
from longbed.domains.auth.schemas import SessionResponse
from longbed.domains.auth.sessions import create_session_token
from longbed.domains.users.identifiers import parse_identifier
from longbed.domains.users.models import Role
from longbed.domains.users.schemas import UserResponse

DEFAULT_NAMES = {login.role: login.display_name for login in TEST_LOGINS}

router = APIRouter(prefix="/dev")


class SignInCodeResponse(ApiModel):
    code: str


class LoginResponse(AccountTemplate):
    # The latest sign-in code, until it is used.
    code: str | None


class CreateUserRequest(RequestModel):
    role: Role = Role.CUSTOMER
    display_name: str | None = None
    email: str | None = None
    has_card: bool = True


async def find_sign_in_code(session: Session, context: Context, *, identifier: str) -> str | None:
    parsed_identifier = parse_identifier(identifier)
    if await session.get(SignInCode, hash_identifier(context.settings, parsed_identifier)) is None:
        return None
    if parsed_identifier.channel == "email":
        text = await find_emailed_code(context.settings, context.redis, address=parsed_identifier.value)
    else:
        text = await session.scalar(
            select(SmsOutboxMessage.body)
            .where(SmsOutboxMessage.phone == parsed_identifier.value)
            .order_by(SmsOutboxMessage.created_at.desc())
        )
    match = CODE_PATTERN.match(text or "")
    return None if match is None else match[0]


@router.get("/sign-in-code")
async def get_sign_in_code(identifier: str, session: Session, context: Context) -> SignInCodeResponse:
    code = await find_sign_in_code(session, context, identifier=identifier)
    if code is None:
        raise NotFoundError("this identifier has no unused code")
    return SignInCodeResponse(code=code)


@router.get("/logins")
async def list_test_logins(session: Session, context: Context) -> Page[LoginResponse]:
    return Page(
        items=[
            LoginResponse(**dict(login), code=await find_sign_in_code(session, context, identifier=login.email))
            for login in TEST_LOGINS
        ]
    )


@router.post("/users")
async def create_signed_in_user(body: CreateUserRequest, session: Session, context: Context) -> SessionResponse:
    """Create an account, or find the one with `email`, and return a session for it."""
    template = AccountTemplate(
        email=body.email or f"{body.role}-{uuid4().hex[:10]}@longbed.example",
        display_name=DEFAULT_NAMES[body.role] if body.display_name is None else body.display_name,
        role=body.role,
        has_card=body.has_card,
    )
    user = await get_or_create_account(context, template)
    token = await create_session_token(session, context.settings, user=user)
    return SessionResponse(token=token, user=UserResponse.model_validate(user))
