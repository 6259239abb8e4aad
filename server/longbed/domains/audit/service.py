from typing import Literal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.errors import ForbiddenError
from longbed.domains.audit.models import AuditEntry
from longbed.domains.users.models import User

AuditTargetType = Literal["job", "driver", "thread", "payout", "service_area"]


class OwnRecordError(ForbiddenError):
    code = "own_record"


def forbid_own_record(actor: User, *party_ids: UUID | None) -> None:
    """Refuse an ops action on a job, application or thread to which `actor` is a party."""
    if actor.id in party_ids:
        raise OwnRecordError(f"actor_id={actor.id} is a party to this record")


def record_audit_entry(
    session: AsyncSession,
    *,
    actor: User,
    action: str,
    target_type: AuditTargetType,
    target_id: UUID,
    reason: str | None = None,
    details: dict[str, str | int | bool | None] | None = None,
) -> None:
    """Log an ops action. `details` holds amounts and ids, never personal data."""
    session.add(
        AuditEntry(
            actor_id=actor.id,
            action=action,
            target_type=target_type,
            target_id=target_id,
            reason=reason,
            details=details or {},
        )
    )
