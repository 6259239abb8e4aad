from fastapi import APIRouter

from longbed.api.dependencies import Context, CurrentUser, Session
from longbed.workflows.account_deletion import DeletionPreview, delete_user_account, preview_deletion, send_final_payout

router = APIRouter(tags=["me"])


@router.get("/me/deletion")
async def get_deletion_preview(session: Session, user: CurrentUser) -> DeletionPreview:
    return await preview_deletion(session, user_id=user.id)


@router.delete("/me", status_code=204)
async def delete_account(session: Session, context: Context, user: CurrentUser) -> None:
    await send_final_payout(session, context.gateways.payment, user_id=user.id)
    await delete_user_account(session, context.settings, user=user)
