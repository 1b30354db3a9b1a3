from http import HTTPStatus

from fastapi import APIRouter

from puddlehop.accounts.dependencies import CurrentAuthSession, CurrentUser
from puddlehop.adapters.push import PushDevice
from puddlehop.dependencies import CurrentTime, Database
from puddlehop.notifications import devices, preferences
from puddlehop.notifications.schemas import (
    DeviceRegistration,
    NotificationSettings,
    NotificationSettingsChanges,
)

router = APIRouter(prefix="/me", tags=["notifications"])


@router.post("/device-tokens", status_code=HTTPStatus.NO_CONTENT)
async def register_device_token(
    body: DeviceRegistration, auth_session: CurrentAuthSession, database: Database, now: CurrentTime
) -> None:
    await devices.register_token(database, auth_session, PushDevice(body.token, body.platform), now)


@router.get("/notification-settings")
async def get_notification_settings(user: CurrentUser, database: Database) -> NotificationSettings:
    return await preferences.load_notification_settings(database, user.id)


@router.patch("/notification-settings")
async def update_notification_settings(
    body: NotificationSettingsChanges, user: CurrentUser, database: Database
) -> NotificationSettings:
    await preferences.apply_notification_changes(database, user.id, body)
    return await preferences.load_notification_settings(database, user.id)
