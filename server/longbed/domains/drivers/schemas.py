import re
from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from longbed.core.clock import get_current_time
from longbed.core.schemas import ApiModel, RequestModel
from longbed.domains.drivers.models import BackgroundCheck, DriverStatus, SuspensionCause

MIN_TRUCK_YEAR = 1950
PLATE_PATTERN = re.compile(r"[A-Z0-9]( ?[A-Z0-9]){1,7}")


def normalize_plate(plate: str) -> str:
    """Return the plate in upper case, with one space for each run of separators."""
    normalized_plate = re.sub(r"[\s.\-·•]+", " ", plate).strip().upper()
    if not PLATE_PATTERN.fullmatch(normalized_plate):
        raise ValueError("plate must have 2 to 8 letters and digits")
    return normalized_plate


def reject_future_model_year(truck_year: int) -> int:
    max_year = get_current_time().year + 1
    if truck_year > max_year:
        raise ValueError(f"truck_year={truck_year} exceeds max_year={max_year}")
    return truck_year


CalendarDate = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2100, 1, 1))]


class AgeCheckRequest(RequestModel):
    date_of_birth: CalendarDate
    # Required when several service areas are active.
    service_area_id: UUID | None = None


class InsuranceRequest(RequestModel):
    insurance_photo_id: UUID
    insurance_expires_on: CalendarDate


class CreateApplicationRequest(AgeCheckRequest, InsuranceRequest):
    legal_name: str = Field(min_length=2, max_length=120)
    truck_make: str = Field(min_length=1, max_length=40)
    truck_model: str = Field(min_length=1, max_length=40)
    truck_year: Annotated[int, Field(ge=MIN_TRUCK_YEAR), AfterValidator(reject_future_model_year)]
    plate: Annotated[str, Field(max_length=20), AfterValidator(normalize_plate)]
    truck_photo_id: UUID
    # From the payment gateway's tokenization URL.
    bank_token: str = Field(min_length=1, max_length=500)
    has_consented_to_background_check: Literal[True]
    has_accepted_driver_terms: Literal[True]


class BackgroundCheckRequest(RequestModel):
    result: BackgroundCheck


class DriverRecord(ApiModel):
    status: DriverStatus
    status_reason: str | None
    suspension_cause: SuspensionCause | None
    background_check: BackgroundCheck
    legal_name: str
    date_of_birth: date | None
    truck_make: str
    truck_model: str
    truck_year: int
    plate: str
    insurance_expires_on: date
    renewal_refusal_reason: str | None
    rating_average: float | None
    rating_count: int
    submitted_at: datetime


class DriverProfileResponse(DriverRecord):
    # The expiry date of the new card that awaits review.
    renewal_expires_on: date | None
    # The insurance has expired, or does so within the first reminder's lead time.
    is_insurance_expiring: bool


class ApplicationLookup(ApiModel):
    # None when the user has never applied.
    profile: DriverProfileResponse | None


class DriverUpdatedEvent(ApiModel):
    """Tells ops that an application or a driver's record changed."""

    type: Literal["driver.updated"] = "driver.updated"
    driver_id: UUID


class OpsDriverSummary(DriverRecord):
    id: UUID
    display_name: str
    email: str | None
    phone: str | None
    has_pending_renewal: bool
    is_online: bool


class PendingRenewal(ApiModel):
    expires_on: date
    photo_url: str
    submitted_at: datetime


class EligibilityChecklist(ApiModel):
    is_old_enough: bool
    is_insured: bool
    is_check_clear: bool
    has_bank_account: bool


class OpsDriverResponse(OpsDriverSummary):
    age: int | None
    truck_photo_url: str | None
    insurance_photo_url: str | None
    renewal: PendingRenewal | None
    checklist: EligibilityChecklist
