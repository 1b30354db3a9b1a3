"""The faults, and the measurement of each one's effect on the clients."""

import asyncio
import os
import signal
from collections import Counter
from collections.abc import Awaitable
from dataclasses import dataclass
from time import monotonic

from dev.faults.ledger import Action, Attempt, Ledger
from dev.faults.outside_services import OutsideServices
from dev.faults.server import ServerLog, wait_until

# Longer than each timeout of the server, of which a job's 60 seconds is the longest.
HANG_SECONDS = 65
SETTLING_SECONDS = 8


@dataclass(frozen=True)
class Scenarios:
    ledger: Ledger
    log: ServerLog
    services: OutsideServices

    async def measure_fault(self, name: str, fault: Awaitable[object]) -> list[Attempt]:
        """Print the effect of `fault`, and return the attempts from its start to the recovery."""
        first_index, fault_start = len(self.ledger.attempts), monotonic()
        await fault
        fault_end = monotonic()
        await wait_until(lambda: len(self.ledger.find_recovery_seconds(fault_end)) == len(Action))
        await asyncio.sleep(SETTLING_SECONDS)

        attempts = self.ledger.attempts[first_index:]
        outcomes = Counter((attempt.action, attempt.is_success) for attempt in attempts)
        print(f"\n{name} ({fault_end - fault_start:.1f} s)")
        for action, seconds in sorted(self.ledger.find_recovery_seconds(fault_end).items()):
            print(
                f"  {action:<14}{outcomes[action, True]:>5} succeeded{outcomes[action, False]:>5}"
                f" failed    next success after {seconds:.1f} s",
                flush=True,
            )
        return attempts

    async def end_worker(self, name: str, signal_number: signal.Signals) -> None:
        worker_ids = self.log.list_worker_ids()

        async def send_signal() -> None:
            os.kill(self.log.find_busiest_worker_id(), signal_number)

        async def measure_replacement() -> float:
            started_at = monotonic()
            await wait_until(lambda: self.log.list_worker_ids() != worker_ids)
            return monotonic() - started_at

        _attempts, seconds = await asyncio.gather(
            self.measure_fault(name, send_signal()), measure_replacement()
        )
        print(f"  A new worker served after {seconds:.1f} s")

    async def hang_services(self) -> None:
        self.services.is_responsive.clear()
        await asyncio.sleep(HANG_SECONDS)
        self.services.is_responsive.set()

    async def run_all(self, restart_command: str) -> list[Attempt]:
        """Return the attempts that were made while the outside services hung."""
        await self.measure_fault("No fault", asyncio.sleep(0))
        await self.end_worker("A worker is killed", signal.SIGKILL)
        await self.end_worker("A worker is asked to stop", signal.SIGTERM)
        await self.measure_fault("PostgreSQL restarts", run_shell_command(restart_command))
        return await self.measure_fault("PayPal, SMTP and push hang", self.hang_services())


async def run_shell_command(command: str) -> None:
    process = await asyncio.create_subprocess_shell(command, stdout=asyncio.subprocess.DEVNULL)
    if await process.wait():
        raise RuntimeError(f"--restart-command exited with code {process.returncode}")
