from datetime import datetime
from uuid import UUID

from pydantic import Field

from puddlehop.accounts.schemas import PublicUser
from puddlehop.earnings.schemas import Money
from puddlehop.publishing.session_schemas import ManagedSession
from puddlehop.schemas import ApiModel


class RosterChild(ApiModel):
    nickname: str
    age_months: int = Field(description="On the session's date; an estimate without a birth month")


class RosterEntry(ApiModel):
    """What a confirmed booking tells its provider."""

    booking_id: UUID
    family: PublicUser | None = Field(description="Null after the account is deleted")
    qty: int
    children: list[RosterChild]
    phone: str | None
    note: str
    checked_in_at: datetime | None


class Roster(ApiModel):
    session: ManagedSession
    entries: list[RosterEntry] = Field(description="In booking order; at most one for each seat")
    family_count: int = Field(description="A family with several bookings counts once")
    held_seat_count: int = Field(description="Seats whose payment has not finished")
    paid_totals: list[Money] = Field(description="What cancelling the session would refund")
