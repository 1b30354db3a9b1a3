from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.models import Role, User
from puddlehop.errors import ConflictError, ForbiddenError, NotFoundError
from puddlehop.providers.models import Provider
from puddlehop.providers.schemas import NewProvider, ProviderChanges


class ProviderNotFoundError(NotFoundError):
    code = "provider_not_found"


class ProviderExistsError(ConflictError):
    code = "provider_exists"


class ProviderRequiredError(ForbiddenError):
    code = "provider_required"


def can_manage_provider(user: User, provider: Provider) -> bool:
    """Return whether `user` may read the drafts of `provider` and change its activities."""
    return provider.owner_id == user.id or (provider.is_operator and user.role is Role.EDITOR)


async def get_provider(database: AsyncSession, provider_id: UUID) -> Provider:
    provider = await database.get(Provider, provider_id)
    if provider is None:
        raise ProviderNotFoundError(f"provider_id={provider_id} does not exist")
    return provider


async def get_owned_provider(database: AsyncSession, user: User) -> Provider:
    provider = await database.scalar(select(Provider).where(Provider.owner_id == user.id))
    if provider is None:
        raise ProviderRequiredError(f"user_id={user.id} has no provider; call POST /providers")
    return provider


async def get_managed_provider(
    database: AsyncSession, user: User, provider_id: UUID | None
) -> Provider:
    """Return the provider `provider_id` if `user` manages it; None selects the user's own."""
    if provider_id is None:
        return await get_owned_provider(database, user)
    provider = await get_provider(database, provider_id)
    if not can_manage_provider(user, provider):
        raise ForbiddenError(f"user_id={user.id} does not manage provider_id={provider_id}")
    return provider


async def create_provider(
    database: AsyncSession, user: User, profile: NewProvider, now: datetime
) -> Provider:
    provider = await database.scalar(
        insert(Provider)
        .values(**profile.model_dump(), owner_id=user.id, created_at=now)
        .on_conflict_do_nothing(index_elements=[Provider.owner_id])
        .returning(Provider)
    )
    if provider is None:
        raise ProviderExistsError(f"user_id={user.id} already has a provider")
    if user.role is Role.FAMILY:
        user.role = Role.PROVIDER
    return provider


def apply_provider_changes(provider: Provider, changes: ProviderChanges) -> None:
    for column, value in changes.model_dump(exclude_unset=True).items():
        setattr(provider, column, value)
