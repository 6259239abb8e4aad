from uuid import UUID

from fastapi import APIRouter

from longbed.api.dependencies import Context, CurrentUser, Session
from longbed.core.schemas import Page
from longbed.domains.quotes.stops import Stop
from longbed.domains.saved_addresses import recent, service
from longbed.domains.saved_addresses.schemas import SaveAddressRequest, SavedAddressResponse

router = APIRouter(tags=["saved addresses"])


@router.get("/saved-addresses")
async def list_saved_addresses(session: Session, user: CurrentUser) -> Page[SavedAddressResponse]:
    addresses = await service.list_saved_addresses(session, user_id=user.id)
    return Page(items=[SavedAddressResponse.model_validate(address) for address in addresses])


@router.put("/saved-addresses/{address_id}")
async def save_address(
    address_id: UUID, body: SaveAddressRequest, session: Session, context: Context, user: CurrentUser
) -> SavedAddressResponse:
    """Create or replace a saved address, under an id that the client chooses."""
    address = await service.save_address(
        session, context.settings, user_id=user.id, address_id=address_id, request=body
    )
    return SavedAddressResponse.model_validate(address)


@router.delete("/saved-addresses/{address_id}", status_code=204)
async def delete_saved_address(address_id: UUID, session: Session, user: CurrentUser) -> None:
    await service.delete_saved_address(session, user_id=user.id, address_id=address_id)


@router.get("/recent-addresses")
async def list_recent_addresses(session: Session, user: CurrentUser) -> Page[Stop]:
    return Page(items=await recent.list_recent_addresses(session, customer_id=user.id))
