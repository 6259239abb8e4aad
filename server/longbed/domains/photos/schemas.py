from datetime import datetime
from typing import Literal
from uuid import UUID

from fastapi import UploadFile

from longbed.core.geo import Latitude, Longitude
from longbed.core.schemas import ApiModel, ClientTime, RequestModel
from longbed.domains.photos.models import PhotoPurpose


class PhotoResponse(ApiModel):
    id: UUID
    purpose: PhotoPurpose
    # Signed, and valid for 30 to 60 minutes.
    url: str
    taken_at: datetime


class PhotoUpload(RequestModel):
    id: UUID
    purpose: Literal["item", "truck", "insurance", "message"]
    file: UploadFile


class JobPhotoUpload(RequestModel):
    id: UUID
    purpose: Literal["pickup", "delivery"]
    taken_at: ClientTime
    lat: Latitude | None = None
    lng: Longitude | None = None
    file: UploadFile
