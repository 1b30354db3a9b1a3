"""FakePayPal's approval page, and the routes with which tests drive it."""

from http import HTTPStatus
from typing import Annotated

import httpx
from babel.numbers import format_currency
from fastapi import APIRouter, Depends, Form
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Environment, PackageLoader

from dev.dependencies import AppFakes
from dev.fakes.paypal.api import Fault, Operation
from dev.fakes.paypal.orders import FakeOrder
from puddlehop.bookings.return_page import PaymentResult
from puddlehop.errors import NotFoundError
from puddlehop.schemas import ApiModel, RequestModel

TEMPLATES = Environment(loader=PackageLoader("dev.fakes", "paypal"), autoescape=True)

router = APIRouter(prefix="/paypal")


class NewFault(RequestModel):
    operation: Operation
    fault: Fault


class Settlement(RequestModel):
    is_successful: bool


class OrderSummary(ApiModel):
    currency: str
    value: str
    capture_count: int
    refund_count: int


class PayerReturn(ApiModel):
    return_url: str


async def find_order(order_id: str, fakes: AppFakes) -> FakeOrder:
    order = fakes.paypal.find_order(order_id)
    if order is None:
        raise NotFoundError(f"order_id={order_id} does not exist")
    return order


@router.get("/orders/{order_id}")
async def get_order(order: Annotated[FakeOrder, Depends(find_order)]) -> OrderSummary:
    return OrderSummary.model_validate(order)


@router.post("/orders/{order_id}/approve")
async def approve_order(order: Annotated[FakeOrder, Depends(find_order)]) -> PayerReturn:
    order.approve()
    url = httpx.URL(order.return_url).copy_merge_params({"token": order.id, "PayerID": "TESTPAYER"})
    return PayerReturn(return_url=str(url))


@router.post("/orders/{order_id}/cancel")
async def cancel_order(order: Annotated[FakeOrder, Depends(find_order)]) -> PayerReturn:
    """As at PayPal, the order can still be approved afterwards."""
    url = httpx.URL(order.cancel_url).copy_merge_params({"token": order.id})
    return PayerReturn(return_url=str(url))


@router.post("/orders/{order_id}/settle", status_code=HTTPStatus.NO_CONTENT)
async def settle_order(order: Annotated[FakeOrder, Depends(find_order)], body: Settlement) -> None:
    order.settle(body.is_successful)


@router.post("/faults", status_code=HTTPStatus.NO_CONTENT)
async def add_fault(body: NewFault, fakes: AppFakes) -> None:
    fakes.paypal.add_fault(body.operation, body.fault)


@router.get("/checkout/{order_id}")
async def get_approval_page(order: Annotated[FakeOrder, Depends(find_order)]) -> HTMLResponse:
    title, _, tickets = order.description.partition(" · ")
    total = format_currency(order.value, order.currency, locale="en_US")
    template = TEMPLATES.get_template("checkout.html")
    return HTMLResponse(
        template.render(order_id=order.id, title=title, tickets=tickets, total=total)
    )


@router.post("/checkout/{order_id}")
async def submit_approval_page(
    order: Annotated[FakeOrder, Depends(find_order)], result: Annotated[PaymentResult, Form()]
) -> RedirectResponse:
    respond = approve_order if result is PaymentResult.APPROVED else cancel_order
    return RedirectResponse((await respond(order)).return_url, HTTPStatus.SEE_OTHER)
