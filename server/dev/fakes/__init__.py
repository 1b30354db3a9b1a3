from dataclasses import dataclass, field
from functools import cached_property
from pathlib import Path

from dev.fakes.clock import FakeClock
from dev.fakes.email import FakeEmailSender
from dev.fakes.paypal.api import FakePayPal
from dev.fakes.push import FakePushService
from puddlehop.adapters import Adapters
from puddlehop.adapters.storage import FileStorage


@dataclass(frozen=True)
class Fakes:
    """The stand-ins that the development server and the tests hand to `create_app`."""

    clock: FakeClock
    push_service: FakePushService = field(default_factory=FakePushService)
    email_sender: FakeEmailSender = field(default_factory=FakeEmailSender)

    @cached_property
    def paypal(self) -> FakePayPal:
        return FakePayPal(self.clock)

    def build_adapters(self, media_directory: Path) -> Adapters:
        return Adapters(
            clock=self.clock,
            storage=FileStorage(media_directory),
            create_push_sender=self.push_service.create_sender,
            email_sender=self.email_sender,
            paypal_client=self.paypal.create_client(),
        )

    def reset(self) -> None:
        self.clock.reset()
        self.push_service.reset()
        self.email_sender.reset()
        self.paypal.reset()
