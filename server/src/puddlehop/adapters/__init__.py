"""The outside world. An entry point chooses the implementations and hands them to the app."""

from dataclasses import dataclass

from puddlehop.adapters.apple import AppleClient
from puddlehop.adapters.clock import Clock
from puddlehop.adapters.email import EmailSender
from puddlehop.adapters.paypal.client import PayPalClient
from puddlehop.adapters.push import PushSenderFactory
from puddlehop.adapters.storage import FileStorage


@dataclass(frozen=True)
class Adapters:
    clock: Clock
    storage: FileStorage
    # A factory, because a sender reads its device tokens from the app's database.
    create_push_sender: PushSenderFactory
    email_sender: EmailSender
    paypal_client: PayPalClient
    # None where Sign in with Apple is not configured.
    apple_client: AppleClient | None = None
