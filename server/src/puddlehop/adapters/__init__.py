"""The outside world. An entry point chooses the implementations and hands them to the app."""

from dataclasses import dataclass

from puddlehop.adapters.clock import Clock
from puddlehop.adapters.email import EmailSender
from puddlehop.adapters.storage import FileStorage


@dataclass(frozen=True)
class Adapters:
    clock: Clock
    storage: FileStorage
    email_sender: EmailSender
