from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from puddlehop.accounts.dependencies import CurrentUser
from puddlehop.dependencies import CurrentTime, Database
from puddlehop.providers import service
from puddlehop.providers.dependencies import CurrentProvider
from puddlehop.providers.schemas import NewProvider, ProviderChanges, ProviderProfile

router = APIRouter(tags=["providers"])


@router.post("/providers", status_code=HTTPStatus.CREATED)
async def create_provider(
    body: NewProvider, user: CurrentUser, database: Database, now: CurrentTime
) -> ProviderProfile:
    """Make the caller a provider. A second call gets 409 `provider_exists`."""
    return ProviderProfile.model_validate(await service.create_provider(database, user, body, now))


@router.get("/providers/{provider_id}")
async def get_provider(provider_id: UUID, database: Database) -> ProviderProfile:
    return ProviderProfile.model_validate(await service.get_provider(database, provider_id))


@router.get("/me/provider")
async def get_own_provider(provider: CurrentProvider) -> ProviderProfile:
    """A user without a provider gets 403 `provider_required`."""
    return ProviderProfile.model_validate(provider)


@router.patch("/me/provider")
async def update_own_provider(body: ProviderChanges, provider: CurrentProvider) -> ProviderProfile:
    service.apply_provider_changes(provider, body)
    return ProviderProfile.model_validate(provider)
