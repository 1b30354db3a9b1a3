from datetime import datetime

from sqlalchemy import DateTime
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from puddlehop.database import Base


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    # A hash, because subjects are email and IP addresses.
    key: Mapped[str] = mapped_column(primary_key=True)
    # The latest uses, newest first, and no more of them than the limit allows.
    use_times: Mapped[list[datetime]] = mapped_column(ARRAY(DateTime(timezone=True)))
    expires_at: Mapped[datetime] = mapped_column(index=True)
