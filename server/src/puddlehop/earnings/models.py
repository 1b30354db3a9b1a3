from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from puddlehop.database import Base, PrimaryKey


class Payout(Base):
    """Money that the operator has sent to a provider."""

    __tablename__ = "payouts"
    __table_args__ = (
        UniqueConstraint("provider_id", "currency", "reference"),
        CheckConstraint("amount_cents > 0", name="amount_is_positive"),
    )

    id: Mapped[PrimaryKey]
    provider_id: Mapped[UUID] = mapped_column(ForeignKey("providers.id"))
    currency: Mapped[str]
    amount_cents: Mapped[int] = mapped_column(BigInteger)
    # The id of the transfer at the bank or at PayPal, in upper case.
    reference: Mapped[str]
    created_at: Mapped[datetime]
