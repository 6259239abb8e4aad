from typing import Annotated

from fastapi import APIRouter, Query

from longbed.api.dependencies import CurrentAgent, Session
from longbed.core.schemas import Page
from longbed.domains.ops.audit_log import fetch_audit_page
from longbed.domains.ops.schemas import AuditEntryResponse, AuditQuery

router = APIRouter(tags=["ops"])


@router.get("/ops/audit-entries")
async def list_audit_entries(
    query: Annotated[AuditQuery, Query()], session: Session, agent: CurrentAgent
) -> Page[AuditEntryResponse]:
    return await fetch_audit_page(session, query)
