from fastapi import APIRouter
from pydantic import Field

from longbed.api.dependencies import Context, CurrentPrincipal, CurrentUser, Session
from longbed.core.schemas import RequestModel
from longbed.domains.auth.schemas import SignOutRequest
from longbed.domains.auth.sessions import revoke_sessions
from longbed.domains.notifications.service import cancel_device_removal, enqueue_device_removal
from longbed.domains.users.models import Role
from longbed.workflows.driver_availability import take_driver_offline

router = APIRouter(tags=["devices"])


class RegisterDeviceRequest(RequestModel):
    token: str = Field(min_length=1, max_length=4096)


@router.post("/devices", status_code=204)
async def register_device(body: RegisterDeviceRequest, session: Session, context: Context, user: CurrentUser) -> None:
    if context.gateways.push is not None:
        # The delayed removal of an earlier sign-out would undo this registration.
        await cancel_device_removal(session, user_id=user.id, token=body.token)
        await session.commit()
        await context.gateways.push.register(user.id, body.token)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(body: SignOutRequest, session: Session, principal: CurrentPrincipal) -> None:
    """Revoke this session. A driver who is Online in it goes Offline, and so cannot sign out during a job."""
    user = principal.user
    if Role.DRIVER in user.roles:
        await take_driver_offline(session, principal=principal)
    await revoke_sessions(session, user_id=user.id, auth_session_id=principal.auth_session_id)
    if body.device_token:
        enqueue_device_removal(session, user_id=user.id, token=body.device_token)
