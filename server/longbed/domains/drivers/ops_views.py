"""What ops sees of applicants and drivers."""

import re
from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from longbed.core.pagination import fetch_page
from longbed.core.schemas import Page
from longbed.core.settings import Settings
from longbed.domains.drivers.eligibility import compute_age, is_insured, is_old_enough
from longbed.domains.drivers.models import BackgroundCheck, DriverProfile
from longbed.domains.drivers.profiles import get_driver_date
from longbed.domains.drivers.schemas import (
    DriverRecord,
    EligibilityChecklist,
    OpsDriverResponse,
    OpsDriverSummary,
    PendingRenewal,
)
from longbed.domains.payouts.accounts import find_payout_account
from longbed.domains.photos.storage import build_photo_url
from longbed.domains.tracking.models import DriverPresence
from longbed.domains.users.models import User


def match_search_text(text: str) -> ColumnElement[bool]:
    """Match part of a name or an email address, or of a plate or phone number in any spelling."""
    columns = (DriverProfile.legal_name, User.display_name, User.email)
    conditions = [column.icontains(text.strip(), autoescape=True) for column in columns]
    if compact_text := re.sub(r"[\s().+-]", "", text):
        compact_columns = (func.replace(DriverProfile.plate, " ", ""), User.phone)
        conditions += [column.icontains(compact_text, autoescape=True) for column in compact_columns]
    return or_(*conditions)


async def list_online_ids(session: AsyncSession, *, driver_ids: list[UUID]) -> set[UUID]:
    statement = select(DriverPresence.driver_id).where(
        DriverPresence.driver_id.in_(driver_ids), DriverPresence.is_online
    )
    return set(await session.scalars(statement))


def build_driver_summary(profile: DriverProfile, *, is_online: bool = False) -> OpsDriverSummary:
    return OpsDriverSummary(
        **dict(DriverRecord.model_validate(profile)),
        id=profile.user_id,
        display_name=profile.user.display_name,
        email=profile.user.email,
        phone=profile.user.phone,
        has_pending_renewal=profile.renewal_submitted_at is not None,
        is_online=is_online,
    )


async def list_drivers(
    session: AsyncSession, *conditions: ColumnElement[bool], cursor: str | None, limit: int, is_oldest_first: bool
) -> Page[OpsDriverSummary]:
    page = await fetch_page(
        session,
        select(DriverProfile)
        .join(DriverProfile.user)
        .where(User.deleted_at.is_(None), *conditions)
        .options(contains_eager(DriverProfile.user)),
        order_by=(DriverProfile.submitted_at, DriverProfile.user_id),
        cursor=cursor,
        limit=limit,
        build_item=build_driver_summary,
        is_ascending=is_oldest_first,
    )
    online_ids = await list_online_ids(session, driver_ids=[item.id for item in page.items])
    for item in page.items:
        item.is_online = item.id in online_ids
    return page


def build_pending_renewal(settings: Settings, profile: DriverProfile) -> PendingRenewal | None:
    if not (profile.renewal_photo_id and profile.renewal_expires_on and profile.renewal_submitted_at):
        return None
    return PendingRenewal(
        expires_on=profile.renewal_expires_on,
        photo_url=build_photo_url(settings, profile.renewal_photo_id),
        submitted_at=profile.renewal_submitted_at,
    )


async def build_driver_response(session: AsyncSession, settings: Settings, profile: DriverProfile) -> OpsDriverResponse:
    today = get_driver_date(profile)
    age = None if profile.date_of_birth is None else compute_age(profile.date_of_birth, today=today)
    is_online = bool(await list_online_ids(session, driver_ids=[profile.user_id]))
    truck_photo_url, insurance_photo_url = (
        None if photo_id is None else build_photo_url(settings, photo_id)
        for photo_id in (profile.truck_photo_id, profile.insurance_photo_id)
    )
    return OpsDriverResponse(
        **dict(build_driver_summary(profile, is_online=is_online)),
        age=age,
        truck_photo_url=truck_photo_url,
        insurance_photo_url=insurance_photo_url,
        renewal=build_pending_renewal(settings, profile),
        checklist=EligibilityChecklist(
            is_old_enough=profile.date_of_birth is not None and is_old_enough(profile.date_of_birth, today=today),
            is_insured=is_insured(profile.insurance_expires_on, today=today),
            is_check_clear=profile.background_check == BackgroundCheck.CLEAR,
            has_bank_account=await find_payout_account(session, driver_id=profile.user_id) is not None,
        ),
    )
