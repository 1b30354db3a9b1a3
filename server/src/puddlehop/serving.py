"""Runs an app as production does. `puddlehop serve`, the benchmark and the fault run share it."""

from typing import Any

import uvicorn

from puddlehop.logs import LOG_CONFIG
from puddlehop.realtime.limits import UVICORN_SOCKET_OPTIONS
from puddlehop.settings import ProxySettings, load_settings

# The app's request timeout: nobody waits for a later response.
REQUEST_DRAIN_TIMEOUT_SECONDS = 15
# Longer than a proxy's usual 60 seconds, so that it never reuses a connection as that closes.
KEEP_ALIVE_TIMEOUT_SECONDS = 75
# With uvicorn's 5 seconds, a busy machine kills each new worker during its imports.
WORKER_RESPONSE_TIMEOUT_SECONDS = 30


def build_uvicorn_options() -> dict[str, Any]:
    proxy_networks = load_settings(ProxySettings).forwarded_allow_ips
    return {
        # uvicorn's lines hold query strings, and with them users' coordinates.
        "access_log": False,
        "forwarded_allow_ips": [str(network) for network in proxy_networks],
        "server_header": False,
        "timeout_graceful_shutdown": REQUEST_DRAIN_TIMEOUT_SECONDS,
        "timeout_keep_alive": KEEP_ALIVE_TIMEOUT_SECONDS,
        "timeout_worker_healthcheck": WORKER_RESPONSE_TIMEOUT_SECONDS,
        **UVICORN_SOCKET_OPTIONS,
    }


def run_server(factory: str, host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Serve the app that `factory`, in the form "module:function", returns."""
    uvicorn.run(
        factory,
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=LOG_CONFIG,
        **build_uvicorn_options(),
    )
