from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.notifications.models import NotificationKind, NotificationOptOut
from puddlehop.notifications.schemas import NotificationSettings, NotificationSettingsChanges


async def load_notification_settings(database: AsyncSession, user_id: UUID) -> NotificationSettings:
    query = select(NotificationOptOut.kind).where(NotificationOptOut.user_id == user_id)
    disabled_kinds = set(await database.scalars(query))
    return NotificationSettings.model_validate(
        {kind: kind not in disabled_kinds for kind in NotificationKind}
    )


async def apply_notification_changes(
    database: AsyncSession, user_id: UUID, changes: NotificationSettingsChanges
) -> None:
    for kind, is_enabled in changes.model_dump(exclude_none=True).items():
        opt_out = {"user_id": user_id, "kind": NotificationKind(kind)}
        await database.execute(
            delete(NotificationOptOut).filter_by(**opt_out)
            if is_enabled
            else insert(NotificationOptOut).values(opt_out).on_conflict_do_nothing()
        )
