"""The production app, with PayPal's address and the push sender pointed at `outside_services`."""

import os
from collections.abc import Mapping
from uuid import UUID

import httpx
from fastapi import FastAPI

from puddlehop.adapters.push import DeviceRegistry
from puddlehop.main import create_production_app

SERVICES_URL_VARIABLE = "OUTSIDE_SERVICES_URL"


class HttpPushSender:
    """Has no timeout of its own, like a careless sender of an operator's."""

    def __init__(self, _devices: DeviceRegistry) -> None:
        self.client = httpx.AsyncClient(
            base_url=os.environ[SERVICES_URL_VARIABLE],
            timeout=None,
            limits=httpx.Limits(max_connections=None),
            trust_env=False,
        )

    async def send(self, user_id: UUID, title: str, body: str, data: Mapping[str, str]) -> None:
        response = await self.client.post("/push", content=f"{title}\n{body}\n{data['path']}")
        response.raise_for_status()


def create_app() -> FastAPI:
    app = create_production_app()
    app.state.adapters.paypal_client.http_client.base_url = os.environ[SERVICES_URL_VARIABLE]
    return app
