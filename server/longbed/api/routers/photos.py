from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form
from fastapi.responses import FileResponse

from longbed.api.dependencies import Context, CurrentUser, Session
from longbed.core.clock import get_current_time
from longbed.core.rate_limits import enforce_rate_limit
from longbed.domains.photos.models import Photo, PhotoPurpose
from longbed.domains.photos.schemas import PhotoResponse, PhotoUpload
from longbed.domains.photos.service import build_photo_response, read_uploaded_photo, store_photo
from longbed.domains.photos.storage import URL_PERIOD_S, resolve_photo_url

UPLOAD_WINDOW_S = 24 * 3600

router = APIRouter(tags=["photos"])


@router.post("/photos")
async def upload_photo(
    upload: Annotated[PhotoUpload, Form(media_type="multipart/form-data")],
    session: Session,
    context: Context,
    user: CurrentUser,
) -> PhotoResponse:
    """Store a photo that a later request attaches by its id. Repeating an id returns the first upload."""
    limit = context.settings.uploads_per_user_per_day
    await enforce_rate_limit(context, name="uploads", subject=str(user.id), limit=limit, window_s=UPLOAD_WINDOW_S)
    content = await read_uploaded_photo(upload.file)
    photo = Photo(id=upload.id, owner_id=user.id, purpose=PhotoPurpose(upload.purpose), taken_at=get_current_time())
    stored_photo = await store_photo(session, context.settings, photo=photo, content=content)
    return build_photo_response(context.settings, stored_photo)


@router.get("/photos/{photo_id}", response_class=FileResponse)
async def download_photo(photo_id: UUID, expires: int, signature: str, context: Context) -> FileResponse:
    path = resolve_photo_url(context.settings, photo_id=photo_id, expires=expires, signature=signature)
    return FileResponse(path, media_type="image/jpeg", headers={"Cache-Control": f"private, max-age={URL_PERIOD_S}"})
