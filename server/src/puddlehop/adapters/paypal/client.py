"""Client of PayPal's REST API: OAuth, Orders v2, refunds and webhook verification."""

import asyncio
import json
import logging
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from typing import TypeVar
from uuid import UUID

import aiohttp
import httpx
from httpx_aiohttp import HttpxAiohttpClient
from pydantic import BaseModel, ValidationError

from puddlehop.adapters.clock import Clock
from puddlehop.adapters.paypal.resources import (
    AccessToken,
    ErrorBody,
    Order,
    RefundResource,
    SignatureVerification,
)
from puddlehop.adapters.paypal.settings import PayPalSettings
from puddlehop.errors import ServiceUnavailableError

# For a whole operation, including its token request. Shorter than the app's request timeout.
OPERATION_TIMEOUT_SECONDS = 10
TOKEN_EXPIRY_MARGIN = timedelta(minutes=1)
# Bounds the pause that a 429's Retry-After can impose.
MAX_RETRY_AFTER_SECONDS = 300
MAX_DESCRIPTION_LENGTH = 127
SIGNATURE_HEADERS = {
    "auth_algo": "paypal-auth-algo",
    "cert_url": "paypal-cert-url",
    "transmission_id": "paypal-transmission-id",
    "transmission_sig": "paypal-transmission-sig",
    "transmission_time": "paypal-transmission-time",
}

ResourceT = TypeVar("ResourceT", bound=BaseModel)

logger = logging.getLogger(__name__)


class PayPalError(ServiceUnavailableError):
    """An operation failed. Unless it is a `PayPalRefusalError`, it may have taken effect."""

    code = "payment_unavailable"


class PayPalNotFoundError(PayPalError):
    """PayPal answered 404, which it also does intermittently for valid orders."""


class PayPalRefusalError(PayPalError):
    """PayPal understood the request and did not carry it out."""

    def __init__(self, body: ErrorBody) -> None:
        self.issue = next((detail.issue for detail in body.details if detail.issue), "UNSPECIFIED")
        self.approval_url = body.approval_url
        super().__init__(f"PayPal refused the request: issue={self.issue} debug_id={body.debug_id}")


@dataclass(frozen=True)
class NewOrder:
    booking_id: UUID
    description: str
    currency: str
    value: str
    return_url: str
    cancel_url: str


def build_order_body(order: NewOrder) -> dict[str, object]:
    purchase_unit = {
        "amount": {"currency_code": order.currency, "value": order.value},
        "custom_id": str(order.booking_id),
        # PayPal refuses a second charge with the same invoice id.
        "invoice_id": str(order.booking_id),
        "description": order.description[:MAX_DESCRIPTION_LENGTH],
    }
    experience_context = {
        "brand_name": "Puddlehop",
        "shipping_preference": "NO_SHIPPING",
        "user_action": "PAY_NOW",
        "payment_method_preference": "IMMEDIATE_PAYMENT_REQUIRED",
        "return_url": order.return_url,
        "cancel_url": order.cancel_url,
    }
    return {
        "intent": "CAPTURE",
        "purchase_units": [purchase_unit],
        "payment_source": {"paypal": {"experience_context": experience_context}},
    }


def parse_response(response: httpx.Response, resource_class: type[ResourceT]) -> ResourceT:
    if response.is_success:
        return resource_class.model_validate_json(response.content)
    if response.status_code in (HTTPStatus.UNPROCESSABLE_ENTITY, HTTPStatus.FORBIDDEN):
        raise PayPalRefusalError(ErrorBody.model_validate_json(response.content))
    debug_id = response.headers.get("paypal-debug-id")
    error_class = PayPalNotFoundError if response.status_code == 404 else PayPalError
    raise error_class(f"PayPal returned status={response.status_code} debug_id={debug_id}")


class PayPalClient:
    """A POST that is repeated with the same `request_id` takes effect once."""

    def __init__(
        self,
        settings: PayPalSettings,
        clock: Clock,
        transport: httpx.AsyncBaseTransport | None = None,
    ) -> None:
        self.settings = settings
        self.clock = clock
        # httpx's own transport takes three times the CPU, and more as its connections multiply.
        self.http_client = HttpxAiohttpClient(
            base_url=settings.paypal_api_url, timeout=None, transport=transport
        )
        self.access_token = ""
        self.token_expires_at = datetime.min.replace(tzinfo=UTC)
        self.token_lock = asyncio.Lock()
        # By API, such as "checkout", so that a flood of webhooks cannot pause payments.
        self.resume_times: dict[str, datetime] = {}

    async def create_order(self, order: NewOrder, request_id: UUID) -> Order:
        body = json.dumps(build_order_body(order)).encode()
        return await self.call_api("POST", "/v2/checkout/orders", Order, body, request_id)

    async def get_order(self, order_id: str) -> Order:
        return await self.call_api("GET", f"/v2/checkout/orders/{order_id}", Order)

    async def capture_order(self, order_id: str, request_id: UUID) -> Order:
        path = f"/v2/checkout/orders/{order_id}/capture"
        return await self.call_api("POST", path, Order, b"{}", request_id)

    async def refund_capture(self, capture_id: str, request_id: UUID) -> RefundResource:
        """Refund all that remains of the capture."""
        path = f"/v2/payments/captures/{capture_id}/refund"
        return await self.call_api("POST", path, RefundResource, b"{}", request_id)

    async def get_refund(self, refund_id: str) -> RefundResource:
        return await self.call_api("GET", f"/v2/payments/refunds/{refund_id}", RefundResource)

    async def verify_webhook(self, headers: Mapping[str, str], event_json: bytes) -> bool:
        """`event_json` must be exactly one JSON value, because it is embedded as it is."""
        if not all(name in headers for name in SIGNATURE_HEADERS.values()):
            return False
        fields = {field: headers[name] for field, name in SIGNATURE_HEADERS.items()}
        envelope = json.dumps(fields | {"webhook_id": self.settings.paypal_webhook_id}).encode()
        # The signature covers the bytes that were received, which serializing again would change.
        body = b'%s, "webhook_event": %s}' % (envelope.removesuffix(b"}"), event_json)
        path = "/v1/notifications/verify-webhook-signature"
        verification = await self.call_api("POST", path, SignatureVerification, body)
        return verification.verification_status == "SUCCESS"

    async def call_api(
        self,
        method: str,
        path: str,
        resource_class: type[ResourceT],
        body: bytes | None = None,
        request_id: UUID | None = None,
    ) -> ResourceT:
        headers = {"Content-Type": "application/json"}
        if request_id:
            headers |= {"PayPal-Request-Id": str(request_id), "Prefer": "return=representation"}
        request = self.http_client.build_request(method, path, content=body, headers=headers)
        try:
            async with asyncio.timeout(OPERATION_TIMEOUT_SECONDS):
                response = await self.send_unless_rate_limited(request)
            return parse_response(response, resource_class)
        except (httpx.HTTPError, aiohttp.ClientError, TimeoutError, ValidationError) as error:
            logger.warning("PayPal %s %s failed with %s", method, path, type(error).__name__)
            raise PayPalError(f"PayPal gave no usable response to {method} {path}") from None
        except PayPalError as error:
            logger.warning("%s %s: %s", method, path, error)
            raise

    async def send_unless_rate_limited(self, request: httpx.Request) -> httpx.Response:
        api_name = request.url.path.split("/")[2]
        resume_time = self.resume_times.get(api_name)
        if resume_time and self.clock.now() < resume_time:
            raise PayPalError(f"PayPal's rate limit lasts until {resume_time}")
        response = await self.send_with_token(request)
        retry_after = response.headers.get("Retry-After", "")
        if response.status_code == HTTPStatus.TOO_MANY_REQUESTS and retry_after.isdecimal():
            seconds = min(int(retry_after), MAX_RETRY_AFTER_SECONDS)
            self.resume_times[api_name] = self.clock.now() + timedelta(seconds=seconds)
        return response

    async def send_with_token(self, request: httpx.Request) -> httpx.Response:
        token = await self.get_access_token()
        request.headers["Authorization"] = f"Bearer {token}"
        response = await self.http_client.send(request)
        if response.status_code != HTTPStatus.UNAUTHORIZED:
            return response
        request.headers["Authorization"] = f"Bearer {await self.get_access_token(token)}"
        return await self.http_client.send(request)

    async def get_access_token(self, rejected_token: str | None = None) -> str:
        async with self.token_lock:
            now = self.clock.now()
            if now >= self.token_expires_at or self.access_token == rejected_token:
                token = await self.request_access_token()
                self.access_token = token.access_token
                lifetime = timedelta(seconds=token.expires_in)
                self.token_expires_at = now + lifetime - TOKEN_EXPIRY_MARGIN
            return self.access_token

    async def request_access_token(self) -> AccessToken:
        secret = self.settings.paypal_client_secret.get_secret_value()
        response = await self.http_client.post(
            "/v1/oauth2/token",
            auth=(self.settings.paypal_client_id, secret),
            data={"grant_type": "client_credentials"},
        )
        if not response.is_success:
            raise PayPalError(f"PayPal's token endpoint returned status={response.status_code}")
        return AccessToken.model_validate_json(response.content)
