from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.models import AuthSession
from puddlehop.adapters.clock import Clock
from puddlehop.adapters.push import PushDevice
from puddlehop.autocommit import execute_autocommit
from puddlehop.database import SessionFactory
from puddlehop.notifications.models import DeviceToken

MAX_DEVICES_PER_USER = 10

CURRENT_DEVICES = (
    select(DeviceToken.token, DeviceToken.platform)
    .join(AuthSession)
    .where(AuthSession.user_id == bindparam("user_id"), AuthSession.expires_at > bindparam("now"))
    .order_by(DeviceToken.token)
)


async def register_token(
    database: AsyncSession, auth_session: AuthSession, device: PushDevice, now: datetime
) -> None:
    """Attach the token to `auth_session`, taking it from any sign-in that had it before."""
    columns = {
        "auth_session_id": auth_session.id,
        "platform": device.platform,
        "registered_at": now,
    }
    await database.execute(
        insert(DeviceToken)
        .values(token=device.token, **columns)
        .on_conflict_do_update(index_elements=[DeviceToken.token], set_=columns)
    )
    excess_tokens = (
        select(DeviceToken.token)
        .join(AuthSession)
        .where(AuthSession.user_id == auth_session.user_id, DeviceToken.token != device.token)
        .order_by(DeviceToken.registered_at.desc())
        .offset(MAX_DEVICES_PER_USER - 1)
    )
    await database.execute(delete(DeviceToken).where(DeviceToken.token.in_(excess_tokens)))


@dataclass(frozen=True)
class DatabaseDeviceRegistry:
    session_factory: SessionFactory
    clock: Clock

    async def list_devices(self, user_id: UUID) -> list[PushDevice]:
        parameters = {"user_id": user_id, "now": self.clock.now()}
        rows = await execute_autocommit(self.session_factory(), CURRENT_DEVICES, parameters)
        return [PushDevice(token, platform) for token, platform in rows]

    async def remove_token(self, token: str, invalid_since: datetime | None = None) -> None:
        statement = delete(DeviceToken).where(DeviceToken.token == token)
        if invalid_since is not None:
            statement = statement.where(DeviceToken.registered_at <= invalid_since)
        async with self.session_factory.begin() as database:
            await database.execute(statement)
