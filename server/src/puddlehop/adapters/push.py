"""Push delivery. The real sender is supplied at deployment; see docs/product/notifications.md."""

import logging
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from pydantic import ImportString
from pydantic_settings import BaseSettings

logger = logging.getLogger(__name__)


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


@dataclass(frozen=True)
class PushDevice:
    token: str
    platform: DevicePlatform


class DeviceRegistry(Protocol):
    """What the server gives a sender. Neither method leaves a transaction open."""

    async def list_devices(self, user_id: UUID) -> Sequence[PushDevice]: ...

    async def remove_token(self, token: str, invalid_since: datetime | None = None) -> None:
        """Keep a token that was registered again after `invalid_since`, which APNs reports."""


class PushDeferredError(Exception):
    """Raised by a sender whose service asks for no retry sooner than `retry_after`."""

    def __init__(self, retry_after: timedelta) -> None:
        super().__init__(f"the push service asks to wait for retry_after={retry_after}")
        self.retry_after = retry_after


class PushSender(Protocol):
    async def send(self, user_id: UUID, title: str, body: str, data: Mapping[str, str]) -> None:
        """Deliver to each current device of `user_id`. Raise to have the send retried."""


PushSenderFactory = Callable[[DeviceRegistry], PushSender]


class DisabledPushSender:
    """Discards each push, for a deployment that names no sender."""

    def __init__(self, _devices: DeviceRegistry) -> None:
        logger.warning("PUSH_SENDER is not set, so push notifications are discarded")

    async def send(self, user_id: UUID, title: str, body: str, data: Mapping[str, str]) -> None:
        logger.debug("Discarded a push for user_id=%s", user_id)


class PushSettings(BaseSettings):
    # In the form "package.module:factory".
    push_sender: ImportString[PushSenderFactory] = DisabledPushSender
