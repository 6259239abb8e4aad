"""What a user does with their own driver record: apply, reapply and renew the insurance."""

from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.clock import get_current_time, get_local_date
from longbed.core.context import AppContext
from longbed.core.errors import ConflictError, InvalidRequestError
from longbed.domains.drivers.eligibility import REMINDER_LEAD_DAYS, check_age, check_insurance
from longbed.domains.drivers.models import BackgroundCheck, DriverProfile, DriverStatus
from longbed.domains.drivers.profiles import (
    delete_replaced_documents,
    find_profile,
    get_driver_date,
    get_profile,
    publish_profile_update,
    require_status,
)
from longbed.domains.drivers.schemas import (
    AgeCheckRequest,
    CreateApplicationRequest,
    DriverProfileResponse,
    DriverRecord,
    InsuranceRequest,
)
from longbed.domains.payouts.accounts import attach_bank_account, save_payout_account
from longbed.domains.photos.models import PhotoPurpose
from longbed.domains.photos.service import attach_photos
from longbed.domains.service_areas.models import ServiceArea
from longbed.domains.users.models import User
from longbed.domains.users.service import lock_user

PROFILE_FIELDS = (
    "legal_name",
    "date_of_birth",
    "truck_make",
    "truck_model",
    "truck_year",
    "plate",
    "truck_photo_id",
    "insurance_photo_id",
    "insurance_expires_on",
)


class NoServiceAreaError(InvalidRequestError):
    code = "no_service_area"


class ServiceAreaRequiredError(InvalidRequestError):
    code = "service_area_required"


class RenewalPendingError(ConflictError):
    code = "renewal_pending"


async def get_application_area(session: AsyncSession, *, service_area_id: UUID | None) -> ServiceArea:
    statement = select(ServiceArea).where(ServiceArea.is_active).limit(2)
    if service_area_id is not None:
        statement = statement.where(ServiceArea.id == service_area_id)
    areas = (await session.scalars(statement)).all()
    if not areas:
        raise NoServiceAreaError(f"no active service area matches service_area_id={service_area_id}")
    if len(areas) > 1:
        raise ServiceAreaRequiredError("serviceAreaId is required, because several service areas are active")
    return areas[0]


async def check_applicant_age(session: AsyncSession, *, request: AgeCheckRequest) -> None:
    area = await get_application_area(session, service_area_id=request.service_area_id)
    check_age(request.date_of_birth, today=get_local_date(ZoneInfo(area.timezone)))


async def submit_application(
    session: AsyncSession, context: AppContext, *, user: User, request: CreateApplicationRequest
) -> DriverProfile:
    """Store a first application, or a new one after a rejection. A repeat can change only the bank account."""
    area = await get_application_area(session, service_area_id=request.service_area_id)
    today = get_local_date(ZoneInfo(area.timezone))
    check_age(request.date_of_birth, today=today)
    check_insurance(request.insurance_expires_on, today=today)
    bank_account = await attach_bank_account(context.gateways.payment, user_id=user.id, token=request.bank_token)

    # A first application has no profile row to lock.
    await lock_user(session, user_id=user.id)
    profile = await find_profile(session, driver_id=user.id, should_lock=True)
    values = {name: getattr(request, name) for name in PROFILE_FIELDS}
    if profile is None:
        profile = DriverProfile(user=user)
    elif profile.status == DriverStatus.SUBMITTED and all(getattr(profile, name) == values[name] for name in values):
        await save_payout_account(session, driver_id=user.id, bank_account=bank_account)
        return profile
    else:
        require_status(profile, DriverStatus.REJECTED)

    await attach_photos(session, photo_ids=[request.truck_photo_id], owner_id=user.id, purpose=PhotoPurpose.TRUCK)
    await attach_insurance_photo(session, user_id=user.id, request=request)
    for name, value in values.items():
        setattr(profile, name, value)
    profile.service_area = area
    profile.status = DriverStatus.SUBMITTED
    profile.status_reason = None
    profile.background_check = BackgroundCheck.PENDING
    profile.submitted_at = get_current_time()
    session.add(profile)
    await save_payout_account(session, driver_id=user.id, bank_account=bank_account)
    await delete_replaced_documents(session, context.settings, profile)
    publish_profile_update(session, profile)
    return profile


async def attach_insurance_photo(session: AsyncSession, *, user_id: UUID, request: InsuranceRequest) -> None:
    await attach_photos(
        session, photo_ids=[request.insurance_photo_id], owner_id=user_id, purpose=PhotoPurpose.INSURANCE
    )


async def submit_renewal(session: AsyncSession, *, driver_id: UUID, request: InsuranceRequest) -> DriverProfile:
    """Store a new insurance card for review. The current card stays in force.

    A pending card cannot be replaced, so ops approves the card that they looked at. Repeating it changes nothing.
    """
    profile = await get_profile(session, driver_id=driver_id, should_lock=True)
    require_status(profile, DriverStatus.APPROVED, DriverStatus.SUSPENDED)
    pending_renewal = (profile.renewal_photo_id, profile.renewal_expires_on)
    if pending_renewal == (request.insurance_photo_id, request.insurance_expires_on):
        return profile
    if profile.renewal_submitted_at is not None:
        raise RenewalPendingError(f"driver_id={driver_id} already has a renewal that awaits review")
    check_insurance(request.insurance_expires_on, today=get_driver_date(profile))
    await attach_insurance_photo(session, user_id=driver_id, request=request)
    profile.renewal_photo_id = request.insurance_photo_id
    profile.renewal_expires_on = request.insurance_expires_on
    profile.renewal_submitted_at = get_current_time()
    profile.renewal_refusal_reason = None
    publish_profile_update(session, profile)
    return profile


def build_profile_response(profile: DriverProfile) -> DriverProfileResponse:
    remaining_days = (profile.insurance_expires_on - get_driver_date(profile)).days
    return DriverProfileResponse(
        **dict(DriverRecord.model_validate(profile)),
        renewal_expires_on=profile.renewal_expires_on,
        is_insurance_expiring=remaining_days <= max(REMINDER_LEAD_DAYS),
    )
