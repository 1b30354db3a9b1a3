from dataclasses import dataclass
from pathlib import Path

from dev.fakes.clock import FakeClock
from puddlehop.adapters import Adapters
from puddlehop.adapters.storage import FileStorage


@dataclass(frozen=True)
class Fakes:
    """The stand-ins that the development server and the tests hand to `create_app`."""

    clock: FakeClock

    def build_adapters(self, media_directory: Path) -> Adapters:
        return Adapters(clock=self.clock, storage=FileStorage(media_directory))

    def reset(self) -> None:
        self.clock.reset()
