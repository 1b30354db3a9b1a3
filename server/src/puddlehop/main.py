"""Production entry, which `puddlehop serve` runs."""

from fastapi import FastAPI

from puddlehop.adapters import Adapters
from puddlehop.adapters.clock import SystemClock
from puddlehop.adapters.email import SmtpEmailSender
from puddlehop.adapters.push import PushSettings
from puddlehop.adapters.storage import FileStorage
from puddlehop.app import create_app
from puddlehop.settings import ProductionSettings, load_settings


def create_production_app() -> FastAPI:
    settings = load_settings(ProductionSettings)
    adapters = Adapters(
        clock=SystemClock(),
        storage=FileStorage(settings.media_directory),
        create_push_sender=load_settings(PushSettings).push_sender,
        email_sender=SmtpEmailSender(settings),
    )
    return create_app(settings, adapters)
