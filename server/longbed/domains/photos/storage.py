"""Photo files under PHOTO_DIRECTORY, and the signed URLs that serve them."""

import hmac
from collections.abc import Iterable
from pathlib import Path
from uuid import UUID, uuid4

from longbed.core.clock import get_current_time
from longbed.core.errors import NotFoundError
from longbed.core.settings import Settings
from longbed.core.signing import compute_signature

URL_PERIOD_S = 30 * 60


def get_photo_path(settings: Settings, photo_id: UUID) -> Path:
    return settings.photo_directory / photo_id.hex[:2] / f"{photo_id}.jpg"


def write_photo_file(settings: Settings, photo_id: UUID, content: bytes) -> None:
    path = get_photo_path(settings, photo_id)
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    temporary_path.write_bytes(content)
    temporary_path.replace(path)


def delete_photo_files(settings: Settings, photo_ids: Iterable[UUID]) -> None:
    for photo_id in photo_ids:
        get_photo_path(settings, photo_id).unlink(missing_ok=True)


def sign_photo(settings: Settings, photo_id: UUID, expires: int) -> str:
    return compute_signature(settings, purpose="photo", value=f"{photo_id}:{expires}")


def build_photo_url(settings: Settings, photo_id: UUID) -> str:
    """Return a URL that stays the same for one period, so that clients cache it, and expires after the next."""
    expires = (int(get_current_time().timestamp()) // URL_PERIOD_S + 2) * URL_PERIOD_S
    signature = sign_photo(settings, photo_id, expires)
    return f"{settings.public_url}/photos/{photo_id}?expires={expires}&signature={signature}"


def resolve_photo_url(settings: Settings, *, photo_id: UUID, expires: int, signature: str) -> Path:
    path = get_photo_path(settings, photo_id)
    is_signed = hmac.compare_digest(signature.encode(), sign_photo(settings, photo_id, expires).encode())
    if not is_signed or expires <= get_current_time().timestamp() or not path.is_file():
        raise NotFoundError(f"the URL of photo_id={photo_id} is invalid or expired")
    return path
