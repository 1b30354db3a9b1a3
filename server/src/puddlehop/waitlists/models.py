from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from puddlehop.bookings.models import MAX_QTY
from puddlehop.database import Base, PrimaryKey


class WaitlistEntry(Base):
    """A request that waits for seats. The row is deleted when it becomes an offer."""

    __tablename__ = "waitlist_entries"
    __table_args__ = (
        UniqueConstraint("user_id", "session_id"),
        Index(None, "session_id", "sequence_number"),
        CheckConstraint(f"qty BETWEEN 1 AND {MAX_QTY}", name="qty_within_limit"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    session_id: Mapped[UUID] = mapped_column(ForeignKey("activity_sessions.id", ondelete="CASCADE"))
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    qty: Mapped[int]
    created_at: Mapped[datetime]
