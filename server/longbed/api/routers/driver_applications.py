from fastapi import APIRouter

from longbed.api.dependencies import Context, CurrentDriver, CurrentUser, Session
from longbed.domains.drivers.applications import (
    build_profile_response,
    check_applicant_age,
    submit_application,
    submit_renewal,
)
from longbed.domains.drivers.profiles import find_profile
from longbed.domains.drivers.schemas import (
    AgeCheckRequest,
    ApplicationLookup,
    CreateApplicationRequest,
    DriverProfileResponse,
    InsuranceRequest,
)

router = APIRouter(prefix="/driver-applications", tags=["drivers"])


@router.post("")
async def create_driver_application(
    body: CreateApplicationRequest, session: Session, context: Context, user: CurrentUser
) -> DriverProfileResponse:
    """Apply to drive, or apply again after a rejection."""
    return build_profile_response(await submit_application(session, context, user=user, request=body))


@router.post("/age-check", status_code=204)
async def check_driver_age(body: AgeCheckRequest, session: Session, user: CurrentUser) -> None:
    """Refuse an underage applicant before they upload a document or enter bank details. Stores nothing."""
    await check_applicant_age(session, request=body)


@router.get("/me")
async def get_driver_application(session: Session, user: CurrentUser) -> ApplicationLookup:
    profile = await find_profile(session, driver_id=user.id)
    return ApplicationLookup(profile=None if profile is None else build_profile_response(profile))


@router.post("/me/renewal")
async def renew_insurance(body: InsuranceRequest, session: Session, driver: CurrentDriver) -> DriverProfileResponse:
    return build_profile_response(await submit_renewal(session, driver_id=driver.id, request=body))
