from fastapi import APIRouter

from longbed.api.dependencies import Context, CurrentAgent, Session
from longbed.domains.ops.figures import compute_figures, count_queues
from longbed.domains.ops.local_days import get_ops_timezone
from longbed.domains.ops.overview import build_overview
from longbed.domains.ops.overview_schemas import OpsConfig, OpsFigures, OpsOverview, QueueCounts

router = APIRouter(prefix="/ops", tags=["ops"])


@router.get("/config")
async def get_ops_config(session: Session, agent: CurrentAgent) -> OpsConfig:
    return OpsConfig(timezone=(await get_ops_timezone(session)).key)


@router.get("/overview")
async def get_ops_overview(session: Session, context: Context, agent: CurrentAgent) -> OpsOverview:
    return await build_overview(session, context.settings)


@router.get("/figures")
async def get_ops_figures(session: Session, agent: CurrentAgent) -> OpsFigures:
    return await compute_figures(session)


@router.get("/queue-counts")
async def get_queue_counts(session: Session, agent: CurrentAgent) -> QueueCounts:
    return await count_queues(session)
