from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.errors import NotFoundError
from puddlehop.providers.models import Provider


class ProviderNotFoundError(NotFoundError):
    code = "provider_not_found"


async def get_provider(database: AsyncSession, provider_id: UUID) -> Provider:
    provider = await database.get(Provider, provider_id)
    if provider is None:
        raise ProviderNotFoundError(f"provider_id={provider_id} does not exist")
    return provider
