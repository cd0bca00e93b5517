from uuid import UUID

from dareecha.schemas import ApiModel


class UploadedImage(ApiModel):
    id: UUID
    url: str
    thumbnail_url: str
