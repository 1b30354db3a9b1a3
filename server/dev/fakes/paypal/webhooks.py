"""Signed webhook deliveries. As at PayPal, the signature covers the exact bytes of the event."""

import hashlib
import json
from uuid import uuid4

from dev.fakes.paypal.orders import API_URL, Json, generate_resource_id

WEBHOOK_ID = "FAKEWEBHOOK1"


def compute_signature(transmission_id: str, webhook_id: str, event_json: bytes) -> str:
    return hashlib.sha256(f"{transmission_id}|{webhook_id}|".encode() + event_json).hexdigest()


def build_delivery(event_type: str, resource: Json) -> tuple[dict[str, str], bytes]:
    """Return the headers and the body of a webhook request."""
    event = {"id": f"WH-{generate_resource_id()}", "event_type": event_type, "resource": resource}
    body, transmission_id = json.dumps(event, indent=1).encode(), str(uuid4())
    headers = {
        "content-type": "application/json",
        "paypal-auth-algo": "SHA256withRSA",
        "paypal-cert-url": f"{API_URL}/v1/notifications/certs/CERT-1",
        "paypal-transmission-id": transmission_id,
        "paypal-transmission-sig": compute_signature(transmission_id, WEBHOOK_ID, body),
        "paypal-transmission-time": "2027-01-11T15:00:00Z",
    }
    return headers, body


def verify_signature(request_body: bytes) -> Json:
    fields = json.loads(request_body)
    event_json = request_body.partition(b'"webhook_event":')[2].removesuffix(b"}").strip()
    signature = compute_signature(fields["transmission_id"], fields["webhook_id"], event_json)
    is_valid = signature == fields["transmission_sig"]
    return {"verification_status": "SUCCESS" if is_valid else "FAILURE"}
