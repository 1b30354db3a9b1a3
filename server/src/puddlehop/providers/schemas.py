from uuid import UUID

from puddlehop.schemas import ApiModel


class ProviderProfile(ApiModel):
    id: UUID
    name: str
    description: str
    phone: str | None
    website: str | None
    verified: bool
