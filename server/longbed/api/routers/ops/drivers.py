from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from longbed.api.dependencies import Context, CurrentAgent, Session
from longbed.core.pagination import DEFAULT_PAGE_SIZE, PageSize
from longbed.core.schemas import Page, QueryText
from longbed.domains.drivers import review
from longbed.domains.drivers.models import DriverProfile, DriverStatus
from longbed.domains.drivers.ops_views import build_driver_response, list_drivers, match_search_text
from longbed.domains.drivers.profiles import get_profile
from longbed.domains.drivers.schemas import BackgroundCheckRequest, OpsDriverResponse, OpsDriverSummary
from longbed.domains.jobs.schemas import ReasonRequest

router = APIRouter(prefix="/ops", tags=["ops"])


@router.get("/applications")
async def list_applications(
    session: Session, agent: CurrentAgent, cursor: str | None = None, limit: PageSize = DEFAULT_PAGE_SIZE
) -> Page[OpsDriverSummary]:
    """List the applications that await a decision, oldest first."""
    is_submitted = DriverProfile.status == DriverStatus.SUBMITTED
    return await list_drivers(session, is_submitted, cursor=cursor, limit=limit, is_oldest_first=True)


@router.get("/drivers")
async def list_ops_drivers(
    session: Session,
    agent: CurrentAgent,
    q: Annotated[QueryText, Query(max_length=200)] = "",
    status: DriverStatus | None = None,
    has_renewal: Annotated[bool, Query(alias="hasRenewal")] = False,
    cursor: str | None = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[OpsDriverSummary]:
    """List drivers and applicants, newest first. `q` matches a name, email address, phone number or plate."""
    conditions = [match_search_text(q)] if q else []
    if status is not None:
        conditions.append(DriverProfile.status == status)
    if has_renewal:
        conditions.append(DriverProfile.renewal_submitted_at.is_not(None))
    return await list_drivers(session, *conditions, cursor=cursor, limit=limit, is_oldest_first=False)


@router.get("/drivers/{driver_id}")
async def get_ops_driver(driver_id: UUID, session: Session, context: Context, agent: CurrentAgent) -> OpsDriverResponse:
    return await build_driver_response(session, context.settings, await get_profile(session, driver_id=driver_id))


@router.post("/drivers/{driver_id}/background-check")
async def record_background_check(
    driver_id: UUID, body: BackgroundCheckRequest, session: Session, context: Context, agent: CurrentAgent
) -> OpsDriverResponse:
    profile = await review.record_background_check(session, agent=agent, driver_id=driver_id, result=body.result)
    return await build_driver_response(session, context.settings, profile)


@router.post("/drivers/{driver_id}/approve")
async def approve_driver(driver_id: UUID, session: Session, context: Context, agent: CurrentAgent) -> OpsDriverResponse:
    profile = await review.approve_driver(session, agent=agent, driver_id=driver_id)
    return await build_driver_response(session, context.settings, profile)


@router.post("/drivers/{driver_id}/reject")
async def reject_driver(
    driver_id: UUID, body: ReasonRequest, session: Session, context: Context, agent: CurrentAgent
) -> OpsDriverResponse:
    profile = await review.reject_driver(session, agent=agent, driver_id=driver_id, reason=body.reason)
    return await build_driver_response(session, context.settings, profile)


@router.post("/drivers/{driver_id}/suspend")
async def suspend_driver(
    driver_id: UUID, body: ReasonRequest, session: Session, context: Context, agent: CurrentAgent
) -> OpsDriverResponse:
    profile = await review.suspend_driver(session, agent=agent, driver_id=driver_id, reason=body.reason)
    return await build_driver_response(session, context.settings, profile)


@router.post("/drivers/{driver_id}/reinstate")
async def reinstate_driver(
    driver_id: UUID, session: Session, context: Context, agent: CurrentAgent
) -> OpsDriverResponse:
    profile = await review.reinstate_driver(session, agent=agent, driver_id=driver_id)
    return await build_driver_response(session, context.settings, profile)


@router.post("/drivers/{driver_id}/renewal/approve")
async def approve_renewal(
    driver_id: UUID, session: Session, context: Context, agent: CurrentAgent
) -> OpsDriverResponse:
    profile = await review.approve_renewal(session, context.settings, agent=agent, driver_id=driver_id)
    return await build_driver_response(session, context.settings, profile)


@router.post("/drivers/{driver_id}/renewal/refuse")
async def refuse_renewal(
    driver_id: UUID, body: ReasonRequest, session: Session, context: Context, agent: CurrentAgent
) -> OpsDriverResponse:
    profile = await review.refuse_renewal(
        session, context.settings, agent=agent, driver_id=driver_id, reason=body.reason
    )
    return await build_driver_response(session, context.settings, profile)
