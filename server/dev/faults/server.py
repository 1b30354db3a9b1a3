"""The server under test: two workers with production's settings, adapters and logs."""

import asyncio
import json
import os
import secrets
import sys
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from statistics import mode
from typing import Any

from pydantic import PostgresDsn

from dev.fakes.paypal.api import SETTINGS as PAYPAL_SETTINGS
from dev.faults.app import SERVICES_URL_VARIABLE
from dev.faults.outside_services import HOST

WORKER_COUNT = 2
RECENT_REQUEST_COUNT = 50
JWT_SECRET = secrets.token_hex(32)
POLL_INTERVAL_SECONDS = 0.1
WAIT_TIMEOUT_SECONDS = 300


async def wait_until(condition: Callable[[], object]) -> None:
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not condition():  # noqa: ASYNC110  (other processes change the condition)
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


def build_environment(
    database_url: PostgresDsn, http_port: int, smtp_port: int, certificate: Path
) -> dict[str, str]:
    return os.environ | {
        "DATABASE_URL": str(database_url),
        "MEDIA_DIRECTORY": str(certificate.parent),
        "PUBLIC_URL": "https://example.com",
        "CONTACT_EMAIL": "hello@example.com",
        "JWT_SECRET": JWT_SECRET,
        "SMTP_HOST": HOST,
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "starttls",
        "SMTP_USERNAME": "puddlehop",
        "SMTP_PASSWORD": "unchecked",
        "SMTP_FROM": "hello@example.com",
        "SMTP_CA_FILE": str(certificate),
        "PAYPAL_ENVIRONMENT": PAYPAL_SETTINGS.paypal_environment,
        "PAYPAL_CLIENT_ID": PAYPAL_SETTINGS.paypal_client_id,
        "PAYPAL_CLIENT_SECRET": PAYPAL_SETTINGS.paypal_client_secret.get_secret_value(),
        "PAYPAL_WEBHOOK_ID": PAYPAL_SETTINGS.paypal_webhook_id,
        "PUSH_SENDER": "dev.faults.app:HttpPushSender",
        SERVICES_URL_VARIABLE: f"http://{HOST}:{http_port}",
    }


@dataclass(frozen=True)
class ServerLog:
    path: Path

    def read_entries(self, text: str = "") -> list[dict[str, Any]]:
        """Return the complete lines that contain `text`."""
        lines = self.path.read_text().split("\n")[:-1]
        return [json.loads(line) for line in lines if text in line]

    def list_worker_ids(self) -> list[int]:
        """Return the process id of each worker that has started, oldest first."""
        return [entry["pid"] for entry in self.read_entries("Application startup complete")]

    def find_busiest_worker_id(self) -> int:
        """Clients keep their connections, so a worker can be idle, and ending it proves nothing."""
        recent_entries = self.read_entries('"route"')[-RECENT_REQUEST_COUNT:]
        return int(mode(entry["pid"] for entry in recent_entries))


@asynccontextmanager
async def run_server(port: int, environment: dict[str, str], log: ServerLog) -> AsyncIterator[None]:
    with log.path.open("w") as log_file:
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "dev.serve", "dev.faults.app:create_app"),
            *("--host", HOST, "--port", str(port), "--workers", str(WORKER_COUNT)),
            env=environment,
            stderr=log_file,
        )
    try:
        await wait_until(
            lambda: process.returncode is not None or len(log.list_worker_ids()) == WORKER_COUNT
        )
        if process.returncode is not None:
            raise SystemExit(f"The server exited with code {process.returncode}; see {log.path}")
        yield
    finally:
        if process.returncode is None:
            process.terminate()
            await process.wait()
