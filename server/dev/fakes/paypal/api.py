"""PayPal's REST API as an httpx transport, so that the real client runs against it."""

import json
import secrets
from collections import defaultdict
from collections.abc import Awaitable, Callable
from decimal import Decimal
from enum import StrEnum

import httpx
from pydantic import SecretStr

from dev.fakes.paypal.orders import FakeOrder, Json, Transaction
from dev.fakes.paypal.webhooks import WEBHOOK_ID, verify_signature
from puddlehop.adapters.clock import Clock
from puddlehop.adapters.paypal.client import PayPalClient
from puddlehop.adapters.paypal.settings import PayPalSettings

SETTINGS = PayPalSettings(
    paypal_environment="sandbox",
    paypal_client_id="fake-client",
    paypal_client_secret=SecretStr("fake-secret"),
    paypal_webhook_id=WEBHOOK_ID,
)
BASIC_AUTHORIZATION = "Basic ZmFrZS1jbGllbnQ6ZmFrZS1zZWNyZXQ="
TOKEN_LIFETIME_SECONDS = 9 * 3600


class Operation(StrEnum):
    CREATE = "create"
    CAPTURE = "capture"
    REFUND = "refund"
    READ = "read"


class Fault(StrEnum):
    SERVER_ERROR = "serverError"
    RESPONSE_TIMEOUT = "responseTimeout"
    DECLINED = "declined"
    PENDING = "pending"
    AMOUNT_MISMATCH = "amountMismatch"
    # These two affect only a capture.
    MISSING_CAPTURE = "missingCapture"
    REFUSED = "refused"


Handler = Callable[[httpx.Request, str, Fault | None], httpx.Response]


def build_error(status_code: int, issue: str) -> httpx.Response:
    name = httpx.codes(status_code).name
    body = {"name": name, "debug_id": secrets.token_hex(6), "details": [{"issue": issue}]}
    return httpx.Response(status_code, json=body)


def change_amount(order: FakeOrder) -> None:
    order.value = str(Decimal(order.value) + 1)


class FakePayPal(httpx.AsyncBaseTransport):
    def __init__(self, clock: Clock) -> None:
        self.clock = clock
        self.reset()

    def reset(self) -> None:
        self.orders: dict[str, FakeOrder] = {}
        self.orders_by_request_id: dict[str, FakeOrder] = {}
        self.faults: defaultdict[Operation, list[Fault]] = defaultdict(list)
        self.access_token = secrets.token_hex()
        self.request_count = 0
        # For benchmarks, which have no payer.
        self.approves_new_orders = False
        # Awaited after an operation has taken effect, while its response is still under way.
        self.before_response: Callable[[Operation], Awaitable[object]] | None = None

    def create_client(self) -> PayPalClient:
        return PayPalClient(SETTINGS, self.clock, transport=self)

    def add_fault(self, operation: Operation, fault: Fault) -> None:
        self.faults[operation].append(fault)

    async def handle_async_request(self, request: httpx.Request) -> httpx.Response:
        self.request_count += 1
        if request.url.path == "/v1/oauth2/token":
            return self.issue_token(request)
        if request.headers.get("Authorization") != f"Bearer {self.access_token}":
            return build_error(401, "INVALID_TOKEN")
        match request.method, request.url.path.split("/")[2:]:
            case "POST", ["checkout", "orders"]:
                return await self.run_operation(Operation.CREATE, self.create_order, request, "")
            case "GET", ["checkout", "orders", target]:
                return await self.run_operation(Operation.READ, self.get_order, request, target)
            case "POST", ["checkout", "orders", target, "capture"]:
                return await self.run_operation(
                    Operation.CAPTURE, self.capture_order, request, target
                )
            case "POST", ["payments", "captures", target, "refund"]:
                return await self.run_operation(
                    Operation.REFUND, self.refund_capture, request, target
                )
            case "GET", ["payments", "refunds", target]:
                return await self.run_operation(Operation.READ, self.get_refund, request, target)
            case "POST", ["notifications", "verify-webhook-signature"]:
                return httpx.Response(200, json=verify_signature(request.content))
        return build_error(404, "INVALID_RESOURCE_ID")

    async def run_operation(
        self, operation: Operation, handler: Handler, request: httpx.Request, resource_id: str
    ) -> httpx.Response:
        fault = self.faults[operation].pop(0) if self.faults[operation] else None
        if fault is Fault.SERVER_ERROR:
            return build_error(500, "INTERNAL_SERVICE_ERROR")
        response = handler(request, resource_id, fault)
        if self.before_response:
            await self.before_response(operation)
        if fault is Fault.RESPONSE_TIMEOUT:
            raise httpx.ReadTimeout(f"fault={fault}", request=request)
        return response

    def issue_token(self, request: httpx.Request) -> httpx.Response:
        if request.headers.get("Authorization") != BASIC_AUTHORIZATION:
            return httpx.Response(401, json={"error": "invalid_client"})
        body = {"access_token": self.access_token, "expires_in": TOKEN_LIFETIME_SECONDS}
        return httpx.Response(200, json=body)

    def find_order(self, resource_id: str) -> FakeOrder | None:
        """Return the order that has `resource_id` as its own id, or as that of a transaction."""
        owners = (
            order
            for order in self.orders.values()
            if any(transaction.id == resource_id for transaction in order.transactions)
        )
        order = self.orders.get(resource_id) or next(owners, None)
        for transaction in order.transactions if order else []:
            transaction.complete_if_reviewed(self.clock.now())
        return order

    def create_order(self, request: httpx.Request, _id: str, fault: Fault | None) -> httpx.Response:
        request_id = request.headers["PayPal-Request-Id"]
        if order := self.orders_by_request_id.get(request_id):
            return httpx.Response(200, json=order.build_json())
        if fault is Fault.DECLINED:
            return build_error(422, "PAYEE_ACCOUNT_RESTRICTED")
        order = parse_order(json.loads(request.content))
        if fault is Fault.AMOUNT_MISMATCH:
            change_amount(order)
        self.orders[order.id] = self.orders_by_request_id[request_id] = order
        response = httpx.Response(200, json=order.build_json())
        if self.approves_new_orders:
            order.approve()
        return response

    def get_order(
        self, _request: httpx.Request, order_id: str, _fault: Fault | None
    ) -> httpx.Response:
        if order := self.find_order(order_id):
            return httpx.Response(200, json=order.build_json())
        return build_error(404, "INVALID_RESOURCE_ID")

    def capture_order(
        self, request: httpx.Request, order_id: str, fault: Fault | None
    ) -> httpx.Response:
        order, request_id = self.find_order(order_id), request.headers["PayPal-Request-Id"]
        if order is None:
            return build_error(404, "INVALID_RESOURCE_ID")
        if order.capture_request_id == request_id:
            return httpx.Response(200, json=order.build_json())
        if order.status != "APPROVED":
            is_captured = order.status == "COMPLETED"
            issue = "ORDER_ALREADY_CAPTURED" if is_captured else "ORDER_NOT_APPROVED"
            return build_error(422, issue)
        if fault is Fault.DECLINED:
            order.status = "PAYER_ACTION_REQUIRED"
            return build_error(422, "INSTRUMENT_DECLINED")
        if fault is Fault.REFUSED:
            return build_error(422, "TRANSACTION_REFUSED")
        if fault is Fault.AMOUNT_MISMATCH:
            change_amount(order)
        order.status, order.capture_request_id = "COMPLETED", request_id
        if fault is not Fault.MISSING_CAPTURE:
            order.capture = self.create_transaction(fault)
        return httpx.Response(201, json=order.build_json())

    def refund_capture(
        self, request: httpx.Request, capture_id: str, fault: Fault | None
    ) -> httpx.Response:
        order, request_id = self.find_order(capture_id), request.headers["PayPal-Request-Id"]
        if order is None or order.capture is None:
            return build_error(404, "INVALID_RESOURCE_ID")
        if refund := order.refunds.get(request_id):
            return httpx.Response(200, json=order.build_refund_json(refund))
        if order.capture.status == "PENDING":
            return build_error(422, "PENDING_CAPTURE")
        if order.refund_count:
            return build_error(422, "CAPTURE_FULLY_REFUNDED")
        if fault is Fault.DECLINED:
            return build_error(422, "REFUND_NOT_ALLOWED")
        if fault is Fault.AMOUNT_MISMATCH:
            return build_error(422, "REFUND_AMOUNT_EXCEEDED")
        refund = order.refunds[request_id] = self.create_transaction(fault)
        return httpx.Response(201, json=order.build_refund_json(refund))

    def get_refund(
        self, _request: httpx.Request, refund_id: str, _fault: Fault | None
    ) -> httpx.Response:
        order = self.find_order(refund_id)
        if order is None:
            return build_error(404, "INVALID_RESOURCE_ID")
        refund = next(each for each in order.transactions if each.id == refund_id)
        return httpx.Response(200, json=order.build_refund_json(refund))

    def create_transaction(self, fault: Fault | None) -> Transaction:
        return Transaction("PENDING" if fault is Fault.PENDING else "COMPLETED", self.clock.now())


def parse_order(body: Json) -> FakeOrder:
    (unit,) = body["purchase_units"]
    experience_context = body["payment_source"]["paypal"]["experience_context"]
    return FakeOrder(
        currency=unit["amount"]["currency_code"],
        value=unit["amount"]["value"],
        custom_id=unit["custom_id"],
        description=unit["description"],
        return_url=experience_context["return_url"],
        cancel_url=experience_context["cancel_url"],
    )
