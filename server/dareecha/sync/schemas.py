from uuid import UUID

from dareecha.opportunities.schemas import OpportunityDetail
from dareecha.schemas import ApiModel


class SyncManifestEntry(ApiModel):
    id: UUID
    revision: int


class SyncManifest(ApiModel):
    items: list[SyncManifestEntry]


class SyncBatch(ApiModel):
    items: list[OpportunityDetail]
