from datetime import datetime
from uuid import UUID

from pydantic import Field

from puddlehop.bookings.schemas import BookedActivity, TicketCount
from puddlehop.schemas import ApiModel, RequestModel


class NewWaitlistEntry(RequestModel):
    qty: TicketCount


class WaitlistEntryDetail(ApiModel):
    id: UUID
    session_id: UUID
    qty: int
    position: int = Field(description="1 is first. A later request that fits can be offered sooner")
    total_cents: int = Field(description="At today's price; an offer fixes it")
    currency: str
    created_at: datetime
    activity: BookedActivity
    starts_at: datetime = Field(description="With the venue's offset")
    ends_at: datetime


class WaitlistEntries(ApiModel):
    items: list[WaitlistEntryDetail] = Field(description="Soonest first")
