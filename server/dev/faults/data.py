"""The rows that the load works on."""

from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories import Factory
from dev.fakes import Fakes
from dev.fakes.clock import FakeClock
from dev.faults.server import JWT_SECRET
from puddlehop.accounts.auth_sessions import start_auth_session
from puddlehop.accounts.tokens import TokenSigner
from puddlehop.messaging.conversations import start_conversation

FAMILY_PAIR_COUNT = 5
# Enough for each family to review another one throughout the run.
ACTIVITY_COUNT = 200
# Few, so that the families compete for their rows.
SESSION_COUNT = 2
CAPACITY = 10_000


@dataclass(frozen=True)
class Family:
    user_id: UUID
    access_token: str
    conversation_id: UUID


@dataclass(frozen=True)
class LoadData:
    activity_ids: list[UUID]
    session_ids: list[UUID]
    families: list[Family]


async def create_family_pair(factory: Factory) -> list[Family]:
    database, now = factory.database, factory.adapters.clock.now()
    users = [await factory.create_user(), await factory.create_user()]
    conversation_id = await start_conversation(database, users[0].id, users[1].id, now)
    signer = TokenSigner(SecretStr(JWT_SECRET))
    sign_ins = [await start_auth_session(database, signer, user, now) for user in users]
    return [Family(each.user.id, each.access_token, conversation_id) for each in sign_ins]


async def create_load_data(database: AsyncSession, media_directory: Path) -> LoadData:
    factory = Factory(database, Fakes(clock=FakeClock()).build_adapters(media_directory))
    provider = await factory.create_provider(owner_id=(await factory.create_user()).id)
    activity_ids = [
        (await factory.create_activity(provider_id=provider.id, price_cents=1200)).id
        for _ in range(ACTIVITY_COUNT)
    ]
    session_ids = [
        (await factory.create_session(activity_id, capacity=CAPACITY)).id
        for activity_id in activity_ids[:SESSION_COUNT]
    ]
    families = []
    for _ in range(FAMILY_PAIR_COUNT):
        families += await create_family_pair(factory)
    return LoadData(activity_ids, session_ids, families)
