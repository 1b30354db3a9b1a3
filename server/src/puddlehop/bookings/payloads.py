from uuid import UUID

from pydantic import BaseModel


class BookingPayload(BaseModel):
    """The payload of every job that concerns one booking."""

    booking_id: UUID
