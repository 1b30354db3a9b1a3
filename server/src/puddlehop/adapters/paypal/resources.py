"""The parts of PayPal's resources that the server reads. PayPal may omit any optional field."""

from decimal import Decimal

from pydantic import BaseModel


class Money(BaseModel):
    currency_code: str
    value: Decimal


class Link(BaseModel):
    rel: str
    href: str


class LinkedResource(BaseModel):
    links: list[Link] = []

    def find_link(self, *relations: str) -> str | None:
        return next((link.href for link in self.links if link.rel in relations), None)

    @property
    def approval_url(self) -> str | None:
        return self.find_link("payer-action", "approve")


class Capture(BaseModel):
    id: str
    status: str
    amount: Money
    custom_id: str | None = None


class RefundResource(BaseModel):
    id: str
    status: str
    amount: Money | None = None


class Payments(BaseModel):
    captures: list[Capture] = []
    refunds: list[RefundResource] = []


class PurchaseUnit(BaseModel):
    custom_id: str | None = None
    payments: Payments = Payments()


class Order(LinkedResource):
    id: str
    purchase_units: list[PurchaseUnit] = []

    def find_capture(self) -> Capture | None:
        """Return the capture that decides the order, with the `custom_id` of either level."""
        captures = [
            capture.model_copy(update={"custom_id": capture.custom_id or unit.custom_id})
            for unit in self.purchase_units
            for capture in unit.payments.captures
        ]
        return min(captures, key=is_declined, default=None)

    def sum_refunds(self) -> Decimal:
        """Return what has been refunded, or is being refunded, in major units."""
        values = [
            refund.amount.value
            for unit in self.purchase_units
            for refund in unit.payments.refunds
            if refund.amount and refund.status in {"COMPLETED", "PENDING"}
        ]
        return sum(values, Decimal(0))


def is_declined(capture: Capture) -> bool:
    return capture.status in {"DECLINED", "FAILED"}


class AccessToken(BaseModel):
    access_token: str
    expires_in: int


class SignatureVerification(BaseModel):
    verification_status: str


class ErrorDetail(BaseModel):
    issue: str | None = None


class ErrorBody(LinkedResource):
    debug_id: str | None = None
    details: list[ErrorDetail] = []


class RelatedIds(BaseModel):
    order_id: str | None = None


class SupplementaryData(BaseModel):
    related_ids: RelatedIds = RelatedIds()


class EventResource(LinkedResource):
    id: str | None = None
    supplementary_data: SupplementaryData = SupplementaryData()


class WebhookEvent(BaseModel):
    event_type: str
    resource: EventResource = EventResource()

    def list_resource_ids(self) -> list[str]:
        """Return the ids that may name an order or a capture; which do depends on the event."""
        parent_id = (self.resource.find_link("up") or "").rpartition("/")[2]
        order_id = self.resource.supplementary_data.related_ids.order_id
        return [each for each in (self.resource.id, order_id, parent_id) if each]
