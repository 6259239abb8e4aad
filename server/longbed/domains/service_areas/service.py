from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from longbed.core.errors import InvalidRequestError, NotFoundError
from longbed.core.geo import Located
from longbed.domains.service_areas.models import ServiceArea
from longbed.domains.service_areas.snapshots import (
    SELECT_AREAS,
    AreaSnapshot,
    find_area_snapshot,
    list_active_areas_at,
    list_area_snapshots,
)


class OutOfServiceAreaError(InvalidRequestError):
    code = "out_of_service_area"


async def require_shared_area(session: AsyncSession, *, pickup: Located, dropoff: Located) -> AreaSnapshot:
    pickup_areas = list_active_areas_at(await list_area_snapshots(session), pickup.lat, pickup.lng)
    if not pickup_areas:
        raise OutOfServiceAreaError("pickup is outside every active service area")
    shared_areas = list_active_areas_at(pickup_areas, dropoff.lat, dropoff.lng)
    if not shared_areas:
        raise OutOfServiceAreaError(f"dropoff is outside the pickup's service area, {pickup_areas[0].name!r}")
    return shared_areas[0]


async def get_area_snapshot(session: AsyncSession, *, area_id: UUID) -> AreaSnapshot:
    area = await find_area_snapshot(session, area_id=area_id)
    if area is None:
        raise NotFoundError(f"no service area has id={area_id}")
    return area


async def list_areas_with_imports(session: AsyncSession) -> list[ServiceArea]:
    return list(await session.scalars(SELECT_AREAS.options(selectinload(ServiceArea.map_import))))


async def lock_area(session: AsyncSession, *, area_id: UUID) -> ServiceArea:
    statement = select(ServiceArea).where(ServiceArea.id == area_id).options(selectinload(ServiceArea.map_import))
    # key_share gives FOR NO KEY UPDATE, which does not block new quotes and jobs that reference the area.
    area = await session.scalar(statement.with_for_update(key_share=True).execution_options(populate_existing=True))
    if area is None:
        raise NotFoundError(f"no service area has id={area_id}")
    return area
