from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.requests import HTTPConnection

from dev import routes
from dev.fakes import Fakes
from dev.routes.preview_return import get_dev_return_page_url
from dev.settings import DevSettings
from puddlehop.app import create_app
from puddlehop.bookings.return_page import get_return_page_url
from puddlehop.dependencies import get_public_url


async def get_request_origin(connection: HTTPConnection) -> str:
    """Return the address that the client used, which differs between a phone and the preview."""
    return f"http://{connection.url.netloc}"


def create_dev_app(settings: DevSettings, fakes: Fakes) -> FastAPI:
    app = create_app(settings, fakes.build_adapters(settings.media_directory))
    app.state.fakes = fakes
    app.dependency_overrides[get_public_url] = get_request_origin
    app.dependency_overrides[get_return_page_url] = get_dev_return_page_url
    app.include_router(routes.router)
    # The browser preview is served from another port.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    return app
