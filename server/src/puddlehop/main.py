"""Production entry, which `puddlehop serve` runs."""

from fastapi import FastAPI

from puddlehop.adapters import Adapters
from puddlehop.adapters.apple import AppleClient
from puddlehop.adapters.clock import Clock, SystemClock
from puddlehop.adapters.email import SmtpEmailSender
from puddlehop.adapters.paypal.client import PayPalClient
from puddlehop.adapters.paypal.settings import PayPalSettings
from puddlehop.adapters.push import PushSettings
from puddlehop.adapters.storage import FileStorage
from puddlehop.app import create_app
from puddlehop.settings import AppleSettings, ProductionSettings, load_settings


def create_apple_client(settings: ProductionSettings, clock: Clock) -> AppleClient | None:
    if not settings.apple_key_id:
        return None
    return AppleClient(load_settings(AppleSettings), settings.application_id, clock)


def create_production_adapters(settings: ProductionSettings) -> Adapters:
    clock = SystemClock()
    return Adapters(
        clock=clock,
        storage=FileStorage(settings.media_directory),
        create_push_sender=load_settings(PushSettings).push_sender,
        email_sender=SmtpEmailSender(settings),
        paypal_client=PayPalClient(load_settings(PayPalSettings), clock),
        apple_client=create_apple_client(settings, clock),
    )


def create_production_app() -> FastAPI:
    settings = load_settings(ProductionSettings)
    return create_app(settings, create_production_adapters(settings))
