from fastapi import APIRouter, Request

from longbed.api.dependencies import Context, Session
from longbed.api.middleware.request_limits import get_client_address
from longbed.domains.auth.codes import consume_code, send_code
from longbed.domains.auth.schemas import CodeRequest, CodeResponse, SessionResponse, VerifyCodeRequest
from longbed.domains.auth.sessions import authenticate_token, create_session_token
from longbed.domains.users.identifiers import parse_identifier
from longbed.domains.users.models import Role
from longbed.domains.users.schemas import UserResponse
from longbed.domains.users.service import get_or_create_user
from longbed.workflows.driver_availability import replace_ended_session

router = APIRouter(tags=["auth"])


@router.post("/auth/request")
async def request_code(body: CodeRequest, request: Request, session: Session, context: Context) -> CodeResponse:
    identifier = parse_identifier(body.identifier)
    await send_code(session, context, identifier=identifier, client_address=get_client_address(request))
    return CodeResponse(
        identifier=identifier.value, channel=identifier.channel, resend_delay_s=context.settings.sign_in_resend_delay_s
    )


@router.post("/auth/verify")
async def verify_code(body: VerifyCodeRequest, session: Session, context: Context) -> SessionResponse:
    identifier = parse_identifier(body.identifier)
    await consume_code(session, context.settings, identifier=identifier, code=body.code)
    user = await get_or_create_user(session, identifier=identifier)
    token = await create_session_token(session, context.settings, user=user)
    if Role.DRIVER in user.roles:
        await replace_ended_session(session, principal=await authenticate_token(session, context.settings, token=token))
    return SessionResponse(token=token, user=UserResponse.model_validate(user))
