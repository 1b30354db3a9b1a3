from fastapi import APIRouter

from dev.dependencies import RequestFactory
from dev.routes.accounts import NewUser, create_signed_in_user
from puddlehop.accounts.dependencies import AppTokenSigner
from puddlehop.accounts.models import Role
from puddlehop.accounts.schemas import SignInResponse
from puddlehop.dependencies import CurrentTime, PublicUrl
from puddlehop.providers.schemas import ProviderProfile

router = APIRouter()


class NewProviderUser(NewUser):
    role: Role | None = Role.PROVIDER
    provider_name: str = "Little Acorns"


class ProviderSignIn(SignInResponse):
    provider: ProviderProfile


@router.post("/providers")
async def create_signed_in_provider(
    body: NewProviderUser,
    factory: RequestFactory,
    signer: AppTokenSigner,
    now: CurrentTime,
    public_url: PublicUrl,
) -> ProviderSignIn:
    new_user = NewUser(**body.model_dump(exclude={"provider_name"}))
    sign_in = await create_signed_in_user(new_user, factory, signer, now, public_url)
    provider = await factory.create_provider(name=body.provider_name, owner_id=sign_in.user.id)
    return ProviderSignIn(**dict(sign_in), provider=provider)
