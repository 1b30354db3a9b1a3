from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

import puddlehop.waitlists.offers  # noqa: F401  (registers the job that is enqueued by name)
from puddlehop.accounts.dependencies import CurrentUser
from puddlehop.dependencies import CurrentTime, Database, PublicUrl
from puddlehop.waitlists import entries, views
from puddlehop.waitlists.schemas import NewWaitlistEntry, WaitlistEntries, WaitlistEntryDetail

router = APIRouter(tags=["waitlists"])


@router.post("/sessions/{session_id}/waitlist", status_code=HTTPStatus.CREATED)
async def join_waitlist(
    session_id: UUID,
    body: NewWaitlistEntry,
    user: CurrentUser,
    database: Database,
    now: CurrentTime,
    public_url: PublicUrl,
) -> WaitlistEntryDetail:
    """Wait for `qty` seats that cannot be booked now. A repeat returns the same entry."""
    await entries.join_waitlist(database, user.id, session_id, body.qty, now)
    return await views.get_own_entry(database, user.id, session_id, now, public_url)


@router.get("/sessions/{session_id}/waitlist")
async def get_waitlist_entry(
    session_id: UUID, user: CurrentUser, database: Database, now: CurrentTime, public_url: PublicUrl
) -> WaitlistEntryDetail:
    return await views.get_own_entry(database, user.id, session_id, now, public_url)


@router.delete("/sessions/{session_id}/waitlist", status_code=HTTPStatus.NO_CONTENT)
async def leave_waitlist(session_id: UUID, user: CurrentUser, database: Database) -> None:
    await entries.leave_waitlist(database, user.id, session_id)


@router.get("/me/waitlist")
async def list_waitlist_entries(
    user: CurrentUser, database: Database, now: CurrentTime, public_url: PublicUrl
) -> WaitlistEntries:
    """An entry leaves this list when it becomes an offer, which is a pending booking."""
    return WaitlistEntries(items=await views.list_own_entries(database, user.id, now, public_url))
