from uuid import UUID

from fastapi import APIRouter

from puddlehop.dependencies import Database
from puddlehop.providers import service
from puddlehop.providers.schemas import ProviderProfile

router = APIRouter(tags=["providers"])


@router.get("/providers/{provider_id}")
async def get_provider(provider_id: UUID, database: Database) -> ProviderProfile:
    return ProviderProfile.model_validate(await service.get_provider(database, provider_id))
