from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from puddlehop.database import Base


class AuditAction(StrEnum):
    CREATE = "create"
    UPDATE = "update"
    DELETE = "delete"
    KEEP = "keep"
    REMOVE = "remove"
    SUSPEND = "suspend"
    RESTORE = "restore"
    VERIFY = "verify"
    RETRY = "retry"
    SETTLE = "settle"


class AuditTargetType(StrEnum):
    REVIEW = "review"
    TIP = "tip"
    IDEA = "idea"
    ACTIVITY = "activity"
    MESSAGE = "message"
    PLAN_COMMENT = "planComment"
    USER = "user"
    PROVIDER = "provider"
    LIST = "list"
    CAMPAIGN = "campaign"
    REFUND = "refund"


class AuditEntry(Base):
    """One action of an editor. It copies no personal data, because it outlives accounts."""

    __tablename__ = "audit_entries"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    editor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    action: Mapped[AuditAction]
    target_type: Mapped[AuditTargetType]
    target_id: Mapped[UUID]
    # The title of the activity, list or campaign concerned, at the time.
    title: Mapped[str]
    affected_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime]
