import httpx
import pytest

from dev.check_paypal_requests import list_request_errors

SCHEMA = {"type": "object", "properties": {"intent": {"enum": ["CAPTURE"]}}}
OPERATION = {"requestBody": {"content": {"application/json": {"schema": SCHEMA}}}}
DOCUMENT = {"paths": {"/orders/{id}": {"post": OPERATION}}, "components": {}}


@pytest.mark.parametrize(
    ("path", "body", "expected_errors"),
    [
        ("/orders/1", {"intent": "CAPTURE"}, []),
        ("/orders/1", {"intent": "SALE"}, ["body.intent: 'SALE' is not one of ['CAPTURE']"]),
        ("/orders/1", {"intnet": "CAPTURE"}, ["body.intnet: is not in the schema"]),
        ("/order/1", {}, ["no OpenAPI file describes this operation"]),
    ],
)
def test_request_check_names_each_deviation(path, body, expected_errors):
    request = httpx.Request("POST", f"https://paypal.test{path}", json=body)

    assert list_request_errors([DOCUMENT], request) == expected_errors
