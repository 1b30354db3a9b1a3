import asyncio
import csv
import io
import re
from decimal import Decimal
from typing import Annotated
from uuid import UUID

import typer

from puddlehop.activities.prices import MINOR_UNIT_DIGITS, normalize_currency
from puddlehop.adapters.clock import SystemClock
from puddlehop.command_database import open_command_database
from puddlehop.earnings.models import Payout
from puddlehop.earnings.payouts import (
    DuePayout,
    PayoutError,
    PayoutGroup,
    list_due_payouts,
    store_payout,
)

CSV_HEADER = ["provider_id", "provider_name", "email", "currency", "amount"]
# Where a spreadsheet may start a cell, whatever its list separator, followed by a formula's sign.
FORMULA_START = re.compile(r"(^|[;\t\r\n])(?=[\s\"]*[=+\-@＝＋－＠])")
AMOUNT_PATTERN = re.compile(r"[0-9]{1,15}(\.[0-9]{1,2})?")


def escape_formulas(text: str) -> str:
    return FORMULA_START.sub(r"\1'", text)


def format_csv(payouts: list[DuePayout]) -> str:
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(CSV_HEADER)
    for payout in payouts:
        name, email = escape_formulas(payout.provider.name), escape_formulas(payout.email or "")
        writer.writerow([payout.provider.id, name, email, payout.currency, payout.amount])
    return output.getvalue()


def choose_payout_group(is_unverified: bool, is_suspended: bool) -> PayoutGroup:
    if is_unverified and is_suspended:
        raise typer.BadParameter("--unverified and --suspended exclude each other")
    if is_unverified:
        return PayoutGroup.UNVERIFIED
    return PayoutGroup.SUSPENDED if is_suspended else PayoutGroup.PAYABLE


def export_payouts(
    output_file: Annotated[
        typer.FileBinaryWrite | None, typer.Option("--output", help="Instead of standard output")
    ] = None,
    unverified: Annotated[
        bool, typer.Option("--unverified", help="List unverified providers instead")
    ] = False,
    suspended: Annotated[
        bool, typer.Option("--suspended", help="List suspended providers instead")
    ] = False,
) -> None:
    """Write what verified, active providers are owed for finished sessions, as CSV."""
    group = choose_payout_group(unverified, suspended)

    async def load_payouts() -> list[DuePayout]:
        async with open_command_database() as database:
            return await list_due_payouts(database, group, SystemClock().now())

    content = format_csv(asyncio.run(load_payouts()))
    if output_file:
        # Excel reads a file as UTF-8 only if it starts with a byte order mark.
        output_file.write(content.encode("utf-8-sig"))
    else:
        typer.echo(content, nl=False)


def parse_amount_cents(amount: str, currency: str) -> int:
    if AMOUNT_PATTERN.fullmatch(amount.strip()):
        cents = Decimal(amount).scaleb(MINOR_UNIT_DIGITS[currency])
        if cents > 0 and cents == int(cents):
            return int(cents)
    raise typer.BadParameter(
        f"must be a positive amount of {currency} without separators, as exported; got {amount}",
        param_hint="--amount",
    )


def parse_currency(currency: str) -> str:
    try:
        return normalize_currency(currency.strip())
    except ValueError as error:
        raise typer.BadParameter(str(error)) from None


def parse_reference(reference: str) -> str:
    if not reference.strip():
        raise typer.BadParameter("must not be empty")
    return reference.strip().upper()


def record_payout(
    provider_id: UUID,
    amount: Annotated[str, typer.Option(help="In major units, such as 1284.50")],
    currency: Annotated[str, typer.Option(callback=parse_currency)],
    reference: Annotated[str, typer.Option(callback=parse_reference, help="The transfer's id")],
    allows_overpayment: Annotated[
        bool, typer.Option("--allow-overpayment", help="Accept an amount above the balance")
    ] = False,
) -> None:
    """Record money that was sent to PROVIDER_ID. Repeating a reference changes nothing."""
    payout = Payout(
        provider_id=provider_id,
        currency=currency,
        amount_cents=parse_amount_cents(amount, currency),
        reference=reference,
        created_at=SystemClock().now(),
    )

    async def commit_payout() -> bool:
        async with open_command_database() as database:
            return await store_payout(database, payout, allows_overpayment)

    try:
        is_new = asyncio.run(commit_payout())
    except PayoutError as error:
        raise typer.BadParameter(str(error)) from None
    typer.echo(f"Payout {reference} {'is now' if is_new else 'was already'} recorded.")
