"""The state of FakePayPal's orders, and their representation in PayPal's format."""

import secrets
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Any
from urllib.parse import urljoin

API_URL = "https://api-m.sandbox.paypal.com"
APPROVAL_PATH = "/dev/paypal/checkout"
# A PENDING capture or refund completes after this long, unless a test settles it first.
REVIEW_DURATION = timedelta(days=1)

Json = dict[str, Any]


def generate_resource_id() -> str:
    return secrets.token_hex(9)[:17].upper()


@dataclass
class Transaction:
    """A capture or a refund."""

    status: str
    created_at: datetime
    id: str = field(default_factory=generate_resource_id)

    def complete_if_reviewed(self, now: datetime) -> None:
        if self.status == "PENDING" and now >= self.created_at + REVIEW_DURATION:
            self.status = "COMPLETED"


@dataclass
class FakeOrder:
    currency: str
    value: str
    custom_id: str
    description: str
    return_url: str
    cancel_url: str
    id: str = field(default_factory=generate_resource_id)
    status: str = "PAYER_ACTION_REQUIRED"
    capture: Transaction | None = None
    capture_request_id: str | None = None
    # By request id.
    refunds: dict[str, Transaction] = field(default_factory=dict)
    # The amounts, in major units, that a test has refunded as if on PayPal's website.
    partial_refund_values: list[str] = field(default_factory=list)

    @property
    def capture_count(self) -> int:
        return int(self.capture is not None and self.capture.status != "DECLINED")

    @property
    def refund_count(self) -> int:
        return sum(refund.status != "FAILED" for refund in self.refunds.values())

    @property
    def transactions(self) -> list[Transaction]:
        return [self.capture, *self.refunds.values()] if self.capture else []

    def approve(self) -> None:
        if self.status == "PAYER_ACTION_REQUIRED":
            self.status = "APPROVED"

    def settle(self, is_successful: bool) -> None:
        """End the review of a PENDING capture or refund."""
        for transaction in self.transactions:
            if transaction.status == "PENDING":
                failure = "DECLINED" if transaction is self.capture else "FAILED"
                transaction.status = "COMPLETED" if is_successful else failure

    def build_approval_link(self) -> Json:
        # The return page is on the development server, at the address that the client used.
        url = urljoin(self.return_url, f"{APPROVAL_PATH}/{self.id}")
        return {"rel": "payer-action", "href": url, "method": "GET"}

    def build_capture_json(self, capture: Transaction) -> Json:
        is_refunded = any(refund.status == "COMPLETED" for refund in self.refunds.values())
        status = "PARTIALLY_REFUNDED" if self.partial_refund_values else capture.status
        return {
            "id": capture.id,
            "status": "REFUNDED" if is_refunded else status,
            "amount": {"currency_code": self.currency, "value": self.value},
            "custom_id": self.custom_id,
            "supplementary_data": {"related_ids": {"order_id": self.id}},
        }

    def build_refund_json(self, refund: Transaction) -> Json:
        capture_url = f"{API_URL}/v2/payments/captures/{self.capture and self.capture.id}"
        links = [{"rel": "up", "href": capture_url, "method": "GET"}]
        return {"id": refund.id, "status": refund.status, "links": links}

    def build_partial_refund_json(self, value: str) -> Json:
        amount = {"currency_code": self.currency, "value": value}
        return {"id": generate_resource_id(), "status": "COMPLETED", "amount": amount}

    def build_json(self) -> Json:
        unit: Json = {"amount": {"currency_code": self.currency, "value": self.value}}
        if self.capture:
            unit["payments"] = {
                "captures": [self.build_capture_json(self.capture)],
                "refunds": list(map(self.build_partial_refund_json, self.partial_refund_values)),
            }
        links = [{"rel": "self", "href": f"{API_URL}/v2/checkout/orders/{self.id}"}]
        if self.status == "PAYER_ACTION_REQUIRED":
            links.append(self.build_approval_link())
        return {"id": self.id, "status": self.status, "purchase_units": [unit], "links": links}
