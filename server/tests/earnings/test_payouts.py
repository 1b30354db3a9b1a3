import asyncio
import csv
import io
from contextlib import suppress
from datetime import timedelta

import pytest
from sqlalchemy import update
from typer.testing import CliRunner

from puddlehop.cli import cli
from puddlehop.earnings.models import Payout
from puddlehop.earnings.payouts import PayoutError, store_payout
from puddlehop.providers.models import Provider
from puddlehop.workflows.account_deletion import AccountDeletion, delete_account


@pytest.fixture(autouse=True)
async def earn_24_dollars(sell_tickets, clock):
    await sell_tickets(qty=2)
    clock.advance(timedelta(hours=3))


@pytest.fixture
def run_command(settings, clock, monkeypatch):
    monkeypatch.setattr("puddlehop.earnings.commands.SystemClock", lambda: clock)

    async def run_command(*arguments):
        environment = {"DATABASE_URL": str(settings.database_url), "COLUMNS": "200"}
        return await asyncio.to_thread(CliRunner().invoke, cli, arguments, env=environment)

    return run_command


@pytest.fixture
def export_rows(run_command):
    async def export_rows(*options):
        result = await run_command("export-payouts", *options)
        assert result.exit_code == 0, result.exception
        return list(csv.DictReader(io.StringIO(result.output)))

    return export_rows


@pytest.fixture
def record_payout(run_command, provider):
    async def record_payout(amount, *options, reference="tx-1"):
        values = [f"--amount={amount}", "--currency=usd", f"--reference={reference}"]
        return await run_command("record-payout", str(provider.provider_id), *values, *options)

    return record_payout


@pytest.fixture
def update_provider(database, provider):
    async def update_provider(**columns):
        await database.execute(update(Provider).filter_by(id=provider.provider_id).values(columns))
        await database.commit()

    return update_provider


async def get_balance(provider):
    [earnings] = (await provider.get("/me/earnings")).json()["currencies"]
    return earnings["owedCents"], earnings["paidOutCents"]


async def test_export_covers_only_finished_sessions(export_rows, provider, sell_tickets):
    await sell_tickets()

    assert await export_rows() == [
        {
            "provider_id": str(provider.provider_id),
            "provider_name": "Little Acorns",
            "email": provider.user.email,
            "currency": "USD",
            "amount": "24.00",
        }
    ]


async def test_export_has_a_row_for_each_currency(export_rows, sell_tickets, clock):
    await sell_tickets(price_cents=900, currency="JPY")
    clock.advance(timedelta(hours=3))

    rows = await export_rows()

    assert [(row["currency"], row["amount"]) for row in rows] == [("JPY", "900"), ("USD", "24.00")]


async def test_unverified_provider_is_exported_only_on_request(export_rows, update_provider):
    await update_provider(verified=False)

    assert await export_rows() == []
    assert [row["amount"] for row in await export_rows("--unverified")] == ["24.00"]


@pytest.fixture
async def suspended_owner(database, provider, clock):
    provider.user.suspended_at = clock.now()
    await database.commit()
    return provider.user


async def test_suspended_provider_is_exported_only_on_request(export_rows, suspended_owner):
    assert await export_rows() == []
    assert [row["amount"] for row in await export_rows("--suspended")] == ["24.00"]


async def test_deleting_a_suspended_account_does_not_release_its_payout(
    export_rows, suspended_owner, database, clock
):
    await delete_account(AccountDeletion(database, suspended_owner, clock.now(), False))
    await database.commit()

    assert await export_rows() == []


async def test_deleted_provider_keeps_its_balance(export_rows, provider):
    (await provider.delete("/me")).raise_for_status()

    [row] = await export_rows()

    assert (row["provider_name"], row["email"], row["amount"]) == ("Former provider", "", "24.00")


@pytest.mark.parametrize(
    ("name", "expected_cell"),
    [
        ("=SUM(A1)", "'=SUM(A1)"),
        ("+1 Club", "'+1 Club"),
        ("@home", "'@home"),
        ("Art;=1+1", "Art;'=1+1"),
        ('Bits, "Bobs" - Co', 'Bits, "Bobs" - Co'),
    ],
)
async def test_name_stays_text_in_a_spreadsheet(export_rows, update_provider, name, expected_cell):
    await update_provider(name=name)

    [row] = await export_rows()

    assert row["provider_name"] == expected_cell


async def test_output_file_starts_with_a_byte_order_mark(run_command, tmp_path):
    output_file = tmp_path / "payouts.csv"

    await run_command("export-payouts", f"--output={output_file}")

    assert output_file.read_text("utf-8").startswith("\ufeffprovider_id,")


async def test_paid_provider_leaves_the_export(record_payout, export_rows):
    await record_payout("24.00")

    assert await export_rows() == []


async def test_repeated_reference_is_recorded_once(record_payout, provider):
    await record_payout("10")

    result = await record_payout("10.00", reference=" TX-1")

    assert (result.exit_code, result.output) == (0, "Payout TX-1 was already recorded.\n")
    assert await get_balance(provider) == (1400, 1000)


async def test_repeated_reference_with_another_amount_is_refused(record_payout):
    await record_payout("10")

    result = await record_payout("12")

    assert "is recorded with amount=10.00" in result.output


@pytest.mark.parametrize("references", [["A"] * 4, ["A", "B", "C", "D"]])
async def test_concurrent_payouts_pay_a_balance_once(app, provider, clock, references):
    async def commit_payout(reference):
        columns = {"currency": "USD", "amount_cents": 2400, "created_at": clock.now()}
        payout = Payout(provider_id=provider.provider_id, reference=reference, **columns)
        with suppress(PayoutError):
            async with app.state.session_factory.begin() as database:
                await store_payout(database, payout, allows_overpayment=False)

    await asyncio.gather(*map(commit_payout, references))

    assert await get_balance(provider) == (0, 2400)


async def test_amount_above_the_balance_is_refused(record_payout):
    result = await record_payout("24.01")

    assert "exceeds the balance of 24.00 USD" in result.output


async def test_allowed_overpayment_is_carried_forward(record_payout, provider):
    await record_payout("30", "--allow-overpayment")

    assert await get_balance(provider) == (-600, 3000)


async def test_payout_to_an_unverified_provider_is_refused(record_payout, update_provider):
    await update_provider(verified=False)

    result = await record_payout("24")

    assert "is not verified" in result.output


@pytest.mark.parametrize("amount", ["0", "-5", "1,50", "1.005", "NaN"])
async def test_invalid_amount_is_refused(record_payout, amount):
    result = await record_payout(amount)

    assert "must be a positive amount of USD" in result.output
