from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from puddlehop.database import Base, PrimaryKey


class Provider(Base):
    __tablename__ = "providers"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    phone: Mapped[str | None]
    website: Mapped[str | None]
    verified: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
