import asyncio
from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID

from puddlehop.adapters.push import DeviceRegistry


@dataclass(frozen=True)
class SentPush:
    user_id: UUID
    token: str
    title: str
    body: str
    data: dict[str, str]


class FakePushService:
    """Stands in for APNs and FCM: what they have delivered, and how they misbehave."""

    def __init__(self) -> None:
        self.sent_pushes: list[SentPush] = []
        self.invalid_tokens: set[str] = set()
        self.is_failing = False
        # Each is raised by one send.
        self.next_errors: list[Exception] = []
        # While this is cleared, each send hangs.
        self.is_responsive = asyncio.Event()
        self.is_responsive.set()

    def create_sender(self, devices: DeviceRegistry) -> "FakePushSender":
        return FakePushSender(self, devices)

    def reset(self) -> None:
        self.sent_pushes.clear()
        self.invalid_tokens.clear()
        self.next_errors.clear()
        self.is_failing = False
        self.is_responsive.set()


@dataclass(frozen=True)
class FakePushSender:
    """Records one push for each device, so a user without a token receives nothing."""

    service: FakePushService
    devices: DeviceRegistry

    async def send(self, user_id: UUID, title: str, body: str, data: Mapping[str, str]) -> None:
        await self.service.is_responsive.wait()
        if self.service.is_failing:
            raise ConnectionError("FakePushService.is_failing is set")
        if self.service.next_errors:
            raise self.service.next_errors.pop(0)
        for device in await self.devices.list_devices(user_id):
            if device.token in self.service.invalid_tokens:
                await self.devices.remove_token(device.token)
            else:
                push = SentPush(user_id, device.token, title, body, dict(data))
                self.service.sent_pushes.append(push)
