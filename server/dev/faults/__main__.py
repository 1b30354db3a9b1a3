"""`npm run faults` injects faults under mixed load, and checks that nothing was lost."""

import asyncio
import logging
from contextlib import AsyncExitStack
from datetime import UTC, datetime
from pathlib import Path
from tempfile import TemporaryDirectory
from time import monotonic
from typing import Annotated

import typer
from httpx import AsyncClient
from pydantic import PostgresDsn
from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.certificates import write_certificate
from dev.databases import (
    create_database_if_missing,
    drop_database,
    get_database_name,
    replace_database_name,
)
from dev.faults import checks
from dev.faults.data import LoadData, create_load_data
from dev.faults.http_load import REQUEST_TIMEOUT_SECONDS, HttpUser
from dev.faults.ledger import Attempt, Ledger
from dev.faults.outside_services import HOST, OutsideServices
from dev.faults.scenarios import Scenarios
from dev.faults.server import WAIT_TIMEOUT_SECONDS, ServerLog, build_environment, run_server
from dev.faults.socket_load import SocketUser
from dev.settings import SERVER_DIRECTORY
from puddlehop.database import open_database
from puddlehop.jobs.models import Job
from puddlehop.migrations import migrate_database
from puddlehop.settings import DatabaseSettings, load_settings

LOG_FILE = SERVER_DIRECTORY / "var" / "faults.log"


def create_client(port: int, access_token: str | None = None) -> AsyncClient:
    return AsyncClient(
        base_url=f"http://{HOST}:{port}",
        headers={"Authorization": f"Bearer {access_token}"} if access_token else None,
        timeout=REQUEST_TIMEOUT_SECONDS,
        trust_env=False,
    )


async def wait_for_backlog(database_url: PostgresDsn) -> None:
    """Wait for the jobs that are due, running or awaiting a retry."""
    started_at = monotonic()
    async with open_database(database_url) as database, asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        has_backlog = True
        while has_backlog:
            await asyncio.sleep(1)
            is_unfinished = (Job.attempt_count > 0) | (Job.run_at <= datetime.now(UTC))
            has_backlog = bool(await database.scalar(select(exists().where(is_unfinished))))
    print(f"\nThe last delayed job finished {monotonic() - started_at:.0f} s after the load ended")


async def run_load(
    scenarios: Scenarios, data: LoadData, port: int, restart_command: str, database_url: PostgresDsn
) -> list[Attempt]:
    ledger, paypal = scenarios.ledger, scenarios.services.paypal
    async with AsyncExitStack() as stack, asyncio.TaskGroup() as tasks:
        guest = HttpUser(await stack.enter_async_context(create_client(port)), ledger)
        http_loops, socket_tasks = [guest.request_codes()], []
        for index, family in enumerate(data.families):
            client = await stack.enter_async_context(create_client(port, family.access_token))
            user = HttpUser(client, ledger)
            http_loops += [
                user.browse_activities(),
                user.make_bookings(data.session_ids[index % len(data.session_ids)], paypal),
                user.write_reviews(data.activity_ids),
            ]
            socket_user = SocketUser(family, client, ledger)
            socket_tasks.append(tasks.create_task(socket_user.exchange_messages_forever()))
        http_tasks = [tasks.create_task(loop) for loop in http_loops]

        outage_attempts = await scenarios.run_all(restart_command)
        ledger.is_ending = True
        await asyncio.wait_for(asyncio.gather(*http_tasks), WAIT_TIMEOUT_SECONDS)
        await wait_for_backlog(database_url)
        for task in socket_tasks:
            task.cancel()
    return outage_attempts


async def find_violations(
    database: AsyncSession, scenarios: Scenarios, data: LoadData, outage_attempts: list[Attempt]
) -> checks.Violations:
    ledger, services = scenarios.ledger, scenarios.services
    return {
        **await checks.check_stored_rows(database, ledger),
        **await checks.check_totals(database),
        **await checks.check_money(database, services),
        **await checks.check_deliveries(database, ledger, data.families, services),
        **checks.check_outage_attempts(outage_attempts),
        **checks.check_log(scenarios.log, data.families),
    }


async def run_faults(
    database_url: PostgresDsn, restart_command: str, port: int, directory: Path
) -> checks.Violations:
    services, log = OutsideServices(), ServerLog(LOG_FILE)
    scenarios = Scenarios(Ledger(), log, services)
    http_port, smtp_port, certificate = port + 1, port + 2, write_certificate(directory, HOST)
    environment = build_environment(database_url, http_port, smtp_port, certificate)
    async with open_database(database_url) as database:
        data = await create_load_data(database, directory)
    async with (
        services.serve(http_port, smtp_port, certificate),
        run_server(port, environment, log),
    ):
        outage_attempts = await run_load(scenarios, data, port, restart_command, database_url)
    for name, notices in {"pushes": services.pushes, "emails": services.emails}.items():
        print(f"{len(notices)} {name} arrived, and {notices.total() - len(notices)} repeats")
    async with open_database(database_url) as database:
        return await find_violations(database, scenarios, data, outage_attempts)


def main(
    restart_command: Annotated[
        str, typer.Option(help="Restarts the PostgreSQL of DATABASE_URL, and waits for it.")
    ],
    port: Annotated[int, typer.Option(help="The first of three ports on loopback.")] = 8100,
) -> None:
    """Run against a throwaway PostgreSQL cluster. The server's log is kept in server/var/."""
    # aiosmtpd logs each connection that a fault breaks.
    logging.getLogger("mail.log").setLevel(logging.CRITICAL)
    LOG_FILE.parent.mkdir(exist_ok=True)
    cluster_url = load_settings(DatabaseSettings).database_url
    database_url = replace_database_name(cluster_url, f"{get_database_name(cluster_url)}_faults")
    for prepare in (drop_database, create_database_if_missing, migrate_database):
        asyncio.run(prepare(database_url))
    with TemporaryDirectory() as directory:
        violations = asyncio.run(run_faults(database_url, restart_command, port, Path(directory)))
    print()
    for description, violation_count in violations.items():
        print(f"{description:<58}{violation_count:>5} {'FAILED' if violation_count else 'ok'}")
    raise typer.Exit(any(violations.values()))


if __name__ == "__main__":
    typer.run(main)
