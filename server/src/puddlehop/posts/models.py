from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from puddlehop.database import Base, PrimaryKey


class Visibility(StrEnum):
    VISIBLE = "visible"
    # By reports, until an editor decides.
    HIDDEN = "hidden"
    # By an editor, permanently.
    REMOVED = "removed"


class Post(Base):
    """The columns that reviews, tips and ideas share."""

    __abstract__ = True

    id: Mapped[PrimaryKey]
    # Null for an anonymised review or tip.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    client_request_id: Mapped[UUID | None]
    text: Mapped[str]
    # Identifies a repost; see `compute_text_hash`.
    text_hash: Mapped[str]
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    visibility: Mapped[Visibility] = mapped_column(default=Visibility.VISIBLE)
    has_open_reports: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    edited_at: Mapped[datetime | None]
    # A reported or removed post outlives its deletion, so that a repost cannot evade moderation.
    deleted_at: Mapped[datetime | None]

    @property
    def is_public(self) -> bool:
        return self.visibility is Visibility.VISIBLE and self.deleted_at is None
