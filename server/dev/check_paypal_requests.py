"""`python -m dev.check_paypal_requests DIRECTORY`: validates the PayPal client's requests."""

import asyncio
import json
import re
from collections.abc import Iterator
from pathlib import Path
from typing import Annotated
from uuid import uuid4

import httpx
import typer
from jsonschema import Draft4Validator, FormatChecker

from dev.fakes.clock import FakeClock
from dev.fakes.paypal.api import SETTINGS, FakePayPal
from dev.fakes.paypal.orders import Json
from dev.fakes.paypal.webhooks import build_delivery
from puddlehop.adapters.paypal.client import NewOrder, PayPalClient

# PayPal's OpenAPI files do not describe it.
TOKEN_PATH = "/v1/oauth2/token"
RETURN_URL = "https://example.com/payments/return?payment=approved"


async def record_requests() -> list[httpx.Request]:
    """Run each of the client's operations against FakePayPal."""
    clock, requests = FakeClock(), []
    paypal = FakePayPal(clock)

    async def record_request(request: httpx.Request) -> httpx.Response:
        requests.append(request)
        return await paypal.handle_async_request(request)

    client = PayPalClient(SETTINGS, clock, httpx.MockTransport(record_request))
    for currency, value in [("USD", "24.00"), ("JPY", "3000")]:
        new_order = NewOrder(uuid4(), "Café " * 40, currency, value, RETURN_URL, RETURN_URL)
        order = paypal.orders[(await client.create_order(new_order, uuid4())).id]
    order.approve()
    await client.capture_order(order.id, uuid4())
    await client.get_order(order.id)
    refund = await client.refund_capture(order.transactions[0].id, uuid4())
    await client.get_refund(refund.id)
    await client.verify_webhook(*build_delivery("CHECKOUT.ORDER.APPROVED", order.build_json()))
    return [request for request in requests if request.url.path != TOKEN_PATH]


def resolve_reference(document: Json, node: Json) -> Json:
    if "$ref" not in node:
        return node
    _, _, section, name = node["$ref"].split("/")
    return resolve_reference(document, document["components"][section][name])


def find_schema_errors(document: Json, schema: Json, value: object, name: str) -> Iterator[str]:
    root_schema = {"allOf": [schema], "components": document["components"]}
    for error in Draft4Validator(root_schema, format_checker=FormatChecker()).iter_errors(value):
        yield f"{name}{error.json_path.removeprefix('$')}: {error.message}"


def collect_properties(document: Json, schema: Json) -> Json:
    schema = resolve_reference(document, schema)
    properties = dict(schema.get("properties", {}))
    for part in schema.get("allOf", []):
        properties |= collect_properties(document, part)
    return properties


def find_unknown_fields(document: Json, schema: Json, value: object, name: str) -> Iterator[str]:
    """PayPal's schemas allow additional properties, so a misspelt one would pass validation."""
    if isinstance(value, list):
        for element in value:
            item_schema = resolve_reference(document, schema).get("items", {})
            yield from find_unknown_fields(document, item_schema, element, f"{name}[]")
    elif isinstance(value, dict) and (properties := collect_properties(document, schema)):
        for key, child in value.items():
            if key in properties:
                yield from find_unknown_fields(document, properties[key], child, f"{name}.{key}")
            else:
                yield f"{name}.{key}: is not in the schema"


def find_operation_errors(
    document: Json, operation: Json, request: httpx.Request, path_values: dict[str, str]
) -> Iterator[str]:
    for reference in operation.get("parameters", []):
        parameter = resolve_reference(document, reference)
        name = parameter["name"]
        value = (path_values if parameter["in"] == "path" else request.headers).get(name)
        if value is not None:
            yield from find_schema_errors(document, parameter["schema"], value, name)
        elif parameter.get("required"):
            yield f"{name}: is required"
    if request.content:
        schema = operation["requestBody"]["content"]["application/json"]["schema"]
        body = json.loads(request.content)
        yield from find_schema_errors(document, schema, body, "body")
        yield from find_unknown_fields(document, schema, body, "body")


def list_request_errors(documents: list[Json], request: httpx.Request) -> list[str]:
    for document in documents:
        for template, operations in document.get("paths", {}).items():
            match = re.fullmatch(re.sub(r"\{(\w+)\}", r"(?P<\1>[^/]+)", template), request.url.path)
            if match and (operation := operations.get(request.method.lower())):
                return list(find_operation_errors(document, operation, request, match.groupdict()))
    return ["no OpenAPI file describes this operation"]


def main(directory: Annotated[Path, typer.Argument(exists=True, file_okay=False)]) -> None:
    """Validate against the files in DIRECTORY, from paypal/paypal-rest-api-specifications."""
    documents = [json.loads(path.read_bytes()) for path in sorted(directory.glob("*.json"))]
    error_count = 0
    for request in asyncio.run(record_requests()):
        errors = list_request_errors(documents, request)
        typer.echo(f"{'FAIL' if errors else 'ok':<5}{request.method} {request.url.path}")
        for error in errors:
            typer.echo(f"     {error}")
        error_count += len(errors)
    raise typer.Exit(1 if error_count else 0)


if __name__ == "__main__":
    typer.run(main)
