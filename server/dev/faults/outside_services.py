"""PayPal, a push service and a mail server on loopback, all of which can be made to hang."""

import asyncio
import ssl
from collections import Counter
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from email import message_from_bytes, policy
from itertools import cycle
from pathlib import Path

import httpx
import uvicorn
from aiosmtpd.smtp import SMTP, AuthResult, Envelope
from starlette.requests import Request
from starlette.responses import Response
from starlette.routing import Route, Router

from dev.fakes.paypal.api import FakePayPal
from puddlehop.adapters.clock import SystemClock

HOST = "127.0.0.1"


class OutsideServices:
    def __init__(self) -> None:
        self.paypal = FakePayPal(SystemClock())
        self.pushes: Counter[str] = Counter()
        self.emails: Counter[str] = Counter()
        # While this is cleared, each request hangs.
        self.is_responsive = asyncio.Event()
        self.is_responsive.set()
        self.hangs_before_effect = cycle([True, False])

    async def answer_paypal_request(self, request: Request) -> Response:
        """In a hang, every other request takes effect at once, and the rest when it ends."""
        forwarded_request = httpx.Request(
            request.method,
            request.url.path,
            headers=request.headers.raw,
            content=await request.body(),
        )
        if next(self.hangs_before_effect):
            await self.is_responsive.wait()
        response = await self.paypal.handle_async_request(forwarded_request)
        await self.is_responsive.wait()
        return Response(response.content, response.status_code)

    async def receive_push(self, request: Request) -> Response:
        push = (await request.body()).decode()
        await self.is_responsive.wait()
        if not await request.is_disconnected():
            self.pushes[push] += 1
        return Response()

    async def handle_DATA(self, _server: SMTP, _session: object, envelope: Envelope) -> str:  # noqa: N802  (aiosmtpd's hook name)
        await self.is_responsive.wait()
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        text = message.get_body(["plain"])
        self.emails[f"{message['To']}\n{message['Subject']}\n{text and text.get_content()}"] += 1
        return "250 OK"

    @asynccontextmanager
    async def serve(self, http_port: int, smtp_port: int, certificate: Path) -> AsyncIterator[None]:
        tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        tls_context.load_cert_chain(certificate)
        mail_server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(
                self,
                hostname=HOST,
                tls_context=tls_context,
                authenticator=lambda *_: AuthResult(success=True),
            ),
            HOST,
            smtp_port,
        )
        routes = [
            Route("/push", self.receive_push, methods=["POST"]),
            Route("/{path:path}", self.answer_paypal_request, methods=["GET", "POST"]),
        ]
        http_server = uvicorn.Server(
            uvicorn.Config(Router(routes), HOST, http_port, log_level="critical")
        )
        http_task = asyncio.create_task(http_server.serve())
        try:
            yield
        finally:
            self.is_responsive.set()
            mail_server.close()
            http_server.should_exit = True
            await http_task
