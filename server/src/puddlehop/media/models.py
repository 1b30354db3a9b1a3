from datetime import datetime

from sqlalchemy.orm import Mapped

from puddlehop.database import Base, PrimaryKey


class Photo(Base):
    """A stored photo. Its files, one for each `PhotoSize`, are named after its id."""

    __tablename__ = "photos"

    id: Mapped[PrimaryKey]
    created_at: Mapped[datetime]
