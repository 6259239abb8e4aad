from uuid import UUID

from fastapi import APIRouter

from longbed.api.dependencies import Context, CurrentAgent, Session
from longbed.core.schemas import Page
from longbed.domains.service_areas.schemas import BoundaryRequest, BoundaryValidation, OpsServiceArea
from longbed.domains.service_areas.service import list_areas_with_imports
from longbed.domains.service_areas.views import build_boundary_validation, build_ops_area
from longbed.workflows.manage_service_area import set_area_active, update_boundary, validate_boundary

router = APIRouter(prefix="/ops/service-areas", tags=["ops"])


@router.get("")
async def list_ops_service_areas(session: Session, _agent: CurrentAgent) -> Page[OpsServiceArea]:
    return Page(items=[build_ops_area(area) for area in await list_areas_with_imports(session)])


@router.post("/{area_id}/boundary/validate")
async def validate_service_area_boundary(
    area_id: UUID, body: BoundaryRequest, session: Session, context: Context, _agent: CurrentAgent
) -> BoundaryValidation:
    boundary, street_count = await validate_boundary(
        session, map_directory=context.settings.map_directory, area_id=area_id, geojson=body.geojson
    )
    return build_boundary_validation(boundary, street_count=street_count)


@router.put("/{area_id}/boundary")
async def update_service_area_boundary(
    area_id: UUID, body: BoundaryRequest, session: Session, context: Context, agent: CurrentAgent
) -> OpsServiceArea:
    area = await update_boundary(
        session, map_directory=context.settings.map_directory, agent=agent, area_id=area_id, geojson=body.geojson
    )
    return build_ops_area(area)


@router.post("/{area_id}/activate")
async def activate_service_area(area_id: UUID, session: Session, agent: CurrentAgent) -> OpsServiceArea:
    return build_ops_area(await set_area_active(session, agent=agent, area_id=area_id, is_active=True))


@router.post("/{area_id}/deactivate")
async def deactivate_service_area(area_id: UUID, session: Session, agent: CurrentAgent) -> OpsServiceArea:
    return build_ops_area(await set_area_active(session, agent=agent, area_id=area_id, is_active=False))
