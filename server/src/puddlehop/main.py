"""Production entry, which `puddlehop serve` runs."""

from fastapi import FastAPI

from puddlehop.adapters import Adapters
from puddlehop.adapters.clock import SystemClock
from puddlehop.adapters.storage import FileStorage
from puddlehop.app import create_app
from puddlehop.settings import MediaSettings, Settings, load_settings


def create_production_app() -> FastAPI:
    adapters = Adapters(
        clock=SystemClock(),
        storage=FileStorage(load_settings(MediaSettings).media_directory),
    )
    return create_app(load_settings(Settings), adapters)
