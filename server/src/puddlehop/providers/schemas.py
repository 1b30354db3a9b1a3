from uuid import UUID

from pydantic import Field

from puddlehop.providers.fields import Phone, ProviderDescription, ProviderName, Website
from puddlehop.schemas import ApiModel, RequestModel


class ProviderProfile(ApiModel):
    id: UUID
    owner_id: UUID | None = Field(description="Null if the provider takes no bookings or messages")
    name: str
    description: str
    phone: str | None
    website: str | None
    verified: bool


class ProviderChanges(RequestModel):
    """An omitted field keeps its value. Null or blank text clears phone and website."""

    name: ProviderName = ""
    description: ProviderDescription = ""
    phone: Phone = None
    website: Website = None


class NewProvider(RequestModel):
    name: ProviderName
    description: ProviderDescription = ""
    phone: Phone = None
    website: Website = None
