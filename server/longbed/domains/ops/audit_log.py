from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from longbed.core.pagination import fetch_page
from longbed.core.schemas import Page
from longbed.domains.audit.models import AuditEntry
from longbed.domains.ops.schemas import AuditEntryResponse, AuditQuery


async def fetch_audit_page(session: AsyncSession, query: AuditQuery) -> Page[AuditEntryResponse]:
    filters = query.model_dump(include={"target_type", "target_id", "actor_id"}, exclude_none=True, by_alias=False)
    return await fetch_page(
        session,
        select(AuditEntry).filter_by(**filters).options(joinedload(AuditEntry.actor)),
        order_by=(AuditEntry.created_at, AuditEntry.id),
        cursor=query.cursor,
        limit=query.limit,
        build_item=AuditEntryResponse.model_validate,
    )
