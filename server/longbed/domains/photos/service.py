import asyncio
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from fastapi import UploadFile
from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.clock import get_current_time
from longbed.core.errors import ConflictError, InvalidRequestError
from longbed.core.settings import Settings
from longbed.domains.photos.images import MAX_PHOTO_BYTES, reencode_photo
from longbed.domains.photos.models import Photo, PhotoPurpose
from longbed.domains.photos.schemas import PhotoResponse
from longbed.domains.photos.storage import build_photo_url, delete_photo_files, write_photo_file

MAX_PHOTOS_PER_PURPOSE = 4
UNATTACHED_PHOTO_LIFETIME = timedelta(days=30)


class PhotoIdInUseError(ConflictError):
    code = "photo_id_in_use"


class PhotoNotFoundError(InvalidRequestError):
    code = "photo_not_found"


def build_photo_response(settings: Settings, photo: Photo) -> PhotoResponse:
    url = build_photo_url(settings, photo.id)
    return PhotoResponse(id=photo.id, purpose=photo.purpose, url=url, taken_at=photo.taken_at)


async def read_uploaded_photo(file: UploadFile) -> bytes:
    return await asyncio.to_thread(reencode_photo, await file.read(MAX_PHOTO_BYTES + 1))


async def store_photo(session: AsyncSession, settings: Settings, *, photo: Photo, content: bytes) -> Photo:
    """Insert the transient `photo` and write its file. A repeat with the same id returns the first upload."""
    values = {column.key: getattr(photo, column.key) for column in Photo.__table__.columns}
    inserted_photo = await session.scalar(
        insert(Photo).values(values | {"created_at": get_current_time()}).on_conflict_do_nothing().returning(Photo)
    )
    if inserted_photo is not None:
        await asyncio.to_thread(write_photo_file, settings, photo.id, content)
        return inserted_photo
    stored_photo = await session.get_one(Photo, photo.id)
    is_same_job = photo.job_id is None or photo.job_id == stored_photo.job_id
    if stored_photo.owner_id != photo.owner_id or stored_photo.purpose != photo.purpose or not is_same_job:
        raise PhotoIdInUseError(f"id={photo.id} belongs to another upload")
    return stored_photo


async def attach_photos(
    session: AsyncSession,
    *,
    photo_ids: Sequence[UUID],
    owner_id: UUID,
    purpose: PhotoPurpose,
    job_id: UUID | None = None,
) -> list[Photo]:
    """Mark the owner's uploads as in use, and return them in the order of `photo_ids` without repeats."""
    if not photo_ids:
        return []
    photos = await session.scalars(
        update(Photo)
        .where(Photo.id.in_(photo_ids), Photo.owner_id == owner_id, Photo.purpose == purpose, Photo.job_id.is_(None))
        .values(job_id=job_id, attached_at=get_current_time())
        .returning(Photo)
    )
    photos_by_id = {photo.id: photo for photo in photos}
    for photo_id in photo_ids:
        if photo_id not in photos_by_id:
            raise PhotoNotFoundError(f"photo_id={photo_id} is not an unused {purpose} photo of this user")
    return [photos_by_id[photo_id] for photo_id in dict.fromkeys(photo_ids)]


async def list_job_photos(session: AsyncSession, *, job_ids: Sequence[UUID]) -> Sequence[Photo]:
    statement = select(Photo).where(Photo.job_id.in_(job_ids)).order_by(Photo.taken_at, Photo.created_at)
    return (await session.scalars(statement)).all()


async def delete_photos(session: AsyncSession, settings: Settings, *conditions: ColumnElement[bool]) -> None:
    """Delete the rows and files of the photos that match `conditions`.

    The files go before the commit: a failed commit leaves rows that a retry deletes, never files that nothing lists.
    """
    if photo_ids := (await session.scalars(delete(Photo).where(*conditions).returning(Photo.id))).all():
        await asyncio.to_thread(delete_photo_files, settings, photo_ids)


async def delete_unattached_photos(session: AsyncSession, settings: Settings) -> None:
    cutoff = get_current_time() - UNATTACHED_PHOTO_LIFETIME
    await delete_photos(session, settings, Photo.attached_at.is_(None), Photo.created_at < cutoff)
