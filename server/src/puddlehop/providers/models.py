from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from puddlehop.database import Base, PrimaryKey


class Provider(Base):
    __tablename__ = "providers"
    __table_args__ = (
        CheckConstraint("owner_id IS NULL OR NOT is_operator", name="operator_has_no_owner"),
        Index(None, "name", postgresql_where=text("is_operator")),
        Index(
            None, "created_at", "id", postgresql_where=text("NOT verified AND owner_id IS NOT NULL")
        ),
    )

    id: Mapped[PrimaryKey]
    # Null for the operator's providers and imported ones, and after the owner's account is deleted.
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), unique=True
    )
    # Editors manage the activities of the operator's providers.
    is_operator: Mapped[bool] = mapped_column(default=False, server_default=false())
    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    phone: Mapped[str | None]
    website: Mapped[str | None]
    verified: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
