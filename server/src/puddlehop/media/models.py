from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from puddlehop.database import Base, PrimaryKey


class Photo(Base):
    """A stored photo. Its files, one for each `PhotoSize`, are named after its id.

    It is in use while a column whose name ends in `photo_id` or `photo_ids` holds its id. Only
    `media.cleanup` deletes photos: a feature just stops referring to one.
    """

    __tablename__ = "photos"

    id: Mapped[PrimaryKey]
    # The uploader. Null for an imported photo, and after the uploader's account is deleted.
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    unused_since: Mapped[datetime | None]
    created_at: Mapped[datetime]
