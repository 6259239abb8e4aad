from fastapi import APIRouter

from longbed.api.dependencies import Context, DriverPrincipal, Session
from longbed.core.geo import Coordinate
from longbed.domains.matching.schemas import DriverState
from longbed.domains.tracking.pings import record_pings
from longbed.domains.tracking.schemas import PingBatchRequest
from longbed.workflows.driver_availability import bring_driver_online, build_driver_state, take_driver_offline

router = APIRouter(tags=["driver state"])


@router.get("/driver/state")
async def get_driver_state(session: Session, context: Context, principal: DriverPrincipal) -> DriverState:
    return await build_driver_state(session, context.settings, principal=principal)


@router.post("/driver/online")
async def go_online(body: Coordinate, session: Session, context: Context, principal: DriverPrincipal) -> DriverState:
    await bring_driver_online(session, principal=principal, position=body)
    return await build_driver_state(session, context.settings, principal=principal)


@router.post("/driver/offline")
async def go_offline(session: Session, context: Context, principal: DriverPrincipal) -> DriverState:
    await take_driver_offline(session, principal=principal)
    return await build_driver_state(session, context.settings, principal=principal)


@router.post("/driver/pings")
async def send_pings(
    body: PingBatchRequest, session: Session, context: Context, principal: DriverPrincipal
) -> DriverState:
    """Record positions from the background task. The response tells it of offers and changes without a socket."""
    await record_pings(session, context, principal=principal, pings=body.pings)
    return await build_driver_state(session, context.settings, principal=principal)
