"""Ordering a test's transaction against one on another connection."""

from sqlalchemy import text

IS_BLOCKING_ANOTHER_CONNECTION = text("""
    SELECT EXISTS (
        SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))
    )
""")


async def wait_until_blocked(database, task):
    """Return once `task` waits for a lock that `database` holds, or has finished."""
    while not task.done() and not await database.scalar(IS_BLOCKING_ANOTHER_CONNECTION):
        pass
