from typing import Annotated

from pydantic import Field

from puddlehop.adapters.push import DevicePlatform
from puddlehop.schemas import ApiModel, RequestModel


class DeviceRegistration(RequestModel):
    token: Annotated[str, Field(max_length=1024, pattern=r"^[!-~]+$")]
    platform: DevicePlatform


class NotificationSettings(ApiModel):
    """Whether each kind of push is on. Emails are receipts, and are always sent."""

    bookings: bool
    reminders: bool
    messages: bool
    plans: bool


class NotificationSettingsChanges(RequestModel):
    """An omitted field keeps its value."""

    bookings: bool | None = None
    reminders: bool | None = None
    messages: bool | None = None
    plans: bool | None = None
